import type { ICloudDriveModule, ICloudEntry } from '@/modules/icloud-drive/ICloudDriveModule';
import type { SyncFile, SyncFolder } from '@/src/sync/SyncFolder';

type FileReference = Pick<ICloudEntry, 'name' | 'conflictVersionId'>;

const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;

/** The "Cuelight" directory in the user's iCloud Drive. */
export function createICloudSyncDirectory(nativeModule: ICloudDriveModule): SyncFolder {
  return {
    pickDirectory: null,
    getLocationName: async () => ((await nativeModule.isAvailable()) ? 'iCloud Drive' : null),
    createFile: (name, text) => nativeModule.createFile(name, text),

    async listFiles() {
      const files = (await nativeModule.listEntries()).map(describeEntry);
      const missingFiles = files.filter((file) => !file.isDownloaded);
      // A download that fails to start must not hide the other files. The next listing retries it.
      await Promise.allSettled(missingFiles.map((file) => nativeModule.startDownload(file.name)));
      return files;
    },

    async readFile(id) {
      const { name, conflictVersionId } = parseFileId(id);
      if (conflictVersionId === null) return nativeModule.readFile(name);
      return nativeModule.readConflictVersion(name, conflictVersionId);
    },

    async replaceFile(id, text) {
      const { name, conflictVersionId } = parseFileId(id);
      if (conflictVersionId !== null) throw new Error(`File ${id} is a read-only conflict version`);
      await nativeModule.replaceFile(name, text);
    },

    async removeConflictVersion(id) {
      const { name, conflictVersionId } = parseFileId(id);
      if (conflictVersionId === null) throw new Error(`File ${id} is not a conflict version`);
      await nativeModule.removeConflictVersion(name, conflictVersionId);
    },
  };
}

function describeEntry(entry: ICloudEntry): SyncFile {
  const isPlaceholder = PLACEHOLDER_NAME_PATTERN.test(entry.name);
  const name = entry.name.replace(PLACEHOLDER_NAME_PATTERN, '$1');
  const reference: FileReference = { name, conflictVersionId: entry.conflictVersionId };
  return {
    id: JSON.stringify(reference),
    name,
    // A placeholder's size is its own, not that of the file that it stands for.
    sizeBytes: isPlaceholder ? null : entry.sizeBytes,
    modifiedAtMs: entry.modifiedAtMs,
    isDownloaded: entry.isUpToDate && !isPlaceholder,
    isUploaded: entry.isUploaded || isPlaceholder,
    isConflictVersion: entry.conflictVersionId !== null,
  };
}

function parseFileId(id: string): FileReference {
  return JSON.parse(id) as FileReference;
}
