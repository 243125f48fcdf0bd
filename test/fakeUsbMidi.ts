import type { UsbDestination, UsbMidi } from '@/src/connection/UsbMidi';
import { createListenerSet } from '@/src/utils/listenerSet';

/** The native USB module with one destination. Unplugging it closes its port. */
export function createFakeUsbMidi(destination: UsbDestination) {
  const changeListeners = createListenerSet();
  const sentMessages: number[][] = [];
  let isPlugged = true;
  let isPortOpen = false;

  const usbMidi: UsbMidi = {
    listDestinations: async () => (isPlugged ? [destination] : []),
    onDestinationsChange: changeListeners.subscribe,
    async openDestination(id) {
      isPortOpen = isPlugged && id === destination.id;
      if (!isPortOpen) throw new Error(`destination ${id} is missing`);
    },
    closeDestination() {
      isPortOpen = false;
    },
    sendBytes(bytes) {
      if (!isPortOpen) throw new Error('no destination is open');
      sentMessages.push([...bytes]);
    },
  };

  return {
    ...usbMidi,
    sentMessages,
    isPortOpen: () => isPortOpen,
    setPlugged(isNowPlugged: boolean) {
      isPlugged = isNowPlugged;
      isPortOpen &&= isPlugged;
      changeListeners.emit();
    },
  };
}
