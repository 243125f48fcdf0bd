import { randomBytes, randomUUID } from 'node:crypto';

import WebSocket from 'ws';

import { waitUntil } from '@/bridge/test/waitUntil';
import { DEV_CLIENT_NAME } from '@/dev/credentials';
import { DEV_SECURE_STORAGE_ITEMS } from '@/dev/devBridge';
import { createFakeDiscovery } from '@/dev/fakeDiscovery';
import type { LinkStatus, MidiTransport } from '@/src/connection/MidiTransport';
import {
  createWifiTransport,
  type WifiTransportOptions,
} from '@/src/connection/wifi/createWifiTransport';
import type { KeyValueStorage } from '@/src/services/Services';

import { createMemoryStorage } from './fakeDevice';

export function createPairedSecureStorage(): KeyValueStorage {
  const secureStorage = createMemoryStorage();
  for (const [key, value] of Object.entries(DEV_SECURE_STORAGE_ITEMS)) {
    void secureStorage.setItem(key, value);
  }
  return secureStorage;
}

/** The real Wi-Fi transport in Node. By default it has the dev credentials and discovers nothing. */
export function createNodeWifiTransport(
  options: Partial<WifiTransportOptions> = {},
): MidiTransport {
  return createWifiTransport({
    discovery: createFakeDiscovery([]),
    secureStorage: createPairedSecureStorage(),
    clientName: DEV_CLIENT_NAME,
    createUuid: randomUUID,
    getRandomBytes: randomBytes,
    createSocket: (url) => new WebSocket(url),
    ...options,
  });
}

/** Waits in real time. */
export async function waitForStatus(transport: MidiTransport, status: LinkStatus): Promise<void> {
  await waitUntil(() => transport.getState().status === status);
}
