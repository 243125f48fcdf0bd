import { startPerformSession } from '@/src/perform/startPerformSession';
import type { PerformStore } from '@/src/perform/types';
import { createProjectStore, type ProjectStore } from '@/src/project/projectStore';
import type { CueFilter } from '@/src/project/types';
import type { AppLifecycle } from '@/src/services/Services';

import type { AppRuntime } from './appRuntime';

/** The open project: its content, its performance state, and the autosave that follows both. */
export interface ProjectSession {
  projectStore: ProjectStore;
  performStore: PerformStore;
  /** Returns the ids of the matching cues in setlist order. */
  searchCues: (filter: CueFilter) => Promise<string[]>;
  close: () => void;
}

/** Returns null if there is no project `projectId`. */
export async function openProjectSession(
  projectId: string,
  { storage, connection }: AppRuntime,
  appLifecycle: AppLifecycle,
): Promise<ProjectSession | null> {
  const openProject = await storage.openProject(projectId);
  if (!openProject) return null;

  const projectStore = createProjectStore(openProject.content);
  const stopAutosave = projectStore.subscribe(({ content }) => openProject.saveContent(content));
  const performSession = startPerformSession({
    projectStore,
    midiSender: connection.midiSender,
    deviceState: openProject.deviceState,
    deviceStateWriter: openProject.deviceStateWriter,
    appLifecycle,
  });

  return {
    projectStore,
    performStore: performSession.performStore,
    searchCues: openProject.searchCues,
    close() {
      // Releasing latched notes changes device state, so it precedes the last write.
      performSession.dispose();
      stopAutosave();
      openProject.close();
    },
  };
}
