import { createTransport } from '@/src/connection/createTransport';
import {
  type EndpointInfo,
  type EndpointKind,
  UNIDENTIFIED_BRIDGE_ID,
} from '@/src/connection/Endpoint';
import type { LinkFailure, MidiTransport, PairingPolicy } from '@/src/connection/MidiTransport';
import type { Link, LinkListener } from '@/src/connection/TransportDriver';
import type { MidiAddress, MidiMessage } from '@/src/midi/messages';

import { createDevBridgeEndpoint } from './devBridge';
import { createFakeDiscovery, type FakeDiscovery } from './fakeDiscovery';

export const FAKE_ENDPOINTS: Record<EndpointKind, EndpointInfo> = {
  wifiBridge: createDevBridgeEndpoint(),
  usb: { id: 'usb-interface', kind: 'usb', name: 'USB MIDI Interface', host: null, port: null },
};

const PAIRING_CODE = '482913';
const OUTPUT_NAME = 'Cuelight';
const ROUND_TRIP_MS = 4;

/** The real state machine over scripted endpoints. A listed endpoint connects in a microtask. */
export interface FakeTransport
  extends MidiTransport, Pick<FakeDiscovery, 'setEndpoints' | 'setAccessDenied'> {
  /** The messages that have reached an endpoint, oldest first. */
  readonly sentMessages: MidiMessage[];
  getMomentaryAddresses: () => readonly MidiAddress[];
  getAttemptCount: () => number;
  /**
   * Makes every later attempt fail with `failure`, or succeed if it is null. With `notPaired`, an
   * attempt that may pair waits for `answerPairing`.
   */
  setRefusal: (failure: LinkFailure | null) => void;
  answerPairing: (isAllowed: boolean) => void;
  setConnectDelay: (delayMs: number) => void;
  setOutputAvailable: (isAvailable: boolean) => void;
  /** Later messages are accepted but never arrive. `dropConnection` reports them as not confirmed. */
  stallConnection: () => void;
  dropConnection: () => void;
}

export function createFakeTransport(kind: EndpointKind): FakeTransport {
  const discovery = createFakeDiscovery([FAKE_ENDPOINTS[kind]]);
  const sentMessages: MidiMessage[] = [];
  let momentaryAddresses: readonly MidiAddress[] = [];
  let attemptCount = 0;
  let isOutputAvailable = true;
  let refusal: LinkFailure | null = null;
  let connectDelayMs = 0;
  let linkListener: LinkListener | null = null;
  let pairingEndpoint: EndpointInfo | null = null;
  /** Null unless the link is stalled. */
  let notConfirmedCallbacks: (() => void)[] | null = null;

  function finishAttempt(
    target: EndpointInfo,
    listener: LinkListener,
    pairingPolicy: PairingPolicy,
  ): void {
    const endpoint = discovery
      .listEndpoints()
      .find(({ id, host }) =>
        target.id === UNIDENTIFIED_BRIDGE_ID ? host === target.host : id === target.id,
      );
    if (!endpoint) return listener.onFailure('unreachable');
    if (refusal === 'notPaired' && pairingPolicy !== 'never') {
      pairingEndpoint = endpoint;
      return listener.onPairingStart(endpoint, PAIRING_CODE);
    }
    if (refusal) return listener.onFailure(refusal);
    listener.onOpen(endpoint, { outputName: OUTPUT_NAME, isAvailable: isOutputAvailable });
    if (kind === 'wifiBridge') listener.onRoundTrip(ROUND_TRIP_MS);
  }

  function openLink(
    target: EndpointInfo,
    listener: LinkListener,
    pairingPolicy: PairingPolicy,
  ): Link {
    attemptCount += 1;
    linkListener = listener;
    notConfirmedCallbacks = null;
    let delayTimer: ReturnType<typeof setTimeout> | undefined;
    void new Promise<void>((resolve) => {
      if (connectDelayMs === 0) resolve();
      else delayTimer = setTimeout(resolve, connectDelayMs);
    }).then(() => finishAttempt(target, listener, pairingPolicy));

    return {
      send(message, onNotConfirmed) {
        if (!notConfirmedCallbacks) sentMessages.push(message);
        else if (onNotConfirmed) notConfirmedCallbacks.push(onNotConfirmed);
        return true;
      },
      setMomentaryAddresses(addresses) {
        momentaryAddresses = addresses;
      },
      verify() {
        if (notConfirmedCallbacks) dropConnection();
      },
      close: () => clearTimeout(delayTimer),
    };
  }

  function dropConnection(): void {
    const callbacks = notConfirmedCallbacks ?? [];
    notConfirmedCallbacks = null;
    linkListener?.onFailure('lost');
    callbacks.forEach((onNotConfirmed) => onNotConfirmed());
  }

  const transport = createTransport({ kind, discovery, openLink });
  return {
    ...transport,
    sentMessages,
    getMomentaryAddresses: () => momentaryAddresses,
    getAttemptCount: () => attemptCount,
    dropConnection,
    setEndpoints: discovery.setEndpoints,
    setAccessDenied: discovery.setAccessDenied,
    setRefusal(failure) {
      refusal = failure;
    },
    answerPairing(isAllowed) {
      if (!linkListener || !pairingEndpoint) throw new Error('no pairing request is pending');
      if (!isAllowed) return linkListener.onFailure('pairingDenied');
      refusal = null;
      finishAttempt(pairingEndpoint, linkListener, 'never');
    },
    setConnectDelay(delayMs) {
      connectDelayMs = delayMs;
    },
    setOutputAvailable(isAvailable) {
      isOutputAvailable = isAvailable;
      if (transport.getState().status !== 'connected') return;
      linkListener?.onOutputChange({ outputName: OUTPUT_NAME, isAvailable });
    },
    stallConnection() {
      notConfirmedCallbacks ??= [];
    },
  };
}
