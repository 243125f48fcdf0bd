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
import { createRows, splitRecords } from './splitRows';
import type { SetlistRow, SetlistTable } from './types';

const INVISIBLE_CHARACTERS = /[\ufeff\u200b]/g;
/** Excel reads a first line such as "sep=;" as an instruction, and shows no row for it. */
const SEPARATOR_DIRECTIVE = /^"?sep=."?\n/i;

/** Splits `text` into cells and finds the header, if there is one. */
export function readTable(text: string): SetlistTable {
  const normalizedText = text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n|[\r\u2028\u2029]/g, '\n')
    .replace(SEPARATOR_DIRECTIVE, '');
  const delimiter = detectDelimiter(normalizedText);
  const rows = createRows(splitRecords(normalizedText, delimiter));

  const headerRow = findHeader(rows) ?? null;
  const preambleRowCount = headerRow ? rows.indexOf(headerRow) : countPreambleRows(rows);
  return {
    delimiter,
    preambleRows: rows.slice(0, preambleRowCount),
    headerRow,
    bodyRows: rows.slice(preambleRowCount + (headerRow ? 1 : 0)),
  };
}

/** True for a row that is numbered, has a key or a tempo, or has the table's number of cells. */
function isListEntry(row: SetlistRow, typicalCellCount: number): boolean {
  const [firstCell = '', ...laterCells] = listFilledCells(row);
  if (hasListMarker(firstCell)) return true;
  if (laterCells.some((cell) => isKeyCell(cell) || isTempoCell(cell))) return true;
  return laterCells.length > 0 && row.cells.length >= typicalCellCount;
}

/**
 * Without a header, the preamble is the plain lines above the first list entry. If plain lines also
 * occur further down, they can be cues, so an empty row must set the preamble apart.
 */
function countPreambleRows(rows: readonly SetlistRow[]): number {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const typicalCellCount = getTypicalCellCount(sampleRows);
  const entryFlags = sampleRows.map((row) => isListEntry(row, typicalCellCount));
  const startIndex = entryFlags.indexOf(true);
  const firstBodyRow = rows[startIndex];
  const lastPreambleRow = rows[startIndex - 1];
  if (!firstBodyRow || !lastPreambleRow || startIndex > MAX_PREAMBLE_ROW_COUNT) return 0;

  const bodyFlags = entryFlags.slice(startIndex);
  const isSetApart = firstBodyRow.rowNumber > lastPreambleRow.rowNumber + 1;
  const isPreamble = isSetApart ? isTrueForMost(bodyFlags, Boolean) : bodyFlags.every(Boolean);
  return isPreamble ? startIndex : 0;
}
