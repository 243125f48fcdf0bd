import { ImportError } from '@/src/import-export/ImportError';
import {
  parseProjectJson,
  serializeProjectFile,
  validateProjectJson,
} from '@/src/import-export/projectFile';
import { isJsonObject } from '@/src/import-export/rowParser';

import type { VersionedContent } from './projectVersion';
import { includesVector, type VersionVector } from './versionVector';

/** Returns the export file plus `versionVector`, and `contentVector` where the two differ. */
export function serializeSyncFile({ content, version }: VersionedContent): string {
  const { versionVector, contentVector } = version;
  const isMerged = !includesVector(contentVector, versionVector);
  return serializeProjectFile(
    content,
    isMerged ? { versionVector, contentVector } : { versionVector },
  );
}

/**
 * Returns null for a plain export file. Rejects with an `ImportError` if `text` is invalid.
 * `onBatch` runs between batches of rows, and can throw to stop the validation.
 */
export async function parseSyncFile(
  text: string,
  onBatch: () => void,
): Promise<VersionedContent | null> {
  const json = parseProjectJson(text);
  const { versionVector, contentVector = versionVector } = json;
  if (versionVector === undefined) return null;
  if (
    !isVersionVector(versionVector) ||
    !isVersionVector(contentVector) ||
    !includesVector(versionVector, contentVector)
  ) {
    throw new ImportError('The file’s versionVector is damaged.');
  }
  const content = await validateProjectJson(json, onBatch);
  const { updatedAt } = content.project;
  return { content, version: { versionVector, contentVector, updatedAt } };
}

function isVersionVector(value: unknown): value is VersionVector {
  const entries = isJsonObject(value) ? Object.entries(value) : [];
  return entries.length > 0 && entries.every(isVectorEntry);
}

/** A device id such as "constructor" would read an inherited property of every other vector. */
function isVectorEntry([deviceId, editCount]: [string, unknown]): boolean {
  return (
    !(deviceId in Object.prototype) && Number.isSafeInteger(editCount) && Number(editCount) > 0
  );
}
