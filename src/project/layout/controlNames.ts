import { findCue } from '@/src/project/findCue';
import { countCodePoints, truncateCodePoints } from '@/src/utils/text';

import type { Control, ControlKind, ProjectContent } from '../types';

/** Keeps a message that names a cue within two lines on a phone. */
const MAX_QUOTED_TITLE_LENGTH = 30;

export const KIND_NAMES: Record<ControlKind, string> = {
  fader: 'Fader',
  button: 'Button',
  smallButton: 'Small button',
  toggle: 'Toggle',
};

/** Returns the label, or the name of the kind if the label is blank. */
export function getControlName({ label, kind }: Control): string {
  return label.trim() || KIND_NAMES[kind];
}

/** Describes a control as "“Click” on cue 4 (Northern Line)" or "“Play” on all cues". */
export function describeControl(content: ProjectContent, control: Control): string {
  const cue = findCue(content.cues, control.cueId);
  const owner = cue ? `cue ${cue.position + 1} (${shortenTitle(cue.title)})` : 'all cues';
  return `“${getControlName(control)}” on ${owner}`;
}

function shortenTitle(title: string): string {
  if (countCodePoints(title) <= MAX_QUOTED_TITLE_LENGTH) return title;
  return `${truncateCodePoints(title, MAX_QUOTED_TITLE_LENGTH).trimEnd()}…`;
}
