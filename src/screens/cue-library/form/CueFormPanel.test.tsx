import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { formatHexBytes } from '@/src/midi/descriptions';
import { listCueTitles, renderCueLibrary, typeText } from '@/test/cueLibraryScreen';
import { createTestCue, createTestCueSend } from '@/test/factories';
import { advanceTime } from '@/test/renderApp';
import { pressButton, pressElement } from '@/test/userActions';
import { WINDOW_SIZES } from '@/test/windowSizes';

const DISCARD_TITLE = 'Discard your changes?';
const opener = createTestCue({
  title: 'Opener',
  tempo: 120,
  programSend: createTestCueSend({ number: 11 }),
});
const storm = createTestCue({ title: 'Storm' });

function renderOpenerForm(options?: Parameters<typeof renderCueLibrary>[1]) {
  return renderCueLibrary([opener, storm], { query: `?cueId=${opener.id}`, ...options });
}

describe('fields', () => {
  test('Save updates the list', async () => {
    await renderOpenerForm({ size: 'phone' });
    await typeText('Title', 'Overture');

    await pressButton('Save');

    expect(listCueTitles()).toEqual(['Overture', 'Storm']);
  });

  test('a double tap on Save adds one cue', async () => {
    await renderCueLibrary([], { query: '?new=1' });
    await typeText('Title', 'Opener');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(listCueTitles()).toEqual(['Opener']);
  });

  test('a title of only spaces blocks saving', async () => {
    await renderCueLibrary([], { query: '?new=1' });
    await typeText('Title', '   ');

    await pressButton('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(listCueTitles()).toEqual([]);
  });

  test.each([
    ['96,5', '96.5 BPM'],
    ['999', '300 BPM'],
    ['1', '20 BPM'],
  ])('the tempo %j is saved as %s', async (text, expectedSummary) => {
    await renderOpenerForm();
    await typeText('Tempo', text);

    await pressButton('Save');

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  test('a tempo is not clamped while it is being typed', async () => {
    await renderOpenerForm();

    await typeText('Tempo', '1');

    expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('1');
  });

  test('a blank tempo is saved as no tempo', async () => {
    await renderOpenerForm();
    await typeText('Tempo', '');

    await pressButton('Save');

    expect(screen.queryByText(/BPM/)).toBeNull();
  });

  test('Tap tempo measures the time between taps', async () => {
    await renderOpenerForm();
    await pressButton('Tap tempo');
    await advanceTime(600);

    await pressButton('Tap tempo');

    expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('100');
  });

  test('typed text survives a change from the split layout to the sheet', async () => {
    await renderOpenerForm();
    await typeText('Notes', 'Count in four');

    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...WINDOW_SIZES.phone } }));
    await advanceTime(0);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Count in four');
  });

  test('an open form follows an undo of its cue', async () => {
    await renderOpenerForm();
    await typeText('Title', 'Overture');
    await pressButton('Save');
    await pressButton('Overture');

    await pressButton('Undo');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Opener');
  });

  test('changes to a cue that was deleted meanwhile are saved as a new cue', async () => {
    await renderOpenerForm();
    await typeText('Title', 'Overture');
    await pressButton('Actions for Opener');
    await pressElement('menuitem', 'Delete');

    await pressButton('Save');

    expect(listCueTitles()).toEqual(['Storm', 'Overture']);
  });
});

describe('keyboard entry', () => {
  async function typeKey(text: string) {
    fireEvent(screen.getByLabelText('Tempo'), 'submitEditing');
    await typeText('Key', text);
  }

  test('a key that is still being typed is saved', async () => {
    await renderOpenerForm();
    await typeKey('gb');

    await pressButton('Save');

    expect(screen.getByText('120 BPM · F♯ major')).toBeOnTheScreen();
  });

  test('text that is not a key blocks saving', async () => {
    await renderCueLibrary([], { query: '?new=1' });
    await typeText('Title', 'Opener');
    await typeKey('E / C');

    await pressButton('Save');

    expect(listCueTitles()).toEqual([]);
  });

  test('Return in the blank notes of a new cue saves it', async () => {
    await renderCueLibrary([], { query: '?new=1' });
    await typeText('Title', 'Opener');

    await typeText('Notes', '\n');

    expect(listCueTitles()).toEqual(['Opener']);
  });

  test('Return after typed notes does not save', async () => {
    await renderCueLibrary([], { query: '?new=1' });
    await typeText('Title', 'Opener');
    await typeText('Notes', 'Count in');

    await typeText('Notes', 'Count in\n');

    expect(listCueTitles()).toEqual([]);
  });

  test('Return in the blank notes of an existing cue keeps its form open', async () => {
    await renderOpenerForm();

    await typeText('Notes', '\n');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Opener');
  });
});

