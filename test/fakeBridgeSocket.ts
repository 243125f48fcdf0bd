import { EventEmitter } from 'node:events';

import { HEARTBEAT_FRAME } from '@/protocol/frames';
import { type BridgeMessage, type ClientMessage, serializeMessage } from '@/protocol/messages';
import type { BridgeSocket } from '@/src/connection/wifi/BridgeSocket';

const READY_STATES = { connecting: 0, open: 1, closing: 2 };

/** A socket whose bridge end is played by the test. */
export function createFakeBridgeSocket(url: string) {
  const events = new EventEmitter();
  const addEventListener: BridgeSocket['addEventListener'] = events.on.bind(events);

  const socket = {
    url,
    binaryType: 'blob',
    readyState: READY_STATES.connecting,
    closeCode: null as number | null,
    sentMessages: [] as ClientMessage[],
    sentFrames: [] as number[][],
    addEventListener,
    send(data: string | Uint8Array) {
      if (typeof data === 'string') socket.sentMessages.push(JSON.parse(data));
      else socket.sentFrames.push([...data]);
    },
    close(code: number) {
      socket.readyState = READY_STATES.closing;
      socket.closeCode = code;
    },
    emitOpen() {
      socket.readyState = READY_STATES.open;
      events.emit('open');
    },
    emitText: (data: string) => events.emit('message', { data }),
    emitMessage: (message: BridgeMessage) =>
      events.emit('message', { data: serializeMessage(message) }),
    emitReply: () => events.emit('message', { data: HEARTBEAT_FRAME.buffer }),
    emitClose: (code: number) => events.emit('close', { code }),
  };
  return socket;
}
