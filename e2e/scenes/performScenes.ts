import { createSampleProject } from '@/src/project/sample/createSampleProject';
import type { ProjectContent } from '@/src/project/types';
import {
  createTestControl,
  createTestCue,
  createTestProject,
  createTestUuid,
} from '@/test/factories';
import { generateProject } from '@/test/generateProject';

import type { OpenAppOptions } from '../support/openApp';
import type { Scene, SceneContext } from '../support/scenes';

const LONG_TITLE =
  'The Night the Harbour Lights Went Out and Everybody Sang Along Until the Morning Ferry Came (Extended Acoustic Versions)';
const LONG_NOTES =
  'Start in darkness. Piano alone for eight bars, then bring the pad up slowly.\n\nHold the last chord until the house lights are at half, and wait for the nod before the encore.';

async function openProject({ page, openApp }: SceneContext, content: ProjectContent) {
  await openApp({ projects: [content], path: `/project/${content.project.id}` });
  await page.getByRole('button', { name: 'Panic' }).waitFor();
}

async function openSetlist({ page, isTablet }: SceneContext) {
  if (!isTablet) await page.getByRole('button', { name: 'Show setlist' }).tap();
}

/** Opens the sample as a user does, which also gives its faders their starting levels. */
async function openSampleAtFourthCue(context: SceneContext, options?: OpenAppOptions) {
  const { page, openApp } = context;
  await openApp(options);
  await page.getByRole('button', { name: 'Try a sample show' }).tap();
  await openSetlist(context);
  await page.getByRole('button', { name: /^Cue 4:/ }).tap();
  await page.getByRole('switch', { name: 'Click' }).tap();
}

async function selectHeaderAction({ page, size }: SceneContext, name: string) {
  if (size === 'tablet') return page.getByRole('button', { name }).tap();
  await page.getByRole('button', { name: 'More', exact: true }).tap();
  await page.getByRole('menuitem', { name }).tap();
}

async function searchSample(context: SceneContext, text: string) {
  await openSampleAtFourthCue(context);
  await selectHeaderAction(context, 'Search setlist');
  await context.page.getByRole('textbox').fill(text);
}

/** 500 cues. The first has a 120-character title and a full 12×8 grid with a 24-character label. */
function createExtremeProject(): ProjectContent {
  const fullGrid = generateProject({ cueCount: 1, controlCount: 96 });
  const firstCue = {
    ...fullGrid.cues[0],
    title: LONG_TITLE,
    notes: LONG_NOTES,
    sceneNumber: '12.5B',
  };
  return createTestProject({
    project: fullGrid.project,
    cues: [firstCue, ...generateProject({ cueCount: 499, controlCount: 0 }).cues],
    controls: fullGrid.controls.map((control, index) =>
      index < 4 ? { ...control, label: 'Backing vocals stage mix' } : control,
    ),
  });
}

export const scenes: Scene[] = [
  { name: 'perform', show: (context) => openSampleAtFourthCue(context) },
  {
    name: 'perform-reconnecting',
    show: (context) =>
      openSampleAtFourthCue(context, { previewOptions: { connection: 'reconnecting' } }),
  },
  {
    name: 'perform-messages',
    show: (context) =>
      openSampleAtFourthCue(context, { settings: { showsMessagesWhilePerforming: true } }),
  },
  {
    name: 'perform-setlist',
    async show(context) {
      await openSampleAtFourthCue(context);
      const name = context.isTablet ? 'Hide setlist' : 'Show setlist';
      await context.page.getByRole('button', { name }).tap();
    },
  },
  {
    name: 'perform-locked',
    async show(context) {
      await openSampleAtFourthCue(context);
      await selectHeaderAction(context, 'Lock the stage');
    },
  },
  {
    name: 'perform-search',
    async show(context) {
      await searchSample(context, 'light');
      await context.page.getByRole('button', { name: /^Cue 4:/ }).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'perform-search-empty',
    async show(context) {
      await searchSample(context, 'polka');
      await context.page.getByText('No matching cues').waitFor();
    },
  },
  {
    name: 'perform-go',
    async show(context) {
      const sample = createSampleProject(createTestUuid);
      await openProject(context, {
        ...sample,
        project: { ...sample.project, cueTriggerMode: 'go' },
      });
      await context.page.getByRole('button', { name: /^GO/ }).tap();
    },
  },
  { name: 'perform-no-cues', show: (context) => openProject(context, createTestProject()) },
  {
    name: 'perform-only-controls',
    show: (context) =>
      openProject(
        context,
        createTestProject({ controls: [createTestControl({ label: 'Play', w: 2, h: 2 })] }),
      ),
  },
  {
    name: 'perform-no-controls',
    show: (context) =>
      openProject(
        context,
        createTestProject({
          cues: [createTestCue({ title: 'Opener', tempo: 120, key: 'E minor' })],
        }),
      ),
  },
  { name: 'perform-extremes', show: (context) => openProject(context, createExtremeProject()) },
  {
    name: 'perform-notes',
    async show(context) {
      await openProject(context, createExtremeProject());
      await context.page.getByRole('button', { name: /^1 The Night/ }).tap();
    },
  },
];
