import {
  clampScrollOffset,
  getAutoscrollVelocity,
  getDropIndex,
  getEdgeDepth,
  getRowShift,
} from './dragGeometry';

const geometry = { rowHeight: 50, rowCount: 500, viewportHeight: 500 };

test.each([
  ['less than half a row from its start', { startTop: 100, top: 124 }, 0, 2],
  ['more than half a row from its start', { startTop: 100, top: 126 }, 0, 3],
  ['in a scrolled list', { startTop: 100, top: 100 }, 5000, 102],
  ['above the viewport', { startTop: 100, top: -300 }, 5000, 100],
  ['below the viewport', { startTop: 100, top: 900 }, 5000, 109],
  ['unmoved and mostly hidden', { startTop: 490, top: 490 }, 10, 10],
])('getDropIndex for a row %s', (_name, position, scrollOffset, expectedIndex) => {
  expect(getDropIndex(geometry, position, scrollOffset)).toBe(expectedIndex);
});

test('getDropIndex stops at the last row of a short list', () => {
  expect(getDropIndex({ ...geometry, rowCount: 3 }, { startTop: 0, top: 400 }, 0)).toBe(2);
});

test.each([
  [{ startTop: 200, top: 300 }, 0],
  [{ startTop: 200, top: 25 }, -0.5],
  [{ startTop: 200, top: 900 }, 1],
  [{ startTop: 0, top: 0 }, 0],
  [{ startTop: 450, top: 440 }, 0],
])('getEdgeDepth at %j is %d', (position, expectedDepth) => {
  expect(getEdgeDepth(geometry, position)).toBe(expectedDepth);
});

test.each([
  [0, 0.3],
  [700, 0.6],
  [60_000, 4],
])('getAutoscrollVelocity after %i ms at the edge is %d', (edgeDurationMs, expectedVelocity) => {
  expect(getAutoscrollVelocity(50, 1, edgeDurationMs)).toBe(expectedVelocity);
});

test('clampScrollOffset stops at the last row', () => {
  expect(clampScrollOffset(geometry, 99_999)).toBe(24_500);
});

test.each([
  [1, 3, [0, 0, -1, -1, 0]],
  [3, 1, [0, 1, 1, 0, 0]],
])('getRowShift opens a gap for a drag from %i to %i', (fromIndex, dropIndex, expectedShifts) => {
  expect([0, 1, 2, 3, 4].map((index) => getRowShift(index, fromIndex, dropIndex))).toEqual(
    expectedShifts,
  );
});
