// `npm run screenshots` writes every scene, at every size and in both themes, to e2e/output/.
import path from 'node:path';

import { WINDOW_SIZES, type WindowSizeName } from '@/test/windowSizes';

import { test } from './support/fixtures';
import { listScenes, showScene } from './support/scenes';

for (const scene of listScenes()) {
  for (const size of Object.keys(WINDOW_SIZES) as WindowSizeName[]) {
    for (const theme of ['stage', 'light'] as const) {
      const fileName = `${scene.name}.${size}.${theme}.png`;

      test(fileName, async ({ page }) => {
        await showScene(page, scene, size, theme);
        await page.screenshot({ path: path.join(__dirname, 'output/screenshots', fileName) });
      });
    }
  }
}
