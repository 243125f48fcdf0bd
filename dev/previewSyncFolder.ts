import type { SyncFile, SyncFolder } from '@/src/sync/SyncFolder';

import { getPreviewOption } from './previewOptions';

const DIRECTORY_NAME = 'preview-drive';

/**
 * A stand-in for the cloud drive in the browser's private file system. It is unavailable while the
 * browser is offline or with option `drive=unavailable`. Option `drive=unpicked` asks for a
 * directory first, as Android does, and with `drive=uploading` no upload ever completes.
 */
export function createPreviewSyncFolder(): SyncFolder {
  const driveOption = getPreviewOption('drive');
  let hasDirectory = driveOption !== 'unpicked' && driveOption !== 'unavailable';

  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    if (!hasDirectory || !navigator.onLine) throw new Error('the preview drive is unavailable');
    const rootDirectory = await navigator.storage.getDirectory();
    return rootDirectory.getDirectoryHandle(DIRECTORY_NAME, { create: true });
  }

  async function openFile(name: string): Promise<File> {
    const directory = await openDirectory();
    return (await directory.getFileHandle(name)).getFile();
  }

  async function writeFile(name: string, text: string): Promise<void> {
    const directory = await openDirectory();
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await stream.write(text);
    await stream.close();
  }

  async function listFiles(): Promise<SyncFile[]> {
    const files: SyncFile[] = [];
    const isUploaded = driveOption !== 'uploading';
    const flags = { isDownloaded: true, isUploaded, isConflictVersion: false };
    for await (const name of (await openDirectory()).keys()) {
      const { size, lastModified } = await openFile(name);
      files.push({ id: name, name, sizeBytes: size, modifiedAtMs: lastModified, ...flags });
    }
    return files;
  }

  async function pickDirectory(): Promise<boolean> {
    hasDirectory = true;
    return true;
  }

  return {
    getLocationName: async () => (hasDirectory ? 'Preview Drive' : null),
    pickDirectory: driveOption === 'unpicked' ? pickDirectory : null,
    listFiles,
    readFile: async (name) => (await openFile(name)).text(),
    createFile: writeFile,
    replaceFile: writeFile,
    removeConflictVersion: async (name) => (await openDirectory()).removeEntry(name),
  };
}
