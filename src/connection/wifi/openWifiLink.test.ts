import { DEV_BRIDGE_ID, DEV_SECRET } from '@/dev/credentials';
import { createDevBridgeEndpoint } from '@/dev/devBridge';
import { createFakeDiscovery } from '@/dev/fakeDiscovery';
import type { AuthenticateMessage, ChallengeMessage } from '@/protocol/messages';
import { createSignature } from '@/protocol/signatures';
import { createFakeBridgeSocket } from '@/test/fakeBridgeSocket';
import { createNodeWifiTransport, createPairedSecureStorage } from '@/test/nodeWifiTransport';

import type { MidiTransport, PairingPolicy } from '../MidiTransport';
import type { WifiTransportOptions } from './createWifiTransport';

const BRIDGE_NONCE = 'bridge-nonce';

let transport: MidiTransport;
/** The socket of the latest attempt. */
let socket: ReturnType<typeof createFakeBridgeSocket>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => transport.disconnect());

function startConnecting(pairingPolicy?: PairingPolicy, options?: Partial<WifiTransportOptions>) {
  transport = createNodeWifiTransport({
    createSocket(url) {
      socket = createFakeBridgeSocket(url);
      return socket;
    },
    ...options,
  });
  transport.connect(DEV_BRIDGE_ID, { knownEndpoint: createDevBridgeEndpoint(), pairingPolicy });
}

async function sendChallenge(changes?: Partial<ChallengeMessage>) {
  socket.emitOpen();
  socket.emitMessage({
    type: 'challenge',
    protocolVersion: 1,
    bridgeId: DEV_BRIDGE_ID,
    bridgeName: 'Stage MacBook',
    bridgeNonce: BRIDGE_NONCE,
    ...changes,
  });
  await jest.advanceTimersByTimeAsync(0);
}

function sendReady(secret = DEV_SECRET) {
  const { clientNonce } = socket.sentMessages[0] as AuthenticateMessage;
  const signature = createSignature({
    signer: 'bridge',
    secret,
    bridgeNonce: BRIDGE_NONCE,
    clientNonce,
  });
  socket.emitMessage({ type: 'ready', signature });
}

function sendOutputStatus(isAvailable: boolean) {
  socket.emitMessage({ type: 'outputStatus', outputName: 'Cuelight', isAvailable });
}

async function connectTransport() {
  startConnecting();
  await sendChallenge();
  sendReady();
  sendOutputStatus(true);
}

describe('the handshake', () => {
  test('rejects a bridge that signs with another secret', async () => {
    startConnecting();
    await sendChallenge();

    sendReady('f'.repeat(64));
    sendOutputStatus(true);

    expect(transport.getState()).toMatchObject({ status: 'disconnected', failure: 'notPaired' });
  });

  test('does not connect to a bridge that skips its signature', async () => {
    startConnecting();
    await sendChallenge();

    sendOutputStatus(true);

    expect(transport.getState().status).toBe('connecting');
  });

  test('sends nothing to another bridge at the saved address', async () => {
    startConnecting('ifUnpaired');

    await sendChallenge({ bridgeId: 'other-bridge' });

    expect(socket.sentMessages).toEqual([]);
    expect(transport.getState().status).toBe('reconnecting');
  });

  test.each([
    [2, 'appOutdated'],
    [0, 'bridgeOutdated'],
  ])('refuses protocol version %d as %s', async (protocolVersion, failure) => {
    startConnecting();

    await sendChallenge({ protocolVersion });

    expect(transport.getState().failure).toBe(failure);
    expect(socket.closeCode).toBe(4003);
  });

  test('times out after 3 s', async () => {
    startConnecting();

    await jest.advanceTimersByTimeAsync(3000);

    expect(transport.getState()).toMatchObject({ status: 'reconnecting', failure: 'unreachable' });
  });

  test('closes a socket that opens after its timeout', async () => {
    startConnecting();
    await jest.advanceTimersByTimeAsync(3000);

    socket.emitOpen();

    expect(socket.closeCode).toBe(1000);
  });

  test('falls back to the saved address when the advertised one is stale', () => {
    startConnecting('never', { discovery: createFakeDiscovery([createDevBridgeEndpoint(5000)]) });
    const firstUrl = socket.url;

    socket.emitClose(1006);

    expect([firstUrl, socket.url]).toEqual(['ws://127.0.0.1:5000', 'ws://127.0.0.1:21950']);
  });

  test('suspends its timeout while it waits for Allow', async () => {
    startConnecting('always');
    await sendChallenge();

    await jest.advanceTimersByTimeAsync(59_000);

    expect(transport.getState().pairingCode).toMatch(/^\d{6}$/);
  });

  test('ends a pairing request that the bridge never answers', async () => {
    startConnecting('always');
    await sendChallenge();

    await jest.advanceTimersByTimeAsync(63_000);

    expect(transport.getState()).toMatchObject({ failure: 'pairingDenied', pairingCode: null });
  });

  test('reports a secret that cannot be saved', async () => {
    const secureStorage = createPairedSecureStorage();
    secureStorage.setItem = () => Promise.reject(new Error('keychain is full'));
    startConnecting('always', { secureStorage });
    await sendChallenge();

    socket.emitMessage({ type: 'paired', secret: DEV_SECRET });
    await jest.advanceTimersByTimeAsync(0);

    expect(transport.getState().failure).toBe('pairingNotSaved');
  });

  test('retries when the secure store cannot be read', async () => {
    const secureStorage = createPairedSecureStorage();
    secureStorage.getItem = () => Promise.reject(new Error('device is locked'));
    startConnecting('never', { secureStorage });

    await sendChallenge();

    expect(transport.getState().status).toBe('reconnecting');
  });
});

