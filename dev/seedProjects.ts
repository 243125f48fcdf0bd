import type { ProjectContent } from '@/src/project/types';
import type { Database } from '@/src/storage/Database';
import { runTransaction } from '@/src/storage/databaseQueue';
import { migrateDatabase } from '@/src/storage/migrateDatabase';
import { insertSavedProject } from '@/src/storage/savedProject';
import { createEditedVersion } from '@/src/sync/projectVersion';

const SEED_DEVICE_ID = 'seed';

/** Migrates `database` and inserts `contents`, each as last opened at its `updatedAt`. */
export async function seedProjects(
  database: Database,
  contents: readonly ProjectContent[],
): Promise<void> {
  await migrateDatabase(database);
  await runTransaction(database, async () => {
    for (const content of contents) {
      const inserted = createEditedVersion(content, {}, SEED_DEVICE_ID);
      await insertSavedProject(database, inserted, content.project.updatedAt);
    }
  });
}
