import {
  decodeAddressValue,
  encodeAddressValue,
  encodeNoteOn,
  getAddressKey,
  type MidiAddress,
  type MidiMessage,
} from '@/src/midi/messages';
import type { MidiSender, SendOptions, TimedNote } from '@/src/midi/MidiSender';
import { createListenerSet } from '@/src/utils/listenerSet';

import type { MessageLogStore } from './messageLogStore';
import { canSendMessages, type MidiTransport } from './MidiTransport';
import { createReleaseTracker } from './releaseTracker';

const TIMED_NOTE_DURATION_MS = 100;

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

interface SoundingNote {
  address: MidiAddress;
  timer: ReturnType<typeof setTimeout>;
}

export function createMidiSender({
  transports,
  getActiveTransport,
  messageLogStore,
}: MidiSenderOptions): ManagedMidiSender {
  const { addEntry, markNotConfirmed } = messageLogStore.getState();
  const releaseTracker = createReleaseTracker();
  const beforeDisconnectListeners = createListenerSet();
  const timedNotes = new Map<string, SoundingNote>();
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

  function sendTimedNote({ channel, number, velocity }: TimedNote, options?: SendOptions): boolean {
    const address: MidiAddress = { msgType: 'note', channel, number };
    const key = getAddressKey(address);
    // Otherwise the earlier note's Note Off would cut this one short.
    endTimedNote(key);
    if (!sendMessage(encodeNoteOn(channel, number, velocity), options)) return false;
    const timer = setTimeout(() => endTimedNote(key), TIMED_NOTE_DURATION_MS);
    timedNotes.set(key, { address, timer });
    return true;
  }

  function endTimedNote(key: string): void {
    const note = timedNotes.get(key);
    if (!note) return;
    clearTimeout(note.timer);
    timedNotes.delete(key);
    sendRelease(note.address);
  }

  function endTimedNotes(): void {
    [...timedNotes.keys()].forEach(endTimedNote);
  }

  return {
    sendMessage,
    sendTimedNote,
    sendMissedReleases,
    endTimedNotes,
    canSend: () => canSendMessages(getActiveTransport().getState()),
    onBeforeDisconnect: beforeDisconnectListeners.subscribe,

    releaseAllNotes() {
      endTimedNotes();
      releaseTracker.listActiveNotes().forEach(sendRelease);
    },

    setMomentaryAddresses(addresses) {
      transports.forEach((transport) => transport.setMomentaryAddresses(addresses));
    },

    prepareDisconnect() {
      beforeDisconnectListeners.emit();
      endTimedNotes();
    },
  };
}
