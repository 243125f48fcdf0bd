import { createTestFile } from '@/test/fakeFileExchange';

import { readSetlistFile } from './readSetlistFile';

test.each([
  ['Windows-1252', Buffer.from('Café Noir', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffOpener', 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('Opener', 'utf16le')],
  ['an Excel workbook', Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00])],
])('readSetlistFile says how to save %s as CSV UTF-8', async (_name, bytes) => {
  await expect(readSetlistFile(createTestFile('list.csv', bytes))).rejects.toThrow('“CSV UTF-8”');
});

test('readSetlistFile refuses a file above 5 MB', async () => {
  const file = { ...createTestFile('list.csv', 'Opener'), sizeBytes: 5 * 1024 * 1024 + 1 };

  await expect(readSetlistFile(file)).rejects.toThrow('5 MB');
});

test('readSetlistFile says where a project file is imported', async () => {
  await expect(readSetlistFile(createTestFile('Tour.cuelight.json', '{}'))).rejects.toThrow(
    'list of shows',
  );
});
