import type { VersionedContent } from '@/src/sync/projectVersion';

import type { Autosave } from './autosave';
import type { Database } from './Database';
import { runTransaction } from './databaseQueue';
import { findProjectRecord, selectProjectRecords } from './projectRows';
import {
  insertSavedProject,
  readSavedProject,
  type SavedProject,
  updateSavedProject,
} from './savedProject';
import type { StorageContext } from './storageContext';
import { deleteTombstone, selectTombstones } from './tombstoneRows';
import type { SyncRepository } from './types';

export function createSyncRepository(context: StorageContext, autosave: Autosave): SyncRepository {
  const { enqueueTask, drafts } = context;

  function listOpenProjectIds(): string[] {
    return Array.from(drafts.values())
      .filter(({ openCount }) => openCount > 0)
      .map(({ content }) => content.project.id);
  }

  return {
    flushEdits: autosave.flushDrafts,
    onLocalEdit: context.localEdits.subscribe,
    onProjectClose: context.projectCloses.subscribe,
    listTombstones: () => enqueueTask(selectTombstones),
    listOpenProjectIds,

    async listLocalProjects() {
      const records = await enqueueTask(selectProjectRecords);
      return records.map(({ project, version, syncEnabled, deletedAt }) => ({
        id: project.id,
        version,
        syncEnabled,
        isDeleted: deletedAt !== null,
      }));
    },

    readProjectForUpload: (projectId) =>
      enqueueTask(async (database) => {
        const record = await findProjectRecord(database, projectId);
        if (!record?.syncEnabled || record.deletedAt !== null) return null;
        return drafts.get(projectId)?.saved ?? readSavedProject(database, record);
      }),

    mergeProject: (projectId, merge) =>
      enqueueTask(async (database) => {
        if (listOpenProjectIds().length > 0 || drafts.has(projectId)) return;
        const record = await findProjectRecord(database, projectId);
        const saved = record && (await readSavedProject(database, record));
        const { merged, conflictCopy } = merge(saved);
        await runTransaction(database, async () => {
          if (conflictCopy) await saveConflictCopy(database, conflictCopy);
          await saveMergedProject(database, saved, merged);
        });
        context.listChanges.emit();
      }),
  };
}

/** Another device's identical copy may be here already, and may since be edited or deleted. */
async function saveConflictCopy(database: Database, copy: VersionedContent): Promise<void> {
  const copyId = copy.content.project.id;
  const tombstones = await selectTombstones(database);
  if (tombstones.has(copyId) || (await findProjectRecord(database, copyId))) return;
  await insertSavedProject(database, copy, new Date().toISOString());
}

async function saveMergedProject(
  database: Database,
  saved: SavedProject | null,
  merged: VersionedContent,
): Promise<void> {
  const projectId = merged.content.project.id;
  if (saved) {
    await updateSavedProject(database, saved, merged);
    await database.runAsync('UPDATE projects SET deletedAt = NULL WHERE id = ?', [projectId]);
  } else {
    await insertSavedProject(database, merged, new Date().toISOString());
    await deleteTombstone(database, projectId);
  }
}
