// Checks the rules that involve more than one row.
import type { Control, Cue, ProjectContent } from '@/src/project/types';

import { ImportError } from './ImportError';
import { describeRow } from './projectRows';

/** Throws an `ImportError` for the first repeated id or reference to something outside the file. */
export function checkReferences({ project, cues, controls }: ProjectContent): void {
  const cueIds = new Set<string>();
  const controlIds = new Set<string>();

  function checkRow(row: Cue | Control, usedIds: Set<string>, subject: string): void {
    if (usedIds.has(row.id)) {
      throw new ImportError(`${subject} has a duplicate id: another item in the file uses it.`);
    }
    if (row.projectId !== project.id) {
      throw new ImportError(`${subject} belongs to a project that isn’t in the file.`);
    }
    usedIds.add(row.id);
  }

  cues.forEach((cue, index) => checkRow(cue, cueIds, describeRow('Cue', index, cue.title)));
  controls.forEach((control, index) => {
    const subject = describeRow('Control', index, control.label);
    checkRow(control, controlIds, subject);
    if (control.cueId !== null && !cueIds.has(control.cueId)) {
      throw new ImportError(`${subject} belongs to a cue that isn’t in the file.`);
    }
  });
}

/** Sorts `cues` by position and renumbers them from 0. Two cues at one position are an error. */
export function sortCues(cues: readonly Cue[]): Cue[] {
  const usedPositions = new Set<number>();
  cues.forEach(({ position, title }, index) => {
    if (usedPositions.has(position)) {
      const subject = describeRow('Cue', index, title);
      throw new ImportError(`${subject} has the same position (${position}) as another cue.`);
    }
    usedPositions.add(position);
  });
  return [...cues]
    .sort((first, second) => first.position - second.position)
    .map((cue, position) => ({ ...cue, position }));
}
