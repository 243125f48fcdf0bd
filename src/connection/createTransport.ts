import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/src/utils/listenerSet';

import type { EndpointInfo } from './Endpoint';
import { createLinkStateMachine, DISCONNECTED_STATE, isAwaitingLink } from './linkStateMachine';
import type { MidiTransport, TransportState } from './MidiTransport';
import type { DiscoveryListener, TransportDriver } from './TransportDriver';

/** Combines the discovery and the links of `driver` with the shared state machine. */
export function createTransport(driver: TransportDriver): MidiTransport {
  const store = createStore<TransportState>(() => ({
    ...DISCONNECTED_STATE,
    discoveredEndpoints: [],
    isAccessDenied: false,
  }));
  const stateMachine = createLinkStateMachine({
    openLink: driver.openLink,
    listCandidates: (target) => listCandidates(target, store.getState().discoveredEndpoints),
    onStateChange: publishLinkState,
  });
  const discoveryListener: DiscoveryListener = {
    onEndpointsChange: (discoveredEndpoints) => store.setState({ discoveredEndpoints }),
    onAccessChange: (isAccessDenied) => store.setState({ isAccessDenied }),
    onAnnounce(id) {
      if (id === stateMachine.getState().target?.id) stateMachine.retryNow();
    },
  };
  let discoverCallCount = 0;
  let stopScan: Unsubscribe | null = null;

  function publishLinkState(): void {
    const linkState = stateMachine.getState();
    const isSearching = discoverCallCount > 0 && linkState.status === 'disconnected';
    store.setState(isSearching ? { ...linkState, status: 'searching' } : linkState);
    updateScan();
  }

  /** A working link needs no scan, which would compete with it for the radio. */
  function updateScan(): void {
    if (discoverCallCount > 0 || isAwaitingLink(stateMachine.getState())) {
      stopScan ??= driver.discovery.startScan(discoveryListener);
    } else if (stopScan) {
      stopScan();
      stopScan = null;
      store.setState({ discoveredEndpoints: [] });
    }
  }

  return {
    ...stateMachine,
    getState: store.getState,
    onStateChange: store.subscribe,

    discover() {
      discoverCallCount += 1;
      publishLinkState();
      return () => {
        discoverCallCount -= 1;
        publishLinkState();
      };
    },

    connect(id, options = {}) {
      const unknownEndpoint = { id, kind: driver.kind, name: id, host: null, port: null };
      stateMachine.connect(options.knownEndpoint ?? unknownEndpoint, options);
    },

    retryNow() {
      if (stopScan) {
        stopScan();
        stopScan = driver.discovery.startScan(discoveryListener);
      }
      stateMachine.retryNow();
    },

    forgetEndpoint: async (id) => driver.deleteCredentials?.(id),
  };
}

/** Returns the advertised addresses of `target`, then its own: either can be out of date. */
function listCandidates(
  target: EndpointInfo,
  discoveredEndpoints: readonly EndpointInfo[],
): EndpointInfo[] {
  const candidates = discoveredEndpoints.filter(({ id }) => id === target.id);
  const isListed = candidates.some(
    ({ host, port }) => host === target.host && port === target.port,
  );
  const lacksAddress = target.kind === 'wifiBridge' && target.host === null;
  return isListed || lacksAddress ? candidates : [...candidates, target];
}
