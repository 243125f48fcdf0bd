// The dev entry point: the real app, with stand-ins for what a browser lacks.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/src/App';
import { portableServices } from '@/src/services/device/portableServices';
import type { Services } from '@/src/services/Services';

import { ignoreRetargetedClicks } from './ignoreRetargetedClicks';
import { openPreviewDatabase } from './previewDatabase';
import { createPreviewFileExchange } from './previewFileExchange';
import { createPreviewSyncFolder } from './previewSyncFolder';
import { createPreviewTransports } from './previewTransports';

const services: Services = {
  ...portableServices,
  openDatabase: openPreviewDatabase,
  transports: createPreviewTransports(),
  syncDirectory: createPreviewSyncFolder(),
  fileExchange: createPreviewFileExchange(),
  networkMonitor: {
    onNetworkAvailable(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  setNativeColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
  openSystemSettings: async () => window.alert('On a device, this opens Cuelight in Settings.'),
};

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

ignoreRetargetedClicks();
registerRootComponent(PreviewApp);
