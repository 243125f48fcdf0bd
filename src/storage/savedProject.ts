// The callers of the functions that write provide the transaction.
import type { VersionedContent } from '@/src/sync/projectVersion';

import {
  insertControls,
  selectControls,
  updateControlStates,
  writeChangedControls,
} from './controlRows';
import { selectCues, writeChangedCues } from './cueRows';
import type { Database } from './Database';
import { insertProjectRow, type ProjectRecord, updateProjectRow } from './projectRows';
import { subtractIds } from './rowDiff';
import type { InsertOptions } from './types';

/** A project exactly as the database holds it: the baseline for the next write. */
export interface SavedProject extends VersionedContent {
  readonly controlSortKeys: readonly number[];
}

export async function readSavedProject(
  database: Database,
  { project, version }: ProjectRecord,
): Promise<SavedProject> {
  const cues = await selectCues(database, project.id);
  const { controls, sortKeys } = await selectControls(database, project.id);
  return { content: { project, cues, controls }, version, controlSortKeys: sortKeys };
}

export async function insertSavedProject(
  database: Database,
  inserted: VersionedContent,
  lastOpenedAt: string,
  { controlStates = new Map(), onProgress }: InsertOptions = {},
): Promise<void> {
  const { project, cues, controls } = inserted.content;
  await insertProjectRow(database, inserted, lastOpenedAt);
  await writeChangedCues(database, [], cues);
  await insertControls(database, controls, onProgress);
  await updateControlStates(database, project.id, controlStates);
}

/** Writes the rows in which `updated` differs from `saved`. Device state stays as it is. */
export async function updateSavedProject(
  database: Database,
  saved: SavedProject,
  updated: VersionedContent,
): Promise<SavedProject> {
  const { project, cues, controls } = updated.content;
  const savedControls = { controls: saved.content.controls, sortKeys: saved.controlSortKeys };
  await updateProjectRow(database, updated);
  await writeChangedCues(database, saved.content.cues, cues);
  const controlSortKeys = await writeChangedControls(database, savedControls, controls);
  // Deleting a cue cascades, so it follows the writes that move controls out of that cue.
  await deleteRows(database, 'controls', project.id, subtractIds(saved.content.controls, controls));
  await deleteRows(database, 'cues', project.id, subtractIds(saved.content.cues, cues));
  return { ...updated, controlSortKeys };
}

async function deleteRows(
  database: Database,
  tableName: 'cues' | 'controls',
  projectId: string,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await database.runAsync(
    `DELETE FROM ${tableName} WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))`,
    [projectId, JSON.stringify(ids)],
  );
}
