import { screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import {
  activateGridItem,
  addControlFromToolbar,
  enterFieldText,
  inspectControl,
  listEditorAddresses,
  queryEditorControl,
  renderLayoutEditor,
  runAutoAssign,
} from '@/test/layoutEditorScreen';
import { advanceTime } from '@/test/renderApp';
import { pressButton, pressElement } from '@/test/userActions';

const content = createTestProject({
  project: { gridCols: 5, gridRows: 3 },
  cues: [
    createTestCue({ id: 'opener', title: 'Opener' }),
    createTestCue({ id: 'encore', title: 'Encore' }),
  ],
  controls: [
    createTestControl({ label: 'Play', number: 20 }),
    createTestControl({ label: 'Click', number: 21, cueId: 'opener', col: 1 }),
    createTestControl({ label: 'Smoke', number: 22, cueId: 'encore', col: 4 }),
  ],
});

/** The distance between columns on a phone, in points. */
const COLUMN_PITCH = 79;

async function dragPlayRight(columnCount: number, endState: State = State.END) {
  const start = { x: 50, y: 100 };
  fireGestureHandler(getByGestureTestId('layout-grid-pan'), [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { ...start, x: start.x + COLUMN_PITCH },
    { ...start, x: start.x + columnCount * COLUMN_PITCH },
    { state: endState },
  ]);
  await advanceTime(0);
}

async function copyEncoreLayout() {
  await pressButton('Copy layout');
  await pressButton(/Encore/);
  await pressButton('Replace');
}

beforeEach(() => renderLayoutEditor(content, { size: 'phone', isPaired: true }));

describe('adding a control', () => {
  test('puts the chosen kind in the tapped cell of this cue', async () => {
    await activateGridItem('Add a control at column 3, row 2');

    await pressButton('Toggle');

    expect(queryEditorControl('Toggle 1')).toHaveAccessibleName(
      'Toggle 1, toggle, CC 23 · Ch 1, this cue, column 3, row 2, 2 by 1',
    );
  });

  test('shares it when "All cues" is chosen', async () => {
    await pressElement('radio', 'All cues');

    await addControlFromToolbar('Toggle');

    expect(queryEditorControl('Toggle 1')).toHaveAccessibleName(/all cues/);
  });

  test('names the control of another cue that blocks a cell for all cues', async () => {
    await pressElement('radio', 'All cues');

    await activateGridItem(/at column 5, row 1$/);

    expect(screen.getByText('“Smoke” on cue 2 (Encore) is in the way.')).toBeOnTheScreen();
  });
});

describe('dragging a control', () => {
  test('moves it to the cell where it is dropped', async () => {
    await dragPlayRight(3);

    expect(queryEditorControl('Play')).toHaveAccessibleName(/column 4, row 1/);
  });

  test('names the control in the way of the drop', async () => {
    await dragPlayRight(1);

    expect(screen.getByText('“Click” on cue 1 (Opener) is in the way.')).toBeOnTheScreen();
  });

  test('changes nothing if the system cancels the gesture', async () => {
    await dragPlayRight(3, State.CANCELLED);

    expect(queryEditorControl('Play')).toHaveAccessibleName(/column 1, row 1/);
  });

  test('is one undo step', async () => {
    await dragPlayRight(3);

    await pressButton('Undo');

    expect(queryEditorControl('Play')).toHaveAccessibleName(/column 1, row 1/);
  });

  test('can be redone', async () => {
    await dragPlayRight(3);
    await pressButton('Undo');

    await pressButton('Redo');

    expect(queryEditorControl('Play')).toHaveAccessibleName(/column 4, row 1/);
  });
});

test('Undo names the control that it changed on another cue', async () => {
  await addControlFromToolbar('Toggle');
  await pressButton('Setlist');
  await pressButton(/^Cue 2:/);

  await pressButton('Undo');

  expect(screen.getByText('Undid a change to “Toggle 1” on cue 1 (Opener).')).toBeOnTheScreen();
});

test('selecting a copied control names its original above the grid', async () => {
  await copyEncoreLayout();

  await inspectControl('Smoke');
  await pressButton('Close inspector');

  expect(screen.getByText('Same number as “Smoke” on cue 2 (Encore).')).toBeOnTheScreen();
});

describe('the toolbar', () => {
  test('duplicates the selected control', async () => {
    await addControlFromToolbar('Toggle');

    await pressButton('Duplicate');

    expect(queryEditorControl('Toggle 2')).toBeOnTheScreen();
  });

  test('deletes the selected control', async () => {
    await addControlFromToolbar('Toggle');

    await pressButton('Delete');

    expect(queryEditorControl('Toggle 1')).toBeNull();
  });

  test('copies the layout of another cue after a confirmation', async () => {
    await copyEncoreLayout();

    expect(listEditorAddresses()).toEqual(['CC 20 · Ch 1', 'CC 22 · Ch 1']);
  });
});

describe('the Grid sheet', () => {
  beforeEach(() => pressButton('Grid 5 × 3'));

  test('adds a row', async () => {
    await pressButton('Increase Rows');
    await pressButton('Close');

    expect(screen.getByLabelText('Add a control at column 5, row 4')).toBeOnTheScreen();
  });

  test('names the control in the way of a smaller grid', async () => {
    await pressButton('Decrease Columns');

    expect(screen.getByText('“Smoke” on cue 2 (Encore) is in the way.')).toBeOnTheScreen();
  });

  test('hides the own controls of the cue', async () => {
    await pressElement('switch', 'Shared controls only');
    await pressButton('Close');

    expect(listEditorAddresses()).toEqual(['CC 20 · Ch 1']);
  });
});

describe('Auto-assign after adding two faders', () => {
  beforeEach(async () => {
    await addControlFromToolbar('Fader');
    await addControlFromToolbar('Fader');
  });

  test('leaves the controls from before Edit was pressed', async () => {
    await runAutoAssign();

    expect(listEditorAddresses()).toEqual([
      'CC 20 · Ch 1',
      'CC 21 · Ch 1',
      'CC 0 · Ch 1',
      'CC 1 · Ch 1',
    ]);
  });

  test('leaves a fader that was numbered by hand', async () => {
    await inspectControl('Fader 1');
    await enterFieldText('Number', '7');
    await pressButton('Close inspector');

    await runAutoAssign();

    expect(listEditorAddresses().slice(2)).toEqual(['CC 7 · Ch 1', 'CC 0 · Ch 1']);
  });

  test('leaves a fader that was tested', async () => {
    await inspectControl('Fader 1');
    await pressButton('Test');
    await pressButton('Close inspector');

    await runAutoAssign();

    expect(listEditorAddresses().slice(2)).toEqual(['CC 23 · Ch 1', 'CC 0 · Ch 1']);
  });

  test('has nothing to do once Edit is pressed again', async () => {
    await pressButton('Done');
    await pressButton('Edit');

    await pressButton('Auto-assign');

    expect(screen.getByText(/^Nothing to change/)).toBeOnTheScreen();
  });

  test('lists the result', async () => {
    await pressButton('Auto-assign');

    expect(screen.getByText('2 controls renumbered.')).toBeOnTheScreen();
    expect(screen.getByText('CC 24 → CC 1')).toBeOnTheScreen();
  });

  test('can be undone from the result', async () => {
    await pressButton('Auto-assign');

    await pressButton('Undo');

    expect(listEditorAddresses().slice(2)).toEqual(['CC 23 · Ch 1', 'CC 24 · Ch 1']);
  });

  test('moves them to the channel chosen in the result', async () => {
    await pressButton('Auto-assign');

    await enterFieldText('Channel', '5');
    await pressButton('Close');

    expect(listEditorAddresses().slice(2)).toEqual(['CC 0 · Ch 5', 'CC 1 · Ch 5']);
  });

  test('is one undo step after a change of channel', async () => {
    await pressButton('Auto-assign');
    await pressButton('Increase Channel');
    await pressButton('Close');

    await pressButton('Undo');

    expect(listEditorAddresses().slice(2)).toEqual(['CC 23 · Ch 1', 'CC 24 · Ch 1']);
  });

  test('keeps the edits made since its previous run', async () => {
    await runAutoAssign();
    await addControlFromToolbar('Toggle');

    await runAutoAssign();

    expect(listEditorAddresses().slice(2)).toEqual(['CC 0 · Ch 1', 'CC 1 · Ch 1', 'CC 2 · Ch 1']);
  });
});
