import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices, useSettingsStore } from '@/src/runtime/appContext';
import { LIGHT_THEME, STAGE_THEME, ThemeContext } from '@/src/theme/useTheme';

const NATIVE_COLOR_SCHEMES = { stage: 'dark', light: 'light', system: 'unspecified' } as const;

/** Applies the theme setting to the app, the navigator, the root view and the system's own UI. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useServices();
  const themeName = useSettingsStore((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const isLight = themeName === 'light' || (themeName === 'system' && systemScheme === 'light');
  const theme = isLight ? LIGHT_THEME : STAGE_THEME;
  const barContentStyle = isLight ? 'dark' : 'light';

  // Otherwise a device in light mode opens a white share sheet or file picker on a dark stage.
  useEffect(() => {
    setNativeColorScheme(NATIVE_COLOR_SCHEMES[themeName]);
  }, [setNativeColorScheme, themeName]);

  // The root view shows at the corners while the device rotates.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={isLight ? DefaultTheme : DarkTheme}>
        <StatusBar style={barContentStyle} />
        <NavigationBar style={barContentStyle} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
