// The preview's SQLite runs in a worker, so replacing `postMessage` affects every later query.
import type { Page } from '@playwright/test';

export async function failQueries(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });
}

export async function stallQueries(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
}
