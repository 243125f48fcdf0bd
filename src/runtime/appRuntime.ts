import { type Connection, startConnection } from '@/src/connection/startConnection';
import { createNoticeStore, type NoticeStore } from '@/src/notices/noticeStore';
import type { Services } from '@/src/services/Services';
import { loadSettingsStore, type SettingsStore } from '@/src/settings/settingsStore';
import { openStorage } from '@/src/storage/openStorage';
import type { AppStorage } from '@/src/storage/types';
import { startSync, type Sync } from '@/src/sync/startSync';

/** The stores that work without the database, so its error screen can follow the theme. */
export interface BaseStores {
  noticeStore: NoticeStore;
  settingsStore: SettingsStore;
}

/** Everything that runs from the moment the database opens until the app ends. */
export interface AppRuntime {
  storage: AppStorage;
  connection: Connection;
  sync: Sync;
}

export async function loadBaseStores(services: Services): Promise<BaseStores> {
  const noticeStore = createNoticeStore();
  const settingsStore = await loadSettingsStore(services.keyValueStorage, noticeStore);
  return { noticeStore, settingsStore };
}

/** Rejects if the database fails to open. */
export async function startAppRuntime(
  services: Services,
  { noticeStore, settingsStore }: BaseStores,
): Promise<AppRuntime> {
  const storage = await openStorage({ services, noticeStore, settingsStore });
  const { endpointRepository } = storage;
  return {
    storage,
    connection: startConnection({ services, endpointRepository, noticeStore }),
    sync: startSync({ services, storage, settingsStore }),
  };
}

export function stopAppRuntime({ storage, connection, sync }: AppRuntime): void {
  sync.dispose();
  connection.dispose();
  void storage.close();
}
