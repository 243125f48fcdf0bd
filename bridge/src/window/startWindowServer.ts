import { randomBytes, timingSafeEqual } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';

import type { WebSocket } from 'ws';

import { CLOSE_CODES } from '@/protocol/constants';

import { parseWindowCommand } from './parseWindowCommand';
import { type ReadWindowAsset, serveWindowAsset } from './windowAssets';
import type { WindowCommand, WindowState } from './windowMessages';
import { LOOPBACK_HOST } from '../network/addresses';
import { closeServer, createWebSocketServer, listenOnPort } from '../network/httpServer';

const TOKEN_BYTE_COUNT = 16;
const MAX_COMMAND_BYTES = 4096;
/** Changes are batched, so that a moving fader costs ten updates a second, not one a message. */
const UPDATE_DELAY_MS = 100;
/** Any other name in the `Host` header is a website that has pointed its DNS at this computer. */
const LOOPBACK_HOST_HEADER = /^(127\.0\.0\.1|localhost):\d+$/;

interface WindowServerOptions {
  readWindowAsset: ReadWindowAsset;
  getState: () => WindowState;
  runCommand: (command: WindowCommand) => void;
}

interface WindowServer {
  /** `http://127.0.0.1:<port>/<token>/`. Relative URLs carry the token to every other request. */
  url: string;
  /** Sends the state to the open windows after a short delay. */
  scheduleUpdate: () => void;
  stop: () => Promise<void>;
}

/** Returns the part of the path after the token, or null if `request` is not authorised. */
function getAuthorizedPath(request: IncomingMessage, token: string): string | null {
  const { url = '', headers } = request;
  if (!LOOPBACK_HOST_HEADER.test(headers.host ?? '')) return null;
  const expectedPrefix = Buffer.from(`/${token}/`);
  const actualPrefix = Buffer.from(url.slice(0, expectedPrefix.length));
  const hasToken =
    actualPrefix.length === expectedPrefix.length && timingSafeEqual(actualPrefix, expectedPrefix);
  return hasToken ? url.slice(expectedPrefix.length) : null;
}

/** Serves the window's page, and the WebSocket that carries its state and commands. */
export async function startWindowServer(options: WindowServerOptions): Promise<WindowServer> {
  const { readWindowAsset, getState, runCommand } = options;
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const webSocketServer = createWebSocketServer(MAX_COMMAND_BYTES);
  let isUpdateScheduled = false;

  function broadcastState(): void {
    const text = JSON.stringify(getState());
    webSocketServer.clients.forEach((webSocket) => webSocket.send(text));
  }

  function scheduleUpdate(): void {
    if (isUpdateScheduled || webSocketServer.clients.size === 0) return;
    isUpdateScheduled = true;
    setTimeout(() => {
      isUpdateScheduled = false;
      broadcastState();
    }, UPDATE_DELAY_MS);
  }

  function acceptWindow(webSocket: WebSocket): void {
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('message', (frame: Buffer) => {
      const command = parseWindowCommand(frame.toString());
      if (!command || !server.listening) return;
      runCommand(command);
      broadcastState();
    });
    broadcastState();
  }

  const server = createServer((request, response) => {
    const fileName = getAuthorizedPath(request, token);
    if (fileName === null) response.writeHead(403).end();
    else void serveWindowAsset(response, fileName || 'index.html', readWindowAsset);
  });
  server.on('upgrade', (request, socket, head) => {
    if (getAuthorizedPath(request, token) === null) socket.destroy();
    else webSocketServer.handleUpgrade(request, socket, head, acceptWindow);
  });
  const port = await listenOnPort(server, LOOPBACK_HOST, 0);

  return {
    url: `http://${LOOPBACK_HOST}:${port}/${token}/`,
    scheduleUpdate,
    stop() {
      webSocketServer.clients.forEach((webSocket) => webSocket.close(CLOSE_CODES.goingAway));
      return closeServer(server);
    },
  };
}
