import Papa from 'papaparse';

import type { SetlistRow } from './types';

/** A dash that stands for "none", a ruled line, or Markdown's ":---:" and code fence. */
const PLACEHOLDER_CELL = /^(:?[-–—=_]+:?|```\w*)$/;

/**
 * Papa Parse needs a quoted cell to start right after the delimiter, and after a quote that is part
 * of the text, as in `"Heroes" (live)`, it reads the following rows into the same cell. This removes
 * the spaces around quoted cells and escapes the other leading quotes.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const separator = delimiter.replace('|', '\\|');
  const quotedCell = `("[^"]*(?:""[^"]*)*")[ \\u00a0]*`;
  const pattern = new RegExp(
    `(^|${separator})[ \\u00a0]*(?:${quotedCell}|(".*?))(?=${separator}|$)`,
    'gm',
  );
  return text.replace(
    pattern,
    (_match, start: string, quotedText: string | undefined, literalText: string) =>
      start + (quotedText ?? `"${literalText.replaceAll('"', '""')}"`),
  );
}

/** Returns every record with its cells as they were typed. `text` has "\n" line ends. */
export function splitRecords(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(normalizeQuotes(text, delimiter), { delimiter, newline: '\n' }).data;
}

export function cleanCell(rawCell: string): string {
  const cell = rawCell.trim();
  return PLACEHOLDER_CELL.test(cell) ? '' : cell;
}

/** Numbers the records, trims their cells and omits the empty ones. */
export function createRows(records: readonly string[][]): SetlistRow[] {
  return records
    .map((record, index) => ({ rowNumber: index + 1, cells: record.map(cleanCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}
