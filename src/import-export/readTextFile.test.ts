import { createTestFile } from '@/test/fakeFileExchange';

import { TextEncodingError } from './ImportError';
import { readTextFile } from './readTextFile';

const MAX_BYTES = 64 * 1024 * 1024;

test('readTextFile removes a byte-order mark', async () => {
  await expect(readTextFile(createTestFile('a.txt', '\uFEFFCafé'), MAX_BYTES)).resolves.toBe(
    'Café',
  );
});

test.each([
  ['Latin-1', Uint8Array.of(0x43, 0x61, 0x66, 0xe9)],
  ['UTF-16', Uint8Array.of(0xff, 0xfe, 0x43, 0x00)],
])('readTextFile rejects %s', async (_encoding, bytes) => {
  await expect(readTextFile(createTestFile('a.txt', bytes), MAX_BYTES)).rejects.toThrow(
    TextEncodingError,
  );
});

test('readTextFile rejects a file above maxBytes without reading it', async () => {
  const file = { name: 'a.txt', sizeBytes: MAX_BYTES + 1, readBytes: jest.fn() };

  await expect(readTextFile(file, MAX_BYTES)).rejects.toThrow('larger than the 64 MB limit');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('readTextFile says what to do after a failed read', async () => {
  const file = { name: 'a.txt', sizeBytes: 1, readBytes: () => Promise.reject(new Error('EIO')) };

  await expect(readTextFile(file, MAX_BYTES)).rejects.toThrow('Save it to this device');
});
