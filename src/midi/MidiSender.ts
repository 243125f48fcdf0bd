import type { Unsubscribe } from '@/src/utils/listenerSet';

import type { MidiAddress, MidiMessage } from './messages';

export interface SendOptions {
  /**
   * True for the press and the release of a CC button that sends on release. A release that is
   * missed is then sent after a reconnect, as a missed Note Off always is.
   */
  isMomentary?: boolean;
  /** Called if the link dies before the endpoint has confirmed the message. */
  onNotConfirmed?: () => void;
}

export interface TimedNote {
  channel: number;
  number: number;
  velocity: number;
}

/** The one path from the app to the active transport. It logs each message after sending it. */
export interface MidiSender {
  /** Returns true if `sendMessage` would not drop a message now. */
  canSend: () => boolean;
  /** Sends synchronously. Returns false if the message was dropped and logged as "not sent". */
  sendMessage: (message: MidiMessage, options?: SendOptions) => boolean;
  /**
   * Sends Note On now and Note Off after 100 ms, or earlier if the app leaves the foreground or
   * the user disconnects. Returns false if the Note On was dropped.
   */
  sendTimedNote: (note: TimedNote, options?: SendOptions) => boolean;
  /** Sends a Note Off for every note that the app has on. */
  releaseAllNotes: () => void;
  /** Counts notes from before a restart as on at the chosen endpoint. It sends nothing. */
  restoreActiveNotes: (addresses: readonly MidiAddress[]) => void;
  /** Lists the buttons that the bridge must release if the link dies. */
  setMomentaryAddresses: (addresses: readonly MidiAddress[]) => void;
  /** `listener` runs before the user disconnects or changes endpoint, while sends still work. */
  onBeforeDisconnect: (listener: () => void) => Unsubscribe;
}
