import { markContentUpdated } from '@/src/project/projectStore';
import { createEditedVersion } from '@/src/sync/projectVersion';

import type { Autosave } from './autosave';
import type { Database } from './Database';
import { runTransaction } from './databaseQueue';
import { findProjectRecord, type ProjectRecord } from './projectRows';
import { selectProjectSummaries } from './projectSummaries';
import { createRecentlyDeleted } from './recentlyDeleted';
import { insertSavedProject, readSavedProject } from './savedProject';
import { loadDraft, type StorageContext } from './storageContext';
import type { ProjectRepository } from './types';

export function createProjectRepository(
  context: StorageContext,
  autosave: Autosave,
): ProjectRepository {
  const { enqueueTask, drafts, listChanges, localEdits } = context;

  return {
    ...createRecentlyDeleted(context),
    onChange: listChanges.subscribe,

    async listProjects() {
      const summaries = await enqueueTask((database) =>
        selectProjectSummaries(database, drafts, 'deletedAt IS NULL'),
      );
      return summaries.sort(
        (first, second) => Date.parse(second.lastOpenedAt) - Date.parse(first.lastOpenedAt),
      );
    },

    async readProject(projectId) {
      await autosave.flushDrafts();
      return enqueueTask(async (database) => {
        const record = await getProjectRecord(database, projectId);
        return (drafts.get(projectId) ?? (await readSavedProject(database, record))).content;
      });
    },

    async insertProject(content, options) {
      await enqueueTask(async (database) => {
        if (await findProjectRecord(database, content.project.id)) {
          throw new Error(`project ${content.project.id} already exists`);
        }
        const inserted = createEditedVersion(content, {}, context.getDeviceId());
        const now = new Date().toISOString();
        await runTransaction(database, () => insertSavedProject(database, inserted, now, options));
      });
      listChanges.emit();
      localEdits.emit();
    },

    async editProject(projectId, edit) {
      await enqueueTask(async (database) => {
        const record = await getProjectRecord(database, projectId);
        const draft = await loadDraft(database, drafts, record);
        const editedContent = edit(draft.content);
        if (editedContent === draft.content) return;
        draft.content = markContentUpdated(editedContent);
        autosave.recordChange(draft);
      }).finally(autosave.flushDrafts);
      listChanges.emit();
    },

    async setSyncEnabled(projectId, syncEnabled) {
      const sql = 'UPDATE projects SET syncEnabled = ? WHERE id = ?';
      await enqueueTask((database) => database.runAsync(sql, [Number(syncEnabled), projectId]));
      listChanges.emit();
      if (syncEnabled) localEdits.emit();
    },
  };
}

async function getProjectRecord(database: Database, projectId: string): Promise<ProjectRecord> {
  const record = await findProjectRecord(database, projectId);
  if (!record) throw new Error(`project ${projectId} does not exist`);
  return record;
}
