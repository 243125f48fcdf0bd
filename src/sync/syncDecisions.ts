import type { LocalProject } from '@/src/storage/types';

import { getConflictCopyId } from './mergeVersions';
import { includesVersion } from './projectVersion';
import type { FileHeader, RemoteListing, RemoteProject } from './remoteListing';
import { isNamedAfterProject } from './syncFileName';
import { includesVector, type VersionVector } from './versionVector';

export interface LocalState {
  readonly projects: readonly LocalProject[];
  readonly tombstones: ReadonlyMap<string, VersionVector>;
}

export interface Upload {
  readonly projectId: string;
  /** Null to create a file. */
  readonly replacedFileId: string | null;
  /** The ids that conflict copies of the project's files have. Such a copy must upload first. */
  readonly conflictCopyIds: readonly string[];
}

/** Returns whether the file with `header` holds anything that this device should take. */
export function needsDownload(localState: LocalState, { projectId, version }: FileHeader): boolean {
  const local = localState.projects.find(({ id }) => id === projectId);
  if (local && !local.syncEnabled) return false;
  if (local && !local.isDeleted) return !includesVersion(local.version, version);
  const deletedVector = local?.version.versionVector ?? localState.tombstones.get(projectId);
  return !deletedVector || !includesVector(deletedVector, version.contentVector);
}

/** Drops each file that another file of the same project has superseded. */
export function listLatestFiles(remoteProjects: readonly RemoteProject[]): RemoteProject[] {
  return remoteProjects.filter(
    (remote) => !remoteProjects.some((other) => isSupersededBy(remote, other)),
  );
}

/** New files come first, so a conflict copy reaches the drive before the version that it lost to. */
export function planUploads(
  localProjects: readonly LocalProject[],
  listing: RemoteListing,
): Upload[] {
  const uploads = localProjects.flatMap((local) => planUpload(local, listing) ?? []);
  return [
    ...uploads.filter(({ replacedFileId }) => replacedFileId === null),
    ...uploads.filter(({ replacedFileId }) => replacedFileId !== null),
  ];
}

/** Returns the iCloud conflict versions whose edits a regular file now includes. */
export function listResolvedConflictVersions(listing: RemoteListing): RemoteProject[] {
  return listing.projects.filter(
    ({ file, projectId, version }) =>
      file.isConflictVersion &&
      listRegularFiles(listing, projectId).some((remote) =>
        includesVersion(remote.version, version),
      ),
  );
}

function planUpload(local: LocalProject, listing: RemoteListing): Upload | null {
  if (!local.syncEnabled || local.isDeleted) return null;
  const files = listRegularFiles(listing, local.id);
  if (files.length === 0) {
    return hasPendingFile(listing, local.id) ? null : createUpload(listing, local.id, null);
  }
  if (files.some(({ version }) => includesVersion(version, local.version))) return null;
  const replaced = listLatestFiles(files).find(({ version }) =>
    includesVersion(local.version, version),
  );
  return replaced ? createUpload(listing, local.id, replaced.file.id) : null;
}

function createUpload(
  listing: RemoteListing,
  projectId: string,
  replacedFileId: string | null,
): Upload {
  const conflictCopyIds = listing.projects
    .filter((remote) => remote.projectId === projectId)
    .map(({ version }) => getConflictCopyId(projectId, version));
  return { projectId, replacedFileId, conflictCopyIds };
}

/** A damaged file is not pending: it may never be repaired, so a new file goes beside it. */
function hasPendingFile({ skippedFiles }: RemoteListing, projectId: string): boolean {
  return skippedFiles.some(
    ({ fileName, reason }) =>
      reason !== 'unreadableFile' && isNamedAfterProject(fileName, projectId),
  );
}

function listRegularFiles(listing: RemoteListing, projectId: string): RemoteProject[] {
  return listing.projects.filter(
    (remote) => remote.projectId === projectId && !remote.file.isConflictVersion,
  );
}

function isSupersededBy(header: FileHeader, other: FileHeader): boolean {
  return (
    header.projectId === other.projectId &&
    includesVersion(other.version, header.version) &&
    !includesVersion(header.version, other.version)
  );
}
