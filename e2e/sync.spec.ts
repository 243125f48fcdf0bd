import type { Page } from '@playwright/test';

import { createEditedVersion } from '@/src/sync/projectVersion';
import { serializeSyncFile } from '@/src/sync/syncFile';
import { createTestCue, createTestProject } from '@/test/factories';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

/** Writes into the directory of dev/previewSyncFolder.ts, as another device would. */
async function addDriveFile(page: Page, fileText: string) {
  await page.evaluate(async (text) => {
    const rootDirectory = await navigator.storage.getDirectory();
    const directory = await rootDirectory.getDirectoryHandle('preview-drive', { create: true });
    const file = await directory.getFileHandle('Remote.cuelight.json', { create: true });
    await new Blob([text]).stream().pipeTo(await file.createWritable());
  }, fileText);
}

test('a conflicting edit from another device appears as a copy when the network returns', async ({
  page,
}) => {
  const local = createTestProject({ cues: [createTestCue()] });
  const remote = createTestProject({
    project: { ...local.project, updatedAt: '2026-02-01T12:00:00.000Z' },
    cues: [createTestCue(), createTestCue()],
  });
  await openApp(page, { projects: [local], settings: { isCloudSyncEnabled: true } });
  await addDriveFile(page, serializeSyncFile(createEditedVersion(remote, {}, 'other-device')));

  await page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expect(page.getByRole('button', { name: /^Tour, 2 cues/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Tour \(conflicted copy\), 1 cue/ }),
  ).toBeVisible();
});
