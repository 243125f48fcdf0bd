import type { KeyValueStorage } from '@/src/services/Services';

import type { FileDescription } from './remoteListing';
import type { SyncFile } from './SyncFolder';

const INDEX_STORAGE_KEY = 'syncFileIndex';

/** A cache of what each file held when it was last read, so an unchanged file is not read again. */
export interface FileIndex {
  getDescription: (file: SyncFile) => FileDescription | undefined;
  setDescription: (file: SyncFile, description: FileDescription) => void;
  deleteDescription: (fileId: string) => void;
  /** Keeps the entries of `files` for the next launch. */
  saveIndex: (files: readonly SyncFile[]) => Promise<void>;
}

interface IndexEntry extends Pick<SyncFile, 'id' | 'sizeBytes' | 'modifiedAtMs'> {
  readonly description: FileDescription;
}

/** Storage failures are ignored: losing the cache only costs one more read of each file. */
export async function loadFileIndex(keyValueStorage: KeyValueStorage): Promise<FileIndex> {
  const savedEntries = await readEntries(keyValueStorage).catch(() => []);
  const entries = new Map(savedEntries.map((entry) => [entry.id, entry]));
  let hasChanged = false;

  return {
    getDescription({ id, sizeBytes, modifiedAtMs }) {
      const entry = entries.get(id);
      if (!entry || modifiedAtMs === null) return undefined;
      const isUnchanged = entry.modifiedAtMs === modifiedAtMs && entry.sizeBytes === sizeBytes;
      return isUnchanged ? entry.description : undefined;
    },

    setDescription({ id, sizeBytes, modifiedAtMs }, description) {
      entries.set(id, { id, sizeBytes, modifiedAtMs, description });
      hasChanged = true;
    },

    deleteDescription: (fileId) => void entries.delete(fileId),

    async saveIndex(files) {
      if (!hasChanged) return;
      hasChanged = false;
      const json = JSON.stringify(files.flatMap(({ id }) => entries.get(id) ?? []));
      await keyValueStorage.setItem(INDEX_STORAGE_KEY, json).catch(() => undefined);
    },
  };
}

async function readEntries(keyValueStorage: KeyValueStorage): Promise<IndexEntry[]> {
  return JSON.parse((await keyValueStorage.getItem(INDEX_STORAGE_KEY)) ?? '[]') as IndexEntry[];
}
