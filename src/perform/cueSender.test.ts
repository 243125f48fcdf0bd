import { splitCueSends } from '@/src/project/cueSends';
import type { Cue, CueSend, DelayedSend } from '@/src/project/types';
import { createTestCue, createTestCueSend } from '@/test/factories';
import { createPerformFixture, type PerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

const PROGRAM = createSend(0, { number: 11 });
const DELAYED_CC = createSend(100, { type: 'cc', number: 69, value: 2 });
const NOTE = createSend(0, { type: 'note', number: 60, value: 100 });

function createSend(delayMs: number, fields: Partial<CueSend>): DelayedSend {
  return { ...createTestCueSend(fields), delayMs };
}

/** Returns cue `song`, which has `sends`, followed by cue `silent`, which has none. */
function createCues(sends: DelayedSend[], title = 'Song'): Cue[] {
  return [
    createTestCue({ id: 'song', title, ...splitCueSends(sends) }),
    createTestCue({ id: 'silent' }),
  ];
}

async function selectSong(sends: DelayedSend[]): Promise<PerformFixture> {
  const fixture = await createPerformFixture({ cues: createCues(sends) });
  fixture.getState().selectCue('song');
  return fixture;
}

test.each<[Partial<CueSend>, string[]]>([
  [{ number: 5 }, ['C0 05']],
  [{ number: 11, bankLsb: 2 }, ['B0 20 02', 'C0 0B']],
  [{ channel: 16, number: 127, bankMsb: 0, bankLsb: 0 }, ['BF 00 00', 'BF 20 00', 'CF 7F']],
  [{ type: 'cc', number: 69, value: 0, bankMsb: 1 }, ['B0 45 00']],
])('a cue with %j sends %j at once', async (fields, expectedMessages) => {
  const { takeMessages } = await selectSong([createSend(0, fields)]);

  expect(takeMessages()).toEqual(expectedMessages);
});

test.each([
  [99, ['C0 0B']],
  [100, ['C0 0B', 'B0 45 02', 'C0 01']],
  [149, ['C0 0B', 'B0 45 02', 'C0 01']],
  [150, ['C0 0B', 'B0 45 02', 'C0 01', 'C0 02']],
])(
  'each delay counts from the previous send: %i ms give %j',
  async (elapsedMs, expectedMessages) => {
    const { takeMessages } = await selectSong([
      PROGRAM,
      DELAYED_CC,
      createSend(0, { number: 1 }),
      createSend(50, { number: 2 }),
    ]);

    jest.advanceTimersByTime(elapsedMs);

    expect(takeMessages()).toEqual(expectedMessages);
  },
);

test.each([
  [99, ['90 3C 64']],
  [100, ['90 3C 64', '80 3C 00']],
])(
  '%i ms after its selection, a cue with a note has sent %j',
  async (elapsedMs, expectedMessages) => {
    const { takeMessages } = await selectSong([NOTE]);

    jest.advanceTimersByTime(elapsedMs);

    expect(takeMessages()).toEqual(expectedMessages);
  },
);

test('tapping the current cue again restarts its sends', async () => {
  const { getState, takeMessages } = await selectSong([PROGRAM, DELAYED_CC]);
  jest.advanceTimersByTime(50);

  getState().selectCue('song');
  jest.advanceTimersByTime(1000);

  expect(takeMessages()).toEqual(['C0 0B', 'C0 0B', 'B0 45 02']);
});

test.each<[string, (fixture: PerformFixture) => void]>([
  ['selecting another cue', ({ getState }) => getState().selectCue('silent')],
  ['entering edit mode', ({ getState }) => getState().setEditing(true)],
  ['leaving the foreground', ({ setAppActive }) => setAppActive(false)],
  ['deleting the cue', ({ editContent }) => editContent({ cues: [] })],
  ['closing the project', ({ dispose }) => dispose()],
])('%s cancels the delayed sends but not a Note Off', async (_name, interruptCue) => {
  const fixture = await selectSong([NOTE, DELAYED_CC]);

  interruptCue(fixture);
  jest.advanceTimersByTime(1000);

  expect(fixture.takeMessages()).toEqual(['90 3C 64', '80 3C 00']);
});

test('a delayed send whose timer was paused for a minute is dropped', async () => {
  const { getState, takeMessages } = await selectSong([DELAYED_CC, PROGRAM]);
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 60_000);

  jest.advanceTimersByTime(100);
  clockSpy.mockRestore();

  expect(takeMessages()).toEqual([]);
  expect(getState().hasUndeliveredCueSends).toBe(true);
});

test('the rest of a cue whose start was not sent does not follow a reconnect', async () => {
  const { getState, transport, restoreLink, takeMessages } = await createPerformFixture({
    cues: createCues([PROGRAM, DELAYED_CC]),
  });
  transport.dropConnection();
  getState().selectCue('song');

  await restoreLink();
  jest.advanceTimersByTime(100);

  expect(takeMessages()).toEqual([]);
});

