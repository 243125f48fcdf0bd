import { CLOSE_CODES, CONNECT_TIMEOUT_MS, PAIRING_TIMEOUT_MS } from '@/protocol/constants';
import { type ClientMessage, parseBridgeMessage, serializeMessage } from '@/protocol/messages';

import type { EndpointInfo } from '../Endpoint';
import type { LinkFailure, PairingPolicy } from '../MidiTransport';
import type { Link, LinkListener } from '../TransportDriver';
import { type BridgeSocket, SOCKET_OPEN_STATE } from './BridgeSocket';
import { type FrameChannel, startFrameChannel } from './frameChannel';
import { type ClientIdentity, createHandshake } from './handshake';

const FAILURES_BY_CLOSE_CODE: Record<number, LinkFailure> = {
  [CLOSE_CODES.pairingDenied]: 'pairingDenied',
  [CLOSE_CODES.notAuthenticated]: 'notPaired',
  [CLOSE_CODES.unsupportedVersion]: 'appOutdated',
};

interface WifiLinkOptions {
  /** A new socket to the address of `endpoint`. */
  socket: BridgeSocket;
  endpoint: EndpointInfo;
  identity: ClientIdentity;
  pairingPolicy: PairingPolicy;
  listener: LinkListener;
}

/** Runs one socket from its handshake to its end. */
export function openWifiLink({ socket, listener, ...handshakeOptions }: WifiLinkOptions): Link {
  let handshakeTimer = setTimeout(() => failLink('unreachable'), CONNECT_TIMEOUT_MS);
  let frameChannel: FrameChannel | null = null;
  let isCloseRequested = false;
  let hasEnded = false;

  const handleHandshakeMessage = createHandshake({
    ...handshakeOptions,
    sendMessage: sendTextMessage,
    onFailure: failLink,
    onPairingStart(bridge, pairingCode) {
      if (hasEnded) return;
      clearTimeout(handshakeTimer);
      // The bridge ends an expired request itself, so this fires only on a dead socket.
      handshakeTimer = setTimeout(
        () => failLink('pairingDenied'),
        PAIRING_TIMEOUT_MS + CONNECT_TIMEOUT_MS,
      );
      listener.onPairingStart(bridge, pairingCode);
    },
    onOpen(bridge, output) {
      clearTimeout(handshakeTimer);
      frameChannel = startFrameChannel({
        socket,
        onRoundTrip: listener.onRoundTrip,
        onTimeout: () => failLink('lost'),
      });
      listener.onOpen(bridge, output);
    },
  });

  function sendTextMessage(message: ClientMessage): void {
    if (socket.readyState === SOCKET_OPEN_STATE) socket.send(serializeMessage(message));
  }

  function handleTextFrame(text: string): void {
    const message = parseBridgeMessage(text);
    if (!message) return;
    if (!frameChannel) return handleHandshakeMessage(message);
    if (message.type !== 'outputStatus') return;
    listener.onOutputChange(message);
    // The bridge reads these after it has lost its output. It answers them but cannot write them.
    if (!message.isAvailable) frameChannel.rejectUnconfirmedMessages();
  }

  /** The releases sent just before a disconnect need their replies, or they count as missed. */
  function endLinkIfDrained(): void {
    if (isCloseRequested && !frameChannel?.hasUnconfirmedMessages()) endLink(CLOSE_CODES.normal);
  }

  function endLink(closeCode: number): void {
    hasEnded = true;
    clearTimeout(handshakeTimer);
    frameChannel?.stopHeartbeat();
    // Android cannot close a socket that is still connecting, and React Native ignores a second
    // `close`, so such a socket is closed when it opens.
    if (socket.readyState === SOCKET_OPEN_STATE) socket.close(closeCode);
  }

  function failLink(failure: LinkFailure): void {
    if (hasEnded) return;
    const isVersionMismatch = failure === 'appOutdated' || failure === 'bridgeOutdated';
    endLink(isVersionMismatch ? CLOSE_CODES.unsupportedVersion : CLOSE_CODES.normal);
    listener.onFailure(failure);
    frameChannel?.rejectUnconfirmedMessages();
  }

  socket.binaryType = 'arraybuffer';
  socket.addEventListener('open', () => {
    if (hasEnded) socket.close(CLOSE_CODES.normal);
  });
  socket.addEventListener('message', ({ data }) => {
    if (hasEnded) return;
    if (typeof data === 'string') handleTextFrame(data);
    else frameChannel?.handleReply();
    endLinkIfDrained();
  });
  socket.addEventListener('error', () => failLink(frameChannel ? 'lost' : 'unreachable'));
  socket.addEventListener('close', ({ code }) => {
    failLink(FAILURES_BY_CLOSE_CODE[code] ?? (frameChannel ? 'lost' : 'unreachable'));
  });

  return {
    send: (message, onNotConfirmed) => frameChannel?.sendMessage(message, onNotConfirmed) ?? false,
    setMomentaryAddresses: (addresses) =>
      sendTextMessage({ type: 'momentaryAddresses', addresses }),
    verify: () => frameChannel?.verifyHeartbeat(),
    close() {
      isCloseRequested = true;
      endLinkIfDrained();
    },
  };
}
