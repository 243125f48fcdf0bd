import type { ProjectContent } from '@/src/project/types';

import {
  includesVector,
  incrementVector,
  serializeVector,
  type VersionVector,
} from './versionVector';

export interface ProjectVersion {
  /** Every edit that this version contains, replaces or has set aside in a conflict copy. */
  readonly versionVector: VersionVector;
  /** `versionVector` as of the last edit. A merge leaves it alone, so it identifies the content. */
  readonly contentVector: VersionVector;
  readonly updatedAt: string;
}

export interface VersionedContent {
  readonly content: ProjectContent;
  readonly version: ProjectVersion;
}

/** Returns `content` as the version that follows `previousVector` by one edit of `deviceId`. */
export function createEditedVersion(
  content: ProjectContent,
  previousVector: VersionVector,
  deviceId: string,
): VersionedContent {
  const vector = incrementVector(previousVector, deviceId);
  const { updatedAt } = content.project;
  return { content, version: { versionVector: vector, contentVector: vector, updatedAt } };
}

/** A total order that every device agrees on: by `updatedAt`, then by the serialised vector. */
export function isNewerVersion(version: ProjectVersion, other: ProjectVersion): boolean {
  const differenceMs = Date.parse(version.updatedAt) - Date.parse(other.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0;
  return serializeVector(version.contentVector) > serializeVector(other.contentVector);
}

/** Returns whether `version` equals `other` or can replace it without losing an edit. */
export function includesVersion(version: ProjectVersion, other: ProjectVersion): boolean {
  if (!includesVector(version.versionVector, other.versionVector)) return false;
  // Devices that merge the same edits in another order can pick different winners.
  const areVectorsEqual = includesVector(other.versionVector, version.versionVector);
  return !areVectorsEqual || !isNewerVersion(other, version);
}
