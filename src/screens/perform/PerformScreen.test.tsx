import { useKeepAwake } from 'expo-keep-awake';
import { useKeyEventListener } from 'expo-key-event';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from '@/test/factories';
import { touchControl } from '@/test/gestures';
import { advanceTime, renderApp } from '@/test/renderApp';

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

async function renderShow({ project = {}, ...options } = {}) {
  const show = createTestProject({ project, cues, controls: [noteButton, fader] });
  const app = await renderApp({
    url: `/project/${show.project.id}`,
    projects: [show],
    isPaired: true,
    ...options,
  });
  return { ...app, transport: app.services.transports.wifiBridge };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

function pressKey(event) {
  const [listener] = useKeyEventListener.mock.lastCall;
  act(() => listener(event));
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
    const { transport } = await renderShow({ project: { cueTriggerMode: 'go' } });

    await pressButton('GO: Opener');
    await advanceTime(80);
    await pressButton('GO: Ballad');

    expect(transport.sentMessages).toEqual([[0xc0, 1]]);
  });
});

describe('controls', () => {
  test('a screen reader can raise a fader', async () => {
    const { transport } = await renderShow();

    fireEvent(screen.getByRole('slider', { name: 'Piano' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(transport.sentMessages).toEqual([[0xb0, 21, 8]]);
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

  test.each(['Edit', 'Back'])('locking hides %s', async (buttonName) => {
    await renderShow();

    await pressButton('Lock the stage');

    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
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
