import type { Control } from '@/src/project/types';
import { createTestControl } from '@/test/factories';
import { createPerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

const button = createTestControl({ id: 'button' });
const toggle = createTestControl({ id: 'toggle', kind: 'toggle', number: 21 });
const controls = [button, toggle];

test('a toggle latches, marked as undelivered, while the link is down', async () => {
  const { getState, getControlState, transport } = await createPerformFixture({ controls });
  transport.dropConnection();

  getState().pressControl('toggle');

  expect(getControlState('toggle')).toMatchObject({ latched: true, isUndelivered: true });
});

test('a press while the link is down is logged as not sent', async () => {
  const { getState, connection, transport } = await createPerformFixture({ controls });
  transport.dropConnection();

  getState().pressControl('button');

  expect(connection.messageLogStore.getState().entries).toMatchObject([
    { bytes: [0xb0, 20, 127], status: 'notSent' },
  ]);
});

test('a message that was never confirmed marks only its control as undelivered', async () => {
  const { getState, getControlState, transport } = await createPerformFixture({ controls });
  getState().pressControl('button');
  transport.stallConnection();
  getState().pressControl('toggle');

  transport.dropConnection();

  expect(getControlState('toggle').isUndelivered).toBe(true);
  expect(getControlState('button').isUndelivered).toBe(false);
});

test('a control stays undelivered after a reconnect', async () => {
  const { getState, getControlState, transport, restoreLink } = await createPerformFixture({
    controls,
  });
  transport.dropConnection();
  getState().pressControl('toggle');

  await restoreLink();

  expect(getControlState('toggle').isUndelivered).toBe(true);
});

test('the next successful send clears the undelivered mark', async () => {
  const { getState, getControlState, transport, restoreLink } = await createPerformFixture({
    controls,
  });
  transport.dropConnection();
  getState().pressControl('toggle');
  getState().releaseControl('toggle');
  await restoreLink();

  getState().pressControl('toggle');

  expect(getControlState('toggle').isUndelivered).toBe(false);
});

test('nothing that was played while the link was down is replayed', async () => {
  const { getState, transport, restoreLink, takeMessages } = await createPerformFixture({
    controls,
  });
  transport.dropConnection();
  getState().pressControl('button');
  getState().releaseControl('button');
  getState().pressControl('toggle');
  getState().selectNextCue('touch');

  await restoreLink();

  expect(takeMessages()).toEqual([]);
});

test.each<[Partial<Control>, string[]]>([
  [{ msgType: 'cc' }, ['B0 14 7F', 'B0 14 00']],
  [{ msgType: 'note' }, ['90 14 7F', '80 14 00']],
  [{ msgType: 'cc', sendOnRelease: false }, ['B0 14 7F']],
])(
  'after a reconnect, a button with %j that missed its release has sent %j',
  async (fields, expectedMessages) => {
    const { getState, transport, restoreLink, takeMessages } = await createPerformFixture({
      controls: [{ ...button, ...fields }],
    });
    getState().pressControl('button');
    transport.dropConnection();
    getState().releaseControl('button');

    await restoreLink();

    expect(takeMessages()).toEqual(expectedMessages);
  },
);

test.each([
  ['note', ['90 15 7F', '80 15 00']],
  ['cc', ['B0 15 7F']],
] as const)(
  'after a reconnect, a %s toggle that missed its unlatch has sent %j',
  async (msgType, expectedMessages) => {
    const { getState, transport, restoreLink, takeMessages } = await createPerformFixture({
      controls: [{ ...toggle, msgType }],
    });
    getState().pressControl('toggle');
    getState().releaseControl('toggle');
    transport.dropConnection();
    getState().pressControl('toggle');

    await restoreLink();

    expect(takeMessages()).toEqual(expectedMessages);
  },
);
