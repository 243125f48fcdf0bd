import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/src/components/Button';
import { StateMessage } from '@/src/components/EmptyState';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { useConnectionStore, useNoticeStore, useServices } from '@/src/runtime/appContext';
import { useTheme } from '@/src/theme/useTheme';

import { EndpointRows } from './EndpointRows';
import { StepList } from './StepList';

const NOTHING_FOUND_DELAY_MS = 6000;

const TROUBLESHOOTING_STEPS = [
  'Open Cuelight Bridge on the computer.',
  'Join the same Wi-Fi network on both devices. Guest networks often keep them apart.',
  'Let Cuelight Bridge through the computer’s firewall, and turn off any VPN.',
];

export function WifiSection({ onEnterAddress }: { onEnterAddress: () => void }): ReactElement {
  const { status, discoveredEndpoints, isAccessDenied } = useConnectionStore(
    (state) => state.transportStates.wifiBridge,
  );
  const isConnected = status === 'connected';
  if (isAccessDenied && !isConnected) return <AccessDeniedCard />;

  return (
    <ListSection
      title="Wi-Fi"
      footer="Open Cuelight Bridge on your computer. Both devices must be on the same network."
    >
      <EndpointRows kind="wifiBridge" />
      {discoveredEndpoints.length === 0 && !isConnected && <SearchStatus />}
      <ListRow
        icon="plus-circle"
        title="Enter an address"
        titleColor="tint"
        onPress={onEnterAddress}
      />
    </ListSection>
  );
}

function SearchStatus(): ReactElement {
  const { colors } = useTheme();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), NOTHING_FOUND_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <ListRow
        icon="magnify"
        iconColor="textMuted"
        title={hasTimedOut ? 'No computer found yet' : 'Searching for computers…'}
        accessory={<ActivityIndicator aria-label="Searching" color={colors.textMuted} />}
      />
      {hasTimedOut && <StepList steps={TROUBLESHOOTING_STEPS} />}
    </>
  );
}

function AccessDeniedCard(): ReactElement {
  const { openSystemSettings } = useServices();
  const showNotice = useNoticeStore((state) => state.showNotice);

  function handleOpenSettings(): void {
    openSystemSettings().catch(() =>
      showNotice('Settings didn’t open. Open it yourself and choose Cuelight.', 'warning'),
    );
  }

  return (
    <ListSection>
      <StateMessage
        icon="wifi-lock"
        title="Local network access is off"
        message="Cuelight needs it to find your computer over Wi-Fi. A USB cable works without it."
      >
        <Button label="Open Settings" variant="filled" size="large" onPress={handleOpenSettings} />
      </StateMessage>
    </ListSection>
  );
}
