import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import type { IconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { MenuButton, type MenuItem } from '@/src/components/overlays/MenuButton';
import { Text } from '@/src/components/Text';
import type { EndpointKind } from '@/src/connection/Endpoint';
import {
  type EndpointStatus,
  type ListedEndpoint,
  listEndpoints,
} from '@/src/connection/endpointList';
import { createPressDebouncer, type PressDebouncer } from '@/src/perform/pressDebouncer';
import { useConnectionStore } from '@/src/runtime/appContext';
import type { ColorName } from '@/src/theme/tokens';

import { ForgetDialog } from './ForgetDialog';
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

/** One row for each saved or discovered endpoint of `kind`. */
export function EndpointRows({ kind }: { kind: EndpointKind }): ReactElement[] {
  const transportState = useConnectionStore((state) => state.transportStates[kind]);
  const savedEndpoints = useConnectionStore((state) => state.savedEndpoints);
  // A tap changes its button and can reorder the rows, so a double tap would undo it.
  const [debouncer] = useState(createPressDebouncer);
  const listedEndpoints = listEndpoints(
    transportState,
    savedEndpoints.filter((endpoint) => endpoint.kind === kind),
  );
  return listedEndpoints.map((listedEndpoint) => (
    <EndpointRow
      key={listedEndpoint.endpoint.id}
      {...listedEndpoint}
      roundTripMs={transportState.roundTripMs}
      debouncer={debouncer}
    />
  ));
}

interface EndpointRowProps extends ListedEndpoint {
  roundTripMs: number | null;
  debouncer: PressDebouncer;
}

function EndpointRow(props: EndpointRowProps): ReactElement {
  const { endpoint, status, lastConnectedAt, debouncer } = props;
  const connectEndpoint = useConnectionStore((state) => state.connectEndpoint);
  const disconnectEndpoint = useConnectionStore((state) => state.disconnectEndpoint);
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);
  const isWide = useHasWidePanes();
  const { label, color, action } = STATUS_DISPLAYS[status];
  // On a network that blocks mDNS, a bridge is never found but its saved address still works.
  const canTryLastAddress = status === 'notFound' && endpoint.host !== null;
  const canConnect = action === 'Connect' || canTryLastAddress;

  function handleConnect(): void {
    connectEndpoint(endpoint, 'ifUnpaired');
  }

  function handlePress(): void {
    if (!debouncer.acceptPress()) return;
    if (canConnect) handleConnect();
    else disconnectEndpoint();
  }

  const menuItems: MenuItem[] = [
    {
      label: 'Forget',
      icon: 'link-variant-off',
      isDestructive: true,
      onPress: () => setIsConfirmingForget(true),
    },
  ];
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
        onPress={canConnect ? handlePress : undefined}
      >
        {action && (
          <Button
            label={action}
            aria-label={`${action} ${endpoint.name}`}
            variant="plain"
            onPress={handlePress}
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

const styles = StyleSheet.create({
  // The button's empty touch area overlaps the row's padding, which leaves more room for the name.
  menuButton: { marginLeft: -12, marginRight: -12 },
});
