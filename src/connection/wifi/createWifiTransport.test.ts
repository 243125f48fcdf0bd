// The app's connection against the real bridge, over loopback sockets.
import { startTestBridge, type TestBridge } from '@/bridge/test/startTestBridge';
import { waitUntil } from '@/bridge/test/waitUntil';
import { DEV_BRIDGE_ID, DEV_CLIENT_ID } from '@/dev/credentials';
import { createDevBridgeEndpoint } from '@/dev/devBridge';
import { createFakeDiscovery } from '@/dev/fakeDiscovery';
import { createFakeTransport } from '@/dev/fakeTransport';
import type { KeyValueStorage } from '@/src/services/Services';
import { createMemoryStorage } from '@/test/fakeDevice';
import { type FaultProxy, startFaultProxy } from '@/test/faultProxy';
import {
  createNodeWifiTransport,
  createPairedSecureStorage,
  waitForStatus,
} from '@/test/nodeWifiTransport';
import { createSavedEndpoint, startTestConnection } from '@/test/startTestConnection';

import { getBadgeLabel } from '../describeLink';
import { type Endpoint, UNIDENTIFIED_BRIDGE_ID } from '../Endpoint';
import { getSecretStorageKey } from './credentialStore';

let bridge: TestBridge;
let proxy: FaultProxy;
let disposeApp: () => void;

beforeEach(async () => {
  bridge = await startTestBridge();
  proxy = await startFaultProxy(bridge.port);
});

afterEach(async () => {
  disposeApp();
  await proxy.stop();
  await bridge.stop();
});

function startApp(secureStorage: KeyValueStorage, savedEndpoints: Endpoint[]) {
  const discovery = createFakeDiscovery([]);
  const transport = createNodeWifiTransport({ discovery, secureStorage });
  const transports = { wifiBridge: transport, usb: createFakeTransport('usb') };
  const connection = startTestConnection(transports, savedEndpoints);
  disposeApp = connection.dispose;
  return { ...connection, transport, discovery, secureStorage };
}

async function startConnectedApp() {
  const savedEndpoint = createSavedEndpoint(createDevBridgeEndpoint(proxy.port));
  const app = startApp(createPairedSecureStorage(), [savedEndpoint]);
  await waitForStatus(app.transport, 'connected');
  return app;
}

function startPairing(endpoint = createDevBridgeEndpoint(proxy.port)) {
  const app = startApp(createMemoryStorage(), []);
  app.connectionStore.getState().connectEndpoint(endpoint, 'ifUnpaired');
  return app;
}

function waitForOutput(hexBytes: string) {
  return waitUntil(() => bridge.outputMessages.includes(hexBytes));
}

describe('pairing', () => {
  test('shows the same code on both sides', async () => {
    const { transport } = startPairing();

    const request = await waitUntil(() => bridge.getState().pairingRequests[0]);

    expect(transport.getState().pairingCode).toBe(request.pairingCode);
  });

  test('happens once', async () => {
    const { transport } = startPairing();
    await bridge.allowPairing();
    await waitForStatus(transport, 'connected');

    proxy.reset();
    await waitForStatus(transport, 'reconnecting');

    await waitForStatus(transport, 'connected');
    expect(bridge.getState().pairingRequests).toEqual([]);
  });

  test('ends when the user presses Deny', async () => {
    const { transport } = startPairing();

    await bridge.denyPairing();

    await waitForStatus(transport, 'disconnected');
    expect(transport.getState().failure).toBe('pairingDenied');
  });

  test('is withdrawn from the computer when the user cancels', async () => {
    const { connectionStore } = startPairing();
    await waitUntil(() => bridge.getState().pairingRequests.length === 1);

    connectionStore.getState().disconnectEndpoint();

    await expect(waitUntil(() => bridge.getState().pairingRequests.length === 0)).resolves.toBe(
      true,
    );
  });

  test('at a typed address saves the bridge under its own id and name', async () => {
    const typedEndpoint = {
      ...createDevBridgeEndpoint(proxy.port),
      id: UNIDENTIFIED_BRIDGE_ID,
      name: '127.0.0.1',
    };
    const { transport, endpointRepository } = startPairing(typedEndpoint);

    await bridge.allowPairing();
    await waitForStatus(transport, 'connected');

    expect(await endpointRepository.listEndpoints()).toMatchObject([
      { id: DEV_BRIDGE_ID, name: 'Stage MacBook', port: proxy.port, autoReconnect: true },
    ]);
  });

  test('is not requested by a device that was removed on the computer', async () => {
    const { transport } = await startConnectedApp();

    bridge.removeClient(DEV_CLIENT_ID);

    await waitForStatus(transport, 'disconnected');
    expect(transport.getState().failure).toBe('notPaired');
    expect(bridge.getState().pairingRequests).toEqual([]);
  });

  test('again replaces a secret that the bridge no longer accepts', async () => {
    const { transport, connectionStore } = await startConnectedApp();
    bridge.removeClient(DEV_CLIENT_ID);

    connectionStore.getState().connectEndpoint(createDevBridgeEndpoint(proxy.port), 'always');
    await bridge.allowPairing();

    await waitForStatus(transport, 'connected');
    expect(transport.send([0xc0, 5])).toBe(true);
  });

  test('is undone by Forget, which deletes the secret', async () => {
    const { connectionStore, secureStorage } = await startConnectedApp();

    connectionStore.getState().forgetEndpoint(createDevBridgeEndpoint());

    expect(await secureStorage.getItem(getSecretStorageKey(DEV_BRIDGE_ID))).toBeNull();
  });
});

