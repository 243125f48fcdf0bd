import { copyProjectContent } from '@/src/project/copyProject';
import { MAX_PROJECT_FILE_BYTES } from '@/src/project/limits';
import type { ProjectContent } from '@/src/project/types';
import type { ReadableFile } from '@/src/services/Services';

import { ImportError, NewerSchemaError } from './ImportError';
import { parseProjectJson, validateProjectJson } from './projectFile';
import { readTextFile } from './readTextFile';

const SPREADSHEET_NAME_PATTERN = /\.(csv|tsv|xlsx?|numbers|ods)$/i;
const SPREADSHEET_MESSAGE =
  'This file is a spreadsheet. To add its songs, open a project and import it in the Cue library.';
const INVALID_FILE_ADVICE = 'Export the show again, or choose another file.';

/** Returns the project in `file` under new ids. `onProgress` receives a fraction from 0 to 1. */
export async function readProjectFile(
  file: ReadableFile,
  createUuid: () => string,
  onProgress: (fraction: number) => void,
): Promise<ProjectContent> {
  if (SPREADSHEET_NAME_PATTERN.test(file.name)) throw new ImportError(SPREADSHEET_MESSAGE);
  onProgress(0);
  const text = await readTextFile(file, MAX_PROJECT_FILE_BYTES);
  try {
    const content = await validateProjectJson(parseProjectJson(text), onProgress);
    return copyProjectContent(content, () => createUuid());
  } catch (cause) {
    if (!(cause instanceof ImportError) || cause instanceof NewerSchemaError) throw cause;
    throw new ImportError(`${cause.message} ${INVALID_FILE_ADVICE}`, { cause });
  }
}
