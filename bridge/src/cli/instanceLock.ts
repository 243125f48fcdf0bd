import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { number, object, string } from 'yup';

import { createConfigDirectory } from '../config/configFile';
import { getErrorCode } from '../errorCode';

/** How long a lock's owner has to answer. After a crash, another program can have its process id. */
const OWNER_TIMEOUT_MS = 3000;
const OWNER_POLL_INTERVAL_MS = 100;

const lockSchema = object({
  pid: number().required().integer().positive(),
  /** Missing while the owner is starting. */
  windowUrl: string().matches(/^http:\/\/127\.0\.0\.1:\d+\/\w+\/$/),
});

function getLockPath(configDirectory: string): string {
  return path.join(configDirectory, 'instance.json');
}

async function writeLock(directory: string, flag: 'w' | 'wx', windowUrl?: string): Promise<void> {
  await createConfigDirectory(directory);
  const text = JSON.stringify({ pid: process.pid, windowUrl });
  // The URL contains the window's token.
  await writeFile(getLockPath(directory), text, { flag, mode: 0o600 });
}

/** Resolves to the owner's window URL once it answers, or to null if the lock is stale. */
async function waitForOwner(configDirectory: string): Promise<string | null> {
  const signal = AbortSignal.timeout(OWNER_TIMEOUT_MS);
  while (!signal.aborted) {
    try {
      const text = await readFile(getLockPath(configDirectory), 'utf8');
      const { pid, windowUrl } = lockSchema.validateSync(JSON.parse(text));
      // Signal 0 only tests that the process exists.
      process.kill(pid, 0);
      if (windowUrl && (await fetch(windowUrl, { method: 'HEAD', signal })).ok) return windowUrl;
    } catch (error) {
      if (getErrorCode(error) === 'ESRCH' || getErrorCode(error) === 'ENOENT') return null;
    }
    await sleep(OWNER_POLL_INTERVAL_MS);
  }
  return null;
}

// The bridge still runs when its config directory is not writable. The config store reports that.
function ignoreWriteError(): void {}

/**
 * Makes this process the only bridge that uses `configDirectory`, and resolves to null. If another
 * bridge is using it, resolves to that bridge's window URL.
 */
export async function acquireInstanceLock(configDirectory: string): Promise<string | null> {
  try {
    await writeLock(configDirectory, 'wx');
    return null;
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') return null;
  }
  const windowUrl = await waitForOwner(configDirectory);
  if (!windowUrl) await writeLock(configDirectory, 'w').catch(ignoreWriteError);
  return windowUrl;
}

/** Lets a second launch find this bridge's window. */
export async function publishWindowUrl(configDirectory: string, windowUrl: string): Promise<void> {
  await writeLock(configDirectory, 'w', windowUrl).catch(ignoreWriteError);
}

export async function releaseInstanceLock(configDirectory: string): Promise<void> {
  await rm(getLockPath(configDirectory)).catch(ignoreWriteError);
}