describe('a link that goes silent while a note is held', () => {
  async function stallWithHeldNote() {
    const app = await startConnectedApp();
    app.midiSender.setMomentaryAddresses([{ msgType: 'note', channel: 1, number: 60 }]);
    app.midiSender.sendMessage([0x90, 60, 100]);
    await waitForOutput('90 3C 64');
    proxy.stall();
    return app;
  }

  test('makes the bridge write the Note Off', async () => {
    await stallWithHeldNote();

    await waitForOutput('80 3C 00');

    expect(bridge.outputMessages).toEqual(['90 3C 64', '80 3C 00']);
  });

  test('logs a message that was sent meanwhile as not confirmed', async () => {
    const { transport, midiSender, messageLogStore } = await stallWithHeldNote();

    midiSender.sendMessage([0xc0, 5]);
    await waitForStatus(transport, 'reconnecting');

    expect(messageLogStore.getState().entries[0]).toMatchObject({
      bytes: [0xc0, 5],
      status: 'notConfirmed',
    });
  });

  test('never delivers that message later', async () => {
    const { transport, midiSender } = await stallWithHeldNote();
    midiSender.sendMessage([0xc0, 5]);
    await waitForStatus(transport, 'reconnecting');
    await waitForOutput('80 3C 00');

    proxy.resume();
    await waitForStatus(transport, 'connected');
    midiSender.sendMessage([0xc0, 6]);

    await waitForOutput('C0 06');
    expect(bridge.outputMessages).toEqual(['90 3C 64', '80 3C 00', 'C0 06']);
  });
});

test('the bridge ends a timed note whose link dies before its Note Off', async () => {
  const { midiSender, transport } = await startConnectedApp();

  midiSender.sendTimedNote({ channel: 1, number: 60, velocity: 100 });
  transport.disconnect();

  await waitForOutput('80 3C 00');
  expect(bridge.outputMessages).toEqual(['90 3C 64', '80 3C 00']);
});

test('the Note Off of a latched note that was lost in transit arrives after the reconnect', async () => {
  const { midiSender } = await startConnectedApp();
  midiSender.sendMessage([0x90, 60, 100]);
  await waitForOutput('90 3C 64');

  proxy.stall();
  midiSender.sendMessage([0x80, 60, 0]);
  proxy.drop();
  proxy.resume();

  await waitForOutput('80 3C 00');
  expect(bridge.outputMessages).toEqual(['90 3C 64', '80 3C 00']);
});

test('the app follows a bridge that is announced at a new port', async () => {
  const { transport, discovery, endpointRepository } = await startConnectedApp();
  proxy.stall();
  proxy.drop();
  await waitForStatus(transport, 'reconnecting');

  discovery.setEndpoints([createDevBridgeEndpoint(bridge.port)]);

  await waitForStatus(transport, 'connected');
  expect(await endpointRepository.listEndpoints()).toMatchObject([{ port: bridge.port }]);
});

test('the badge reports a bridge that has lost its output', async () => {
  const { midiSender, connectionStore } = await startConnectedApp();

  await bridge.setOutputAvailable(false);

  await waitUntil(() => !midiSender.canSend());
  expect(getBadgeLabel(connectionStore.getState())).toBe('No output');
});
