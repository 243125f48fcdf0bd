import { screen } from 'expo-router/testing-library';

import { createTestProject } from '../factories';
import {
  addControlFromToolbar,
  enterFieldText,
  inspectControl,
  listEditorAddresses,
  renderLayoutEditor,
  runAutoAssign,
} from '../layoutEditorScreen';
import { createProjectUsingNumbers, listNumbers } from '../layoutFixtures';
import { pressButton } from '../userActions';

describe('with three new faders in a project that had no controls', () => {
  beforeEach(async () => {
    await renderLayoutEditor(createTestProject());
    await addControlFromToolbar('Fader');
    await addControlFromToolbar('Fader');
    await addControlFromToolbar('Fader');
  });

  test('acceptance 5: Auto-assign gives them CC 0, 1 and 2', async () => {
    await runAutoAssign();

    expect(listEditorAddresses()).toEqual(['CC 0 · Ch 1', 'CC 1 · Ch 1', 'CC 2 · Ch 1']);
  });

  test('Auto-assign turns the hand-set numbers 0, 0, 0 into 0, 1, 2', async () => {
    for (const label of ['Fader 1', 'Fader 2', 'Fader 3']) {
      await inspectControl(label);
      await enterFieldText('Number', '0');
    }
    await pressButton('Close inspector');
    expect(listEditorAddresses()).toEqual(['CC 0 · Ch 1', 'CC 0 · Ch 1', 'CC 0 · Ch 1']);

    await runAutoAssign();

    expect(listEditorAddresses()).toEqual(['CC 0 · Ch 1', 'CC 1 · Ch 1', 'CC 2 · Ch 1']);
  });
});

describe('with 128 CCs in use on channel 2 and a new fader', () => {
  beforeEach(async () => {
    await renderLayoutEditor(createProjectUsingNumbers(listNumbers(0, 127), { channel: 2 }), {
      size: 'phone',
    });
    await addControlFromToolbar('Fader');
  });

  test('acceptance 6: Auto-assign on channel 2 is refused in the toolbar', async () => {
    await pressButton('Auto-assign');

    await enterFieldText('Channel', '2');

    expect(screen.getByText('Channel full — choose another channel')).toBeOnTheScreen();
    await pressButton('Close');
    expect(listEditorAddresses()).toEqual(['CC 0 · Ch 2', 'CC 20 · Ch 1']);
  });

  test('acceptance 6: Auto-assign on channel 2 is refused in the inspector', async () => {
    await inspectControl('Fader 1');
    await enterFieldText('Channel', '2');

    await pressButton('Auto-assign');

    expect(screen.getByText('Channel full — choose another channel')).toBeOnTheScreen();
    expect(listEditorAddresses()).toEqual(['CC 0 · Ch 2', 'CC 20 · Ch 2']);
  });
});
