import { clampToRange } from '@/src/utils/numberRange';

const BASE_ROWS_PER_SECOND = 6;
const MAX_ROWS_PER_SECOND = 80;
const SPEED_DOUBLING_MS = 700;

export interface ListGeometry {
  rowHeight: number;
  rowCount: number;
  viewportHeight: number;
}

/** The top edge of the dragged row within the viewport: where it was picked up, and now. */
export interface DragPosition {
  startTop: number;
  top: number;
}

/** Returns the index of the row under the dragged row, which never leaves the viewport. */
export function getDropIndex(
  { rowHeight, rowCount, viewportHeight }: ListGeometry,
  { startTop, top }: DragPosition,
  scrollOffset: number,
): number {
  // A row that was partly hidden when it was picked up keeps its index until it moves.
  const topRange = {
    min: Math.min(0, startTop),
    max: Math.max(viewportHeight - rowHeight, startTop),
  };
  const index = Math.round((clampToRange(top, topRange) + scrollOffset) / rowHeight);
  return clampToRange(index, { min: 0, max: rowCount - 1 });
}

/**
 * Returns how far the row is inside an edge zone, from -1 (top) to 1 (bottom). Only movement
 * towards an edge counts, so picking up the first or last visible row does not scroll.
 */
export function getEdgeDepth(
  { rowHeight, viewportHeight }: ListGeometry,
  { startTop, top }: DragPosition,
): number {
  const neutralRange = {
    min: Math.min(rowHeight, startTop),
    max: Math.max(viewportHeight - 2 * rowHeight, startTop),
  };
  return clampToRange((top - clampToRange(top, neutralRange)) / rowHeight, { min: -1, max: 1 });
}

/** Returns points per millisecond. It starts slowly enough to aim, and then crosses 500 rows in seconds. */
export function getAutoscrollVelocity(
  rowHeight: number,
  edgeDepth: number,
  edgeDurationMs: number,
): number {
  const rowsPerSecond = Math.min(
    MAX_ROWS_PER_SECOND,
    BASE_ROWS_PER_SECOND * 2 ** (edgeDurationMs / SPEED_DOUBLING_MS),
  );
  return (edgeDepth * rowsPerSecond * rowHeight) / 1000;
}

export function clampScrollOffset(
  { rowHeight, rowCount, viewportHeight }: ListGeometry,
  scrollOffset: number,
): number {
  return clampToRange(scrollOffset, {
    min: 0,
    max: Math.max(0, rowCount * rowHeight - viewportHeight),
  });
}

/** Returns by how many rows the row at `index` moves to leave a gap at `dropIndex`. */
export function getRowShift(index: number, fromIndex: number, dropIndex: number): -1 | 0 | 1 {
  if (index > fromIndex && index <= dropIndex) return -1;
  if (index < fromIndex && index >= dropIndex) return 1;
  return 0;
}
