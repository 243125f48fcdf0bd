import { mdiTabletCellphone } from '@mdi/js';
import { format, isThisYear } from 'date-fns';
import { type ReactElement, useState } from 'react';

import type { DeviceSummary } from '../../src/window/windowMessages';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { DeviceIcon } from '../components/DeviceIcon';
import { Icon } from '../components/Icon';
import { RowText } from '../components/RowText';
import { Section } from '../components/Section';
import type { SendCommand } from '../useBridgeConnection';

interface DeviceSectionProps {
  devices: DeviceSummary[];
  bridgeName: string;
  sendCommand: SendCommand;
}

interface DeviceRowProps {
  device: DeviceSummary;
  onRemove: () => void;
}

function formatLastConnected(time: number): string {
  return `Last connected ${format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy')}`;
}

function DeviceRow({ device, onRemove }: DeviceRowProps): ReactElement {
  return (
    <li className="row">
      <DeviceIcon deviceName={device.name} isActive={device.isConnected} />
      <RowText title={device.name}>
        {device.isConnected ? (
          <span className="success">Connected</span>
        ) : (
          formatLastConnected(device.lastConnectedTime)
        )}
      </RowText>
      <button aria-label={`Remove ${device.name}`} onClick={onRemove}>
        Remove
      </button>
    </li>
  );
}

export function DeviceSection({
  devices,
  bridgeName,
  sendCommand,
}: DeviceSectionProps): ReactElement {
  const [deviceToRemove, setDeviceToRemove] = useState<DeviceSummary | null>(null);
  return (
    <Section title="Devices">
      {devices.length === 0 ? (
        <div className="row padded">
          <Icon path={mdiTabletCellphone} color="muted" />
          <RowText title="No devices yet">
            On a tablet or phone on this network, open Cuelight, go to Connection and tap “
            {bridgeName}”.
          </RowText>
        </div>
      ) : (
        <ul>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} onRemove={() => setDeviceToRemove(device)} />
          ))}
        </ul>
      )}
      {deviceToRemove && (
        <ConfirmDialog
          title={`Remove “${deviceToRemove.name}”?`}
          message="It won’t be able to send MIDI to this computer until you pair it again."
          confirmLabel="Remove"
          onConfirm={() => sendCommand({ type: 'removeDevice', clientId: deviceToRemove.id })}
          onClose={() => setDeviceToRemove(null)}
        />
      )}
    </Section>
  );
}
