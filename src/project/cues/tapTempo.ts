import { clampToRange } from '@/src/utils/numberRange';

import { TEMPO_RANGE } from '../limits';

const MINUTE_MS = 60_000;
const MAX_TAP_INTERVAL_MS = MINUTE_MS / TEMPO_RANGE.min;
const MAX_TAP_COUNT = 8;

/** Returns the recent taps. A pause longer than a beat at the lowest tempo starts a new series. */
export function appendTapTime(tapTimesMs: readonly number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? timeMs);
  if (intervalMs > MAX_TAP_INTERVAL_MS) return [timeMs];
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo in whole beats per minute, or null before the second tap. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  const beatMs = (Math.max(...tapTimesMs) - Math.min(...tapTimesMs)) / (tapTimesMs.length - 1);
  return clampToRange(Math.round(MINUTE_MS / beatMs), TEMPO_RANGE);
}
