import { getRandomValues } from 'expo-crypto';
import { deviceName, modelName } from 'expo-device';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import { documentTreeModule } from '@/modules/document-tree/DocumentTreeModule';
import { iCloudDriveModule } from '@/modules/icloud-drive/ICloudDriveModule';
import { usbMidiModule } from '@/modules/usb-midi/UsbMidiModule';
import { createUsbTransport } from '@/src/connection/usb/createUsbTransport';
import { createWifiTransport } from '@/src/connection/wifi/createWifiTransport';
import type { Services } from '@/src/services/Services';
import type { SyncFolder } from '@/src/sync/SyncFolder';

import { getDeviceName } from './deviceName';
import { pickTreeUri } from './directoryPicker';
import { fileExchange } from './fileExchange';
import { createICloudSyncDirectory } from './iCloudSyncDirectory';
import { createNativeUsbMidi } from './nativeUsbMidi';
import { createNetworkMonitor } from './networkMonitor';
import { createPickedSyncDirectory } from './pickedSyncDirectory';
import { portableServices } from './portableServices';
import { secureStorage } from './secureStorage';
import { unlinkedSyncDirectory, unlinkedUsbMidi } from './unlinkedServices';
import { createZeroconfDiscovery } from './zeroconfDiscovery';

/** Creates the services of an iOS or Android device. */
export function createDeviceServices(): Services {
  return {
    ...portableServices,
    networkMonitor: createNetworkMonitor(),
    transports: createTransports(),
    syncDirectory: createSyncDirectory(),
    fileExchange,
    setNativeColorScheme: Appearance.setColorScheme,
    openSystemSettings: openSettings,
  };
}

function createTransports(): Services['transports'] {
  const usbMidi = usbMidiModule ? createNativeUsbMidi(usbMidiModule) : unlinkedUsbMidi;
  return {
    wifiBridge: createWifiTransport({
      discovery: createZeroconfDiscovery(),
      secureStorage,
      clientName: getDeviceName({ deviceName, modelName }),
      createUuid: portableServices.createUuid,
      // expo-crypto's own getRandomBytes uses Math.random in a debug build.
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      createSocket: (url) => new WebSocket(url),
    }),
    usb: createUsbTransport(usbMidi),
  };
}

function createSyncDirectory(): SyncFolder {
  if (iCloudDriveModule) return createICloudSyncDirectory(iCloudDriveModule);
  if (!documentTreeModule) return unlinkedSyncDirectory;
  return createPickedSyncDirectory({
    nativeModule: documentTreeModule,
    keyValueStorage: portableServices.keyValueStorage,
    pickTreeUri,
  });
}
