import { DEV_CLIENT_ID } from '@/dev/credentials';

import { createBridgeFixture } from '../../test/bridgeFixture';
import { createFakeMidiSystem } from '../../test/fakeMidiSystem';
import type { TestBridgeOptions } from '../../test/startTestBridge';
import {
  connectClient,
  connectReadyClient,
  holdNoteButton,
  sendAuthentication,
} from '../../test/testClient';
import { waitUntil } from '../../test/waitUntil';

const startBridge = createBridgeFixture();

async function startSession(options?: TestBridgeOptions) {
  const bridge = await startBridge(options);
  const client = await connectReadyClient(bridge.port);
  client.stopHeartbeat();
  return { bridge, client };
}

describe('binary frames', () => {
  test.each([
    ['B2 40 7F', ['B2 40 7F']],
    ['C0 05 00', ['C0 05']],
    ['FE 00 00', []],
    ['F0 01 02', []],
  ])('the frame %s writes %j', async (frame, expectedMessages) => {
    const { bridge, client } = await startSession();

    client.sendFrame(frame);
    await client.waitForRoundTrip();

    expect(bridge.outputMessages).toEqual(expectedMessages);
  });

  test.each(['B2 40 7F', 'FE 00 00', 'F0 01 02', ''])(
    'the frame %j is answered with a heartbeat',
    async (frame) => {
      const { client } = await startSession();

      client.sendFrame(frame);

      expect(await waitUntil(() => client.binaryFrames[0])).toBe('fe0000');
    },
  );

  test('a heartbeat leaves no trace in the activity', async () => {
    const { bridge, client } = await startSession();

    await client.waitForRoundTrip();

    expect(bridge.getState().activity).toEqual({ entries: [], droppedFrameCount: 0 });
  });

  test('an invalid frame is counted', async () => {
    const { bridge, client } = await startSession();

    client.sendFrame('F0 01 02');
    await client.waitForRoundTrip();

    expect(bridge.getState().activity.droppedFrameCount).toBe(1);
  });

  test('the activity keeps the latest 50 messages', async () => {
    const { bridge, client } = await startSession();

    for (let value = 1; value <= 60; value += 1) client.sendFrame(Uint8Array.of(0xb0, 20, value));
    await client.waitForRoundTrip();

    const values = bridge.getState().activity.entries.map(({ message }) => message[2]);
    expect([values.length, values[0], values.at(-1)]).toEqual([50, 60, 11]);
  });
});

describe('the heartbeat timeout', () => {
  test('restarts with every frame', async () => {
    const { bridge, client } = await startSession();

    jest.advanceTimersByTime(1999);
    await client.waitForRoundTrip();
    jest.advanceTimersByTime(1999);

    expect(bridge.getState().devices).toMatchObject([{ isConnected: true }]);
  });

  test('terminates the socket after 2 s', async () => {
    const { client } = await startSession();

    jest.advanceTimersByTime(2000);

    expect(await client.waitForCloseCode()).toBe(1006);
  });

  test('discards a frame that was still in transit', async () => {
    const { bridge, client } = await startSession();

    client.sendFrame('C0 05 00');
    jest.advanceTimersByTime(2000);
    await client.waitForCloseCode();

    expect(bridge.outputMessages).toEqual([]);
  });

  test('discards a frame that is read after a suspension, before the timer has fired', async () => {
    const { bridge, client } = await startSession();
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 10_000);

    client.sendFrame('C0 05 00');
    await client.waitForCloseCode();

    expect(bridge.outputMessages).toEqual([]);
  });
});

