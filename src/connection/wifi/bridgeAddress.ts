import { DEFAULT_BRIDGE_PORT } from '@/protocol/constants';

import { type EndpointInfo, UNIDENTIFIED_BRIDGE_ID } from '../Endpoint';

const ADDRESS_PATTERN = /^(?:(?:ws|http):\/\/)?([a-z\d.-]+?)\.?(?::(\d{1,5}))?\/?$/;
// A leading zero is refused because some resolvers read that octet as octal.
const IPV4_PATTERN = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/;
const HOST_NAME_PATTERN = /^(?:[a-z\d][a-z\d-]{0,62}\.)*[a-z][a-z\d-]{0,62}$/;
const MAX_PORT = 65_535;

/** Parses an IPv4 address or a host name, with an optional port. Returns null for other text. */
export function parseBridgeAddress(text: string): EndpointInfo | null {
  const [, host, portText] = ADDRESS_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (host === undefined || !(IPV4_PATTERN.test(host) || HOST_NAME_PATTERN.test(host))) return null;
  const port = portText === undefined ? DEFAULT_BRIDGE_PORT : Number(portText);
  if (port < 1 || port > MAX_PORT) return null;

  const name = port === DEFAULT_BRIDGE_PORT ? host : `${host}:${port}`;
  return { id: UNIDENTIFIED_BRIDGE_ID, kind: 'wifiBridge', name, host, port };
}
