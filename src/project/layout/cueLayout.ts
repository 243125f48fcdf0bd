import { findCue } from '@/src/project/findCue';

import type { ProjectContent } from '../types';
import { assertControlCount } from './addControl';

/** Hides or shows the own controls of cue `cueId`. */
export function setUseSharedLayout(
  content: ProjectContent,
  cueId: string,
  useSharedLayout: boolean,
): ProjectContent {
  const cue = findCue(content.cues, cueId);
  if (!cue || cue.useSharedLayout === useSharedLayout) return content;
  const cues = content.cues.map((other) => (other === cue ? { ...cue, useSharedLayout } : other));
  return { ...content, cues };
}

/** Counts each cue's own controls, hidden or not, by cue id. A cue with none has no entry. */
export function countOwnControls(content: ProjectContent): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { cueId } of content.controls) {
    if (cueId !== null) counts.set(cueId, (counts.get(cueId) ?? 0) + 1);
  }
  return counts;
}

/**
 * Replaces the target cue's own controls with copies of the source cue's, and shows them. The
 * copies keep their MIDI numbers, so they drive what the user's software has already learned.
 */
export function copyCueLayout(
  content: ProjectContent,
  { sourceCueId, targetCueId }: { sourceCueId: string; targetCueId: string },
  createId: () => string,
): ProjectContent {
  const sourceControls = content.controls.filter(({ cueId }) => cueId === sourceCueId);
  if (sourceCueId === targetCueId || sourceControls.length === 0) return content;

  const controls = [
    ...content.controls.filter(({ cueId }) => cueId !== targetCueId),
    ...sourceControls.map((control) => ({ ...control, id: createId(), cueId: targetCueId })),
  ];
  assertControlCount(controls.length);
  return setUseSharedLayout({ ...content, controls }, targetCueId, false);
}
