import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useCallback, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useResource } from '@/src/hooks/useResource';
import {
  AppRuntimeContext,
  BaseStoresContext,
  useBaseStores,
  useServices,
} from '@/src/runtime/appContext';
import { loadBaseStores, startAppRuntime, stopAppRuntime } from '@/src/runtime/appRuntime';
import { DatabaseErrorScreen } from '@/src/screens/errors/DatabaseErrorScreen';
import { NoticeHost } from '@/src/screens/shared/NoticeHost';
import { switchToNewDatabase } from '@/src/storage/openStorage';
import { FONT_ASSETS } from '@/src/theme/fonts';

import { RootStack } from './RootStack';
import { ThemeProvider } from './ThemeProvider';

void SplashScreen.preventAutoHideAsync();

/** Starts the app behind the splash screen: fonts and settings first, then the database. */
export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const baseStores = useResource(useCallback(() => loadBaseStores(services), [services]));

  if (baseStores.status === 'failed') throw baseStores.error;
  // After a font error the app is still usable in the system font.
  if (baseStores.status === 'loading' || (!areFontsLoaded && !fontError)) return null;
  return (
    <BaseStoresContext value={baseStores.value}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <NoticeHost>
            <RuntimeLoader />
          </NoticeHost>
        </GestureHandlerRootView>
      </ThemeProvider>
    </BaseStoresContext>
  );
}

function RuntimeLoader(): ReactElement | null {
  const services = useServices();
  const baseStores = useBaseStores();
  const startRuntime = useCallback(
    () => startAppRuntime(services, baseStores),
    [services, baseStores],
  );
  const runtime = useResource(startRuntime, stopAppRuntime);

  useEffect(() => {
    if (runtime.status !== 'loading') SplashScreen.hide();
  }, [runtime.status]);

  if (runtime.status === 'loading') return null;
  if (runtime.status === 'failed') {
    return (
      <DatabaseErrorScreen
        error={runtime.error}
        onRetry={runtime.retry}
        onCreateNewDatabase={() => switchToNewDatabase(services).then(runtime.retry)}
      />
    );
  }
  return (
    <AppRuntimeContext value={runtime.value}>
      <RootStack />
    </AppRuntimeContext>
  );
}
