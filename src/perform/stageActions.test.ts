import { createTestControl } from '@/test/factories';
import { createPerformFixture } from '@/test/performFixture';

jest.useFakeTimers();

test('a locked stage refuses edit mode', async () => {
  const { getState } = await createPerformFixture();
  getState().setLocked(true);

  getState().setEditing(true);

  expect(getState().isEditing).toBe(false);
});

test('unlocking allows edit mode again', async () => {
  const { getState } = await createPerformFixture();
  getState().setLocked(true);

  getState().setLocked(false);
  getState().setEditing(true);

  expect(getState().isEditing).toBe(true);
});

test('locking leaves edit mode', async () => {
  const { getState } = await createPerformFixture();
  getState().setEditing(true);

  getState().setLocked(true);

  expect(getState()).toMatchObject({ isEditing: false, isLocked: true });
});

test('locking does not interrupt the performance', async () => {
  const { getState, takeMessages } = await createPerformFixture({
    controls: [createTestControl({ id: 'button' })],
  });
  getState().pressControl('button');

  getState().setLocked(true);
  getState().selectNextCue('touch');
  getState().releaseControl('button');
  getState().pressControl('button');

  expect(takeMessages()).toEqual(['B0 14 7F', 'C0 01', 'B0 14 00', 'B0 14 7F']);
});

test('Panic works on a locked stage', async () => {
  const { getState } = await createPerformFixture();
  getState().setLocked(true);

  expect(getState().sendPanic()).toBe(true);
});
