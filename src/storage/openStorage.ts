import type { NoticeStore } from '@/src/notices/noticeStore';
import type { Services } from '@/src/services/Services';
import type { SettingsStore } from '@/src/settings/settingsStore';

import { createAutosave } from './autosave';
import type { Database } from './Database';
import { createEndpointRepository } from './endpointRepository';
import { migrateDatabase } from './migrateDatabase';
import { openProject } from './openProject';
import { createProjectRepository } from './projectRepository';
import { selectProjectSummaries } from './projectSummaries';
import { purgeExpiredProjects } from './recentlyDeleted';
import { createStorageContext } from './storageContext';
import { createSyncRepository } from './syncRepository';
import type { AppStorage } from './types';

export const DEFAULT_DATABASE_FILE_NAME = 'cuelight.db';
const FILE_NUMBER_STORAGE_KEY = 'databaseFileNumber';
/** Holds the largest project, whose random ids would thrash the default 2 MiB during an import. */
const PAGE_CACHE_KIB = 32 * 1024;

type StorageServices = Pick<
  Services,
  'openDatabase' | 'keyValueStorage' | 'createUuid' | 'appLifecycle'
>;

interface StorageOptions {
  services: StorageServices;
  noticeStore: NoticeStore;
  settingsStore: SettingsStore;
}

/**
 * expo-sqlite shares one connection per file. When the app remounts, as after Android recreates its
 * activity, the next `openStorage` must wait for the last writes on that connection.
 */
let pendingClose: Promise<unknown> = Promise.resolve();

/** Rejects, without changing the file, if it is unreadable or newer (`NewerDatabaseError`). */
export async function openStorage(options: StorageOptions): Promise<AppStorage> {
  const { services, noticeStore, settingsStore } = options;
  await pendingClose;
  const context = createStorageContext(await openCurrentDatabase(services), services.createUuid);
  // A full disk must not stop the launch. Expired projects stay hidden until a purge succeeds.
  await purgeExpiredProjects(context).catch(() => undefined);

  const autosave = createAutosave(context, noticeStore, settingsStore);
  const unsubscribeFromLifecycle = services.appLifecycle.onActiveChange(
    () => void autosave.flushDrafts(),
  );

  return {
    openProject: (projectId) => openProject(context, autosave, projectId),
    projectRepository: createProjectRepository(context, autosave),
    endpointRepository: createEndpointRepository(context.enqueueTask),
    syncRepository: createSyncRepository(context, autosave),
    close() {
      unsubscribeFromLifecycle();
      autosave.stopAutosave();
      const closing = context.enqueueTask((database) => database.closeAsync());
      pendingClose = closing.catch(() => undefined);
      return closing;
    },
  };
}

/**
 * Makes `openStorage` use the next database, beside the current file, which stays as it is. Files
 * are numbered so that the same step finds that database again if the stored number is lost: an iOS
 * backup includes the files but not key-value storage.
 */
export async function switchToNewDatabase(services: StorageServices): Promise<void> {
  const nextFileNumber = (await readFileNumber(services)) + 1;
  await services.keyValueStorage.setItem(FILE_NUMBER_STORAGE_KEY, String(nextFileNumber));
}

async function readFileNumber(services: StorageServices): Promise<number> {
  return Number((await services.keyValueStorage.getItem(FILE_NUMBER_STORAGE_KEY)) ?? 1);
}

async function openCurrentDatabase(services: StorageServices): Promise<Database> {
  const fileNumber = await readFileNumber(services);
  const fileName = fileNumber === 1 ? DEFAULT_DATABASE_FILE_NAME : `cuelight-${fileNumber}.db`;
  const database = await services.openDatabase(fileName);
  try {
    // Reading must work on a full disk: no temporary files, and no WAL, which creates files on open.
    await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY');
    await database.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await migrateDatabase(database);
    // Damage that breaks the project list must fail here, where the app can offer a new database.
    await selectProjectSummaries(database, new Map(), 'true');
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
