import { type ReactElement, useEffect, useState } from 'react';

import type { IconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import {
  useNoticeStore,
  useServices,
  useSettingsStore,
  useSyncStore,
} from '@/src/runtime/appContext';
import type { SyncStatus } from '@/src/sync/types';

import { describeSyncAdvice, describeSyncStatus } from './syncText';

const CLOCK_INTERVAL_MS = 30_000;

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  upToDate: 'cloud-check-outline',
  waiting: 'cloud-clock-outline',
  driveUnavailable: 'cloud-alert-outline',
};

export function CloudSection(): ReactElement {
  const { syncDirectory } = useServices();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const syncState = useSyncStore((state) => state);
  const nowMs = useCurrentTimeMs();
  const { status, locationName, pickDirectory, syncNow } = syncState;
  const isBlocked = status === 'waiting' || status === 'driveUnavailable';

  function showDirectoryWarning(): void {
    showNotice('This folder can’t be used. Choose another one.', 'warning');
  }

  async function setSyncEnabled(isCloudSyncEnabled: boolean): Promise<void> {
    updateSettings({ isCloudSyncEnabled });
    if (!isCloudSyncEnabled || !pickDirectory) return;
    if ((await syncDirectory.getLocationName()) === null) await pickDirectory();
  }

  return (
    <ListSection title="Cloud" footer={describeSyncAdvice(syncState)}>
      <SwitchRow
        icon={STATUS_ICONS[status]}
        iconColor={isBlocked ? 'warning' : 'tint'}
        title="Cloud sync"
        subtitle={describeSyncStatus(syncState, nowMs)}
        value={settings.isCloudSyncEnabled}
        onChange={(isEnabled) => void setSyncEnabled(isEnabled).catch(showDirectoryWarning)}
      />
      {settings.isCloudSyncEnabled && pickDirectory && (
        <ListRow
          icon="folder-outline"
          title="Folder"
          value={locationName ?? 'Choose'}
          hasChevron
          onPress={() => void pickDirectory().catch(showDirectoryWarning)}
        />
      )}
      {isBlocked && (
        <ListRow icon="sync" title="Sync now" titleColor="tint" onPress={() => void syncNow()} />
      )}
    </ListSection>
  );
}

function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
