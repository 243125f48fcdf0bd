import { createTestProject } from '@/test/factories';

import { failQueries } from './databaseFaults';
import type { Scene } from '../support/scenes';

const BROKEN_DATABASE = { previewOptions: { database: 'broken' } };

export const scenes: Scene[] = [
  { name: 'error-database', show: ({ openApp }) => openApp(BROKEN_DATABASE) },
  {
    name: 'error-database-confirmation',
    async show({ page, openApp }) {
      await openApp(BROKEN_DATABASE);
      await page.getByRole('button', { name: 'Start a new library' }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'error-database-newer',
    show: ({ openApp }) => openApp({ previewOptions: { database: 'newer' } }),
  },
  { name: 'error-page-not-found', show: ({ openApp }) => openApp({ path: '/nowhere' }) },
  { name: 'error-project-not-found', show: ({ openApp }) => openApp({ path: '/project/unknown' }) },
  {
    name: 'error-unexpected',
    async show({ page, openApp }) {
      await openApp({ projects: [createTestProject()] });
      const projectButton = page.getByRole('button', { name: /^Tour,/ });
      await projectButton.waitFor();
      await failQueries(page);
      await projectButton.click();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