describe('an open link', () => {
  beforeEach(connectTransport);

  test('pads a Program Change to 3 bytes', () => {
    transport.send([0xc0, 5]);

    expect(socket.sentFrames).toEqual([[0xc0, 5, 0]]);
  });

  test('sends a heartbeat every 250 ms', () => {
    jest.advanceTimersByTime(749);

    expect(socket.sentFrames).toEqual([
      [0xfe, 0, 0],
      [0xfe, 0, 0],
    ]);
  });

  test('reports the round-trip time', () => {
    jest.advanceTimersByTime(257);

    socket.emitReply();

    expect(transport.getState().roundTripMs).toBe(7);
  });

  test.each([
    [1999, 'connected'],
    [2000, 'reconnecting'],
  ])('%d ms after the last reply is %s', (durationMs, status) => {
    jest.advanceTimersByTime(260);
    socket.emitReply();

    jest.advanceTimersByTime(durationMs);

    expect(transport.getState().status).toBe(status);
  });

  test('ends when its replies are 2 s behind, although they keep arriving', () => {
    for (let replyCount = 0; replyCount < 3; replyCount += 1) {
      jest.advanceTimersByTime(1000);
      socket.emitReply();
    }

    expect(transport.getState().status).toBe('reconnecting');
  });

  test('reports only the unanswered messages as not confirmed', () => {
    const unconfirmedPrograms: number[] = [];
    for (const program of [1, 2, 3]) {
      transport.send([0xc0, program], () => unconfirmedPrograms.push(program));
      jest.advanceTimersByTime(250);
    }
    // The replies to program 1 and to the heartbeat after it.
    socket.emitReply();
    socket.emitReply();

    socket.emitClose(1006);

    expect(unconfirmedPrograms).toEqual([2, 3]);
  });

  test('reports a message that arrives after the loss of the output once', () => {
    const onNotConfirmed = jest.fn();
    transport.send([0xc0, 5], onNotConfirmed);

    sendOutputStatus(false);
    sendOutputStatus(false);

    expect(onNotConfirmed).toHaveBeenCalledTimes(1);
  });

  test('waits for the last reply before it completes a disconnect', () => {
    const onNotConfirmed = jest.fn();
    transport.send([0x80, 60, 0], onNotConfirmed);

    transport.disconnect();
    socket.emitReply();

    expect(socket.closeCode).toBe(1000);
    expect(onNotConfirmed).not.toHaveBeenCalled();
  });

  test('reports a last message that gets no reply after a disconnect', () => {
    const onNotConfirmed = jest.fn();
    transport.send([0x80, 60, 0], onNotConfirmed);

    transport.disconnect();
    jest.advanceTimersByTime(2000);

    expect(onNotConfirmed).toHaveBeenCalledTimes(1);
  });

  test.each([
    [500, 'connected'],
    [60_000, 'reconnecting'],
  ])('verified after a suspension of %d ms is %s', (durationMs, status) => {
    jest.setSystemTime(Date.now() + durationMs);

    transport.verifyLink();

    expect(transport.getState().status).toBe(status);
  });

  test('is not verified by a reply that was buffered through a suspension', () => {
    jest.advanceTimersByTime(250);
    jest.setSystemTime(Date.now() + 60_000);
    socket.emitReply();

    transport.verifyLink();

    expect(transport.getState().status).toBe('reconnecting');
  });

  test.each(['', '{', 'null', '{"type":"future"}'])('ignores the text frame %j', (text) => {
    socket.emitText(text);

    expect(transport.getState().status).toBe('connected');
  });
});
