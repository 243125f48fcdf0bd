import { findCue } from './findCue';
import type { Control, ProjectContent } from './types';

/** Returns the controls on the grid of cue `cueId`, oldest first. Null gives the shared ones. */
export function getVisibleControls(content: ProjectContent, cueId: string | null): Control[] {
  const cue = findCue(content.cues, cueId);
  const ownerId = cue && !cue.useSharedLayout ? cue.id : null;
  return content.controls.filter((control) => control.cueId === null || control.cueId === ownerId);
}
