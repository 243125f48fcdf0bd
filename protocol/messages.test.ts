import {
  type BridgeMessage,
  type ClientMessage,
  parseBridgeMessage,
  parseClientMessage,
  serializeMessage,
} from './messages';

const CHALLENGE = {
  type: 'challenge',
  protocolVersion: 1,
  bridgeId: 'bridge-1',
  bridgeName: 'Stage MacBook',
  bridgeNonce: 'aaaa',
} as const;
const PAIR_REQUEST = {
  type: 'pairRequest',
  clientId: 'client-1',
  clientName: 'Zoë’s iPad 🎹',
  pairingCode: '004821',
} as const;
const ADDRESS = { msgType: 'note', channel: 16, number: 127 } as const;

test.each<BridgeMessage>([
  CHALLENGE,
  { type: 'paired', secret: 'ab'.repeat(32) },
  { type: 'ready', signature: 'cd'.repeat(32) },
  { type: 'outputStatus', outputName: 'Cuelight', isAvailable: false },
])('parseBridgeMessage reads a serialised $type', (message) => {
  expect(parseBridgeMessage(serializeMessage(message))).toEqual(message);
});

test.each<ClientMessage>([
  PAIR_REQUEST,
  { type: 'authenticate', clientId: 'client-1', clientNonce: 'bbbb', signature: 'cd'.repeat(32) },
  { type: 'momentaryAddresses', addresses: [ADDRESS] },
])('parseClientMessage reads a serialised $type', (message) => {
  expect(parseClientMessage(serializeMessage(message))).toEqual(message);
});

test('parseBridgeMessage reads the challenge of a later version with more fields', () => {
  const text = JSON.stringify({ ...CHALLENGE, protocolVersion: 2, features: ['tls'] });

  expect(parseBridgeMessage(text)).toMatchObject({ protocolVersion: 2 });
});

test('parseBridgeMessage rejects a secret that is not 32 bytes of hex', () => {
  expect(parseBridgeMessage('{"type":"paired","secret":"xyz"}')).toBeNull();
});

test.each(['', '{', 'null', '7', '[]', '{}', '{"type":"constructor"}', '{"type":["pairRequest"]}'])(
  'parseClientMessage returns null for %j',
  (text) => {
    expect(parseClientMessage(text)).toBeNull();
  },
);

test.each([
  { pairingCode: '12345' },
  { pairingCode: 123456 },
  { clientId: 'a:b' },
  { clientName: null },
])('parseClientMessage rejects a pairRequest with %j', (changes) => {
  expect(parseClientMessage(JSON.stringify({ ...PAIR_REQUEST, ...changes }))).toBeNull();
});

test.each([
  null,
  { ...ADDRESS, channel: 0 },
  { ...ADDRESS, channel: 17 },
  { ...ADDRESS, number: 128 },
  { ...ADDRESS, number: 1.5 },
  { ...ADDRESS, number: '1' },
  { ...ADDRESS, msgType: 'programChange' },
])('parseClientMessage rejects the momentary address %j', (address) => {
  const text = JSON.stringify({ type: 'momentaryAddresses', addresses: [address] });

  expect(parseClientMessage(text)).toBeNull();
});
