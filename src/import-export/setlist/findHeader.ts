import { isKeyCell, isTempoCell } from './cellKinds';
import { type HeaderKind, matchHeaderName } from './headerNames';
import { isTrueForMost, listFilledCells, MAX_PREAMBLE_ROW_COUNT } from './rows';
import type { SetlistRow } from './types';

const MAX_HEADER_ROW_INDEX = 20;
const NUMBER_OR_TIME = /^\d[\d.,:/-]*$/;
const SINGLE_COLUMN_HEADER =
  /^((song|track|cue)[ _]?(title|name)|title|song|cue|(set|song|cue) ?list)s?:?$/i;
/** Any other lone name in the first cell, such as "Time" or "Preset", is more likely a title. */
const FIRST_COLUMN_KINDS: readonly HeaderKind[] = ['title', 'scene', 'rowNumber'];

/** Returns how many cells are known column names, or 0 if `row` cannot be a header. */
export function countHeaderNames(row: SetlistRow): number {
  const cells = listFilledCells(row);
  const names = cells.map(matchHeaderName).filter((name) => name !== null);
  if (!names.some(({ isExact }) => isExact)) return 0;

  const hasValue = cells.some(
    (cell) => NUMBER_OR_TIME.test(cell) || isKeyCell(cell) || isTempoCell(cell),
  );
  // A band's catalogue can have a column for each gig, with the date as its header.
  const isCatalogHeader = names.length >= 2 && names.some(({ kind }) => kind === 'title');
  return hasValue && !isCatalogHeader ? 0 : names.length;
}

/** Returns the first of the rows with the most column names, if that is at least two. */
export function findNamedHeader(rows: readonly SetlistRow[]): SetlistRow | undefined {
  const nameCounts = rows.slice(0, MAX_HEADER_ROW_INDEX + 1).map(countHeaderNames);
  const maxNameCount = Math.max(...nameCounts);
  return maxNameCount >= 2 ? rows[nameCounts.indexOf(maxNameCount)] : undefined;
}

/**
 * Returns the header row. A single column name counts only at the top of the table, because a song
 * can be called "Name" or "Tempo".
 */
export function findHeader(rows: readonly SetlistRow[]): SetlistRow | undefined {
  const namedHeader = findNamedHeader(rows);
  if (namedHeader) return namedHeader;

  const topRows = rows.slice(0, MAX_PREAMBLE_ROW_COUNT + 1);
  const firstWideRow = topRows.find((row) => listFilledCells(row).length > 1);
  if (!firstWideRow) return topRows.find(({ cells }) => SINGLE_COLUMN_HEADER.test(cells.join('')));
  return isPartlyNamedHeader(firstWideRow, topRows) ? firstWideRow : undefined;
}

/** Tests a row that has at most one known column name. */
function isPartlyNamedHeader(row: SetlistRow, topRows: readonly SetlistRow[]): boolean {
  const firstName = matchHeaderName(row.cells[0] ?? '');
  if (firstName && !FIRST_COLUMN_KINDS.includes(firstName.kind)) return false;
  const isNarrowerThanBody = isTrueForMost(
    topRows.slice(topRows.indexOf(row) + 1),
    (bodyRow) => listFilledCells(bodyRow).length > row.cells.length,
  );
  return !isNarrowerThanBody && countHeaderNames(row) > 0;
}
