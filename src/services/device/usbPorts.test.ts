import { createAndroidMidiPort, createIosMidiPort } from '@/test/nativeMidiPorts';

import { selectUsbPorts } from './usbPorts';

test.each(['com.apple.AppleIDAMDriver', 'com.apple.AppleMIDIUSBDriver', 'com.vendor.Driver'])(
  'keeps an iOS port of driver %s',
  (driverOwner) => {
    expect(selectUsbPorts([createIosMidiPort({ driverOwner })])).toHaveLength(1);
  },
);

test.each([
  ['an iOS network session', createIosMidiPort({ driverOwner: 'com.apple.AppleMIDIRTPDriver' })],
  ['iOS Bluetooth', createIosMidiPort({ driverOwner: 'com.apple.AppleMIDIBluetoothDriver' })],
  ['another iOS app', createIosMidiPort({ driverOwner: null })],
  ['an offline iOS port', createIosMidiPort({ isOffline: true })],
  ['an Android port that is not USB', createAndroidMidiPort({ isUsb: false })],
])('omits %s', (_description, port) => {
  expect(selectUsbPorts([port])).toEqual([]);
});

test('identifies an iOS port by its unique id, not its localised name', () => {
  const ports = selectUsbPorts([createIosMidiPort({ name: 'Hôte MIDI IDAM' })]);

  expect(ports).toEqual([{ id: 'usb:-52', name: 'Hôte MIDI IDAM', handle: '4101' }]);
});

test('identifies an iOS port without a unique id by its name', () => {
  const [port] = selectUsbPorts([createIosMidiPort({ uniqueId: null })]);

  expect(port.id).toBe('usb:IDAM MIDI Host');
});

test.each(['3:0', '9:0'])('gives an Android port the same id under handle %s', (handle) => {
  const [port] = selectUsbPorts([createAndroidMidiPort({ handle })]);

  expect(port.id).toBe('usb:Roland:UM-ONE:A1:0');
});

test('numbers the ports of an Android device that has several', () => {
  const ports = selectUsbPorts([
    createAndroidMidiPort({ portIndex: 0, portCount: 2 }),
    createAndroidMidiPort({ portIndex: 1, portCount: 2 }),
  ]);

  expect(ports.map(({ name }) => name)).toEqual(['Roland UM-ONE, port 1', 'Roland UM-ONE, port 2']);
});

test('distinguishes two devices of one model that have no serial number', () => {
  const ports = selectUsbPorts([
    createAndroidMidiPort({ handle: '3:0', serialNumber: null }),
    createAndroidMidiPort({ handle: '4:0', serialNumber: null }),
  ]);

  expect(ports).toEqual([
    { id: 'usb:Roland:UM-ONE::0', name: 'Roland UM-ONE', handle: '3:0' },
    { id: 'usb:Roland:UM-ONE::0 (2)', name: 'Roland UM-ONE (2)', handle: '4:0' },
  ]);
});

test('gives a nameless port a default name', () => {
  const [port] = selectUsbPorts([createAndroidMidiPort({ name: '' })]);

  expect(port.name).toBe('USB MIDI device');
});
