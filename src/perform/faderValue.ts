import type { Control } from '@/src/project/types';
import { clampToRange, type NumberRange } from '@/src/utils/numberRange';

type FaderRange = Pick<Control, 'min' | 'max'>;

const FRACTION_RANGE: NumberRange = { min: 0, max: 1 };

/** Returns the value at `fraction` (0 to 1) of the travel. `min > max` inverts the fader. */
export function getFaderValue({ min, max }: FaderRange, fraction: number): number {
  return Math.round(min + clampToRange(fraction, FRACTION_RANGE) * (max - min));
}

/**
 * The inverse of `getFaderValue`. A `value` that was stored before the range was edited maps to
 * the nearer end. Returns 0 if `min` equals `max`.
 */
export function getFaderFraction({ min, max }: FaderRange, value: number): number {
  if (min === max) return 0;
  return clampToRange((value - min) / (max - min), FRACTION_RANGE);
}
