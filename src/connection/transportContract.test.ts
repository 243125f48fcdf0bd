import { startTestBridge } from '@/bridge/test/startTestBridge';
import { waitUntil } from '@/bridge/test/waitUntil';
import { createDevBridgeEndpoint } from '@/dev/devBridge';
import { createFakeDiscovery } from '@/dev/fakeDiscovery';
import { createFakeTransport, FAKE_ENDPOINTS } from '@/dev/fakeTransport';
import { createFakeUsbMidi } from '@/test/fakeUsbMidi';
import { createNodeWifiTransport, waitForStatus } from '@/test/nodeWifiTransport';

import type { EndpointInfo } from './Endpoint';
import type { MidiTransport } from './MidiTransport';
import { createUsbTransport } from './usb/createUsbTransport';

interface TransportFixture {
  transport: MidiTransport;
  endpoint: EndpointInfo;
  listReceivedMessages: () => (readonly number[])[];
  stopEndpoint: () => unknown;
  startEndpoint: () => unknown;
  dispose?: () => Promise<void>;
}

async function createWifiFixture(): Promise<TransportFixture> {
  const bridge = await startTestBridge();
  const endpoint = createDevBridgeEndpoint(bridge.port);
  return {
    transport: createNodeWifiTransport({ discovery: createFakeDiscovery([endpoint]) }),
    endpoint,
    listReceivedMessages: () =>
      bridge.outputMessages.map((hexBytes) => hexBytes.split(' ').map((hex) => parseInt(hex, 16))),
    stopEndpoint: bridge.shutDown,
    startEndpoint: bridge.restart,
    dispose: bridge.stop,
  };
}

async function createUsbFixture(): Promise<TransportFixture> {
  const usbMidi = createFakeUsbMidi(FAKE_ENDPOINTS.usb);
  return {
    transport: createUsbTransport(usbMidi),
    endpoint: FAKE_ENDPOINTS.usb,
    listReceivedMessages: () => usbMidi.sentMessages,
    stopEndpoint: () => usbMidi.setPlugged(false),
    startEndpoint: () => usbMidi.setPlugged(true),
  };
}

async function createFakeFixture(): Promise<TransportFixture> {
  const transport = createFakeTransport('wifiBridge');
  return {
    transport,
    endpoint: FAKE_ENDPOINTS.wifiBridge,
    listReceivedMessages: () => transport.sentMessages,
    stopEndpoint() {
      transport.setRefusal('unreachable');
      transport.dropConnection();
    },
    startEndpoint: () => transport.setRefusal(null),
  };
}

describe.each([
  ['Wi-Fi', createWifiFixture],
  ['USB', createUsbFixture],
  ['fake', createFakeFixture],
])('the %s transport', (_name, createFixture) => {
  let fixture: TransportFixture;
  let transport: MidiTransport;

  beforeEach(async () => {
    fixture = await createFixture();
    transport = fixture.transport;
  });

  afterEach(async () => {
    transport.disconnect();
    await fixture.dispose?.();
  });

  function startConnecting() {
    transport.connect(fixture.endpoint.id, { knownEndpoint: fixture.endpoint });
  }

  async function connectTransport() {
    startConnecting();
    await waitForStatus(transport, 'connected');
  }

  async function loseConnection() {
    await connectTransport();
    await fixture.stopEndpoint();
    await waitForStatus(transport, 'reconnecting');
  }

  test('lists the endpoint that it discovers', async () => {
    transport.discover();

    await waitUntil(() => transport.getState().discoveredEndpoints.length > 0);
    expect(transport.getState().discoveredEndpoints).toEqual([fixture.endpoint]);
  });

  test('moves from disconnected through searching and connecting to connected', async () => {
    const statuses = new Set([transport.getState().status]);
    transport.onStateChange(({ status }) => statuses.add(status));

    transport.discover();
    await waitUntil(() => transport.getState().discoveredEndpoints.length > 0);
    transport.connect(fixture.endpoint.id);
    await waitForStatus(transport, 'connected');

    expect([...statuses]).toEqual(['disconnected', 'searching', 'connecting', 'connected']);
  });

  test('delivers the exact bytes in order', async () => {
    await connectTransport();

    transport.send([0xb2, 0x40, 0x7f]);
    transport.send([0xc0, 5]);

    await waitUntil(() => fixture.listReceivedMessages().length === 2);
    expect(fixture.listReceivedMessages()).toEqual([
      [0xb2, 0x40, 0x7f],
      [0xc0, 5],
    ]);
  });

  test('drops a message while it is connecting', () => {
    startConnecting();

    expect(transport.send([0xc0, 5])).toBe(false);
  });

  test('drops a message after a disconnect', async () => {
    await connectTransport();

    transport.disconnect();

    expect(transport.send([0xc0, 5])).toBe(false);
  });

  test('delivers the message that precedes a disconnect', async () => {
    await connectTransport();

    transport.send([0x80, 60, 0]);
    transport.disconnect();

    await waitUntil(() => fixture.listReceivedMessages().length > 0);
    expect(fixture.listReceivedMessages()).toEqual([[0x80, 60, 0]]);
  });

  test('goes to reconnecting when the endpoint is unreachable', async () => {
    await fixture.stopEndpoint();

    startConnecting();

    await waitForStatus(transport, 'reconnecting');
    expect(transport.getState().failure).toBe('unreachable');
  });

  test('reconnects by itself when the endpoint returns', async () => {
    await loseConnection();

    await fixture.startEndpoint();

    await waitForStatus(transport, 'connected');
    expect(transport.getState()).toMatchObject({ target: fixture.endpoint, failure: null });
  });

  test('does not replay a message that it dropped while reconnecting', async () => {
    await loseConnection();
    transport.send([0xc0, 1]);

    await fixture.startEndpoint();
    await waitForStatus(transport, 'connected');
    transport.send([0xc0, 2]);

    await waitUntil(() => fixture.listReceivedMessages().length > 0);
    expect(fixture.listReceivedMessages()).toEqual([[0xc0, 2]]);
  });

  test('gives up a lost link when auto-reconnect is off', async () => {
    await connectTransport();
    transport.setAutoReconnect(false);

    await fixture.stopEndpoint();

    await waitForStatus(transport, 'disconnected');
    expect(transport.getState().failure).toBe('lost');
  });
});
