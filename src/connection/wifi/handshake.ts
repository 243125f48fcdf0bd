import { PROTOCOL_VERSION } from '@/protocol/constants';
import type { BridgeMessage, ChallengeMessage, ClientMessage } from '@/protocol/messages';
import { createNonce, createPairingCode, type GetRandomBytes } from '@/protocol/randomValues';
import { createSignature, verifySignature } from '@/protocol/signatures';

import { type EndpointInfo, UNIDENTIFIED_BRIDGE_ID } from '../Endpoint';
import type { PairingPolicy } from '../MidiTransport';
import type { LinkListener } from '../TransportDriver';
import type { CredentialStore } from './credentialStore';

/** What this device presents to a bridge. */
export interface ClientIdentity {
  clientName: string;
  credentialStore: CredentialStore;
  getRandomBytes: GetRandomBytes;
}

interface HandshakeOptions extends Pick<LinkListener, 'onPairingStart' | 'onOpen' | 'onFailure'> {
  identity: ClientIdentity;
  endpoint: EndpointInfo;
  pairingPolicy: PairingPolicy;
  sendMessage: (message: ClientMessage) => void;
}

/** What both sides have exchanged once the challenge is answered. */
interface Exchange {
  bridge: EndpointInfo;
  bridgeNonce: string;
  clientId: string;
  clientNonce: string;
}

/** Names the message that the handshake accepts next. It accepts none during `storage`. */
type HandshakeStep =
  | { awaits: 'challenge' | 'storage' }
  | { awaits: 'paired' | 'outputStatus'; exchange: Exchange }
  | { awaits: 'ready'; exchange: Exchange; secret: string };

/** Returns the handler for a bridge's text messages, from `challenge` to the first `outputStatus`. */
export function createHandshake({
  identity: { clientName, credentialStore, getRandomBytes },
  endpoint,
  pairingPolicy,
  sendMessage,
  onPairingStart,
  onOpen,
  onFailure,
}: HandshakeOptions): (message: BridgeMessage) => void {
  let step: HandshakeStep = { awaits: 'challenge' };

  async function answerChallenge(challenge: ChallengeMessage): Promise<void> {
    const { protocolVersion, bridgeId, bridgeName, bridgeNonce } = challenge;
    // Another bridge can have taken over the address since it was saved.
    const isExpectedBridge = endpoint.id === bridgeId || endpoint.id === UNIDENTIFIED_BRIDGE_ID;
    if (!isExpectedBridge) return onFailure('unreachable');
    if (protocolVersion > PROTOCOL_VERSION) return onFailure('appOutdated');
    if (protocolVersion < PROTOCOL_VERSION) return onFailure('bridgeOutdated');

    const exchange: Exchange = {
      bridge: {
        kind: 'wifiBridge',
        id: bridgeId,
        name: bridgeName,
        host: endpoint.host,
        port: endpoint.port,
      },
      bridgeNonce,
      clientId: await credentialStore.getClientId(),
      clientNonce: createNonce(getRandomBytes),
    };
    const secret = pairingPolicy === 'always' ? null : await credentialStore.getSecret(bridgeId);
    if (secret !== null) return sendSignature(exchange, secret);
    if (pairingPolicy === 'never') return onFailure('notPaired');
    requestPairing(exchange);
  }

  function requestPairing(exchange: Exchange): void {
    const pairingCode = createPairingCode(getRandomBytes);
    step = { awaits: 'paired', exchange };
    sendMessage({ type: 'pairRequest', clientId: exchange.clientId, clientName, pairingCode });
    onPairingStart(exchange.bridge, pairingCode);
  }

  async function completePairing(exchange: Exchange, secret: string): Promise<void> {
    await credentialStore.saveSecret(exchange.bridge.id, secret);
    sendSignature(exchange, secret);
  }

  function sendSignature(exchange: Exchange, secret: string): void {
    const { clientId, clientNonce } = exchange;
    const signature = createSignature({ ...exchange, signer: 'client', secret });
    step = { awaits: 'ready', exchange, secret };
    sendMessage({ type: 'authenticate', clientId, clientNonce, signature });
  }

  return (message) => {
    if (message.type === 'challenge' && step.awaits === 'challenge') {
      step = { awaits: 'storage' };
      // The secure store refuses reads while the device is locked, so a later attempt can succeed.
      answerChallenge(message).catch(() => onFailure('unreachable'));
    } else if (message.type === 'paired' && step.awaits === 'paired') {
      const { exchange } = step;
      step = { awaits: 'storage' };
      completePairing(exchange, message.secret).catch(() => onFailure('pairingNotSaved'));
    } else if (message.type === 'ready' && step.awaits === 'ready') {
      const { exchange, secret } = step;
      const isAuthentic = verifySignature(message.signature, {
        ...exchange,
        signer: 'bridge',
        secret,
      });
      if (!isAuthentic) return onFailure('notPaired');
      step = { awaits: 'outputStatus', exchange };
    } else if (message.type === 'outputStatus' && step.awaits === 'outputStatus') {
      onOpen(step.exchange.bridge, message);
    }
  };
}
