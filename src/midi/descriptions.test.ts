import { describeMessage, formatHexBytes, formatNoteName } from './descriptions';

test('formatHexBytes pads each byte to two upper-case digits', () => {
  expect(formatHexBytes([0xb2, 0x0a, 0])).toBe('B2 0A 00');
});

test.each([
  [0, 'C-1'],
  [60, 'C4'],
  [70, 'B♭4'],
  [127, 'G9'],
])('formatNoteName names note %i "%s"', (number, expectedName) => {
  expect(formatNoteName(number)).toBe(expectedName);
});

test.each([
  [[0xb2, 64, 127], 'CC 64 = 127 · Ch 3'],
  [[0x90, 60, 127], 'Note 60 on, velocity 127 · Ch 1'],
  [[0x90, 60, 0], 'Note 60 off · Ch 1'],
  [[0x80, 60, 0], 'Note 60 off · Ch 1'],
  [[0xc0, 11], 'Program 12 · Ch 1'],
])('describeMessage describes %j as "%s"', (message, expectedDescription) => {
  expect(describeMessage(message, 1)).toBe(expectedDescription);
});

test('describeMessage follows 0-based program numbering', () => {
  expect(describeMessage([0xc0, 11], 0)).toBe('Program 11 · Ch 1');
});
