import { isTextCell } from './cellKinds';
import { countHeaderNames } from './findHeader';
import { matchHeaderName } from './headerNames';
import { isHeading } from './rowChecks';
import { listFilledCells, sampleColumn } from './rows';
import type { ColumnRole, SetlistRow, SetlistTable } from './types';
import { formatRowWarning, formatSkippedRowWarning, quoteValue } from './warnings';

const FIRST_ITEM_NUMBER = /^0?1[.)]/;

/** Warns about each preamble row that could be a cue. A short row above a clear header cannot. */
export function listPreambleWarnings({ preambleRows, headerRow }: SetlistTable): string[] {
  const minCellCount =
    headerRow && countHeaderNames(headerRow) >= 2 ? listFilledCells(headerRow).length : 0;
  return preambleRows
    .filter((row) => listFilledCells(row).length >= minCellCount)
    .map((row) => formatSkippedRowWarning(row, 'is above the start of the list'));
}

/** Warns if nothing marks the start of the list and its first row could be its name. */
export function listFirstRowWarnings({
  preambleRows,
  headerRow,
  bodyRows,
}: SetlistTable): string[] {
  const [row] = bodyRows;
  if (!row || headerRow || preambleRows.length > 0 || !isFirstRowAmbiguous(bodyRows)) return [];
  const title = quoteValue(row.cells.join(''));
  const advice = `To leave it out, turn on “Row ${row.rowNumber} is a header”.`;
  return [formatRowWarning(row, `${title} could be the name of the list. ${advice}`)];
}

/** True for a single cell above an empty row, above a wider row or above item 1. */
function isFirstRowAmbiguous([firstRow, secondRow, thirdRow]: readonly SetlistRow[]): boolean {
  if (!firstRow || !secondRow || !thirdRow) return false;
  const [title = '', ...laterCells] = listFilledCells(firstRow);
  if (laterCells.length > 0 || isHeading(title) || FIRST_ITEM_NUMBER.test(title)) return false;
  const secondCells = listFilledCells(secondRow);
  const isSetApart =
    secondRow.rowNumber - firstRow.rowNumber > thirdRow.rowNumber - secondRow.rowNumber;
  return isSetApart || secondCells.length > 1 || FIRST_ITEM_NUMBER.test(secondCells.join(''));
}

/** Warns about the ignored columns whose absence changes what the list means. */
export function listColumnWarnings(
  { headerRow, bodyRows }: SetlistTable,
  roles: readonly ColumnRole[],
): string[] {
  if (!headerRow) return [];
  const titleName = matchHeaderName(headerRow.cells[roles.indexOf('title')] ?? '');

  function findAdvice(headerCell: string, cells: readonly string[]): string | null {
    const name = matchHeaderName(headerCell);
    if (name?.kind === 'title' && name.rank === titleName?.rank && cells.some(isTextCell)) {
      return 'To add its cues, import the list again with that column as the title.';
    }
    if (name?.kind === 'midiAddress' && roles.includes('program') && cells.length > 0) {
      return 'Programs are sent on the show’s default channel, without a bank.';
    }
    return null;
  }

  return headerRow.cells.flatMap((cell, index) => {
    const advice =
      roles[index] === 'ignored' ? findAdvice(cell, sampleColumn(bodyRows, index)) : null;
    if (!advice) return [];
    return formatRowWarning(
      headerRow,
      `${quoteValue(cell)} (column ${index + 1}) is left out. ${advice}`,
    );
  });
}
