export interface SyncFile {
  /** An opaque handle for `readFile`, `replaceFile` and `removeConflictVersion`. */
  readonly id: string;
  /** Not unique: some drives permit duplicate names, and a conflict version has its file's name. */
  readonly name: string;
  /** Null if the drive does not report it. */
  readonly sizeBytes: number | null;
  /** Null if the drive does not report it. */
  readonly modifiedAtMs: number | null;
  /** False while the content is only in the cloud. Listing the file starts its download. */
  readonly isDownloaded: boolean;
  /** False while the cloud lacks this device's last write. True if the drive does not report it. */
  readonly isUploaded: boolean;
  /** True for a version that iCloud set aside when two devices wrote the file at once. */
  readonly isConflictVersion: boolean;
}

/** The user's cloud directory. Every file operation rejects while the drive is unavailable. */
export interface SyncFolder {
  /** Returns a name such as "iCloud Drive", or null if no directory is available. */
  getLocationName: () => Promise<string | null>;
  /** Lets the user pick the directory; false if cancelled. Null where the directory is fixed. */
  pickDirectory: (() => Promise<boolean>) | null;
  listFiles: () => Promise<SyncFile[]>;
  /** Returns null if the content is not UTF-8, as when it ends in the middle of a character. */
  readFile: (id: string) => Promise<string | null>;
  createFile: (name: string, text: string) => Promise<void>;
  replaceFile: (id: string, text: string) => Promise<void>;
  removeConflictVersion: (id: string) => Promise<void>;
}
