import type { CueFilter } from '@/src/project/types';

export type TempoFilter = Pick<CueFilter, 'minTempo' | 'maxTempo'>;

/** Returns null if the filter has no bounds. */
export function formatTempoFilter({ minTempo, maxTempo }: TempoFilter): string | null {
  if (minTempo === null) return maxTempo === null ? null : `Up to ${maxTempo} BPM`;
  if (maxTempo === null) return `From ${minTempo} BPM`;
  return minTempo === maxTempo ? `${minTempo} BPM` : `${minTempo}–${maxTempo} BPM`;
}

/** Swaps bounds that were entered in reverse, which would match nothing. */
export function sortTempoBounds({ minTempo, maxTempo }: TempoFilter): TempoFilter {
  const isReversed = minTempo !== null && maxTempo !== null && minTempo > maxTempo;
  return isReversed ? { minTempo: maxTempo, maxTempo: minTempo } : { minTempo, maxTempo };
}
