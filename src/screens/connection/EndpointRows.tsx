import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import type { IconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Dialog } from '@/src/components/overlays/Dialog';
import { MenuButton, type MenuItem } from '@/src/components/overlays/MenuButton';
import { Text } from '@/src/components/Text';
import type { EndpointInfo, EndpointKind } from '@/src/connection/Endpoint';
import {
  type EndpointStatus,
  type ListedEndpoint,
  listEndpoints,
} from '@/src/connection/endpointList';
import { useConnectionStore } from '@/src/runtime/appContext';
import type { ColorName } from '@/src/theme/tokens';

import { useHasWidePanes } from './useHasWidePanes';

interface StatusDisplay {
  label: string;
  color: ColorName;
  action: 'Connect' | 'Disconnect' | 'Cancel' | null;
}

const STATUS_DISPLAYS: Record<EndpointStatus, StatusDisplay> = {
  connected: { label: 'Connected', color: 'success', action: 'Disconnect' },
  noOutput: { label: 'No MIDI output', color: 'warning', action: 'Disconnect' },
  connecting: { label: 'Connecting…', color: 'warning', action: 'Cancel' },
  waitingForAllow: { label: 'Waiting for Allow…', color: 'warning', action: 'Cancel' },
  reconnecting: { label: 'Reconnecting…', color: 'warning', action: 'Cancel' },
  available: { label: 'Available', color: 'textMuted', action: 'Connect' },
  notFound: { label: 'Not found', color: 'textMuted', action: null },
};

const KIND_ICONS: Record<EndpointKind, IconName> = { wifiBridge: 'laptop', usb: 'usb' };

const FORGET_MESSAGES: Record<EndpointKind, string> = {
  wifiBridge: 'To connect again, you’ll need to press Allow on that computer.',
  usb: 'Cuelight will no longer connect to it automatically.',
};

/** One row for each saved or discovered endpoint of `kind`. */
export function EndpointRows({ kind }: { kind: EndpointKind }): ReactElement[] {
  const transportState = useConnectionStore((state) => state.transportStates[kind]);
  const savedEndpoints = useConnectionStore((state) => state.savedEndpoints);
  const listedEndpoints = listEndpoints(
    transportState,
    savedEndpoints.filter((endpoint) => endpoint.kind === kind),
  );
  return listedEndpoints.map((listedEndpoint) => (
    <EndpointRow
      key={listedEndpoint.endpoint.id}
      {...listedEndpoint}
      roundTripMs={transportState.roundTripMs}
    />
  ));
}

interface EndpointRowProps extends ListedEndpoint {
  roundTripMs: number | null;
}

function EndpointRow(props: EndpointRowProps): ReactElement {
  const { endpoint, status, lastConnectedAt } = props;
  const connectEndpoint = useConnectionStore((state) => state.connectEndpoint);
  const disconnectEndpoint = useConnectionStore((state) => state.disconnectEndpoint);
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);
  const isWide = useHasWidePanes();
  const { label, color, action } = STATUS_DISPLAYS[status];

  function handleConnect(): void {
    connectEndpoint(endpoint, 'ifUnpaired');
  }

  const menuItems: MenuItem[] = [
    {
      label: 'Forget',
      icon: 'link-variant-off',
      isDestructive: true,
      onPress: () => setIsConfirmingForget(true),
    },
  ];
  // On a network that blocks mDNS, a bridge is never found but its saved address still works.
  const canTryLastAddress = status === 'notFound' && endpoint.host !== null;
  if (canTryLastAddress) {
    menuItems.unshift({
      label: 'Try the last address',
      icon: 'lan-connect',
      onPress: handleConnect,
    });
  }

  return (
    <>
      <ListRow
        icon={KIND_ICONS[endpoint.kind]}
        iconColor={status === 'notFound' ? 'textMuted' : 'tint'}
        title={endpoint.name}
        subtitle={
          <>
            <Text variant="subhead" color={color}>
              {label}
            </Text>
            {formatStatusSuffix(props, isWide)}
          </>
        }
        onPress={action === 'Connect' || canTryLastAddress ? handleConnect : undefined}
      >
        {action && (
          <Button
            label={action}
            aria-label={`${action} ${endpoint.name}`}
            variant="plain"
            onPress={action === 'Connect' ? handleConnect : disconnectEndpoint}
          />
        )}
        {lastConnectedAt !== null && (
          <View style={styles.menuButton}>
            <MenuButton
              label={`More for ${endpoint.name}`}
              variant="plain"
              color="textMuted"
              items={menuItems}
            />
          </View>
        )}
      </ListRow>
      {isConfirmingForget && (
        <ForgetDialog endpoint={endpoint} onClose={() => setIsConfirmingForget(false)} />
      )}
    </>
  );
}

function formatStatusSuffix(
  { status, roundTripMs, lastConnectedAt }: EndpointRowProps,
  isWide: boolean,
): string {
  if (status === 'connected' && roundTripMs !== null) {
    return isWide ? ` · ${roundTripMs} ms round trip` : ` · ${roundTripMs} ms`;
  }
  if (status === 'notFound' && lastConnectedAt !== null) {
    return ` · last used ${format(lastConnectedAt, 'd MMM')}`;
  }
  return '';
}

interface ForgetDialogProps {
  endpoint: EndpointInfo;
  onClose: () => void;
}

function ForgetDialog({ endpoint, onClose }: ForgetDialogProps): ReactElement {
  const forgetEndpoint = useConnectionStore((state) => state.forgetEndpoint);

  function handleForget(): void {
    onClose();
    forgetEndpoint(endpoint);
  }

  return (
    <Dialog
      title={`Forget ${endpoint.name}?`}
      message={FORGET_MESSAGES[endpoint.kind]}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Forget', kind: 'destructive', onPress: handleForget },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The button's empty touch area overlaps the row's padding, which leaves more room for the name.
  menuButton: { marginLeft: -12, marginRight: -12 },
});
