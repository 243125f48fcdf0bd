import { getFaderFraction, getFaderValue } from './faderValue';

test.each([
  [0, 127, 0, 0],
  [0, 127, 0.5, 64],
  [0, 127, 1, 127],
  [0, 127, 1.2, 127],
  [0, 127, -0.2, 0],
  [100, 20, 0.25, 80],
  [64, 64, 0.7, 64],
])('getFaderValue from %i to %i at fraction %d is %i', (min, max, fraction, expectedValue) => {
  expect(getFaderValue({ min, max }, fraction)).toBe(expectedValue);
});

test.each([
  [20, 100, 40, 0.25],
  [100, 20, 80, 0.25],
  [100, 20, 100, 0],
  [20, 100, 0, 0],
  [20, 100, 127, 1],
  [100, 20, 0, 1],
  [64, 64, 64, 0],
])('getFaderFraction from %i to %i at value %i is %d', (min, max, value, expectedFraction) => {
  expect(getFaderFraction({ min, max }, value)).toBe(expectedFraction);
});
