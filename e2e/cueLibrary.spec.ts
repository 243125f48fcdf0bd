import type { Page } from '@playwright/test';

import type { ProjectContent } from '@/src/project/types';
import { createTestCue, createTestProject } from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import type { WindowSizeName } from '@/test/windowSizes';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

async function openLibrary(page: Page, content: ProjectContent, size?: WindowSizeName) {
  await openApp(page, { projects: [content], path: `/project/${content.project.id}/cues`, size });
  await page.getByRole('heading', { name: 'Cue library' }).waitFor();
}

function getDragHandle(page: Page, title: string) {
  return page.getByRole('slider', { name: `Position of ${title}`, exact: true });
}

test('acceptance 3: a cue dragged to the top by touch is still there after a restart', async ({
  page,
  touchScreen,
}) => {
  const content = createTestProject({
    cues: ['First', 'Second', 'Third'].map((title) => createTestCue({ title })),
  });
  await openApp(page, {
    projects: [content],
    path: `/project/${content.project.id}/cues`,
    settings: { showsAutosaveNotices: true },
  });

  const finger = await touchScreen.press(getDragHandle(page, 'Third'));
  await finger.moveBy({ x: 0, y: -140 });
  await finger.lift();
  await page.getByRole('alert').getByText(/saved/i).waitFor();
  await page.reload();

  await expect(getDragHandle(page, 'Third')).toHaveAttribute('aria-valuenow', '1');
});

test('holding a cue at the bottom edge scrolls it to the end of 500 cues', async ({
  page,
  touchScreen,
}) => {
  const content = generateProject({ cueCount: 500, controlCount: 0 });
  await openLibrary(page, content);

  const finger = await touchScreen.press(getDragHandle(page, content.cues[0].title));
  await finger.moveBy({ x: 0, y: 540 }, 30);
  await page
    .getByTestId('dragged-row')
    .getByText('500', { exact: true })
    .waitFor({ timeout: 75_000 });
  await finger.lift();

  await expect(getDragHandle(page, content.cues[0].title)).toHaveAttribute('aria-valuenow', '500');
});

for (const size of ['tablet', 'phone'] as const) {
  test(`ten cues can be entered with only the keyboard (${size})`, async ({ page }) => {
    await openLibrary(page, createTestProject(), size);
    await page.getByRole('button', { name: 'New cue' }).tap();

    for (let number = 1; number <= 10; number++) {
      const fields = {
        Title: `Song ${number}`,
        'Scene number': '',
        Tempo: '96',
        Key: 'em',
        Notes: '',
      };
      for (const [label, text] of Object.entries(fields)) {
        const field = page.getByRole('textbox', { name: label, exact: true });
        await expect(field).toBeFocused();
        await field.fill(text);
        await page.keyboard.press('Enter');
      }
    }
    await page.getByRole('button', { name: 'Cancel' }).tap();

    await expect(page.getByRole('button', { name: /^10 Song 10/ })).toContainText(
      '96 BPM · E minor',
    );
  });

  test(`"Save and add another" focuses the title (${size})`, async ({ page }) => {
    await openLibrary(page, createTestProject(), size);
    await page.getByRole('button', { name: 'New cue' }).tap();
    await page.getByLabel('Title', { exact: true }).fill('Opener');
    await page.getByLabel('Notes', { exact: true }).fill('Count in');

    await page.getByRole('button', { name: 'Save and add another' }).tap();

    await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
  });
}

test('saving without a title focuses the title', async ({ page }) => {
  await openLibrary(page, createTestProject({ cues: [createTestCue({ title: 'Opener' })] }));
  await page.getByRole('button', { name: '1 Opener' }).tap();
  await page.getByLabel('Title', { exact: true }).fill('');

  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
});

test('importing 120 songs scrolls a long setlist to the first of them', async ({ page }) => {
  const rows = Array.from({ length: 120 }, (_, index) => `Import ${index + 1}\t120\tEm`);
  await openLibrary(page, generateProject({ cueCount: 100, controlCount: 0 }), 'phone');
  await page.getByRole('button', { name: 'Import cues' }).tap();
  await page.getByLabel('Pasted list').fill(['Song\tBPM\tKey', ...rows].join('\n'));
  await page.getByRole('button', { name: 'Preview' }).tap();

  await page.getByRole('button', { name: 'Add 120 cues' }).tap();

  await expect(getDragHandle(page, 'Import 1')).toBeInViewport();
});

test('a cue that is added during a search is scrolled into view', async ({ page }) => {
  await openLibrary(page, generateProject({ cueCount: 100, controlCount: 0 }));
  await page.getByLabel('Search titles and notes').fill('ballad');
  await page.getByRole('button', { name: 'New cue' }).tap();
  await page.getByLabel('Title', { exact: true }).fill('Bows');

  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(getDragHandle(page, 'Bows')).toBeInViewport();
});
