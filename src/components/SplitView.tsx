import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDelayedValue } from '@/src/hooks/useDelayedValue';
import { TRANSITION_MS } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

import { Pane } from './Pane';

interface SplitViewProps {
  /** Null leaves only the detail pane, which then stays mounted when the window is resized. */
  sidebar: ReactElement | null;
  sidebarWidth: number;
  isCollapsed?: boolean;
  children: ReactNode;
}

/** A sidebar on `background` beside a detail pane on `surface`. */
export function SplitView({
  sidebar,
  sidebarWidth,
  isCollapsed = false,
  children,
}: SplitViewProps): ReactElement {
  const { colors } = useTheme();
  const clipStyle = useAnimatedStyle(() => ({
    width: withTiming(isCollapsed ? 0 : sidebarWidth, { duration: TRANSITION_MS }),
  }));
  // A sidebar that is only clipped would still take the keyboard focus and render.
  const isOutOfView = useDelayedValue(isCollapsed, TRANSITION_MS) && isCollapsed;

  return (
    <View style={styles.splitView}>
      {sidebar && (
        <Animated.View aria-hidden={isCollapsed} style={[styles.clip, clipStyle]}>
          <View style={[styles.sidebar, { width: sidebarWidth, borderColor: colors.border }]}>
            <Pane innerEdge="right">{!isOutOfView && sidebar}</Pane>
          </View>
        </Animated.View>
      )}
      <Pane background="surface" innerEdge={sidebar && !isCollapsed ? 'left' : undefined}>
        {children}
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  splitView: { flex: 1, flexDirection: 'row' },
  clip: { overflow: 'hidden', alignItems: 'flex-end' },
  sidebar: { flex: 1, borderRightWidth: StyleSheet.hairlineWidth },
});
