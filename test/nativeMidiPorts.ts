import type { AndroidMidiPort, IosMidiPort } from '@/modules/usb-midi/UsbMidiModule';

export function createIosMidiPort(overrides: Partial<IosMidiPort> = {}): IosMidiPort {
  return {
    platform: 'ios',
    handle: '4101',
    name: 'IDAM MIDI Host',
    uniqueId: -52,
    driverOwner: 'com.apple.AppleIDAMDriver',
    isOffline: false,
    ...overrides,
  };
}

export function createAndroidMidiPort(overrides: Partial<AndroidMidiPort> = {}): AndroidMidiPort {
  return {
    platform: 'android',
    handle: '3:0',
    name: 'Roland UM-ONE',
    isUsb: true,
    manufacturer: 'Roland',
    product: 'UM-ONE',
    serialNumber: 'A1',
    portIndex: 0,
    portCount: 1,
    ...overrides,
  };
}
