import { startSync } from '@/src/sync/startSync';
import type { SyncFolder } from '@/src/sync/SyncFolder';
import type { SyncState } from '@/src/sync/types';

import { createFakeNetworkMonitor } from './fakeDevice';
import { createStorageServices, openStorageFixture } from './storageFixture';

export type SyncDevice = Awaited<ReturnType<typeof launchSyncDevice>>;

/** Launches a device with sync turned on, and waits for its first sync. */
export async function launchSyncDevice(
  syncDirectory: SyncFolder,
  storageServices = createStorageServices(),
) {
  const fixture = await openStorageFixture(storageServices);
  const { storage, settingsStore } = fixture;
  const networkMonitor = createFakeNetworkMonitor();
  settingsStore.getState().updateSettings({ isCloudSyncEnabled: true });
  const services = { ...storageServices, syncDirectory, networkMonitor };
  const { syncStore, dispose } = startSync({ services, storage, settingsStore });

  async function syncNow(): Promise<SyncState> {
    await syncStore.getState().syncNow();
    return syncStore.getState();
  }

  async function quitApp(): Promise<void> {
    dispose();
    await storage.close();
  }

  await syncNow();
  return { ...fixture, networkMonitor, syncStore, syncNow, quitApp };
}
