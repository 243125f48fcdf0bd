import { isKeyCell, isTempoCell } from './cellKinds';
import { detectDelimiter } from './detectDelimiter';
import { findHeader } from './findHeader';
import { hasListMarker } from './listMarkers';
import {
  getTypicalCellCount,
  isTrueForMost,
  listFilledCells,
  MAX_PREAMBLE_ROW_COUNT,
  SAMPLE_ROW_COUNT,
} from './rows';
import { cleanCell, createRows, PLAIN_LIST_DELIMITER, splitRecords } from './splitRows';
import type { SetlistRow, SetlistTable } from './types';

/** Chat apps put these around the numbers of a list. */
const INVISIBLE_CHARACTERS = /[\ufeff\u200b\u200e\u2060]/g;
/** Excel reads a first line such as "sep=;" as an instruction, and shows no row for it. */
const SEPARATOR_DIRECTIVE = /^"?sep=."?\n/i;
const COLUMN_GAP = /[ \u00a0]{2,}/;

/** Splits `text` into cells and finds the header, if there is one. */
export function readTable(text: string): SetlistTable {
  const normalizedText = text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n|[\r\u2028\u2029]/g, '\n')
    .replace(SEPARATOR_DIRECTIVE, '');
  const delimiter = detectDelimiter(normalizedText);
  const delimitedRows = createRows(splitRecords(normalizedText, delimiter));
  const rows =
    delimiter === PLAIN_LIST_DELIMITER ? splitAlignedColumns(delimitedRows) : delimitedRows;

  const headerRow = findHeader(rows) ?? null;
  const preambleRowCount = headerRow ? rows.indexOf(headerRow) : countPreambleRows(rows);
  return {
    delimiter,
    preambleRows: rows.slice(0, preambleRowCount),
    headerRow,
    bodyRows: rows.slice(preambleRowCount + (headerRow ? 1 : 0)),
  };
}

/** Splits lines at runs of spaces, if that reveals keys or tempos. */
function splitAlignedColumns(lines: readonly SetlistRow[]): readonly SetlistRow[] {
  const rows = lines.map((line) => ({
    ...line,
    cells: line.cells.flatMap((cell) => cell.split(COLUMN_GAP)).map(cleanCell),
  }));
  return isTrueForMost(rows.slice(0, SAMPLE_ROW_COUNT), hasKeyOrTempo) ? rows : lines;
}

function hasKeyOrTempo(row: SetlistRow): boolean {
  return listFilledCells(row)
    .slice(1)
    .some((cell) => isKeyCell(cell) || isTempoCell(cell));
}

function startsWithListMarker(row: SetlistRow): boolean {
  return hasListMarker(listFilledCells(row)[0] ?? '');
}

/** Returns a test for rows that have a key or a tempo, or the same form as most of `rows`. */
function createListEntryCheck(rows: readonly SetlistRow[]): (row: SetlistRow) => boolean {
  const isMarkedList = rows.filter(startsWithListMarker).length >= Math.min(2, rows.length / 2);
  const typicalCellCount = getTypicalCellCount(rows);
  return (row) => {
    if (hasKeyOrTempo(row)) return true;
    if (isMarkedList) return startsWithListMarker(row);
    return listFilledCells(row).length > 1 && row.cells.length >= typicalCellCount;
  };
}

/**
 * Without a header, the preamble is the plain lines above the first list entry. If plain lines also
 * occur further down, they can be cues, so an empty row must set the preamble apart.
 */
function countPreambleRows(rows: readonly SetlistRow[]): number {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const entryFlags = sampleRows.map(createListEntryCheck(sampleRows));
  const startIndex = entryFlags.indexOf(true);
  const firstBodyRow = rows[startIndex];
  const lastPreambleRow = rows[startIndex - 1];
  if (!firstBodyRow || !lastPreambleRow || startIndex > MAX_PREAMBLE_ROW_COUNT) return 0;

  const bodyFlags = entryFlags.slice(startIndex);
  const isSetApart = firstBodyRow.rowNumber > lastPreambleRow.rowNumber + 1;
  const isPreamble = isSetApart ? isTrueForMost(bodyFlags, Boolean) : bodyFlags.every(Boolean);
  return isPreamble ? startIndex : 0;
}
