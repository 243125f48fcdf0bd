import { parseProjectFile } from '@/src/import-export/projectFile';
import type { ProjectContent } from '@/src/project/types';
import { startSync } from '@/src/sync/startSync';
import type { SyncFolder } from '@/src/sync/SyncFolder';
import type { SyncState } from '@/src/sync/types';

import { createFakeNetworkMonitor } from './fakeDevice';
import { createFakeSyncFolder, type FakeSyncFolder } from './fakeSyncFolder';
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

/** Returns two devices on one drive that are both up to date with `content`. */
export async function launchSyncedPair(content: ProjectContent) {
  const syncDirectory = createFakeSyncFolder();
  const tablet = await launchSyncDevice(syncDirectory);
  await tablet.repository.insertProject(content);
  await tablet.syncNow();
  const phone = await launchSyncDevice(syncDirectory);
  const [initialFile] = syncDirectory.getFiles();
  if (!initialFile) throw new Error(`project ${content.project.id} was not uploaded`);
  syncDirectory.operations.length = 0;
  return { syncDirectory, tablet, phone, initialFile };
}

/** Returns the project name inside each file, oldest file first. */
export function listRemoteNames(syncDirectory: FakeSyncFolder): string[] {
  return syncDirectory.getFiles().map(({ text }) => parseProjectFile(text).project.name);
}
