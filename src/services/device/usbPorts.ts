import type {
  AndroidMidiPort,
  IosMidiPort,
  NativeMidiPort,
} from '@/modules/usb-midi/UsbMidiModule';
import type { UsbDestination } from '@/src/connection/UsbMidi';

export interface UsbPort extends UsbDestination {
  readonly handle: string;
}

// Every other driver is wired: a Mac's cable (AppleIDAMDriver), a USB interface or a vendor's own.
const WIRELESS_IOS_DRIVERS = ['com.apple.AppleMIDIRTPDriver', 'com.apple.AppleMIDIBluetoothDriver'];
const DEFAULT_PORT_NAME = 'USB MIDI device';

/** Returns the wired ports among `nativePorts`, each with an id that survives a replug. */
export function selectUsbPorts(nativePorts: NativeMidiPort[]): UsbPort[] {
  const ports = nativePorts
    .filter(isUsbPort)
    .map((port) => (port.platform === 'ios' ? describeIosPort(port) : describeAndroidPort(port)));

  // Two devices of one model can both lack a serial number.
  return ports.map((port, index) => {
    const duplicateCount = ports.slice(0, index).filter(({ id }) => id === port.id).length;
    if (duplicateCount === 0) return port;
    const suffix = ` (${duplicateCount + 1})`;
    return { ...port, id: port.id + suffix, name: port.name + suffix };
  });
}

function isUsbPort(port: NativeMidiPort): boolean {
  if (port.platform === 'android') return port.isUsb;
  if (port.isOffline || !port.driverOwner) return false;
  return !WIRELESS_IOS_DRIVERS.includes(port.driverOwner);
}

function describeIosPort({ handle, name, uniqueId }: IosMidiPort): UsbPort {
  return { handle, id: `usb:${uniqueId ?? name}`, name: name || DEFAULT_PORT_NAME };
}

function describeAndroidPort(port: AndroidMidiPort): UsbPort {
  const deviceName = port.name || DEFAULT_PORT_NAME;
  return {
    handle: port.handle,
    id: ['usb', port.manufacturer, port.product, port.serialNumber, port.portIndex].join(':'),
    name: port.portCount > 1 ? `${deviceName}, port ${port.portIndex + 1}` : deviceName,
  };
}
