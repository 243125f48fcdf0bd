import { createMemoryStorage } from '@/test/fakeDevice';

import { createPickedSyncDirectory } from './pickedSyncDirectory';

const DRIVE_TREE_URI = 'content://com.example.drive/tree/shows';
const LOCAL_TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3AShows';
const DOCUMENT = {
  uri: 'content://com.example.drive/document/1',
  name: 'Tour.cuelight.json',
  isDirectory: false,
  sizeBytes: 2,
  modifiedAtMs: null,
};

async function createFixture(treeUri: string | null = DRIVE_TREE_URI) {
  const nativeModule = {
    describeTree: jest.fn(async () => ({ directoryName: 'Shows', providerName: 'Drive' })),
    listDocuments: jest.fn(async () => ({ documents: [DOCUMENT], isLoading: false })),
    createDocument: async () => DOCUMENT.uri,
    readDocument: jest.fn(async () => '{}'),
    writeDocument: jest.fn(async () => {}),
    deleteDocument: jest.fn(async () => {}),
  };
  const pickTreeUri = jest.fn(async () => treeUri);
  const options = { nativeModule, pickTreeUri, keyValueStorage: createMemoryStorage() };
  const syncDirectory = createPickedSyncDirectory(options);
  await syncDirectory.pickDirectory?.();
  return { ...options, syncDirectory };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [DRIVE_TREE_URI, 'Shows (Drive)'],
  [LOCAL_TREE_URI, 'Shows (this device only)'],
  [null, null],
])('getLocationName after picking %p returns %p', async (treeUri, expectedName) => {
  const { syncDirectory } = await createFixture(treeUri);

  expect(await syncDirectory.getLocationName()).toBe(expectedName);
});

test('getLocationName returns null after the permission is revoked', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.describeTree.mockRejectedValue(new Error('SecurityException'));

  expect(await syncDirectory.getLocationName()).toBeNull();
});

test('the picked directory survives a restart', async () => {
  const fixture = await createFixture();

  const restartedDirectory = createPickedSyncDirectory(fixture);

  expect(await restartedDirectory.getLocationName()).toBe('Shows (Drive)');
});

test('cancelling the picker keeps the previous directory', async () => {
  const { pickTreeUri, syncDirectory } = await createFixture();
  pickTreeUri.mockResolvedValue(null);

  await syncDirectory.pickDirectory?.();

  expect(await syncDirectory.getLocationName()).toBe('Shows (Drive)');
});

test('listFiles rejects until a directory is picked', async () => {
  const { syncDirectory } = await createFixture(null);

  await expect(syncDirectory.listFiles()).rejects.toThrow('No sync directory');
});

test('listFiles omits subdirectories', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  const documents = [{ ...DOCUMENT, isDirectory: true }];
  nativeModule.listDocuments.mockResolvedValue({ documents, isLoading: false });

  expect(await syncDirectory.listFiles()).toEqual([]);
});

test('listFiles waits while the provider is loading', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.listDocuments.mockResolvedValueOnce({ documents: [], isLoading: true });

  const [files] = await Promise.all([syncDirectory.listFiles(), jest.runAllTimersAsync()]);

  expect(files).toMatchObject([{ id: DOCUMENT.uri, name: 'Tour.cuelight.json' }]);
});

test('listFiles rejects if the provider never finishes loading', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.listDocuments.mockResolvedValue({ documents: [], isLoading: true });

  const listing = Promise.all([syncDirectory.listFiles(), jest.runAllTimersAsync()]);

  await expect(listing).rejects.toThrow('still loading after 20 listings');
});

test('replaceFile writes in a truncating mode', async () => {
  const { nativeModule, syncDirectory } = await createFixture();

  await syncDirectory.replaceFile(DOCUMENT.uri, '{}');

  expect(nativeModule.writeDocument.mock.calls).toEqual([[DOCUMENT.uri, '{}', 'wt']]);
});

test('replaceFile uses mode "rwt" if the provider refuses "wt"', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.writeDocument.mockRejectedValueOnce(new Error('Unsupported mode: wt'));

  await syncDirectory.replaceFile(DOCUMENT.uri, '{}');

  expect(nativeModule.writeDocument).toHaveBeenLastCalledWith(DOCUMENT.uri, '{}', 'rwt');
});

test('replaceFile rejects if the provider leaves old trailing bytes', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.readDocument.mockResolvedValue('{}"cues":[]}');

  const replacement = Promise.all([
    syncDirectory.replaceFile(DOCUMENT.uri, '{}'),
    jest.runAllTimersAsync(),
  ]);

  await expect(replacement).rejects.toThrow('differs');
});

test('createFile keeps a document whose provider stores the write late', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.readDocument.mockResolvedValueOnce('');

  await Promise.all([syncDirectory.createFile(DOCUMENT.name, '{}'), jest.runAllTimersAsync()]);

  expect(nativeModule.deleteDocument).not.toHaveBeenCalled();
});

test('createFile deletes the new document if writing it fails', async () => {
  const { nativeModule, syncDirectory } = await createFixture();
  nativeModule.writeDocument.mockRejectedValue(new Error('No space left'));

  await expect(syncDirectory.createFile(DOCUMENT.name, '{}')).rejects.toThrow('No space left');

  expect(nativeModule.deleteDocument).toHaveBeenCalledWith(DOCUMENT.uri);
});
