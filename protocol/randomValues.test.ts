import { createPairingCode, createSecret, formatPairingCode } from './randomValues';

test.each([
  [0x00, '000000'],
  [0xff, '710655'],
])('createPairingCode has six digits when every random byte is %d', (byte, expected) => {
  expect(createPairingCode((byteCount) => new Uint8Array(byteCount).fill(byte))).toBe(expected);
});

test('createSecret encodes 32 random bytes as hex', () => {
  expect(createSecret((byteCount) => new Uint8Array(byteCount).fill(0xab))).toBe('ab'.repeat(32));
});

test('formatPairingCode groups the digits in threes', () => {
  expect(formatPairingCode('482193')).toBe('482 193');
});
