import { CUE_TRIGGER_MODES } from '@/src/project/types';
import { createTestControl, createTestCue, createTestCueSend } from '@/test/factories';
import { createPerformFixture } from '@/test/performFixture';

import type { PerformState } from './types';

jest.useFakeTimers();

describe('in select mode', () => {
  test.each<[string, (state: PerformState) => void, string, string]>([
    ['a tap', (state) => state.selectCue('finale'), 'finale', 'C0 02'],
    ['Next', (state) => state.selectNextCue('touch'), 'finale', 'C0 02'],
    ['Previous', (state) => state.selectPreviousCue('touch'), 'intro', 'C0 00'],
  ])(
    '%s sends the cue that it makes current',
    async (_name, performAction, expectedCueId, expectedMessage) => {
      const { getState, takeMessages } = await createPerformFixture({
        deviceState: { currentCueId: 'verse' },
      });

      performAction(getState());

      expect(takeMessages()).toEqual([expectedMessage]);
      expect(getState()).toMatchObject({ currentCueId: expectedCueId, standbyCueId: null });
    },
  );

  test.each([
    ['selectNextCue', 'finale'],
    ['selectPreviousCue', 'intro'],
  ] as const)('%s on cue %s does nothing', async (actionName, currentCueId) => {
    const { getState, takeMessages } = await createPerformFixture({
      deviceState: { currentCueId },
    });

    getState()[actionName]('touch');

    expect(takeMessages()).toEqual([]);
    expect(getState().currentCueId).toBe(currentCueId);
  });

  test('a tap on a deleted cue does nothing', async () => {
    const { getState } = await createPerformFixture();

    getState().selectCue('deleted');

    expect(getState().currentCueId).toBe('intro');
  });

  test.each([
    ['touch', 80, 'finale'],
    ['pedal', 299, 'verse'],
    ['pedal', 300, 'finale'],
  ] as const)(
    'two %s presses of Next %i ms apart reach cue %s',
    async (source, intervalMs, expectedCueId) => {
      const { getState } = await createPerformFixture();

      getState().selectNextCue(source);
      jest.advanceTimersByTime(intervalMs);
      getState().selectNextCue(source);

      expect(getState().currentCueId).toBe(expectedCueId);
    },
  );

  test('a foot that lands on both pedals moves once', async () => {
    const { getState, takeMessages } = await createPerformFixture();

    getState().selectNextCue('pedal');
    getState().selectPreviousCue('pedal');

    expect(takeMessages()).toEqual(['C0 01']);
  });

  test('a pedal that repeats every 100 ms moves once', async () => {
    const { getState, takeMessages } = await createPerformFixture();

    for (let pressIndex = 0; pressIndex < 10; pressIndex += 1) {
      getState().selectNextCue('pedal');
      jest.advanceTimersByTime(100);
    }

    expect(takeMessages()).toEqual(['C0 01']);
  });
});

