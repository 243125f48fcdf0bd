import type { ProjectContent } from '@/src/project/types';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import { createProjectUsingNumbers, listNumbers } from '@/test/layoutFixtures';

import {
  dragFinger,
  enterEditMode,
  getBottomRightCorner,
  getEditorControl,
  getEmptyCell,
} from '../support/layoutEditor';
import { getButton } from '../support/locators';
import type { Scene, SceneContext } from '../support/scenes';

async function editProject({ page, openApp, size }: SceneContext, content: ProjectContent) {
  await openApp({ projects: [content], path: `/project/${content.project.id}` });
  await enterEditMode(page, size);
  await page.getByRole('button', { name: 'column 1, row 1' }).waitFor();
}

function editEmptyCue(context: SceneContext) {
  return editProject(context, createTestProject({ cues: [createTestCue({ title: 'Opener' })] }));
}

async function editSample({ page, openApp, size, isTablet }: SceneContext) {
  await openApp();
  await getButton(page, 'Try a sample show').tap();
  await enterEditMode(page, size);
  if (!isTablet) await getButton(page, 'Setlist').tap();
  await page.getByRole('button', { name: /^Cue 4:/ }).tap();
  await getEditorControl(page, 'Play').waitFor();
}

async function inspectSampleControl(context: SceneContext, label: string) {
  await editSample(context);
  await getEditorControl(context.page, label).tap();
  await getButton(context.page, 'Test').waitFor();
}

async function dragPlayOntoStop(context: SceneContext) {
  const { page, touchScreen } = context;
  await editSample(context);
  const corner = await getBottomRightCorner(getEditorControl(page, 'Play'));
  return dragFinger(touchScreen, getEditorControl(page, 'Play'), {
    x: corner.x + 12,
    y: corner.y - 12,
  });
}

async function openAutoAssignForThreeFaders(context: SceneContext) {
  const { page } = context;
  await editEmptyCue(context);
  for (const column of [1, 2, 3]) {
    await getEmptyCell(page, column, 1).tap();
    await getButton(page, 'Fader').tap();
  }
  await getButton(page, 'Auto-assign').tap();
}

async function openSampleTool(context: SceneContext, name: string) {
  await editSample(context);
  await getButton(context.page, name).tap();
}

/** A 12 × 8 grid whose first row is shared and whose numbers repeat. */
function createDenseProject(): ProjectContent {
  const content = generateProject({ cueCount: 1, controlCount: 80 });
  const controls = content.controls.map((control, index) => ({
    ...control,
    cueId: control.row === 0 ? null : control.cueId,
    number: 127 - (index % 74),
  }));
  return { ...content, controls };
}

export const scenes: Scene[] = [
  {
    name: 'layout-editor',
    async show(context) {
      await inspectSampleControl(context, 'Play');
      await getButton(context.page, 'Close inspector').tap();
    },
  },
  { name: 'layout-empty', show: editEmptyCue },
  {
    name: 'layout-dense',
    async show(context) {
      await editProject(context, createDenseProject());
      await getEditorControl(context.page, 'Part 30').tap();
      await getButton(context.page, 'Close inspector').tap();
    },
  },
  {
    name: 'layout-adding-shared',
    async show(context) {
      const content = createTestProject({
        cues: [
          createTestCue({ title: 'Opener' }),
          createTestCue({ id: 'encore', title: 'Encore' }),
        ],
        controls: [createTestControl({ cueId: 'encore', col: 2, w: 3, h: 2 })],
      });
      await editProject(context, content);
      await context.page.getByRole('radio', { name: 'All cues' }).tap();
    },
  },
  {
    name: 'layout-kind-picker',
    async show(context) {
      await editEmptyCue(context);
      await getEmptyCell(context.page, 1, 1).tap();
      await getButton(context.page, 'Fader').waitFor();
    },
  },
  { name: 'layout-drag-refused', show: async (context) => void (await dragPlayOntoStop(context)) },
  {
    name: 'layout-refusal-notice',
    async show(context) {
      await (await dragPlayOntoStop(context)).lift();
      await context.page.getByText('is in the way').waitFor();
    },
  },
  { name: 'layout-inspector', show: (context) => inspectSampleControl(context, 'Play') },
  {
    name: 'layout-inspector-fader',
    async show(context) {
      await inspectSampleControl(context, 'Filter');
      await context.page.getByRole('textbox', { name: 'Number' }).fill('121');
      await context.page.getByText('Max sends').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'layout-inspector-note',
    async show(context) {
      await inspectSampleControl(context, 'End');
      await context.page.getByText('Press sends').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'layout-inspector-position',
    async show(context) {
      await inspectSampleControl(context, 'Play');
      await context.page.getByRole('button', { name: 'Position and size' }).tap();
    },
  },
  {
    name: 'layout-icon-picker',
    async show(context) {
      await inspectSampleControl(context, 'Play');
      await getButton(context.page, 'Icon, play').tap();
      await context.page.getByRole('radio', { name: 'stop' }).waitFor();
    },
  },
  {
    name: 'layout-icon-search-empty',
    async show(context) {
      await inspectSampleControl(context, 'Play');
      await getButton(context.page, 'Icon, play').tap();
      await context.page.getByRole('textbox', { name: 'Search all icons' }).fill('theremin');
    },
  },
  { name: 'layout-auto-assign', show: openAutoAssignForThreeFaders },
  {
    name: 'layout-auto-assign-unchanged',
    show: (context) => openSampleTool(context, 'Auto-assign'),
  },
  {
    name: 'layout-auto-assign-full',
    async show(context) {
      await editProject(context, createProjectUsingNumbers(listNumbers(0, 127)));
      await getButton(context.page, 'Add').tap();
      await getButton(context.page, 'Fader').tap();
      await getButton(context.page, 'Auto-assign').tap();
    },
  },
  {
    name: 'layout-copy',
    async show(context) {
      await openSampleTool(context, 'Copy layout');
      await context.page.getByRole('button', { name: 'Opener' }).waitFor();
    },
  },
  {
    name: 'layout-copy-confirm',
    async show(context) {
      await openSampleTool(context, 'Copy layout');
      await context.page.getByRole('button', { name: 'Opener' }).tap();
    },
  },
  {
    name: 'layout-duplicate-number',
    async show(context) {
      const { page } = context;
      await editProject(context, createProjectUsingNumbers([20, 20]));
      await page.getByRole('button', { name: 'duplicate number' }).tap();
      await getButton(page, 'Test').waitFor();
    },
  },
  {
    name: 'layout-copy-empty',
    async show(context) {
      await editEmptyCue(context);
      await getButton(context.page, 'Copy layout').tap();
    },
  },
  {
    name: 'layout-grid-refused',
    async show(context) {
      await openSampleTool(context, 'Grid 8 × 6');
      await getButton(context.page, 'Decrease Columns').tap();
    },
  },
];
