import type { Page } from '@playwright/test';

export async function selectProjectAction(page: Page, projectName: string, action: string) {
  await page.getByRole('button', { name: `Actions for ${projectName}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

/** Presses the import button and answers the file chooser with a file that holds `text`. */
export async function importFileText(page: Page, text: string) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a project' }).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'Show.cuelight.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Drops a file that holds `text` on the preview, which opens it as another app would. */
export async function dropFileText(page: Page, text: string) {
  await page.evaluate((fileText) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([fileText], 'Show.cuelight.json'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, text);
}
