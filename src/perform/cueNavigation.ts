import { findCue } from '@/src/project/findCue';
import type { Cue, CueTriggerMode } from '@/src/project/types';

import type { PerformState } from './types';

type NavigationState = Pick<PerformState, 'currentCueId' | 'standbyCueId' | 'isEditing'>;

/** Returns the cue before (`offset` -1) or after (`offset` 1) cue `cueId`. */
export function findAdjacentCue(
  cues: readonly Cue[],
  cueId: string | null,
  offset: -1 | 1,
): Cue | null {
  const cue = findCue(cues, cueId);
  if (!cue) return null;
  return cues[cue.position + offset] ?? null;
}

/** Returns true if a tap or Previous only moves the standby cue, and Next is GO. */
export function isGoActive(state: NavigationState, cueTriggerMode: CueTriggerMode): boolean {
  return cueTriggerMode === 'go' && !state.isEditing;
}

/** Returns the cue that Next or GO makes current, or null if it does nothing. */
export function getNextCue(
  cues: readonly Cue[],
  state: NavigationState,
  cueTriggerMode: CueTriggerMode,
): Cue | null {
  if (isGoActive(state, cueTriggerMode)) return findCue(cues, state.standbyCueId);
  return findAdjacentCue(cues, state.currentCueId, 1);
}

/** Returns the cue that Previous selects or puts on standby, or null if it does nothing. */
export function getPreviousCue(
  cues: readonly Cue[],
  state: NavigationState,
  cueTriggerMode: CueTriggerMode,
): Cue | null {
  if (!isGoActive(state, cueTriggerMode)) return findAdjacentCue(cues, state.currentCueId, -1);
  if (state.standbyCueId === null) return cues.at(-1) ?? null;
  return findAdjacentCue(cues, state.standbyCueId, -1);
}
