import type { WebSocket } from 'ws';

import { CLOSE_CODES } from '@/protocol/constants';
import { HEARTBEAT_FRAME } from '@/protocol/frames';
import { type BridgeMessage, serializeMessage } from '@/protocol/messages';

import { MAX_FRAMES_PER_SECOND, MAX_UNSENT_BYTES } from './limits';
import { createRateLimiter } from './rateLimiter';

const HEARTBEAT_BUFFER = Buffer.from(HEARTBEAT_FRAME);

interface ClientSocketListener {
  /** `timeMs` is the value of `performance.now()` on arrival. */
  onFrame: (frame: Buffer, isBinary: boolean, timeMs: number) => void;
  onClose: () => void;
}

/**
 * An app's WebSocket, with the frame limits applied. `close` and `terminate` call `onClose`
 * synchronously, and no frame is delivered after it, even one that was already received.
 */
export interface ClientSocket {
  remoteAddress: string;
  /** Replaces the listener: first the handshake's, then the session's. */
  setListener: (listener: ClientSocketListener) => void;
  sendMessage: (message: BridgeMessage) => void;
  sendHeartbeat: () => void;
  /** Sends an unsolicited pong, which carries a TCP ACK and never reaches the app's JavaScript. */
  sendPong: () => void;
  close: (code: number) => void;
  terminate: () => void;
}

export function createClientSocket(webSocket: WebSocket, remoteAddress: string): ClientSocket {
  const rateLimiter = createRateLimiter(MAX_FRAMES_PER_SECOND);
  let listener: ClientSocketListener | null = null;

  function notifyClose(): void {
    const lastListener = listener;
    listener = null;
    lastListener?.onClose();
  }

  function closeSocket(code: number): void {
    notifyClose();
    webSocket.close(code);
  }

  function enforceLimits(timeMs: number): void {
    if (!rateLimiter.tryAcquire(timeMs) || webSocket.bufferedAmount > MAX_UNSENT_BYTES) {
      closeSocket(CLOSE_CODES.limitExceeded);
    }
  }

  webSocket.on('message', (frame: Buffer, isBinary) => {
    const timeMs = performance.now();
    enforceLimits(timeMs);
    listener?.onFrame(frame, isBinary, timeMs);
  });
  webSocket.on('ping', () => enforceLimits(performance.now()));
  // After a protocol error, such as an oversized frame, `ws` sends the close code itself.
  webSocket.on('error', notifyClose);
  webSocket.on('close', notifyClose);

  return {
    remoteAddress,
    setListener(nextListener) {
      listener = nextListener;
    },
    sendMessage: (message) => webSocket.send(serializeMessage(message)),
    sendHeartbeat: () => webSocket.send(HEARTBEAT_BUFFER),
    sendPong: () => webSocket.pong(),
    close: closeSocket,
    terminate() {
      notifyClose();
      webSocket.terminate();
    },
  };
}
