import type { UsbMidiModule } from '@/modules/usb-midi/UsbMidiModule';
import type { UsbMidi } from '@/src/connection/UsbMidi';
import { waitForTimeout } from '@/src/utils/timers';

import { selectUsbPorts } from './usbPorts';

/** Android discards what is still queued when a port closes, such as a disconnect's Note Offs. */
const CLOSE_DELAY_MS = 250;

export function createNativeUsbMidi(nativeModule: UsbMidiModule): UsbMidi {
  let openHandle: string | null = null;
  const pendingClosesByHandle = new Map<string, Promise<void>>();

  function closeDestination(): void {
    const handle = openHandle;
    if (handle === null) return;
    openHandle = null;
    const pendingClose = waitForTimeout(CLOSE_DELAY_MS).then(() => nativeModule.closePort(handle));
    pendingClosesByHandle.set(handle, pendingClose);
  }

  async function openDestination(id: string): Promise<void> {
    const ports = selectUsbPorts(await nativeModule.listPorts());
    const port = ports.find((candidate) => candidate.id === id);
    // The same handle means that the port is still usable. Reopening it would drop sends.
    if (port?.handle === openHandle) return;

    closeDestination();
    if (!port) throw new Error(`No USB destination has id ${id}`);
    await pendingClosesByHandle.get(port.handle);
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
