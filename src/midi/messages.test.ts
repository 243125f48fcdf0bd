import {
  decodeAddressValue,
  encodeAddressValue,
  encodeControlChange,
  encodeNoteOff,
  encodeNoteOn,
  encodeProgramChange,
} from './messages';

test('encodeControlChange puts the channel in the status byte', () => {
  expect(encodeControlChange(3, 64, 127)).toEqual([0xb2, 0x40, 0x7f]);
});

test('encodeNoteOn reaches channel 16', () => {
  expect(encodeNoteOn(16, 60, 100)).toEqual([0x9f, 60, 100]);
});

test('encodeNoteOff has velocity 0', () => {
  expect(encodeNoteOff(1, 60)).toEqual([0x80, 60, 0]);
});

test('encodeProgramChange has two bytes', () => {
  expect(encodeProgramChange(1, 5)).toEqual([0xc0, 5]);
});

describe.each([
  ['cc', 0, [0xb1, 60, 0]],
  ['cc', 90, [0xb1, 60, 90]],
  ['note', 90, [0x91, 60, 90]],
  ['note', 0, [0x81, 60, 0]],
])('%s with value %i', (msgType, value, message) => {
  const address = { msgType, channel: 2, number: 60 };

  test('encodeAddressValue returns its bytes', () => {
    expect(encodeAddressValue(address, value)).toEqual(message);
  });

  test('decodeAddressValue reads its bytes', () => {
    expect(decodeAddressValue(message)).toEqual({ address, value });
  });
});

test('decodeAddressValue reads a Note Off with a release velocity as 0', () => {
  expect(decodeAddressValue([0x80, 60, 64]).value).toBe(0);
});

test('decodeAddressValue returns null for a Program Change', () => {
  expect(decodeAddressValue([0xc0, 5])).toBeNull();
});
