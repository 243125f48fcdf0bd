import type { Control } from '@/src/project/types';
import { createTestControl } from '@/test/factories';
import { createPerformFixture, type PerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

const noteButton = createTestControl({
  id: 'pad',
  cueId: 'intro',
  msgType: 'note',
  number: 60,
  velocity: 100,
});

describe.each<[string, Partial<Control>, string[], string[]]>([
  ['Note button', {}, ['90 3C 64'], ['80 3C 00']],
  ['small CC button', { kind: 'smallButton', msgType: 'cc' }, ['B0 3C 64'], ['B0 3C 00']],
  ['CC button without sendOnRelease', { msgType: 'cc', sendOnRelease: false }, ['B0 3C 64'], []],
  ['CC toggle', { kind: 'toggle', msgType: 'cc' }, ['B0 3C 7F'], []],
  ['Note toggle', { kind: 'toggle' }, ['90 3C 64'], []],
  ['fader that does not move', { kind: 'fader' }, [], []],
])('a %s', (_name, fields, expectedPressMessages, expectedReleaseMessages) => {
  const controls = [{ ...noteButton, ...fields }];

  test(`sends [${expectedPressMessages}] when pressed`, async () => {
    const { getState, takeMessages } = await createPerformFixture({ controls });

    getState().pressControl('pad');

    expect(takeMessages()).toEqual(expectedPressMessages);
  });

  test(`sends [${expectedReleaseMessages}] when released`, async () => {
    const { getState, takeMessages } = await holdControl(controls);

    getState().releaseControl('pad');

    expect(takeMessages()).toEqual(expectedReleaseMessages);
  });

  test('is shown as pressed while held', async () => {
    const { getControlState } = await holdControl(controls);

    expect(getControlState('pad').isPressed).toBe(true);
  });
});

/** Returns a fixture in which control `pad` is held, with its press message already taken. */
async function holdControl(controls: Control[]): Promise<PerformFixture> {
  const fixture = await createPerformFixture({ controls });
  fixture.getState().pressControl('pad');
  fixture.takeMessages();
  return fixture;
}

test.each([
  ['cc', 'B0 3C 00'],
  ['note', '80 3C 00'],
] as const)(
  'the second tap on a %s toggle unlatches it with %s',
  async (msgType, expectedMessage) => {
    const { getState, getControlState, takeMessages } = await holdControl([
      { ...noteButton, kind: 'toggle', msgType },
    ]);
    getState().releaseControl('pad');

    getState().pressControl('pad');

    expect(takeMessages()).toEqual([expectedMessage]);
    expect(getControlState('pad').latched).toBe(false);
  },
);

test('a second press of a held control sends nothing', async () => {
  const { getState, takeMessages } = await holdControl([noteButton]);

  getState().pressControl('pad');

  expect(takeMessages()).toEqual([]);
});

test('held controls are released independently', async () => {
  const { getState, takeMessages } = await holdControl([
    noteButton,
    { ...noteButton, id: 'other', number: 61 },
  ]);

  getState().pressControl('other');
  getState().releaseControl('pad');

  expect(takeMessages()).toEqual(['90 3D 64', '80 3C 00']);
});

describe.each<[string, (fixture: PerformFixture) => void]>([
  ['a cue change', ({ getState }) => getState().selectNextCue('touch')],
  ['entering edit mode', ({ getState }) => getState().setEditing(true)],
  ['leaving the screen', ({ getState }) => getState().releaseHeldControls()],
  ['leaving the foreground', ({ setAppActive }) => setAppActive(false)],
  [
    'a manual disconnect',
    ({ connection }) => connection.connectionStore.getState().disconnectEndpoint(),
  ],
  ['closing the project', ({ dispose }) => dispose()],
  ['deleting the button', ({ editContent }) => editContent({ controls: [] })],
  [
    'remapping the button',
    ({ editContent }) => editContent({ controls: [{ ...noteButton, number: 72 }] }),
  ],
])('%s', (_name, interruptPress) => {
  test('releases a held button before any other message', async () => {
    const fixture = await holdControl([noteButton]);

    interruptPress(fixture);

    expect(fixture.takeMessages()[0]).toBe('80 3C 00');
    expect(fixture.getControlState('pad').isPressed).toBe(false);
  });

  test('leaves nothing to send when the finger lifts', async () => {
    const fixture = await holdControl([noteButton]);
    const { messageLogStore } = fixture.connection;
    interruptPress(fixture);
    messageLogStore.getState().clearEntries();

    fixture.getState().releaseControl('pad');

    expect(messageLogStore.getState().entries).toEqual([]);
  });
});

test('a shared button stays held across a cue change', async () => {
  const { getState, takeMessages } = await holdControl([{ ...noteButton, cueId: null }]);

  getState().selectNextCue('touch');
  getState().releaseControl('pad');

  expect(takeMessages()).toEqual(['C0 01', '80 3C 00']);
});

test('tapping the current cue again keeps its button held', async () => {
  const { getState, takeMessages } = await holdControl([noteButton]);

  getState().selectCue('intro');

  expect(takeMessages()).toEqual(['C0 00']);
});

test('a finger that is still down does not activate the control of the next cue', async () => {
  const nextButton = { ...noteButton, id: 'next', cueId: 'verse', number: 61 };
  const { getState, takeMessages } = await holdControl([noteButton, nextButton]);

  getState().selectNextCue('touch');
  getState().releaseControl('next');

  expect(takeMessages()).toEqual(['80 3C 00', 'C0 01']);
});

test.each<[string, (fixture: PerformFixture) => void]>([
  ['after its cue has left the screen', ({ getState }) => getState().selectCue('verse')],
  ['in edit mode', ({ getState }) => getState().setEditing(true)],
  ['after the project is closed', ({ dispose }) => dispose()],
])('a button sends nothing %s', async (_name, disableButton) => {
  const fixture = await createPerformFixture({ controls: [noteButton] });
  disableButton(fixture);
  fixture.takeMessages();

  fixture.getState().pressControl('pad');

  expect(fixture.takeMessages()).toEqual([]);
});
