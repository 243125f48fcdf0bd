// Plain data, shared by the app and the bridge window.

export const STAGE_COLORS = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceRaised: '#2C2C2E',
  border: '#38383A',
  textPrimary: '#FFFFFF',
  textMuted: '#98989F',
  tint: '#409CFF',
  tintFill: '#0071E3',
  onTintFill: '#FFFFFF',
  success: '#30D158',
  warning: '#FF9F0A',
  danger: '#FF6961',
  /** A grouped list or a menu on top of `surface`. */
  card: '#2C2C2E',
  /** The track of a stepper, a switch or a segmented control on a card. */
  inputFill: '#3A3A3C',
  /** The hairline between rows. It is translucent, so it shows on every background. */
  separator: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof STAGE_COLORS;
export type ColorName = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  background: '#FFFFFF',
  surface: '#F2F2F7',
  surfaceRaised: '#E5E5EA',
  border: '#C6C6C8',
  textPrimary: '#000000',
  textMuted: '#636368',
  tint: '#0060CC',
  tintFill: '#0071E3',
  onTintFill: '#FFFFFF',
  success: '#1B7031',
  warning: '#A34900',
  danger: '#C70014',
  card: '#FFFFFF',
  inputFill: '#E5E5EA',
  separator: 'rgba(0, 0, 0, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.35)',
};

export const CONTROL_COLORS = {
  blue: '#0A84FF',
  cyan: '#64D2FF',
  teal: '#00C7BE',
  green: '#30D158',
  yellow: '#FFD60A',
  orange: '#FF9F0A',
  red: '#FF453A',
  pink: '#FF6482',
  purple: '#BF5AF2',
  indigo: '#7D7AFF',
} as const;

export const RADII = { control: 16, compactControl: 12, section: 10, menu: 20, sheet: 24 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_MS = 220;
