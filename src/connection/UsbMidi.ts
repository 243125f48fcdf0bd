import type { Unsubscribe } from '@/src/utils/listenerSet';

export interface UsbDestination {
  /** Stays the same after a replug. */
  readonly id: string;
  readonly name: string;
}

/** The platform's USB MIDI API. At most one destination is open. */
export interface UsbMidi {
  listDestinations: () => Promise<UsbDestination[]>;
  /** `listener` runs when a device is plugged in or removed. */
  onDestinationsChange: (listener: () => void) => Unsubscribe;
  /**
   * Closes any other destination and opens `id`, unless its port is still open. Rejects if it is
   * missing or busy. Calls must not overlap.
   */
  openDestination: (id: string) => Promise<void>;
  closeDestination: () => void;
  /** Sends synchronously. Throws if no destination is open or the write fails. */
  sendBytes: (bytes: Uint8Array) => void;
}
