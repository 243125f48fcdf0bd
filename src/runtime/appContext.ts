import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ConnectionState } from '@/src/connection/connectionStore';
import type { MessageLogState } from '@/src/connection/messageLogStore';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { NoticeState } from '@/src/notices/noticeStore';
import type { Services } from '@/src/services/Services';
import type { SettingsState } from '@/src/settings/settingsStore';
import type { SyncState } from '@/src/sync/types';

import type { AppRuntime, BaseStores } from './appRuntime';

export const ServicesContext = createContext<Services | null>(null);
export const BaseStoresContext = createContext<BaseStores | null>(null);
export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useBaseStores(): BaseStores {
  return useRequiredContext(BaseStoresContext, 'BaseStoresContext');
}

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}

export function useNoticeStore<Value>(selector: (state: NoticeState) => Value): Value {
  return useStore(useBaseStores().noticeStore, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useBaseStores().settingsStore, selector);
}

export function useConnectionStore<Value>(selector: (state: ConnectionState) => Value): Value {
  return useStore(useAppRuntime().connection.connectionStore, selector);
}

export function useMessageLogStore<Value>(selector: (state: MessageLogState) => Value): Value {
  return useStore(useAppRuntime().connection.messageLogStore, selector);
}

export function useSyncStore<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useAppRuntime().sync.syncStore, selector);
}
