import { writeFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getConfigFilePath } from '@/bridge/src/config/configFile';
import { readSourceWindowAsset } from '@/bridge/src/window/bundleWindowAssets';
import { createFakeMidiSystem } from '@/bridge/test/fakeMidiSystem';
import {
  startTestBridge,
  type TestBridge,
  type TestBridgeOptions,
} from '@/bridge/test/startTestBridge';
import { connectReadyClient, holdNoteButton, requestPairing } from '@/bridge/test/testClient';
import { DEV_CLIENT_ID } from '@/dev/credentials';

import type { Scene } from '../support/scenes';

async function startSceneBridge(page: Page, options?: TestBridgeOptions): Promise<TestBridge> {
  const bridge = await startTestBridge({
    midiSystem: createFakeMidiSystem(),
    readWindowAsset: readSourceWindowAsset,
    ...options,
  });
  page.once('close', () => bridge.stop());
  return bridge;
}

async function openWindow(page: Page, bridge: TestBridge, expectedText: string): Promise<void> {
  await page.goto(bridge.windowUrl);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
}

export const scenes: Scene[] = [
  {
    name: 'bridge-pairing',
    async show({ page }) {
      const bridge = await startSceneBridge(page);
      await bridge.pairClient({ clientId: 'spare', clientName: 'Spare phone' });
      const client = await connectReadyClient(bridge.port);
      ['C0 03 00', '90 3C 7F', '80 3C 00', 'B2 40 7F', 'B2 40 00'].forEach(client.sendFrame);
      await requestPairing(bridge.port);
      await openWindow(page, bridge, 'wants to connect');
    },
  },
  {
    name: 'bridge-first-launch',
    async show({ page }) {
      const bridge = await startSceneBridge(page);
      bridge.removeClient(DEV_CLIENT_ID);
      await openWindow(page, bridge, 'No devices yet');
    },
  },
  {
    name: 'bridge-no-midi-system',
    async show({ page }) {
      const bridge = await startSceneBridge(page, { midiSystem: null });
      await openWindow(page, bridge, 'MIDI isn’t available');
    },
  },
  {
    name: 'bridge-output-unplugged',
    async show({ page }) {
      const bridge = await startSceneBridge(page);
      const client = await connectReadyClient(bridge.port);
      await holdNoteButton(client);
      bridge.runCommand({ type: 'selectOutput', outputName: 'USB MIDI Interface' });
      client.sendFrame('B2 40 7F');
      await openWindow(page, bridge, 'not sent');
    },
  },
  {
    name: 'bridge-windows-loopback',
    async show({ page }) {
      const midiSystem = createFakeMidiSystem({ supportsVirtualPorts: false });
      const bridge = await startSceneBridge(page, { midiSystem });
      await openWindow(page, bridge, 'Create a loopback port');
    },
  },
  {
    name: 'bridge-corrupt-config',
    async show({ page }) {
      const bridge = await startSceneBridge(page);
      await writeFile(getConfigFilePath(bridge.configDirectory), '{');
      await bridge.restart();
      await requestPairing(bridge.port, {
        clientName: 'Alexandra’s front-of-house iPad Pro 13-inch',
      });
      await openWindow(page, bridge, 'wants to connect');
    },
  },
  {
    name: 'bridge-not-advertised',
    async show({ page }) {
      const bridge = await startSceneBridge(page);
      // A bridge on loopback does not advertise, so the window gets a scripted state.
      const network = {
        addresses: ['192.0.2.24'],
        port: 21950,
        isLoopbackOnly: false,
        hasAdvertisingFailed: true,
      };
      await page.routeWebSocket(/./, (socket) =>
        socket.send(JSON.stringify({ ...bridge.getState(), network })),
      );
      await openWindow(page, bridge, 'may not find this computer');
    },
  },
  {
    name: 'bridge-remove-device',
    async show({ page }) {
      await openWindow(page, await startSceneBridge(page), 'Stage iPad');
      await page.getByRole('button', { name: 'Remove Stage iPad' }).click();
    },
  },
  {
    name: 'bridge-quit',
    async show({ page }) {
      await openWindow(page, await startSceneBridge(page), 'Ready');
      await page.getByRole('button', { name: 'Quit' }).click();
      await expect(page.getByText('Cuelight Bridge has quit')).toBeVisible();
    },
  },
];
