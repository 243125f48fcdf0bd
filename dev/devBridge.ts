import { DEFAULT_BRIDGE_PORT } from '@/protocol/constants';
import type { EndpointInfo } from '@/src/connection/Endpoint';
import { CLIENT_ID_STORAGE_KEY, getSecretStorageKey } from '@/src/connection/wifi/credentialStore';

import { DEV_BRIDGE_ID, DEV_BRIDGE_NAME, DEV_CLIENT_ID, DEV_SECRET } from './credentials';

/** The secure storage of a device that is paired with the dev bridge. */
export const DEV_SECURE_STORAGE_ITEMS = {
  [CLIENT_ID_STORAGE_KEY]: DEV_CLIENT_ID,
  [getSecretStorageKey(DEV_BRIDGE_ID)]: DEV_SECRET,
};

export function createDevBridgeEndpoint(port: number | null = null): EndpointInfo {
  return {
    id: DEV_BRIDGE_ID,
    kind: 'wifiBridge',
    name: DEV_BRIDGE_NAME,
    host: '127.0.0.1',
    port: port ?? DEFAULT_BRIDGE_PORT,
  };
}
