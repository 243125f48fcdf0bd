import { createContext, useContext } from 'react';

import { LIGHT_COLORS, STAGE_COLORS, type ThemeColors } from './tokens';

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

/** The token that fills the pane or sheet behind a component. */
export type BackgroundName = 'background' | 'surface';

export const STAGE_THEME: Theme = { colors: STAGE_COLORS, isDark: true };
export const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };

export const ThemeContext = createContext(STAGE_THEME);
export const BackgroundContext = createContext<BackgroundName>('background');

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the fill that sets a card or a field apart from the pane behind it. */
export function useCardColor(): string {
  const { colors } = useTheme();
  return useContext(BackgroundContext) === 'background' ? colors.surface : colors.card;
}
