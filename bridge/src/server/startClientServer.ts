import { createServer, type Server } from 'node:http';

import { CONNECT_TIMEOUT_MS } from '@/protocol/constants';

import { getErrorCode } from '../errorCode';
import type { ClientRegistry } from './clientRegistry';
import { createClientSocket } from './clientSocket';
import { MAX_FRAME_BYTES } from './limits';
import { closeServer, createWebSocketServer, listenOnPort } from '../network/httpServer';

interface ClientServer {
  port: number;
  /** Releases every held button synchronously, then closes the sockets. */
  stop: () => Promise<void>;
}

async function listenOnPreferredPort(server: Server, host: string, port: number): Promise<number> {
  try {
    return await listenOnPort(server, host, port);
  } catch (error) {
    // Windows reports a port in a reserved range as EACCES.
    const errorCode = getErrorCode(error);
    if (errorCode !== 'EADDRINUSE' && errorCode !== 'EACCES') throw error;
    return listenOnPort(server, host, 0);
  }
}

/** Starts the WebSocket server that apps connect to, on a free port if `preferredPort` is taken. */
export async function startClientServer(
  clientRegistry: ClientRegistry,
  host: string,
  preferredPort: number,
): Promise<ClientServer> {
  const webSocketServer = createWebSocketServer(MAX_FRAME_BYTES);
  const server = createServer((_request, response) => {
    response.writeHead(426, { 'Content-Type': 'text/plain', Upgrade: 'websocket' });
    response.end('Cuelight Bridge is running. Enter this address in the Cuelight app.\n');
  });
  // Drops connections that never upgrade; `ws` clears the timeout of those that do.
  server.setTimeout(CONNECT_TIMEOUT_MS);
  server.on('upgrade', (request, socket, head) => {
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      const { remoteAddress = '' } = request.socket;
      clientRegistry.acceptSocket(createClientSocket(webSocket, remoteAddress));
    });
  });

  return {
    port: await listenOnPreferredPort(server, host, preferredPort),
    stop() {
      clientRegistry.closeAllClients();
      return closeServer(server);
    },
  };
}
