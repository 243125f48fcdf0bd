/** An inclusive range. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