test('every message of a cue is logged as not sent while the link is down', async () => {
  const { getState, transport, connection } = await createPerformFixture({
    cues: createCues([PROGRAM, DELAYED_CC]),
  });
  transport.dropConnection();

  getState().selectCue('song');
  jest.advanceTimersByTime(100);

  const { entries } = connection.messageLogStore.getState();
  expect(entries.map(({ status }) => status)).toEqual(['notSent', 'notSent']);
});

describe('hasUndeliveredCueSends', () => {
  test.each([
    [true, [PROGRAM]],
    [false, []],
  ])('is %s after opening on a cue with sends %j', async (isExpected, sends) => {
    const { getState } = await createPerformFixture({ cues: createCues(sends) });

    expect(getState().hasUndeliveredCueSends).toBe(isExpected);
  });

  test('is false while sends are only waiting for their delay', async () => {
    const { getState } = await selectSong([PROGRAM, DELAYED_CC]);

    expect(getState().hasUndeliveredCueSends).toBe(false);
  });

  test('is true once a delayed send was not sent', async () => {
    const { getState, transport } = await selectSong([PROGRAM, DELAYED_CC]);
    transport.dropConnection();

    jest.advanceTimersByTime(100);

    expect(getState().hasUndeliveredCueSends).toBe(true);
  });

  test('is true once a send was not confirmed', async () => {
    const { getState, transport } = await createPerformFixture();
    transport.stallConnection();
    getState().selectNextCue('touch');

    transport.dropConnection();

    expect(getState().hasUndeliveredCueSends).toBe(true);
  });

  test.each<[string, (fixture: PerformFixture) => void]>([
    ['leaving the foreground', ({ setAppActive }) => setAppActive(false)],
    [
      'a manual disconnect',
      ({ connection }) => connection.connectionStore.getState().disconnectEndpoint(),
    ],
    ['Panic', ({ getState }) => getState().sendPanic()],
  ])('is true once %s has cancelled a delayed send', async (_name, interruptCue) => {
    const fixture = await selectSong([PROGRAM, DELAYED_CC]);

    interruptCue(fixture);

    expect(fixture.getState().hasUndeliveredCueSends).toBe(true);
  });

  test('stays false when the app leaves the foreground after the last send', async () => {
    const { getState, setAppActive } = await selectSong([PROGRAM, DELAYED_CC]);
    jest.advanceTimersByTime(100);

    setAppActive(false);

    expect(getState().hasUndeliveredCueSends).toBe(false);
  });

  test.each([
    [true, 'sends', createCues([{ ...PROGRAM, number: 12 }])],
    [false, 'title', createCues([{ ...PROGRAM }], 'Renamed')],
  ])('is %s after an edit of the %s of a delivered cue', async (isExpected, _field, cues) => {
    const { getState, editContent } = await selectSong([PROGRAM]);

    editContent({ cues });

    expect(getState().hasUndeliveredCueSends).toBe(isExpected);
  });
});

test('sendCurrentCue delivers a cue that was selected while the link was down', async () => {
  const { getState, transport, restoreLink, takeMessages } = await createPerformFixture();
  transport.dropConnection();
  getState().selectCue('verse');
  await restoreLink();

  getState().sendCurrentCue();

  expect(takeMessages()).toEqual(['C0 01']);
  expect(getState().hasUndeliveredCueSends).toBe(false);
});

test('sendCurrentCue sends nothing in edit mode', async () => {
  const { getState, takeMessages } = await createPerformFixture();
  getState().setEditing(true);

  getState().sendCurrentCue();

  expect(takeMessages()).toEqual([]);
});

test('testCueSends sends its list in edit mode', async () => {
  const { getState, takeMessages } = await createPerformFixture();
  getState().setEditing(true);

  const isSent = getState().testCueSends([DELAYED_CC, NOTE]);
  jest.advanceTimersByTime(200);

  expect(isSent).toBe(true);
  expect(takeMessages()).toEqual(['B0 45 02', '90 3C 64', '80 3C 00']);
});

test.each([PROGRAM, DELAYED_CC])(
  'testCueSends returns false without a link for a delay of $delayMs ms',
  async (send) => {
    const { getState, transport } = await createPerformFixture();
    transport.dropConnection();

    expect(getState().testCueSends([send])).toBe(false);
  },
);

test('leaving edit mode cancels the rest of a test', async () => {
  const { getState, takeMessages } = await createPerformFixture();
  getState().setEditing(true);
  getState().testCueSends([DELAYED_CC]);

  getState().setEditing(false);
  jest.advanceTimersByTime(100);

  expect(takeMessages()).toEqual([]);
});
