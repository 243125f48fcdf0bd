import { createTestProject } from '@/test/factories';
import { createFakeSyncFolder, type FakeSyncFolder } from '@/test/fakeSyncFolder';
import { createRenameEdit } from '@/test/storageFixture';
import {
  launchSyncDevice,
  launchSyncedPair,
  listRemoteNames,
  type SyncDevice,
} from '@/test/syncFixture';

const CONTENT = createTestProject();
const PROJECT_ID = CONTENT.project.id;
const GALA = createTestProject({ project: { name: 'Gala' } });
const MINUTE_MS = 60_000;

/** Each rename has a later `updatedAt` than the one before. */
async function renameProject(device: SyncDevice, name: string, projectId = PROJECT_ID) {
  jest.advanceTimersByTime(1);
  await device.repository.editProject(projectId, createRenameEdit(name));
}

/** Runs `action` after the drive has produced its next listing and before the app receives it. */
function runDuringNextListing(syncDirectory: FakeSyncFolder, action: () => unknown): void {
  const { listFiles } = syncDirectory;
  jest.spyOn(syncDirectory, 'listFiles').mockImplementationOnce(async () => {
    const files = await listFiles();
    await action();
    return files;
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a file that changes after it was listed', () => {
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    await renameProject(pair.tablet, 'Remote');
    await renameProject(pair.phone, 'Local');
    return pair;
  }

  test('keeps the edit of the other device', async () => {
    const { syncDirectory, tablet, phone } = await createFixture();
    runDuringNextListing(syncDirectory, tablet.syncNow);

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Remote']);
  });

  test('is merged by the retry', async () => {
    const { syncDirectory, tablet, phone } = await createFixture();
    runDuringNextListing(syncDirectory, () => tablet.syncNow().then(tablet.quitApp));

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(listRemoteNames(syncDirectory)).toEqual(['Local', 'Remote (conflicted copy)']);
  });

  test.each(['{"schemaVersion":2}', '{"schemaVer'])('keeps the text %s', async (text) => {
    const { syncDirectory, phone, initialFile } = await createFixture();
    runDuringNextListing(syncDirectory, () => syncDirectory.updateFile(initialFile.id, { text }));

    await phone.syncNow();

    expect(syncDirectory.getFiles()[0]?.text).toBe(text);
  });
});

test('an edit is not overwritten while the drive lists the old size and time', async () => {
  const { syncDirectory, tablet, phone, initialFile } = await launchSyncedPair(CONTENT);
  const { id, sizeBytes, modifiedAtMs } = initialFile;
  await renameProject(tablet, 'Remote');
  await tablet.syncNow();
  syncDirectory.updateFile(id, { sizeBytes, modifiedAtMs });
  await renameProject(phone, 'Local');

  await phone.syncNow();

  expect(listRemoteNames(syncDirectory)).toEqual(['Remote']);
});

test('a file that was read half downloaded is applied once it is complete', async () => {
  const { syncDirectory, tablet, phone } = await launchSyncedPair(CONTENT);
  await renameProject(tablet, 'Remote');
  await tablet.syncNow();
  jest.spyOn(syncDirectory, 'readFile').mockResolvedValueOnce('{"schemaVer');
  await phone.syncNow();

  await phone.syncNow();

  expect(await phone.listProjectNames()).toEqual(['Remote']);
});

test('a new file goes beside one that is not UTF-8', async () => {
  const { syncDirectory, phone, initialFile } = await launchSyncedPair(CONTENT);
  syncDirectory.updateFile(initialFile.id, { modifiedAtMs: 999 });
  jest.spyOn(syncDirectory, 'readFile').mockResolvedValueOnce(null);
  await renameProject(phone, 'Local');

  await phone.syncNow();

  expect(listRemoteNames(syncDirectory)).toEqual(['Tour', 'Local']);
});

describe('the losing file of a conflict', () => {
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    await renameProject(pair.tablet, 'Older');
    await pair.tablet.syncNow();
    await renameProject(pair.phone, 'Newer');
    jest.spyOn(pair.syncDirectory, 'createFile').mockRejectedValueOnce(new Error('offline'));
    return pair;
  }

  test('stays if the upload of its copy fails', async () => {
    const { syncDirectory, phone } = await createFixture();

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Older']);
  });

  test('stays while the open winner postpones the upload of its copy', async () => {
    const { syncDirectory, phone } = await createFixture();
    await phone.syncNow();
    await phone.openProject(PROJECT_ID);

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Older']);
  });
});

