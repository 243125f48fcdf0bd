import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listCueTitles, renderCueLibrary, typeText } from '@/test/cueLibraryScreen';
import { createTestCue } from '@/test/factories';
import { advanceTime } from '@/test/renderApp';
import { pressButton, pressElement } from '@/test/userActions';

const SEARCH_LABEL = 'Search titles and notes';
const cues = [
  createTestCue({ title: 'Opener', tempo: 120, key: 'E minor' }),
  createTestCue({ title: 'Café Noir', tempo: 96, key: 'F# major' }),
  createTestCue({ title: 'Storm', tempo: 72, notes: 'Haze at 50%' }),
];

async function selectCueAction(title: string, action: string) {
  await pressButton(`Actions for ${title}`);
  await pressElement('menuitem', action);
}

beforeEach(() => renderCueLibrary(cues));

describe('filters', () => {
  test.each([
    ['cafe', ['Café Noir']],
    ['%', ['Storm']],
  ])('searching for %j finds %j', async (text, expectedTitles) => {
    await typeText(SEARCH_LABEL, text);

    expect(listCueTitles()).toEqual(expectedTitles);
  });

  test('the key chip accepts a typed enharmonic key', async () => {
    await pressButton('Key filter: off');
    await typeText('Type a key, such as Em or Gb', 'gb');

    fireEvent(screen.getByLabelText('Type a key, such as Em or Gb'), 'submitEditing');
    await advanceTime(0);

    expect(listCueTitles()).toEqual(['Café Noir']);
  });

  test.each([
    ['96', '120'],
    ['120', '96'],
  ])('the tempo range from %s to %s includes both bounds', async (slowest, fastest) => {
    await pressButton('Tempo filter: off');
    await typeText('Slowest tempo', slowest);
    await typeText('Fastest tempo', fastest);

    await pressButton('Done');

    expect(listCueTitles()).toEqual(['Opener', 'Café Noir']);
  });

  test('a filter disables dragging, with a hint', async () => {
    await typeText(SEARCH_LABEL, 'storm');

    expect(screen.getByLabelText('Position of Storm')).toBeDisabled();
    expect(screen.getByText('1 of 3 cues · Clear the filters to drag cues')).toBeOnTheScreen();
  });

  test('the no-results state clears the filters', async () => {
    await typeText(SEARCH_LABEL, 'polka');

    await pressButton('Clear filters');

    expect(listCueTitles()).toEqual(['Opener', 'Café Noir', 'Storm']);
  });
});

describe('edits', () => {
  test('Move to position takes a number from 1', async () => {
    await selectCueAction('Opener', 'Move to position');
    await typeText('New position', '2');

    await pressButton('Move');

    expect(listCueTitles()).toEqual(['Café Noir', 'Opener', 'Storm']);
  });

  test('a screen reader moves a cue by adjusting its handle', async () => {
    fireEvent(screen.getByLabelText('Position of Storm'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime(0);

    expect(listCueTitles()).toEqual(['Opener', 'Storm', 'Café Noir']);
  });

  test('a drag follows the taller rows of a large text size', async () => {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
    await advanceTime(0);

    fireGestureHandler(getByGestureTestId(`drag-${cues[2].id}`), [{ translationY: -128 }]);
    await advanceTime(0);

    expect(listCueTitles()).toEqual(['Opener', 'Storm', 'Café Noir']);
  });

  test('a cancelled drag moves nothing', async () => {
    fireGestureHandler(getByGestureTestId(`drag-${cues[2].id}`), [
      { state: State.ACTIVE, translationY: -128 },
      { state: State.CANCELLED, translationY: -128 },
    ]);
    await advanceTime(0);

    expect(listCueTitles()).toEqual(['Opener', 'Café Noir', 'Storm']);
  });

  test.each([
    ['Duplicate', ['Opener', 'Opener copy', 'Café Noir', 'Storm']],
    ['Delete', ['Café Noir', 'Storm']],
  ])('%s in the row menu gives %j', async (action, expectedTitles) => {
    await selectCueAction('Opener', action);

    expect(listCueTitles()).toEqual(expectedTitles);
  });

  test('Undo restores a deleted cue', async () => {
    await selectCueAction('Opener', 'Delete');

    await pressButton('Undo');

    expect(listCueTitles()).toEqual(['Opener', 'Café Noir', 'Storm']);
  });

  test('Redo repeats the undone edit', async () => {
    await selectCueAction('Opener', 'Delete');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(listCueTitles()).toEqual(['Café Noir', 'Storm']);
  });
});
