import { copyProjectContent } from '@/src/project/copyProject';
import { appendNameSuffix } from '@/src/project/projectName';
import type { MergeResult } from '@/src/storage/types';

import { deriveUuid } from './deriveUuid';
import {
  includesVersion,
  isNewerVersion,
  type ProjectVersion,
  type VersionedContent,
} from './projectVersion';
import { includesVector, mergeVectors, serializeVector } from './versionVector';

const CONFLICT_NAME_SUFFIX = ' (conflicted copy)';

/** The result does not depend on which side is local, so two devices compute the same one. */
export function mergeVersions(
  local: VersionedContent | null,
  remote: VersionedContent,
): MergeResult {
  if (!local) return { merged: remote, conflictCopy: null };
  const [winner, loser] = isWinner(local.version, remote.version)
    ? [local, remote]
    : [remote, local];
  const versionVector = mergeVectors(local.version.versionVector, remote.version.versionVector);
  return {
    merged: { content: winner.content, version: { ...winner.version, versionVector } },
    conflictCopy: includesContent(winner.version, loser.version) ? null : createConflictCopy(loser),
  };
}

/** Returns the project id that `version` of project `projectId` gets if it loses a conflict. */
export function getConflictCopyId(projectId: string, version: ProjectVersion): string {
  return createCopyIdMapper(version)(projectId);
}

function isWinner(version: ProjectVersion, other: ProjectVersion): boolean {
  if (includesVersion(version, other)) return true;
  if (includesVersion(other, version)) return false;
  // One side kept editing content that has meanwhile won a conflict elsewhere: not a new conflict.
  const includesOther = includesContent(version, other);
  if (includesOther !== includesContent(other, version)) return includesOther;
  return isNewerVersion(version, other);
}

function includesContent(version: ProjectVersion, other: ProjectVersion): boolean {
  return includesVector(version.versionVector, other.contentVector);
}

function createConflictCopy({ content, version }: VersionedContent): VersionedContent {
  const copy = copyProjectContent(content, createCopyIdMapper(version));
  const name = appendNameSuffix(content.project.name, CONFLICT_NAME_SUFFIX);
  return {
    content: { ...copy, project: { ...copy.project, name } },
    version: { ...version, versionVector: version.contentVector },
  };
}

function createCopyIdMapper({ contentVector }: ProjectVersion): (oldId: string) => string {
  const vectorDigest = deriveUuid(serializeVector(contentVector));
  return (oldId) => deriveUuid(vectorDigest + oldId);
}
