import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADII } from '@/src/theme/tokens';
import { useCardColor, useTheme } from '@/src/theme/useTheme';

import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  footer?: ReactNode;
  footerColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An inset grouped list. */
export function ListSection({
  title,
  footer,
  footerColor = 'textMuted',
  style,
  children,
}: ListSectionProps): ReactElement {
  const backgroundColor = useCardColor();
  return (
    <View style={[styles.section, style]}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor }]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer ? (
        <Text variant="caption" color={footerColor} style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** The hairline at the top of a row. `ListSection` clips the first row's. */
export function RowSeparator(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: 16, textTransform: 'uppercase' },
  card: { borderRadius: RADII.section, overflow: 'hidden' },
  rows: { marginTop: -1 },
  footer: { paddingHorizontal: 16 },
  separator: { position: 'absolute', top: 0, left: 16, right: 0, height: StyleSheet.hairlineWidth },
});
