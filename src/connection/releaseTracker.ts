import { getAddressKey, type MidiAddress } from '@/src/midi/messages';

interface ActiveAddress {
  readonly address: MidiAddress;
  /** True once the app has released the address without the endpoint receiving that. */
  readonly isReleaseMissed: boolean;
}

/** Tracks, for each endpoint, the notes and CC buttons that the app has turned on there. */
interface ReleaseTracker {
  recordPress: (endpointId: string, address: MidiAddress) => void;
  /**
   * Every endpoint except `receiverId`, which is null for an unsent message, misses the release.
   * Returns true if `address` was on at `receiverId`.
   */
  recordRelease: (receiverId: string | null, address: MidiAddress) => boolean;
  /** Undoes a `recordRelease` that returned true, unless the address was pressed again since. */
  recordUnconfirmedRelease: (endpointId: string, address: MidiAddress) => void;
  listMissedReleases: (endpointId: string) => MidiAddress[];
  /** Returns the notes that the app has turned on at any endpoint and has not released. */
  listActiveNotes: () => MidiAddress[];
}

export function createReleaseTracker(): ReleaseTracker {
  const addressesByEndpointId = new Map<string, Map<string, ActiveAddress>>();

  function getActiveAddresses(endpointId: string): Map<string, ActiveAddress> {
    const activeAddresses = addressesByEndpointId.get(endpointId) ?? new Map();
    addressesByEndpointId.set(endpointId, activeAddresses);
    return activeAddresses;
  }

  return {
    recordPress(endpointId, address) {
      getActiveAddresses(endpointId).set(getAddressKey(address), {
        address,
        isReleaseMissed: false,
      });
    },

    recordRelease(receiverId, address) {
      const key = getAddressKey(address);
      const wasActive = receiverId !== null && getActiveAddresses(receiverId).delete(key);
      for (const activeAddresses of addressesByEndpointId.values()) {
        if (activeAddresses.has(key)) activeAddresses.set(key, { address, isReleaseMissed: true });
      }
      return wasActive;
    },

    recordUnconfirmedRelease(endpointId, address) {
      const key = getAddressKey(address);
      const activeAddresses = getActiveAddresses(endpointId);
      if (!activeAddresses.has(key)) activeAddresses.set(key, { address, isReleaseMissed: true });
    },

    listMissedReleases: (endpointId) =>
      [...getActiveAddresses(endpointId).values()]
        .filter(({ isReleaseMissed }) => isReleaseMissed)
        .map(({ address }) => address),

    listActiveNotes() {
      const notes = new Map<string, MidiAddress>();
      for (const activeAddresses of addressesByEndpointId.values()) {
        activeAddresses.forEach(({ address, isReleaseMissed }, key) => {
          if (address.msgType === 'note' && !isReleaseMissed) notes.set(key, address);
        });
      }
      return [...notes.values()];
    },
  };
}
