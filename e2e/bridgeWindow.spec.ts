import { readSourceWindowAsset } from '@/bridge/src/window/bundleWindowAssets';
import { createFakeMidiSystem } from '@/bridge/test/fakeMidiSystem';
import { startTestBridge } from '@/bridge/test/startTestBridge';
import { connectReadyClient, holdNoteButton, requestPairing } from '@/bridge/test/testClient';

import { expect, test } from './support/fixtures';

test.describe('the bridge window', () => {
  test.beforeEach(({ page, bridge }) => page.goto(bridge.windowUrl));

  test('shows the address to type into the app', async ({ page, bridge }) => {
    await expect(page.getByText(`127.0.0.1:${bridge.port}`)).toBeVisible();
  });

  test('shows the code of a pairing request', async ({ page, bridge }) => {
    await requestPairing(bridge.port);

    const request = page.getByRole('group', { name: '“Keys iPad” wants to connect' });
    await expect(request).toContainText('482 193');
  });

  test('lists a device after Allow', async ({ page, bridge }) => {
    await requestPairing(bridge.port);

    await page.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByRole('region', { name: 'Devices' })).toContainText('Keys iPad');
  });

  test('refuses a device after Deny', async ({ page, bridge }) => {
    const client = await requestPairing(bridge.port);

    await page.getByRole('button', { name: 'Deny' }).click();

    expect(await client.waitForCloseCode()).toBe(4001);
  });

  test('renders markup in a client name as text', async ({ page, bridge }) => {
    await requestPairing(bridge.port, { clientName: '<b>Keys</b> & <img src=x>' });

    await expect(page.getByText('“<b>Keys</b> & <img src=x>” wants to connect')).toBeVisible();
  });

  test('disconnects a device after Remove is confirmed', async ({ page, bridge }) => {
    const client = await connectReadyClient(bridge.port);

    await page.getByRole('button', { name: 'Remove Stage iPad' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

    expect(await client.waitForCloseCode()).toBe(4002);
  });

  test('keeps a device after Remove is cancelled', async ({ page }) => {
    await page.getByRole('button', { name: 'Remove Stage iPad' }).click();

    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.reload();

    await expect(page.getByRole('region', { name: 'Devices' })).toContainText('Stage iPad');
  });

  test('lists messages live, newest first', async ({ page, bridge }) => {
    const client = await connectReadyClient(bridge.port);

    client.sendFrame('B2 40 7F');
    client.sendFrame('C0 05 00');

    const rows = page.getByRole('list', { name: 'Latest messages' }).getByRole('listitem');
    await expect(rows).toContainText(['C0 05Program 6 · Ch 1', 'B2 40 7FCC 64 = 127 · Ch 3']);
  });

  test('releases a held button after Quit is confirmed', async ({ page, bridge }) => {
    await holdNoteButton(await connectReadyClient(bridge.port));
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();

    await page.getByRole('button', { name: 'Quit' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Quit' }).click();

    await expect.poll(() => bridge.outputMessages).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('ends the process on Quit', async ({ page, bridge }) => {
    await page.getByRole('button', { name: 'Quit' }).click();

    expect(await bridge.waitForExit()).toBe(0);
    await expect(page.getByRole('heading', { name: 'Cuelight Bridge has quit' })).toBeVisible();
  });

  test('stops showing Ready when the process is killed', async ({ page, bridge }) => {
    await expect(page.getByRole('status')).toHaveText('Ready');

    await bridge.kill();

    await expect(page.getByRole('heading', { name: /isn’t responding/ })).toBeVisible();
  });
});

test('the bridge window selects another MIDI output', async ({ page }) => {
  const midiSystem = createFakeMidiSystem();
  midiSystem.plugDevice('USB MIDI Interface');
  const bridge = await startTestBridge({ midiSystem, readWindowAsset: readSourceWindowAsset });
  page.once('close', () => bridge.stop());
  await page.goto(bridge.windowUrl);

  await page.getByLabel('Send to').selectOption('USB MIDI Interface');

  await expect(page.getByText('go to “USB MIDI Interface”')).toBeVisible();
});
