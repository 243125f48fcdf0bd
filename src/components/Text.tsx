import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/tokens';
import {
  FONT_WEIGHTS,
  type FontWeight,
  MAX_CONTENT_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_CONTENT_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        weight && FONT_WEIGHTS[weight],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
