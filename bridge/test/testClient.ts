import { randomBytes } from 'node:crypto';

import { type ClientOptions, WebSocket } from 'ws';

import { DEV_CLIENT_ID, DEV_SECRET } from '@/dev/credentials';
import { HEARTBEAT_INTERVAL_MS } from '@/protocol/constants';
import { HEARTBEAT_FRAME } from '@/protocol/frames';
import {
  type AuthenticateMessage,
  type BridgeMessage,
  type ClientMessage,
  serializeMessage,
} from '@/protocol/messages';
import { createNonce } from '@/protocol/randomValues';
import { createSignature } from '@/protocol/signatures';

import { waitUntil } from './waitUntil';
import { LOOPBACK_HOST } from '../src/network/addresses';

export interface Credentials {
  clientId: string;
  secret: string;
}

const DEV_CREDENTIALS: Credentials = { clientId: DEV_CLIENT_ID, secret: DEV_SECRET };

type MessageOfType<Type> = Extract<BridgeMessage, { type: Type }>;

/** A protocol client that does only what a test tells it to, valid or not. */
export interface TestClient {
  webSocket: WebSocket;
  messages: BridgeMessage[];
  /** Binary frames as hex, such as "fe0000". */
  binaryFrames: string[];
  sendMessage: (message: ClientMessage) => void;
  /** Sends bytes, or hex such as "B2 40 7F", as one binary frame. */
  sendFrame: (frame: string | Uint8Array) => void;
  startHeartbeat: () => void;
  stopHeartbeat: () => void;
  waitForMessage: <Type extends BridgeMessage['type']>(type: Type) => Promise<MessageOfType<Type>>;
  /** Resolves once the bridge has handled everything that was sent before the call. */
  waitForRoundTrip: () => Promise<void>;
  waitForCloseCode: () => Promise<number>;
}

export function createTestClient(port: number, options?: ClientOptions): TestClient {
  const webSocket = new WebSocket(`ws://${LOOPBACK_HOST}:${port}`, options);
  const messages: BridgeMessage[] = [];
  const binaryFrames: string[] = [];
  let sentFrameCount = 0;
  let closeCode: number | undefined;
  let heartbeatTimer: NodeJS.Timeout | undefined;

  function sendFrame(frame: string | Uint8Array): void {
    sentFrameCount += 1;
    const isHex = typeof frame === 'string';
    webSocket.send(isHex ? Buffer.from(frame.replaceAll(' ', ''), 'hex') : frame);
  }

  webSocket.on('message', (frame: Buffer, isBinary) => {
    if (isBinary) binaryFrames.push(frame.toString('hex'));
    else messages.push(JSON.parse(frame.toString()));
  });
  // An error is always followed by a close event, which is what tests assert on.
  webSocket.on('error', () => {});
  webSocket.on('close', (code) => {
    clearInterval(heartbeatTimer);
    closeCode = code;
  });

  return {
    webSocket,
    messages,
    binaryFrames,
    sendMessage: (message) => webSocket.send(serializeMessage(message)),
    sendFrame,
    startHeartbeat() {
      heartbeatTimer = setInterval(() => sendFrame(HEARTBEAT_FRAME), HEARTBEAT_INTERVAL_MS).unref();
    },
    stopHeartbeat: () => clearInterval(heartbeatTimer),
    waitForMessage: (type) =>
      waitUntil(() =>
        messages.find((message): message is MessageOfType<typeof type> => message.type === type),
      ),
    async waitForRoundTrip() {
      sendFrame(HEARTBEAT_FRAME);
      const expectedReplyCount = sentFrameCount;
      await waitUntil(() => binaryFrames.length >= expectedReplyCount);
    },
    waitForCloseCode: () => waitUntil(() => closeCode),
  };
}

/** Resolves to a client that has received the challenge and sent nothing. */
export async function connectClient(port: number, options?: ClientOptions): Promise<TestClient> {
  const client = createTestClient(port, options);
  await client.waitForMessage('challenge');
  return client;
}

/** Answers the challenge. Resolves to the message that was sent. */
export async function sendAuthentication(
  client: TestClient,
  { clientId, secret }: Credentials = DEV_CREDENTIALS,
): Promise<AuthenticateMessage> {
  const { bridgeNonce } = await client.waitForMessage('challenge');
  const clientNonce = createNonce(randomBytes);
  const signature = createSignature({ signer: 'client', secret, bridgeNonce, clientNonce });
  const message: AuthenticateMessage = { type: 'authenticate', clientId, clientNonce, signature };
  client.sendMessage(message);
  return message;
}

/** Resolves to an authenticated client that sends heartbeats. */
export async function connectReadyClient(
  port: number,
  credentials?: Credentials,
): Promise<TestClient> {
  const client = createTestClient(port);
  await sendAuthentication(client, credentials);
  await client.waitForMessage('ready');
  client.startHeartbeat();
  return client;
}

/** Resolves to a client that has asked to pair, with the code 482193. */
export async function requestPairing(
  port: number,
  { clientId = 'new-client', clientName = 'Keys iPad' } = {},
): Promise<TestClient> {
  const client = await connectClient(port);
  client.sendMessage({ type: 'pairRequest', clientId, clientName, pairingCode: '482193' });
  return client;
}

/** Declares note 60 on channel 1 as momentary and presses it: "90 3C 7F". */
export async function holdNoteButton(client: TestClient): Promise<void> {
  const addresses = [{ msgType: 'note', channel: 1, number: 60 }] as const;
  client.sendMessage({ type: 'momentaryAddresses', addresses });
  client.sendFrame('90 3C 7F');
  await client.waitForRoundTrip();
}
