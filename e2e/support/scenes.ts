import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { WindowSizeName } from '@/test/windowSizes';

import { openApp, type OpenAppOptions } from './openApp';
import { createTouchScreen, type TouchScreen } from './touchScreen';

export interface SceneContext {
  page: Page;
  touchScreen: TouchScreen;
  /** Launches the app at the size and in the theme that is being captured. */
  openApp: (options?: Omit<OpenAppOptions, 'size'>) => Promise<void>;
  size: WindowSizeName;
  isTablet: boolean;
}

/** One screen, sheet, dialog or state, for the screenshots and the accessibility check. */
export interface Scene {
  name: string;
  /** Resolves once the state is on screen. */
  show: (context: SceneContext) => Promise<void>;
}

export type SceneTheme = 'stage' | 'light';

/** Returns the `scenes` export of every `*Scenes.ts` file in e2e/scenes/. */
export function listScenes(): Scene[] {
  const sceneDirectory = path.join(__dirname, '../scenes');
  const loadModule = createRequire(__filename);
  return readdirSync(sceneDirectory)
    .filter((fileName) => fileName.endsWith('Scenes.ts'))
    .flatMap((fileName) => loadModule(path.join(sceneDirectory, fileName)).scenes);
}

export async function showScene(page: Page, scene: Scene, size: WindowSizeName, theme: SceneTheme) {
  await page.emulateMedia({
    reducedMotion: 'reduce',
    colorScheme: theme === 'stage' ? 'dark' : 'light',
  });
  await scene.show({
    page,
    touchScreen: await createTouchScreen(page),
    openApp: (options) =>
      openApp(page, { ...options, size, settings: { theme, ...options?.settings } }),
    size,
    isTablet: size.startsWith('tablet'),
  });
  // Layout measurements reach the screen one frame after the content does.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
