import { CONTROL_COLORS } from '@/src/theme/tokens';
import { truncateCodePoints } from '@/src/utils/text';

import { CONTROL_DEFAULTS } from '../defaults';
import { MAX_CONTROL_LABEL_LENGTH } from '../limits';
import type { Control } from '../types';

const PALETTE: readonly string[] = Object.values(CONTROL_COLORS);

/** Returns the palette colour after that of the newest of `neighbors`. */
export function getNextColor(neighbors: readonly Control[]): string {
  const lastIndex = PALETTE.indexOf(neighbors.at(-1)?.color ?? '');
  return PALETTE[lastIndex + 1] ?? CONTROL_DEFAULTS.color;
}

/** Returns "`stem` N" with the lowest N from `firstNumber` that none of `neighbors` has. */
export function getNumberedLabel(
  neighbors: readonly Control[],
  stem: string,
  firstNumber: number,
): string {
  const usedLabels = new Set(neighbors.map(({ label }) => label));
  for (let number = firstNumber; ; number += 1) {
    const suffix = ` ${number}`;
    const label = truncateCodePoints(stem, MAX_CONTROL_LABEL_LENGTH - suffix.length) + suffix;
    if (!usedLabels.has(label)) return label;
  }
}

/** Returns the label for a copy: "Pad" gives "Pad 2", "Scene 4" gives "Scene 5", blank stays blank. */
export function getCopyLabel(neighbors: readonly Control[], label: string): string {
  if (label.trim() === '') return label;
  const [, stem = label, number = '1'] = /^(.+) (\d{1,4})$/.exec(label) ?? [];
  return getNumberedLabel(neighbors, stem, Number(number) + 1);
}
