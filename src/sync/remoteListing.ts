import type { ProjectContent } from '@/src/project/types';

import type { ProjectVersion } from './projectVersion';
import type { SyncFile } from './SyncFolder';
import type { SyncWaitReason } from './types';

export interface FileHeader {
  readonly projectId: string;
  readonly version: ProjectVersion;
}

/** What a file on the drive turned out to be. */
export type FileDescription =
  | { readonly kind: 'project'; readonly header: FileHeader }
  /** A backup that the user saved in the sync directory. Sync leaves it alone. */
  | { readonly kind: 'export' }
  | { readonly kind: 'skipped'; readonly reason: SyncWaitReason };

export interface RemoteProject extends FileHeader {
  readonly file: SyncFile;
  /** Null if the file did not have to be parsed. */
  readonly content: ProjectContent | null;
}

export interface SkippedFile {
  readonly fileName: string;
  readonly reason: SyncWaitReason;
}

export interface RemoteListing {
  /** A project can have several files: duplicates, and iCloud's conflict versions. */
  readonly projects: readonly RemoteProject[];
  readonly skippedFiles: readonly SkippedFile[];
  readonly fileNames: readonly string[];
}
