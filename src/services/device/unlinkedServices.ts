// In a build that lacks one of the local native modules, the rest of the app keeps working.
import type { UsbMidi } from '@/src/connection/UsbMidi';
import type { SyncFolder } from '@/src/sync/SyncFolder';

export const unlinkedUsbMidi: UsbMidi = {
  listDestinations: async () => [],
  onDestinationsChange: () => () => {},
  openDestination: rejectUnlinked,
  closeDestination: () => {},
  sendBytes: throwUnlinked,
};

export const unlinkedSyncDirectory: SyncFolder = {
  getLocationName: async () => null,
  pickDirectory: null,
  listFiles: rejectUnlinked,
  readFile: rejectUnlinked,
  createFile: rejectUnlinked,
  replaceFile: rejectUnlinked,
  removeConflictVersion: rejectUnlinked,
};

function throwUnlinked(): never {
  throw new Error('A native module in modules/ is not linked into this build');
}

async function rejectUnlinked(): Promise<never> {
  throwUnlinked();
}
