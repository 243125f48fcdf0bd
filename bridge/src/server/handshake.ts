import { randomBytes } from 'node:crypto';

import {
  CLOSE_CODES,
  CONNECT_TIMEOUT_MS,
  PAIRING_TIMEOUT_MS,
  PROTOCOL_VERSION,
} from '@/protocol/constants';
import {
  type AuthenticateMessage,
  type PairRequestMessage,
  parseClientMessage,
} from '@/protocol/messages';
import { createNonce, createSecret } from '@/protocol/randomValues';
import { createSignature, verifySignature } from '@/protocol/signatures';
import { truncateCodePoints } from '@/src/utils/text';

import type { ClientSocket } from './clientSocket';
import { MAX_CLIENT_NAME_LENGTH } from './limits';
import type { PairingRequests } from './pairingRequests';
import type { ConfigStore } from '../config/configStore';

interface HandshakeOptions {
  socket: ClientSocket;
  bridgeName: string;
  configStore: ConfigStore;
  pairingRequests: PairingRequests;
  /** The caller takes over the socket and sends `ready` with `bridgeSignature`. */
  onAuthenticated: (clientId: string, bridgeSignature: string) => void;
  /** Called if the socket closes before another listener has taken it over. */
  onClose: () => void;
}

/** Replaces the characters that could break the line or reverse the text around the name. */
function normalizeClientName(clientName: string): string {
  const printableName = clientName.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ').trim();
  return truncateCodePoints(printableName, MAX_CLIENT_NAME_LENGTH) || 'Unnamed device';
}

/** Sends the challenge, then handles pairing and authentication. Any other frame closes the socket. */
export function startHandshake(options: HandshakeOptions): void {
  const { socket, bridgeName, configStore, pairingRequests } = options;
  const { remoteAddress } = socket;
  const bridgeNonce = createNonce(randomBytes);
  let pairingRequestId: string | null = null;
  // No close code: a slow network must lead to a retry, not to "Pair again".
  let timer = setTimeout(socket.terminate, CONNECT_TIMEOUT_MS);

  function restartTimer(onTimeout: () => void, timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, timeoutMs);
  }

  function endHandshake(): void {
    clearTimeout(timer);
    if (pairingRequestId) pairingRequests.removeRequest(pairingRequestId);
  }

  function denyPairing(): void {
    socket.close(CLOSE_CODES.pairingDenied);
  }

  function allowPairing(id: string, name: string): void {
    const secret = createSecret(randomBytes);
    configStore.addClient({ id, name, secret, lastConnectedTime: Date.now() });
    restartTimer(socket.terminate, CONNECT_TIMEOUT_MS);
    socket.sendMessage({ type: 'paired', secret });
  }

  function handlePairRequest(message: PairRequestMessage): void {
    const { clientId, pairingCode } = message;
    // After a Wi-Fi drop, the client's request on its dead socket would block it for up to 60 s.
    if (!pairingRequestId) pairingRequests.denyClientRequest(clientId, remoteAddress);
    if (pairingRequests.listRequests().some((other) => other.remoteAddress === remoteAddress)) {
      socket.close(CLOSE_CODES.limitExceeded);
      return;
    }
    const clientName = normalizeClientName(message.clientName);
    restartTimer(denyPairing, PAIRING_TIMEOUT_MS);
    pairingRequestId = pairingRequests.addRequest(
      { clientId, clientName, pairingCode, remoteAddress },
      (isAllowed) => (isAllowed ? allowPairing(clientId, clientName) : denyPairing()),
    );
  }

  function handleAuthenticate({ clientId, clientNonce, signature }: AuthenticateMessage): void {
    const secret = configStore.findClient(clientId)?.secret;
    const nonces = { bridgeNonce, clientNonce };
    if (!secret || !verifySignature(signature, { signer: 'client', secret, ...nonces })) {
      socket.close(CLOSE_CODES.notAuthenticated);
      return;
    }
    endHandshake();
    options.onAuthenticated(clientId, createSignature({ signer: 'bridge', secret, ...nonces }));
  }

  socket.setListener({
    onFrame(frame, isBinary) {
      const message = isBinary ? null : parseClientMessage(frame.toString());
      if (message?.type === 'pairRequest') handlePairRequest(message);
      else if (message?.type === 'authenticate') handleAuthenticate(message);
      else socket.close(CLOSE_CODES.notAuthenticated);
    },
    onClose() {
      endHandshake();
      options.onClose();
    },
  });
  socket.sendMessage({
    type: 'challenge',
    protocolVersion: PROTOCOL_VERSION,
    bridgeId: configStore.getConfig().bridgeId,
    bridgeName,
    bridgeNonce,
  });
}
