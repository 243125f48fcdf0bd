import { getMenuPosition } from './menuPosition';

const bounds = { x: 10, y: 10, width: 380, height: 780 };
const menu = { width: 250, height: 200 };

test.each([
  ['under its anchor', { x: 340, y: 100 }, { left: 134, top: 148 }],
  ['above an anchor near the bottom edge', { x: 340, y: 700 }, { left: 134, top: 496 }],
  ['inside the left edge', { x: 16, y: 100 }, { left: 10, top: 148 }],
])('getMenuPosition puts the menu %s', (_description, anchorOrigin, expectedPosition) => {
  const anchor = { ...anchorOrigin, width: 44, height: 44 };

  expect(getMenuPosition(anchor, menu, bounds)).toEqual(expectedPosition);
});
