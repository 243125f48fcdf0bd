import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

/** How long a closing WebSocket waits for the peer's close frame. The default is 30 s. */
const CLOSE_TIMEOUT_MS = 1000;

/** Resolves to the bound port. Port 0 selects a free one. */
export async function listenOnPort(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Resolves once `server` has closed. The caller closes its WebSockets. */
export async function closeServer(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}

export function createWebSocketServer(maxFrameBytes: number): WebSocketServer {
  // Not an inline argument, because @types/ws does not declare `closeTimeout` yet.
  const options = { noServer: true, maxPayload: maxFrameBytes, closeTimeout: CLOSE_TIMEOUT_MS };
  return new WebSocketServer(options);
}
