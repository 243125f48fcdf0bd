import type { MidiAddress, MidiMessage } from '@/src/midi/messages';
import type { Unsubscribe } from '@/src/utils/listenerSet';

import type { EndpointInfo } from './Endpoint';

export type LinkStatus = 'disconnected' | 'searching' | 'connecting' | 'connected' | 'reconnecting';

/** Why an attempt failed or a link ended. Only `unreachable` and `lost` are retried. */
export type LinkFailure =
  | 'unreachable'
  | 'lost'
  | 'notPaired'
  | 'pairingDenied'
  | 'pairingNotSaved'
  | 'appOutdated'
  | 'bridgeOutdated';

/** The MIDI port that the endpoint writes to. */
export interface OutputStatus {
  readonly outputName: string;
  readonly isAvailable: boolean;
}

export interface LinkState {
  readonly status: LinkStatus;
  /** The endpoint of the last `connect`. It outlives a failure, and `disconnect` clears it. */
  readonly target: EndpointInfo | null;
  readonly failure: LinkFailure | null;
  /** Set while the bridge waits for the user to press Allow. */
  readonly pairingCode: string | null;
  /** Null unless connected. */
  readonly output: OutputStatus | null;
  readonly roundTripMs: number | null;
}

export interface DiscoveryState {
  /** A bridge with several addresses has one entry for each. */
  readonly discoveredEndpoints: readonly EndpointInfo[];
  /** True if the system denies the app access to the local network. */
  readonly isAccessDenied: boolean;
}

export type TransportState = LinkState & DiscoveryState;

/** Whether an attempt may show a pairing request on the computer. */
export type PairingPolicy = 'never' | 'ifUnpaired' | 'always';

export interface ConnectOptions {
  /** The saved or typed name and address, which work without discovery. */
  knownEndpoint?: EndpointInfo;
  /** Applies until an attempt reaches the endpoint, for at most 60 s. Defaults to `never`. */
  pairingPolicy?: PairingPolicy;
  /** Defaults to true. */
  autoReconnect?: boolean;
}

/** One way to reach MIDI software. It has at most one link at a time. */
export interface MidiTransport {
  getState: () => TransportState;
  onStateChange: (listener: (state: TransportState) => void) => Unsubscribe;
  /** Keeps `discoveredEndpoints` current until the returned function is called. */
  discover: () => Unsubscribe;
  connect: (id: string, options?: ConnectOptions) => void;
  /**
   * Sends synchronously, or drops `bytes` and returns false. `onNotConfirmed` is called if the link
   * or its output fails before the endpoint has confirmed the message.
   */
  send: (bytes: MidiMessage, onNotConfirmed?: () => void) => boolean;
  disconnect: () => void;
  setAutoReconnect: (autoReconnect: boolean) => void;
  /** Lists the buttons that the endpoint must release if the link dies. Kept across links. */
  setMomentaryAddresses: (addresses: readonly MidiAddress[]) => void;
  /** Restarts a running scan and, if a link is awaited, makes an attempt outside the schedule. */
  retryNow: () => void;
  /** Checks that the link has survived the app's time in the background. */
  verifyLink: () => void;
  /** Deletes the credentials of endpoint `id`. */
  forgetEndpoint: (id: string) => Promise<void>;
}

export function canSendMessages(state: LinkState): boolean {
  return state.output?.isAvailable === true;
}
