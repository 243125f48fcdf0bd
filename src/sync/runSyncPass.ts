import type { SyncRepository } from '@/src/storage/types';

import { mergeVersions } from './mergeVersions';
import type { RemoteDirectory } from './remoteDirectory';
import type { RemoteListing } from './remoteListing';
import {
  listLatestFiles,
  listResolvedConflictVersions,
  type LocalState,
  needsDownload,
  planUploads,
} from './syncDecisions';
import type { SyncWaitReason } from './types';

export interface SyncPassContext {
  readonly syncRepository: SyncRepository;
  readonly remoteDirectory: RemoteDirectory;
  /** Checked before each step, since sync can be turned off during a pass. */
  isEnabled: () => boolean;
}

export interface SyncWait {
  readonly reason: SyncWaitReason;
  readonly fileName: string | null;
}

/** Downloads, then uploads. Returns what sync still waits for, or null if it is up to date. */
export async function runSyncPass(context: SyncPassContext): Promise<SyncWait | null> {
  const { syncRepository, remoteDirectory } = context;
  const areEditsSaved = await syncRepository.flushEdits();
  const initialState = await readLocalState(syncRepository);
  let listing = await remoteDirectory.scanFiles((header) => needsDownload(initialState, header));

  await downloadProjects(context, listing);
  const localState = await readLocalState(syncRepository);
  const uploadCount = await uploadProjects(context, localState, listing);
  // Scanning again indexes the uploaded files, which spares the next launch from parsing them.
  if (uploadCount > 0) listing = await remoteDirectory.scanFiles(() => false);
  for (const { file } of listResolvedConflictVersions(listing)) {
    if (canSyncAllProjects(context)) await remoteDirectory.removeConflictVersion(file.id);
  }

  if (!areEditsSaved) return { reason: 'storageFailed', fileName: null };
  // A wait that ends by itself comes first, because it is the one that schedules a retry.
  const { skippedFiles } = listing;
  const skippedFile =
    skippedFiles.find(({ reason }) => reason === 'downloading') ?? skippedFiles[0];
  return findRemainingWork(context, localState, listing) ?? skippedFile ?? null;
}

async function readLocalState(syncRepository: SyncRepository): Promise<LocalState> {
  const projects = await syncRepository.listLocalProjects();
  return { projects, tombstones: await syncRepository.listTombstones() };
}

async function downloadProjects(context: SyncPassContext, listing: RemoteListing): Promise<void> {
  const { syncRepository } = context;
  for (const remote of listLatestFiles(listing.projects)) {
    const { projectId, version, content } = remote;
    if (!content) continue;
    // The state is read for each file, because the user and earlier merges both change it.
    const isNeeded = needsDownload(await readLocalState(syncRepository), remote);
    if (!isNeeded || !canSyncAllProjects(context)) continue;
    await syncRepository.mergeProject(projectId, (local) =>
      mergeVersions(local, { content, version }),
    );
  }
}

/** Returns the number of files written. */
async function uploadProjects(
  context: SyncPassContext,
  localState: LocalState,
  listing: RemoteListing,
): Promise<number> {
  const { syncRepository, remoteDirectory } = context;
  let uploadCount = 0;
  for (const { projectId, replacedFileId } of planUploads(localState.projects, listing)) {
    if (!canUploadProject(context, projectId)) continue;
    const local = await syncRepository.readVersionedContent(projectId);
    if (!local) continue;
    if (replacedFileId === null) await remoteDirectory.createProjectFile(local, listing.fileNames);
    else await remoteDirectory.replaceProjectFile(local, replacedFileId);
    uploadCount += 1;
  }
  return uploadCount;
}

function findRemainingWork(
  context: SyncPassContext,
  localState: LocalState,
  listing: RemoteListing,
): SyncWait | null {
  const hasDownload = listLatestFiles(listing.projects).some((remote) =>
    needsDownload(localState, remote),
  );
  if (!hasDownload && planUploads(localState.projects, listing).length === 0) return null;
  // With no project open, work remains only if the drive changed during this pass.
  return { reason: canSyncAllProjects(context) ? 'downloading' : 'projectOpen', fileName: null };
}

function canSyncAllProjects({ syncRepository, isEnabled }: SyncPassContext): boolean {
  return isEnabled() && syncRepository.listOpenProjectIds().length === 0;
}

function canUploadProject(
  { syncRepository, isEnabled }: SyncPassContext,
  projectId: string,
): boolean {
  const openProjectIds = syncRepository.listOpenProjectIds();
  return isEnabled() && (openProjectIds.length === 0 || openProjectIds.includes(projectId));
}
