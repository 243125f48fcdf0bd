// The production entry point: the app on the device's own services.
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/src/App';
import { createDeviceServices } from '@/src/services/device/createDeviceServices';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
