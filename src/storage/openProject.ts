import type { CueFilter, DeviceStateWriter } from '@/src/project/types';

import type { Autosave } from './autosave';
import { searchSavedCues, searchUnsavedCues } from './cueRows';
import type { Database } from './Database';
import type { Draft } from './draft';
import { findProjectRecord } from './projectRows';
import { loadDraft, type StorageContext } from './storageContext';
import type { OpenProject } from './types';

/** Only reads, and leaves `lastOpenedAt` to autosave, so a show opens on a full disk. */
export function openProject(
  context: StorageContext,
  autosave: Autosave,
  projectId: string,
): Promise<OpenProject | null> {
  return context.enqueueTask(async (database) => {
    const record = await findProjectRecord(database, projectId);
    if (!record || record.deletedAt !== null) return null;
    const draft = await loadDraft(database, context.drafts, record);
    draft.openCount += 1;
    draft.lastOpenedAt = new Date().toISOString();
    autosave.recordChange(draft);
    return createOpenProject(context, autosave, draft);
  });
}

function createOpenProject(context: StorageContext, autosave: Autosave, draft: Draft): OpenProject {
  return {
    content: draft.content,
    deviceState: { currentCueId: draft.currentCueId, controlStates: new Map(draft.controlStates) },
    deviceStateWriter: createDeviceStateWriter(autosave, draft),

    saveContent(content) {
      if (content === draft.content) return;
      draft.content = content;
      autosave.recordChange(draft);
    },

    async searchCues(filter) {
      await autosave.flushDrafts();
      return context.enqueueTask((database) => searchDraft(database, draft, filter));
    },

    close() {
      draft.openCount -= 1;
      void autosave.flushDrafts();
      context.listChanges.emit();
      context.projectCloses.emit();
    },
  };
}

function createDeviceStateWriter(autosave: Autosave, draft: Draft): DeviceStateWriter {
  return {
    saveCurrentCue(cueId) {
      draft.currentCueId = cueId;
      autosave.recordChange(draft);
    },
    saveControlState(controlId, state) {
      draft.controlStates.set(controlId, state);
      autosave.recordChange(draft);
    },
  };
}

function searchDraft(database: Database, draft: Draft, filter: CueFilter): Promise<string[]> {
  const { project, cues } = draft.content;
  return cues === draft.saved.content.cues
    ? searchSavedCues(database, project.id, filter)
    : searchUnsavedCues(database, cues, filter);
}
