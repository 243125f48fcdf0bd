import { subDays } from 'date-fns';

import { createSampleProject } from '@/src/project/sample/createSampleProject';
import type { ProjectContent } from '@/src/project/types';
import { CONTROL_COLORS } from '@/src/theme/tokens';
import {
  createTestControl,
  createTestCue,
  createTestProject,
  createTestUuid,
} from '@/test/factories';
import { generateProject } from '@/test/generateProject';

type Block = [color: keyof typeof CONTROL_COLORS, col: number, row: number, w: number, h: number];

function createExample(name: string, cueCount: number, ageInDays: number, blocks: Block[]) {
  return createTestProject({
    project: { name, updatedAt: subDays(new Date(), ageInDays).toISOString() },
    cues: Array.from({ length: cueCount }, () => createTestCue()),
    controls: blocks.map(([color, col, row, w, h]) =>
      createTestControl({ color: CONTROL_COLORS[color], col, row, w, h }),
    ),
  });
}

/** Returns a varied library, including an empty project with the longest name. */
// prettier-ignore
export function createExampleProjects(): ProjectContent[] {
  return [
    createSampleProject(createTestUuid),
    createExample('Sunday Service', 6, 1, [
      ['yellow', 0, 0, 2, 2], ['green', 2, 0, 3, 2], ['yellow', 0, 2, 5, 1], ['orange', 0, 3, 2, 2],
      ['pink', 2, 3, 3, 2], ['green', 5, 0, 1, 5], ['green', 6, 0, 1, 5], ['green', 7, 0, 1, 5],
      ['orange', 0, 5, 8, 1],
    ]),
    createExample('The Tempest', 86, 3, [
      ['purple', 0, 0, 8, 1], ['red', 0, 1, 1, 5], ['red', 1, 1, 1, 5], ['red', 2, 1, 1, 5],
      ['purple', 3, 1, 2, 2], ['pink', 5, 1, 3, 1], ['pink', 5, 2, 3, 1], ['orange', 3, 3, 5, 3],
    ]),
    createExample('Club Night', 24, 5, [
      ['teal', 0, 0, 8, 1], ['cyan', 0, 1, 2, 2], ['cyan', 2, 1, 2, 2], ['blue', 0, 3, 2, 3],
      ['indigo', 2, 3, 2, 3], ['indigo', 4, 1, 2, 5], ['purple', 6, 1, 2, 5],
    ]),
    createExample('Year 9 Music Technology: an Introduction to MIDI Controllers and Live Sound 2027', 0, 40, []),
    generateProject({ cueCount: 2, controlCount: 192 }),
  ];
}
