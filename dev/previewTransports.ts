import { createWifiTransport } from '@/src/connection/wifi/createWifiTransport';
import type { KeyValueStorage, Services } from '@/src/services/Services';

import { DEV_CLIENT_NAME } from './credentials';
import { createDevBridgeEndpoint, DEV_SECURE_STORAGE_ITEMS } from './devBridge';
import { createFakeDiscovery } from './fakeDiscovery';
import { createFakeTransport } from './fakeTransport';
import { getPreviewOption } from './previewOptions';
import { createScriptedTransports } from './scriptedTransports';

const SECURE_STORAGE_KEY = 'previewSecureStorage';

/** Returns the dev bridge's port: option `bridgePort`, or the one that `npm run dev` sets. */
export function getPreviewBridgePort(): number | null {
  const port = getPreviewOption('bridgePort') ?? process.env.EXPO_PUBLIC_BRIDGE_PORT;
  return port ? Number(port) : null;
}

/**
 * Returns the real Wi-Fi transport, which discovers only the dev bridge, and a fake USB transport.
 * With option `connection`, or without a dev bridge, both are fakes and no socket is opened.
 */
export function createPreviewTransports(): Services['transports'] {
  const scriptName = getPreviewOption('connection');
  const bridgePort = getPreviewBridgePort();
  if (scriptName !== null || bridgePort === null) {
    return createScriptedTransports(scriptName ?? 'nothingFound');
  }

  return {
    wifiBridge: createWifiTransport({
      discovery: createFakeDiscovery([createDevBridgeEndpoint(bridgePort)]),
      secureStorage: createPreviewSecureStorage(),
      clientName: DEV_CLIENT_NAME,
      createUuid: () => crypto.randomUUID(),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createSocket: (url) => new WebSocket(url),
    }),
    usb: createFakeTransport('usb'),
  };
}

/** Starts with the dev credentials, unless option `paired` is `false`. */
function createPreviewSecureStorage(): KeyValueStorage {
  const initialItems = getPreviewOption('paired') === 'false' ? {} : DEV_SECURE_STORAGE_ITEMS;
  const savedJson = localStorage.getItem(SECURE_STORAGE_KEY);
  const items: Record<string, string | undefined> = savedJson
    ? JSON.parse(savedJson)
    : { ...initialItems };

  async function writeItem(key: string, value?: string): Promise<void> {
    items[key] = value;
    localStorage.setItem(SECURE_STORAGE_KEY, JSON.stringify(items));
  }

  return { getItem: async (key) => items[key] ?? null, setItem: writeItem, removeItem: writeItem };
}
