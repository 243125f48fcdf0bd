import { getGridMetrics } from '@/src/screens/shared/controls/gridMetrics';
import { createTestControl } from '@/test/factories';

import { resolveDrag } from './gridDrag';

describe('on a grid of 100 pt cells', () => {
  const control = createTestControl({ col: 2, row: 2, w: 2, h: 2 });
  const layout = {
    grid: { gridCols: 8, gridRows: 6 },
    metrics: { columnPitch: 100, rowPitch: 100, gap: 0, radius: 16 },
    controls: [control],
    selectedControl: control,
  };
  const center = { x: 300, y: 300 };

  test.each([
    [
      { x: 49, y: -49 },
      { col: 2, row: 2 },
    ],
    [
      { x: 51, y: -151 },
      { col: 3, row: 0 },
    ],
    [
      { x: 900, y: 900 },
      { col: 6, row: 4 },
    ],
    [
      { x: -900, y: -900 },
      { col: 0, row: 0 },
    ],
  ])('a move by %j snaps to %j', (offset, expectedCell) => {
    expect(resolveDrag(layout, center, offset)?.rect).toEqual({ ...expectedCell, w: 2, h: 2 });
  });

  test.each([
    [
      { x: 200, y: 200 },
      { col: 3, row: 3, w: 1, h: 1 },
    ],
    [
      { x: 400, y: 200 },
      { col: 2, row: 3, w: 3, h: 1 },
    ],
    [
      { x: 200, y: 400 },
      { col: 3, row: 2, w: 1, h: 3 },
    ],
    [
      { x: 415, y: 415 },
      { col: 2, row: 2, w: 3, h: 3 },
    ],
  ])('dragging the handle at %j one cell down and right gives %j', (start, expectedRect) => {
    expect(resolveDrag(layout, start, { x: 100, y: 100 })?.rect).toEqual(expectedRect);
  });

  test.each([
    [
      { x: -900, y: -900 },
      { col: 2, row: 2, w: 1, h: 1 },
    ],
    [
      { x: 900, y: 900 },
      { col: 2, row: 2, w: 6, h: 4 },
    ],
  ])('a resize by %j stops at %j', (offset, expectedRect) => {
    expect(resolveDrag(layout, { x: 400, y: 400 }, offset)?.rect).toEqual(expectedRect);
  });

  test('a drag from the corner of an unselected control moves it', () => {
    const drag = resolveDrag(
      { ...layout, selectedControl: null },
      { x: 395, y: 395 },
      { x: 100, y: 0 },
    );

    expect(drag?.rect).toEqual({ col: 3, row: 2, w: 2, h: 2 });
  });

  test('a drag from an empty cell holds nothing', () => {
    expect(resolveDrag(layout, { x: 50, y: 50 }, { x: 250, y: 250 })).toBeNull();
  });
});

describe('for a selected 1 × 1 control on a 12 × 8 phone grid', () => {
  const grid = { gridCols: 12, gridRows: 8 };
  const control = createTestControl({ col: 0, row: 0 });
  const neighbor = createTestControl({ col: 1, row: 1 });
  // Each cell is 26 × 34 pt, with a gap of 4 pt.
  const metrics = getGridMetrics({ width: 356, height: 300 }, grid);
  const layout = { grid, metrics, controls: [control, neighbor], selectedControl: control };
  const offset = { x: 60, y: 0 };

  test('a drag from its centre moves it', () => {
    expect(resolveDrag(layout, { x: 13, y: 17 }, offset)?.rect).toEqual({
      col: 2,
      row: 0,
      w: 1,
      h: 1,
    });
  });

  test('a drag from its corner resizes it', () => {
    expect(resolveDrag(layout, { x: 26, y: 34 }, offset)?.rect).toEqual({
      col: 0,
      row: 0,
      w: 3,
      h: 1,
    });
  });

  test('a drag from the centre of a diagonal neighbour moves the neighbour', () => {
    expect(resolveDrag(layout, { x: 43, y: 55 }, offset)?.control).toBe(neighbor);
  });
});
