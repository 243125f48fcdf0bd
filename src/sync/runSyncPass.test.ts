import { serializeProjectFile } from '@/src/import-export/projectFile';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import { createRenameEdit, createStorageServices } from '@/test/storageFixture';
import {
  launchSyncDevice,
  launchSyncedPair,
  listRemoteNames,
  type SyncDevice,
} from '@/test/syncFixture';

const CONTENT = createTestProject({
  cues: [createTestCue({ id: 'opener' })],
  controls: [createTestControl({ id: 'fader', kind: 'fader' })],
});
const PROJECT_ID = CONTENT.project.id;

/** Each rename has a later `updatedAt` than the one before. */
async function renameProject(device: SyncDevice, name: string): Promise<void> {
  jest.advanceTimersByTime(1);
  await device.repository.editProject(PROJECT_ID, createRenameEdit(name));
}

async function uploadRename(device: SyncDevice, name: string): Promise<void> {
  await renameProject(device, name);
  await device.syncNow();
}

async function listSortedNames(device: SyncDevice): Promise<string[]> {
  return (await device.listProjectNames()).sort();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('between two devices', () => {
  test('a project arrives with its ids', async () => {
    const { phone } = await launchSyncedPair(CONTENT);

    expect(await phone.repository.readProject(PROJECT_ID)).toEqual(CONTENT);
  });

  test('the file is the export file plus versionVector', async () => {
    const { initialFile } = await launchSyncedPair(CONTENT);

    const { versionVector, ...exportFields } = JSON.parse(initialFile.text);

    expect(exportFields).toEqual(JSON.parse(serializeProjectFile(CONTENT)));
    expect(Object.values(versionVector)).toEqual([1]);
  });

  test('a download keeps device state', async () => {
    const { tablet, phone } = await launchSyncedPair(CONTENT);
    const project = await phone.openProject(PROJECT_ID);
    project.deviceStateWriter.saveCurrentCue('opener');
    project.deviceStateWriter.saveControlState('fader', { value: 90, latched: false });
    await uploadRename(tablet, 'Renamed');

    project.close();
    await phone.syncNow();

    expect(await phone.openProject(PROJECT_ID)).toMatchObject({
      content: { project: { name: 'Renamed' } },
      deviceState: {
        currentCueId: 'opener',
        controlStates: new Map([['fader', { value: 90, latched: false }]]),
      },
    });
  });

  test('a conflict leaves both versions on both devices', async () => {
    const { tablet, phone } = await launchSyncedPair(CONTENT);
    await renameProject(phone, 'Older');
    await uploadRename(tablet, 'Newer');

    await phone.syncNow();
    await tablet.syncNow();

    expect(await listSortedNames(tablet)).toEqual(['Newer', 'Older (conflicted copy)']);
    expect(await listSortedNames(phone)).toEqual(['Newer', 'Older (conflicted copy)']);
  });

  test('the conflict copy is uploaded before the losing file is replaced', async () => {
    const { syncDirectory, tablet, phone } = await launchSyncedPair(CONTENT);
    await uploadRename(tablet, 'Older');
    await renameProject(phone, 'Newer');
    // The listing, the download and one upload succeed.
    syncDirectory.failAfter(3);

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Older', 'Older (conflicted copy)']);
  });

  test('a device restored from a backup overwrites no later edit of the original', async () => {
    const { syncDirectory, tablet } = await launchSyncedPair(CONTENT);
    await tablet.quitApp();
    const { keyValueStorage } = tablet.services;
    const restoredServices = { ...createStorageServices(), keyValueStorage };
    await restoredServices.databases.writeFile(tablet.databases.readFile());
    const restoredDevice = await launchSyncDevice(syncDirectory, restoredServices);
    await uploadRename(await launchSyncDevice(syncDirectory, tablet.services), 'Original');

    await renameProject(restoredDevice, 'First edit');
    await uploadRename(restoredDevice, 'Restored');

    expect(listRemoteNames(syncDirectory)).toEqual(['Restored', 'Original (conflicted copy)']);
  });

  test('a project with syncEnabled off is not uploaded', async () => {
    const { syncDirectory, phone } = await launchSyncedPair(CONTENT);
    await phone.repository.setSyncEnabled(PROJECT_ID, false);

    await uploadRename(phone, 'Private');

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour']);
  });

  test.each([
    { syncEnabled: false, expectedName: 'Tour' },
    { syncEnabled: true, expectedName: 'Renamed' },
  ])('a missed edit gives $expectedName once syncEnabled is $syncEnabled', async (testCase) => {
    const { tablet, phone } = await launchSyncedPair(CONTENT);
    await phone.repository.setSyncEnabled(PROJECT_ID, false);
    await uploadRename(tablet, 'Renamed');
    await phone.syncNow();

    await phone.repository.setSyncEnabled(PROJECT_ID, testCase.syncEnabled);
    await phone.syncNow();

    expect(await phone.listProjectNames()).toEqual([testCase.expectedName]);
  });
});

describe('files on the drive', () => {
  test('an empty listing deletes nothing', async () => {
    const { syncDirectory, phone, initialFile } = await launchSyncedPair(CONTENT);
    syncDirectory.deleteFile(initialFile.id);

    await phone.syncNow();

    expect((await phone.openProject(PROJECT_ID)).content).toEqual(CONTENT);
  });

  test('a missing file is uploaded again', async () => {
    const { syncDirectory, phone, initialFile } = await launchSyncedPair(CONTENT);
    syncDirectory.deleteFile(initialFile.id);

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour']);
  });

  test('an unchanged file is not read again, even after a relaunch', async () => {
    const { syncDirectory, tablet } = await launchSyncedPair(CONTENT);
    await tablet.quitApp();

    await launchSyncDevice(syncDirectory, tablet.services);

    expect(syncDirectory.operations).toEqual(['listFiles']);
  });

  test('a change is noticed on a drive that reports no modification times', async () => {
    const { syncDirectory, tablet, phone, initialFile } = await launchSyncedPair(CONTENT);
    syncDirectory.updateFile(initialFile.id, { modifiedAtMs: null, sizeBytes: null });
    await phone.syncNow();
    await uploadRename(tablet, 'Gala');
    syncDirectory.updateFile(initialFile.id, { modifiedAtMs: null, sizeBytes: null });

    await phone.syncNow();

    expect(await phone.listProjectNames()).toEqual(['Gala']);
  });

  test('an export saved in the directory is left alone', async () => {
    const { syncDirectory, phone, initialFile } = await launchSyncedPair(CONTENT);
    syncDirectory.deleteFile(initialFile.id);
    syncDirectory.addFile('Tour.cuelight.json', serializeProjectFile(CONTENT));

    await uploadRename(phone, 'Renamed');

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour', 'Renamed']);
  });

  test.each(['notes.json', '._Tour.cuelight.json'])('%s is not read', async (fileName) => {
    const { syncDirectory, phone } = await launchSyncedPair(CONTENT);
    syncDirectory.addFile(fileName, 'text');

    await phone.syncNow();

    expect(syncDirectory.operations).toEqual(['listFiles']);
  });

  test('an outdated duplicate file causes no conflict', async () => {
    const { syncDirectory, tablet, initialFile } = await launchSyncedPair(CONTENT);
    await uploadRename(tablet, 'Renamed');
    syncDirectory.addFile(initialFile.name, initialFile.text);

    const newDevice = await launchSyncDevice(syncDirectory);

    expect(await newDevice.listProjectNames()).toEqual(['Renamed']);
  });
});

describe.each([
  { fault: 'truncated', reason: 'unreadableFile', pattern: /"controls"[^]*/, replacement: '' },
  {
    fault: 'on channel 17',
    reason: 'unreadableFile',
    pattern: /"channel": ?1/,
    replacement: '"channel":17',
  },
  {
    fault: 'without a valid vector',
    reason: 'unreadableFile',
    pattern: /"versionVector": ?{/,
    replacement: '$&"a":-1,',
  },
  {
    fault: 'from a newer app',
    reason: 'newerFile',
    pattern: /"schemaVersion": ?1/,
    replacement: '"schemaVersion":2',
  },
  { fault: 'over 64 MB', reason: 'unreadableFile', fields: { sizeBytes: 65 * 1024 * 1024 } },
  { fault: 'not downloaded', reason: 'downloading', fields: { isDownloaded: false } },
])('a file that is $fault', ({ reason, pattern = '', replacement = '', fields }) => {
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    await uploadRename(pair.tablet, 'Remote');
    const text = pair.syncDirectory.getFiles()[0]?.text.replace(pattern, replacement);
    pair.syncDirectory.updateFile(pair.initialFile.id, { text, ...fields });
    return { ...pair, text };
  }

  test('is not applied', async () => {
    const { phone } = await createFixture();

    await phone.syncNow();

    expect(await phone.listProjectNames()).toEqual(['Tour']);
  });

  test('is not overwritten', async () => {
    const { syncDirectory, phone, text } = await createFixture();

    await uploadRename(phone, 'Local');

    expect(syncDirectory.getFiles()[0]?.text).toBe(text);
  });

  test(`makes sync wait with reason ${reason}`, async () => {
    const { phone, initialFile } = await createFixture();

    expect(await phone.syncNow()).toMatchObject({
      status: 'waiting',
      waitReason: reason,
      waitFileName: initialFile.name,
    });
  });
});

test('a new file goes beside a damaged one, under another name', async () => {
  const { syncDirectory, phone, initialFile } = await launchSyncedPair(CONTENT);
  syncDirectory.updateFile(initialFile.id, { text: '{' });

  await phone.syncNow();

  expect(syncDirectory.getFiles()[1]?.name).toMatch(/^Tour [0-9a-f]{8} 2\.cuelight\.json$/);
});

test('no new file goes beside one that is still downloading', async () => {
  const { syncDirectory, phone, initialFile } = await launchSyncedPair(CONTENT);
  syncDirectory.updateFile(initialFile.id, { isDownloaded: false });

  await uploadRename(phone, 'Renamed');

  expect(listRemoteNames(syncDirectory)).toEqual(['Tour']);
});

describe('an iCloud conflict version', () => {
  /** Both devices write the file before either sees the other's write. */
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    const { syncDirectory, initialFile } = pair;
    await uploadRename(pair.tablet, 'Older');
    const olderText = syncDirectory.getFiles()[0]?.text ?? '';
    syncDirectory.updateFile(initialFile.id, initialFile);
    await uploadRename(pair.phone, 'Newer');
    syncDirectory.addFile(initialFile.name, olderText, { isConflictVersion: true });
    return pair;
  }

  test('is replaced by a conflict copy', async () => {
    const { syncDirectory, phone } = await createFixture();

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Newer', 'Older (conflicted copy)']);
  });

  test('stays while its copy cannot be saved', async () => {
    const { syncDirectory, phone } = await createFixture();
    phone.databases.setDiskFull(true);

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Newer', 'Older']);
  });
});

