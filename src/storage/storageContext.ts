import { createListenerSet, type ListenerSet } from '@/src/utils/listenerSet';

import type { Database } from './Database';
import { createDatabaseQueue, type EnqueueTask } from './databaseQueue';
import { type Draft, readDraft } from './draft';
import type { ProjectRecord } from './projectRows';

/** The state that autosave and the repositories share. */
export interface StorageContext {
  readonly enqueueTask: EnqueueTask;
  /** By project id. Entries are added and removed only inside queued tasks. */
  readonly drafts: Map<string, Draft>;
  readonly listChanges: ListenerSet<void>;
  readonly localEdits: ListenerSet<void>;
  readonly projectCloses: ListenerSet<void>;
  /**
   * Returns this device's key in version vectors. It is never stored: a device restored from a
   * backup would otherwise reuse edit counts that already stand for other edits.
   */
  getDeviceId: () => string;
  renewDeviceId: () => void;
}

export function createStorageContext(database: Database, createUuid: () => string): StorageContext {
  let deviceId = createUuid();
  return {
    enqueueTask: createDatabaseQueue(database),
    drafts: new Map(),
    listChanges: createListenerSet(),
    localEdits: createListenerSet(),
    projectCloses: createListenerSet(),
    getDeviceId: () => deviceId,
    renewDeviceId() {
      deviceId = createUuid();
    },
  };
}

/** Returns the draft of `record`'s project, first adding it to `drafts` if there is none. */
export async function loadDraft(
  database: Database,
  drafts: Map<string, Draft>,
  record: ProjectRecord,
): Promise<Draft> {
  const draft = drafts.get(record.project.id) ?? (await readDraft(database, record));
  drafts.set(record.project.id, draft);
  return draft;
}
