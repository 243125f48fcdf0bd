import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAddressKey } from '@/src/midi/messages';
import { findDuplicateAddressKeys } from '@/src/project/layout/controlNumbers';
import {
  getCellIndex,
  getCellRect,
  type GridCell,
  hasOverlap,
  isInsideGrid,
  listFreeCells,
} from '@/src/project/layout/gridGeometry';
import { listObstacles } from '@/src/project/layout/placement';
import type { Control, GridRect } from '@/src/project/types';
import { useProjectStore } from '@/src/runtime/projectContext';
import { getControlFrame, type GridMetrics } from '@/src/screens/shared/controls/gridMetrics';

import type { LayoutEditorModel } from '../useLayoutEditor';
import { DragPreview } from './DragPreview';
import { EditorControlFace } from './EditorControlFace';
import { EmptyCellFace } from './EmptyCellFace';
import { findCellControl } from './gridDrag';
import { GridItem } from './GridItem';
import { getControlLabel, getEmptyCellLabel } from './gridLabels';
import { SelectionOutline } from './SelectionOutline';
import { GRID_MARGIN, useGridGestures } from './useGridGestures';

interface GridSurfaceProps {
  editor: LayoutEditorModel;
  metrics: GridMetrics;
}

/** The empty cells, the controls and the selection, under the grid's gestures. */
export function GridSurface({ editor, metrics }: GridSurfaceProps): ReactElement {
  const { controls, selectedControl, newControlCueId } = editor;
  const content = useProjectStore((state) => state.content);
  const grid = content.project;
  const duplicateKeys = useMemo(() => findDuplicateAddressKeys(content.controls), [content]);
  const freeCellIndexes = useMemo(() => {
    const freeCells = listFreeCells(grid, listObstacles(content, { cueId: newControlCueId }));
    return new Set(freeCells.map((cell) => getCellIndex(cell, grid)));
  }, [content, grid, newControlCueId]);

  function activateCell(cell: GridCell): void {
    const control = findCellControl(controls, cell);
    if (control) editor.inspectControl(control.id);
    else if (isInsideGrid(getCellRect(cell), grid)) editor.openKindPicker(cell);
  }

  const { gesture, pressedCell, drag, dragOffset } = useGridGestures(
    { grid, metrics, controls, selectedControl },
    {
      onTapCell: activateCell,
      onDrop: ({ control, rect }) => editor.dropControl(control.id, rect),
    },
  );

  function isPressed(rect: GridRect): boolean {
    return pressedCell !== null && hasOverlap(rect, getCellRect(pressedCell));
  }

  function isDuplicate(control: Control): boolean {
    return duplicateKeys.has(getAddressKey(control));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View style={styles.grid}>
          {controls.map((control) => {
            const frame = getControlFrame(control, metrics);
            return (
              <GridItem
                key={control.id}
                label={getControlLabel(control, isDuplicate(control))}
                onActivate={() => activateCell(control)}
                isDimmed={isPressed(control) || control === drag?.control}
                style={frame}
              >
                <EditorControlFace
                  control={control}
                  isDuplicate={isDuplicate(control)}
                  {...frame}
                />
              </GridItem>
            );
          })}
          {listFreeCells(grid, controls).map((cell) => {
            const frame = getControlFrame(getCellRect(cell), metrics);
            const isFree = freeCellIndexes.has(getCellIndex(cell, grid));
            return (
              <GridItem
                key={getCellIndex(cell, grid)}
                label={getEmptyCellLabel(cell, isFree)}
                onActivate={() => activateCell(cell)}
                isDimmed={isPressed(getCellRect(cell))}
                style={frame}
              >
                <EmptyCellFace borderRadius={frame.borderRadius} isFree={isFree} />
              </GridItem>
            );
          })}
          {drag && (
            <DragPreview
              drag={drag}
              offset={dragOffset}
              metrics={metrics}
              isDuplicate={isDuplicate(drag.control)}
            />
          )}
          {selectedControl && !drag && (
            <SelectionOutline frame={getControlFrame(selectedControl, metrics)} color="tint" />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, paddingHorizontal: GRID_MARGIN.x, paddingVertical: GRID_MARGIN.y },
  grid: { flex: 1 },
});
