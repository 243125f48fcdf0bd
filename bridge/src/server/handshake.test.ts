import { createHmac } from 'node:crypto';

import { DEV_BRIDGE_ID, DEV_CLIENT_ID, DEV_SECRET } from '@/dev/credentials';

import { createBridgeFixture } from '../../test/bridgeFixture';
import {
  connectClient,
  connectReadyClient,
  requestPairing,
  sendAuthentication,
} from '../../test/testClient';
import { waitUntil } from '../../test/waitUntil';

const startBridge = createBridgeFixture();

describe('authentication', () => {
  test('the first message is the challenge', async () => {
    const bridge = await startBridge();

    const client = await connectClient(bridge.port);

    expect(client.messages).toEqual([
      {
        type: 'challenge',
        protocolVersion: 1,
        bridgeId: DEV_BRIDGE_ID,
        bridgeName: 'Stage MacBook',
        bridgeNonce: expect.stringMatching(/^[0-9a-f]{32}$/),
      },
    ]);
  });

  test('the Origin header that React Native sends is accepted', async () => {
    const bridge = await startBridge();

    const client = await connectClient(bridge.port, { origin: `http://127.0.0.1:${bridge.port}` });

    expect(client.messages).toMatchObject([{ type: 'challenge' }]);
  });

  test('ready proves that the bridge has the secret', async () => {
    const client = await connectClient((await startBridge()).port);
    const { bridgeNonce } = await client.waitForMessage('challenge');

    const { clientNonce } = await sendAuthentication(client);

    const expectedSignature = createHmac('sha256', Buffer.from(DEV_SECRET, 'hex'))
      .update(`bridge:${bridgeNonce}:${clientNonce}`)
      .digest('hex');
    expect((await client.waitForMessage('ready')).signature).toBe(expectedSignature);
  });

  test.each([
    ['an unpaired client', { clientId: 'unpaired', secret: DEV_SECRET }],
    ['a wrong secret', { clientId: DEV_CLIENT_ID, secret: 'ff'.repeat(32) }],
  ])('%s is closed with 4002', async (_name, credentials) => {
    const client = await connectClient((await startBridge()).port);

    await sendAuthentication(client, credentials);

    expect(await client.waitForCloseCode()).toBe(4002);
  });

  test('a replayed signature is closed with 4002', async () => {
    const bridge = await startBridge();
    const recordedMessage = await sendAuthentication(await connectClient(bridge.port));
    const client = await connectClient(bridge.port);

    client.sendMessage(recordedMessage);

    expect(await client.waitForCloseCode()).toBe(4002);
  });

  test('MIDI before ready is closed with 4002', async () => {
    const bridge = await startBridge();
    const client = await connectClient(bridge.port);

    client.sendFrame('B2 40 7F');

    expect(await client.waitForCloseCode()).toBe(4002);
    expect(bridge.outputMessages).toEqual([]);
  });

  test('a socket gets no second attempt after a bad signature', async () => {
    const bridge = await startBridge();
    const client = await connectClient(bridge.port);

    await sendAuthentication(client, { clientId: DEV_CLIENT_ID, secret: 'ff'.repeat(32) });
    await sendAuthentication(client);
    client.sendFrame('B2 40 7F');
    await client.waitForCloseCode();

    expect(bridge.outputMessages).toEqual([]);
  });

  test('a socket that does not authenticate within 3 s is dropped without a close code', async () => {
    const client = await connectClient((await startBridge()).port);

    jest.advanceTimersByTime(3000);

    expect(await client.waitForCloseCode()).toBe(1006);
  });
});

describe('pairing', () => {
  async function startPairing(clientName?: string) {
    const bridge = await startBridge();
    const client = await requestPairing(bridge.port, { clientName });
    const request = await waitUntil(() => bridge.getState().pairingRequests[0]);
    return { bridge, client, request };
  }

  test('Allow gives a secret that authenticates the same socket', async () => {
    const { bridge, client } = await startPairing();

    await bridge.allowPairing();
    const { secret } = await client.waitForMessage('paired');
    await sendAuthentication(client, { clientId: 'new-client', secret });
    await client.waitForMessage('ready');

    expect(bridge.getState().devices[1]).toMatchObject({ name: 'Keys iPad', isConnected: true });
  });

  test('a pairing survives a restart', async () => {
    const bridge = await startBridge();
    const credentials = await bridge.pairClient({ clientId: 'second' });

    await bridge.restart(0);
    await connectReadyClient(bridge.port, credentials);

    expect(bridge.getState().devices[1]).toMatchObject({ id: 'second', isConnected: true });
  });

  test('pairing again invalidates the earlier secret', async () => {
    const bridge = await startBridge();
    await bridge.pairClient({ clientId: DEV_CLIENT_ID });
    const client = await connectClient(bridge.port);

    await sendAuthentication(client, { clientId: DEV_CLIENT_ID, secret: DEV_SECRET });

    expect(await client.waitForCloseCode()).toBe(4002);
  });

  test('Deny closes the socket with 4001', async () => {
    const { bridge, client } = await startPairing();

    await bridge.denyPairing();

    expect(await client.waitForCloseCode()).toBe(4001);
  });

  test('waiting for Allow suspends the 3 s timeout', async () => {
    const { bridge } = await startPairing();

    jest.advanceTimersByTime(59_999);

    expect(bridge.getState().pairingRequests).toHaveLength(1);
  });

  test('a request expires with 4001 after 60 s', async () => {
    const { client } = await startPairing();

    jest.advanceTimersByTime(60_000);

    expect(await client.waitForCloseCode()).toBe(4001);
  });

  test('a client’s new request replaces the one on its dead socket', async () => {
    const { bridge, client } = await startPairing();

    await requestPairing(bridge.port, { clientName: 'Second attempt' });
    await client.waitForCloseCode();

    expect(bridge.getState().pairingRequests).toMatchObject([{ clientName: 'Second attempt' }]);
  });

  test('Allow pairs nothing after the app has cancelled', async () => {
    const { bridge, client, request } = await startPairing();
    client.webSocket.close();
    await waitUntil(() => bridge.getState().pairingRequests.length === 0);

    bridge.runCommand({ type: 'answerPairingRequest', requestId: request.id, isAllowed: true });

    expect(bridge.getState().devices).toMatchObject([{ id: DEV_CLIENT_ID }]);
  });

  test.each([
    ['Zoë’s iPad 🎹', 'Zoë’s iPad 🎹'],
    ['  ', 'Unnamed device'],
    ['Keys\n\u202EiPad', 'Keys iPad'],
    ['x'.repeat(65), 'x'.repeat(64)],
  ])('the client name %j is shown as %j', async (clientName, expectedName) => {
    const { request } = await startPairing(clientName);

    expect(request.clientName).toBe(expectedName);
  });
});

describe('Remove', () => {
  test('closes the client’s session with 4002', async () => {
    const bridge = await startBridge();
    const client = await connectReadyClient(bridge.port);

    bridge.removeClient(DEV_CLIENT_ID);

    expect(await client.waitForCloseCode()).toBe(4002);
  });

  test('still refuses the client after a restart', async () => {
    const bridge = await startBridge();
    bridge.removeClient(DEV_CLIENT_ID);
    await bridge.restart(0);
    const client = await connectClient(bridge.port);

    await sendAuthentication(client);

    expect(await client.waitForCloseCode()).toBe(4002);
  });
});
