import { createTestProject } from '@/test/factories';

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
    name: 'settings-sync-waiting',
    async show({ page, openApp }) {
      const previewOptions = { drive: 'uploading' };
      await openApp({ ...SYNC_ON, projects: [createTestProject()], previewOptions });
      await page.getByText('Waiting').waitFor();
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
