import type { SyncRepository } from '@/src/storage/types';

import { mergeVersions } from './mergeVersions';
import type { RemoteDirectory } from './remoteDirectory';
import type { RemoteListing, RemoteProject } from './remoteListing';
import {
  listLatestFiles,
  listResolvedConflictVersions,
  type LocalState,
  needsDownload,
  planUploads,
  type Upload,
} from './syncDecisions';
import { findSyncWait, type SyncWait } from './syncWait';

export interface SyncPassContext {
  readonly syncRepository: SyncRepository;
  readonly remoteDirectory: RemoteDirectory;
  /** Checked before each step, since sync can be turned off during a pass. */
  isEnabled: () => boolean;
}

/**
 * Downloads, then uploads. Returns what sync still waits for, or null if it is up to date.
 * If a project fails, the others still sync, and the pass then rejects with the first error.
 */
export async function runSyncPass(context: SyncPassContext): Promise<SyncWait | null> {
  const { syncRepository, remoteDirectory } = context;
  const areEditsSaved = await syncRepository.flushEdits();
  const initialState = await readLocalState(syncRepository);
  let listing = await remoteDirectory.scanFiles((header) => needsDownload(initialState, header));

  const downloadErrors = await downloadProjects(context, listing);
  const uploads = planUploads(await syncRepository.listLocalProjects(), listing);
  const errors = [...downloadErrors, ...(await uploadProjects(context, uploads, listing))];
  if (errors.length > 0) throw errors[0];

  // Scanning again indexes the uploaded files, which spares the next launch from parsing them.
  if (uploads.length > 0 && context.isEnabled())
    listing = await remoteDirectory.scanFiles(() => false);
  for (const { file } of listResolvedConflictVersions(listing)) {
    if (canSyncAllProjects(context)) await remoteDirectory.removeConflictVersion(file.id);
  }

  if (!areEditsSaved) return { reason: 'storageFailed', fileName: null };
  const finalState = await readLocalState(syncRepository);
  return findSyncWait(finalState, listing, syncRepository.listOpenProjectIds().length > 0);
}

async function readLocalState(syncRepository: SyncRepository): Promise<LocalState> {
  const projects = await syncRepository.listLocalProjects();
  return { projects, tombstones: await syncRepository.listTombstones() };
}

/** Returns the errors of the downloads that failed. */
async function downloadProjects(
  context: SyncPassContext,
  listing: RemoteListing,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const remote of listLatestFiles(listing.projects)) {
    await downloadProject(context, remote).catch((error: unknown) => errors.push(error));
  }
  return errors;
}

async function downloadProject(context: SyncPassContext, remote: RemoteProject): Promise<void> {
  const { syncRepository, isEnabled } = context;
  const { projectId, version, content } = remote;
  if (!content) return;
  // The state is read for each file, because the user and earlier merges both change it.
  if (!needsDownload(await readLocalState(syncRepository), remote) || !isEnabled()) return;
  await syncRepository.mergeProject(projectId, (local) =>
    mergeVersions(local, { content, version }),
  );
}

/** Returns the errors of the uploads that failed. */
async function uploadProjects(
  context: SyncPassContext,
  uploads: readonly Upload[],
  listing: RemoteListing,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const pendingIds = new Set(uploads.map(({ projectId }) => projectId));
  for (const upload of uploads) {
    const isCopyPending = upload.conflictCopyIds.some((copyId) => pendingIds.has(copyId));
    if (isCopyPending || !canUploadProject(context, upload.projectId)) continue;
    try {
      await uploadProject(context, upload, listing);
      pendingIds.delete(upload.projectId);
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
}

async function uploadProject(
  { syncRepository, remoteDirectory }: SyncPassContext,
  { projectId, replacedFileId }: Upload,
  listing: RemoteListing,
): Promise<void> {
  const local = await syncRepository.readProjectForUpload(projectId);
  if (!local) return;
  if (replacedFileId === null) await remoteDirectory.createProjectFile(local, listing.fileNames);
  else await remoteDirectory.replaceProjectFile(local, replacedFileId);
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
