import {
  decodeAddressValue,
  encodeAddressValue,
  type MidiAddress,
  type MidiMessage,
} from '@/src/midi/messages';
import type { MidiSender, SendOptions } from '@/src/midi/MidiSender';
import { createListenerSet } from '@/src/utils/listenerSet';

import type { MessageLogStore } from './messageLogStore';
import { canSendMessages, type MidiTransport } from './MidiTransport';
import { createReleaseTracker } from './releaseTracker';
import { createTimedNotes } from './timedNotes';

interface MidiSenderOptions {
  transports: readonly MidiTransport[];
  getActiveTransport: () => MidiTransport;
  messageLogStore: MessageLogStore;
}

/** `MidiSender` and the calls that only the connection makes. */
interface ManagedMidiSender extends MidiSender {
  /** Sends the releases that the connected endpoint has missed, if it can receive them. */
  sendMissedReleases: () => void;
  /** Sends the Note Off of every timed note now. */
  endTimedNotes: () => void;
  prepareDisconnect: () => void;
}

export function createMidiSender({
  transports,
  getActiveTransport,
  messageLogStore,
}: MidiSenderOptions): ManagedMidiSender {
  const { addEntry, markNotConfirmed } = messageLogStore.getState();
  const releaseTracker = createReleaseTracker();
  const beforeDisconnectListeners = createListenerSet();
  const timedNotes = createTimedNotes(sendMessage, announceMomentaryAddresses);
  let buttonAddresses: readonly MidiAddress[] = [];
  let nextEntryId = 0;

  function sendMessage(message: MidiMessage, options: SendOptions = {}): boolean {
    const transport = getActiveTransport();
    const isSent = transport.send(message, handleNotConfirmed);

    const id = nextEntryId++;
    const endpointId = transport.getState().target?.id ?? null;
    const retryRelease = trackMessage(message, isSent ? endpointId : null, options);
    addEntry({
      id,
      ts: Date.now(),
      bytes: message,
      endpointId,
      status: isSent ? 'sent' : 'notSent',
    });
    return isSent;

    function handleNotConfirmed(): void {
      markNotConfirmed(id);
      retryRelease?.();
      options.onNotConfirmed?.();
    }
  }

  /** If `message` turned something off at `receiverId`, returns a function that retries that. */
  function trackMessage(
    message: MidiMessage,
    receiverId: string | null,
    { isMomentary }: SendOptions,
  ): (() => void) | null {
    const addressValue = decodeAddressValue(message);
    if (!addressValue || (addressValue.address.msgType === 'cc' && !isMomentary)) return null;

    const { address, value } = addressValue;
    if (value > 0) {
      if (receiverId !== null) releaseTracker.recordPress(receiverId, address);
      return null;
    }

    const wasActive = releaseTracker.recordRelease(receiverId, address);
    if (receiverId === null || !wasActive) return null;
    return () => {
      releaseTracker.recordUnconfirmedRelease(receiverId, address);
      sendMissedReleases();
    };
  }

  function sendRelease(address: MidiAddress): void {
    sendMessage(encodeAddressValue(address, 0), { isMomentary: true });
  }

  function sendMissedReleases(): void {
    const state = getActiveTransport().getState();
    if (!state.target || !canSendMessages(state)) return;
    releaseTracker.listMissedReleases(state.target.id).forEach(sendRelease);
  }

  function announceMomentaryAddresses(): void {
    const addresses = [...buttonAddresses, ...timedNotes.listAddresses()];
    transports.forEach((transport) => transport.setMomentaryAddresses(addresses));
  }

  return {
    sendMessage,
    sendTimedNote: timedNotes.sendNote,
    sendMissedReleases,
    endTimedNotes: timedNotes.endAllNotes,
    canSend: () => canSendMessages(getActiveTransport().getState()),
    onBeforeDisconnect: beforeDisconnectListeners.subscribe,

    releaseAllNotes() {
      timedNotes.endAllNotes();
      releaseTracker.listActiveNotes().forEach(sendRelease);
    },

    restoreActiveNotes(addresses) {
      const { target } = getActiveTransport().getState();
      if (target) addresses.forEach((address) => releaseTracker.recordPress(target.id, address));
    },

    setMomentaryAddresses(addresses) {
      buttonAddresses = addresses;
      announceMomentaryAddresses();
    },

    prepareDisconnect() {
      beforeDisconnectListeners.emit();
      timedNotes.endAllNotes();
    },
  };
}
