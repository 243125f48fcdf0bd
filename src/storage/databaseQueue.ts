import type { Database } from './Database';

/** Runs `task` after every earlier task has settled. A task must not wait for another task. */
export type EnqueueTask = <Result>(
  task: (database: Database) => Promise<Result>,
) => Promise<Result>;

/** All work shares one connection, so unqueued statements would join another task's transaction. */
export function createDatabaseQueue(database: Database): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(() => task(database));
    lastTask = result.catch(() => undefined);
    return result;
  };
}

export async function runTransaction<Result>(
  database: Database,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.execAsync('BEGIN');
    const result = await runStatements();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
