import type { RemoteListing } from './remoteListing';
import { listLatestFiles, type LocalState, needsDownload, planUploads } from './syncDecisions';
import type { SyncWaitReason } from './types';

export interface SyncWait {
  readonly reason: SyncWaitReason;
  readonly fileName: string | null;
}

/** Returns whether a wait for `reason` can end with no event that starts a pass. */
export function isTransientWait(reason: SyncWaitReason | null): boolean {
  return reason === 'downloading' || reason === 'uploading' || reason === 'storageFailed';
}

/** Returns why this device and the cloud may still differ after a pass, or null if they do not. */
export function findSyncWait(
  localState: LocalState,
  listing: RemoteListing,
  isProjectOpen: boolean,
): SyncWait | null {
  if (listLatestFiles(listing.projects).some((remote) => needsDownload(localState, remote))) {
    return { reason: isProjectOpen ? 'projectOpen' : 'downloading', fileName: null };
  }
  if (planUploads(localState.projects, listing).length > 0) {
    return { reason: isProjectOpen ? 'projectOpen' : 'uploading', fileName: null };
  }
  const uploading = listing.projects.find(({ file }) => !file.isUploaded);
  if (uploading) return { reason: 'uploading', fileName: uploading.file.name };
  // A transient wait comes first, because it is the one that schedules a retry.
  const { skippedFiles } = listing;
  return skippedFiles.find(({ reason }) => isTransientWait(reason)) ?? skippedFiles[0] ?? null;
}
