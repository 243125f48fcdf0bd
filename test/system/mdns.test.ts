// Needs Linux, root, iproute2, D-Bus and Avahi. Every process runs in a network namespace that the
// test creates, so no packet reaches a real network. BRIDGE_EXECUTABLE selects the built program.
import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import {
  createDevConfigDirectory,
  removeDevConfigDirectory,
} from '@/bridge/dev/devConfigDirectory';
import type { TestProcess } from '@/bridge/test/childProcess';
import { getProductionBridgeCommand } from '@/bridge/test/productionCommand';
import { DEV_BRIDGE_ID } from '@/dev/credentials';

import { type MdnsNetwork, startMdnsNetwork } from './mdnsNetwork';

/** `=;interface;protocol;name;type;domain;host;address;port;txt`, from `avahi-browse --parsable`. */
const RESOLVED_LINE = /^=;lan0;IPv4;.*;(?<address>[\d.]+);(?<port>\d+);(?<txt>.*)$/;
const REMOVED_LINE = /^-;lan0;IPv4;/;

const HOLD_MDNS_PORT_SCRIPT = `
  require('node:dgram').createSocket('udp4').bind(5353, () => console.log('bound'));`;
const PRINT_WINDOW_STATE_SCRIPT = `
  const { WebSocket } = require('ws');
  new WebSocket(process.argv[1]).on('message', (state) => console.log(String(state)));`;

let network: MdnsNetwork;
let configDirectory: string;

beforeEach(async () => {
  network = await startMdnsNetwork();
  configDirectory = await createDevConfigDirectory();
});
afterEach(async () => {
  await network.stop();
  await removeDevConfigDirectory(configDirectory);
});

async function startBridge(...args: string[]): Promise<TestProcess> {
  const bridge = network.computer.startProcess([
    ...getProductionBridgeCommand(),
    `--config-directory=${configDirectory}`,
    '--no-open',
    ...args,
  ]);
  await bridge.waitForLine(/running on port/);
  return bridge;
}

function startNodeScript(script: string, ...args: string[]): TestProcess {
  return network.computer.startProcess([process.execPath, '--eval', script, ...args]);
}

function startBrowser(): TestProcess {
  return network.tablet.startProcess(['avahi-browse', '--resolve', '--parsable', '_cuelight._tcp']);
}

test('avahi-browse resolves the bridge', async () => {
  await startBridge();

  const { groups } = await startBrowser().waitForLine(RESOLVED_LINE);

  assert.deepEqual(
    { ...groups },
    { address: '192.0.2.24', port: '21950', txt: `"version=1" "id=${DEV_BRIDGE_ID}"` },
  );
});

test('the advertisement has the port that the bridge was assigned', async () => {
  const bridge = await startBridge('--host=192.0.2.24', '--port=0');
  const [, expectedPort] = await bridge.waitForLine(/running on port (\d+)/);

  const { groups } = await startBrowser().waitForLine(RESOLVED_LINE);

  assert.equal(groups?.port, expectedPort);
});

test('a bridge that started without a network is advertised once it has one', async () => {
  network.computer.runScript('ip address flush dev lan0');
  await startBridge();

  network.computer.runScript('ip address add 192.0.2.99/24 dev lan0');

  const { groups } = await startBrowser().waitForLine(RESOLVED_LINE);
  assert.equal(groups?.address, '192.0.2.99');
});

test('quitting withdraws the advertisement', async () => {
  const bridge = await startBridge();
  const browser = startBrowser();
  await browser.waitForLine(RESOLVED_LINE);

  await bridge.kill('SIGINT');

  assert.ok(await browser.waitForLine(REMOVED_LINE));
});

test('the window is told when another program holds the mDNS port', async () => {
  await startNodeScript(HOLD_MDNS_PORT_SCRIPT).waitForLine(/^bound$/);
  const [windowUrl] = await (await startBridge()).waitForLine(/http:\S+/);

  const windowClient = startNodeScript(PRINT_WINDOW_STATE_SCRIPT, windowUrl);

  assert.ok(await windowClient.waitForLine(/"hasAdvertisingFailed":true/));
});

test('a bridge on loopback opens no mDNS socket', async () => {
  await startBridge('--host=127.0.0.1');

  assert.equal(network.computer.runScript('ss --udp --all --no-header'), '');
});