describe('while a project is open', () => {
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    const project = await pair.phone.openProject(PROJECT_ID);
    async function syncOpenRename(name: string) {
      project.saveContent(createRenameEdit(name)(project.content));
      return pair.phone.syncNow();
    }
    return { ...pair, project, syncOpenRename };
  }

  test('each of its edits is uploaded', async () => {
    const { syncDirectory, syncOpenRename } = await createFixture();

    await syncOpenRename('First');
    await syncOpenRename('Second');

    expect(listRemoteNames(syncDirectory)).toEqual(['Second']);
  });

  test('uploads continue after the drive changes the time of the last upload', async () => {
    const { syncDirectory, initialFile, syncOpenRename } = await createFixture();
    await syncOpenRename('First');
    syncDirectory.updateFile(initialFile.id, { modifiedAtMs: 999 });

    await syncOpenRename('Second');

    expect(listRemoteNames(syncDirectory)).toEqual(['Second']);
  });

  test('its edit does not overwrite the edit of another device', async () => {
    const { syncDirectory, tablet, syncOpenRename } = await createFixture();
    await syncOpenRename('First');
    await tablet.syncNow();
    await uploadRename(tablet, 'Remote');

    const state = await syncOpenRename('Second');

    expect(listRemoteNames(syncDirectory)).toEqual(['Remote']);
    expect(state).toMatchObject({ status: 'waiting', waitReason: 'projectOpen' });
  });

  test('no file of another device is read', async () => {
    const { syncDirectory, tablet, phone } = await createFixture();
    await tablet.repository.insertProject(createTestProject());
    await uploadRename(tablet, 'Remote');
    syncDirectory.operations.length = 0;

    await phone.syncNow();

    expect(syncDirectory.operations).toEqual(['listFiles']);
  });

  test('no other project is uploaded', async () => {
    const { syncDirectory, phone } = await createFixture();
    await phone.repository.insertProject(createTestProject({ project: { name: 'Gala' } }));

    await phone.syncNow();

    expect(listRemoteNames(syncDirectory)).toEqual(['Tour']);
  });

  test('closing it applies the download that waited', async () => {
    const { tablet, phone, project } = await createFixture();
    await uploadRename(tablet, 'Remote');
    await phone.syncNow();

    project.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(await phone.listProjectNames()).toEqual(['Remote']);
  });
});

