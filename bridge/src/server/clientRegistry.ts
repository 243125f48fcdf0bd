import { CLOSE_CODES } from '@/protocol/constants';

import type { ActivityLog } from './activityLog';
import { type ClientSession, startClientSession } from './clientSession';
import type { ClientSocket } from './clientSocket';
import { startHandshake } from './handshake';
import { MAX_READY_CLIENT_COUNT, MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS } from './limits';
import type { PairingRequests } from './pairingRequests';
import type { ConfigStore } from '../config/configStore';
import type { MidiOutput } from '../output/midiOutput';

interface ClientRegistryOptions {
  bridgeName: string;
  configStore: ConfigStore;
  pairingRequests: PairingRequests;
  midiOutput: MidiOutput;
  activityLog: ActivityLog;
}

/** Every app socket, from its handshake to the end of its session. */
export interface ClientRegistry {
  acceptSocket: (socket: ClientSocket) => void;
  isClientConnected: (clientId: string) => boolean;
  closeClient: (clientId: string, code: number) => void;
  releaseHeldButtons: () => void;
  closeAllClients: () => void;
}

export function createClientRegistry(options: ClientRegistryOptions): ClientRegistry {
  const { bridgeName, configStore, pairingRequests, midiOutput, activityLog } = options;
  const unauthenticatedSockets = new Set<ClientSocket>();
  const sessionsByClientId = new Map<string, ClientSession>();

  function countUnauthenticatedSockets(address: string): number {
    return [...unauthenticatedSockets].filter((socket) => socket.remoteAddress === address).length;
  }

  function closeClient(clientId: string, code: number): void {
    sessionsByClientId.get(clientId)?.close(code);
  }

  function startSession(socket: ClientSocket, clientId: string, signature: string): void {
    // The replaced session's releases must reach the output before the new one can press anything.
    closeClient(clientId, CLOSE_CODES.normal);
    if (sessionsByClientId.size >= MAX_READY_CLIENT_COUNT) {
      socket.close(CLOSE_CODES.limitExceeded);
      return;
    }
    unauthenticatedSockets.delete(socket);
    socket.sendMessage({ type: 'ready', signature });
    const session = startClientSession({
      socket,
      midiOutput,
      activityLog,
      onClose() {
        sessionsByClientId.delete(clientId);
        configStore.updateLastConnectedTime(clientId);
      },
    });
    sessionsByClientId.set(clientId, session);
    configStore.updateLastConnectedTime(clientId);
  }

  function acceptSocket(socket: ClientSocket): void {
    const socketCount = countUnauthenticatedSockets(socket.remoteAddress);
    if (socketCount >= MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS) {
      socket.close(CLOSE_CODES.limitExceeded);
      return;
    }
    unauthenticatedSockets.add(socket);
    startHandshake({
      socket,
      bridgeName,
      configStore,
      pairingRequests,
      onAuthenticated: (clientId, signature) => startSession(socket, clientId, signature),
      onClose: () => unauthenticatedSockets.delete(socket),
    });
  }

  return {
    acceptSocket,
    isClientConnected: (clientId) => sessionsByClientId.has(clientId),
    closeClient,
    releaseHeldButtons: () => sessionsByClientId.forEach((session) => session.releaseHeldButtons()),
    closeAllClients() {
      sessionsByClientId.forEach((session) => session.close(CLOSE_CODES.goingAway));
      unauthenticatedSockets.forEach((socket) => socket.close(CLOSE_CODES.goingAway));
    },
  };
}
