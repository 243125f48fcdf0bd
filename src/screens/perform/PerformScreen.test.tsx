import { useKeepAwake } from 'expo-keep-awake';
import { useKeyEventListener } from 'expo-key-event';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from '@/test/factories';
import { touchControl } from '@/test/gestures';
import { inspectControl } from '@/test/layoutEditorScreen';
import { advanceTime, renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

const noteButton = createTestControl({ label: 'Hit', msgType: 'note', number: 60 });
const fader = createTestControl({ kind: 'fader', label: 'Piano', number: 21, col: 1 });
const cues = [
  createTestCue({ title: 'Opener', programSend: createTestCueSend({ number: 1 }) }),
  createTestCue({
    title: 'Ballad',
    tempo: 72,
    key: 'Bb major',
    notes: 'Piano alone.',
    programSend: createTestCueSend({ number: 2 }),
  }),
  createTestCue({ title: 'Finale' }),
];

async function renderShow({ content = {}, ...options } = {}) {
  const show = createTestProject({ cues, controls: [noteButton, fader], ...content });
  const app = await renderApp({
    url: `/project/${show.project.id}`,
    projects: [show],
    isPaired: true,
    ...options,
  });
  return { ...app, transport: app.services.transports.wifiBridge };
}

function pressKey(event) {
  const [listener] = useKeyEventListener.mock.lastCall;
  act(() => listener(event));
}

/** Sends what a double tap sends under VoiceOver or TalkBack. */
function activateWithScreenReader(name) {
  const eventName = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
  fireEvent(screen.getByRole('button', { name }), eventName);
}

async function dragFaderUp(control, distance) {
  const events = [{ translationY: 0 }, { translationY: 0 }, { translationY: -distance }];
  act(() => fireGestureHandler(getByGestureTestId(control.id), events));
  await advanceTime(100);
}

describe('cues', () => {
  test('opening a show sends nothing', async () => {
    const { transport } = await renderShow();

    expect(transport.sentMessages).toEqual([]);
  });

  test('tapping a cue sends its program', async () => {
    const { transport } = await renderShow();

    await pressButton(/^Cue 2: Ballad/);

    expect(transport.sentMessages).toEqual([[0xc0, 2]]);
  });

  test('the current row shows its tempo and key', async () => {
    await renderShow();

    await pressButton('Next cue: Ballad');

    expect(screen.getByLabelText('Cue 2: Ballad, 72 BPM · B♭ major, Current')).toBeOnTheScreen();
  });

  test('Next is disabled on the last cue', async () => {
    await renderShow();

    await pressButton(/^Cue 3: Finale/);

    expect(screen.getByRole('button', { name: 'Next cue: End of setlist' })).toBeDisabled();
  });

  test('a screen reader reads the title, details and notes in the header', async () => {
    await renderShow();

    await pressButton('Next cue: Ballad');

    expect(screen.getByRole('button', { name: '2 Ballad' })).toHaveAccessibleName(
      /72 BPM.*B♭ major.*Piano alone/,
    );
  });

  test('Next says so when the show has no cues', async () => {
    await renderShow({ content: { cues: [], controls: [] } });

    expect(screen.getByRole('button', { name: 'Next cue: No cues' })).toBeDisabled();
  });

  test('a show with only controls offers to add a cue', async () => {
    await renderShow({ content: { cues: [] }, size: 'phone' });

    await pressButton('Add a cue');

    expect(screen.getByRole('heading', { name: 'New cue' })).toBeOnTheScreen();
  });

  test('a collapsed sidebar has no rows that could take the focus', async () => {
    await renderShow();

    await pressButton('Hide setlist');
    await advanceTime(220);

    expect(screen.queryByLabelText(/^Cue 1:/, { includeHiddenElements: true })).toBeNull();
  });

  test('Send delivers the cue that was restored', async () => {
    const { transport } = await renderShow();

    await pressButton('Send');

    expect(transport.sentMessages).toEqual([[0xc0, 1]]);
  });

  test('Send disappears once the cue is delivered', async () => {
    await renderShow();

    await pressButton('Send');

    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('the current cue is restored after a restart', async () => {
    const { restartApp } = await renderShow();
    await pressButton('Next cue: Ballad');

    await restartApp();

    expect(screen.getByText('Cue 2 of 3')).toBeOnTheScreen();
  });

  test('on a phone, choosing a cue closes the setlist sheet', async () => {
    await renderShow({ size: 'phone' });
    await pressButton('Show setlist');

    await pressButton(/^Cue 2: Ballad/);

    expect(screen.getByRole('button', { name: 'Next cue: Finale' })).toBeOnTheScreen();
  });

  test('search lists only the cues that match', async () => {
    await renderShow();
    await pressButton('Search setlist');

    fireEvent.changeText(screen.getByLabelText('Search titles and notes'), 'piano');
    await advanceTime(0);

    expect(screen.getByRole('button', { name: /^Cue \d/ })).toHaveTextContent(/Ballad/);
  });

  test('two GO presses 80 ms apart advance once', async () => {
    const { transport } = await renderShow({ content: { project: { cueTriggerMode: 'go' } } });

    await pressButton('GO: Opener');
    await advanceTime(80);
    await pressButton('GO: Ballad');

    expect(transport.sentMessages).toEqual([[0xc0, 1]]);
  });
});

describe('controls', () => {
  test('a screen reader can raise a fader', async () => {
    const { transport } = await renderShow();

    fireEvent(screen.getByRole('adjustable', { name: 'Piano' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(transport.sentMessages).toEqual([[0xb0, 21, 8]]);
  });

  test('a screen reader can play a button', async () => {
    const { transport } = await renderShow();

    activateWithScreenReader('Hit');

    expect(transport.sentMessages).toEqual([
      [0x90, 60, 127],
      [0x80, 60, 0],
    ]);
  });

  test('a drag that was ignored does not make the next one jump', async () => {
    const balladFader = { ...fader, cueId: cues[1].id };
    const { transport } = await renderShow({ content: { controls: [balladFader] } });
    await dragFaderUp(balladFader, 100);
    await pressButton('Next cue: Ballad');

    await dragFaderUp(balladFader, 5);

    expect(transport.sentMessages.at(-1)).toEqual([0xb0, 21, 5]);
  });

  test('a control that is pressed without a connection is marked as not sent', async () => {
    await renderShow({ isPaired: false });

    touchControl(noteButton);

    expect(screen.getByRole('button', { name: 'Hit, not sent' })).toBeOnTheScreen();
  });

  test.each([['Edit'], ['Back'], [/^Connection:/]])(
    'pressing %s releases a held note',
    async (buttonName) => {
      const { transport } = await renderShow();
      touchControl(noteButton);

      await pressButton(buttonName);

      expect(transport.sentMessages).toEqual([
        [0x90, 60, 127],
        [0x80, 60, 0],
      ]);
    },
  );
});

describe('stage', () => {
  test('the screen stays awake', async () => {
    useKeepAwake.mockClear();

    await renderShow();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test.each([
    ['stage', 'dark'],
    ['system', 'unspecified'],
  ])('the %s theme sets the native colour scheme to %s', async (theme, expectedScheme) => {
    const { services } = await renderShow({ settings: { theme } });

    expect(services.setNativeColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  test.each(['Edit', 'Back'])('locking hides %s', async (buttonName) => {
    await renderShow();

    await pressButton('Lock the stage');

    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
  });

  test('a screen reader can unlock the stage', async () => {
    await renderShow();
    await pressButton('Lock the stage');

    activateWithScreenReader('Locked. Press and hold to unlock');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('Panic works while the stage is locked', async () => {
    const { transport } = await renderShow();
    await pressButton('Lock the stage');

    await pressButton('Panic');

    expect(transport.sentMessages).toEqual([
      [0xb0, 64, 0],
      [0xb0, 123, 0],
    ]);
  });

  test.each(['ArrowRight', 'ArrowDown', 'PageDown'])('%s acts as Next', async (key) => {
    await renderShow();

    pressKey({ key, repeat: false });

    expect(screen.getByText('Cue 2 of 3')).toBeOnTheScreen();
  });

  test.each(['ArrowLeft', 'ArrowUp', 'PageUp'])('%s acts as Previous', async (key) => {
    await renderShow();
    await pressButton(/^Cue 3: Finale/);

    pressKey({ key, repeat: false });

    expect(screen.getByText('Cue 2 of 3')).toBeOnTheScreen();
  });

  test('a key that repeats while it is held does nothing', async () => {
    await renderShow();

    pressKey({ key: 'PageDown', repeat: true });

    expect(screen.getByText('Cue 1 of 3')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Android’s back button', () => {
    async function pressBackButton() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime(0);
    }

    test('closes the show', async () => {
      await renderShow();

      await pressBackButton();

      expect(screen.queryByRole('button', { name: 'Panic' })).toBeNull();
    });

    test('closes the inspector before edit mode, also after a visit to the cue library', async () => {
      await renderShow();
      await pressButton('Edit');
      await inspectControl('Hit');
      await pressButton('Cue library');
      await pressBackButton();

      await pressBackButton();

      expect(screen.getByText('Editing layout')).toBeOnTheScreen();
    });

    test.each([
      ['does nothing while the stage is locked', ['Lock the stage']],
      ['closes a sheet while the stage is locked', ['Lock the stage', 'Search setlist']],
      ['leaves edit mode', ['Edit']],
    ])('%s', async (_description, buttonNames) => {
      await renderShow();
      for (const buttonName of buttonNames) await pressButton(buttonName);

      await pressBackButton();

      expect(screen.getByRole('button', { name: 'Panic' })).toBeOnTheScreen();
    });
  });
}
