import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useProjectStore } from '@/src/runtime/projectContext';
import {
  type ControlFrame,
  getControlFrame,
  getGridMetrics,
} from '@/src/screens/shared/controls/gridMetrics';
import { TRANSITION_MS } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';
import { clampToRange } from '@/src/utils/numberRange';

import type { LayoutEditorModel } from '../useLayoutEditor';
import { GridSurface } from './GridSurface';
import { GRID_MARGIN } from './useGridGestures';

interface EditorGridProps {
  editor: LayoutEditorModel;
  /** How many points at the bottom of the grid's area the inspector covers. */
  coveredHeight: number;
}

/** Sizes the grid to its area, and slides it up to keep the selected control uncovered. */
export function EditorGrid({ editor, coveredHeight }: EditorGridProps): ReactElement {
  const { colors } = useTheme();
  const [gridSize, handleLayout] = useMeasuredSize();
  const project = useProjectStore(({ content }) => content.project);
  const metrics = gridSize && getGridMetrics(gridSize, project);
  const { selectedControl } = editor;

  const slideDistance =
    gridSize && metrics && selectedControl && coveredHeight > 0
      ? getSlideDistance(getControlFrame(selectedControl, metrics), gridSize.height - coveredHeight)
      : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-slideDistance, { duration: TRANSITION_MS }) }],
  }));

  return (
    <View style={styles.area}>
      <View testID="layout-grid-area" onLayout={handleLayout} style={styles.gridBounds} />
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        {metrics && <GridSurface editor={editor} metrics={metrics} />}
      </Animated.View>
      {slideDistance > 0 && <View style={[styles.clipEdge, { backgroundColor: colors.border }]} />}
    </View>
  );
}

/** A control taller than `visibleHeight` keeps its top edge, where its caption is, in view. */
function getSlideDistance({ top, height }: ControlFrame, visibleHeight: number): number {
  return clampToRange(top + height - visibleHeight, { min: 0, max: top });
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  clipEdge: { position: 'absolute', top: 0, left: 0, right: 0, height: StyleSheet.hairlineWidth },
  gridBounds: { flex: 1, marginHorizontal: GRID_MARGIN.x, marginVertical: GRID_MARGIN.y },
});
