import { subDays } from 'date-fns/subDays';

import type { SqlValue } from './Database';
import { runTransaction } from './databaseQueue';
import { selectProjectRecords } from './projectRows';
import { selectProjectSummaries } from './projectSummaries';
import type { StorageContext } from './storageContext';
import { saveTombstone } from './tombstoneRows';
import {
  type DeletedProjectSummary,
  type ProjectRepository,
  RECENTLY_DELETED_DAY_COUNT,
} from './types';

type RecentlyDeleted = Pick<
  ProjectRepository,
  'listDeletedProjects' | 'deleteProject' | 'restoreProject' | 'purgeProject'
>;

export function createRecentlyDeleted(context: StorageContext): RecentlyDeleted {
  async function setDeletedAt(projectId: string, deletedAt: string | null): Promise<void> {
    await context.enqueueTask((database) =>
      database.runAsync('UPDATE projects SET deletedAt = ? WHERE id = ?', [deletedAt, projectId]),
    );
    context.listChanges.emit();
  }

  return {
    async listDeletedProjects() {
      const summaries = await context.enqueueTask((database) =>
        selectProjectSummaries(database, context.drafts, 'deletedAt > ?', [getExpiryCutoff()]),
      );
      return summaries
        .filter((summary): summary is DeletedProjectSummary => summary.deletedAt !== null)
        .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
    },

    deleteProject: (projectId) => setDeletedAt(projectId, new Date().toISOString()),

    async restoreProject(projectId) {
      await setDeletedAt(projectId, null);
      context.localEdits.emit();
    },

    async purgeProject(projectId) {
      await purgeProjects(context, 'id = ? AND deletedAt IS NOT NULL', [projectId]);
      context.listChanges.emit();
    },
  };
}

export function purgeExpiredProjects(context: StorageContext): Promise<void> {
  return purgeProjects(context, 'deletedAt <= ?', [getExpiryCutoff()]);
}

function getExpiryCutoff(): string {
  return subDays(new Date(), RECENTLY_DELETED_DAY_COUNT).toISOString();
}

function purgeProjects(
  context: StorageContext,
  where: string,
  parameters: SqlValue[],
): Promise<void> {
  return context.enqueueTask(async (database) => {
    for (const { project, version } of await selectProjectRecords(database, where, parameters)) {
      await runTransaction(database, async () => {
        await database.runAsync('DELETE FROM projects WHERE id = ?', [project.id]);
        await saveTombstone(database, project.id, version.versionVector);
      });
      context.drafts.delete(project.id);
      // Sync can bring the project back with a lower edit count, which must not be counted again.
      context.renewDeviceId();
    }
  });
}
