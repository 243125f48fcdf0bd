/** In points: an 11-inch tablet and a 6.1-inch phone, in both orientations. */
export const WINDOW_SIZES = {
  tablet: { width: 1194, height: 834 },
  tabletPortrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;

export const SAFE_AREA_INSETS = {
  tablet: { top: 24, right: 0, bottom: 20, left: 0 },
  tabletPortrait: { top: 24, right: 0, bottom: 20, left: 0 },
  phone: { top: 47, right: 0, bottom: 34, left: 0 },
  phoneLandscape: { top: 0, right: 47, bottom: 21, left: 47 },
};
