import type { StoreApi } from 'zustand/vanilla';

export type SyncStatus = 'off' | 'syncing' | 'upToDate' | 'waiting' | 'driveUnavailable';

export type SyncWaitReason =
  /** Another device changed a project that is open here; it syncs when it is closed. */
  | 'projectOpen'
  /** A file is still only in the cloud. */
  | 'downloading'
  /** An edit has not reached the cloud, as when the device is offline or the drive is full. */
  | 'uploading'
  /** A file is damaged or half written. It is neither applied nor overwritten. */
  | 'unreadableFile'
  /** A file is from a later version of the app. It is neither applied nor overwritten. */
  | 'newerFile'
  /** This device's database refused a write, as when its storage is full. */
  | 'storageFailed';

export interface SyncState {
  status: SyncStatus;
  /** Null unless `status` is `waiting`. */
  waitReason: SyncWaitReason | null;
  /** The file that `waitReason` is about, if it is about one. */
  waitFileName: string | null;
  /** The ISO time at which `status` last became `upToDate` since launch. */
  lastSyncedAt: string | null;
  /** A name such as "iCloud Drive". Null while sync is off or no directory is available. */
  locationName: string | null;
  /** Lets the user pick the directory, then syncs; false if cancelled. Null where it is fixed. */
  pickDirectory: (() => Promise<boolean>) | null;
  /** Syncs at once, unless sync is off. Never rejects: the outcome is in `status`. */
  syncNow: () => Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;
