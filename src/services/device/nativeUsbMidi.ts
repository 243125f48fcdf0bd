import type { UsbMidiModule } from '@/modules/usb-midi/UsbMidiModule';
import type { UsbMidi } from '@/src/connection/UsbMidi';

import { selectUsbPorts } from './usbPorts';

export function createNativeUsbMidi(nativeModule: UsbMidiModule): UsbMidi {
  let openHandle: string | null = null;

  function closeDestination(): void {
    if (openHandle !== null) nativeModule.closePort(openHandle);
    openHandle = null;
  }

  async function openDestination(id: string): Promise<void> {
    const ports = selectUsbPorts(await nativeModule.listPorts());
    const port = ports.find((candidate) => candidate.id === id);
    // The same handle means that the port is still usable. Reopening it would drop sends.
    if (port?.handle === openHandle) return;

    closeDestination();
    if (!port) throw new Error(`No USB destination has id ${id}`);
    await nativeModule.openPort(port.handle);
    openHandle = port.handle;
  }

  return {
    openDestination,
    closeDestination,
    async listDestinations() {
      return selectUsbPorts(await nativeModule.listPorts()).map(({ id, name }) => ({ id, name }));
    },
    onDestinationsChange(listener) {
      const subscription = nativeModule.addListener('onPortsChange', listener);
      return () => subscription.remove();
    },
    sendBytes(bytes) {
      if (openHandle === null) throw new Error('sendBytes requires an open USB destination');
      nativeModule.sendBytes(openHandle, bytes);
    },
  };
}
