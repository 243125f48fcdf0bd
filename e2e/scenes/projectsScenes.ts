import { serializeProjectFile } from '@/src/import-export/projectFile';
import { createSampleProject } from '@/src/project/sample/createSampleProject';
import { createTestUuid } from '@/test/factories';

import { failQueries, stallQueries } from './databaseFaults';
import { createExampleProjects } from './exampleProjects';
import { dropFileText, importFileText, selectProjectAction } from '../support/projectsScreen';
import type { Scene, SceneContext } from '../support/scenes';

const sample = createSampleProject(createTestUuid);
const VALID_FILE_TEXT = serializeProjectFile(sample);
const INVALID_FILE_TEXT = VALID_FILE_TEXT.replace('"channel": 2,', '"channel": 17,');

async function showProjectDialog({ page, openApp }: SceneContext, action: string) {
  await openApp({ projects: createExampleProjects() });
  await selectProjectAction(page, 'Winter Tour', action);
  await page.getByRole('dialog').waitFor();
}

async function showListAfterDeletion({ page, openApp }: SceneContext) {
  await openApp({ projects: createExampleProjects() });
  await selectProjectAction(page, 'The Tempest', 'Delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Recently deleted' }).waitFor();
}

async function showRecentlyDeleted(context: SceneContext) {
  await showListAfterDeletion(context);
  await context.page.getByRole('button', { name: 'Recently deleted' }).click();
  await context.page.getByText('30 days left').waitFor();
}

async function showPurgeDialog(context: SceneContext) {
  await showRecentlyDeleted(context);
  await selectProjectAction(context.page, 'The Tempest', 'Delete now');
  await context.page.getByRole('dialog').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'projects-empty',
    async show({ page, openApp }) {
      await openApp();
      await page.getByText('No shows yet').waitFor();
    },
  },
  {
    name: 'projects-loading',
    async show({ page, openApp }) {
      await openApp({ path: '/settings' });
      await stallQueries(page);
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByText('Loading your shows…').waitFor();
    },
  },
  {
    name: 'projects-list-failed',
    async show({ page, openApp }) {
      await openApp({ path: '/settings', previewOptions: { paired: 'false' } });
      await failQueries(page);
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  { name: 'projects-list', show: showListAfterDeletion },
  {
    name: 'projects-menu',
    async show({ page, openApp }) {
      await openApp({ projects: createExampleProjects() });
      await page.getByRole('button', { name: 'Actions for Sunday Service' }).click();
      await page.getByRole('menu').waitFor();
    },
  },
  {
    name: 'projects-name-missing',
    async show({ page, openApp }) {
      await openApp();
      await page.getByRole('button', { name: 'New project' }).click();
      await page.getByRole('button', { name: 'Create' }).click();
      await page.getByText('Enter a name.').waitFor();
    },
  },
  { name: 'projects-rename', show: (context) => showProjectDialog(context, 'Rename') },
  { name: 'projects-delete', show: (context) => showProjectDialog(context, 'Delete') },
  { name: 'projects-settings', show: (context) => showProjectDialog(context, 'Project settings') },
  {
    name: 'projects-settings-refused',
    async show(context) {
      await showProjectDialog(context, 'Project settings');
      await context.page.getByRole('button', { name: 'Decrease Rows' }).click();
      await context.page.getByText('“Filter”').waitFor();
    },
  },
  {
    name: 'projects-write-failed',
    async show({ page, openApp }) {
      await openApp({ previewOptions: { database: 'full' } });
      await page.getByRole('button', { name: 'Try a sample show' }).click();
      await page.getByRole('button', { name: 'OK' }).waitFor();
    },
  },
  {
    name: 'projects-import-progress',
    async show({ page, openApp }) {
      await openApp();
      // A read that never ends keeps the dialog on screen.
      await page.evaluate(() => {
        File.prototype.arrayBuffer = () => new Promise(() => {});
      });
      await importFileText(page, VALID_FILE_TEXT);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'projects-import-refused',
    async show({ page, openApp }) {
      await openApp();
      await importFileText(page, INVALID_FILE_TEXT);
      await page.getByRole('button', { name: 'OK' }).waitFor();
    },
  },
  {
    name: 'projects-incoming-file',
    async show({ page, openApp }) {
      await openApp();
      await dropFileText(page, VALID_FILE_TEXT);
      await page.getByRole('button', { name: 'Import and open' }).waitFor();
    },
  },
  {
    name: 'projects-incoming-file-during-show',
    async show({ page, openApp }) {
      await openApp({ projects: [sample], path: `/project/${sample.project.id}` });
      await dropFileText(page, VALID_FILE_TEXT);
      await page.getByRole('button', { name: 'Import for later' }).waitFor();
    },
  },
  {
    name: 'projects-incoming-file-refused',
    async show({ page, openApp }) {
      await openApp();
      await dropFileText(page, '{ "schemaVersion": 2 }');
      await page.getByRole('button', { name: 'Close' }).waitFor();
    },
  },
  { name: 'projects-deleted', show: showRecentlyDeleted },
  {
    name: 'projects-deleted-restore',
    async show(context) {
      await showRecentlyDeleted(context);
      await context.page.getByText('30 days left').click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
  { name: 'projects-deleted-purge', show: showPurgeDialog },
  {
    name: 'projects-deleted-empty',
    async show({ page, openApp }) {
      await openApp({ path: '/recently-deleted' });
      await page.getByText('No deleted shows').waitFor();
    },
  },
];
