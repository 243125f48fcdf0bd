import type { Control, ProjectContent } from '@/src/project/types';

import { createTestControl, createTestCue, createTestProject } from './factories';

/** Lists the integers from `first` to `last`, inclusive. */
export function listNumbers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Creates one cue for each of `numbers`, with a button on that CC in its first cell. */
export function createProjectUsingNumbers(
  numbers: readonly number[],
  { channel = 1, controls = [] }: { channel?: number; controls?: readonly Control[] } = {},
): ProjectContent {
  const cues = numbers.map((number) => createTestCue({ title: `Cue for CC ${number}` }));
  const buttons = cues.map(({ id }, index) =>
    createTestControl({ cueId: id, channel, number: numbers[index] }),
  );
  return createTestProject({ cues, controls: [...buttons, ...controls] });
}
