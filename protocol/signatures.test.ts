import { createSignature, type SignatureInput, verifySignature } from './signatures';

const INPUT: SignatureInput = {
  signer: 'client',
  secret: '00112233445566778899aabbccddeeff00112233445566778899aabbccddeeff',
  bridgeNonce: 'aaaa',
  clientNonce: 'bbbb',
};
// Computed with `openssl dgst -sha256 -mac HMAC -macopt hexkey:<secret>`.
const CLIENT_SIGNATURE = '532b80c386adb510f484e19c179ae7564564cbfabeaff6018a363e1c84514664';
const BRIDGE_SIGNATURE = '01134c19f9b5b2409c88e4afdae279402a5618e71c29c4ecb037b401d6e4ee9f';

test.each([
  ['client', CLIENT_SIGNATURE],
  ['bridge', BRIDGE_SIGNATURE],
] as const)('createSignature matches OpenSSL for the %s', (signer, expected) => {
  expect(createSignature({ ...INPUT, signer })).toBe(expected);
});

test('verifySignature accepts the matching signature', () => {
  expect(verifySignature(CLIENT_SIGNATURE, INPUT)).toBe(true);
});

test.each<Partial<SignatureInput>>([
  { signer: 'bridge' },
  { secret: 'ff'.repeat(32) },
  { bridgeNonce: 'cccc' },
  { clientNonce: 'cccc' },
])('verifySignature rejects the signature with %j', (changes) => {
  expect(verifySignature(CLIENT_SIGNATURE, { ...INPUT, ...changes })).toBe(false);
});
