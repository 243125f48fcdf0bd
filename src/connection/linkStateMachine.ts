import type { MidiAddress } from '@/src/midi/messages';

import type { EndpointInfo } from './Endpoint';
import {
  canSendMessages,
  type ConnectOptions,
  type LinkFailure,
  type LinkState,
  type MidiTransport,
  type OutputStatus,
  type PairingPolicy,
} from './MidiTransport';
import { createReconnectTimer } from './reconnectTimer';
import type { Link, LinkListener, TransportDriver } from './TransportDriver';

/**
 * How long after `connect` a retry may still ask to pair. iOS fails every attempt while its Local
 * Network prompt is open, but a much later request would appear in the middle of a show.
 */
const PAIRING_POLICY_DURATION_MS = 60_000;

export const DISCONNECTED_STATE: LinkState = {
  status: 'disconnected',
  target: null,
  failure: null,
  pairingCode: null,
  output: null,
  roundTripMs: null,
};

interface LinkStateMachineOptions {
  openLink: TransportDriver['openLink'];
  /** Returns the addresses of `target` in the order in which one attempt tries them. */
  listCandidates: (target: EndpointInfo) => EndpointInfo[];
  onStateChange: () => void;
}

interface LinkStateMachine extends Pick<
  MidiTransport,
  'send' | 'disconnect' | 'setAutoReconnect' | 'setMomentaryAddresses' | 'retryNow' | 'verifyLink'
> {
  getState: () => LinkState;
  connect: (target: EndpointInfo, options: ConnectOptions) => void;
}

export function isAwaitingLink({ status }: LinkState): boolean {
  return status === 'connecting' || status === 'reconnecting';
}

/** Connects and reconnects to one endpoint at a time. Every transport runs on this. */
export function createLinkStateMachine({
  openLink,
  listCandidates,
  onStateChange,
}: LinkStateMachineOptions): LinkStateMachine {
  const reconnectTimer = createReconnectTimer(() => {
    if (!link) startAttempt();
  });
  let state = DISCONNECTED_STATE;
  let link: Link | null = null;
  let pairingPolicy: PairingPolicy = 'never';
  let pairingDeadline = 0;
  let autoReconnect = true;
  let momentaryAddresses: readonly MidiAddress[] = [];

  function updateState(changes: Partial<LinkState>): void {
    state = { ...state, ...changes };
    onStateChange();
  }

  function closeLink(): void {
    const closingLink = link;
    link = null;
    closingLink?.close();
  }

  function stopConnecting(finalState: Partial<LinkState>): void {
    reconnectTimer.resetSchedule();
    closeLink();
    updateState({ ...DISCONNECTED_STATE, ...finalState });
  }

  function startAttempt(): void {
    closeLink();
    if (performance.now() > pairingDeadline) pairingPolicy = 'never';
    if (state.target) tryCandidates(listCandidates(state.target));
  }

  function tryCandidates([candidate, ...remainingCandidates]: EndpointInfo[]): void {
    if (!candidate) return handleFailure('unreachable');

    // A superseded link can still report events, which must not affect its successor.
    const listener: LinkListener = {
      onPairingStart(target, pairingCode) {
        if (link === newLink) updateState({ target, pairingCode });
      },
      onOpen(target, output) {
        if (link === newLink) handleOpen(target, output);
      },
      onOutputChange(output) {
        if (link === newLink) updateState({ output });
      },
      onRoundTrip(roundTripMs) {
        if (link === newLink && roundTripMs !== state.roundTripMs) updateState({ roundTripMs });
      },
      onFailure(failure) {
        if (link !== newLink) return;
        link = null;
        if (failure === 'unreachable' && state.pairingCode === null) {
          tryCandidates(remainingCandidates);
        } else {
          handleFailure(failure);
        }
      },
    };
    const newLink = openLink(candidate, listener, pairingPolicy);
    link = newLink;
  }

  function handleOpen(target: EndpointInfo, output: OutputStatus): void {
    reconnectTimer.resetSchedule();
    link?.setMomentaryAddresses?.(momentaryAddresses);
    updateState({ ...DISCONNECTED_STATE, status: 'connected', target, output });
  }

  function handleFailure(failure: LinkFailure): void {
    const { status, target, pairingCode } = state;
    const hasReachedEndpoint = status === 'connected' || pairingCode !== null;
    if (hasReachedEndpoint) pairingPolicy = 'never';
    const isRetryable = failure === 'unreachable' || failure === 'lost';
    if (!autoReconnect || !isRetryable) return stopConnecting({ target, failure });
    reconnectTimer.scheduleRetry();
    updateState({ ...DISCONNECTED_STATE, status: 'reconnecting', target, failure });
  }

  return {
    getState: () => state,

    connect(target, options) {
      pairingPolicy = options.pairingPolicy ?? 'never';
      pairingDeadline = performance.now() + PAIRING_POLICY_DURATION_MS;
      autoReconnect = options.autoReconnect ?? true;
      reconnectTimer.resetSchedule();
      updateState({ ...DISCONNECTED_STATE, status: 'connecting', target });
      startAttempt();
    },

    send: (bytes, onNotConfirmed) =>
      link !== null && canSendMessages(state) && link.send(bytes, onNotConfirmed),

    disconnect: () => stopConnecting({ target: null }),

    setAutoReconnect(isEnabled) {
      autoReconnect = isEnabled;
      const { status, target, failure } = state;
      if (!isEnabled && status === 'reconnecting') stopConnecting({ target, failure });
    },

    setMomentaryAddresses(addresses) {
      momentaryAddresses = addresses;
      if (state.status === 'connected') link?.setMomentaryAddresses?.(addresses);
    },

    retryNow() {
      if (isAwaitingLink(state) && state.pairingCode === null) startAttempt();
    },

    verifyLink() {
      if (state.status === 'connected') link?.verify();
    },
  };
}
