import { decodeMidiFrame, encodeMidiFrame, isHeartbeatFrame } from './frames';

test('encodeMidiFrame keeps the three bytes of a Control Change', () => {
  expect([...encodeMidiFrame([0xb2, 0x40, 0x7f])]).toEqual([0xb2, 0x40, 0x7f]);
});

test('encodeMidiFrame pads a Program Change to three bytes', () => {
  expect([...encodeMidiFrame([0xc0, 5])]).toEqual([0xc0, 5, 0]);
});

test.each([
  ['Note Off', [0x80, 60, 0]],
  ['Note On', [0x9f, 127, 127]],
  ['Control Change', [0xb2, 64, 127]],
])('decodeMidiFrame returns a %s unchanged', (_name, bytes) => {
  expect(decodeMidiFrame(Uint8Array.from(bytes))).toEqual(bytes);
});

test('decodeMidiFrame removes the padding of a Program Change', () => {
  expect(decodeMidiFrame(Uint8Array.of(0xc0, 5, 0))).toEqual([0xc0, 5]);
});

test.each([
  ['an empty frame', []],
  ['two bytes', [0xc0, 5]],
  ['four bytes', [0x90, 60, 127, 0]],
  ['a heartbeat', [0xfe, 0, 0]],
  ['a data byte as the status', [0x10, 60, 127]],
  ['Pitch Bend', [0xe0, 0, 64]],
  ['System Exclusive', [0xf0, 1, 2]],
  ['a first data byte of 128', [0x90, 128, 1]],
  ['a second data byte of 128', [0x90, 1, 128]],
  ['a Program Change with non-zero padding', [0xc0, 5, 1]],
])('decodeMidiFrame returns null for %s', (_name, bytes) => {
  expect(decodeMidiFrame(Uint8Array.from(bytes))).toBeNull();
});

test.each([
  [[0xfe, 0, 0], true],
  [[0xfe, 0, 1], false],
  [[0xfe, 0, 0, 0], false],
  [[], false],
])('isHeartbeatFrame(%j) is %s', (bytes, expected) => {
  expect(isHeartbeatFrame(Uint8Array.from(bytes))).toBe(expected);
});
