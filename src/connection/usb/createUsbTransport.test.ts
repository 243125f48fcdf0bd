import { FAKE_ENDPOINTS } from '@/dev/fakeTransport';
import { createFakeUsbMidi } from '@/test/fakeUsbMidi';

import { createUsbTransport } from './createUsbTransport';

const DESTINATION = FAKE_ENDPOINTS.usb;

async function createConnectedTransport() {
  jest.useFakeTimers();
  const usbMidi = createFakeUsbMidi(DESTINATION);
  const transport = createUsbTransport(usbMidi);
  transport.connect(DESTINATION.id);
  await jest.advanceTimersByTimeAsync(0);
  return { usbMidi, transport };
}

test('a replug reconnects without waiting for the schedule', async () => {
  const { usbMidi, transport } = await createConnectedTransport();
  usbMidi.setPlugged(false);
  await jest.advanceTimersByTimeAsync(20_000);

  usbMidi.setPlugged(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.getState().status).toBe('connected');
});

test('a replug that completes before the app reacts loses no later message', async () => {
  const { usbMidi, transport } = await createConnectedTransport();

  usbMidi.setPlugged(false);
  usbMidi.setPlugged(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.send([0xc0, 5])).toBe(true);
});

test.each([
  [499, 1],
  [500, 0],
])(
  'a message sent %d ms before an unplug is reported %d times as not confirmed',
  async (durationMs, callCount) => {
    const { usbMidi, transport } = await createConnectedTransport();
    const onNotConfirmed = jest.fn();
    transport.send([0x80, 60, 0], onNotConfirmed);
    jest.advanceTimersByTime(durationMs);

    usbMidi.setPlugged(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(onNotConfirmed).toHaveBeenCalledTimes(callCount);
  },
);

test('a message sent just before a quick replug can be repeated on the reopened port', async () => {
  const { usbMidi, transport } = await createConnectedTransport();
  transport.send([0x80, 60, 0], () => transport.send([0x80, 60, 0]));

  usbMidi.setPlugged(false);
  usbMidi.setPlugged(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(usbMidi.sentMessages).toEqual([
    [0x80, 60, 0],
    [0x80, 60, 0],
  ]);
});

test('a failed write reports the message before it as not confirmed', async () => {
  const { usbMidi, transport } = await createConnectedTransport();
  const onNotConfirmed = jest.fn();
  transport.send([0x80, 60, 0], onNotConfirmed);
  usbMidi.closeDestination();

  transport.send([0xc0, 5]);

  expect(onNotConfirmed).toHaveBeenCalledTimes(1);
});

test('a failed write ends the link', async () => {
  const { usbMidi, transport } = await createConnectedTransport();
  usbMidi.closeDestination();

  const isSent = transport.send([0xc0, 5]);

  expect(isSent).toBe(false);
  expect(transport.getState().status).toBe('reconnecting');
});

test('verifyLink reopens a port that closed while the app was suspended', async () => {
  const { usbMidi, transport } = await createConnectedTransport();
  usbMidi.closeDestination();

  transport.verifyLink();
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.send([0xc0, 5])).toBe(true);
});

test('disconnect frees the port for other apps', async () => {
  const { usbMidi, transport } = await createConnectedTransport();

  transport.disconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(usbMidi.isPortOpen()).toBe(false);
});

test('a superseded attempt does not close the port of its successor', async () => {
  const { transport } = await createConnectedTransport();

  transport.connect(DESTINATION.id);
  transport.connect(DESTINATION.id);
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.send([0xc0, 5])).toBe(true);
});
