import {
  encodeAddressValue,
  encodeNoteOn,
  getAddressKey,
  type MidiAddress,
} from '@/src/midi/messages';
import type { MidiSender } from '@/src/midi/MidiSender';

const TIMED_NOTE_DURATION_MS = 100;

/** The notes of cues and tests, which end by themselves. */
interface TimedNotes {
  sendNote: MidiSender['sendTimedNote'];
  endAllNotes: () => void;
  /** Includes a note from before its Note On until after its Note Off. */
  listAddresses: () => MidiAddress[];
}

interface ActiveNote {
  address: MidiAddress;
  timer: ReturnType<typeof setTimeout>;
}

export function createTimedNotes(
  sendMessage: MidiSender['sendMessage'],
  onAddressesChange: () => void,
): TimedNotes {
  const activeNotes = new Map<string, ActiveNote>();

  function listAddresses(): MidiAddress[] {
    return [...activeNotes.values()].map(({ address }) => address);
  }

  function addNote(address: MidiAddress): void {
    const timer = setTimeout(() => endNote(address), TIMED_NOTE_DURATION_MS);
    activeNotes.set(getAddressKey(address), { address, timer });
    onAddressesChange();
  }

  function removeNote(address: MidiAddress): void {
    const key = getAddressKey(address);
    clearTimeout(activeNotes.get(key)?.timer);
    activeNotes.delete(key);
    onAddressesChange();
  }

  function endNote(address: MidiAddress): void {
    if (!activeNotes.has(getAddressKey(address))) return;
    sendMessage(encodeAddressValue(address, 0));
    removeNote(address);
  }

  return {
    sendNote({ channel, number, velocity }, options) {
      const address: MidiAddress = { msgType: 'note', channel, number };
      // Otherwise the earlier note's Note Off would cut this one short.
      endNote(address);
      // The bridge releases only a note whose address was listed when its Note On arrived.
      addNote(address);
      const isSent = sendMessage(encodeNoteOn(channel, number, velocity), options);
      if (!isSent) removeNote(address);
      return isSent;
    },
    endAllNotes: () => listAddresses().forEach(endNote),
    listAddresses,
  };
}
