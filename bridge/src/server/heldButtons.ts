import {
  decodeAddressValue,
  encodeAddressValue,
  getAddressKey,
  type MidiAddress,
  type MidiMessage,
} from '@/src/midi/messages';

/** The momentary buttons that one client has pressed and not released. */
export interface HeldButtons {
  /** Applies to later presses. A button that is already held stays held until its release. */
  setMomentaryAddresses: (addresses: readonly MidiAddress[]) => void;
  trackMessage: (message: MidiMessage) => void;
  /** Returns the release message of every held button and clears the set. */
  drainReleases: () => MidiMessage[];
}

export function createHeldButtons(): HeldButtons {
  const heldAddresses = new Map<string, MidiAddress>();
  let momentaryKeys = new Set<string>();

  return {
    setMomentaryAddresses(addresses) {
      momentaryKeys = new Set(addresses.map(getAddressKey));
    },
    trackMessage(message) {
      const addressValue = decodeAddressValue(message);
      if (!addressValue) return;
      const { address, value } = addressValue;
      const key = getAddressKey(address);
      if (value > 0 && momentaryKeys.has(key)) heldAddresses.set(key, address);
      else heldAddresses.delete(key);
    },
    drainReleases() {
      const releases = [...heldAddresses.values()].map((address) => encodeAddressValue(address, 0));
      heldAddresses.clear();
      return releases;
    },
  };
}
