import { getNextCue, getPreviousCue, isGoActive } from '@/src/perform/cueNavigation';
import type { Cue } from '@/src/project/types';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';

interface AdjacentCues {
  previousCue: Cue | null;
  /** The cue that Next sends. In GO mode it is the standby cue. */
  nextCue: Cue | null;
  isGoMode: boolean;
}

export function useAdjacentCues(): AdjacentCues {
  const cues = useProjectStore((state) => state.content.cues);
  const triggerMode = useProjectStore((state) => state.content.project.cueTriggerMode);
  const currentCueId = usePerformStore((state) => state.currentCueId);
  const standbyCueId = usePerformStore((state) => state.standbyCueId);
  const isEditing = usePerformStore((state) => state.isEditing);
  const navigationState = { currentCueId, standbyCueId, isEditing };
  return {
    previousCue: getPreviousCue(cues, navigationState, triggerMode),
    nextCue: getNextCue(cues, navigationState, triggerMode),
    isGoMode: isGoActive(navigationState, triggerMode),
  };
}
