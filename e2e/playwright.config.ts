import { defineConfig } from '@playwright/test';

import { BROWSER_LAUNCH_OPTIONS } from './support/browser';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: './output/results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    hasTouch: true,
    launchOptions: BROWSER_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
