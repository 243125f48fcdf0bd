import { createNoticeStore, selectVisibleNotice } from './noticeStore';

beforeEach(() => jest.useFakeTimers());

function createNoticeFixture() {
  const store = createNoticeStore();
  return { ...store.getState(), getVisibleText: () => selectVisibleNotice(store.getState())?.text };
}

test('an info notice disappears after 2.5 s', () => {
  const { showNotice, getVisibleText } = createNoticeFixture();
  showNotice('Saved');

  jest.advanceTimersByTime(2500);

  expect(getVisibleText()).toBeUndefined();
});

test('an info notice does not replace a warning', () => {
  const { showNotice, getVisibleText } = createNoticeFixture();
  showNotice('Channel full', 'warning');

  showNotice('Saved');

  expect(getVisibleText()).toBe('Channel full');
});

test('a persistent warning returns after a transient notice', () => {
  const { showNotice, setPersistentWarning, getVisibleText } = createNoticeFixture();
  setPersistentWarning('Not saved');
  showNotice('Unlocked');

  jest.advanceTimersByTime(60_000);

  expect(getVisibleText()).toBe('Not saved');
});

test('dismissTransientWarning leaves the persistent warning', () => {
  const { showNotice, setPersistentWarning, dismissTransientWarning, getVisibleText } =
    createNoticeFixture();
  setPersistentWarning('Not saved');
  showNotice('Channel full', 'warning');

  dismissTransientWarning();

  expect(getVisibleText()).toBe('Not saved');
});
