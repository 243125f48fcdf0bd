import { isCueNumberCell, isKeyCell, isTempoCell, isTextCell } from './cellKinds';
import { type HeaderKind, matchHeaderName } from './headerNames';
import { isTrueForMost, sampleColumn } from './rows';
import type { ColumnRole, SetlistTable } from './types';

/** Bounds the work for a file that is not a table, such as one long line of JSON. */
const MAX_COLUMN_COUNT = 200;
/** A title column can repeat a few titles, such as a reprise or "Blackout". */
const MIN_DISTINCT_TITLE_RATIO = 0.7;

interface Column {
  readonly index: number;
  /** Null if there is no header, or its cell is not a known column name. */
  readonly kind: HeaderKind | null;
  readonly rank: number;
  readonly cells: readonly string[];
}

/** Returns a role for each column: by its header where that is known, otherwise by its cells. */
export function detectColumnRoles(table: SetlistTable): ColumnRole[] {
  let freeColumns = listColumns(table);
  const roles = freeColumns.map((): ColumnRole => 'ignored');

  function assignRole(role: ColumnRole, column: Column | undefined): void {
    if (!column) return;
    roles[column.index] = role;
    freeColumns = freeColumns.filter((freeColumn) => freeColumn !== column);
  }

  assignRole('title', findTitleColumn(freeColumns));
  assignRole('key', findKeyColumn(freeColumns));
  if (roles.includes('key')) assignRole('key', freeColumns.find(isModeColumn));
  assignRole('scene', findSceneColumn(freeColumns));
  assignRole('program', listByKind(freeColumns, 'program')[0]);
  // Under an unknown header or before the title, 96 is as likely to be a page or a hymn number.
  const unnamedColumns = table.headerRow
    ? []
    : freeColumns.filter(({ index }) => index > roles.indexOf('title'));
  assignRole('tempo', listByKind(freeColumns, 'tempo')[0] ?? unnamedColumns.find(isTempoColumn));
  for (const column of listByKind(freeColumns, 'notes', 'description')) assignRole('notes', column);
  return roles;
}

function listColumns({ headerRow, bodyRows }: SetlistTable): Column[] {
  const columnCount =
    headerRow?.cells.length ??
    bodyRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    index,
    cells: sampleColumn(bodyRows, index),
    ...(matchHeaderName(headerRow?.cells[index] ?? '') ?? { kind: null, rank: 0 }),
  }));
}

/** Returns the columns of `kinds`, best match first. */
function listByKind(columns: readonly Column[], ...kinds: Column['kind'][]): Column[] {
  return columns
    .filter(({ kind }) => kinds.includes(kind))
    .sort((first, second) => first.rank - second.rank || first.index - second.index);
}

function findTitleColumn(columns: readonly Column[]): Column | undefined {
  // "Track", "Hymn" and "Cue" head a column of numbers as often as a column of titles.
  const textColumns = columns.filter(({ cells }) => isTrueForMost(cells, isTextCell));
  const titleColumns = listByKind(columns, 'title');
  return (
    titleColumns.find(({ cells }) => cells.some(isTextCell)) ??
    listByKind(textColumns, 'scene', 'rowNumber', 'description').find(hasDistinctCells) ??
    titleColumns[0] ??
    listByKind(textColumns, 'description')[0] ??
    findMostVariedColumn(listByKind(textColumns, null)) ??
    listByKind(columns, null).find(({ cells }) => cells.length > 0)
  );
}

function hasDistinctCells({ cells }: Column): boolean {
  return new Set(cells).size >= cells.length * MIN_DISTINCT_TITLE_RATIO;
}

/** Titles vary more than the set, the artist or the singer. Of similar columns, the first wins. */
function findMostVariedColumn(columns: readonly Column[]): Column | undefined {
  const distinctCounts = columns.map(({ cells }) => new Set(cells).size);
  const minDistinctCount = Math.max(...distinctCounts) * MIN_DISTINCT_TITLE_RATIO;
  return columns[distinctCounts.findIndex((count) => count >= minDistinctCount)];
}

function findKeyColumn(columns: readonly Column[]): Column | undefined {
  return (
    listByKind(columns, 'key')[0] ??
    listByKind(columns, null).find(({ cells }) => isTrueForMost(cells, isKeyCell))
  );
}

/** Some lists have "E" in one column and "minor" in the next. */
function isModeColumn({ cells }: Column): boolean {
  return isTrueForMost(cells, (cell) => /^(maj|min)(or)?$/i.test(cell));
}

/** Numbers such as "1a" and "12.5" are scene numbers. Whole numbers alone only count the rows. */
function findSceneColumn(columns: readonly Column[]): Column | undefined {
  return (
    listByKind(columns, 'scene')[0] ??
    columns
      .filter(({ kind, index }) => kind === 'rowNumber' || (kind === null && index === 0))
      .find(
        ({ cells }) => cells.every(isCueNumberCell) && !cells.map(Number).every(Number.isInteger),
      )
  );
}

function isTempoColumn({ cells }: Column): boolean {
  const isCounting =
    cells.length > 1 && cells.every((cell, index) => Number(cell) === Number(cells[0]) + index);
  return !isCounting && cells.filter(isTempoCell).length >= Math.max(1, cells.length / 2);
}
