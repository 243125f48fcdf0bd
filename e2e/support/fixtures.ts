import { test as baseTest, expect } from '@playwright/test';

import { type BridgeProcess, startBridgeProcess } from '@/bridge/test/startBridgeProcess';

import { createTouchScreen, type TouchScreen } from './touchScreen';

// Chromium logs each attempt to reach a bridge that a test has stopped, and a development build of
// Reanimated reports the Reduce Motion setting that scenes turn on.
const EXPECTED_MESSAGE = /^WebSocket connection to .* failed|^\[Reanimated\] Reduced motion/;

interface Fixtures {
  /** A real bridge process on loopback. Pass its port to `openApp` as `bridgePort`. */
  bridge: BridgeProcess;
  touchScreen: TouchScreen;
  /** Every test fails if this is not empty at its end. */
  consoleProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires the first parameter to be a destructuring pattern.
  async bridge({}, provideFixture) {
    const bridge = await startBridgeProcess();
    await provideFixture(bridge);
    await bridge.stop();
  },

  async touchScreen({ page }, provideFixture) {
    await provideFixture(await createTouchScreen(page));
  },

  consoleProblems: [
    async ({ page }, provideFixture) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !EXPECTED_MESSAGE.test(message.text())) problems.push(message.text());
      });
      await provideFixture(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
