import type { GetRandomBytes } from '@/protocol/randomValues';
import type { KeyValueStorage } from '@/src/services/Services';

import { createTransport } from '../createTransport';
import type { MidiTransport } from '../MidiTransport';
import type { Discovery } from '../TransportDriver';
import type { BridgeSocket } from './BridgeSocket';
import { createCredentialStore } from './credentialStore';
import { openWifiLink } from './openWifiLink';

export interface WifiTransportOptions {
  discovery: Discovery;
  secureStorage: KeyValueStorage;
  /** The name that the bridge shows for this device. */
  clientName: string;
  createUuid: () => string;
  getRandomBytes: GetRandomBytes;
  createSocket: (url: string) => BridgeSocket;
}

export function createWifiTransport({
  discovery,
  secureStorage,
  clientName,
  createUuid,
  getRandomBytes,
  createSocket,
}: WifiTransportOptions): MidiTransport {
  const credentialStore = createCredentialStore(secureStorage, createUuid);
  const identity = { clientName, credentialStore, getRandomBytes };

  return createTransport({
    kind: 'wifiBridge',
    discovery,
    deleteCredentials: credentialStore.deleteSecret,
    openLink(endpoint, listener, pairingPolicy) {
      const socket = createSocket(`ws://${endpoint.host}:${endpoint.port}`);
      return openWifiLink({ socket, endpoint, identity, pairingPolicy, listener });
    },
  });
}
