import type { GridRect, ProjectContent } from '../types';
import {
  getCellIndex,
  getCellRect,
  type GridCell,
  hasOverlap,
  isInsideGrid,
  listFreeCells,
  listRectCells,
  type RectSize,
} from './gridGeometry';
import { listObstacles, type PlacementOwner } from './placement';

export interface FreeRectQuery {
  owner: PlacementOwner;
  maxSize: RectSize;
  /** A cell that the result must cover, as near to its top left as possible. Null for any. */
  cell: GridCell | null;
}

/** Finds the largest free rectangle up to `maxSize`. Returns null if no cell qualifies. */
export function findFreeRect(
  content: ProjectContent,
  { owner, maxSize, cell }: FreeRectQuery,
): GridRect | null {
  const grid = content.project;
  const freeCells = listFreeCells(grid, listObstacles(content, owner));
  const freeIndexes = new Set(freeCells.map((freeCell) => getCellIndex(freeCell, grid)));
  // Of the rectangles that cover `cell`, the last in row-major order starts nearest to it.
  const origins = cell ? [...freeCells].reverse() : freeCells;

  function isMatch(rect: GridRect): boolean {
    if (!isInsideGrid(rect, grid) || (cell && !hasOverlap(rect, getCellRect(cell)))) return false;
    return listRectCells(rect).every((rectCell) => freeIndexes.has(getCellIndex(rectCell, grid)));
  }

  const candidates = listSizesLargestFirst(maxSize).flatMap((size) =>
    origins.map((origin) => ({ ...origin, ...size })),
  );
  return candidates.find(isMatch) ?? null;
}

function listSizesLargestFirst(maxSize: RectSize): RectSize[] {
  const sizes: RectSize[] = [];
  for (let w = maxSize.w; w >= 1; w -= 1) {
    for (let h = maxSize.h; h >= 1; h -= 1) sizes.push({ w, h });
  }
  return sizes.sort(
    (first, second) => second.w * second.h - first.w * first.h || second.w - first.w,
  );
}
