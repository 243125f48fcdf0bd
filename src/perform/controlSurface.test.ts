import { createTestControl } from '@/test/factories';
import { createPerformFixture, THREE_CUES } from '@/test/performFixture';

jest.useFakeTimers();

const controls = [
  createTestControl({ id: 'shared', number: 20 }),
  createTestControl({ id: 'introPad', cueId: 'intro', msgType: 'note', number: 60 }),
  createTestControl({ cueId: 'verse', kind: 'smallButton', number: 21 }),
  createTestControl({ number: 22, sendOnRelease: false }),
  createTestControl({ id: 'toggle', kind: 'toggle', msgType: 'note', number: 23 }),
  createTestControl({ id: 'fader', kind: 'fader', number: 24 }),
];

test('the momentary addresses are the visible buttons that send on release', async () => {
  const { transport } = await createPerformFixture({ controls });

  expect(transport.getMomentaryAddresses()).toEqual([
    { msgType: 'cc', channel: 1, number: 20 },
    { msgType: 'note', channel: 1, number: 60 },
  ]);
});

test('the momentary addresses follow the current cue', async () => {
  const { getState, transport } = await createPerformFixture({ controls });

  getState().selectCue('verse');

  expect(transport.getMomentaryAddresses()).toMatchObject([{ number: 20 }, { number: 21 }]);
});

test('useSharedLayout removes the buttons of the cue from the momentary addresses', async () => {
  const { editContent, transport } = await createPerformFixture({ controls });

  editContent({ cues: THREE_CUES.map((cue) => ({ ...cue, useSharedLayout: true })) });

  expect(transport.getMomentaryAddresses()).toMatchObject([{ number: 20 }]);
});

test('the momentary addresses change after the releases of the old cue', async () => {
  const { getState, transport, takeMessages } = await createPerformFixture({ controls });
  getState().pressControl('introPad');
  let precedingMessages: string[] = [];
  jest.spyOn(transport, 'setMomentaryAddresses').mockImplementation(() => {
    precedingMessages = takeMessages();
  });

  getState().selectCue('verse');

  expect(precedingMessages).toEqual(['90 3C 7F', '80 3C 00', 'C0 01']);
});

test('an edit that changes no address does not send the momentary addresses again', async () => {
  const { editContent, transport } = await createPerformFixture({ controls });
  const setMomentaryAddresses = jest.spyOn(transport, 'setMomentaryAddresses');

  editContent({ controls: controls.map((control) => ({ ...control, label: 'Renamed' })) });

  expect(setMomentaryAddresses).not.toHaveBeenCalled();
});

test.each(['toggle', 'shared'])(
  'moving a fader keeps the state identity of control %s',
  async (controlId) => {
    const { getState, getControlState } = await createPerformFixture({ controls });
    getState().pressControl('toggle');
    const previousState = getControlState(controlId);

    getState().pressControl('fader');
    getState().moveFader('fader', 0.5);

    expect(getControlState(controlId)).toBe(previousState);
  },
);
