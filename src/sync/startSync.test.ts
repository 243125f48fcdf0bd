import { createTestControl, createTestProject } from '@/test/factories';
import { createFakeSyncFolder } from '@/test/fakeSyncFolder';
import { createRenameEdit } from '@/test/storageFixture';
import { launchSyncDevice, launchSyncedPair, type SyncDevice } from '@/test/syncFixture';

const CONTENT = createTestProject({
  controls: [createTestControl({ id: 'fader', kind: 'fader' })],
});
const PROJECT_ID = CONTENT.project.id;

async function createFixtureWithRemoteEdit() {
  const pair = await launchSyncedPair(CONTENT);
  await pair.tablet.repository.editProject(PROJECT_ID, createRenameEdit('Renamed'));
  await pair.tablet.syncNow();
  await pair.tablet.quitApp();
  pair.syncDirectory.operations.length = 0;
  return pair;
}

async function createFixtureWithOpenProject() {
  const pair = await launchSyncedPair(CONTENT);
  await pair.tablet.quitApp();
  return { ...pair, project: await pair.phone.openProject(PROJECT_ID) };
}

function setSyncSetting(device: SyncDevice, isCloudSyncEnabled: boolean): void {
  device.settingsStore.getState().updateSettings({ isCloudSyncEnabled });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T10:00:00.000Z') }));
afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  test.each<[string, (device: SyncDevice) => void]>([
    ['entering the foreground', (device) => device.services.appLifecycle.setActive(true)],
    ['joining a network', (device) => device.networkMonitor.emitNetworkAvailable()],
    ['turning sync on', (device) => [false, true].forEach((isOn) => setSyncSetting(device, isOn))],
  ])('%s starts a sync', async (_trigger, emitTrigger) => {
    const { phone } = await createFixtureWithRemoteEdit();

    emitTrigger(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(await phone.listProjectNames()).toEqual(['Renamed']);
  });

  test('continuous editing uploads once, after it pauses', async () => {
    const { syncDirectory, project } = await createFixtureWithOpenProject();

    for (let editIndex = 0; editIndex < 10; editIndex += 1) {
      project.saveContent(createRenameEdit(`Edit ${editIndex}`)(CONTENT));
      await jest.advanceTimersByTimeAsync(1000);
    }
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncDirectory.operations.filter((name) => name === 'replaceFile')).toHaveLength(1);
  });

  test('leaving the foreground uploads an edit that is not saved yet', async () => {
    const { syncDirectory, phone, project } = await createFixtureWithOpenProject();
    project.saveContent(createRenameEdit('Renamed')(CONTENT));

    phone.services.appLifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(syncDirectory.operations).toContain('replaceFile');
  });

  test('device state starts no sync', async () => {
    const { syncDirectory, project } = await createFixtureWithOpenProject();

    project.deviceStateWriter.saveControlState('fader', { value: 90, latched: false });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncDirectory.operations).toEqual([]);
  });

  test('nothing touches the drive while sync is off', async () => {
    const { syncDirectory, phone } = await createFixtureWithRemoteEdit();
    setSyncSetting(phone, false);

    await phone.repository.editProject(PROJECT_ID, createRenameEdit('Local'));
    phone.networkMonitor.emitNetworkAvailable();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncDirectory.operations).toEqual([]);
  });

  test('turning sync off during a pass stops it', async () => {
    const { syncDirectory, phone } = await createFixtureWithRemoteEdit();
    const pass = phone.syncNow();
    while (syncDirectory.operations.length === 0) await Promise.resolve();

    setSyncSetting(phone, false);

    expect(await pass).toMatchObject({ status: 'off', locationName: null });
    expect(await phone.listProjectNames()).toEqual(['Tour']);
  });

  test('a file is applied once it has downloaded, with no further trigger', async () => {
    const { syncDirectory, phone, initialFile } = await createFixtureWithRemoteEdit();
    syncDirectory.updateFile(initialFile.id, { isDownloaded: false });
    await phone.syncNow();

    syncDirectory.updateFile(initialFile.id, { isDownloaded: true });
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await phone.listProjectNames()).toEqual(['Renamed']);
  });

  test('an unavailable drive is not polled during a show', async () => {
    const { syncDirectory, phone } = await createFixtureWithOpenProject();
    syncDirectory.setAvailable(false);

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncDirectory.operations).toEqual(['listFiles']);
  });
});

describe('status', () => {
  test('is syncing during a pass', async () => {
    const { syncStore } = await launchSyncDevice(createFakeSyncFolder());

    void syncStore.getState().syncNow();

    expect(syncStore.getState().status).toBe('syncing');
  });

  test('is syncing when sync is turned off and on again before a queued pass', async () => {
    const device = await launchSyncDevice(createFakeSyncFolder());
    void device.syncNow();

    setSyncSetting(device, false);
    setSyncSetting(device, true);

    expect(device.syncStore.getState().status).toBe('syncing');
  });

  test('is upToDate after a pass, with its time and location', async () => {
    const { syncStore } = await launchSyncDevice(createFakeSyncFolder());

    expect(syncStore.getState()).toMatchObject({
      status: 'upToDate',
      lastSyncedAt: '2026-03-01T10:00:00.000Z',
      locationName: 'iCloud Drive',
    });
  });

  test.each([0, 1])('is driveUnavailable if the drive fails after %i operations', async (count) => {
    const { syncDirectory, phone, project } = await createFixtureWithOpenProject();
    project.saveContent(createRenameEdit('Renamed')(CONTENT));
    syncDirectory.failAfter(count);

    expect(await phone.syncNow()).toMatchObject({ status: 'driveUnavailable' });
  });

  test('is waiting if a download cannot be saved', async () => {
    const { phone } = await createFixtureWithRemoteEdit();
    phone.databases.setDiskFull(true);

    expect(await phone.syncNow()).toMatchObject({ status: 'waiting', waitReason: 'storageFailed' });
  });

  test('is driveUnavailable until a directory is picked', async () => {
    const { syncStore } = await launchSyncDevice(createFakeSyncFolder({ needsDirectory: true }));

    expect(syncStore.getState()).toMatchObject({ status: 'driveUnavailable', locationName: null });
  });

  test('is upToDate after a directory is picked', async () => {
    const { syncStore } = await launchSyncDevice(createFakeSyncFolder({ needsDirectory: true }));

    await syncStore.getState().pickDirectory?.();
    await jest.advanceTimersByTimeAsync(0);

    expect(syncStore.getState()).toMatchObject({
      status: 'upToDate',
      locationName: 'Google Drive',
    });
  });
});
