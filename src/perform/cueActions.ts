import { findCue } from '@/src/project/findCue';
import type { Cue } from '@/src/project/types';

import { getNextCue, getPreviousCue, isGoActive } from './cueNavigation';
import { getSentSelection, getUnsentSelection } from './cueSelection';
import type { PerformContext } from './performContext';
import { createPressDebouncer } from './pressDebouncer';
import type { CueActions } from './types';

export function createCueActions(context: PerformContext): CueActions {
  const { surface, cueSender, getContent, getStatus, publishStatus, applySelection } = context;
  const debouncer = createPressDebouncer();

  function isNextGo(): boolean {
    return isGoActive(getStatus(), getContent().project.cueTriggerMode);
  }

  /** Makes `cue` current and, outside edit mode, sends it. */
  function activateCue(cue: Cue): void {
    if (context.isDisposed()) return;
    const { currentCueId, isEditing } = getStatus();
    const isCueChange = cue.id !== currentCueId;
    if (isEditing) {
      if (!isCueChange) return;
      cueSender.cancelPendingSends();
      applySelection(getUnsentSelection(getContent(), cue));
      return;
    }
    // A Note Off after a Program Change can miss the patch that is playing the note.
    if (isCueChange) surface.releaseLeavingControls((control) => control.cueId !== null);
    cueSender.sendCue(cue);
    applySelection(getSentSelection(getContent(), cue));
  }

  function selectCue(cueId: string): void {
    const cue = findCue(getContent().cues, cueId);
    if (!cue) return;
    if (isNextGo()) publishStatus({ standbyCueId: cue.id });
    else activateCue(cue);
  }

  return {
    selectCue,

    selectNextCue(source) {
      if ((source === 'pedal' || isNextGo()) && !debouncer.acceptPress()) return;
      const { cues, project } = getContent();
      const cue = getNextCue(cues, getStatus(), project.cueTriggerMode);
      if (cue) activateCue(cue);
    },

    selectPreviousCue(source) {
      if (source === 'pedal' && !debouncer.acceptPress()) return;
      const { cues, project } = getContent();
      const cue = getPreviousCue(cues, getStatus(), project.cueTriggerMode);
      if (cue) selectCue(cue.id);
    },

    sendCurrentCue() {
      const { currentCueId, isEditing } = getStatus();
      const cue = findCue(getContent().cues, currentCueId);
      if (!cue || isEditing || context.isDisposed()) return;
      cueSender.sendCue(cue);
      publishStatus();
    },

    testCueSends(sends) {
      const isSent = cueSender.sendTestList(sends);
      publishStatus();
      return isSent;
    },
  };
}
