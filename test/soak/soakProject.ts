// Every control and cue has its own address, and the channel of a message gives its sender's role.
import type { Control, Cue, ProjectContent } from '@/src/project/types';

import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from '../factories';

export const MOMENTARY_CHANNEL = 1;
export const LATCHING_CHANNEL = 2;
const FADER_CHANNEL = 3;
export const CUE_CHANNEL = 4;
export const MARKER_CHANNEL = 16;

const CUE_COUNT = 50;
/** Greater than `CUE_COUNT`, so a remapped control does not take the number of another. */
const REMAP_OFFSET = 64;

const CONTROL_TEMPLATES: Partial<Control>[] = [
  { kind: 'button', msgType: 'note', channel: MOMENTARY_CHANNEL },
  { kind: 'smallButton', msgType: 'cc', channel: MOMENTARY_CHANNEL },
  { kind: 'toggle', msgType: 'note', channel: LATCHING_CHANNEL },
  { kind: 'toggle', msgType: 'cc', channel: LATCHING_CHANNEL },
  { kind: 'fader', msgType: 'note', channel: FADER_CHANNEL },
  { kind: 'fader', msgType: 'cc', channel: FADER_CHANNEL },
];

function createCue(number: number): Cue {
  const send = createTestCueSend({ channel: CUE_CHANNEL, number, value: 1 });
  return createTestCue({
    programSend: send,
    delayedSends: [
      { ...send, type: 'note', delayMs: 0 },
      { ...send, type: 'cc', delayMs: 1 + number },
    ],
  });
}

function createControls(cueId: string | null, number: number): Control[] {
  const row = cueId === null ? 0 : 1;
  return CONTROL_TEMPLATES.map((template, col) =>
    createTestControl({ ...template, cueId, number, col, row }),
  );
}

export function createSoakProject(): ProjectContent {
  const cues = Array.from({ length: CUE_COUNT }, (_, index) => createCue(index));
  const cueControls = cues.flatMap((cue, index) => createControls(cue.id, index));
  return createTestProject({
    cues,
    controls: [...createControls(null, CUE_COUNT), ...cueControls],
  });
}

export function remapControl(control: Control): Control {
  return { ...control, number: (control.number + REMAP_OFFSET) % (2 * REMAP_OFFSET) };
}
