import { getPerformLayout, isBarCompact } from './performLayout';

const split = { isSplit: true, isShort: false };

test.each([
  ['a tablet in landscape', 'wide', 1194, split, true],
  ['a tablet in portrait', 'narrow', 834, split, true],
  ['a tablet in portrait without its sidebar', 'wide', 834, split, false],
  ['a phone in portrait', 'narrow', 390, { isSplit: false, isShort: false }, false],
  ['a phone in landscape', 'short', 844, { isSplit: false, isShort: true }, false],
])(
  '%s has the %s layout',
  (_device, expectedLayout, windowWidth, windowLayout, isSidebarVisible) => {
    expect(getPerformLayout(windowWidth, windowLayout, isSidebarVisible)).toBe(expectedLayout);
  },
);

test.each([
  ['narrow', 375, true],
  ['narrow', 390, false],
  ['short', 667, true],
  ['short', 844, false],
] as const)('isBarCompact for the %s layout at %i pt is %s', (layout, windowWidth, expected) => {
  expect(isBarCompact(layout, windowWidth)).toBe(expected);
});
