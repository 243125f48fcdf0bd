import {
  decodeAddressValue,
  encodeAddressValue,
  getAddressKey,
  type MidiMessage,
} from '@/src/midi/messages';

/** The notes that any client has turned on, latched ones included. */
interface ActiveNotes {
  trackMessage: (message: MidiMessage) => void;
  /** Returns the Note Off of every active note and clears the set. */
  drainNoteOffs: () => MidiMessage[];
}

export function createActiveNotes(): ActiveNotes {
  const noteOffsByAddressKey = new Map<string, MidiMessage>();

  return {
    trackMessage(message) {
      const addressValue = decodeAddressValue(message);
      if (addressValue?.address.msgType !== 'note') return;
      const { address, value } = addressValue;
      if (value === 0) noteOffsByAddressKey.delete(getAddressKey(address));
      else noteOffsByAddressKey.set(getAddressKey(address), encodeAddressValue(address, 0));
    },
    drainNoteOffs() {
      const noteOffs = [...noteOffsByAddressKey.values()];
      noteOffsByAddressKey.clear();
      return noteOffs;
    },
  };
}
