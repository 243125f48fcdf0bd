import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createFakeTransport } from '@/dev/fakeTransport';
import { seedPairedBridge } from '@/dev/seedPairedBridge';
import { seedProjects } from '@/dev/seedProjects';
import type { ProjectContent } from '@/src/project/types';
import { ServicesContext } from '@/src/runtime/appContext';
import { type Settings, SETTINGS_STORAGE_KEY } from '@/src/settings/settingsStore';
import { DEFAULT_DATABASE_FILE_NAME } from '@/src/storage/openStorage';

import { createFakeNetworkMonitor } from './fakeDevice';
import { createFakeFileExchange } from './fakeFileExchange';
import { createFakeSyncFolder } from './fakeSyncFolder';
import { createStorageServices } from './storageFixture';
import { WINDOW_SIZES, type WindowSizeName } from './windowSizes';

// Loading the routes here keeps a cold Babel cache out of the first test's timeout.
export const routeContext = getMockContext('./app');
routeContext.keys().forEach(routeContext);

export function createTestServices() {
  return {
    ...createStorageServices(),
    transports: { wifiBridge: createFakeTransport('wifiBridge'), usb: createFakeTransport('usb') },
    syncDirectory: createFakeSyncFolder(),
    fileExchange: createFakeFileExchange(),
    networkMonitor: createFakeNetworkMonitor(),
    setNativeColorScheme: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
  };
}

interface RenderAppOptions {
  url?: string;
  size?: WindowSizeName;
  projects?: ProjectContent[];
  settings?: Partial<Settings>;
  /** Saves the dev bridge as the last endpoint, so the app connects to it at launch. */
  isPaired?: boolean;
  services?: ReturnType<typeof createTestServices>;
}

/** Launches the whole app on fake services and a real SQLite. It turns on Jest's fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', size = 'tablet', services = createTestServices() } = options;
  const windowSize = { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window: windowSize, screen: windowSize });
  await seedServices(services, options);

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);

  return {
    services,
    /** Ends the app as the OS does, then launches it at `restartUrl` with the same saved data. */
    async restartApp(restartUrl = url) {
      act(() => services.appLifecycle.setActive(false));
      await advanceTime(0);
      screen.unmount();
      await jest.advanceTimersByTimeAsync(0);
      await renderApp({ url: restartUrl, size, services });
    },
  };
}

/** Advances the fake timers, lets promises settle, and lays out the views that have appeared. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each stage of a launch (settings, database, project) starts after the previous one renders.
  for (let stageIndex = 0; stageIndex < 4; stageIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
  layOutMeasuredViews();
}

const laidOutViews = new WeakSet();

/** Jest has no layout engine, so each view whose test id ends in "-area" gets the window's size. */
function layOutMeasuredViews() {
  const { width, height } = Dimensions.get('window');
  for (const view of screen.queryAllByTestId(/-area$/, { includeHiddenElements: true })) {
    if (laidOutViews.has(view)) continue;
    laidOutViews.add(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  }
}

async function seedServices(
  services: ReturnType<typeof createTestServices>,
  { projects, settings, isPaired }: RenderAppOptions,
) {
  if (settings)
    await services.keyValueStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  if (!projects && !isPaired) return;
  const database = await services.openDatabase(DEFAULT_DATABASE_FILE_NAME);
  await seedProjects(database, projects ?? []);
  if (isPaired) await seedPairedBridge(database);
  await database.closeAsync();
}
