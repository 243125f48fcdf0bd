import type { SetlistRow } from './types';

/** The delimiter, the header and the columns are detected from this many rows. */
export const SAMPLE_ROW_COUNT = 200;

/** The most rows that count as a preamble when no header marks the start of the list. */
export const MAX_PREAMBLE_ROW_COUNT = 4;

export function listFilledCells(row: SetlistRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

/** Returns the non-empty cells of column `columnIndex` in the first `SAMPLE_ROW_COUNT` rows. */
export function sampleColumn(rows: readonly SetlistRow[], columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter((cell) => cell !== '');
}

/** Returns the most frequent number of cells in a row; the lowest one if several tie. */
export function getTypicalCellCount(rows: readonly SetlistRow[]): number {
  const rowCounts = new Map<number, number>();
  for (const { cells } of rows) rowCounts.set(cells.length, (rowCounts.get(cells.length) ?? 0) + 1);
  const maxRowCount = Math.max(...rowCounts.values());
  return Math.min(
    ...[...rowCounts.keys()].filter((cellCount) => rowCounts.get(cellCount) === maxRowCount),
  );
}

export function isTrueForMost<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.filter(predicate).length > items.length / 2;
}
