import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useFadeInStyle } from '@/src/hooks/useFadeInStyle';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

/** The raised surface of a dialog, a menu or a notice. */
export function FloatingCard({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const fadeInStyle = useFadeInStyle();
  return (
    <Animated.View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.separator },
        style,
        fadeInStyle,
      ]}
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
