import Papa from 'papaparse';

import type { SetlistRow } from './types';

/** No typed text contains it, so each line is one cell. */
export const PLAIN_LIST_DELIMITER = Papa.UNIT_SEP;
/** What a spreadsheet adds to a one-column list when another row is wider. */
const TRAILING_SEPARATORS = /(?<![,;|\t \u00a0])[,;|\t \u00a0]+$/gm;
/** A dash that stands for "none", a ruled line, Markdown's ":---:" and code fence, or separators. */
const PLACEHOLDER_CELL = /^(:?[-–—=_*]+:?|```\w*|[,;|\s]+)$/;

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
  const lines = delimiter === PLAIN_LIST_DELIMITER ? text.replace(TRAILING_SEPARATORS, '') : text;
  return Papa.parse<string[]>(normalizeQuotes(lines, delimiter), { delimiter, newline: '\n' }).data;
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
