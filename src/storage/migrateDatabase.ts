import type { Database } from './Database';
import { runTransaction } from './databaseQueue';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError } from './NewerDatabaseError';

/** Upgrades `database` in one transaction. A current or newer database is only read. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  const latestVersion = MIGRATIONS.length;
  if (version > latestVersion) throw new NewerDatabaseError(version, latestVersion);
  if (version === latestVersion) return;

  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${latestVersion}`);
  });
}
