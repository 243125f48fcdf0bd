import path from 'node:path';

import { createSampleProject } from '@/src/project/sample/createSampleProject';
import {
  createTestCue,
  createTestCueSend,
  createTestProject,
  createTestUuid,
} from '@/test/factories';
import { generateProject } from '@/test/generateProject';

import type { Scene, SceneContext } from '../support/scenes';

const SAMPLE = createSampleProject(createTestUuid);
const CUE_WITH_SENDS = createTestCue({
  title: 'City of Echoes',
  sceneNumber: '7A',
  tempo: 118,
  key: 'E minor',
  notes: 'Guitar starts alone. Lights to blue on the bridge.',
  programSend: createTestCueSend({ number: 11, bankMsb: 0, bankLsb: 2 }),
  delayedSends: [{ ...createTestCueSend({ type: 'cc', number: 69, value: 2 }), delayMs: 100 }],
});
const LONG_TITLE_CUE = createTestCue({ title: 'A Very Long Medley, '.repeat(6), tempo: 96 });
const TOUR = createTestProject({
  ...SAMPLE,
  cues: [CUE_WITH_SENDS, LONG_TITLE_CUE, ...SAMPLE.cues],
});
const FORM_QUERY = `?cueId=${CUE_WITH_SENDS.id}`;
const CATALOG_PATH = path.join(__dirname, '../../test/fixtures/setlists/band-catalog.csv');

async function openLibrary({ page, openApp }: SceneContext, query = '', content = TOUR) {
  await openApp({ projects: [content], path: `/project/${content.project.id}/cues${query}` });
  await page.getByText('Cue library').waitFor();
}

async function tapButton({ page }: SceneContext, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

async function chooseImportFile(
  context: SceneContext,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  await openLibrary(context, '?import=1');
  const fileChooser = context.page.waitForEvent('filechooser');
  await tapButton(context, /^Choose a file/);
  await (await fileChooser).setFiles(file);
}

/** A scene that opens the library with `query` and then taps `buttonNames` in order. */
function createTapScene(name: string, query: string, ...buttonNames: (string | RegExp)[]): Scene {
  return {
    name,
    async show(context) {
      await openLibrary(context, query);
      for (const buttonName of buttonNames) await tapButton(context, buttonName);
    },
  };
}

export const scenes: Scene[] = [
  createTapScene('cues-list', ''),
  createTapScene('cues-row-menu', '', 'Actions for Walk-in'),
  createTapScene('cues-tempo-filter', '', /^Tempo filter/),
  createTapScene('cues-form', FORM_QUERY),
  createTapScene('cues-form-error', '?new=1', 'Save'),
  createTapScene('cues-key-picker', FORM_QUERY, 'Key E minor'),
  createTapScene('cues-program-send', FORM_QUERY, /^Program 12/),
  createTapScene('cues-cc-send', FORM_QUERY, /^CC 69/),
  createTapScene('cues-import', '?import=1'),
  {
    name: 'cues-save-failed',
    async show({ page, openApp }) {
      const path = `/project/${TOUR.project.id}/cues${FORM_QUERY}`;
      await openApp({ projects: [TOUR], path, previewOptions: { database: 'full' } });
      await page
        .getByRole('alert')
        .getByText(/aren’t saved yet/)
        .waitFor();
    },
  },
  { name: 'cues-empty', show: (context) => openLibrary(context, '', createTestProject()) },
  {
    name: 'cues-filtered',
    async show(context) {
      await openLibrary(context, '', generateProject({ cueCount: 500, controlCount: 0 }));
      await context.page.getByLabel('Search titles and notes').fill('ballad');
      await tapButton(context, /^Tempo filter/);
      await tapButton(context, /^Medium/);
      await context.page.getByText(/^1\d of 500 cues/).waitFor();
    },
  },
  {
    name: 'cues-no-results',
    async show(context) {
      await openLibrary(context);
      await context.page.getByLabel('Search titles and notes').fill('polka');
      await context.page.getByText('No matching cues').waitFor();
    },
  },
  {
    name: 'cues-dragging',
    async show(context) {
      await openLibrary(context);
      const finger = await context.touchScreen.press(
        context.page.getByRole('slider', { name: 'Position of Opener' }),
      );
      await finger.moveBy({ x: 0, y: -125 });
      await context.page.getByTestId('dragged-row').getByText('2', { exact: true }).waitFor();
    },
  },
  {
    name: 'cues-move-dialog',
    async show(context) {
      await openLibrary(context);
      await tapButton(context, 'Actions for Walk-in');
      await context.page.getByRole('menuitem', { name: 'Move to position' }).tap();
    },
  },
  {
    name: 'cues-added-another',
    async show(context) {
      await openLibrary(context, '?new=1');
      await context.page.getByLabel('Title', { exact: true }).fill('Last Orders');
      await tapButton(context, 'Save and add another');
      await context.page.getByText('Saved “Last Orders”').waitFor();
    },
  },
  {
    name: 'cues-key-error',
    async show(context) {
      await openLibrary(context, '?new=1');
      await context.page.getByLabel('Tempo', { exact: true }).press('Enter');
      await context.page.getByRole('textbox', { name: 'Key', exact: true }).fill('E / C');
    },
  },
  createTapScene('cues-discard-dialog', FORM_QUERY, 'Increase Tempo', 'Cancel'),
  {
    name: 'cues-import-preview',
    async show(context) {
      await chooseImportFile(context, CATALOG_PATH);
      await context.page.getByText('3 things to check').waitFor();
    },
  },
  {
    name: 'cues-import-column',
    async show(context) {
      await chooseImportFile(context, CATALOG_PATH);
      await tapButton(context, 'ARTIST: Ignored');
    },
  },
  {
    name: 'cues-import-error',
    async show(context) {
      await chooseImportFile(context, {
        name: 'list.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from('Café Noir', 'latin1'),
      });
      await context.page.getByText('CSV UTF-8').waitFor();
    },
  },
];
