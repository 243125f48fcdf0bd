import type { Page } from '@playwright/test';

import type { ProjectContent } from '@/src/project/types';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { expect, test } from './support/fixtures';
import {
  dragFinger,
  enterEditMode,
  getBottomRightCorner,
  getEditorControl,
  getEmptyCell,
} from './support/layoutEditor';
import { getButton } from './support/locators';
import { openApp, type OpenAppOptions } from './support/openApp';

const opener = createTestCue({ title: 'Opener' });

async function editProject(page: Page, content: ProjectContent, options: OpenAppOptions = {}) {
  await openApp(page, { projects: [content], path: `/project/${content.project.id}`, ...options });
  await enterEditMode(page, options.size);
}

function createPlayStopProject() {
  return createTestProject({
    cues: [opener],
    controls: [
      createTestControl({ label: 'Play' }),
      createTestControl({ label: 'Stop', cueId: opener.id, col: 3, row: 5, number: 21 }),
    ],
  });
}

for (const size of ['tablet', 'phone', 'phoneLandscape'] as const) {
  test(`a control added, dragged and resized by touch survives a reload (${size})`, async ({
    page,
    touchScreen,
  }) => {
    const control = getEditorControl(page, 'Button 1');
    const savedNotice = page.getByText('Saved', { exact: true });
    const expectedName = 'Button 1, small button, CC 20 · Ch 1, this cue, column 3, row 2, 3 by 2';
    await editProject(page, createTestProject({ cues: [opener] }), {
      size,
      settings: { showsAutosaveNotices: true },
    });

    await getEmptyCell(page, 1, 1).tap();
    await getButton(page, 'Small button').tap();
    await (await dragFinger(touchScreen, control, getEmptyCell(page, 3, 2))).lift();
    await expect(control).toHaveAccessibleName(/column 3, row 2/);
    const finger = await dragFinger(
      touchScreen,
      await getBottomRightCorner(control),
      await getBottomRightCorner(getEmptyCell(page, 5, 3)),
    );
    // A notice that both appears and expires after this point has outlasted the resize's write.
    await savedNotice.waitFor({ state: 'hidden' });
    await Promise.all([savedNotice.waitFor(), finger.lift()]);
    await savedNotice.waitFor({ state: 'hidden' });
    await page.reload();
    await enterEditMode(page, size);

    await expect(control).toHaveAccessibleName(expectedName);
  });
}

test.describe('a selected 1 × 1 control on a 12 × 8 phone grid', () => {
  test.beforeEach(async ({ page }) => {
    await editProject(page, createTestProject({ project: { gridCols: 12, gridRows: 8 } }), {
      size: 'phone',
    });
    await getEmptyCell(page, 2, 2).tap();
    await getButton(page, 'Small button').tap();
    await getEditorControl(page, 'Button 1').tap({ trial: true });
  });

  test('moves when dragged by its centre', async ({ page, touchScreen }) => {
    const control = getEditorControl(page, 'Button 1');

    await (await dragFinger(touchScreen, control, getEmptyCell(page, 3, 2))).lift();

    await expect(control).toHaveAccessibleName(/column 3, row 2, 1 by 1$/);
  });

  test('grows when dragged by a corner', async ({ page, touchScreen }) => {
    const control = getEditorControl(page, 'Button 1');
    const end = await getBottomRightCorner(getEmptyCell(page, 3, 2));

    await (await dragFinger(touchScreen, await getBottomRightCorner(control), end)).lift();

    await expect(control).toHaveAccessibleName(/column 2, row 2, 2 by 1$/);
  });
});

test('a tap on a cell under the type picker opens it without choosing a type', async ({ page }) => {
  await editProject(page, createTestProject(), { size: 'phone' });

  await getEmptyCell(page, 2, 6).tap();
  await getButton(page, 'Toggle').tap();

  await expect(getEditorControl(page, 'Toggle 1')).toHaveAccessibleName(/column 2, row 6, 2 by 1$/);
});

test('the preview shows that a drop on another control would be refused', async ({
  page,
  touchScreen,
}) => {
  await editProject(page, createPlayStopProject());

  await dragFinger(touchScreen, getEditorControl(page, 'Play'), getEditorControl(page, 'Stop'));

  await expect(page.getByTestId('refused-drop-preview')).toBeVisible();
});

test('the grid slides to keep an inspected control in the last row in view', async ({ page }) => {
  await editProject(page, createPlayStopProject());

  await getEditorControl(page, 'Stop').tap();

  await getButton(page, 'Test').tap({ trial: true });
  // A trial tap fails if another element covers its target.
  await getEditorControl(page, 'Stop').tap({ trial: true });
});

for (const size of ['tablet', 'tabletPortrait', 'phone'] as const) {
  test(`a colour swatch is at least 44 pt wide (${size})`, async ({ page }) => {
    await editProject(page, createPlayStopProject(), { size });
    await getEditorControl(page, 'Play').tap();

    const box = await page.getByRole('radio', { name: 'pink' }).boundingBox();

    expect(box?.width).toBeGreaterThanOrEqual(44);
  });
}

test('the Label field fits above a keyboard on a phone in landscape', async ({ page }) => {
  await editProject(page, createPlayStopProject(), { size: 'phoneLandscape' });
  await getEditorControl(page, 'Play').tap();
  const labelField = page.getByRole('textbox', { name: 'Label' });
  await labelField.tap();

  // The preview has no keyboard, so the window shrinks to the height that one leaves.
  await page.setViewportSize({ width: 844, height: 150 });

  await expect(labelField).toBeInViewport({ ratio: 0.9 });
});

test('a label typed key by key is one undo step', async ({ page }) => {
  await editProject(page, createPlayStopProject());
  await getEditorControl(page, 'Play').tap();
  const labelField = page.getByRole('textbox', { name: 'Label' });
  await labelField.clear();
  await labelField.pressSequentially('Start track');
  await getEditorControl(page, 'Start track').waitFor();

  await getButton(page, 'Undo').tap();

  await expect(labelField).toHaveValue('Play');
});

test('Test sends the message of the inspected control through the bridge', async ({
  page,
  bridge,
}) => {
  const content = createPlayStopProject();
  await openApp(page, {
    projects: [content],
    path: `/project/${content.project.id}`,
    previewOptions: { bridgePort: bridge.port },
  });
  await getButton(page, 'Connection: Connected').waitFor();
  await enterEditMode(page);
  await getEditorControl(page, 'Play').tap();

  await getButton(page, 'Test').tap();

  await expect.poll(() => bridge.outputMessages).toEqual(['B0 14 7F', 'B0 14 00']);
});
