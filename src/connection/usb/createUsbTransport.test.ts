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
