import { createAndroidMidiPort } from '@/test/nativeMidiPorts';

import { createNativeUsbMidi } from './nativeUsbMidi';

const FIRST_ID = 'usb:Roland:UM-ONE:A1:0';
const SECOND_ID = 'usb:Roland:UM-ONE:B2:0';
const PROGRAM_CHANGE = Uint8Array.of(0xc0, 5);

function createFixture() {
  const nativeModule = {
    addListener: jest.fn(),
    listPorts: jest.fn(async () => [
      createAndroidMidiPort({ handle: '3:0', serialNumber: 'A1' }),
      createAndroidMidiPort({ handle: '4:0', serialNumber: 'B2' }),
    ]),
    openPort: jest.fn(async () => {}),
    closePort: jest.fn(),
    sendBytes: jest.fn(),
  };
  return { nativeModule, usbMidi: createNativeUsbMidi(nativeModule) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("sendBytes writes synchronously to the open destination's handle", async () => {
  const { nativeModule, usbMidi } = createFixture();
  await usbMidi.openDestination(SECOND_ID);

  usbMidi.sendBytes(PROGRAM_CHANGE);

  expect(nativeModule.sendBytes).toHaveBeenCalledWith('4:0', Uint8Array.of(0xc0, 5));
});

test('sendBytes throws after closeDestination', async () => {
  const { usbMidi } = createFixture();
  await usbMidi.openDestination(FIRST_ID);

  usbMidi.closeDestination();

  expect(() => usbMidi.sendBytes(PROGRAM_CHANGE)).toThrow('requires an open USB destination');
});

test('sendBytes throws after a busy port failed to open', async () => {
  const { nativeModule, usbMidi } = createFixture();
  nativeModule.openPort.mockRejectedValue(new Error('busy'));

  await usbMidi.openDestination(FIRST_ID).catch(() => {});

  expect(() => usbMidi.sendBytes(PROGRAM_CHANGE)).toThrow('requires an open USB destination');
});

test.each([
  [249, []],
  [250, [['3:0']]],
])('%i ms after closeDestination, the closed ports are %j', async (elapsedMs, expectedCalls) => {
  const { nativeModule, usbMidi } = createFixture();
  await usbMidi.openDestination(FIRST_ID);

  usbMidi.closeDestination();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(nativeModule.closePort.mock.calls).toEqual(expectedCalls);
});

test('openDestination does not open a port that is still closing', async () => {
  const { nativeModule, usbMidi } = createFixture();
  await usbMidi.openDestination(FIRST_ID);
  usbMidi.closeDestination();

  void usbMidi.openDestination(FIRST_ID);
  await jest.advanceTimersByTimeAsync(249);

  expect(nativeModule.openPort).toHaveBeenCalledTimes(1);
});

test('openDestination closes the previous port', async () => {
  const { nativeModule, usbMidi } = createFixture();
  await usbMidi.openDestination(FIRST_ID);

  await Promise.all([usbMidi.openDestination(SECOND_ID), jest.runAllTimersAsync()]);

  expect(nativeModule.closePort.mock.calls).toEqual([['3:0']]);
});

test('openDestination keeps a port that is still open', async () => {
  const { nativeModule, usbMidi } = createFixture();
  await usbMidi.openDestination(FIRST_ID);

  await usbMidi.openDestination(FIRST_ID);

  expect(nativeModule.closePort).not.toHaveBeenCalled();
});

test('openDestination opens the new handle at once after a replug', async () => {
  const { nativeModule, usbMidi } = createFixture();
  await usbMidi.openDestination(FIRST_ID);
  nativeModule.listPorts.mockResolvedValue([createAndroidMidiPort({ handle: '7:0' })]);

  void usbMidi.openDestination(FIRST_ID);
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModule.openPort).toHaveBeenLastCalledWith('7:0');
});

test('openDestination rejects an unplugged destination', async () => {
  const { nativeModule, usbMidi } = createFixture();
  nativeModule.listPorts.mockResolvedValue([]);

  await expect(usbMidi.openDestination(FIRST_ID)).rejects.toThrow('No USB destination has id');
});
