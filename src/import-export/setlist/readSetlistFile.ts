import { MAX_SPREADSHEET_BYTES } from '@/src/project/limits';
import type { ReadableFile } from '@/src/services/Services';

import { ImportError, TextEncodingError } from '../ImportError';
import { readTextFile } from '../readTextFile';

const NOT_UTF8_MESSAGE =
  'This file isn’t UTF-8 text. In Excel, choose File › Save As and pick “CSV UTF-8”. In Numbers or Google Sheets, export as CSV.';

/** Returns the text of a CSV or TSV file, or throws an `ImportError` that says what to do. */
export async function readSetlistFile(file: ReadableFile): Promise<string> {
  if (file.name.endsWith('.json')) {
    throw new ImportError(
      'This is a project file, not a spreadsheet. Import it from your list of shows.',
    );
  }
  const text = await readTextFile(file, MAX_SPREADSHEET_BYTES).catch((cause: unknown) => {
    throw cause instanceof TextEncodingError ? new ImportError(NOT_UTF8_MESSAGE, { cause }) : cause;
  });
  // UTF-16 without a byte-order mark is valid UTF-8 in which every other character is NUL.
  if (text.includes('\0')) throw new ImportError(NOT_UTF8_MESSAGE);
  return text;
}