describe('another project is still uploaded', () => {
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    await pair.phone.repository.insertProject(GALA);
    await pair.phone.syncNow();
    await renameProject(pair.phone, 'Spring Gala', GALA.project.id);
    return pair;
  }

  test('when the drive refuses one file', async () => {
    const { syncDirectory, phone } = await createFixture();
    await renameProject(phone, 'Local');
    jest.spyOn(syncDirectory, 'replaceFile').mockRejectedValueOnce(new Error('read-only'));

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour', 'Spring Gala']);
  });

  test('when a download does not fit on the disk', async () => {
    const { syncDirectory, tablet, phone } = await createFixture();
    await renameProject(tablet, 'Remote');
    await tablet.syncNow();
    phone.databases.setDiskFull(true);

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Remote', 'Spring Gala']);
  });
});

test.each<[string, (device: SyncDevice) => Promise<void>]>([
  ['deleted', ({ repository }) => repository.deleteProject(PROJECT_ID)],
  ['taken out of sync', ({ repository }) => repository.setSyncEnabled(PROJECT_ID, false)],
])('a project that is %s during a slow upload of another is not uploaded', async (_name, act) => {
  const { syncDirectory, phone } = await launchSyncedPair(CONTENT);
  await phone.repository.insertProject(GALA);
  await renameProject(phone, 'Local');
  jest.spyOn(syncDirectory, 'createFile').mockImplementationOnce(() => act(phone));

  await phone.syncNow();

  expect(listRemoteNames(syncDirectory)).toEqual(['Tour']);
});

test('an edit that is saved during a slow upload is not reported as up to date', async () => {
  const { syncDirectory, phone } = await launchSyncedPair(CONTENT);
  await renameProject(phone, 'First');
  jest.spyOn(syncDirectory, 'replaceFile').mockImplementationOnce(async (id, text) => {
    await renameProject(phone, 'Second');
    syncDirectory.updateFile(id, { text });
  });

  expect(await phone.syncNow()).toMatchObject({ status: 'waiting', waitReason: 'uploading' });
});

describe('a new file that the drive does not list yet', () => {
  async function createFixture() {
    const syncDirectory = createFakeSyncFolder();
    const device = await launchSyncDevice(syncDirectory);
    jest.spyOn(syncDirectory, 'listFiles').mockResolvedValue([]);
    await device.repository.insertProject(CONTENT);
    await device.syncNow();
    return syncDirectory;
  }

  test('is not created again by the retries', async () => {
    const syncDirectory = await createFixture();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour']);
  });

  test('counts as missing after 5 minutes', async () => {
    const syncDirectory = await createFixture();

    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour', 'Tour']);
  });
});

describe('a file that the drive has not uploaded', () => {
  test('makes sync wait', async () => {
    const { syncDirectory, tablet, initialFile } = await launchSyncedPair(CONTENT);
    syncDirectory.updateFile(initialFile.id, { isUploaded: false });

    expect(await tablet.syncNow()).toMatchObject({
      status: 'waiting',
      waitReason: 'uploading',
      waitFileName: initialFile.name,
    });
  });

  test('is up to date once uploaded, with no further trigger', async () => {
    const { syncDirectory, tablet, initialFile } = await launchSyncedPair(CONTENT);
    syncDirectory.updateFile(initialFile.id, { isUploaded: false });
    await tablet.syncNow();

    syncDirectory.updateFile(initialFile.id, { isUploaded: true });
    await jest.advanceTimersByTimeAsync(15_000);

    expect(tablet.syncStore.getState().status).toBe('upToDate');
  });
});

test.each(['getLocationName', 'listFiles', 'readFile'] as const)(
  'sync recovers from a %s call that never settles',
  async (methodName) => {
    const { syncDirectory, tablet, phone } = await launchSyncedPair(CONTENT);
    await renameProject(tablet, 'Remote');
    await tablet.syncNow();
    await tablet.quitApp();
    jest.spyOn(syncDirectory, methodName).mockReturnValueOnce(new Promise<never>(jest.fn()));

    void phone.syncNow();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(await phone.listProjectNames()).toEqual(['Remote']);
  },
);
