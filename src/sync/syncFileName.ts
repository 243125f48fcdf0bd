import { getProjectFileName, PROJECT_FILE_EXTENSION } from '@/src/import-export/projectFileName';
import type { Project } from '@/src/project/types';

import { deriveUuid } from './deriveUuid';

const ID_TAG_LENGTH = 8;
/** Skips hidden files, and accepts a drive's own numbering, as in "Tour.cuelight (1).json". */
const SYNC_FILE_NAME = /^[^.].*\.cuelight.*\.json$/i;

export function isSyncFileName(fileName: string): boolean {
  return SYNC_FILE_NAME.test(fileName);
}

/** Returns a name such as "Tour 1a2b3c4d.cuelight.json" that is not among `takenNames`. */
export function createSyncFileName(project: Project, takenNames: readonly string[]): string {
  const baseName = getProjectFileName(project.name).slice(0, -PROJECT_FILE_EXTENSION.length);
  const taggedName = `${baseName} ${getIdTag(project.id)}`;
  const lowerCaseNames = new Set(takenNames.map((name) => name.toLowerCase()));
  let fileName = taggedName + PROJECT_FILE_EXTENSION;
  for (let fileNumber = 2; lowerCaseNames.has(fileName.toLowerCase()); fileNumber += 1) {
    fileName = `${taggedName} ${fileNumber}${PROJECT_FILE_EXTENSION}`;
  }
  return fileName;
}

/** The id inside a file decides whose it is. The name is the only clue while it cannot be read. */
export function isNamedAfterProject(fileName: string, projectId: string): boolean {
  return fileName.includes(getIdTag(projectId));
}

function getIdTag(projectId: string): string {
  return deriveUuid(projectId).slice(0, ID_TAG_LENGTH);
}
