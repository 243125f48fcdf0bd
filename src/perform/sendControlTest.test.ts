import type { Control, ControlState } from '@/src/project/types';
import { createTestControl } from '@/test/factories';
import { createPerformFixture, type PerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

async function startEditing(
  fields: Partial<Control>,
  state: Partial<ControlState> = {},
): Promise<PerformFixture> {
  const fixture = await createPerformFixture({
    controls: [createTestControl({ id: 'control', velocity: 100, ...fields })],
    deviceState: { controlStates: new Map([['control', { value: 0, latched: false, ...state }]]) },
  });
  fixture.getState().setEditing(true);
  return fixture;
}

test.each<[Partial<Control>, Partial<ControlState>, string[]]>([
  [{ kind: 'button' }, {}, ['B0 14 64', 'B0 14 00']],
  [{ kind: 'button', sendOnRelease: false }, {}, ['B0 14 64']],
  [{ kind: 'toggle' }, {}, ['B0 14 7F', 'B0 14 00']],
  [{ kind: 'toggle' }, { latched: true }, ['B0 14 7F']],
  [{ kind: 'fader' }, { value: 5 }, ['B0 14 05']],
  [{ kind: 'fader', max: 9 }, { value: 100 }, ['B0 14 09']],
  [{ kind: 'button', msgType: 'note' }, {}, ['90 14 64', '80 14 00']],
  [{ kind: 'toggle', msgType: 'note' }, {}, ['90 14 64', '80 14 00']],
  [{ kind: 'fader', msgType: 'note', min: 9, max: 0 }, {}, ['90 14 09', '80 14 00']],
])('testControl of %j in state %j sends %j', async (fields, state, expectedMessages) => {
  const { getState, takeMessages } = await startEditing(fields, state);

  getState().testControl('control');
  jest.advanceTimersByTime(100);

  expect(takeMessages()).toEqual(expectedMessages);
});

test('testControl unlatches a Note toggle, whose note the test turns off', async () => {
  const { getState, getControlState } = await startEditing(
    { kind: 'toggle', msgType: 'note' },
    { latched: true },
  );

  getState().testControl('control');

  expect(getControlState('control').latched).toBe(false);
});

test('a test note is released when the app leaves the foreground', async () => {
  const { getState, setAppActive, takeMessages } = await startEditing({ msgType: 'note' });
  getState().testControl('control');

  setAppActive(false);

  expect(takeMessages()).toEqual(['90 14 64', '80 14 00']);
});

describe.each(['cc', 'note'] as const)('testControl of a %s button', (msgType) => {
  test('returns true when connected', async () => {
    const { getState } = await startEditing({ msgType });

    expect(getState().testControl('control')).toBe(true);
  });

  test('returns false while the link is down', async () => {
    const { getState, transport } = await startEditing({ msgType });
    transport.dropConnection();

    expect(getState().testControl('control')).toBe(false);
  });
});
