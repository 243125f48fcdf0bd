import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listCueTitles, renderCueLibrary, typeText } from '../cueLibraryScreen';
import { createTestCue } from '../factories';
import { advanceTime } from '../renderApp';
import { pressButton, pressElement } from '../userActions';

test('acceptance 2: "Save and add another" lists the cue and clears all but the key', async () => {
  await renderCueLibrary([]);
  await pressButton('New cue');
  await typeText('Title', 'Opener');
  await typeText('Tempo', '120');
  await pressButton(/^Key/);
  await pressElement('radio', 'E minor');

  await pressButton('Save and add another');

  expect(listCueTitles()).toEqual(['Opener']);
  expect(screen.getByText('120 BPM · E minor')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'E minor' })).toBeOnTheScreen();
});

test('acceptance 3: a cue dragged to the top is still there after a restart', async () => {
  const cues = ['First', 'Second', 'Third'].map((title) => createTestCue({ title }));
  const { restartApp } = await renderCueLibrary(cues);

  fireGestureHandler(getByGestureTestId(`drag-${cues[2].id}`), [
    { translationY: 0 },
    { translationY: -60 },
    { translationY: -128 },
  ]);
  await advanceTime(0);
  await restartApp();

  expect(listCueTitles()).toEqual(['Third', 'First', 'Second']);
});

test('acceptance 4: searching 100 cues shows only the matching titles and notes', async () => {
  const cues = Array.from({ length: 100 }, (_, index) => createTestCue({ title: `Song ${index}` }));
  cues[40] = createTestCue({ title: 'Ballad for June' });
  cues[99] = createTestCue({ title: 'Slow Burn', notes: 'Play it as a ballad.' });
  await renderCueLibrary(cues);

  await typeText('Search titles and notes', 'ballad');

  expect(listCueTitles()).toEqual(['Ballad for June', 'Slow Burn']);
});
