import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/src/runtime/appContext';
import { LIGHT_THEME, STAGE_THEME, ThemeContext } from '@/src/theme/useTheme';

/** Applies the theme setting to the app, the navigator, the status bar and the root view. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeName = useSettingsStore((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const isLight = themeName === 'light' || (themeName === 'system' && systemScheme === 'light');
  const theme = isLight ? LIGHT_THEME : STAGE_THEME;

  // The root view shows at the corners while the device rotates.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={isLight ? DefaultTheme : DarkTheme}>
        <StatusBar style={isLight ? 'dark' : 'light'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
