import { getTypicalCellCount, listFilledCells } from './rows';
import type { SetlistRow, SetlistTable } from './types';
import { quoteValue } from './warnings';

const SECTION_HEADINGS = [
  /^\W*(set|act) ?(\d+|i{1,3}|iv|v|one|two|three|four)(\W+\d+( ?min\w*|:\d\d( ?[ap]m)?))?\W*$/i,
  /^#{1,3} |\b(set ?list|running order)\b/i,
  /^\W*(first|second|third|1st|2nd|3rd) (set|half)\W*$/i,
  // Without the punctuation, "Encore" and "Interval" can be cues.
  /^\W*(encores?|break|interval|intermission) *[-–—:=*\])]+$/i,
];
const TOTAL_LABEL = /^((grand|sub) ?)?totals?( (running |run |set )?(time|length|duration))?:?$/i;

/** Returns a test for rows that an unquoted delimiter has split into too many cells. */
export function createExtraCellCheck(table: SetlistTable): (row: SetlistRow) => boolean {
  const typicalCellCount = getTypicalCellCount(table.bodyRows);
  const columnCount = table.headerRow?.cells.length ?? typicalCellCount;

  return ({ cells }) => {
    if (cells.length <= columnCount) return false;
    if (cells.slice(columnCount).some((cell) => cell !== '')) return true;
    // An unquoted comma shifts the later cells even if the last one is empty.
    return table.delimiter === ',' && cells.length > typicalCellCount;
  };
}

/** Returns why `row` is not a cue, for `formatSkippedRowWarning`, or null if it is one. */
export function findSkipReason(
  row: SetlistRow,
  title: string,
  headerRow: SetlistRow | null,
): string | null {
  if (title === '') return 'has no title';
  if (headerRow && hasSameCells(row.cells, headerRow.cells)) return 'repeats the header';
  if (headerRow && hasSameCells(listFilledCells(row).sort(), listFilledCells(headerRow).sort())) {
    return 'names the columns in another order. Import the rows below it on their own';
  }
  if (TOTAL_LABEL.test(title)) return 'looks like a total';
  return isHeading(title) && listFilledCells(row).length === 1 ? 'looks like a heading' : null;
}

export function isHeading(title: string): boolean {
  return SECTION_HEADINGS.some((pattern) => pattern.test(title));
}

/** A stray delimiter can cut a title short, and a stray quote can merge it with the next rows. */
export function listTitleWarnings(
  row: SetlistRow,
  titleIndex: number,
  hasExtraCells: boolean,
): string[] {
  const title = row.cells[titleIndex] ?? '';
  if (hasExtraCells) {
    return [`${quoteValue(title)} has more cells than most rows. Check its title.`];
  }
  return title.includes('\n')
    ? [`${quoteValue(title)} is joined from several lines. Check its title.`]
    : [];
}

function hasSameCells(cells: readonly string[], headerCells: readonly string[]): boolean {
  return headerCells.every(
    (headerCell, index) => headerCell.toLowerCase() === (cells[index] ?? '').toLowerCase(),
  );
}
