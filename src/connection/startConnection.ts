import type { MidiSender } from '@/src/midi/MidiSender';
import type { NoticeStore } from '@/src/notices/noticeStore';
import type { Services } from '@/src/services/Services';
import type { EndpointRepository } from '@/src/storage/types';

import { type ConnectionStore, createConnectionStore } from './connectionStore';
import { createMidiSender } from './createMidiSender';
import { createMessageLogStore, type MessageLogStore } from './messageLogStore';
import type { MidiTransport } from './MidiTransport';

export interface Connection {
  connectionStore: ConnectionStore;
  messageLogStore: MessageLogStore;
  midiSender: MidiSender;
  dispose: () => void;
}

interface ConnectionOptions {
  services: Pick<Services, 'transports' | 'appLifecycle' | 'networkMonitor'>;
  endpointRepository: EndpointRepository;
  noticeStore: NoticeStore;
}

/** Wires the transports to the stores and the device's events, and connects to the last endpoint. */
export function startConnection({
  services,
  endpointRepository,
  noticeStore,
}: ConnectionOptions): Connection {
  const transports = Object.values(services.transports);
  const messageLogStore = createMessageLogStore();
  const midiSender = createMidiSender({ transports, getActiveTransport, messageLogStore });
  const { connectionStore, dispose: disposeStore } = createConnectionStore({
    transports: services.transports,
    endpointRepository,
    noticeStore,
    onBeforeDisconnect: midiSender.prepareDisconnect,
  });

  function getActiveTransport(): MidiTransport {
    return services.transports[connectionStore.getState().activeKind];
  }

  function handleActiveChange(isActive: boolean): void {
    if (!isActive) return midiSender.endTimedNotes();
    getActiveTransport().verifyLink();
    transports.forEach((transport) => transport.retryNow());
  }

  const subscriptions = [
    ...transports.map((transport) => transport.onStateChange(midiSender.sendMissedReleases)),
    services.appLifecycle.onActiveChange(handleActiveChange),
    services.networkMonitor.onNetworkAvailable(services.transports.wifiBridge.retryNow),
  ];
  void connectionStore.getState().restoreLastEndpoint();

  return {
    connectionStore,
    messageLogStore,
    midiSender,
    dispose() {
      disposeStore();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
