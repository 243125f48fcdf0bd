import { getCellRect, type GridCell, hasOverlap } from '@/src/project/layout/gridGeometry';
import type { Control, GridRect, GridSize } from '@/src/project/types';
import { getControlFrame, type GridMetrics } from '@/src/screens/shared/controls/gridMetrics';
import { clampToRange } from '@/src/utils/numberRange';

/** How far from a corner, in points, a drag can start and still resize. */
const HANDLE_TOUCH_RADIUS = 28;

/** In points. A position is measured from the grid's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Corner {
  isRight: boolean;
  isBottom: boolean;
}

export const CORNERS: readonly Corner[] = [
  { isRight: false, isBottom: false },
  { isRight: true, isBottom: false },
  { isRight: false, isBottom: true },
  { isRight: true, isBottom: true },
];

/** What is on the editor's grid, and where. */
export interface GridLayout {
  grid: GridSize;
  metrics: GridMetrics;
  controls: readonly Control[];
  selectedControl: Control | null;
}

export interface GridDrag {
  control: Control;
  /** The corner that is being dragged, or null for a move. */
  corner: Corner | null;
  /** The snapped result of a drop. It is always inside the grid. */
  rect: GridRect;
}

/** Returns the cell at `point`, which can be outside the grid. Cells share each gap equally. */
export function getPointCell(
  { x, y }: Point,
  { columnPitch, rowPitch, gap }: GridMetrics,
): GridCell {
  return {
    col: Math.floor((x + gap / 2) / columnPitch),
    row: Math.floor((y + gap / 2) / rowPitch),
  };
}

export function findCellControl(controls: readonly Control[], cell: GridCell): Control | null {
  return controls.find((control) => hasOverlap(control, getCellRect(cell))) ?? null;
}

/** Interprets a finger that landed at `start` and has moved by `offset`. Null if it holds nothing. */
export function resolveDrag(layout: GridLayout, start: Point, offset: Point): GridDrag | null {
  const { grid, metrics, controls, selectedControl } = layout;
  const touchedControl = findCellControl(controls, getPointCell(start, metrics));
  const delta = {
    col: Math.round(offset.x / metrics.columnPitch),
    row: Math.round(offset.y / metrics.rowPitch),
  };

  // Handles would cover a small control, so they yield to a control whose centre is nearer.
  const centerDistance = touchedControl
    ? getCenterDistance(touchedControl, metrics, start)
    : Infinity;
  const maxDistance = Math.min(HANDLE_TOUCH_RADIUS, centerDistance);
  const corner = selectedControl && findNearestCorner(selectedControl, metrics, start, maxDistance);
  if (corner) {
    return {
      control: selectedControl,
      corner,
      rect: resizeRect(selectedControl, corner, delta, grid),
    };
  }
  if (!touchedControl) return null;
  return { control: touchedControl, corner: null, rect: moveRect(touchedControl, delta, grid) };
}

function getCenterDistance(rect: GridRect, metrics: GridMetrics, point: Point): number {
  const { left, top, width, height } = getControlFrame(rect, metrics);
  return Math.hypot(left + width / 2 - point.x, top + height / 2 - point.y);
}

function findNearestCorner(
  rect: GridRect,
  metrics: GridMetrics,
  point: Point,
  maxDistance: number,
): Corner | null {
  const { left, top, width, height } = getControlFrame(rect, metrics);
  const isRight = point.x > left + width / 2;
  const isBottom = point.y > top + height / 2;
  const distance = Math.hypot(
    (isRight ? left + width : left) - point.x,
    (isBottom ? top + height : top) - point.y,
  );
  return distance < maxDistance ? { isRight, isBottom } : null;
}

function moveRect({ col, row, w, h }: GridRect, delta: GridCell, grid: GridSize): GridRect {
  return {
    col: clampToRange(col + delta.col, { min: 0, max: grid.gridCols - w }),
    row: clampToRange(row + delta.row, { min: 0, max: grid.gridRows - h }),
    w,
    h,
  };
}

/** Moves the two edges that meet at `corner`. The result keeps at least one cell. */
function resizeRect(rect: GridRect, corner: Corner, delta: GridCell, grid: GridSize): GridRect {
  let [left, right] = [rect.col, rect.col + rect.w];
  let [top, bottom] = [rect.row, rect.row + rect.h];
  if (corner.isRight)
    right = clampToRange(right + delta.col, { min: left + 1, max: grid.gridCols });
  else left = clampToRange(left + delta.col, { min: 0, max: right - 1 });
  if (corner.isBottom)
    bottom = clampToRange(bottom + delta.row, { min: top + 1, max: grid.gridRows });
  else top = clampToRange(top + delta.row, { min: 0, max: bottom - 1 });
  return { col: left, row: top, w: right - left, h: bottom - top };
}
