import type { SyncFile, SyncFolder } from '@/src/sync/SyncFolder';

export interface FakeSyncFile extends SyncFile {
  readonly text: string;
}

type FileOperation =
  'listFiles' | 'readFile' | 'createFile' | 'replaceFile' | 'removeConflictVersion';

export interface FakeSyncFolder extends SyncFolder {
  /** Every file operation that the app has attempted. */
  readonly operations: FileOperation[];
  getFiles: () => FakeSyncFile[];
  /** Adds a file as another device or the user would, and returns its id. */
  addFile: (name: string, text: string, fields?: Partial<SyncFile>) => string;
  updateFile: (id: string, changes: Partial<FakeSyncFile>) => void;
  deleteFile: (id: string) => void;
  setAvailable: (isAvailable: boolean) => void;
  /** Makes the drive unavailable after `successCount` more file operations. */
  failAfter: (successCount: number) => void;
}

/**
 * An in-memory drive that permits duplicate names; share one between devices to sync them.
 * With `needsDirectory` it has no location until `pickDirectory` is called, as on Android.
 */
export function createFakeSyncFolder({ needsDirectory = false } = {}): FakeSyncFolder {
  const files = new Map<string, FakeSyncFile>();
  const operations: FileOperation[] = [];
  let locationName = needsDirectory ? null : 'iCloud Drive';
  let remainingSuccessCount = Infinity;
  let writeCount = 0;

  function getFile(id: string): FakeSyncFile {
    const file = files.get(id);
    if (!file) throw new Error(`file ${id} does not exist`);
    return file;
  }

  function recordWrite(text: string) {
    writeCount += 1;
    return { text, sizeBytes: Buffer.byteLength(text), modifiedAtMs: writeCount };
  }

  function addFile(name: string, text: string, fields: Partial<SyncFile> = {}): string {
    const id = `file-${writeCount}`;
    const flags = { isDownloaded: true, isUploaded: true, isConflictVersion: false };
    files.set(id, { id, name, ...flags, ...recordWrite(text), ...fields });
    return id;
  }

  function updateFile(id: string, changes: Partial<FakeSyncFile>): void {
    const writtenFields = changes.text === undefined ? {} : recordWrite(changes.text);
    files.set(id, { ...getFile(id), ...writtenFields, ...changes });
  }

  async function runOperation<Result>(name: FileOperation, execute: () => Result) {
    operations.push(name);
    if (locationName === null || remainingSuccessCount === 0) {
      throw new Error(`${name} failed: the drive is unavailable`);
    }
    remainingSuccessCount -= 1;
    return execute();
  }

  async function pickDirectory(): Promise<boolean> {
    locationName = 'Google Drive';
    return true;
  }

  return {
    operations,
    addFile,
    updateFile,
    getFiles: () => Array.from(files.values()),
    deleteFile: (id) => void files.delete(id),
    setAvailable(isAvailable) {
      remainingSuccessCount = isAvailable ? Infinity : 0;
    },
    failAfter(successCount) {
      remainingSuccessCount = successCount;
    },
    getLocationName: async () => locationName,
    pickDirectory: needsDirectory ? pickDirectory : null,
    listFiles: () =>
      runOperation('listFiles', () => Array.from(files.values(), ({ text, ...file }) => file)),
    readFile: (id) => runOperation('readFile', () => getFile(id).text),
    createFile: (name, text) => runOperation('createFile', () => void addFile(name, text)),
    replaceFile: (id, text) => runOperation('replaceFile', () => updateFile(id, { text })),
    removeConflictVersion: (id) =>
      runOperation('removeConflictVersion', () => void files.delete(id)),
  };
}
