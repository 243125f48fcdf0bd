import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

export type ButtonVariant = 'glass' | 'filled' | 'plain';

interface ButtonSurfaceProps {
  variant: ButtonVariant;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The circle or pill behind a button. `glass` is solid where the OS has no glass material. */
export function ButtonSurface({ variant, style, children }: ButtonSurfaceProps): ReactElement {
  const { colors, isDark } = useTheme();

  if (variant === 'glass' && isGlassEffectAPIAvailable()) {
    return (
      <GlassView colorScheme={isDark ? 'dark' : 'light'} style={[styles.surface, style]}>
        {children}
      </GlassView>
    );
  }

  const fills: Record<ButtonVariant, ViewStyle> = {
    glass: {
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.border,
      borderWidth: StyleSheet.hairlineWidth,
    },
    filled: { backgroundColor: colors.tintFill },
    plain: {},
  };
  return <View style={[styles.surface, fills[variant], style]}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
