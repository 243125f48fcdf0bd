import { type NetworkInterfaceInfo, networkInterfaces } from 'node:os';
import { isDeepStrictEqual } from 'node:util';

export const LOOPBACK_HOST = '127.0.0.1';
export const ALL_INTERFACES_HOST = '0.0.0.0';

/** Node has no network change event. */
const ADDRESS_POLL_INTERVAL_MS = 5000;

interface AddressWatcher {
  getAddresses: () => string[];
  stop: () => void;
}

export function isLoopbackHost(host: string): boolean {
  return host.startsWith('127.');
}

/** Returns the IPv4 addresses at which a server bound to `host` can be reached. */
export function listReachableAddresses(
  host: string,
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>[]>,
): string[] {
  if (host !== ALL_INTERFACES_HOST) return [host];
  return Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function watchAddresses(host: string, onChange: () => void): AddressWatcher {
  let addresses = listReachableAddresses(host, networkInterfaces());
  const pollTimer = setInterval(() => {
    const previousAddresses = addresses;
    addresses = listReachableAddresses(host, networkInterfaces());
    if (!isDeepStrictEqual(addresses, previousAddresses)) onChange();
  }, ADDRESS_POLL_INTERVAL_MS);

  return { getAddresses: () => addresses, stop: () => clearInterval(pollTimer) };
}