describe('unsaved changes', () => {
  test.each([
    ['Cancel', 'tablet'],
    ['Storm', 'tablet'],
    ['New cue', 'tablet'],
    ['Back', 'tablet'],
    ['Dismiss', 'phone'],
  ] as const)('the %s button on a %s asks first', async (buttonName, size) => {
    await renderOpenerForm({ size });
    await typeText('Title', 'Overture');

    await pressButton(buttonName);

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await renderOpenerForm();
    await typeText('Title', 'Overture');
    await pressButton('Storm');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Overture');
  });

  test('Discard opens the cue that was tapped', async () => {
    await renderOpenerForm();
    await typeText('Title', 'Overture');
    await pressButton('Storm');

    await pressButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Storm');
  });

  test('Discard completes a back navigation from the system', async () => {
    await renderOpenerForm();
    await typeText('Title', 'Overture');
    act(() => router.back());

    await pressButton('Discard');

    expect(screen.queryByText('Cue library')).toBeNull();
  });

  test('the key that "Save and add another" keeps is not an unsaved change', async () => {
    const cue = createTestCue({ key: 'E minor' });
    await renderCueLibrary([cue], { query: `?cueId=${cue.id}` });
    await pressButton('Save and add another');

    await pressButton('Cancel');

    expect(screen.getByText('No cue selected')).toBeOnTheScreen();
  });
});

describe('Send when selected', () => {
  test('a saved bank, program and delayed CC are sent in order', async () => {
    const { services } = await renderCueLibrary([storm], {
      query: `?cueId=${storm.id}`,
      isPaired: true,
    });
    await pressButton('Add message');
    await typeText('Program', '12');
    await typeText('Bank LSB', '2');
    await pressButton('Done');
    await pressButton('Add message');
    await typeText('CC number', '69');
    await typeText('Value', '2');
    await typeText('Delay (ms)', '100');
    await pressButton('Done');
    await pressButton('Save');
    await pressButton('Storm');

    await pressButton('Test');
    await advanceTime(100);

    expect(services.transports.wifiBridge.sentMessages.map(formatHexBytes)).toEqual([
      'B0 20 02',
      'C0 0B',
      'B0 45 02',
    ]);
  });

  test('"Test this message" sends only the open message', async () => {
    const { services } = await renderOpenerForm({ isPaired: true });
    await pressButton('Add message');

    await pressButton('Test this message');

    expect(services.transports.wifiBridge.sentMessages.map(formatHexBytes)).toEqual(['B0 14 7F']);
  });

  test('editing a cue sends nothing', async () => {
    const { services } = await renderOpenerForm({ isPaired: true });
    await pressButton('Channel 1');
    await typeText('Program', '13');
    await pressButton('Done');

    await pressButton('Save');

    expect(services.transports.wifiBridge.sentMessages).toEqual([]);
  });

  test('"Save and add another" does not carry messages over to the next cue', async () => {
    await renderCueLibrary([], { query: '?new=1', size: 'phone' });
    await typeText('Title', 'Opener');
    await pressButton('Add message');
    await pressButton('Done');

    await pressButton('Save and add another');

    expect(screen.queryByText('Program 1')).toBeNull();
  });

  test('Test says when nothing is connected', async () => {
    await renderOpenerForm();

    await pressButton('Test');

    expect(screen.getByText(/^Not sent\./)).toBeOnTheScreen();
  });

  test('programs follow the setting that counts from 0', async () => {
    await renderOpenerForm({ size: 'phone', settings: { firstProgramNumber: 0 } });

    expect(screen.getByText('Program 11')).toBeOnTheScreen();
  });

  test.each([
    ['Send earlier', ['Done', 'Save'], 'CC 20 = 127 +1'],
    ['Remove message', ['Save'], 'Program 12'],
  ])('"%s" on a second message changes the list', async (action, buttonNames, expectedSummary) => {
    await renderOpenerForm();
    await pressButton('Add message');

    for (const buttonName of [action, ...buttonNames]) await pressButton(buttonName);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  test('a list that starts with a delay is full at 7 messages', async () => {
    const cue = createTestCue({
      delayedSends: Array(7).fill({ ...createTestCueSend(), delayMs: 100 }),
    });

    await renderCueLibrary([cue], { query: `?cueId=${cue.id}` });

    expect(screen.getByRole('button', { name: 'Add message' })).toBeDisabled();
  });
});
