import { createScrollTracker } from './scrollTracker';

beforeEach(() => jest.useFakeTimers());

function createDraggedTracker() {
  const tracker = createScrollTracker();
  tracker.recordDragStart();
  return tracker;
}

test('a tap on a list that is still moving only stops it', () => {
  const tracker = createDraggedTracker();
  tracker.recordScroll();

  jest.advanceTimersByTime(100);

  expect(tracker.isStoppingTap()).toBe(true);
});

test('a tap on a list that has stopped selects', () => {
  const tracker = createDraggedTracker();
  tracker.recordScroll();

  jest.advanceTimersByTime(250);

  expect(tracker.isStoppingTap()).toBe(false);
});

test('a tap during an automatic scroll selects', () => {
  const tracker = createDraggedTracker();
  tracker.recordAutomaticScroll();

  tracker.recordScroll();

  expect(tracker.isStoppingTap()).toBe(false);
});
