import { createNoticeStore } from '@/src/notices/noticeStore';
import type { ContentEdit } from '@/src/project/projectStore';
import type { ProjectContent } from '@/src/project/types';
import { loadSettingsStore } from '@/src/settings/settingsStore';
import { openStorage } from '@/src/storage/openStorage';
import type { OpenProject } from '@/src/storage/types';

import { createTestUuid } from './factories';
import { createFakeAppLifecycle, createMemoryStorage } from './fakeDevice';
import { createTestDatabases } from './openTestDatabase';

const TABLE_NAMES = ['projects', 'cues', 'controls', 'endpoints', 'tombstones'];

export function createStorageServices() {
  const databases = createTestDatabases();
  return {
    databases,
    openDatabase: databases.openDatabase,
    keyValueStorage: createMemoryStorage(),
    createUuid: createTestUuid,
    appLifecycle: createFakeAppLifecycle(),
  };
}

export type StorageFixture = Awaited<ReturnType<typeof openStorageFixture>>;

/** Opens the app's storage on a real SQLite. Pass another fixture's `services` to relaunch it. */
export async function openStorageFixture(services = createStorageServices()) {
  const noticeStore = createNoticeStore();
  const settingsStore = await loadSettingsStore(services.keyValueStorage, noticeStore);
  const storage = await openStorage({ services, noticeStore, settingsStore });
  const { databases } = services;
  const repository = storage.projectRepository;

  async function openProject(projectId: string): Promise<OpenProject> {
    const project = await storage.openProject(projectId);
    if (!project) throw new Error(`project ${projectId} does not exist`);
    return project;
  }

  return {
    services,
    databases,
    noticeStore,
    settingsStore,
    storage,
    repository,
    openProject,
    flushEdits: storage.syncRepository.flushEdits,
    /** Inserts and opens `content`, leaving no write pending. */
    async openNewProject(content: ProjectContent): Promise<OpenProject> {
      await repository.insertProject(content);
      const project = await openProject(content.project.id);
      await storage.syncRepository.flushEdits();
      return project;
    },
    listProjectNames: async () => (await repository.listProjects()).map(({ name }) => name),
    dumpTables: () => TABLE_NAMES.map((name) => databases.queryRows(`SELECT * FROM ${name}`)),
  };
}

/** Closes `fixture` and opens the same files again. */
export async function relaunchStorage(fixture: StorageFixture): Promise<StorageFixture> {
  await fixture.storage.close();
  return openStorageFixture(fixture.services);
}

export function createRenameEdit(name: string): ContentEdit {
  return (content) => ({ ...content, project: { ...content.project, name } });
}
