// Each test gives the app one defect, and expects the soak to report it.
import { canSendMessages, type MidiTransport } from '@/src/connection/MidiTransport';
import {
  CONTROL_CHANGE,
  getMessageCommand,
  type MidiMessage,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
} from '@/src/midi/messages';

import { createNodeWifiTransport } from '../nodeWifiTransport';
import { stallThenDrop } from './faults';
import { runSoakRounds } from './soakRounds';

type CreateSend = (transport: MidiTransport) => MidiTransport['send'];

/** Runs a short soak in which `createSend` supplies the transport's `send`. */
async function findViolationKinds(createSend: CreateSend): Promise<string[]> {
  const transport = createNodeWifiTransport();
  const { rounds } = await runSoakRounds({
    seed: '1',
    actionCount: 500,
    faults: [stallThenDrop],
    transport: { ...transport, send: createSend(transport) },
  });
  return [...new Set(rounds.flatMap(({ violations }) => violations.map(({ kind }) => kind)))];
}

function discardMessages(isDiscarded: (message: MidiMessage) => boolean): CreateSend {
  return (transport) => (message, onNotConfirmed) =>
    isDiscarded(message) || transport.send(message, onNotConfirmed);
}

test('the soak reports nothing for the real transport', async () => {
  const violationKinds = await findViolationKinds((transport) => transport.send);

  expect(violationKinds).toEqual([]);
});

test.each<[string, (message: MidiMessage) => boolean]>([
  ['Note Off', ([status]) => status === NOTE_OFF],
  ['CC release', ([status, , value]) => status === CONTROL_CHANGE && value === 0],
])('the soak reports a missing %s', async (_name, isDiscarded) => {
  const violationKinds = await findViolationKinds(discardMessages(isDiscarded));

  expect(violationKinds).toEqual(['stuck note or CC']);
});

test('the soak reports a press that a live link loses', async () => {
  const violationKinds = await findViolationKinds(
    discardMessages(([status]) => status === NOTE_ON),
  );

  expect(violationKinds).toEqual(['lost on a live link']);
});

test('the soak reports a Program Change that is sent twice', async () => {
  const violationKinds = await findViolationKinds((transport) => (message, onNotConfirmed) => {
    if (getMessageCommand(message) === PROGRAM_CHANGE) transport.send(message);
    return transport.send(message, onNotConfirmed);
  });

  expect(violationKinds).toEqual(['cue sent twice']);
});

test('the soak reports an unconfirmed press that is sent again after a reconnect', async () => {
  const violationKinds = await findViolationKinds((transport) => {
    const unconfirmedMessages: MidiMessage[] = [];
    transport.onStateChange((state) => {
      if (canSendMessages(state))
        unconfirmedMessages.splice(0).forEach((message) => transport.send(message));
    });
    return (message, onNotConfirmed) =>
      transport.send(message, () => {
        unconfirmedMessages.push(message);
        onNotConfirmed?.();
      });
  });

  expect(violationKinds).toContain('replayed press');
});
