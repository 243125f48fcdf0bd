import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/openApp';
import { importFileText, selectProjectAction } from './support/projectsScreen';

for (const size of ['tablet', 'phone'] as const) {
  test(`a new user gets from a fresh install to a performed, backed-up show (${size})`, async ({
    page,
    bridge,
  }) => {
    test.slow();
    await openApp(page, { size, previewOptions: { bridgePort: bridge.port, paired: 'false' } });

    await test.step('create a show of ten cues', async () => {
      await getButton(page, 'New project').tap();
      await page.getByRole('textbox', { name: 'Name' }).fill('Tour');
      await getButton(page, 'Create').tap();
      await getButton(page, 'Add a cue').tap();
      for (let number = 1; number <= 10; number += 1) {
        await page.getByRole('textbox', { name: 'Title', exact: true }).fill(`Song ${number}`);
        await getButton(page, 'Save and add another').tap();
        await page.getByText(`Saved “Song ${number}”`).waitFor();
      }
      await getButton(page, 'Cancel').tap();
      await getButton(page, 'Back').tap();
    });

    await test.step('lay out controls', async () => {
      await getButton(page, 'Edit').tap();
      await page.getByRole('radio', { name: 'All cues' }).tap();
      for (const kindName of ['Fader', 'Button', 'Toggle']) {
        await getButton(page, 'Add').tap();
        await getButton(page, kindName).tap();
      }
      await getButton(page, 'Done').tap();
    });

    await test.step('pair with the bridge', async () => {
      const bridgeWindow = await page.context().newPage();
      await bridgeWindow.goto(bridge.windowUrl);
      await getButton(page, 'Connection: Disconnected').tap();
      await getButton(page, 'Connect Stage MacBook').tap();
      await getButton(bridgeWindow, 'Allow').click();
      await page.getByText(/^Connected · \d+ ms/).waitFor();
      await getButton(page, 'Back').tap();
    });

    await test.step('perform', async () => {
      await getButton(page, 'Next cue: Song 2').tap();
      await getButton(page, 'Button 1').tap();
      await expect.poll(() => bridge.outputMessages).toEqual(['B0 15 7F', 'B0 15 00']);
    });

    await test.step('lose and regain the link', async () => {
      await bridge.kill();
      await getButton(page, 'Connection: Searching').waitFor();
      await getButton(page, 'Button 1').tap();
      await bridge.restart();
      await getButton(page, 'Connection: Connected').waitFor();
      await page.getByRole('switch', { name: 'Toggle 1' }).tap();
      await expect
        .poll(() => bridge.outputMessages.filter((message) => message.endsWith('7F')))
        .toEqual(['B0 15 7F', 'B0 16 7F']);
    });

    await test.step('export and import', async () => {
      await getButton(page, 'Back').tap();
      const downloadEvent = page.waitForEvent('download');
      await selectProjectAction(page, 'Tour', 'Export');
      const download = await downloadEvent;
      await importFileText(page, await readFile(await download.path(), 'utf8'));
    });

    await expect(page.getByRole('button', { name: /^Tour, 10 cues/ })).toHaveCount(2);
  });
}
