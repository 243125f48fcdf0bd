export const PROTOCOL_VERSION = 1;

/** Advertised as `_cuelight._tcp`. */
export const SERVICE_TYPE = 'cuelight';
export const DEFAULT_BRIDGE_PORT = 21950;

export const HEARTBEAT_INTERVAL_MS = 250;
/** Either side gives up a ready socket after this long without a frame. */
export const HEARTBEAT_TIMEOUT_MS = 2000;
/** Covers connecting and authenticating. It is suspended while a pairing request is pending. */
export const CONNECT_TIMEOUT_MS = 3000;
export const PAIRING_TIMEOUT_MS = 60_000;

export const PAIRING_CODE_LENGTH = 6;
export const SECRET_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 16;

export const CLOSE_CODES = {
  normal: 1000,
  /** The bridge is quitting. */
  goingAway: 1001,
  /** The user pressed Deny, or the request expired. */
  pairingDenied: 4001,
  notAuthenticated: 4002,
  /** Sent by the app when `challenge.protocolVersion` is not its own. */
  unsupportedVersion: 4003,
  limitExceeded: 4004,
} as const;