describe('a held button', () => {
  const PRESS_AND_RELEASE = ['90 3C 7F', '80 3C 00'];

  async function startHoldingSession(options?: TestBridgeOptions) {
    const session = await startSession(options);
    await holdNoteButton(session.client);
    return session;
  }

  test.each(['close', 'terminate'] as const)(
    'is released when the app calls %s',
    async (method) => {
      const { bridge, client } = await startHoldingSession();

      client.webSocket[method]();
      await waitUntil(() => !bridge.getState().devices[0]?.isConnected);

      expect(bridge.outputMessages).toEqual(PRESS_AND_RELEASE);
    },
  );

  test('is released when the link goes silent', async () => {
    const { bridge } = await startHoldingSession();

    jest.advanceTimersByTime(2000);

    expect(bridge.outputMessages).toEqual(PRESS_AND_RELEASE);
  });

  test('is released once when the bridge stops', async () => {
    const { bridge } = await startHoldingSession();

    await bridge.shutDown();

    expect(bridge.outputMessages).toEqual(PRESS_AND_RELEASE);
  });

  test('is released when its device is removed', async () => {
    const { bridge } = await startHoldingSession();

    bridge.removeClient(DEV_CLIENT_ID);

    expect(bridge.outputMessages).toEqual(PRESS_AND_RELEASE);
  });

  test('is released before the first frame of the connection that replaces its own', async () => {
    const { bridge } = await startHoldingSession();
    const newClient = await connectClient(bridge.port);

    await sendAuthentication(newClient);
    newClient.sendFrame('90 3C 40');
    await newClient.waitForRoundTrip();

    expect(bridge.outputMessages).toEqual([...PRESS_AND_RELEASE, '90 3C 40']);
  });

  test('stays held when another socket fails to authenticate with its client id', async () => {
    const { bridge } = await startHoldingSession();
    const otherClient = await connectClient(bridge.port);

    await sendAuthentication(otherClient, { clientId: DEV_CLIENT_ID, secret: 'ff'.repeat(32) });
    await otherClient.waitForCloseCode();

    expect(bridge.outputMessages).toEqual(['90 3C 7F']);
  });

  test('stays held when another device disconnects', async () => {
    const { bridge } = await startHoldingSession();
    await connectReadyClient(bridge.port, await bridge.pairClient({ clientId: 'second' }));

    bridge.removeClient('second');

    expect(bridge.outputMessages).toEqual(['90 3C 7F']);
  });

  test('is released on the old port when another output is selected', async () => {
    const midiSystem = createFakeMidiSystem();
    midiSystem.plugDevice('Synth');
    const { bridge } = await startHoldingSession({ midiSystem });

    bridge.runCommand({ type: 'selectOutput', outputName: 'Synth' });

    expect(midiSystem.getPortMessages('Cuelight')).toEqual(PRESS_AND_RELEASE);
  });
});

test.each([
  ['a CC button’s release', [{ msgType: 'cc', channel: 3, number: 64 }], ['B2 40 7F', 'B2 40 00']],
  ['no toggle or fader value', [], ['B2 40 7F']],
] as const)(
  'a replugged output is sent %s that it missed',
  async (_name, addresses, expectedMessages) => {
    const midiSystem = createFakeMidiSystem();
    midiSystem.plugDevice('Synth');
    const { client } = await startSession({ midiSystem, midiOutputName: 'Synth' });
    client.sendMessage({ type: 'momentaryAddresses', addresses });
    client.sendFrame('B2 40 7F');
    await client.waitForRoundTrip();

    midiSystem.unplugDevice('Synth');
    client.sendFrame('B2 40 00');
    await client.waitForRoundTrip();
    midiSystem.plugDevice('Synth');
    jest.advanceTimersByTime(500);

    expect(midiSystem.outputMessages).toEqual(expectedMessages);
  },
);

describe('outputStatus', () => {
  test('follows ready', async () => {
    const { client } = await startSession();

    await client.waitForRoundTrip();

    expect(client.messages.slice(1)).toMatchObject([
      { type: 'ready' },
      { type: 'outputStatus', outputName: 'Cuelight', isAvailable: true },
    ]);
  });

  test('reports a computer without a MIDI system', async () => {
    const { client } = await startSession({ midiSystem: null });

    expect(await client.waitForMessage('outputStatus')).toMatchObject({ isAvailable: false });
  });

  test('reports an unplugged output', async () => {
    const midiSystem = createFakeMidiSystem();
    midiSystem.plugDevice('Synth');
    const { client } = await startSession({ midiSystem, midiOutputName: 'Synth' });

    midiSystem.unplugDevice('Synth');
    jest.advanceTimersByTime(500);
    await client.waitForRoundTrip();

    expect(client.messages.at(-1)).toEqual({
      type: 'outputStatus',
      outputName: 'Synth',
      isAvailable: false,
    });
  });
});
