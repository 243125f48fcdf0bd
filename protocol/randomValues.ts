import { bytesToHex } from '@noble/hashes/utils.js';

import { NONCE_BYTE_COUNT, PAIRING_CODE_LENGTH, SECRET_BYTE_COUNT } from './constants';

/** A cryptographically secure source: expo-crypto in the app, node:crypto in the bridge. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

/** 48 bits make the modulo bias of a six-digit code negligible. */
const PAIRING_CODE_BYTE_COUNT = 6;

export function createNonce(getRandomBytes: GetRandomBytes): string {
  return bytesToHex(getRandomBytes(NONCE_BYTE_COUNT));
}

export function createSecret(getRandomBytes: GetRandomBytes): string {
  return bytesToHex(getRandomBytes(SECRET_BYTE_COUNT));
}

export function createPairingCode(getRandomBytes: GetRandomBytes): string {
  const randomNumber = parseInt(bytesToHex(getRandomBytes(PAIRING_CODE_BYTE_COUNT)), 16);
  return String(randomNumber % 10 ** PAIRING_CODE_LENGTH).padStart(PAIRING_CODE_LENGTH, '0');
}

/** Formats "482193" as "482 193", as both screens show it. */
export function formatPairingCode(pairingCode: string): string {
  return `${pairingCode.slice(0, 3)} ${pairingCode.slice(3)}`;
}
