import { colord } from 'colord';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/src/components/Icon';
import { findPlacementConflict } from '@/src/project/layout/placement';
import { useProjectStore } from '@/src/runtime/projectContext';
import { getControlFrame, type GridMetrics } from '@/src/screens/shared/controls/gridMetrics';
import { playSelectionHaptic } from '@/src/services/haptics';
import { useTheme } from '@/src/theme/useTheme';

import { EditorControlFace } from './EditorControlFace';
import type { GridDrag, Point } from './gridDrag';
import { SelectionOutline } from './SelectionOutline';

interface DragPreviewProps {
  drag: GridDrag;
  offset: SharedValue<Point>;
  metrics: GridMetrics;
  isDuplicate: boolean;
}

/** The dragged control, and the cells where it would land: red if the drop would be refused. */
export function DragPreview({
  drag,
  offset,
  metrics,
  isDuplicate,
}: DragPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { control, corner, rect } = drag;
  const content = useProjectStore((state) => state.content);
  const isRefused = findPlacementConflict(content, { ...control, ...rect }) !== null;
  const colorName = isRefused ? 'danger' : 'tint';
  const isMove = corner === null;
  const dropFrame = getControlFrame(rect, metrics);
  const faceFrame = isMove ? getControlFrame(control, metrics) : dropFrame;

  const followStyle = useAnimatedStyle(() => {
    const { x, y } = isMove ? offset.get() : { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  useEffect(() => playSelectionHaptic(), [rect]);

  const dropColors = {
    borderColor: colors[colorName],
    backgroundColor: colord(colors[colorName])
      .alpha(isRefused ? 0.4 : 0.15)
      .toRgbString(),
  };
  return (
    <View aria-hidden style={styles.preview}>
      <Animated.View
        style={[styles.face, faceFrame, { backgroundColor: colors.surface }, followStyle]}
      >
        <EditorControlFace control={control} isDuplicate={isDuplicate} {...faceFrame} />
      </Animated.View>
      <View
        testID={isRefused ? 'refused-drop-preview' : 'drop-preview'}
        style={[styles.dropArea, dropFrame, dropColors]}
      >
        {isRefused && <Icon name="cancel" size={20} color="textPrimary" />}
      </View>
      {!isMove && <SelectionOutline frame={dropFrame} color={colorName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  face: { position: 'absolute', boxShadow: '0 8px 24px rgba(0, 0, 0, 0.4)' },
  dropArea: { position: 'absolute', alignItems: 'flex-end', padding: 2, borderWidth: 2 },
});
