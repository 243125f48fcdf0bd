import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { Text } from './Text';

export interface HeaderBarProps {
  left?: ReactNode;
  right?: ReactNode;
  title?: string;
  subtitle?: string;
  /** Drawn between the buttons, under the titles. */
  children?: ReactNode;
}

/** Two groups of buttons with an optional title between them. */
export function HeaderBar({
  left,
  right,
  title,
  subtitle,
  children,
}: HeaderBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>{left}</View>
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="headline"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.buttons}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    gap: 8,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE, gap: 8 },
  titles: { flex: 1 },
});
