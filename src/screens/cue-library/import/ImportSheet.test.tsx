import { screen } from 'expo-router/testing-library';

import { listCueTitles, renderCueLibrary, typeText } from '@/test/cueLibraryScreen';
import { createTestCue } from '@/test/factories';
import { createTestFile } from '@/test/fakeFileExchange';
import { pressButton, pressElement } from '@/test/userActions';

function renderImportSheet() {
  return renderCueLibrary([createTestCue({ title: 'Walk-in' })], { query: '?import=1' });
}

async function previewText(text: string) {
  await renderImportSheet();
  await typeText('Pasted list', text);
  await pressButton('Preview');
}

async function chooseFile(content: string | Uint8Array) {
  const { services } = await renderImportSheet();
  services.fileExchange.setPickedFile(createTestFile('list.csv', content));
  await pressButton('Choose a file');
}

test('a file’s cues are appended to the setlist', async () => {
  await chooseFile('Song,BPM\nOpener,120\nStorm,72');

  await pressButton('Add 2 cues');

  expect(listCueTitles()).toEqual(['Walk-in', 'Opener', 'Storm']);
});

test('one Undo removes the whole import', async () => {
  await previewText('Opener\nStorm');
  await pressButton('Add 2 cues');

  await pressButton('Undo');

  expect(listCueTitles()).toEqual(['Walk-in']);
});

test('the preview lists an unreadable value with its row number', async () => {
  await previewText('Song,BPM\nOpener,TBD');

  expect(screen.getByText(/^Row 2: “TBD”/)).toBeOnTheScreen();
});

test('a column takes the meaning that the user gives it', async () => {
  await previewText('Song,Nord\nOpener,12');
  await pressButton('Nord: Ignored');

  await pressElement('radio', 'Program');

  expect(screen.getByText('Program 12')).toBeOnTheScreen();
});

test('an undetected header can be marked as one', async () => {
  await previewText('曲名\nOpener');

  await pressElement('switch', 'Row 1 is a header');

  expect(screen.getByRole('button', { name: 'Add 1 cue' })).toBeEnabled();
});

test('a list without a title column asks for one', async () => {
  await previewText('Artist,BPM\nThe Examples,120');

  expect(screen.getByText(/^Tap the column that has the titles/)).toBeOnTheScreen();
});

test('a list that passes the cue limit cannot be added', async () => {
  await chooseFile('Opener\n'.repeat(2000));

  expect(screen.getByRole('button', { name: 'Add 2,000 cues' })).toBeDisabled();
});

test.each([
  ['is not UTF-8', Buffer.from('Café Noir', 'latin1'), /“CSV UTF-8”/],
  ['is empty', '', /^This list is empty/],
])('a file that %s says what to do', async (_name, content, expectedMessage) => {
  await chooseFile(content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('closing with a pasted list asks first', async () => {
  await renderImportSheet();
  await typeText('Pasted list', 'Opener');

  await pressButton('Cancel');

  expect(screen.getByText('Discard this list?')).toBeOnTheScreen();
});

test('a tap outside the preview of a file asks first', async () => {
  await chooseFile('Opener');

  await pressButton('Dismiss');

  expect(screen.getByText('Discard this list?')).toBeOnTheScreen();
});
