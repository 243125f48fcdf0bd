import { readFile } from 'node:fs/promises';

import { parseProjectFile, serializeProjectFile } from '@/src/import-export/projectFile';
import { createSampleProject } from '@/src/project/sample/createSampleProject';
import { createTestProject, createTestUuid } from '@/test/factories';
import { generateProject } from '@/test/generateProject';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { importFileText, selectProjectAction } from './support/projectsScreen';

const sample = createSampleProject(createTestUuid);

test('Export downloads the project under its name', async ({ page }) => {
  await openApp(page, { projects: [sample] });

  const downloadEvent = page.waitForEvent('download');
  await selectProjectAction(page, 'Winter Tour', 'Export');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('Winter Tour.cuelight.json');
  expect(parseProjectFile(await readFile(await download.path(), 'utf8'))).toEqual(sample);
});

test('a downloaded export imports as a second project that survives a restart', async ({
  page,
}) => {
  await openApp(page, { projects: [sample], size: 'phone' });
  const downloadEvent = page.waitForEvent('download');
  await selectProjectAction(page, 'Winter Tour', 'Export');
  const download = await downloadEvent;

  await importFileText(page, await readFile(await download.path(), 'utf8'));
  await page.getByText('2 projects').waitFor();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Winter Tour, 12 cues/ })).toHaveCount(2);
});

test('a good file imports after a bad one', async ({ page }) => {
  await openApp(page);
  await importFileText(page, serializeProjectFile(sample).slice(0, 1000));
  await page.getByRole('button', { name: 'OK' }).click();

  await importFileText(page, serializeProjectFile(sample));

  await expect(page.getByText('1 project')).toBeVisible();
});

test('a file that needs several batches imports', async ({ page }) => {
  await openApp(page);

  await importFileText(
    page,
    serializeProjectFile(generateProject({ cueCount: 500, controlCount: 1500 })),
  );

  await expect(page.getByRole('button', { name: /^Festival Season, 500 cues/ })).toBeVisible();
});

test('the name dialog works from the keyboard alone', async ({ page }) => {
  await openApp(page, { size: 'phone' });
  await page.getByRole('button', { name: 'New project' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();

  await page.keyboard.type('Tour\n');

  await expect(page.getByRole('heading', { name: 'No cues yet' })).toBeVisible();
});

test('a list of 300 projects renders only those near the screen', async ({ page }) => {
  await openApp(page, { projects: Array.from({ length: 300 }, () => createTestProject()) });
  const cards = page.getByRole('button', { name: /^Tour,/ });

  await cards.first().waitFor();

  expect(await cards.count()).toBeLessThan(60);
});
