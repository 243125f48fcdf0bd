import type { ProjectContent } from '@/src/project/types';
import { portableServices } from '@/src/services/device/portableServices';
import type { Database } from '@/src/storage/Database';
import { MIGRATIONS } from '@/src/storage/migrations';
import { NewerDatabaseError } from '@/src/storage/NewerDatabaseError';
import { DEFAULT_DATABASE_FILE_NAME } from '@/src/storage/openStorage';

import { getPreviewOption } from './previewOptions';
import { getPreviewBridgePort } from './previewTransports';
import { seedPairedBridge } from './seedPairedBridge';
import { seedProjects } from './seedProjects';

declare global {
  interface Window {
    /** Set by end-to-end tests and benchmarks before the page loads. */
    previewProjects?: ProjectContent[];
  }
}

const SEEDED_STORAGE_KEY = 'isPreviewSeeded';

/**
 * Opens the real SQLite database and seeds it on the first launch. Option `database=broken` makes
 * the default file fail to open, `database=newer` reports it as from a later version, and
 * `database=full` makes every write fail.
 */
export async function openPreviewDatabase(fileName: string): Promise<Database> {
  const fault = getPreviewOption('database');
  if (fileName === DEFAULT_DATABASE_FILE_NAME) {
    if (fault === 'broken') throw new Error(`${fileName}: database disk image is malformed`);
    if (fault === 'newer') throw new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
  }

  const database = await portableServices.openDatabase(fileName);
  if (localStorage.getItem(SEEDED_STORAGE_KEY) === null) {
    if (getPreviewOption('paired') !== 'false')
      await seedPairedBridge(database, getPreviewBridgePort());
    await seedProjects(database, window.previewProjects ?? []);
    localStorage.setItem(SEEDED_STORAGE_KEY, 'true');
  }
  if (fault === 'full') await database.execAsync('PRAGMA query_only = ON');
  return database;
}
