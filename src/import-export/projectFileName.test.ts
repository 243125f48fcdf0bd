import { getProjectFileName } from './projectFileName';

test.each([
  ['Winter Tour', 'Winter Tour.cuelight.json'],
  ['Été 東京 🎹', 'Été 東京 🎹.cuelight.json'],
  ['AC/DC: "Live"?', 'AC DC Live.cuelight.json'],
  ['100% Set #2', '100 Set 2.cuelight.json'],
  ['../../Tour', 'Tour.cuelight.json'],
  ['Act 1\nAct 2...', 'Act 1 Act 2.cuelight.json'],
  ['Tour\udc00Live\ud83c', 'Tour Live.cuelight.json'],
  ['Aux', 'Aux show.cuelight.json'],
  ['???', 'Show.cuelight.json'],
])('getProjectFileName(%j) is %j', (projectName, expectedFileName) => {
  expect(getProjectFileName(projectName)).toBe(expectedFileName);
});

test('getProjectFileName fits the longest project name in 255 bytes', () => {
  expect(Buffer.byteLength(getProjectFileName('🎹'.repeat(80)))).toBeLessThanOrEqual(255);
});
