import { appendTapTime, getTappedTempo } from './tapTempo';

test.each([
  ['one tap', [0], null],
  ['even taps', [0, 500, 1000], 120],
  ['uneven taps', [0, 480, 1030, 1500], 120],
  ['taps after a pause', [0, 500, 5000, 6000], 60],
  ['eight taps after slower ones', [0, 2000, 2500, 3000, 3500, 4000, 4500, 5000, 5500], 120],
  ['taps above the highest tempo', [0, 50], 300],
])('%s at %j ms give %j', (_name, tapTimesMs, expectedTempo) => {
  expect(getTappedTempo(tapTimesMs.reduce(appendTapTime, []))).toBe(expectedTempo);
});
