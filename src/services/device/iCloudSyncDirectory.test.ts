import type { ICloudEntry } from '@/modules/icloud-drive/ICloudDriveModule';

import { createICloudSyncDirectory } from './iCloudSyncDirectory';

function createFixture(overrides: Partial<ICloudEntry> = {}) {
  const entry: ICloudEntry = {
    name: 'Tour.cuelight.json',
    conflictVersionId: null,
    sizeBytes: 120,
    modifiedAtMs: 5000,
    isUpToDate: true,
    isUploaded: true,
    ...overrides,
  };
  const nativeModule = {
    isAvailable: jest.fn(async () => true),
    listEntries: async () => [entry],
    startDownload: jest.fn(async () => {}),
    readFile: async (name: string) => `current version of ${name}`,
    readConflictVersion: async (name: string, id: string) => `version ${id} of ${name}`,
    createFile: jest.fn(),
    replaceFile: jest.fn(),
    removeConflictVersion: jest.fn(),
  };
  return { nativeModule, syncDirectory: createICloudSyncDirectory(nativeModule) };
}

test.each([
  [true, 'iCloud Drive'],
  [false, null],
])('getLocationName with isAvailable %p returns %p', async (isAvailable, expectedName) => {
  const { nativeModule, syncDirectory } = createFixture();
  nativeModule.isAvailable.mockResolvedValue(isAvailable);

  expect(await syncDirectory.getLocationName()).toBe(expectedName);
});

describe.each([
  ['a placeholder', { name: '.Tour.cuelight.json.icloud' }],
  ['an outdated file', { isUpToDate: false }],
])('%s', (_description, overrides) => {
  test('is listed under its real name as not downloaded', async () => {
    const { syncDirectory } = createFixture(overrides);

    const files = await syncDirectory.listFiles();

    expect(files).toMatchObject([{ name: 'Tour.cuelight.json', isDownloaded: false }]);
  });

  test('starts to download when listed', async () => {
    const { nativeModule, syncDirectory } = createFixture(overrides);

    await syncDirectory.listFiles();

    expect(nativeModule.startDownload.mock.calls).toEqual([['Tour.cuelight.json']]);
  });
});

test("listFiles does not report a placeholder's own size", async () => {
  const { syncDirectory } = createFixture({ name: '.Tour.cuelight.json.icloud' });

  expect(await syncDirectory.listFiles()).toMatchObject([{ sizeBytes: null }]);
});

test.each([
  ['Tour.cuelight.json', false],
  ['.Tour.cuelight.json.icloud', true],
])('without an upload status, %p is listed with isUploaded %p', async (name, isUploaded) => {
  const { syncDirectory } = createFixture({ name, isUploaded: false });

  expect(await syncDirectory.listFiles()).toMatchObject([{ isUploaded }]);
});

test('listFiles succeeds when a download fails to start', async () => {
  const { nativeModule, syncDirectory } = createFixture({ isUpToDate: false });
  nativeModule.startDownload.mockRejectedValue(new Error('offline'));

  expect(await syncDirectory.listFiles()).toHaveLength(1);
});

test('listFiles marks a conflict version', async () => {
  const { syncDirectory } = createFixture({ conflictVersionId: '7' });

  expect(await syncDirectory.listFiles()).toMatchObject([{ isConflictVersion: true }]);
});

test.each([
  [null, 'current version of Tour.cuelight.json'],
  ['7', 'version 7 of Tour.cuelight.json'],
])(
  'readFile reads the entry with conflictVersionId %p',
  async (conflictVersionId, expectedText) => {
    const { syncDirectory } = createFixture({ conflictVersionId });
    const [file] = await syncDirectory.listFiles();

    expect(await syncDirectory.readFile(file.id)).toBe(expectedText);
  },
);

test('replaceFile writes to the listed file', async () => {
  const { nativeModule, syncDirectory } = createFixture();
  const [file] = await syncDirectory.listFiles();

  await syncDirectory.replaceFile(file.id, '{}');

  expect(nativeModule.replaceFile).toHaveBeenCalledWith('Tour.cuelight.json', '{}');
});

test('replaceFile refuses a conflict version', async () => {
  const { syncDirectory } = createFixture({ conflictVersionId: '7' });
  const [file] = await syncDirectory.listFiles();

  await expect(syncDirectory.replaceFile(file.id, '{}')).rejects.toThrow('read-only');
});

test('removeConflictVersion removes the listed version', async () => {
  const { nativeModule, syncDirectory } = createFixture({ conflictVersionId: '7' });
  const [file] = await syncDirectory.listFiles();

  await syncDirectory.removeConflictVersion(file.id);

  expect(nativeModule.removeConflictVersion).toHaveBeenCalledWith('Tour.cuelight.json', '7');
});

test("removeConflictVersion refuses a file's current version", async () => {
  const { syncDirectory } = createFixture();
  const [file] = await syncDirectory.listFiles();

  await expect(syncDirectory.removeConflictVersion(file.id)).rejects.toThrow('not a conflict');
});
