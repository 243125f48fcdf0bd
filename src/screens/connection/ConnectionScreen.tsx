import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BackButton } from '@/src/components/BackButton';
import { FormScrollView } from '@/src/components/FormScrollView';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LargeTitle } from '@/src/components/LargeTitle';
import { ListSection } from '@/src/components/ListSection';
import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { SplitView } from '@/src/components/SplitView';
import { SwitchRow } from '@/src/components/SwitchRow';
import { type ConnectionState, selectLink } from '@/src/connection/connectionStore';
import type { Endpoint } from '@/src/connection/Endpoint';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { useConnectionStore, useSettingsStore } from '@/src/runtime/appContext';

import { AddressDialog } from './AddressDialog';
import { LinkProblemCard } from './LinkProblemCard';
import { MessageLogPane, MessageLogSection } from './MessageLog';
import { PairingDialog } from './PairingDialog';
import { UsbSection } from './UsbSection';
import { WifiSection } from './WifiSection';

const MAX_SIDEBAR_WIDTH = 500;

export function ConnectionScreen(): ReactElement {
  const { isSplit } = useWindowLayout();
  const { width } = useWindowDimensions();
  const sidebarWidth = Math.min(MAX_SIDEBAR_WIDTH, width / 2);
  useFocusEffect(useConnectionStore((state) => state.discoverEndpoints));
  // A rotation can remount the panes, so the dialog with typed text is outside them.
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);

  function openAddressDialog(): void {
    setIsEnteringAddress(true);
  }

  return (
    <Screen>
      {isSplit ? (
        <SplitView
          sidebar={<EndpointPane onEnterAddress={openAddressDialog} />}
          sidebarWidth={sidebarWidth}
        >
          <MessageLogPane />
        </SplitView>
      ) : (
        <Pane>
          <EndpointPane onEnterAddress={openAddressDialog}>
            <MessageLogSection />
          </EndpointPane>
        </Pane>
      )}
      <AddressDialog isOpen={isEnteringAddress} onClose={() => setIsEnteringAddress(false)} />
      <PairingDialog />
    </Screen>
  );
}

interface EndpointPaneProps {
  onEnterAddress: () => void;
  children?: ReactNode;
}

function EndpointPane({ onEnterAddress, children }: EndpointPaneProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <>
      <HeaderBar left={<BackButton />} title={isShort ? 'Connection' : undefined} />
      {!isShort && <LargeTitle title="Connection" />}
      <FormScrollView contentStyle={styles.sections}>
        <LinkProblemCard />
        <WifiSection onEnterAddress={onEnterAddress} />
        <UsbSection />
        <AutoReconnectSection />
        <TeachingSection />
        {children}
      </FormScrollView>
    </>
  );
}

/** Returns the link's endpoint if it is saved, or else the one that the next launch connects to. */
function selectReconnectEndpoint(state: ConnectionState): Endpoint | undefined {
  const targetId = selectLink(state).target?.id;
  return state.savedEndpoints.find(({ id }) => id === targetId) ?? state.savedEndpoints[0];
}

function AutoReconnectSection(): ReactElement | null {
  const endpoint = useConnectionStore(selectReconnectEndpoint);
  const setAutoReconnect = useConnectionStore((state) => state.setAutoReconnect);
  if (!endpoint) return null;

  return (
    <ListSection title={endpoint.name}>
      <SwitchRow
        title="Reconnect automatically"
        value={endpoint.autoReconnect}
        onChange={(autoReconnect) => setAutoReconnect(endpoint, autoReconnect)}
      />
    </ListSection>
  );
}

function TeachingSection(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <ListSection title="Teaching">
      <SwitchRow
        title="Show messages while performing"
        value={settings.showsMessagesWhilePerforming}
        onChange={(showsMessagesWhilePerforming) =>
          updateSettings({ showsMessagesWhilePerforming })
        }
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  sections: { paddingTop: 8 },
});
