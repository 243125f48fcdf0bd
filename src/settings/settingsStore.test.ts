import { createNoticeStore } from '@/src/notices/noticeStore';
import { createMemoryStorage } from '@/test/fakeDevice';

import { loadSettingsStore, SETTINGS_STORAGE_KEY } from './settingsStore';

beforeEach(() => jest.useFakeTimers());

test('a fresh install has the stage theme with cloud sync off', async () => {
  const store = await loadSettingsStore(createMemoryStorage(), createNoticeStore());

  expect(store.getState().settings).toMatchObject({ theme: 'stage', isCloudSyncEnabled: false });
});

test('a changed setting survives a restart', async () => {
  const storage = createMemoryStorage();
  (await loadSettingsStore(storage, createNoticeStore()))
    .getState()
    .updateSettings({ defaultChannel: 9 });

  const restartedStore = await loadSettingsStore(storage, createNoticeStore());

  expect(restartedStore.getState().settings.defaultChannel).toBe(9);
});

test('unreadable settings give the defaults', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(SETTINGS_STORAGE_KEY, '{"theme":');

  const store = await loadSettingsStore(storage, createNoticeStore());

  expect(store.getState().settings.theme).toBe('stage');
});

test('a failed write shows a warning', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  };
  const noticeStore = createNoticeStore();
  const store = await loadSettingsStore(storage, noticeStore);

  store.getState().updateSettings({ theme: 'light' });
  await jest.advanceTimersByTimeAsync(0);

  expect(noticeStore.getState().transientNotice.text).toMatch(/couldn’t be saved/);
});
