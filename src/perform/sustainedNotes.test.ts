import type { Control } from '@/src/project/types';
import { createTestControl } from '@/test/factories';
import { createPerformFixture, type PerformFixture, THREE_CUES } from '@/test/performFixture';

jest.useFakeTimers();

const noteToggle = createTestControl({
  id: 'drone',
  cueId: 'intro',
  kind: 'toggle',
  msgType: 'note',
  number: 60,
});
const noteFader: Control = { ...noteToggle, kind: 'fader' };
const ccToggle: Control = { ...noteToggle, msgType: 'cc' };

/** Latches toggle `drone`, or moves fader `drone` to its maximum. */
function turnOnControl({ getState, takeMessages }: PerformFixture): void {
  getState().pressControl('drone');
  getState().moveFader('drone', 1);
  getState().releaseControl('drone');
  jest.advanceTimersByTime(10);
  takeMessages();
}

async function createFixtureWithControlOn(control: Control): Promise<PerformFixture> {
  const fixture = await createPerformFixture({ controls: [control] });
  turnOnControl(fixture);
  return fixture;
}

test.each<[string, (fixture: PerformFixture) => void, string[]]>([
  ['the cue changes', ({ getState }) => getState().selectNextCue('touch'), ['80 3C 00', 'C0 01']],
  [
    'its cue is deleted',
    ({ editContent }) => editContent({ cues: THREE_CUES.slice(1), controls: [] }),
    ['80 3C 00'],
  ],
  [
    'useSharedLayout hides it',
    ({ editContent }) =>
      editContent({ cues: THREE_CUES.map((cue) => ({ ...cue, useSharedLayout: true })) }),
    ['80 3C 00'],
  ],
  [
    'it moves to another cue',
    ({ editContent }) => editContent({ controls: [{ ...noteToggle, cueId: 'verse' }] }),
    ['80 3C 00'],
  ],
  ['the project is closed', ({ dispose }) => dispose(), ['80 3C 00']],
])('a latched Note toggle is released when %s', async (_name, hideToggle, expectedMessages) => {
  const fixture = await createFixtureWithControlOn(noteToggle);

  hideToggle(fixture);

  expect(fixture.takeMessages()).toEqual(expectedMessages);
  expect(fixture.savedDeviceState.controlStates.get('drone')?.latched).toBe(false);
});

test('a latched Note toggle is released when the cue changes in edit mode', async () => {
  const { getState, takeMessages } = await createFixtureWithControlOn(noteToggle);
  getState().setEditing(true);

  getState().selectCue('verse');

  expect(takeMessages()).toEqual(['80 3C 00']);
});

test.each<[string, (fixture: PerformFixture) => void]>([
  ['entering edit mode', ({ getState }) => getState().setEditing(true)],
  ['leaving the foreground', ({ setAppActive }) => setAppActive(false)],
  [
    'an edit that keeps its address',
    ({ editContent }) => editContent({ controls: [{ ...noteToggle, label: 'Pad', col: 2 }] }),
  ],
])('a latched Note toggle keeps sounding after %s', async (_name, performAction) => {
  const fixture = await createFixtureWithControlOn(noteToggle);

  performAction(fixture);

  expect(fixture.takeMessages()).toEqual([]);
  expect(fixture.getControlState('drone').latched).toBe(true);
});

test.each<[string, Control, object]>([
  ['shared Note toggle', { ...noteToggle, cueId: null }, { latched: true }],
  ['CC toggle', ccToggle, { latched: true }],
  ['CC fader', { ...noteFader, msgType: 'cc' }, { value: 127 }],
  ['Note fader', noteFader, { value: 127 }],
])(
  'a %s keeps its state across cue changes without sending',
  async (_name, control, expectedState) => {
    const { getState, getControlState, takeMessages } = await createFixtureWithControlOn(control);

    getState().selectNextCue('touch');
    getState().selectPreviousCue('touch');

    expect(takeMessages()).toEqual(['C0 01', 'C0 00']);
    expect(getControlState('drone')).toMatchObject(expectedState);
  },
);

test('a Note toggle latched before a restart gets its missed Note Off after a reconnect', async () => {
  const { getState, transport, restoreLink, takeMessages } = await createPerformFixture({
    controls: [noteToggle],
    deviceState: { controlStates: new Map([['drone', { value: 0, latched: true }]]) },
  });
  transport.dropConnection();
  getState().pressControl('drone');

  await restoreLink();

  expect(takeMessages()).toEqual(['80 3C 00']);
});

test('closing the project leaves a Note fader at its level', async () => {
  const { dispose, savedDeviceState, takeMessages } = await createFixtureWithControlOn(noteFader);

  dispose();

  expect(takeMessages()).toEqual([]);
  expect(savedDeviceState.controlStates.get('drone')?.value).toBe(127);
});

describe.each([
  ['latched Note toggle', noteToggle],
  ['sounding Note fader', noteFader],
])('a %s', (_name, control) => {
  test.each<Partial<Control>>([{ number: 61 }, { channel: 2 }, { msgType: 'cc' }])(
    'releases its old note when it is remapped with %j',
    async (fields) => {
      const { editContent, getControlState, takeMessages } =
        await createFixtureWithControlOn(control);

      editContent({ controls: [{ ...control, ...fields }] });

      expect(takeMessages()).toEqual(['80 3C 00']);
      expect(getControlState('drone')).toMatchObject({ value: 0, latched: false });
    },
  );

  test('releases its note when it is deleted', async () => {
    const { editContent, takeMessages } = await createFixtureWithControlOn(control);

    editContent({ controls: [] });

    expect(takeMessages()).toEqual(['80 3C 00']);
  });

  test('is off after its deletion is undone', async () => {
    const { editContent, projectStore, getControlState } =
      await createFixtureWithControlOn(control);
    editContent({ controls: [] });

    projectStore.getState().undoEdit();

    expect(getControlState('drone')).toMatchObject({ value: 0, latched: false });
  });

  test('releases its note when undo restores an older mapping', async () => {
    const fixture = await createPerformFixture({ controls: [control] });
    fixture.editContent({ controls: [{ ...control, number: 61 }] });
    turnOnControl(fixture);

    fixture.projectStore.getState().undoEdit();

    expect(fixture.takeMessages()).toEqual(['80 3D 00']);
  });
});

test('deleting a sounding Note fader of another cue releases its note', async () => {
  const { getState, editContent, takeMessages } = await createFixtureWithControlOn(noteFader);
  getState().selectCue('verse');

  editContent({ controls: [] });

  expect(takeMessages()).toEqual(['C0 01', '80 3C 00']);
});

test('deleting a latched CC toggle sends nothing', async () => {
  const { editContent, takeMessages } = await createFixtureWithControlOn(ccToggle);

  editContent({ controls: [] });

  expect(takeMessages()).toEqual([]);
});

test('a latched CC toggle that becomes a Note toggle is unlatched without a message', async () => {
  const { editContent, getControlState, takeMessages } = await createFixtureWithControlOn(ccToggle);

  editContent({ controls: [noteToggle] });

  expect(takeMessages()).toEqual([]);
  expect(getControlState('drone').latched).toBe(false);
});
