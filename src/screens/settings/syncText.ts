import { formatDistanceStrict } from 'date-fns';

import type { SyncState, SyncStatus, SyncWaitReason } from '@/src/sync/types';

const MINUTE_MS = 60_000;

const STATUS_TEXTS: Record<SyncStatus, string> = {
  off: 'Off',
  syncing: 'Syncing…',
  upToDate: 'Up to date',
  waiting: 'Waiting',
  driveUnavailable: 'Drive unavailable',
};

/** Returns the line under the switch, such as "Up to date · 2 minutes ago". */
export function describeSyncStatus(
  { status, lastSyncedAt }: Pick<SyncState, 'status' | 'lastSyncedAt'>,
  nowMs: number,
): string {
  if (status !== 'upToDate' || lastSyncedAt === null) return STATUS_TEXTS[status];
  const isRecent = nowMs - Date.parse(lastSyncedAt) < MINUTE_MS;
  const ageText = isRecent ? 'just now' : `${formatDistanceStrict(lastSyncedAt, nowMs)} ago`;
  return `${STATUS_TEXTS.upToDate} · ${ageText}`;
}

/** Says where shows are saved or, if sync has stopped, what to do about it. */
export function describeSyncAdvice(state: Omit<SyncState, 'lastSyncedAt' | 'syncNow'>): string {
  const { status, waitReason, waitFileName, locationName, pickDirectory } = state;
  if (waitReason) return describeWaitReason(waitReason, waitFileName);
  if (status === 'driveUnavailable') {
    return pickDirectory
      ? 'Check your connection, or choose a folder on your cloud drive. Your shows are safe on this device.'
      : 'Check that you are signed in to iCloud and iCloud Drive is on. Your shows are safe on this device.';
  }
  if (pickDirectory) {
    return 'Keeps your shows in a folder on your own cloud drive. Choose the same folder on each device.';
  }
  if (locationName === null) return 'Keeps your shows in your own iCloud Drive.';
  return `Shows are saved in your own ${locationName}.`;
}

function describeWaitReason(reason: SyncWaitReason, fileName: string | null): string {
  const file = fileName === null ? 'A file' : `“${fileName}”`;
  switch (reason) {
    case 'projectOpen':
      return 'Another device changed the open show. It syncs when you close it.';
    case 'downloading':
      return `${file} is still downloading.`;
    case 'uploading':
      return `${file} hasn’t reached your drive yet. If this lasts, check your connection and the drive’s free space.`;
    case 'unreadableFile':
      return `${file} can’t be read, so it is left alone. If this lasts, move it out of the folder.`;
    case 'newerFile':
      return `${file} is from a newer version of Cuelight. Update the app to sync it.`;
    case 'storageFailed':
      return 'Changes couldn’t be saved on this device. Free some storage, then tap Sync now.';
  }
}
