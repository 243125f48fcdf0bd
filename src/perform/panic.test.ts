import { createTestControl, createTestCue, createTestCueSend } from '@/test/factories';
import { createPerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

const CHANNEL_1_RESET = ['B0 40 00', 'B0 7B 00'];
const noteToggle = createTestControl({ id: 'note', kind: 'toggle', msgType: 'note', number: 60 });

test.each(['button', 'toggle', 'fader'] as const)(
  'Panic turns off the note of a %s before it resets the channel',
  async (kind) => {
    const { getState, getControlState, takeMessages } = await createPerformFixture({
      controls: [{ ...noteToggle, kind }],
    });
    getState().pressControl('note');
    getState().moveFader('note', 1);

    getState().sendPanic();

    expect(takeMessages()).toEqual(['90 3C 7F', '80 3C 00', ...CHANNEL_1_RESET]);
    expect(getControlState('note')).toMatchObject({ value: 0, latched: false, isPressed: false });
  },
);

test('Panic turns off the note of a cue once', async () => {
  const cues = [
    createTestCue({ programSend: createTestCueSend({ type: 'note', number: 60, value: 1 }) }),
  ];
  const { getState, takeMessages } = await createPerformFixture({ cues });
  getState().sendCurrentCue();

  getState().sendPanic();
  jest.advanceTimersByTime(100);

  expect(takeMessages()).toEqual(['90 3C 01', '80 3C 00', ...CHANNEL_1_RESET]);
});

test('Panic turns off a Note toggle that was latched before a restart', async () => {
  const { getState, takeMessages } = await createPerformFixture({
    controls: [noteToggle],
    deviceState: { controlStates: new Map([['note', { value: 0, latched: true }]]) },
  });

  getState().sendPanic();

  expect(takeMessages()).toEqual(['80 3C 00', ...CHANNEL_1_RESET]);
});

test('Panic resets the channels of all cues and their controls', async () => {
  const { getState, takeMessages } = await createPerformFixture({
    cues: [
      createTestCue({ programSend: createTestCueSend({ channel: 2 }) }),
      createTestCue({
        id: 'verse',
        delayedSends: [{ ...createTestCueSend({ channel: 3 }), delayMs: 50 }],
      }),
    ],
    controls: [
      createTestControl({ cueId: 'verse', channel: 16 }),
      createTestControl({ channel: 2 }),
    ],
  });

  getState().sendPanic();

  expect(takeMessages()).toEqual([
    'B1 40 00',
    'B1 7B 00',
    'B2 40 00',
    'B2 7B 00',
    'BF 40 00',
    'BF 7B 00',
  ]);
});

test('Panic resets the default channel of an empty project', async () => {
  const { getState, takeMessages } = await createPerformFixture({
    cues: [],
    project: { defaultChannel: 5 },
  });

  getState().sendPanic();

  expect(takeMessages()).toEqual(['B4 40 00', 'B4 7B 00']);
});

test('Panic cancels delayed sends', async () => {
  const cues = [createTestCue({ delayedSends: [{ ...createTestCueSend(), delayMs: 500 }] })];
  const { getState, takeMessages } = await createPerformFixture({ cues });
  getState().sendCurrentCue();

  getState().sendPanic();
  jest.advanceTimersByTime(500);

  expect(takeMessages()).toEqual(CHANNEL_1_RESET);
});

test('the trailing value of a Note fader does not turn its note on after Panic', async () => {
  const { getState, takeMessages } = await createPerformFixture({
    controls: [{ ...noteToggle, kind: 'fader' }],
  });
  getState().pressControl('note');
  getState().moveFader('note', 0.5);
  getState().moveFader('note', 1);

  getState().sendPanic();
  jest.advanceTimersByTime(10);

  expect(takeMessages().slice(-3)).toEqual(['80 3C 00', ...CHANNEL_1_RESET]);
});

test.each([
  [20, true],
  [64, false],
])('after Panic, a toggle on CC %i has latched = %s', async (number, expectedLatched) => {
  const controls = [createTestControl({ id: 'toggle', kind: 'toggle', number })];
  const { getState, getControlState } = await createPerformFixture({ controls });
  getState().pressControl('toggle');

  getState().sendPanic();

  expect(getControlState('toggle').latched).toBe(expectedLatched);
});

test('sendPanic returns false while the link is down', async () => {
  const { getState, transport } = await createPerformFixture();
  transport.dropConnection();

  expect(getState().sendPanic()).toBe(false);
});

test('only the Note Offs of a Panic without a link are sent after a reconnect', async () => {
  const { getState, transport, restoreLink, takeMessages } = await createPerformFixture({
    controls: [noteToggle],
  });
  getState().pressControl('note');
  transport.dropConnection();
  getState().sendPanic();

  await restoreLink();

  expect(takeMessages()).toEqual(['90 3C 7F', '80 3C 00']);
});
