// The socket is a fake: a real one buffers about a million replies in the kernel first.
import { EventEmitter } from 'node:events';

import type { WebSocket } from 'ws';

import { createClientSocket } from './clientSocket';

function receiveFrame(unreadByteCount: number) {
  const webSocket = Object.assign(new EventEmitter() as WebSocket, {
    bufferedAmount: unreadByteCount,
    close: jest.fn(),
  });
  const onFrame = jest.fn();
  createClientSocket(webSocket, '127.0.0.1').setListener({ onFrame, onClose: jest.fn() });
  webSocket.emit('message', Buffer.of(0xb2, 0x40, 0x7f), true);
  return { webSocket, onFrame };
}

test('a client with more than 256 KiB of unread replies is closed with 4004', () => {
  const { webSocket } = receiveFrame(262_145);

  expect(webSocket.close).toHaveBeenCalledWith(4004);
});

test.each([
  [262_144, 1],
  [262_145, 0],
])('with %d bytes of unread replies, a frame is handled %d times', (byteCount, callCount) => {
  const { onFrame } = receiveFrame(byteCount);

  expect(onFrame).toHaveBeenCalledTimes(callCount);
});
