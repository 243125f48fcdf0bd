import { formatMusicalKey } from './musicalKeys';

test.each([
  ['Bb major', 'B♭ major'],
  ['F# minor', 'F♯ minor'],
  ['B minor', 'B minor'],
])('formatMusicalKey shows "%s" as "%s"', (key, expectedText) => {
  expect(formatMusicalKey(key)).toBe(expectedText);
});
