// Papa Parse's own guess splits a plain list at the commas in its titles, and title rows mislead it.
import { isTextCell } from './cellKinds';
import { findNamedHeader } from './findHeader';
import { isTrueForMost, MAX_PREAMBLE_ROW_COUNT, SAMPLE_ROW_COUNT } from './rows';
import { cleanCell, createRows, PLAIN_LIST_DELIMITER, splitRecords } from './splitRows';

const SAMPLE_TEXT_LENGTH = 64 * 1024;
const DASH_DELIMITERS = [' - ', ' – ', ' — '];
/** Those least likely to occur inside a cell come first. */
const DELIMITERS = ['\t', ';', '|', ',', ...DASH_DELIMITERS];
/** What follows the comma in "Hello, Goodbye" and in "1,000 Miles". */
const TITLE_CONTINUATION = /^( |\d{3} )/;

/** False if `record` is a single cell, or a title with `delimiter` as its punctuation. */
function isTableRecord(record: readonly string[], delimiter: string): boolean {
  return record
    .slice(1)
    .filter(isFilledCell)
    .some((rawCell) => {
      const canBePunctuation =
        DASH_DELIMITERS.includes(delimiter) ||
        (delimiter === ',' && TITLE_CONTINUATION.test(rawCell));
      return !canBePunctuation || !isTextCell(rawCell.trim());
    });
}

function isFilledCell(rawCell: string): boolean {
  return cleanCell(rawCell) !== '';
}

/** False for an empty record and for "Walk-in,,", which occur in both tables and plain lists. */
function isConclusiveRecord(record: readonly string[]): boolean {
  return (record.length > 1 ? record.slice(1) : record).some(isFilledCell);
}

function isTable(records: readonly string[][], delimiter: string): boolean {
  const tableFlags = records
    .filter(isConclusiveRecord)
    .slice(0, SAMPLE_ROW_COUNT)
    .map((record) => isTableRecord(record, delimiter));
  if (isTrueForMost(tableFlags, Boolean)) return true;

  // A short table can have as many rows in its preamble as in its body.
  const preambleRowCount = tableFlags.lastIndexOf(false) + 1;
  return preambleRowCount <= MAX_PREAMBLE_ROW_COUNT && tableFlags.length - preambleRowCount >= 2;
}

/** Returns the delimiter that reveals a header, or else the one that splits most rows. */
export function detectDelimiter(text: string): string {
  const sampleText = text.slice(0, SAMPLE_TEXT_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sampleText.includes(delimiter)).map(
    (delimiter) => ({ delimiter, records: splitRecords(sampleText, delimiter) }),
  );
  const bestCandidate =
    candidates.find(({ records }) => findNamedHeader(createRows(records))) ??
    candidates.find(({ records, delimiter }) => isTable(records, delimiter));
  return bestCandidate?.delimiter ?? PLAIN_LIST_DELIMITER;
}
