import type { GridRect, GridSize } from '../types';

export type GridCell = Pick<GridRect, 'col' | 'row'>;
export type RectSize = Pick<GridRect, 'w' | 'h'>;

export function getCellRect({ col, row }: GridCell): GridRect {
  return { col, row, w: 1, h: 1 };
}

export function isSameRect(first: GridRect, second: GridRect): boolean {
  return (
    first.col === second.col &&
    first.row === second.row &&
    first.w === second.w &&
    first.h === second.h
  );
}

export function hasOverlap(first: GridRect, second: GridRect): boolean {
  return (
    first.col < second.col + second.w &&
    second.col < first.col + first.w &&
    first.row < second.row + second.h &&
    second.row < first.row + first.h
  );
}

export function isInsideGrid({ col, row, w, h }: GridRect, grid: GridSize): boolean {
  return (
    col >= 0 && row >= 0 && w >= 1 && h >= 1 && col + w <= grid.gridCols && row + h <= grid.gridRows
  );
}

/** Returns the index of `cell` in row-major order. */
export function getCellIndex({ col, row }: GridCell, grid: GridSize): number {
  return row * grid.gridCols + col;
}

/** Lists the cells of `rect` in row-major order. */
export function listRectCells(rect: GridRect): GridCell[] {
  const cells: GridCell[] = [];
  for (let row = rect.row; row < rect.row + rect.h; row += 1) {
    for (let col = rect.col; col < rect.col + rect.w; col += 1) cells.push({ col, row });
  }
  return cells;
}

/** Lists the cells of `grid` that none of `rects` covers, in row-major order. */
export function listFreeCells(grid: GridSize, rects: readonly GridRect[]): GridCell[] {
  const coveredIndexes = new Set<number>();
  for (const rect of rects) {
    for (const cell of listRectCells(rect)) coveredIndexes.add(getCellIndex(cell, grid));
  }
  const gridRect = { col: 0, row: 0, w: grid.gridCols, h: grid.gridRows };
  return listRectCells(gridRect).filter((cell) => !coveredIndexes.has(getCellIndex(cell, grid)));
}
