import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  /** The grey count under the title. */
  subtitle?: string;
  /** `title` is the smaller size, for a sidebar. */
  variant?: 'largeTitle' | 'title';
}

export function LargeTitle({
  title,
  subtitle,
  variant = 'largeTitle',
}: LargeTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text
        role="heading"
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="subhead" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 20, paddingTop: 10, paddingBottom: 10 },
});
