// Needs CoreMIDI or an ALSA sequencer; `.ci/alsa-vm.sh` provides one. This process is the other
// MIDI client. BRIDGE_EXECUTABLE selects the built program.
import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';

import { Input, Output } from '@julusian/midi';

import { parsePortNames } from '@/bridge/src/output/nativeMidiSystem';
import { getProductionBridgeCommand } from '@/bridge/test/productionCommand';
import { type BridgeProcess, startBridgeProcess } from '@/bridge/test/startBridgeProcess';
import { connectReadyClient, holdNoteButton, type TestClient } from '@/bridge/test/testClient';
import { waitUntil } from '@/bridge/test/waitUntil';
import { formatHexBytes } from '@/src/midi/descriptions';
import type { MidiMessage } from '@/src/midi/messages';

/** Sent last: once it has arrived, everything before it has arrived. */
const SENTINEL_MESSAGE = 'BF 77 01';

let receivedMessages: string[] = [];

beforeEach(() => {
  receivedMessages = [];
});

function createRecordingInput(): Input {
  return new Input().on('message', (_deltaTime, message) => {
    receivedMessages.push(formatHexBytes(message as unknown as MidiMessage));
  });
}

function openBridgePort(): Input {
  const portIndex = Input.getPortNames().findLastIndex((name) => name.includes('Cuelight'));
  assert.notEqual(portIndex, -1, 'no MIDI port is named Cuelight');
  const input = createRecordingInput();
  input.openPort(portIndex);
  return input;
}

function plugTestSynth(): Input {
  const input = createRecordingInput();
  input.openVirtualPort('Test Synth');
  return input;
}

async function collectMessages(client: TestClient): Promise<string[]> {
  client.sendFrame(SENTINEL_MESSAGE);
  await waitUntil(() => receivedMessages.at(-1) === SENTINEL_MESSAGE);
  return receivedMessages.slice(0, -1);
}

async function waitForOutputStatus(client: TestClient, isAvailable: boolean): Promise<void> {
  await waitUntil(() => {
    const message = client.messages.at(-1);
    return message?.type === 'outputStatus' && message.isAvailable === isAvailable;
  });
}

describe('the virtual port', () => {
  let bridge: BridgeProcess;
  let input: Input;

  before(async () => {
    bridge = await startBridgeProcess(getProductionBridgeCommand());
    input = openBridgePort();
  });
  after(async () => {
    await bridge.stop();
    input.destroy();
  });

  test('delivers B2 40 7F to another MIDI client', async () => {
    const client = await connectReadyClient(bridge.port);

    client.sendFrame('B2 40 7F');

    assert.deepEqual(await collectMessages(client), ['B2 40 7F']);
  });

  test('delivers program 5 as exactly C0 05', async () => {
    const client = await connectReadyClient(bridge.port);

    client.sendFrame('C0 05 00');

    assert.deepEqual(await collectMessages(client), ['C0 05']);
  });

  test('delivers the Note Off of a held button when the link goes silent', async () => {
    const client = await connectReadyClient(bridge.port);
    await holdNoteButton(client);

    client.stopHeartbeat();
    await waitUntil(() => receivedMessages[1]);

    assert.deepEqual(receivedMessages, ['90 3C 7F', '80 3C 00']);
  });
});

test('quitting delivers the Note Off of a held button before the port closes', async (context) => {
  const bridge = await startBridgeProcess(getProductionBridgeCommand());
  context.after(bridge.stop);
  const input = openBridgePort();
  context.after(() => input.destroy());
  await holdNoteButton(await connectReadyClient(bridge.port));

  await bridge.kill('SIGINT');
  await waitUntil(() => receivedMessages[1]);

  assert.deepEqual(receivedMessages, ['90 3C 7F', '80 3C 00']);
});

test('the port chosen with --midi-output reopens after a replug', async (context) => {
  let synth = plugTestSynth();
  context.after(() => synth.destroy());
  const port = parsePortNames(Output.getPortNames()).find(({ name }) =>
    name.includes('Test Synth'),
  );
  const bridge = await startBridgeProcess([
    ...getProductionBridgeCommand(),
    `--midi-output=${port?.name}`,
  ]);
  context.after(bridge.stop);
  const client = await connectReadyClient(bridge.port);

  synth.destroy();
  await waitForOutputStatus(client, false);
  synth = plugTestSynth();
  await waitForOutputStatus(client, true);
  client.sendFrame('B2 40 7F');

  assert.deepEqual(await collectMessages(client), ['B2 40 7F']);
});
