import type { EndpointInfo } from '@/src/connection/Endpoint';
import type { LinkState } from '@/src/connection/MidiTransport';
import type { Services } from '@/src/services/Services';

import { createFakeTransport, FAKE_ENDPOINTS, type FakeTransport } from './fakeTransport';

const SECOND_BRIDGE: EndpointInfo = {
  id: 'front-of-house',
  kind: 'wifiBridge',
  name: 'Front of House PC',
  host: '192.0.2.20',
  port: 21950,
};

/** Each script runs before the app connects to its saved bridge at launch. */
const SCRIPTS: Record<string, (wifi: FakeTransport, usb: FakeTransport) => void> = {
  connected: () => {},
  disconnected: (wifi) => runAfterLaunchAttempt(wifi, wifi.disconnect),
  reconnecting: (wifi) => wifi.setEndpoints([SECOND_BRIDGE]),
  nothingFound(wifi, usb) {
    wifi.setEndpoints([]);
    usb.setEndpoints([]);
  },
  waitingForAllow(wifi) {
    const knownEndpoint = FAKE_ENDPOINTS.wifiBridge;
    wifi.setRefusal('notPaired');
    runAfterLaunchAttempt(wifi, () =>
      wifi.connect(knownEndpoint.id, { knownEndpoint, pairingPolicy: 'always' }),
    );
  },
  pairingDenied: (wifi) => wifi.setRefusal('pairingDenied'),
  pairAgain: (wifi) => wifi.setRefusal('notPaired'),
  appOutdated: (wifi) => wifi.setRefusal('appOutdated'),
  bridgeOutdated: (wifi) => wifi.setRefusal('bridgeOutdated'),
  noOutput: (wifi) => wifi.setOutputAvailable(false),
  denied: (wifi) => wifi.setAccessDenied(true),
};

/** Returns fake transports that show the connection state `scriptName`. */
export function createScriptedTransports(scriptName: string): Services['transports'] {
  const runScript = SCRIPTS[scriptName];
  if (!runScript) {
    throw new Error(
      `connection must be one of ${Object.keys(SCRIPTS).join(', ')}, got ${scriptName}`,
    );
  }
  const wifiBridge = createFakeTransport('wifiBridge');
  const usb = createFakeTransport('usb');
  wifiBridge.setEndpoints([FAKE_ENDPOINTS.wifiBridge, SECOND_BRIDGE]);
  runScript(wifiBridge, usb);
  return { wifiBridge, usb };
}

function runAfterLaunchAttempt(transport: FakeTransport, action: () => void): void {
  const unsubscribe = transport.onStateChange(({ status, failure }: LinkState) => {
    if (status !== 'connected' && failure === null) return;
    unsubscribe();
    queueMicrotask(action);
  });
}
