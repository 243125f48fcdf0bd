import { formatMusicalKey, MUSICAL_KEYS } from '../musicalKeys';
import { parseMusicalKey } from './parseMusicalKey';

test.each([
  ['Em', 'E minor'],
  ['E-', 'E minor'],
  ['Cmin', 'C minor'],
  ['C Maj.', 'C major'],
  ['Gb', 'F# major'],
  ['A#', 'Bb major'],
  ['Cb', 'B major'],
  ['Abm', 'G# minor'],
  ['f♯ minor', 'F# minor'],
  ['B-flat major', 'Bb major'],
  ['bb', 'Bb major'],
  ['Key of A', 'A major'],
  [' b ', 'B major'],
])('parseMusicalKey reads %j as %s', (text, expectedKey) => {
  expect(parseMusicalKey(text)).toBe(expectedKey);
});

test.each(['', 'H', 'E / C', 'Am7', 'Bad', 'G-A', 'A-B', 'A B'])(
  'parseMusicalKey rejects %j',
  (text) => {
    expect(parseMusicalKey(text)).toBeNull();
  },
);

test('parseMusicalKey reads each key as it is displayed', () => {
  expect(MUSICAL_KEYS.map(formatMusicalKey).map(parseMusicalKey)).toEqual(MUSICAL_KEYS);
});
