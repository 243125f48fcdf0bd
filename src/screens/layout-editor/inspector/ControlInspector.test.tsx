import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { Control } from '@/src/project/types';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import {
  addControlFromToolbar,
  enterFieldText,
  inspectControl,
  listEditorAddresses,
  queryEditorControl,
  renderLayoutEditor,
  runAutoAssign,
} from '@/test/layoutEditorScreen';
import { pressButton, pressElement } from '@/test/userActions';

/** Inspects "Play", a shared button on CC 20 unless `fields` say otherwise, beside "Stop" on CC 21. */
async function renderInspector(
  fields: Partial<Control> = {},
  { isPaired = true, cues = [createTestCue()] } = {},
) {
  const content = createTestProject({
    project: { gridCols: 4, gridRows: 3 },
    cues,
    controls: [
      createTestControl({ label: 'Play', ...fields }),
      createTestControl({ label: 'Stop', col: 3, number: 21 }),
    ],
  });
  const app = await renderLayoutEditor(content, { isPaired });
  await inspectControl('Play');
  return app;
}

function selectThisCue() {
  fireEvent.press(
    within(screen.getByLabelText('Show on')).getByRole('radio', { name: 'This cue' }),
  );
}

test('an edit survives a restart with no Save button', async () => {
  const { restartApp } = await renderInspector();
  await enterFieldText('Channel', '3');

  await restartApp();
  await pressButton('Edit');

  expect(listEditorAddresses()[0]).toBe('CC 20 · Ch 3');
});

test('a typed number is clamped to its range', async () => {
  await renderInspector();

  await enterFieldText('Number', '300');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('127');
});

test('the keystrokes in one field are one undo step', async () => {
  await renderInspector();
  fireEvent.changeText(screen.getByLabelText('Label'), 'G');
  await enterFieldText('Label', 'Go');

  await pressButton('Undo');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Play');
});

test('a second entry in the same field is another undo step', async () => {
  await renderInspector();
  await enterFieldText('Number', '30');
  await enterFieldText('Number', '40');

  await pressButton('Undo');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('30');
});

test('a duplicate number puts a warning on both controls', async () => {
  await renderInspector();

  await pressButton('Increase Number');

  expect(screen.getAllByLabelText(/duplicate number/)).toHaveLength(2);
});

test('Auto-assign renumbers only the inspected control', async () => {
  await renderInspector();

  await pressButton('Auto-assign');

  expect(listEditorAddresses()).toEqual(['CC 0 · Ch 1', 'CC 21 · Ch 1']);
});

test('a note shows its name', async () => {
  await renderInspector({ number: 61 });

  await pressElement('radio', 'Note');

  expect(screen.getByText('C♯4')).toBeOnTheScreen();
});

test.each<[Partial<Control>, string]>([
  [{ msgType: 'note', velocity: 100 }, 'Press sends 90 14 64, release sends 80 14 00'],
  [{ kind: 'toggle', channel: 3, number: 64 }, 'On sends B2 40 7F, off sends B2 40 00'],
  [{ kind: 'fader', min: 16, max: 96 }, 'Max sends B0 14 60, min sends B0 14 10'],
])('shows the bytes of %j', async (fields, expectedText) => {
  await renderInspector(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('turning off "Send on release" removes the release message', async () => {
  await renderInspector();

  await pressElement('switch', 'Send on release');

  expect(screen.getByText('Press sends B0 14 7F, release sends nothing')).toBeOnTheScreen();
});

test('Test is the only action that sends', async () => {
  const { services } = await renderInspector();
  await enterFieldText('Number', '30');

  await pressButton('Test');

  expect(services.transports.wifiBridge.sentMessages).toEqual([
    [0xb0, 30, 127],
    [0xb0, 30, 0],
  ]);
});

test('Test says so when there is no connection', async () => {
  await renderInspector({}, { isPaired: false });

  await pressButton('Test');

  expect(
    screen.getByText('Not sent. Connect to your computer, then test again.'),
  ).toBeOnTheScreen();
});

test('a Test that was not sent leaves a new control to Auto-assign', async () => {
  await renderLayoutEditor(createTestProject(), { isPaired: false });
  await addControlFromToolbar('Fader');
  await inspectControl('Fader 1');
  await pressButton('Test');
  await pressButton('Close inspector');

  await runAutoAssign();

  expect(listEditorAddresses()).toEqual(['CC 0 · Ch 1']);
});

test('the icon picker finds an icon outside its opening selection', async () => {
  await renderInspector();
  await pressButton('Icon, none');
  await enterFieldText('Search all icons', 'Rocket launch');

  await pressElement('radio', 'rocket launch');

  expect(screen.getByLabelText('Icon, rocket launch')).toBeOnTheScreen();
});

test('a swatch sets the colour', async () => {
  await renderInspector();

  await pressElement('radio', 'pink');

  expect(screen.getByRole('radio', { name: 'pink' })).toBeChecked();
});

test('the steppers set the rectangle', async () => {
  await renderInspector();
  await pressButton(/Position and size/);

  await pressButton('Increase Row');
  await enterFieldText('Width', '3');

  expect(queryEditorControl('Play')).toHaveAccessibleName(/column 1, row 2, 3 by 1$/);
});

test('"This cue" gives a shared control to the current cue', async () => {
  await renderInspector();

  selectThisCue();

  expect(queryEditorControl('Play')).toHaveAccessibleName(/this cue/);
});

test.each([
  ['Add a cue to the setlist first.', []],
  [
    'This cue shows shared controls only. Turn that off under Grid.',
    [createTestCue({ useSharedLayout: true })],
  ],
])('"This cue" is refused with "%s"', async (expectedText, cues) => {
  await renderInspector({}, { cues });

  selectThisCue();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('deleting the control closes the inspector', async () => {
  await renderInspector();
  await pressButton('Control actions');

  await pressElement('menuitem', 'Delete');

  expect(screen.queryByLabelText('Close inspector')).toBeNull();
});
