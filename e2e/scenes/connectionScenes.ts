import type { Page } from '@playwright/test';

import type { Scene } from '../support/scenes';

function createScene(
  name: string,
  previewOptions: Record<string, string>,
  reachState: (page: Page) => Promise<void>,
): Scene {
  return {
    name: `connection-${name}`,
    async show({ page, openApp }) {
      await openApp({ path: '/connection', previewOptions });
      await reachState(page);
    },
  };
}

function createScriptedScene(name: string, connection: string, expectedText: string): Scene {
  return createScene(name, { connection }, (page) => page.getByText(expectedText).waitFor());
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  createScene('connected', { connection: 'disconnected' }, async (page) => {
    await page.getByRole('button', { name: 'More for Stage MacBook' }).waitFor();
    await clickButton(page, 'Send test note');
    await clickButton(page, 'Connect Stage MacBook');
    await clickButton(page, 'Send test note');
    await page.getByText('80 3C 00').waitFor();
    await page.getByText('not sent').scrollIntoViewIfNeeded();
  }),
  createScene('searching', { connection: 'nothingFound', paired: 'false' }, (page) =>
    page.getByRole('progressbar', { name: 'Searching' }).waitFor(),
  ),
  createScene('nothing-found', { connection: 'nothingFound' }, async (page) => {
    await clickButton(page, 'Cancel Stage MacBook');
    await page.getByText('No computer found yet').waitFor();
  }),
  createScriptedScene('reconnecting', 'reconnecting', 'Reconnecting…'),
  createScriptedScene('waiting-for-allow', 'waitingForAllow', '482 913'),
  createScriptedScene('pairing-denied', 'pairingDenied', 'didn’t allow pairing'),
  createScriptedScene('pair-again', 'pairAgain', 'Not paired with'),
  createScriptedScene('version-mismatch', 'bridgeOutdated', 'needs an update'),
  createScriptedScene('no-output', 'noOutput', 'has no MIDI output'),
  createScene('access-denied', { connection: 'denied', paired: 'false' }, (page) =>
    clickButton(page, 'Connect USB MIDI Interface'),
  ),
  createScene('address', {}, async (page) => {
    await clickButton(page, 'Enter an address');
    await page.getByRole('textbox', { name: 'Address' }).fill('192.168.1');
    await clickButton(page, 'Connect');
  }),
  createScene('cable-guide', {}, (page) => clickButton(page, 'How to connect by cable')),
  createScene('forget', {}, async (page) => {
    await clickButton(page, 'More for Stage MacBook');
    await page.getByRole('menuitem', { name: 'Forget' }).click();
  }),
];
