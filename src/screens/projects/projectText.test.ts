import { formatDaysLeft, formatModifiedDate } from './projectText';

// Times without an offset are local, so these tests pass in every time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date('2026-07-31T09:00:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2026-07-31T00:01:00', 'today'],
  ['2026-07-30T23:59:00', 'yesterday'],
  ['2026-03-03T12:00:00', '3 Mar'],
  ['2025-12-31T12:00:00', '31 Dec 2025'],
])('formatModifiedDate(%s) is %s', (updatedAt, expectedText) => {
  expect(formatModifiedDate(updatedAt)).toBe(expectedText);
});

test.each([
  ['2026-07-31T09:00:00', '30 days left'],
  ['2026-07-31T08:00:00', '30 days left'],
  ['2026-07-30T08:00:00', '29 days left'],
  ['2026-07-01T10:00:00', '1 day left'],
])('formatDaysLeft(%s) is %s', (deletedAt, expectedText) => {
  expect(formatDaysLeft(deletedAt)).toBe(expectedText);
});
