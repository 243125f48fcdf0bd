import type { KeyValueStorage } from '@/src/services/Services';
import { getErrorMessage } from '@/src/utils/errors';

import { loadFileIndex } from './fileIndex';
import { inspectFile, type InspectionContext } from './inspectFile';
import type { VersionedContent } from './projectVersion';
import type { FileHeader, RemoteListing, RemoteProject, SkippedFile } from './remoteListing';
import { canReplaceSyncFile, serializeSyncFile } from './syncFile';
import { createSyncFileName, isSyncFileName } from './syncFileName';
import type { SyncFile, SyncFolder } from './SyncFolder';
import { createUnlistedFiles } from './unlistedFiles';

export class DriveUnavailableError extends Error {
  override readonly name = 'DriveUnavailableError';
}

/** The sync directory in terms of projects. Every method rejects with `DriveUnavailableError`. */
export interface RemoteDirectory {
  /** Unless a project is open, each file for which `needsContent` is true comes with its content. */
  scanFiles: (needsContent: (header: FileHeader) => boolean) => Promise<RemoteListing>;
  createProjectFile: (local: VersionedContent, takenNames: readonly string[]) => Promise<void>;
  /** Writes nothing if the file turns out to hold something that `local` does not include. */
  replaceProjectFile: (local: VersionedContent, fileId: string) => Promise<void>;
  removeConflictVersion: (fileId: string) => Promise<void>;
}

export function createRemoteDirectory(
  syncDirectory: SyncFolder,
  keyValueStorage: KeyValueStorage,
  isProjectOpen: () => boolean,
): RemoteDirectory {
  const loadingIndex = loadFileIndex(keyValueStorage);
  const lastUploads = new Map<string, { header: FileHeader; text: string }>();
  const unlistedFiles = createUnlistedFiles();

  async function uploadProject(
    local: VersionedContent,
    writeText: (text: string) => Promise<void>,
  ): Promise<void> {
    const header = { projectId: local.content.project.id, version: local.version };
    const text = serializeSyncFile(local);
    await writeText(text).catch(throwDriveError);
    lastUploads.set(header.projectId, { header, text });
  }

  return {
    async scanFiles(needsContent) {
      const fileIndex = await loadingIndex;
      const context = { syncDirectory, fileIndex, lastUploads, isProjectOpen, needsContent };
      const allFiles = await syncDirectory.listFiles().catch(throwDriveError);
      const files = allFiles.filter(({ name }) => isSyncFileName(name));
      const listing = await inspectFiles(context, files);
      await fileIndex.saveIndex(files);
      return unlistedFiles.completeListing(listing);
    },

    async createProjectFile(local, takenNames) {
      const fileName = createSyncFileName(local.content.project, takenNames);
      await uploadProject(local, (text) => syncDirectory.createFile(fileName, text));
      unlistedFiles.recordCreation(local.content.project.id, fileName);
    },

    async replaceProjectFile(local, fileId) {
      // The listing may be outdated: the drive can lag, and the app can be suspended during a pass.
      const currentText = await syncDirectory.readFile(fileId).catch(throwDriveError);
      if (currentText !== null && canReplaceSyncFile(local, currentText)) {
        await uploadProject(local, (text) => syncDirectory.replaceFile(fileId, text));
      }
      // Some drives go on reporting the old modification time for a while.
      (await loadingIndex).deleteDescription(fileId);
    },

    removeConflictVersion: (fileId) =>
      syncDirectory.removeConflictVersion(fileId).catch(throwDriveError),
  };
}

async function inspectFiles(
  context: InspectionContext,
  files: readonly SyncFile[],
): Promise<RemoteListing> {
  const projects: RemoteProject[] = [];
  const skippedFiles: SkippedFile[] = [];
  for (const file of files) {
    const { description, content = null } = await inspectFile(context, file);
    if (description.kind === 'project') {
      projects.push({ ...description.header, file, content });
    } else if (description.kind === 'skipped') {
      skippedFiles.push({ fileName: file.name, reason: description.reason });
    }
  }
  return { projects, skippedFiles, fileNames: files.map(({ name }) => name) };
}

function throwDriveError(cause: unknown): never {
  throw new DriveUnavailableError(getErrorMessage(cause), { cause });
}
