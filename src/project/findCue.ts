import type { Cue } from './types';

const cueIndexCache = new WeakMap<readonly Cue[], ReadonlyMap<string, Cue>>();

/** Takes constant time after the first call with `cues`, so a long setlist delays no send. */
export function findCue(cues: readonly Cue[], cueId: string | null): Cue | null {
  if (cueId === null) return null;
  let cuesById = cueIndexCache.get(cues);
  if (!cuesById) {
    cuesById = new Map(cues.map((cue) => [cue.id, cue]));
    cueIndexCache.set(cues, cuesById);
  }
  return cuesById.get(cueId) ?? null;
}
