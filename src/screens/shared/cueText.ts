import { formatMusicalKey } from '@/src/project/musicalKeys';
import type { Cue } from '@/src/project/types';

export interface CueDetails {
  tempo: string | null;
  key: string | null;
  scene: string | null;
}

export function formatCueDetails({
  tempo,
  key,
  sceneNumber,
}: Pick<Cue, 'tempo' | 'key' | 'sceneNumber'>): CueDetails {
  return {
    tempo: tempo === null ? null : `${tempo} BPM`,
    key: key === null ? null : formatMusicalKey(key),
    scene: sceneNumber === null ? null : `Scene ${sceneNumber}`,
  };
}

/** Formats the details that a cue has as "128 BPM · A minor · Scene 2B". */
export function formatCueSummary(cue: Pick<Cue, 'tempo' | 'key' | 'sceneNumber'>): string {
  const { tempo, key, scene } = formatCueDetails(cue);
  return [tempo, key, scene].filter((detail) => detail !== null).join(' · ');
}
