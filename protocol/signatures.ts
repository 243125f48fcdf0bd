import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export interface SignatureInput {
  signer: 'client' | 'bridge';
  /** The pairing secret as hex. Its 32 bytes are the HMAC key. */
  secret: string;
  bridgeNonce: string;
  clientNonce: string;
}

/** Returns the hex HMAC-SHA256 of `<signer>:<bridgeNonce>:<clientNonce>`. */
export function createSignature(input: SignatureInput): string {
  const signedText = `${input.signer}:${input.bridgeNonce}:${input.clientNonce}`;
  return bytesToHex(hmac(sha256, hexToBytes(input.secret), utf8ToBytes(signedText)));
}

/**
 * The comparison need not be constant-time: a nonce permits one attempt, so the expected signature
 * is different on every attempt.
 */
export function verifySignature(signature: string, input: SignatureInput): boolean {
  return signature === createSignature(input);
}
