import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { PerformState } from '@/src/perform/types';
import { EditRefusedError } from '@/src/project/EditRefusedError';
import { findCue } from '@/src/project/findCue';
import type { ContentEdit, ProjectState } from '@/src/project/projectStore';
import type { Cue } from '@/src/project/types';
import { playWarningHaptic } from '@/src/services/haptics';

import { useNoticeStore } from './appContext';
import type { ProjectSession } from './projectSession';

export const ProjectSessionContext = createContext<ProjectSession | null>(null);

export function useProjectSession(): ProjectSession {
  return useRequiredContext(ProjectSessionContext, 'ProjectSessionContext');
}

export function useProjectStore<Value>(selector: (state: ProjectState) => Value): Value {
  return useStore(useProjectSession().projectStore, selector);
}

export function usePerformStore<Value>(selector: (state: PerformState) => Value): Value {
  return useStore(useProjectSession().performStore, selector);
}

/** Returns null while the project has no cues. */
export function useCurrentCue(): Cue | null {
  const currentCueId = usePerformStore((state) => state.currentCueId);
  return useProjectStore(({ content }) => findCue(content.cues, currentCueId));
}

/** Returns `applyEdit` for screens: a refused edit shows its reason and returns false. */
export function useApplyEdit(): (edit: ContentEdit, mergeKey?: string) => boolean {
  const applyEdit = useProjectStore((state) => state.applyEdit);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const dismissTransientWarning = useNoticeStore((state) => state.dismissTransientWarning);

  return useCallback(
    (edit, mergeKey) => {
      try {
        applyEdit(edit, mergeKey);
        dismissTransientWarning();
        return true;
      } catch (error) {
        if (!(error instanceof EditRefusedError)) throw error;
        showNotice(error.message, 'warning');
        playWarningHaptic();
        return false;
      }
    },
    [applyEdit, showNotice, dismissTransientWarning],
  );
}
