// The pairing between the preview and the dev bridge. It is public, so only bridges that listen on
// loopback and use a temporary config directory are given it.

export const DEV_BRIDGE_ID = '00000000-0000-4000-8000-00000000b001';
export const DEV_BRIDGE_NAME = 'Stage MacBook';
export const DEV_CLIENT_ID = '00000000-0000-4000-8000-00000000c001';
export const DEV_CLIENT_NAME = 'Stage iPad';
export const DEV_SECRET = '0123456789abcdef'.repeat(4);
