import { decodeAddressValue, getAddressKey, type MidiMessage } from '@/src/midi/messages';

/** The system can still list a port for a moment after its device is unplugged. */
const UNPLUG_LATENCY_MS = 500;

/**
 * The releases that may not have reached the device. A write to an unplugged port succeeds, so a
 * release stays pending until a later poll finds the same port still present.
 */
interface PendingReleases {
  addRelease: (message: MidiMessage) => void;
  /** Adds a Note Off. Any other written message supersedes the release of its address. */
  trackMessage: (message: MidiMessage, isWritten: boolean) => void;
  /** Removes the releases that the port, which is present now, must have delivered. */
  confirmDelivery: () => void;
  listReleases: () => MidiMessage[];
  clear: () => void;
}

export function createPendingReleases(): PendingReleases {
  const releasesByAddressKey = new Map<string, { message: MidiMessage; timeMs: number }>();

  function addRelease(message: MidiMessage): void {
    const address = decodeAddressValue(message)?.address;
    if (!address) return;
    releasesByAddressKey.set(getAddressKey(address), { message, timeMs: performance.now() });
  }

  return {
    addRelease,
    trackMessage(message, isWritten) {
      const addressValue = decodeAddressValue(message);
      if (!addressValue) return;
      const { address, value } = addressValue;
      if (address.msgType === 'note' && value === 0) addRelease(message);
      else if (isWritten) releasesByAddressKey.delete(getAddressKey(address));
    },
    confirmDelivery() {
      const confirmedTimeMs = performance.now() - UNPLUG_LATENCY_MS;
      for (const [key, { timeMs }] of releasesByAddressKey) {
        if (timeMs < confirmedTimeMs) releasesByAddressKey.delete(key);
      }
    },
    listReleases: () => [...releasesByAddressKey.values()].map(({ message }) => message),
    clear: () => releasesByAddressKey.clear(),
  };
}
