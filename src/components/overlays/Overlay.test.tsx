import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '@/src/theme/fonts';
import { SAFE_AREA_INSETS, WINDOW_SIZES } from '@/test/windowSizes';

import { Button } from '../Button';
import { Screen } from '../Screen';
import { Dialog } from './Dialog';
import { MenuButton } from './MenuButton';
import { Sheet } from './Sheet';

/** A menu opens a sheet, which opens a dialog. */
function ExampleScreen() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen>
      <MenuButton
        label="More"
        items={[{ label: 'Edit', icon: 'pencil', onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && (
        <Sheet title="Edit cue" onClose={() => setIsSheetOpen(false)}>
          <Button label="Delete" onPress={() => setIsDialogOpen(true)} />
        </Sheet>
      )}
      {isDialogOpen && (
        <Dialog title="Delete cue?" actions={[]} onClose={() => setIsDialogOpen(false)} />
      )}
    </Screen>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function listReachableHeadings() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children);
}

beforeAll(() => loadAsync(FONT_ASSETS));

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS.phone}>
        <ExampleScreen />
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
  pressButton('More');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Edit' }));
});

test('choosing an item closes its menu', () => {
  expect(screen.queryByRole('menuitem', { includeHiddenElements: true })).toBeNull();
});

test('a rotation closes a menu', () => {
  pressButton('Close');
  pressButton('More');

  act(() => Dimensions.set({ window: { ...WINDOW_SIZES.phoneLandscape, scale: 2, fontScale: 1 } }));

  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('a sheet hides the screen from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('closing a sheet makes the screen reachable again', () => {
  pressButton('Close');

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('a dialog hides the sheet beneath it from screen readers', () => {
  pressButton('Delete');

  expect(listReachableHeadings()).toEqual(['Delete cue?']);
});

test('a tap outside closes only the top overlay', () => {
  pressButton('Delete');

  pressButton('Dismiss');

  expect(listReachableHeadings()).toEqual(['Edit cue']);
});
