import { ImportError } from '@/src/import-export/ImportError';
import {
  parseProjectJson,
  serializeProjectFile,
  validateProjectJson,
} from '@/src/import-export/projectFile';
import { parseProjectRow } from '@/src/import-export/projectRows';
import { isJsonObject, type JsonObject } from '@/src/import-export/rowParser';

import { includesVersion, type VersionedContent } from './projectVersion';
import type { FileHeader } from './remoteListing';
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
  if (json.versionVector === undefined) return null;
  const { version } = parseHeader(json);
  return { content: await validateProjectJson(json, onBatch), version };
}

/** Returns whether `text` is a version that `local` includes. It validates no cue or control. */
export function canReplaceSyncFile(local: VersionedContent, text: string): boolean {
  try {
    const { projectId, version } = parseHeader(parseProjectJson(text));
    return projectId === local.content.project.id && includesVersion(local.version, version);
  } catch {
    return false;
  }
}

function parseHeader(json: JsonObject): FileHeader {
  const { versionVector, contentVector = versionVector } = json;
  if (
    !isVersionVector(versionVector) ||
    !isVersionVector(contentVector) ||
    !includesVector(versionVector, contentVector)
  ) {
    throw new ImportError('The file’s versionVector is damaged.');
  }
  const { id, updatedAt } = parseProjectRow(json.project);
  return { projectId: id, version: { versionVector, contentVector, updatedAt } };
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
