import type { SyncState } from '@/src/sync/types';

import { describeSyncAdvice, describeSyncStatus } from './syncText';

const NOW_MS = Date.parse('2026-01-01T12:00:00Z');

const UP_TO_DATE_STATE: SyncState = {
  status: 'upToDate',
  waitReason: null,
  waitFileName: null,
  lastSyncedAt: '2026-01-01T11:58:00Z',
  locationName: 'iCloud Drive',
  pickDirectory: null,
  syncNow: async () => {},
};

test.each<[Partial<SyncState>, string]>([
  [{}, 'Up to date · 2 minutes ago'],
  [{ lastSyncedAt: '2026-01-01T11:59:30Z' }, 'Up to date · just now'],
  [{ status: 'off' }, 'Off'],
  [{ status: 'syncing' }, 'Syncing…'],
  [{ status: 'waiting' }, 'Waiting'],
  [{ status: 'driveUnavailable' }, 'Drive unavailable'],
])('describeSyncStatus(%j) is %s', (fields, expectedText) => {
  expect(describeSyncStatus({ ...UP_TO_DATE_STATE, ...fields }, NOW_MS)).toBe(expectedText);
});

test.each<[string, Partial<SyncState>]>([
  ['Shows are saved in your own iCloud Drive.', {}],
  ['signed in to iCloud', { status: 'driveUnavailable' }],
  ['choose a folder', { status: 'driveUnavailable', pickDirectory: async () => true }],
  ['“Tour.json” is from a newer version', { waitReason: 'newerFile', waitFileName: 'Tour.json' }],
])('describeSyncAdvice includes "%s"', (expectedText, fields) => {
  expect(describeSyncAdvice({ ...UP_TO_DATE_STATE, ...fields })).toContain(expectedText);
});
