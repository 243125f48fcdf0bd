import type { DeviceState } from '@/src/project/types';
import { createTestControl } from '@/test/factories';
import { createPerformFixture, THREE_CUES } from '@/test/performFixture';

import type { PerformState } from './types';

jest.useFakeTimers();

const controls = [
  createTestControl({ id: 'fader', kind: 'fader', number: 7 }),
  createTestControl({ id: 'toggle', kind: 'toggle', number: 21 }),
  createTestControl({ id: 'button', cueId: 'intro', number: 22 }),
];
const deviceState: DeviceState = {
  currentCueId: 'verse',
  controlStates: new Map([
    ['fader', { value: 90, latched: false }],
    ['toggle', { value: 0, latched: true }],
  ]),
};

test('opening restores the device state', async () => {
  const { getState, getControlState } = await createPerformFixture({ controls, deviceState });

  expect(getState().currentCueId).toBe('verse');
  expect(getControlState('fader').value).toBe(90);
  expect(getControlState('toggle').latched).toBe(true);
});

test('opening sends nothing', async () => {
  const { takeMessages } = await createPerformFixture({ controls, deviceState });

  jest.advanceTimersByTime(10_000);

  expect(takeMessages()).toEqual([]);
});

test.each([null, 'deleted'])(
  'opening with saved cue %p starts on the first cue',
  async (currentCueId) => {
    const { getState } = await createPerformFixture({ deviceState: { currentCueId } });

    expect(getState().currentCueId).toBe('intro');
  },
);

test('performing saves the device state', async () => {
  const { getState, savedDeviceState } = await createPerformFixture({ controls });

  getState().pressControl('button');
  getState().pressControl('toggle');
  getState().pressControl('fader');
  getState().moveFader('fader', 90 / 127);
  getState().selectNextCue('touch');

  expect(savedDeviceState).toEqual(deviceState);
});

test('performing does not edit the project', async () => {
  const { getState, projectStore } = await createPerformFixture({ controls });
  const previousState = projectStore.getState();

  getState().pressControl('toggle');
  getState().selectNextCue('touch');

  expect(projectStore.getState()).toBe(previousState);
});

test('deleting the current cue selects the following cue without sending it', async () => {
  const { getState, editContent, savedDeviceState, takeMessages } = await createPerformFixture();

  editContent({ cues: THREE_CUES.slice(1) });

  expect(takeMessages()).toEqual([]);
  expect(getState()).toMatchObject({ currentCueId: 'verse', hasUndeliveredCueSends: true });
  expect(savedDeviceState.currentCueId).toBe('verse');
});

test('redoing the creation of the first cues selects the first one', async () => {
  const { getState, editContent, projectStore } = await createPerformFixture({ cues: [] });
  editContent({ cues: THREE_CUES });
  projectStore.getState().undoEdit();

  projectStore.getState().redoEdit();

  expect(getState().currentCueId).toBe('intro');
});

test('a closed session no longer follows edits', async () => {
  const { editContent, dispose, savedDeviceState } = await createPerformFixture();
  dispose();

  editContent({ cues: THREE_CUES.slice(1) });

  expect(savedDeviceState.currentCueId).toBeNull();
});

test.each<[string, (state: PerformState) => void, string[]]>([
  ['a press', (state) => state.pressControl('toggle'), ['B0 15 7F']],
  ['a fader move', (state) => state.moveFader('fader', 1), ['B0 07 7F']],
  ['a release', (state) => state.releaseControl('button'), ['B0 16 00']],
  ['Next', (state) => state.selectNextCue('touch'), ['B0 16 00', 'C0 01']],
  ['Panic', (state) => state.sendPanic(), ['B0 16 00', 'B0 40 00', 'B0 7B 00']],
])(
  '%s updates the store once, after all of its messages',
  async (_name, performAction, expectedMessages) => {
    const { getState, performStore, takeMessages } = await createPerformFixture({ controls });
    getState().pressControl('button');
    getState().pressControl('fader');
    takeMessages();
    const messagesByUpdate: string[][] = [];
    performStore.subscribe(() => messagesByUpdate.push(takeMessages()));

    performAction(getState());

    expect(messagesByUpdate).toEqual([expectedMessages]);
  },
);
