import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoticeStore } from '@/src/notices/noticeStore';
import type { EndpointRepository } from '@/src/storage/types';
import type { Unsubscribe } from '@/src/utils/listenerSet';

import {
  type Endpoint,
  type EndpointInfo,
  type EndpointKind,
  UNIDENTIFIED_BRIDGE_ID,
} from './Endpoint';
import type { LinkState, MidiTransport, PairingPolicy, TransportState } from './MidiTransport';

export interface ConnectionState {
  /** The transport that messages go to. The other one is disconnected. */
  activeKind: EndpointKind;
  transportStates: Readonly<Record<EndpointKind, TransportState>>;
  /** Most recently connected first. */
  savedEndpoints: readonly Endpoint[];

  /** Loads `savedEndpoints` and connects to the first, unless its auto-reconnect is off. */
  restoreLastEndpoint: () => Promise<void>;
  /** Scans on both transports until the returned function is called. */
  discoverEndpoints: () => Unsubscribe;
  connectEndpoint: (endpoint: EndpointInfo, pairingPolicy: PairingPolicy) => void;
  disconnectEndpoint: () => void;
  forgetEndpoint: (endpoint: EndpointInfo) => void;
  setAutoReconnect: (endpoint: Endpoint, autoReconnect: boolean) => void;
}

export type ConnectionStore = StoreApi<ConnectionState>;

interface ConnectionStoreOptions {
  transports: Record<EndpointKind, MidiTransport>;
  endpointRepository: EndpointRepository;
  noticeStore: NoticeStore;
  /** Runs before the user ends a link, while it still works. */
  onBeforeDisconnect: () => void;
}

export function selectLink(state: ConnectionState): LinkState {
  return state.transportStates[state.activeKind];
}

export function createConnectionStore({
  transports,
  endpointRepository,
  noticeStore,
  onBeforeDisconnect,
}: ConnectionStoreOptions): { connectionStore: ConnectionStore; dispose: () => void } {
  let isDisposed = false;

  const store = createStore<ConnectionState>((set, get) => ({
    activeKind: 'wifiBridge',
    transportStates: {
      wifiBridge: transports.wifiBridge.getState(),
      usb: transports.usb.getState(),
    },
    savedEndpoints: [],

    async restoreLastEndpoint() {
      const savedEndpoints = await endpointRepository.listEndpoints().catch(() => {
        showWarning('Your saved connections couldn’t be read. Open Connection to connect.');
        return [];
      });
      set({ savedEndpoints });
      const [lastEndpoint] = savedEndpoints;
      if (isDisposed || selectLink(get()).target || !lastEndpoint?.autoReconnect) return;
      get().connectEndpoint(lastEndpoint, 'never');
    },

    discoverEndpoints() {
      const stopFunctions = Object.values(transports).map((transport) => transport.discover());
      return () => stopFunctions.forEach((stopDiscovery) => stopDiscovery());
    },

    connectEndpoint(endpoint, pairingPolicy) {
      get().disconnectEndpoint();
      set({ activeKind: endpoint.kind });
      // A typed address that does not answer is probably mistyped, so it is not retried.
      const autoReconnect =
        findSavedEndpoint(endpoint.id)?.autoReconnect ?? endpoint.id !== UNIDENTIFIED_BRIDGE_ID;
      transports[endpoint.kind].connect(endpoint.id, {
        knownEndpoint: endpoint,
        pairingPolicy,
        autoReconnect,
      });
    },

    disconnectEndpoint() {
      if (!selectLink(get()).target) return;
      onBeforeDisconnect();
      transports[get().activeKind].disconnect();
    },

    forgetEndpoint({ id, kind, name }) {
      if (selectLink(get()).target?.id === id) get().disconnectEndpoint();
      set({ savedEndpoints: get().savedEndpoints.filter((endpoint) => endpoint.id !== id) });
      Promise.all([
        transports[kind].forgetEndpoint(id),
        endpointRepository.deleteEndpoint(id),
      ]).catch(() =>
        showWarning(`${name} couldn’t be forgotten completely. It may be listed again.`),
      );
    },

    setAutoReconnect(endpoint, autoReconnect) {
      const changedEndpoint = { ...endpoint, autoReconnect };
      set({
        savedEndpoints: get().savedEndpoints.map((savedEndpoint) =>
          savedEndpoint.id === endpoint.id ? changedEndpoint : savedEndpoint,
        ),
      });
      saveEndpoint(changedEndpoint);
    },
  }));

  function showWarning(text: string): void {
    noticeStore.getState().showNotice(text, 'warning');
  }

  function findSavedEndpoint(endpointId: string): Endpoint | undefined {
    return store.getState().savedEndpoints.find(({ id }) => id === endpointId);
  }

  function saveEndpoint(endpoint: Endpoint): void {
    const transport = transports[endpoint.kind];
    if (transport.getState().target?.id === endpoint.id) {
      transport.setAutoReconnect(endpoint.autoReconnect);
    }
    endpointRepository
      .saveEndpoint(endpoint)
      .catch(() =>
        showWarning(`The connection to ${endpoint.name} couldn’t be saved for next time.`),
      );
  }

  function recordConnection(target: EndpointInfo): void {
    const endpoint: Endpoint = {
      ...target,
      lastConnectedAt: new Date().toISOString(),
      autoReconnect: findSavedEndpoint(target.id)?.autoReconnect ?? true,
    };
    const otherEndpoints = store.getState().savedEndpoints.filter(({ id }) => id !== target.id);
    store.setState({ savedEndpoints: [endpoint, ...otherEndpoints] });
    saveEndpoint(endpoint);
  }

  function followTransport(kind: EndpointKind): Unsubscribe {
    return transports[kind].onStateChange((state) => {
      const { transportStates } = store.getState();
      store.setState({ transportStates: { ...transportStates, [kind]: state } });
      const isNewLink =
        state.status === 'connected' && transportStates[kind].status !== 'connected';
      if (isNewLink && state.target) recordConnection(state.target);
    });
  }

  const subscriptions = [followTransport('wifiBridge'), followTransport('usb')];
  return {
    connectionStore: store,
    dispose() {
      isDisposed = true;
      store.getState().disconnectEndpoint();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
