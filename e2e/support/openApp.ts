import type { Page } from '@playwright/test';

import type { ProjectContent } from '@/src/project/types';
import { type Settings, SETTINGS_STORAGE_KEY } from '@/src/settings/settingsStore';
import { SAFE_AREA_INSETS, WINDOW_SIZES, type WindowSizeName } from '@/test/windowSizes';

export interface OpenAppOptions {
  path?: string;
  size?: WindowSizeName;
  projects?: ProjectContent[];
  settings?: Partial<Settings>;
  /**
   * Options of the dev entry point. Without `bridgePort` or `connection`, the app gets a connected
   * fake transport, so it never opens a socket to a bridge that the test did not start.
   */
  previewOptions?: Record<string, string | number>;
}

/** Launches the app as a fresh install. Its data then survives `page.reload()`. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const {
    path = '/',
    size = 'tablet',
    projects = [],
    settings = {},
    previewOptions = {},
  } = options;
  await page.setViewportSize(WINDOW_SIZES[size]);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[size] });

  await page.addInitScript(
    (seed) => {
      window.previewProjects = JSON.parse(seed.projectsJson);
      if (localStorage.getItem(seed.settingsKey) === null)
        localStorage.setItem(seed.settingsKey, seed.settingsJson);
    },
    {
      projectsJson: JSON.stringify(projects),
      settingsKey: SETTINGS_STORAGE_KEY,
      settingsJson: JSON.stringify(settings),
    },
  );

  const url = new URL(path, process.env.PREVIEW_URL);
  if (!('bridgePort' in previewOptions)) url.searchParams.set('connection', 'connected');
  Object.entries(previewOptions).forEach(([name, value]) =>
    url.searchParams.set(name, String(value)),
  );
  await page.goto(url.href);
  await page.getByRole('button').first().waitFor();
}
