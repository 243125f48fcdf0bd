import { appendNameSuffix } from './projectName';

test.each([
  ['keeps a short name whole', 'Tour', ' copy', 'Tour copy'],
  [
    'shortens a long name',
    'a'.repeat(80),
    ' (conflicted copy)',
    `${'a'.repeat(62)} (conflicted copy)`,
  ],
  ['counts code points', '🎹'.repeat(80), ' copy', `${'🎹'.repeat(75)} copy`],
  ['leaves no double space', `${'a'.repeat(74)} bcdef`, ' copy', `${'a'.repeat(74)} copy`],
])('appendNameSuffix %s', (_description, name, suffix, expectedName) => {
  expect(appendNameSuffix(name, suffix)).toBe(expectedName);
});
