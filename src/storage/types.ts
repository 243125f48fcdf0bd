import type { Endpoint } from '@/src/connection/Endpoint';
import type { ContentEdit } from '@/src/project/projectStore';
import type {
  Control,
  CueFilter,
  DeviceState,
  DeviceStateWriter,
  Project,
  ProjectContent,
} from '@/src/project/types';
import type { ProjectVersion, VersionedContent } from '@/src/sync/projectVersion';
import type { VersionVector } from '@/src/sync/versionVector';
import type { Unsubscribe } from '@/src/utils/listenerSet';

export const RECENTLY_DELETED_DAY_COUNT = 30;

export type ThumbnailControl = Pick<Control, 'col' | 'row' | 'w' | 'h' | 'color'>;

export interface ProjectSummary extends Project {
  readonly cueCount: number;
  /** The controls that the first cue shows, or the shared controls if there is no cue. */
  readonly thumbnailControls: readonly ThumbnailControl[];
  readonly lastOpenedAt: string;
  readonly syncEnabled: boolean;
  /** Null unless the project is in Recently deleted. */
  readonly deletedAt: string | null;
}

export interface DeletedProjectSummary extends ProjectSummary {
  readonly deletedAt: string;
}

export interface InsertOptions {
  /** The initial fader values and latches, by control id. */
  readonly controlStates?: DeviceState['controlStates'];
  /** Receives the fraction of the controls (0 to 1) that is written. */
  readonly onProgress?: (fraction: number) => void;
}

/** Reads include edits that autosave has yet to write. A write that rejects changes nothing. */
export interface ProjectRepository {
  /** Most recently opened first. */
  listProjects: () => Promise<ProjectSummary[]>;
  /** Most recently deleted first, without those past `RECENTLY_DELETED_DAY_COUNT`. */
  listDeletedProjects: () => Promise<DeletedProjectSummary[]>;
  /** Rejects if there is no project `projectId`. */
  readProject: (projectId: string) => Promise<ProjectContent>;
  /** Adds a project in one transaction. Every id in `content` must be new. */
  insertProject: (content: ProjectContent, options?: InsertOptions) => Promise<void>;
  /**
   * Applies `edit` to a closed project, sets `updatedAt` and autosaves the result, so a failed
   * write is retried and does not reject. Rejects with whatever `edit` throws.
   */
  editProject: (projectId: string, edit: ContentEdit) => Promise<void>;
  setSyncEnabled: (projectId: string, syncEnabled: boolean) => Promise<void>;
  /** Moves the project to Recently deleted. */
  deleteProject: (projectId: string) => Promise<void>;
  restoreProject: (projectId: string) => Promise<void>;
  /** Permanently removes a project that is in Recently deleted. */
  purgeProject: (projectId: string) => Promise<void>;
  /** `listener` runs when a list may have changed. An open project reports once, when it closes. */
  onChange: (listener: () => void) => Unsubscribe;
}

export interface EndpointRepository {
  /** Most recently connected first. */
  listEndpoints: () => Promise<Endpoint[]>;
  /** Inserts `endpoint`, or replaces the endpoint with the same id. */
  saveEndpoint: (endpoint: Endpoint) => Promise<void>;
  deleteEndpoint: (endpointId: string) => Promise<void>;
}

/** What sync knows of a project on this device without loading its content. */
export interface LocalProject {
  readonly id: string;
  readonly version: ProjectVersion;
  readonly syncEnabled: boolean;
  readonly isDeleted: boolean;
}

export interface MergeResult {
  readonly merged: VersionedContent;
  readonly conflictCopy: VersionedContent | null;
}

/** Sync's access to storage. It sees only committed content, whose version is durable. */
export interface SyncRepository {
  /** Writes pending edits. Returns false if a write failed. */
  flushEdits: () => Promise<boolean>;
  listLocalProjects: () => Promise<LocalProject[]>;
  /** Returns the last vector of each permanently deleted project, by project id. */
  listTombstones: () => Promise<Map<string, VersionVector>>;
  /** Returns null if the project is missing or deleted, or has `syncEnabled` off. */
  readProjectForUpload: (projectId: string) => Promise<VersionedContent | null>;
  /**
   * Saves the result of `merge` in one transaction, restoring the project if it was deleted.
   * Changes nothing while any project is open, or this one has unsaved edits.
   */
  mergeProject: (
    projectId: string,
    merge: (local: VersionedContent | null) => MergeResult,
  ) => Promise<void>;
  listOpenProjectIds: () => string[];
  /** `listener` runs when there may be something new to upload. */
  onLocalEdit: (listener: () => void) => Unsubscribe;
  onProjectClose: (listener: () => void) => Unsubscribe;
}

export interface OpenProject {
  /** The content when the project was opened. */
  readonly content: ProjectContent;
  readonly deviceState: DeviceState;
  readonly deviceStateWriter: DeviceStateWriter;
  /** Records the latest content for autosave and returns at once. */
  saveContent: (content: ProjectContent) => void;
  /** Returns the ids of the matching cues in setlist order. */
  searchCues: (filter: CueFilter) => Promise<string[]>;
  close: () => void;
}

export interface AppStorage {
  /** Returns null if there is no project `projectId`, or it is in Recently deleted. */
  openProject: (projectId: string) => Promise<OpenProject | null>;
  readonly projectRepository: ProjectRepository;
  readonly endpointRepository: EndpointRepository;
  readonly syncRepository: SyncRepository;
  /** Writes pending edits, then closes the database. */
  close: () => Promise<void>;
}
