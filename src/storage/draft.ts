import type { ControlState, ProjectContent } from '@/src/project/types';
import { createEditedVersion } from '@/src/sync/projectVersion';

import { selectControlStates, updateControlStates } from './controlRows';
import type { Database } from './Database';
import { runTransaction } from './databaseQueue';
import type { ProjectRecord } from './projectRows';
import { subtractIds } from './rowDiff';
import { readSavedProject, type SavedProject, updateSavedProject } from './savedProject';

/** The latest state of a project, held in memory while it is open or has unsaved changes. */
export interface Draft {
  saved: SavedProject;
  content: ProjectContent;
  lastOpenedAt: string;
  currentCueId: string | null;
  readonly controlStates: Map<string, ControlState>;
  savedControlStates: ReadonlyMap<string, ControlState>;
  /** Incremented by every change, so a change made during a write is not taken as saved. */
  changeCount: number;
  savedChangeCount: number;
  openCount: number;
}

export async function readDraft(database: Database, record: ProjectRecord): Promise<Draft> {
  const saved = await readSavedProject(database, record);
  const savedControlStates = await selectControlStates(database, record.project.id);
  return {
    saved,
    content: saved.content,
    lastOpenedAt: record.lastOpenedAt,
    currentCueId: record.currentCueId,
    controlStates: new Map(savedControlStates),
    savedControlStates,
    changeCount: 0,
    savedChangeCount: 0,
    openCount: 0,
  };
}

export function hasUnsavedChanges(draft: Draft): boolean {
  return draft.changeCount !== draft.savedChangeCount;
}

/** Writes `draft` in one transaction. A failure leaves it unchanged, so a retry is the same call. */
export async function writeDraft(
  database: Database,
  draft: Draft,
  deviceId: string,
): Promise<void> {
  const { saved, content, lastOpenedAt, currentCueId, changeCount } = draft;
  const controlStates = new Map(draft.controlStates);
  const unsavedControlStates = getUnsavedControlStates(draft);

  async function writeContent(): Promise<SavedProject> {
    if (content === saved.content) return saved;
    const edited = createEditedVersion(content, saved.version.versionVector, deviceId);
    return updateSavedProject(database, saved, edited);
  }

  draft.saved = await runTransaction(database, async () => {
    const savedProject = await writeContent();
    await updateControlStates(database, content.project.id, unsavedControlStates);
    await database.runAsync('UPDATE projects SET lastOpenedAt = ?, currentCueId = ? WHERE id = ?', [
      lastOpenedAt,
      currentCueId,
      content.project.id,
    ]);
    return savedProject;
  });
  draft.savedControlStates = controlStates;
  draft.savedChangeCount = changeCount;
}

/** Includes the states of controls that undo has restored, since those rows are inserted anew. */
function getUnsavedControlStates(draft: Draft): Map<string, ControlState> {
  const insertedIds = new Set(subtractIds(draft.content.controls, draft.saved.content.controls));
  return new Map(
    Array.from(draft.controlStates).filter(
      ([id, state]) => state !== draft.savedControlStates.get(id) || insertedIds.has(id),
    ),
  );
}
