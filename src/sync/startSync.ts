import type { Services } from '@/src/services/Services';
import type { SettingsStore } from '@/src/settings/settingsStore';
import type { AppStorage } from '@/src/storage/types';

import { addReadTimeouts } from './readTimeouts';
import { createRemoteDirectory } from './remoteDirectory';
import { createSyncStore } from './syncStore';
import { isTransientWait } from './syncWait';
import type { SyncStore } from './types';

/** Counted from the last saved edit, so continuous editing uploads once, when it pauses. */
const UPLOAD_DELAY_MS = 3000;
const RETRY_DELAY_MS = 15_000;

export interface Sync {
  readonly syncStore: SyncStore;
  dispose: () => void;
}

interface SyncOptions {
  services: Pick<Services, 'syncDirectory' | 'keyValueStorage' | 'appLifecycle' | 'networkMonitor'>;
  storage: AppStorage;
  settingsStore: SettingsStore;
}

/** Decides when to sync. `runSyncPass` does the work. */
export function startSync({ services, storage, settingsStore }: SyncOptions): Sync {
  const { syncRepository } = storage;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  const isProjectOpen = (): boolean => syncRepository.listOpenProjectIds().length > 0;
  const isEnabled = (): boolean =>
    !isDisposed && settingsStore.getState().settings.isCloudSyncEnabled;
  const syncDirectory = addReadTimeouts(services.syncDirectory);
  const remoteDirectory = createRemoteDirectory(
    syncDirectory,
    services.keyValueStorage,
    isProjectOpen,
  );
  const syncStore = createSyncStore(syncDirectory, { syncRepository, remoteDirectory, isEnabled });

  function requestSync(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
    void syncStore.getState().syncNow();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(syncTimer);
    syncTimer = isEnabled() ? setTimeout(requestSync, delayMs) : undefined;
  }

  const subscriptions = [
    syncRepository.onLocalEdit(() => scheduleSync(UPLOAD_DELAY_MS)),
    syncRepository.onProjectClose(requestSync),
    services.networkMonitor.onNetworkAvailable(requestSync),
    // Also on leaving the foreground, because a scheduled sync would not run in the background.
    services.appLifecycle.onActiveChange(requestSync),
    settingsStore.subscribe(({ settings }, previous) => {
      if (settings.isCloudSyncEnabled !== previous.settings.isCloudSyncEnabled) requestSync();
    }),
    syncStore.subscribe(({ status, waitReason }) => {
      const isTransient = status === 'driveUnavailable' || isTransientWait(waitReason);
      if (isTransient && !isProjectOpen() && syncTimer === undefined) scheduleSync(RETRY_DELAY_MS);
    }),
  ];
  requestSync();

  return {
    syncStore,
    dispose() {
      isDisposed = true;
      clearTimeout(syncTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
