import { countCodePoints, formatCount, parseDecimal, truncateCodePoints } from './text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🎹')).toBe(2);
});

test('truncateCodePoints does not split a surrogate pair', () => {
  expect(truncateCodePoints('🎹🎸🥁', 2)).toBe('🎹🎸');
});

test.each([
  [0, '0 cues'],
  [1, '1 cue'],
  [2000, '2,000 cues'],
])('formatCount formats %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'cue')).toBe(expectedText);
});

test.each([
  ['120', 120],
  [' 120.5 ', 120.5],
  ['120,5', 120.5],
  ['-3', -3],
  ['', null],
  ['fast', null],
  ['0x10', null],
  ['1,2,3', null],
])('parseDecimal reads "%s" as %p', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test('parseDecimal rejects a very long run of digits that ends in a letter', () => {
  expect(parseDecimal(`${'1'.repeat(1_000_000)}x`)).toBeNull();
});
