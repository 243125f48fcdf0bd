import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

const FADE_IN_MS = 180;

/** The raised surface of a dialog, a menu or a notice. */
export function FloatingCard({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_IN_MS)}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.separator }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.menu,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.28)',
    overflow: 'hidden',
  },
});
