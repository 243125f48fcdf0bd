import { mdiCellphone, mdiTablet } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface DeviceIconProps {
  deviceName: string;
  isActive: boolean;
}

/** The protocol carries no device type, so the name decides between a phone and a tablet. */
export function DeviceIcon({ deviceName, isActive }: DeviceIconProps): ReactElement {
  const path = /phone/i.test(deviceName) ? mdiCellphone : mdiTablet;
  return <Icon path={path} color={isActive ? 'tint' : 'muted'} />;
}
