import type { NoticeStore } from '@/src/notices/noticeStore';
import type { SettingsStore } from '@/src/settings/settingsStore';

import type { Database } from './Database';
import { type Draft, hasUnsavedChanges, writeDraft } from './draft';
import type { StorageContext } from './storageContext';

/** Counted from the first unsaved change. It leaves half of the 500 ms budget for the write. */
const AUTOSAVE_DELAY_MS = 250;
const RETRY_DELAY_MS = 2000;
const WRITE_FAILED_WARNING = 'Changes aren’t saved yet. Keep Cuelight open and free up storage.';

export interface Autosave {
  /** Schedules a write of `draft`, which the caller has just changed. */
  recordChange: (draft: Draft) => void;
  /** Writes every draft now. Returns false if a write failed and a retry is scheduled. */
  flushDrafts: () => Promise<boolean>;
  /** Queues the last write of every draft. */
  stopAutosave: () => void;
}

export function createAutosave(
  context: StorageContext,
  noticeStore: NoticeStore,
  settingsStore: SettingsStore,
): Autosave {
  const { showNotice, setPersistentWarning } = noticeStore.getState();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isWarningShown = false;
  let isStopped = false;

  async function flushDrafts(): Promise<boolean> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    return !isStopped && context.enqueueTask(saveDrafts);
  }

  async function saveDrafts(database: Database): Promise<boolean> {
    let hasFailed = false;
    for (const [projectId, draft] of context.drafts) {
      try {
        if (hasUnsavedChanges(draft)) await saveDraft(database, draft);
      } catch {
        hasFailed = true;
      }
      if (draft.openCount === 0 && !hasUnsavedChanges(draft)) context.drafts.delete(projectId);
    }
    if (hasFailed !== isWarningShown) setPersistentWarning(hasFailed ? WRITE_FAILED_WARNING : null);
    isWarningShown = hasFailed;
    clearTimeout(retryTimer);
    if (hasFailed && !isStopped) retryTimer = setTimeout(flushDrafts, RETRY_DELAY_MS);
    return !hasFailed;
  }

  async function saveDraft(database: Database, draft: Draft): Promise<void> {
    const isContentEdit = draft.content !== draft.saved.content;
    await writeDraft(database, draft, context.getDeviceId());
    if (!isContentEdit) return;
    if (settingsStore.getState().settings.showsAutosaveNotices) showNotice('Saved');
    context.localEdits.emit();
  }

  return {
    flushDrafts,
    recordChange(draft) {
      draft.changeCount += 1;
      if (!isStopped) flushTimer ??= setTimeout(flushDrafts, AUTOSAVE_DELAY_MS);
    },
    stopAutosave() {
      void flushDrafts();
      isStopped = true;
    },
  };
}
