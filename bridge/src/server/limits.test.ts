import { createBridgeFixture } from '../../test/bridgeFixture';
import type { TestBridge } from '../../test/startTestBridge';
import {
  connectClient,
  connectReadyClient,
  createTestClient,
  requestPairing,
  sendAuthentication,
  type TestClient,
} from '../../test/testClient';
import { waitUntil } from '../../test/waitUntil';

const startBridge = createBridgeFixture();

async function connectNewDevice(bridge: TestBridge, clientId: string): Promise<TestClient> {
  return connectReadyClient(bridge.port, await bridge.pairClient({ clientId }));
}

async function connectNewDevices(bridge: TestBridge, deviceCount: number): Promise<void> {
  for (let index = 0; index < deviceCount; index += 1)
    await connectNewDevice(bridge, `device-${index}`);
}

function sendHeartbeats(client: TestClient, frameCount: number): void {
  for (let index = 0; index < frameCount; index += 1) client.sendFrame('FE 00 00');
}

async function sendOversizedFrame(bridge: TestBridge): Promise<TestClient> {
  const client = await connectNewDevice(bridge, 'second');
  client.sendFrame(new Uint8Array(16 * 1024 + 1));
  return client;
}

async function exceedFrameRate(bridge: TestBridge): Promise<TestClient> {
  const client = await connectNewDevice(bridge, 'second');
  sendHeartbeats(client, 10_001);
  return client;
}

async function connectSeventeenthClient(bridge: TestBridge): Promise<TestClient> {
  await connectNewDevices(bridge, 15);
  const credentials = await bridge.pairClient({ clientId: 'seventeenth' });
  const client = await connectClient(bridge.port);
  await sendAuthentication(client, credentials);
  return client;
}

async function openFifthUnauthenticatedSocket(bridge: TestBridge): Promise<TestClient> {
  for (let index = 0; index < 4; index += 1) await connectClient(bridge.port);
  return createTestClient(bridge.port);
}

async function sendSecondPairingRequest(bridge: TestBridge): Promise<TestClient> {
  await requestPairing(bridge.port, { clientId: 'second' });
  await waitUntil(() => bridge.getState().pairingRequests[0]);
  return requestPairing(bridge.port, { clientId: 'third' });
}

test.each([
  ['a frame over 16 KiB', 1009, sendOversizedFrame],
  ['more than 10,000 frames in a second', 4004, exceedFrameRate],
  ['a 17th ready client', 4004, connectSeventeenthClient],
  ['a 5th unauthenticated socket from one address', 4004, openFifthUnauthenticatedSocket],
  ['a 2nd pairing request from one address', 4004, sendSecondPairingRequest],
])(
  '%s is closed with %d while another client keeps playing',
  async (_name, expectedCode, exceedLimit) => {
    const bridge = await startBridge();
    const playingClient = await connectReadyClient(bridge.port);

    const refusedClient = await exceedLimit(bridge);
    const closeCode = await refusedClient.waitForCloseCode();
    playingClient.sendFrame('B2 40 7F');
    await playingClient.waitForRoundTrip();

    expect(closeCode).toBe(expectedCode);
    expect(bridge.outputMessages).toEqual(['B2 40 7F']);
  },
);

test('10,000 frames in a second are all answered', async () => {
  const client = await connectReadyClient((await startBridge()).port);
  client.stopHeartbeat();
  jest.advanceTimersByTime(1000);

  sendHeartbeats(client, 9999);
  await client.waitForRoundTrip();

  expect(client.binaryFrames).toHaveLength(10_000);
});

test('one of 16 ready clients can replace its own connection', async () => {
  const bridge = await startBridge();
  const oldClient = await connectReadyClient(bridge.port);
  await connectNewDevices(bridge, 15);

  await connectReadyClient(bridge.port);

  expect(await oldClient.waitForCloseCode()).toBe(1000);
});
