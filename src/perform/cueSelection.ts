import { findCue } from '@/src/project/findCue';
import type { Cue, ProjectContent } from '@/src/project/types';

import { findAdjacentCue } from './cueNavigation';
import type { PerformState } from './types';

export type CueSelection = Pick<PerformState, 'currentCueId' | 'standbyCueId'>;

/** Returns the selection in which `cue` is current but was not sent, so GO would send it. */
export function getUnsentSelection({ project }: ProjectContent, cue: Cue | null): CueSelection {
  const currentCueId = cue?.id ?? null;
  return { currentCueId, standbyCueId: project.cueTriggerMode === 'go' ? currentCueId : null };
}

/** Returns the selection after `cue` was sent. */
export function getSentSelection({ project, cues }: ProjectContent, cue: Cue): CueSelection {
  const standbyCue = project.cueTriggerMode === 'go' ? findAdjacentCue(cues, cue.id, 1) : null;
  return { currentCueId: cue.id, standbyCueId: standbyCue?.id ?? null };
}

/** Falls back to the first cue if `savedCueId` is null or no longer exists. */
export function getInitialSelection(
  content: ProjectContent,
  savedCueId: string | null,
): CueSelection {
  return getUnsentSelection(content, findCue(content.cues, savedCueId) ?? content.cues[0] ?? null);
}

/** Returns `selection` as it applies after `previousContent` was edited into `content`. */
export function getSelectionAfterEdit(
  selection: CueSelection,
  previousContent: ProjectContent,
  content: ProjectContent,
): CueSelection {
  if (selection.currentCueId === null) return getInitialSelection(content, null);

  const { cues, project } = content;
  const currentCue =
    findCueOrSuccessor(previousContent.cues, cues, selection.currentCueId) ?? cues.at(-1) ?? null;
  const wasCurrentOnStandby = selection.standbyCueId === selection.currentCueId;
  const staysInGoMode =
    previousContent.project.cueTriggerMode === 'go' && project.cueTriggerMode === 'go';
  if (!currentCue || wasCurrentOnStandby || !staysInGoMode) {
    return getUnsentSelection(content, currentCue);
  }

  // The last cue was sent, and the edit may have added one after it.
  if (selection.standbyCueId === null) return getSentSelection(content, currentCue);
  const standbyCue = findCueOrSuccessor(previousContent.cues, cues, selection.standbyCueId);
  return { currentCueId: currentCue.id, standbyCueId: standbyCue?.id ?? null };
}

/** Returns cue `cueId` or, if it was deleted, the first of the following cues that remains. */
function findCueOrSuccessor(
  previousCues: readonly Cue[],
  cues: readonly Cue[],
  cueId: string,
): Cue | null {
  const previousPosition = findCue(previousCues, cueId)?.position ?? 0;
  for (const { id } of previousCues.slice(previousPosition)) {
    const cue = findCue(cues, id);
    if (cue) return cue;
  }
  return null;
}
