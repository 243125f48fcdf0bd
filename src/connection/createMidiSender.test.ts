import { FAKE_ENDPOINTS } from '@/dev/fakeTransport';
import { formatHexBytes } from '@/src/midi/descriptions';
import { startFakeConnection } from '@/test/startFakeConnection';

import type { EndpointKind } from './Endpoint';

const NOTE_ON = [0x90, 0x3c, 0x64] as const;
const NOTE_OFF = [0x80, 0x3c, 0] as const;
const TIMED_NOTE = { channel: 1, number: 0x3c, velocity: 0x64 };
const BUTTON_ADDRESS = { msgType: 'cc', channel: 1, number: 20 } as const;

let app: Awaited<ReturnType<typeof startFakeConnection>>;

beforeEach(async () => {
  app = await startFakeConnection();
});

function listBridgeMessages() {
  return app.wifi.sentMessages.map(formatHexBytes);
}

function listLogEntries() {
  const { entries } = app.messageLogStore.getState();
  return entries.map(({ bytes, status }) => `${formatHexBytes(bytes)} ${status}`);
}

function waitForReconnect() {
  return jest.advanceTimersByTimeAsync(1000);
}

async function switchEndpoint(kind: EndpointKind) {
  app.connectionStore.getState().connectEndpoint(FAKE_ENDPOINTS[kind], 'never');
  await jest.advanceTimersByTimeAsync(0);
}

describe('the log', () => {
  test('is updated after the message has left', () => {
    let messagesAtUpdate: string[] = [];
    app.messageLogStore.subscribe(() => (messagesAtUpdate = listBridgeMessages()));

    app.midiSender.sendMessage([0xc0, 5]);

    expect(messagesAtUpdate).toEqual(['C0 05']);
  });

  test('has 2 bytes for a Program Change', () => {
    app.midiSender.sendMessage([0xc0, 5]);

    expect(listLogEntries()).toEqual(['C0 05 sent']);
  });

  test('keeps the last 50 messages, newest first', () => {
    for (let program = 0; program <= 0x40; program += 1)
      app.midiSender.sendMessage([0xc0, program]);

    const entries = listLogEntries();
    expect([entries.length, entries[0], entries[49]]).toEqual([50, 'C0 40 sent', 'C0 0F sent']);
  });

  test.each([
    ['the link is down', () => app.wifi.dropConnection()],
    ['the bridge has no output', () => app.wifi.setOutputAvailable(false)],
  ])('says "not sent" when %s', (_condition, breakLink) => {
    breakLink();

    const isSent = app.midiSender.sendMessage([0xc0, 5]);

    expect(isSent).toBe(false);
    expect(listLogEntries()).toEqual(['C0 05 notSent']);
  });

  test('says "not confirmed" for the messages that a dead link never answered', () => {
    app.midiSender.sendMessage([0xc0, 1]);
    app.wifi.stallConnection();
    app.midiSender.sendMessage([0xc0, 2]);

    app.wifi.dropConnection();

    expect(listLogEntries()).toEqual(['C0 02 notConfirmed', 'C0 01 sent']);
  });
});

test('the caller is told when its message is not confirmed', () => {
  const onNotConfirmed = jest.fn();
  app.wifi.stallConnection();
  app.midiSender.sendMessage([0xc0, 2], { onNotConfirmed });

  app.wifi.dropConnection();

  expect(onNotConfirmed).toHaveBeenCalledTimes(1);
});

describe('after a reconnect', () => {
  test('a Note Off that was not sent goes out once', async () => {
    app.midiSender.sendMessage(NOTE_ON);
    app.wifi.dropConnection();
    app.midiSender.sendMessage(NOTE_OFF);

    await waitForReconnect();
    app.wifi.dropConnection();
    await waitForReconnect();

    expect(listBridgeMessages()).toEqual(['90 3C 64', '80 3C 00']);
  });

  test('a Note Off that was not confirmed goes out', async () => {
    app.midiSender.sendMessage(NOTE_ON);
    app.wifi.stallConnection();
    app.midiSender.sendMessage(NOTE_OFF);
    app.wifi.dropConnection();

    await waitForReconnect();

    expect(listBridgeMessages()).toEqual(['90 3C 64', '80 3C 00']);
  });

  test.each([
    [true, ['B0 14 7F', 'B0 14 00']],
    [false, ['B0 14 7F']],
  ])('a missed CC value 0 with isMomentary %s gives %j', async (isMomentary, expectedMessages) => {
    app.midiSender.sendMessage([0xb0, 20, 127], { isMomentary });
    app.wifi.dropConnection();
    app.midiSender.sendMessage([0xb0, 20, 0], { isMomentary });

    await waitForReconnect();

    expect(listBridgeMessages()).toEqual(expectedMessages);
  });

  test('a note that was played entirely during the outage sends nothing', async () => {
    app.wifi.dropConnection();
    app.midiSender.sendMessage(NOTE_ON);
    app.midiSender.sendMessage(NOTE_OFF);

    await waitForReconnect();

    expect(listBridgeMessages()).toEqual([]);
  });

  test('a note that the performer has not released stays on', async () => {
    app.midiSender.sendMessage(NOTE_ON);
    app.wifi.dropConnection();

    await waitForReconnect();

    expect(listBridgeMessages()).toEqual(['90 3C 64']);
  });

  test('a note that was turned on again after an unconfirmed Note Off stays on', async () => {
    app.midiSender.sendMessage(NOTE_ON);
    app.wifi.stallConnection();
    [NOTE_OFF, NOTE_ON].forEach((message) => app.midiSender.sendMessage(message));
    app.wifi.dropConnection();

    await waitForReconnect();

    expect(listBridgeMessages()).toEqual(['90 3C 64']);
  });
});

