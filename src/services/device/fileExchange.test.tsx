// A .tsx test runs under jest-expo, which gives expo-file-system an in-memory disk.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileExchange } from './fileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeFile(name: string, text: string): string {
  const file = new File(Paths.document, name);
  file.write(text);
  return file.uri;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('pickFile returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFile()).toBeNull();
});

test("pickFile uses the picker's name rather than the URI's last segment", async () => {
  const asset = { uri: writeFile('1042', 'a,b'), name: 'Setlist.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await fileExchange.pickFile()).toMatchObject({ name: 'Setlist.csv', sizeBytes: 3 });
});

test("openFile gives the file's bytes", async () => {
  const file = await fileExchange.openFile(writeFile('Winter Tour.cuelight.json', '{}'));

  expect([...(await file.readBytes())]).toEqual([0x7b, 0x7d]);
});

test('openFile rejects a missing file', async () => {
  await expect(fileExchange.openFile('file:///missing.json')).rejects.toThrow('No readable file');
});

test.each(['Tour.cuelight.json', '100% Live #2.cuelight.json', 'Tournée 冬.cuelight.json'])(
  'shareFile keeps the name %p',
  async (fileName) => {
    await fileExchange.shareFile(fileName, '{}');

    expect(getSharedFile().name).toBe(fileName);
  },
);

test('shareFile escapes square brackets in the URI', async () => {
  await fileExchange.shareFile('Tour [2027].cuelight.json', '{}');

  expect(getSharedFile().uri).toContain('/Tour%20%5B2027%5D.cuelight.json');
});

test('shareFile replaces an earlier export of the same name', async () => {
  await fileExchange.shareFile('Tour.cuelight.json', '{"cues":[]}');

  await fileExchange.shareFile('Tour.cuelight.json', '{}');

  expect(await getSharedFile().text()).toBe('{}');
});
