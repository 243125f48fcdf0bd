import type { Scene } from '../support/scenes';

const SYNC_ON = { path: '/settings', settings: { isCloudSyncEnabled: true } };

export const scenes: Scene[] = [
  { name: 'settings', show: ({ openApp }) => openApp({ path: '/settings' }) },
  {
    name: 'settings-sync-up-to-date',
    async show({ page, openApp }) {
      await openApp(SYNC_ON);
      await page.getByText('Up to date').waitFor();
    },
  },
  {
    name: 'settings-sync-no-directory',
    async show({ page, openApp }) {
      await openApp({ ...SYNC_ON, previewOptions: { drive: 'unpicked' } });
      await page.getByText('Drive unavailable').waitFor();
    },
  },
];
