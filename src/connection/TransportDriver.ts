import type { MidiAddress, MidiMessage } from '@/src/midi/messages';
import type { Unsubscribe } from '@/src/utils/listenerSet';

import type { EndpointInfo, EndpointKind } from './Endpoint';
import type { LinkFailure, OutputStatus, PairingPolicy } from './MidiTransport';

export interface DiscoveryListener {
  onEndpointsChange: (endpoints: readonly EndpointInfo[]) => void;
  /** Endpoint `id`, which is already listed, has just been advertised or plugged in. */
  onAnnounce: (id: string) => void;
  onAccessChange: (isAccessDenied: boolean) => void;
}

export interface Discovery {
  /** Scans until the returned function is called. */
  startScan: (listener: DiscoveryListener) => Unsubscribe;
}

export interface LinkListener {
  onPairingStart: (endpoint: EndpointInfo, pairingCode: string) => void;
  onOpen: (endpoint: EndpointInfo, output: OutputStatus) => void;
  onOutputChange: (output: OutputStatus) => void;
  onRoundTrip: (roundTripMs: number) => void;
  /** The link has released its resources and reports nothing more. */
  onFailure: (failure: LinkFailure) => void;
}

/** One attempt to connect and, if it succeeds, the connection. Only `close` precedes `onOpen`. */
export interface Link {
  send: (message: MidiMessage, onNotConfirmed?: () => void) => boolean;
  setMomentaryAddresses?: (addresses: readonly MidiAddress[]) => void;
  verify: () => void;
  close: () => void;
}

/** The part of a transport that differs between Wi-Fi and USB. It never retries. */
export interface TransportDriver {
  kind: EndpointKind;
  discovery: Discovery;
  /** Returns before it calls `listener`. */
  openLink: (endpoint: EndpointInfo, listener: LinkListener, pairingPolicy: PairingPolicy) => Link;
  deleteCredentials?: (id: string) => Promise<void>;
}
