import type { DocumentTreeModule, TreeDocument } from '@/modules/document-tree/DocumentTreeModule';
import type { KeyValueStorage } from '@/src/services/Services';
import type { SyncFile, SyncFolder } from '@/src/sync/SyncFolder';
import { waitForTimeout } from '@/src/utils/timers';

const TREE_URI_STORAGE_KEY = 'syncDirectoryUri';
const LOCAL_STORAGE_URI_PREFIXES = [
  'content://com.android.externalstorage.documents/',
  'content://com.android.providers.downloads.documents/',
];
const RETRY_DELAY_MS = 500;
const MAX_LISTING_ATTEMPTS = 20;
const MAX_VERIFICATION_ATTEMPTS = 10;

interface PickedSyncDirectoryOptions {
  nativeModule: DocumentTreeModule;
  keyValueStorage: KeyValueStorage;
  /** Shows the system's directory picker. Returns null if the user cancels. */
  pickTreeUri: () => Promise<string | null>;
}

/** The directory that the user picked on Android, in a cloud drive's app or anywhere else. */
export function createPickedSyncDirectory(options: PickedSyncDirectoryOptions): SyncFolder {
  const { nativeModule, keyValueStorage, pickTreeUri } = options;

  async function getTreeUri(): Promise<string> {
    const treeUri = await keyValueStorage.getItem(TREE_URI_STORAGE_KEY);
    if (treeUri === null) throw new Error('No sync directory has been picked');
    return treeUri;
  }

  return {
    async getLocationName() {
      try {
        return await describeLocation(nativeModule, await getTreeUri());
      } catch {
        // None was picked, it was deleted, or its permission was revoked.
        return null;
      }
    },
    async pickDirectory() {
      const treeUri = await pickTreeUri();
      if (treeUri === null) return false;
      await keyValueStorage.setItem(TREE_URI_STORAGE_KEY, treeUri);
      return true;
    },
    listFiles: async () => listFiles(nativeModule, await getTreeUri()),
    readFile: (id) => nativeModule.readDocument(id),
    async createFile(name, text) {
      const uri = await nativeModule.createDocument(await getTreeUri(), name);
      try {
        await writeDocument(nativeModule, uri, text);
      } catch (error) {
        // Sync never overwrites an unreadable file, so each retry would leave another one behind.
        await nativeModule.deleteDocument(uri);
        throw error;
      }
    },
    replaceFile: (id, text) => writeDocument(nativeModule, id, text),
    async removeConflictVersion(id) {
      throw new Error(`File ${id} is not a conflict version: document providers have none`);
    },
  };
}

/** Names the provider too, because users mistake local storage for a cloud drive in the picker. */
async function describeLocation(
  nativeModule: DocumentTreeModule,
  treeUri: string,
): Promise<string> {
  const { directoryName, providerName } = await nativeModule.describeTree(treeUri);
  const isLocal = LOCAL_STORAGE_URI_PREFIXES.some((prefix) => treeUri.startsWith(prefix));
  if (isLocal) return `${directoryName} (this device only)`;
  return providerName === null ? directoryName : `${directoryName} (${providerName})`;
}

/** Waits for the whole listing: with a partial one, sync would create duplicates of the rest. */
async function listFiles(nativeModule: DocumentTreeModule, treeUri: string): Promise<SyncFile[]> {
  for (let attemptIndex = 0; attemptIndex < MAX_LISTING_ATTEMPTS; attemptIndex += 1) {
    const { documents, isLoading } = await nativeModule.listDocuments(treeUri);
    if (!isLoading)
      return documents.filter(({ isDirectory }) => !isDirectory).map(describeDocument);
    await waitForTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`${treeUri} was still loading after ${MAX_LISTING_ATTEMPTS} listings`);
}

function describeDocument({ uri, name, sizeBytes, modifiedAtMs }: TreeDocument): SyncFile {
  return {
    id: uri,
    name,
    sizeBytes,
    modifiedAtMs,
    isDownloaded: true,
    isUploaded: true,
    isConflictVersion: false,
  };
}

/** Some providers refuse mode "wt" and others do not truncate, so the result is read back. */
async function writeDocument(
  nativeModule: DocumentTreeModule,
  uri: string,
  text: string,
): Promise<void> {
  try {
    await nativeModule.writeDocument(uri, text, 'wt');
  } catch {
    await nativeModule.writeDocument(uri, text, 'rwt');
  }
  await verifyDocument(nativeModule, uri, text);
}

/** A provider can store a write after its stream has closed, so the first read may be stale. */
async function verifyDocument(
  nativeModule: DocumentTreeModule,
  uri: string,
  expectedText: string,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_VERIFICATION_ATTEMPTS; attemptIndex += 1) {
    if ((await nativeModule.readDocument(uri)) === expectedText) return;
    await waitForTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`The content of ${uri} differs from the text that was written`);
}