test('opening a project stops a validation that is under way', async () => {
  const { tablet, phone } = await launchSyncedPair(CONTENT);
  await tablet.repository.insertProject(generateProject({ cueCount: 100, controlCount: 2000 }));
  await tablet.syncNow();
  await tablet.quitApp();
  void phone.syncNow();
  // Each timer ends the pause after one batch of rows.
  await jest.advanceTimersToNextTimerAsync();

  await phone.openProject(PROJECT_ID);
  await jest.advanceTimersToNextTimerAsync();

  expect(phone.syncStore.getState().waitReason).toBe('projectOpen');
});

describe.each([
  { state: 'in Recently deleted', isPurged: false },
  { state: 'permanently deleted', isPurged: true },
])('a project that is $state', ({ isPurged }) => {
  async function createFixture() {
    const pair = await launchSyncedPair(CONTENT);
    await pair.phone.repository.deleteProject(PROJECT_ID);
    if (isPurged) await pair.phone.repository.purgeProject(PROJECT_ID);
    return pair;
  }

  test('stays deleted after two syncs', async () => {
    const { phone } = await createFixture();

    await phone.syncNow();
    await phone.syncNow();

    expect(await phone.listProjectNames()).toEqual([]);
  });

  test('stays on the other device', async () => {
    const { tablet, phone } = await createFixture();

    await phone.syncNow();
    await tablet.syncNow();

    expect(await tablet.listProjectNames()).toEqual(['Tour']);
  });

  test('comes back when the other device edits it', async () => {
    const { tablet, phone } = await createFixture();
    await uploadRename(tablet, 'Renamed');

    await phone.syncNow();

    expect(await phone.listProjectNames()).toEqual(['Renamed']);
  });
});
