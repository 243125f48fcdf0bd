import type { SyncFolder } from './SyncFolder';

const READ_TIMEOUT_MS = 60_000;

/**
 * Returns `syncDirectory` with reads that reject after `READ_TIMEOUT_MS`, since one that never
 * settles would block every later pass. An abandoned write could land late, so writes have none.
 */
export function addReadTimeouts(syncDirectory: SyncFolder): SyncFolder {
  return {
    pickDirectory: syncDirectory.pickDirectory,
    getLocationName: () => rejectOnTimeout(syncDirectory.getLocationName()),
    listFiles: () => rejectOnTimeout(syncDirectory.listFiles()),
    readFile: (id) => rejectOnTimeout(syncDirectory.readFile(id)),
    createFile: (name, text) => syncDirectory.createFile(name, text),
    replaceFile: (id, text) => syncDirectory.replaceFile(id, text),
    removeConflictVersion: (id) => syncDirectory.removeConflictVersion(id),
  };
}

function rejectOnTimeout<Result>(read: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `the drive did not answer within ${READ_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new Error(message)), READ_TIMEOUT_MS);
  });
  return Promise.race([read, timeout]).finally(() => clearTimeout(timer));
}
