import { getControlFrame, getGridMetrics } from './gridMetrics';

const gridSize = { gridCols: 8, gridRows: 6 };

test('a control spans the gaps between its cells', () => {
  const metrics = getGridMetrics({ width: 792, height: 592 }, gridSize);

  expect(getControlFrame({ col: 6, row: 4, w: 2, h: 2 }, metrics)).toEqual({
    left: 600,
    top: 400,
    width: 192,
    height: 192,
    borderRadius: 16,
  });
});

test('a phone-sized grid has a 4 pt gap', () => {
  expect(getGridMetrics({ width: 374, height: 548 }, gridSize).gap).toBe(4);
});
