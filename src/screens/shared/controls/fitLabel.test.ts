import { fitLabel } from './fitLabel';

test('fitLabel keeps the maximum size for a label that fits', () => {
  expect(fitLabel('Play', { width: 180, height: 30 }, 22).fontSize).toBe(22);
});

test('fitLabel wraps between words before it shrinks', () => {
  expect(fitLabel('House lights', { width: 60, height: 42 }, 17)).toEqual({
    fontSize: 17,
    lineCount: 2,
  });
});

test('fitLabel shrinks a long word before it breaks it', () => {
  expect(fitLabel('Shimmer', { width: 60, height: 100 }, 17).fontSize).toBe(13);
});

test('fitLabel uses every line at its minimum size for a label that cannot fit', () => {
  expect(fitLabel('Supercalifragilisticexpi', { width: 50, height: 60 }, 12)).toEqual({
    fontSize: 9,
    lineCount: 5,
  });
});

test('fitLabel rotates a word that is too wide for a tall box', () => {
  expect(fitLabel('Backing', { width: 25, height: 60 }, 12)).toEqual({
    fontSize: 12,
    lineCount: 1,
    rotatedBox: { width: 25, height: 60 },
  });
});
