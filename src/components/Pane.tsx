import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackgroundContext, type BackgroundName, useTheme } from '@/src/theme/useTheme';

const MIN_VERTICAL_PADDING = 8;

interface PaneProps {
  background?: BackgroundName;
  /** The side that touches another pane, and so needs no safe-area padding. */
  innerEdge?: 'left' | 'right';
  children: ReactNode;
}

/** A full-height area whose content stays inside the safe area. */
export function Pane({ background = 'background', innerEdge, children }: PaneProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + 4, MIN_VERTICAL_PADDING),
    paddingBottom: Math.max(insets.bottom, MIN_VERTICAL_PADDING),
    paddingLeft: innerEdge === 'left' ? 0 : insets.left,
    paddingRight: innerEdge === 'right' ? 0 : insets.right,
  };
  return (
    <BackgroundContext value={background}>
      <View style={[styles.pane, padding, { backgroundColor: colors[background] }]}>
        {children}
      </View>
    </BackgroundContext>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
