import { createStore } from 'zustand/vanilla';

import { DriveUnavailableError } from './remoteDirectory';
import { runSyncPass, type SyncPassContext } from './runSyncPass';
import type { SyncFolder } from './SyncFolder';
import type { SyncState, SyncStore } from './types';

const NO_WAIT = { waitReason: null, waitFileName: null } as const;
const DRIVE_UNAVAILABLE = { status: 'driveUnavailable' } as const;

/** Runs one pass at a time. Requests during a pass share one further pass. */
export function createSyncStore(syncDirectory: SyncFolder, context: SyncPassContext): SyncStore {
  const { pickDirectory } = syncDirectory;
  let lastPass = Promise.resolve();
  let isPassQueued = false;

  const syncStore = createStore<SyncState>(() => ({
    ...NO_WAIT,
    status: 'off',
    lastSyncedAt: null,
    locationName: null,
    pickDirectory: pickDirectory && (() => pickDirectoryAndSync(pickDirectory)),
    syncNow,
  }));

  async function pickDirectoryAndSync(showPicker: () => Promise<boolean>): Promise<boolean> {
    const isPicked = await showPicker();
    if (isPicked) void syncNow();
    return isPicked;
  }

  function syncNow(): Promise<void> {
    if (!context.isEnabled()) {
      syncStore.setState({ ...NO_WAIT, status: 'off', locationName: null });
      return lastPass;
    }
    if (!isPassQueued) lastPass = lastPass.then(runQueuedPass);
    isPassQueued = true;
    syncStore.setState({ ...NO_WAIT, status: 'syncing' });
    return lastPass;
  }

  async function runQueuedPass(): Promise<void> {
    isPassQueued = false;
    const locationName = await syncDirectory.getLocationName().catch(() => null);
    if (!context.isEnabled()) return;
    syncStore.setState({ locationName });
    const outcome = locationName === null ? DRIVE_UNAVAILABLE : await trySyncPass(context);
    if (context.isEnabled() && !isPassQueued) syncStore.setState(outcome);
  }

  return syncStore;
}

async function trySyncPass(context: SyncPassContext): Promise<Partial<SyncState>> {
  try {
    const wait = await runSyncPass(context);
    if (!wait) return { status: 'upToDate', lastSyncedAt: new Date().toISOString() };
    return { status: 'waiting', waitReason: wait.reason, waitFileName: wait.fileName };
  } catch (error) {
    if (error instanceof DriveUnavailableError) return DRIVE_UNAVAILABLE;
    return { status: 'waiting', waitReason: 'storageFailed' };
  }
}
