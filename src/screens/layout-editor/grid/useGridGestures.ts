import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type GridCell, isSameRect } from '@/src/project/layout/gridGeometry';

import { getPointCell, type GridDrag, type GridLayout, type Point, resolveDrag } from './gridDrag';

/** The touchable margin around the grid, in points, where the handles at its edges lie. */
export const GRID_MARGIN: Point = { x: 16, y: 14 };

const MIN_DRAG_DISTANCE = 8;
/** A finger that rests on a cell before lifting still taps it. */
const MAX_TAP_DURATION_MS = 10_000;

interface GridGestureHandlers {
  onTapCell: (cell: GridCell) => void;
  onDrop: (drag: GridDrag) => void;
}

interface GridGestures {
  gesture: ComposedGesture;
  pressedCell: GridCell | null;
  /** Changes only when the drag snaps to another rectangle. */
  drag: GridDrag | null;
  /** The finger's exact offset, updated on the UI thread. */
  dragOffset: SharedValue<Point>;
}

function getGridPoint(event: Point): Point {
  'worklet';
  return { x: event.x - GRID_MARGIN.x, y: event.y - GRID_MARGIN.y };
}

/** One tap and one pan serve the whole grid, so a handle never takes the tap of a cell under it. */
export function useGridGestures(
  layout: GridLayout,
  { onTapCell, onDrop }: GridGestureHandlers,
): GridGestures {
  const [pressedCell, setPressedCell] = useState<GridCell | null>(null);
  const [drag, setDrag] = useState<GridDrag | null>(null);
  const dragStart = useSharedValue<Point>({ x: 0, y: 0 });
  const dragOffset = useSharedValue<Point>({ x: 0, y: 0 });

  function updateDrag(start: Point, offset: Point): void {
    const nextDrag = resolveDrag(layout, start, offset);
    setDrag((lastDrag) =>
      lastDrag && nextDrag && isSameRect(lastDrag.rect, nextDrag.rect) ? lastDrag : nextDrag,
    );
  }

  function endDrag(start: Point, offset: Point, isDropped: boolean): void {
    const finalDrag = resolveDrag(layout, start, offset);
    setDrag(null);
    if (finalDrag && isDropped) onDrop(finalDrag);
  }

  const pan = Gesture.Pan()
    .withTestId('layout-grid-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin((event) => {
      dragStart.set(getGridPoint(event));
      dragOffset.set({ x: 0, y: 0 });
    })
    .onUpdate((event) => {
      const start = dragStart.get();
      const { x, y } = getGridPoint(event);
      const offset = { x: x - start.x, y: y - start.y };
      dragOffset.set(offset);
      scheduleOnRN(updateDrag, start, offset);
    })
    .onEnd((_event, isDropped) =>
      scheduleOnRN(endDrag, dragStart.get(), dragOffset.get(), isDropped),
    );

  const tap = Gesture.Tap()
    .withTestId('layout-grid-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onBegin((event) => setPressedCell(getPointCell(getGridPoint(event), layout.metrics)))
    .onStart((event) => onTapCell(getPointCell(getGridPoint(event), layout.metrics)))
    .onFinalize(() => setPressedCell(null));

  return { gesture: Gesture.Race(pan, tap), pressedCell, drag, dragOffset };
}
