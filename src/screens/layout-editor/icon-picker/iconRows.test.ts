import { listIconRows, searchIconNames } from './iconRows';

const names = ['animation-play', 'guitar-acoustic', 'guitar-electric', 'play'] as const;

test.each([
  ['play', ['play', 'animation-play']],
  [' Electric  GUITAR ', ['guitar-electric']],
  ['guitar-ac', ['guitar-acoustic']],
  ['.*', []],
])('searchIconNames for "%s" gives %j', (query, expectedNames) => {
  expect(searchIconNames(names, query)).toEqual(expectedNames);
});

test('listIconRows splits a group into rows under its heading', () => {
  expect(listIconRows([{ title: 'Music', names }], 3)).toEqual([
    { type: 'heading', title: 'Music' },
    { type: 'icons', names: ['animation-play', 'guitar-acoustic', 'guitar-electric'] },
    { type: 'icons', names: ['play'] },
  ]);
});
