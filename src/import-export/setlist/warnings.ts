import { truncateCodePoints } from '@/src/utils/text';

import { listFilledCells } from './rows';
import type { SetlistRow } from './types';

const MAX_QUOTED_LENGTH = 80;

export function quoteValue(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const excerpt = truncateCodePoints(line, MAX_QUOTED_LENGTH);
  return excerpt === line ? `“${line}”` : `“${excerpt}…”`;
}

export function formatRowWarning(row: SetlistRow, message: string): string {
  return `Row ${row.rowNumber}: ${message}`;
}

/** `reason` completes the sentence, as in "has no title". */
export function formatSkippedRowWarning(row: SetlistRow, reason: string): string {
  const quotedRow = quoteValue(listFilledCells(row).join(', '));
  return formatRowWarning(row, `${quotedRow} is left out because it ${reason}.`);
}
