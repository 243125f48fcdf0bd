import { copyProjectContent } from '@/src/project/copyProject';
import { MAX_PROJECT_FILE_BYTES } from '@/src/project/limits';
import type { ProjectContent } from '@/src/project/types';
import type { ReadableFile } from '@/src/services/Services';

import { parseProjectJson, validateProjectJson } from './projectFile';
import { readTextFile } from './readTextFile';

/** Returns the project in `file` under new ids. `onProgress` receives a fraction from 0 to 1. */
export async function readProjectFile(
  file: ReadableFile,
  createUuid: () => string,
  onProgress: (fraction: number) => void,
): Promise<ProjectContent> {
  onProgress(0);
  const text = await readTextFile(file, MAX_PROJECT_FILE_BYTES);
  const content = await validateProjectJson(parseProjectJson(text), onProgress);
  return copyProjectContent(content, () => createUuid());
}