test('a missed Note Off goes out when the output of the bridge returns', () => {
  app.midiSender.sendMessage(NOTE_ON);
  app.wifi.setOutputAvailable(false);
  app.midiSender.sendMessage(NOTE_OFF);

  app.wifi.setOutputAvailable(true);

  expect(listBridgeMessages()).toEqual(['90 3C 64', '80 3C 00']);
});

test('a missed Note Off does not go to another endpoint', async () => {
  app.midiSender.sendMessage(NOTE_ON);
  app.wifi.dropConnection();
  app.midiSender.sendMessage(NOTE_OFF);

  await switchEndpoint('usb');

  expect(app.usb.sentMessages).toEqual([]);
});

test('a Note Off that went to another endpoint reaches the first one on its return', async () => {
  app.midiSender.sendMessage(NOTE_ON);
  await switchEndpoint('usb');
  app.midiSender.sendMessage(NOTE_OFF);

  await switchEndpoint('wifiBridge');

  expect(listBridgeMessages()).toEqual(['90 3C 64', '80 3C 00']);
});

describe('a timed note', () => {
  test.each([
    [99, ['90 3C 64']],
    [100, ['90 3C 64', '80 3C 00']],
  ])('after %d ms has sent %j', (durationMs, expectedMessages) => {
    app.midiSender.sendTimedNote(TIMED_NOTE);

    jest.advanceTimersByTime(durationMs);

    expect(listBridgeMessages()).toEqual(expectedMessages);
  });

  test.each([
    ['the app leaves the foreground', () => app.appLifecycle.setActive(false)],
    ['the user disconnects', () => app.connectionStore.getState().disconnectEndpoint()],
    ['all notes are released', () => app.midiSender.releaseAllNotes()],
  ])('ends at once when %s', (_condition, interruptNote) => {
    app.midiSender.sendTimedNote(TIMED_NOTE);

    interruptNote();

    expect(listBridgeMessages()).toEqual(['90 3C 64', '80 3C 00']);
  });

  test('that is repeated lasts its own 100 ms', () => {
    app.midiSender.sendTimedNote(TIMED_NOTE);
    jest.advanceTimersByTime(60);

    app.midiSender.sendTimedNote(TIMED_NOTE);
    jest.advanceTimersByTime(99);

    expect(listBridgeMessages()).toEqual(['90 3C 64', '80 3C 00', '90 3C 64']);
  });

  test.each([
    [99, [BUTTON_ADDRESS, { msgType: 'note', channel: 1, number: 0x3c }]],
    [100, [BUTTON_ADDRESS]],
  ])('after %d ms leaves the momentary addresses %j', (durationMs, expectedAddresses) => {
    app.midiSender.sendTimedNote(TIMED_NOTE);
    app.midiSender.setMomentaryAddresses([BUTTON_ADDRESS]);

    jest.advanceTimersByTime(durationMs);

    expect(app.wifi.getMomentaryAddresses()).toEqual(expectedAddresses);
  });

  test('that was dropped does not stay in the momentary addresses', () => {
    app.wifi.setOutputAvailable(false);

    app.midiSender.sendTimedNote(TIMED_NOTE);

    expect(app.wifi.getMomentaryAddresses()).toEqual([]);
  });

  test('that was dropped gets no Note Off', () => {
    app.wifi.dropConnection();

    app.midiSender.sendTimedNote(TIMED_NOTE);
    jest.advanceTimersByTime(100);

    expect(listLogEntries()).toEqual(['90 3C 64 notSent']);
  });
});

test('releaseAllNotes sends a Note Off only for the notes that are on', () => {
  app.midiSender.sendMessage(NOTE_ON);
  app.midiSender.sendMessage(NOTE_OFF);
  app.midiSender.sendMessage([0x92, 0x40, 1]);

  app.midiSender.releaseAllNotes();

  expect(listBridgeMessages().slice(3)).toEqual(['82 40 00']);
});

test('an onBeforeDisconnect listener can still send to the old endpoint', async () => {
  app.midiSender.onBeforeDisconnect(() => app.midiSender.sendMessage(NOTE_OFF));

  await switchEndpoint('usb');

  expect(listBridgeMessages()).toEqual(['80 3C 00']);
});
