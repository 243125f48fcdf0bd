import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FirstProgramNumber } from '@/src/midi/descriptions';
import type { NoticeStore } from '@/src/notices/noticeStore';
import type { KeyValueStorage } from '@/src/services/Services';

export const SETTINGS_STORAGE_KEY = 'settings';

export type ThemeName = 'stage' | 'light' | 'system';

export interface Settings {
  readonly isCloudSyncEnabled: boolean;
  /** The `defaultChannel` of new projects. */
  readonly defaultChannel: number;
  readonly showsAutosaveNotices: boolean;
  readonly theme: ThemeName;
  readonly firstProgramNumber: FirstProgramNumber;
  readonly showsMessagesWhilePerforming: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  isCloudSyncEnabled: false,
  defaultChannel: 1,
  showsAutosaveNotices: false,
  theme: 'stage',
  firstProgramNumber: 1,
  showsMessagesWhilePerforming: false,
};

export interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Reads the saved settings and returns a store that saves each change. */
export async function loadSettingsStore(
  keyValueStorage: KeyValueStorage,
  noticeStore: NoticeStore,
): Promise<SettingsStore> {
  const { showNotice } = noticeStore.getState();
  const savedSettings = await readSavedSettings(keyValueStorage).catch(() => {
    showNotice('Your settings couldn’t be read, so the defaults are in use.', 'warning');
    return {};
  });

  return createStore<SettingsState>((set, get) => ({
    settings: { ...DEFAULT_SETTINGS, ...savedSettings },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      keyValueStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings)).catch(() => {
        showNotice('This setting couldn’t be saved. It lasts until you close Cuelight.', 'warning');
      });
    },
  }));
}

async function readSavedSettings(keyValueStorage: KeyValueStorage): Promise<Partial<Settings>> {
  const json = await keyValueStorage.getItem(SETTINGS_STORAGE_KEY);
  return JSON.parse(json ?? '{}') as Partial<Settings>;
}
