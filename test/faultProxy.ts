import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

export interface FaultProxy {
  port: number;
  /**
   * Stops forwarding data and closes, as a lost radio link does. Connections accepted during the
   * stall are stalled too.
   */
  stall: () => void;
  /** Ends the stall and delivers, in order, everything that it held back. */
  resume: () => void;
  /** Closes every connection at both ends, and discards what a stall held back. */
  drop: () => void;
  /** Like `drop`, with a TCP reset. */
  reset: () => void;
  stop: () => Promise<void>;
}

/** Starts a TCP proxy on loopback to `targetPort` on loopback. */
export async function startFaultProxy(targetPort: number): Promise<FaultProxy> {
  const sockets = new Set<Socket>();
  /** Null unless stalled. */
  let deferredActions: (() => void)[] | null = null;

  function runUnlessStalled(action: () => void): void {
    if (deferredActions) deferredActions.push(action);
    else action();
  }

  function forwardSocket(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => runUnlessStalled(() => destination.write(chunk)));
    // A `close` event follows every error.
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      runUnlessStalled(() => destination.end());
    });
  }

  function closeSockets(closeSocket: (socket: Socket) => void): void {
    deferredActions &&= [];
    sockets.forEach(closeSocket);
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    forwardSocket(clientSocket, targetSocket);
    forwardSocket(targetSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stall() {
      deferredActions ??= [];
    },
    resume() {
      const actions = deferredActions;
      deferredActions = null;
      actions?.forEach((action) => action());
    },
    drop: () => closeSockets((socket) => socket.destroy()),
    // Node cannot reset a socket that is still connecting or has begun to close.
    reset: () =>
      closeSockets((socket) =>
        socket.readyState === 'open' ? socket.resetAndDestroy() : socket.destroy(),
      ),
    async stop() {
      closeSockets((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
