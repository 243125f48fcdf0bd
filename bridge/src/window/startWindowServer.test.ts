import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { WebSocket } from 'ws';

import type { WindowState } from './windowMessages';
import { createBridgeFixture } from '../../test/bridgeFixture';
import { connectReadyClient } from '../../test/testClient';
import { waitUntil } from '../../test/waitUntil';

const startBridge = createBridgeFixture();

async function sendRequest(url: URL | string, headers = {}): Promise<IncomingMessage> {
  const [response] = await once(get(url, { headers, agent: false }), 'response');
  return response.resume();
}

async function connectWindow(windowUrl: string) {
  const webSocket = new WebSocket(windowUrl);
  const states: WindowState[] = [];
  webSocket.on('message', (frame) => states.push(JSON.parse(frame.toString())));
  await waitUntil(() => states[0]);
  return { webSocket, states };
}

describe.each([
  ['no token', '/', {}],
  ['a wrong token', `/${'0'.repeat(32)}/`, {}],
  ['another Host', '.', { Host: 'website.invalid:80' }],
  ['a Host that only starts like loopback', '.', { Host: '127.0.0.1.website.invalid:80' }],
])('with %s', (_name, path, headers) => {
  test('a page request gets 403', async () => {
    const { windowUrl } = await startBridge();

    const response = await sendRequest(new URL(path, windowUrl), headers);

    expect(response.statusCode).toBe(403);
  });

  test('a WebSocket is refused', async () => {
    const { windowUrl } = await startBridge();

    const webSocket = new WebSocket(new URL(path, windowUrl), { headers });

    await expect(once(webSocket, 'open')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});

test('the page is served at the window URL', async () => {
  const { windowUrl } = await startBridge();

  expect((await sendRequest(windowUrl)).statusCode).toBe(200);
});

test('another website cannot frame the page', async () => {
  const { headers } = await sendRequest((await startBridge()).windowUrl);

  expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
});

test('a file that is not a window asset gets 404', async () => {
  const { windowUrl } = await startBridge();

  expect((await sendRequest(`${windowUrl}..%2Fconfig.json`)).statusCode).toBe(404);
});

test('the port that apps connect to does not serve the window', async () => {
  const bridge = await startBridge();
  const url = new URL(bridge.windowUrl);
  url.port = String(bridge.port);

  expect((await sendRequest(url)).statusCode).toBe(426);
});

test('each launch has a new token', async () => {
  const bridge = await startBridge();
  const firstPath = new URL(bridge.windowUrl).pathname;

  await bridge.restart(0);

  expect(new URL(bridge.windowUrl).pathname).not.toBe(firstPath);
});

test('an invalid command does not affect the next one', async () => {
  const { webSocket, states } = await connectWindow((await startBridge()).windowUrl);

  webSocket.send('{"type":"selectOutput","outputName":7}');
  webSocket.send('{"type":"selectOutput","outputName":"Synth"}');

  expect((await waitUntil(() => states[1])).output.selectedName).toBe('Synth');
});

test('a burst of messages reaches the window as one update', async () => {
  const bridge = await startBridge();
  const client = await connectReadyClient(bridge.port);
  const { states } = await connectWindow(bridge.windowUrl);

  ['B0 14 01', 'B0 14 02', 'B0 14 03'].forEach(client.sendFrame);
  await client.waitForRoundTrip();
  jest.advanceTimersByTime(100);

  expect((await waitUntil(() => states[1])).activity.entries).toHaveLength(3);
});
