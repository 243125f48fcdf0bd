import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { getResponder } from '@homebridge/ciao';

import { PROTOCOL_VERSION, SERVICE_TYPE } from '@/protocol/constants';

import { ALL_INTERFACES_HOST } from './addresses';

const MDNS_PORT = 5353;

interface AdvertisementOptions {
  bridgeId: string;
  bridgeName: string;
  host: string;
  port: number;
  onError: (error: unknown) => void;
}

interface Advertisement {
  /** Tells browsing devices that the bridge has gone. */
  stop: () => Promise<void>;
}

/** Rejects if another program holds the port exclusively. The library only prints that error. */
async function checkMdnsPort(): Promise<void> {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  await once(socket.bind(MDNS_PORT), 'listening').finally(() => socket.close());
}

/** Advertises the bridge over mDNS. The library follows network changes and name conflicts. */
export function advertiseBridge(options: AdvertisementOptions): Advertisement {
  const { bridgeId, bridgeName, host, port, onError } = options;
  // With IPv6 enabled, the responder crashes when an interface loses its IPv4 address.
  const responder = getResponder({ disableIpv6: true });
  const service = responder.createService({
    name: bridgeName,
    type: SERVICE_TYPE,
    port,
    txt: { id: bridgeId, version: String(PROTOCOL_VERSION) },
    // The default host name is the service name, which the computer's own responder already holds.
    hostname: `cuelight-${bridgeId.slice(-12)}`,
    disabledIpv6: true,
    restrictedAddresses: host === ALL_INTERFACES_HOST ? undefined : [host],
  });
  Promise.all([checkMdnsPort(), service.advertise()]).catch(onError);

  return { stop: () => responder.shutdown().catch(onError) };
}
