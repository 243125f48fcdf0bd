import type { Control } from '@/src/project/types';
import { createTestControl } from '@/test/factories';
import { createPerformFixture, type PerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

// With a range of 0 to 10, fraction 0.3 is value 3.
const fader = createTestControl({ id: 'fader', cueId: 'intro', kind: 'fader', number: 7, max: 10 });

/** Returns a fixture in which `fader` is held and has just sent value 1. */
async function startDrag(fields: Partial<Control> = {}): Promise<PerformFixture> {
  const fixture = await createPerformFixture({
    controls: [
      { ...fader, ...fields },
      { ...fader, id: 'other', number: 8 },
      createTestControl({ id: 'button' }),
    ],
  });
  fixture.getState().pressControl('fader');
  fixture.getState().moveFader('fader', 0.1);
  return fixture;
}

test('a fader sends its first change at once', async () => {
  const { takeMessages } = await startDrag();

  expect(takeMessages()).toEqual(['B0 07 01']);
});

test.each([
  [9, ['B0 07 01']],
  [10, ['B0 07 01', 'B0 07 03']],
])('%i ms after a burst of moves, a fader has sent %j', async (elapsedMs, expectedMessages) => {
  const { getState, takeMessages } = await startDrag();

  getState().moveFader('fader', 0.2);
  getState().moveFader('fader', 0.3);
  jest.advanceTimersByTime(elapsedMs);

  expect(takeMessages()).toEqual(expectedMessages);
});

test('a fader that moves every millisecond sends every 10 ms', async () => {
  const { getState, takeMessages } = await startDrag({ max: 100 });

  for (let value = 11; value <= 40; value += 1) {
    getState().moveFader('fader', value / 100);
    jest.advanceTimersByTime(1);
  }

  expect(takeMessages()).toEqual(['B0 07 0A', 'B0 07 14', 'B0 07 1E', 'B0 07 28']);
});

test('a move in a permitted slot does not wait for a late timer', async () => {
  const { getState, takeMessages } = await startDrag();
  getState().moveFader('fader', 0.2);
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 12);

  getState().moveFader('fader', 0.3);
  clockSpy.mockRestore();

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 07 03']);
});

test('a timer that fires early does not send before the slot', async () => {
  const { getState, takeMessages } = await startDrag();
  getState().moveFader('fader', 0.2);
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 9);

  jest.advanceTimersByTime(10);
  clockSpy.mockRestore();

  expect(takeMessages()).toEqual(['B0 07 01']);
});

test('setting the system clock back does not stall a fader', async () => {
  const { getState, takeMessages } = await startDrag();
  jest.advanceTimersByTime(10);
  jest.setSystemTime(Date.now() - 3_600_000);

  getState().moveFader('fader', 0.2);

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 07 02']);
});

test('a throttled value is shown at once', async () => {
  const { getState, getControlState } = await startDrag();

  getState().moveFader('fader', 0.2);

  expect(getControlState('fader').value).toBe(2);
});

test.each([
  [9, ['B0 07 01']],
  [10, ['B0 07 01', 'B0 07 09']],
])('%i ms after an early release, a fader has sent %j', async (elapsedMs, expectedMessages) => {
  const { getState, takeMessages } = await startDrag();

  getState().moveFader('fader', 0.9);
  getState().releaseControl('fader');
  jest.advanceTimersByTime(elapsedMs);

  expect(takeMessages()).toEqual(expectedMessages);
});

test.each([0.11, NaN])('a move to %d, which changes no value, sends nothing', async (fraction) => {
  const { getState, takeMessages } = await startDrag();

  getState().moveFader('fader', fraction);
  jest.advanceTimersByTime(10);

  expect(takeMessages()).toEqual(['B0 07 01']);
});

test('a CC fader repeats its final value on release', async () => {
  const { getState, takeMessages } = await startDrag();
  jest.advanceTimersByTime(10);

  getState().releaseControl('fader');

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 07 01']);
});

test('a touch that changes no value sends nothing on release', async () => {
  const { getState, takeMessages } = await createPerformFixture({ controls: [fader] });
  getState().pressControl('fader');
  getState().moveFader('fader', 0.01);

  getState().releaseControl('fader');

  expect(takeMessages()).toEqual([]);
});

test('a Note fader does not retrigger its note on release', async () => {
  const { getState, takeMessages } = await startDrag({ msgType: 'note' });
  jest.advanceTimersByTime(10);

  getState().releaseControl('fader');

  expect(takeMessages()).toEqual(['90 07 01']);
});

test('a Note fader sends on release the final value that the link had dropped', async () => {
  const { getState, transport, restoreLink, takeMessages } = await startDrag({ msgType: 'note' });
  transport.dropConnection();
  getState().moveFader('fader', 0.5);
  jest.advanceTimersByTime(20);
  await restoreLink();

  getState().releaseControl('fader');

  expect(takeMessages()).toEqual(['90 07 01', '90 07 05']);
});

test('each fader has its own throttle', async () => {
  const { getState, takeMessages } = await startDrag();

  getState().pressControl('other');
  getState().moveFader('other', 0.5);

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 08 05']);
});

test('buttons are not throttled', async () => {
  const { getState, takeMessages } = await startDrag();

  getState().pressControl('button');
  getState().releaseControl('button');
  getState().pressControl('button');

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 14 7F', 'B0 14 00', 'B0 14 7F']);
});

test('an inverted fader counts down from min', async () => {
  const { takeMessages } = await startDrag({ min: 10, max: 0 });

  expect(takeMessages()).toEqual(['B0 07 09']);
});

test('a Note fader sends its value as velocity, and 0 as Note Off', async () => {
  const { getState, takeMessages } = await startDrag({ msgType: 'note' });

  getState().moveFader('fader', 0);
  jest.advanceTimersByTime(10);

  expect(takeMessages()).toEqual(['90 07 01', '80 07 00']);
});

test('a trailing value leaves before the sends of the next cue', async () => {
  const { getState, takeMessages } = await startDrag();
  getState().moveFader('fader', 0.2);

  getState().selectNextCue('touch');
  jest.advanceTimersByTime(10);

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 07 02', 'C0 01']);
});

test('a shared fader stays throttled across a cue change', async () => {
  const { getState, takeMessages } = await startDrag({ cueId: null });
  getState().moveFader('fader', 0.2);

  getState().selectNextCue('touch');
  getState().moveFader('fader', 0.3);
  jest.advanceTimersByTime(10);

  expect(takeMessages()).toEqual(['B0 07 01', 'C0 01', 'B0 07 03']);
});

test('leaving the foreground sends the trailing value without a timer', async () => {
  const { getState, setAppActive, takeMessages } = await startDrag();
  getState().moveFader('fader', 0.2);
  getState().releaseControl('fader');

  setAppActive(false);

  expect(takeMessages()).toEqual(['B0 07 01', 'B0 07 02']);
});

test('a fader that the app has released ignores the finger that is still on it', async () => {
  const { getState, takeMessages } = await startDrag();
  getState().releaseHeldControls();
  takeMessages();

  getState().moveFader('fader', 0.8);
  jest.advanceTimersByTime(10);

  expect(takeMessages()).toEqual([]);
});
