import { findCue } from '@/src/project/findCue';
import { clampToRange } from '@/src/utils/numberRange';
import { formatCount, truncateCodePoints } from '@/src/utils/text';

import { CUE_DEFAULTS } from '../defaults';
import { EditRefusedError } from '../EditRefusedError';
import { assertControlCount } from '../layout/addControl';
import { MAX_CUE_COUNT, MAX_CUE_TITLE_LENGTH } from '../limits';
import type { Cue, ProjectContent } from '../types';
import { moveItem } from './moveItem';

const COPY_SUFFIX = ' copy';

/** The fields that users enter in the cue form or import from a spreadsheet. */
export type CueFields = Omit<Cue, 'id' | 'projectId' | 'position' | 'useSharedLayout'>;

/** Returns the message for users if `addedCount` more cues do not fit beside `cueCount` cues. */
export function findCueLimitProblem(cueCount: number, addedCount: number): string | null {
  const freeCount = MAX_CUE_COUNT - cueCount;
  if (addedCount <= freeCount) return null;
  const advice =
    freeCount > 0 ? `Shorten the list to ${formatCount(freeCount, 'cue')}.` : 'Delete some first.';
  return `A show holds up to ${formatCount(MAX_CUE_COUNT, 'cue')}. ${advice}`;
}

export function appendCues(
  content: ProjectContent,
  newCues: readonly CueFields[],
  createUuid: () => string,
): ProjectContent {
  if (newCues.length === 0) return content;
  assertCuesFit(content, newCues.length);
  const appendedCues = newCues.map((fields, index) => ({
    ...CUE_DEFAULTS,
    ...fields,
    id: createUuid(),
    projectId: content.project.id,
    position: content.cues.length + index,
  }));
  return { ...content, cues: [...content.cues, ...appendedCues] };
}

export function updateCue(
  content: ProjectContent,
  cueId: string,
  fields: CueFields,
): ProjectContent {
  const cue = findCue(content.cues, cueId);
  if (!cue) return content;
  return {
    ...content,
    cues: content.cues.map((other) => (other === cue ? { ...cue, ...fields } : other)),
  };
}

/** `toIndex` is clamped to the setlist. */
export function moveCue(content: ProjectContent, cueId: string, toIndex: number): ProjectContent {
  const cue = findCue(content.cues, cueId);
  const position = clampToRange(toIndex, { min: 0, max: content.cues.length - 1 });
  if (!cue || cue.position === position) return content;
  return { ...content, cues: renumberCues(moveItem(content.cues, cue.position, position)) };
}

/**
 * Inserts a copy after the cue. The copied controls keep their MIDI numbers, because the user's
 * software has learned them.
 */
export function duplicateCue(
  content: ProjectContent,
  cueId: string,
  createUuid: () => string,
): ProjectContent {
  const cue = findCue(content.cues, cueId);
  if (!cue) return content;
  const ownControls = content.controls.filter((control) => control.cueId === cueId);
  assertCuesFit(content, 1);
  assertControlCount(content.controls.length + ownControls.length);

  const shortTitle = truncateCodePoints(cue.title, MAX_CUE_TITLE_LENGTH - COPY_SUFFIX.length);
  const copy = { ...cue, id: createUuid(), title: shortTitle.trimEnd() + COPY_SUFFIX };
  const copiedControls = ownControls.map((control) => ({
    ...control,
    id: createUuid(),
    cueId: copy.id,
  }));
  return {
    ...content,
    cues: renumberCues(content.cues.flatMap((other) => (other === cue ? [cue, copy] : other))),
    controls: [...content.controls, ...copiedControls],
  };
}

/** Also deletes the cue's own controls. */
export function deleteCue(content: ProjectContent, cueId: string): ProjectContent {
  if (!findCue(content.cues, cueId)) return content;
  return {
    ...content,
    cues: renumberCues(content.cues.filter(({ id }) => id !== cueId)),
    controls: content.controls.filter((control) => control.cueId !== cueId),
  };
}

function renumberCues(cues: readonly Cue[]): Cue[] {
  return cues.map((cue, position) => (cue.position === position ? cue : { ...cue, position }));
}

function assertCuesFit(content: ProjectContent, addedCount: number): void {
  const problem = findCueLimitProblem(content.cues.length, addedCount);
  if (problem) throw new EditRefusedError(problem);
}
