import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';

import { SERVICE_TYPE } from '@/protocol/constants';
import type { EndpointInfo } from '@/src/connection/Endpoint';
import type { Discovery, DiscoveryListener } from '@/src/connection/TransportDriver';
import type { Unsubscribe } from '@/src/utils/listenerSet';

/** Android fails a scan that starts before the previous one has finished stopping. */
const RESTART_DELAY_MS = 500;
/** A scan can end silently, and before Android 14 it does not report a changed address. */
const RESCAN_INTERVAL_MS = 15_000;
/** A listed service that a new scan has not resolved after this long is gone. */
const RESOLVE_TIMEOUT_MS = 5000;

const ACCESS_DENIED_CODES: Partial<Record<ZeroconfError['domain'], number>> = {
  DNSSD: -65570,
  NsdManager: 7,
};

/** Finds bridges through mDNS. The first scan shows iOS's Local Network prompt. */
export function createZeroconfDiscovery(): Discovery {
  let lastStopTime = -Infinity;

  return {
    startScan(listener) {
      const delayMs = Math.max(0, lastStopTime + RESTART_DELAY_MS - performance.now());
      const stopScan = startRepeatingScan(listener, delayMs);
      return () => {
        stopScan();
        lastStopTime = performance.now();
      };
    },
  };
}

function startRepeatingScan(listener: DiscoveryListener, delayMs: number): Unsubscribe {
  const zeroconf = new Zeroconf();
  const resolvedNames = new Set<string>();
  /** Most recently resolved first. It outlives a rescan, so the list does not flicker. */
  let services: Service[] = [];
  let timer = setTimeout(startScan, delayMs);
  let isStopped = false;
  let hasScanReportedAccess = false;

  function startScan(): void {
    resolvedNames.clear();
    zeroconf.scan({ type: SERVICE_TYPE, protocol: 'tcp' });
    timer = setTimeout(removeUnresolvedServices, RESOLVE_TIMEOUT_MS);
  }

  function removeUnresolvedServices(): void {
    setServices(services.filter(({ name }) => resolvedNames.has(name)));
    timer = setTimeout(restartScan, RESCAN_INTERVAL_MS - RESOLVE_TIMEOUT_MS);
  }

  function restartScan(): void {
    zeroconf.stop();
    timer = setTimeout(startScan, RESTART_DELAY_MS);
  }

  function setServices(newServices: Service[]): void {
    services = newServices;
    listener.onEndpointsChange(services.flatMap(listServiceEndpoints));
  }

  function reportScanAccess(isAccessDenied: boolean): void {
    hasScanReportedAccess = true;
    listener.onAccessChange(isAccessDenied);
  }

  async function checkAccess(): Promise<void> {
    // The app declares no Android permission for this, so there is none to request.
    const access = await zeroconf
      .checkLocalNetworkAccess({ type: SERVICE_TYPE, request: false })
      .catch(() => 'unknown');
    // `denied` and `unknown` are only timeouts, so what the scan itself has seen takes precedence.
    if (!isStopped && !hasScanReportedAccess) listener.onAccessChange(access === 'denied');
  }

  zeroconf.on('resolved', (service) => {
    reportScanAccess(false);
    // The access check advertises its own `rnzeroconf-*` service, which has no id.
    const bridgeId = listServiceEndpoints(service)[0]?.id;
    if (bridgeId === undefined) return;
    resolvedNames.add(service.name);
    setServices([service, ...services.filter(({ name }) => name !== service.name)]);
    listener.onAnnounce(bridgeId);
  });
  zeroconf.on('remove', (removedName) => {
    setServices(services.filter(({ name }) => name !== removedName));
  });
  // The next rescan recovers from every other error.
  zeroconf.on('error', ({ domain, code }) => {
    if (code === ACCESS_DENIED_CODES[domain]) reportScanAccess(true);
  });
  void checkAccess();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

/** iOS strips the zone from IPv6 addresses, so only IPv4 addresses are usable. */
function listServiceEndpoints({ name, port, ipv4, txt }: Service): EndpointInfo[] {
  const { id } = txt;
  return id ? ipv4.map((host) => ({ id, kind: 'wifiBridge', name, host, port })) : [];
}
