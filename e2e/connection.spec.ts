import type { Page } from '@playwright/test';

import type { BridgeProcess } from '@/bridge/test/startBridgeProcess';
import { WINDOW_SIZES } from '@/test/windowSizes';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const AMBER = 'rgb(255, 159, 10)';

async function openBridgeWindow(page: Page, bridge: BridgeProcess) {
  const bridgeWindow = await page.context().newPage();
  await bridgeWindow.goto(bridge.windowUrl);
  return bridgeWindow;
}

function openUnpairedApp(page: Page, bridge: BridgeProcess) {
  return openApp(page, {
    path: '/connection',
    previewOptions: { bridgePort: bridge.port, paired: 'false' },
  });
}

async function expectTestNoteToArrive(page: Page, bridge: BridgeProcess) {
  await expect(page.getByText(/^Connected · \d+ ms round trip$/)).toBeVisible();
  await page.getByRole('button', { name: 'Send test note' }).click();
  await expect.poll(() => bridge.outputMessages).toEqual(['90 3C 7F', '80 3C 00']);
}

test('acceptance 8: the app reconnects to a bridge process that is killed and restarted', async ({
  page,
  bridge,
}) => {
  await openApp(page, { previewOptions: { bridgePort: bridge.port } });
  const badge = page.getByRole('button', { name: /^Connection:/ });
  await expect(badge).toHaveText('Connected');

  await bridge.kill();
  await expect(badge.getByText('Searching')).toHaveCSS('color', AMBER);

  await bridge.restart();
  await expect(badge).toHaveText('Connected', { timeout: 15_000 });
  await badge.click();
  await expectTestNoteToArrive(page, bridge);
});

test('a new device pairs through the bridge window', async ({ page, bridge }) => {
  const bridgeWindow = await openBridgeWindow(page, bridge);
  await openUnpairedApp(page, bridge);

  await page.getByRole('button', { name: /^Stage MacBook/ }).click();
  const pairingCode = await bridgeWindow.getByText(/^\d{3} \d{3}$/).innerText();
  await expect(page.getByText(pairingCode)).toBeVisible();
  await bridgeWindow.getByRole('button', { name: 'Allow' }).click();

  await expectTestNoteToArrive(page, bridge);
});

test('a device that paired at a typed address connects by itself after a restart', async ({
  page,
  bridge,
}) => {
  const bridgeWindow = await openBridgeWindow(page, bridge);
  await openUnpairedApp(page, bridge);
  await page.getByRole('button', { name: 'Enter an address' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill(`127.0.0.1:${bridge.port}`);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await bridgeWindow.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText(/ms round trip$/)).toBeVisible();

  await page.reload();

  await expectTestNoteToArrive(page, bridge);
});

test('Deny in the bridge window is explained in the app', async ({ page, bridge }) => {
  const bridgeWindow = await openBridgeWindow(page, bridge);
  await openUnpairedApp(page, bridge);
  await page.getByRole('button', { name: 'Connect Stage MacBook' }).click();

  await bridgeWindow.getByRole('button', { name: 'Deny' }).click();

  await expect(page.getByText('Stage MacBook didn’t allow pairing')).toBeVisible();
});

test('a half-typed address survives a rotation into the split layout', async ({ page }) => {
  await openApp(page, { path: '/connection', size: 'phone' });
  await page.getByRole('button', { name: 'Enter an address' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('192.0.');

  await page.setViewportSize(WINDOW_SIZES.tablet);
  await page.getByText('No messages yet').waitFor();

  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('192.0.');
});
