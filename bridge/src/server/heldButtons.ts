import {
  decodeAddressValue,
  encodeAddressValue,
  getAddressKey,
  type MidiAddress,
  type MidiMessage,
} from '@/src/midi/messages';

/** The momentary buttons that one client has pressed and not released. */
interface HeldButtons {
  /** Applies to later presses. A button that is already held stays held until its release. */
  setMomentaryAddresses: (addresses: readonly MidiAddress[]) => void;
  /** Returns true if `message` released a held button. */
  trackMessage: (message: MidiMessage) => boolean;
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
      if (!addressValue) return false;
      const { address, value } = addressValue;
      const key = getAddressKey(address);
      const wasHeld = heldAddresses.delete(key);
      if (value > 0 && momentaryKeys.has(key)) heldAddresses.set(key, address);
      return wasHeld && value === 0;
    },
    drainReleases() {
      const releases = [...heldAddresses.values()].map((address) => encodeAddressValue(address, 0));
      heldAddresses.clear();
      return releases;
    },
  };
}