describe('in go mode', () => {
  const project = { cueTriggerMode: 'go' } as const;

  test('a project opens with its current cue on standby', async () => {
    const { getState } = await createPerformFixture({
      project,
      deviceState: { currentCueId: 'verse' },
    });

    expect(getState()).toMatchObject({ currentCueId: 'verse', standbyCueId: 'verse' });
  });

  test.each<[string, (state: PerformState) => void, string]>([
    ['a tap', (state) => state.selectCue('finale'), 'finale'],
    ['Previous', (state) => state.selectPreviousCue('touch'), 'intro'],
  ])('%s only moves the standby cue', async (_name, performAction, standbyCueId) => {
    const { getState, takeMessages } = await createPerformFixture({
      project,
      deviceState: { currentCueId: 'verse' },
    });

    performAction(getState());

    expect(takeMessages()).toEqual([]);
    expect(getState()).toMatchObject({ currentCueId: 'verse', standbyCueId });
  });

  test('GO sends the standby cue', async () => {
    const { getState, takeMessages } = await createPerformFixture({ project });
    getState().selectCue('finale');

    getState().selectNextCue('touch');

    expect(takeMessages()).toEqual(['C0 02']);
  });

  test('GO advances the current cue and the standby cue', async () => {
    const { getState } = await createPerformFixture({ project });
    getState().selectCue('verse');

    getState().selectNextCue('touch');

    expect(getState()).toMatchObject({ currentCueId: 'verse', standbyCueId: 'finale' });
  });

  test.each([
    [80, ['C0 00']],
    [300, ['C0 00', 'C0 01']],
  ])('two GO presses %i ms apart send %j', async (intervalMs, expectedMessages) => {
    const { getState, takeMessages } = await createPerformFixture({ project });

    getState().selectNextCue('touch');
    jest.advanceTimersByTime(intervalMs);
    getState().selectNextCue('touch');

    expect(takeMessages()).toEqual(expectedMessages);
  });

  test('GO after the last cue sends nothing', async () => {
    const { getState, takeMessages } = await createPerformFixture({
      project,
      deviceState: { currentCueId: 'finale' },
    });
    getState().selectNextCue('touch');
    jest.advanceTimersByTime(1000);

    getState().selectNextCue('touch');

    expect(takeMessages()).toEqual(['C0 02']);
  });

  test('Previous after the last cue puts that cue on standby', async () => {
    const { getState } = await createPerformFixture({
      project,
      deviceState: { currentCueId: 'finale' },
    });
    getState().selectNextCue('touch');

    getState().selectPreviousCue('touch');

    expect(getState().standbyCueId).toBe('finale');
  });

  test('moving the standby cue does not interrupt the current cue', async () => {
    const delayedSends = [{ ...createTestCueSend(), delayMs: 100 }];
    const { getState, takeMessages } = await createPerformFixture({
      project,
      cues: [createTestCue({ id: 'intro', delayedSends }), createTestCue({ id: 'verse' })],
      controls: [createTestControl({ id: 'button', cueId: 'intro' })],
    });
    getState().selectNextCue('touch');
    getState().pressControl('button');

    getState().selectCue('verse');
    jest.advanceTimersByTime(100);

    expect(takeMessages()).toEqual(['B0 14 7F', 'C0 00']);
  });

  test('a cue that is selected in edit mode goes on standby', async () => {
    const { getState } = await createPerformFixture({ project });
    getState().setEditing(true);

    getState().selectCue('finale');

    expect(getState().standbyCueId).toBe('finale');
  });
});

describe.each(CUE_TRIGGER_MODES)('with cueTriggerMode %s', (cueTriggerMode) => {
  test.each<[string, (state: PerformState) => void, string]>([
    ['a tap', (state) => state.selectCue('finale'), 'finale'],
    ['Next', (state) => state.selectNextCue('touch'), 'finale'],
    ['Previous', (state) => state.selectPreviousCue('touch'), 'intro'],
  ])(
    '%s in edit mode changes the current cue without sending it',
    async (_name, performAction, currentCueId) => {
      const { getState, takeMessages } = await createPerformFixture({
        project: { cueTriggerMode },
        deviceState: { currentCueId: 'verse' },
      });
      getState().setEditing(true);

      performAction(getState());
      getState().setEditing(false);

      expect(takeMessages()).toEqual([]);
      expect(getState()).toMatchObject({ currentCueId, hasUndeliveredCueSends: true });
    },
  );

  test.each(['selectNextCue', 'selectPreviousCue'] as const)(
    '%s does nothing in an empty setlist',
    async (actionName) => {
      const { getState } = await createPerformFixture({ project: { cueTriggerMode }, cues: [] });

      getState()[actionName]('touch');

      expect(getState()).toMatchObject({ currentCueId: null, standbyCueId: null });
    },
  );

  test('a pedal press after the project is closed sends nothing', async () => {
    const { getState, dispose, takeMessages } = await createPerformFixture({
      project: { cueTriggerMode },
    });
    dispose();

    getState().selectNextCue('pedal');

    expect(takeMessages()).toEqual([]);
  });
});
