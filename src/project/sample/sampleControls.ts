// The sample show's 8×6 grid. Each cue's own controls fill the cells that the shared ones leave.
import { CONTROL_COLORS } from '@/src/theme/tokens';

import type { Control, GridRect } from '../types';
import type { SampleCue } from './sampleCues';

/** A control before it has an id and a MIDI address. */
export type SampleControl = GridRect &
  Pick<Control, 'kind' | 'label' | 'color'> &
  Partial<Pick<Control, 'icon' | 'orientation'>>;

const { blue, cyan, teal, green, yellow, orange, red, pink, purple, indigo } = CONTROL_COLORS;

const EFFECT_STYLES = {
  Drive: { icon: 'lightning-bolt', color: orange },
  Echo: { icon: 'access-point', color: teal },
  Freeze: { icon: 'snowflake', color: blue },
  Haze: { icon: 'weather-fog', color: cyan },
  Loop: { icon: 'repeat', color: pink },
  Reverb: { icon: 'blur', color: pink },
  Rotary: { icon: 'fan', color: teal },
  Shimmer: { icon: 'shimmer', color: cyan },
  Strobe: { icon: 'flare', color: purple },
};

const PAD_STYLES = {
  Chime: { icon: 'bell-ring', color: orange },
  Confetti: { icon: 'party-popper', color: orange },
  Lights: { icon: 'lightbulb-on', color: orange },
  Rain: { icon: 'weather-pouring', color: blue },
  Swell: { icon: 'trending-up', color: purple },
  Waves: { icon: 'waves', color: blue },
};

export type SampleEffectName = keyof typeof EFFECT_STYLES;
export type SamplePadName = keyof typeof PAD_STYLES;

// prettier-ignore
export const SHARED_SAMPLE_CONTROLS: readonly SampleControl[] = [
  { kind: 'fader', label: 'Piano', color: blue, col: 0, row: 0, w: 1, h: 5 },
  { kind: 'fader', label: 'Pad', color: teal, col: 1, row: 0, w: 1, h: 5 },
  { kind: 'fader', label: 'Track', color: orange, col: 3, row: 0, w: 1, h: 5 },
  { kind: 'fader', label: 'Filter', color: cyan, col: 0, row: 5, w: 8, h: 1, orientation: 'horizontal' },
  { kind: 'button', label: 'Play', icon: 'play', color: green, col: 4, row: 0, w: 2, h: 2 },
  { kind: 'button', label: 'Stop', icon: 'stop', color: red, col: 6, row: 0, w: 2, h: 2 },
  { kind: 'toggle', label: 'Click', icon: 'metronome', color: yellow, col: 4, row: 2, w: 2, h: 1 },
  { kind: 'smallButton', label: 'End', icon: 'flag-checkered', color: indigo, col: 7, row: 4, w: 1, h: 1 },
];

export function listSampleCueControls({
  part,
  effects,
  pad,
  sections,
}: SampleCue): SampleControl[] {
  return [
    { kind: 'fader', label: part, color: purple, col: 2, row: 0, w: 1, h: 5 },
    ...(pad ? [createPadButton(pad)] : []),
    // A large button covers toggle slots 0 and 2.
    ...effects.map((name, index) => createEffectToggle(name, pad ? 1 : index)),
    ...sections.map(createSectionButton),
  ];
}

function createPadButton(name: SamplePadName): SampleControl {
  return { kind: 'button', label: name, ...PAD_STYLES[name], col: 6, row: 2, w: 2, h: 2 };
}

/** Slot 0 is beside the shared Click toggle; slots 1 and 2 are the row below. */
function createEffectToggle(name: SampleEffectName, slotIndex: number): SampleControl {
  const cell = { col: slotIndex === 1 ? 4 : 6, row: slotIndex === 0 ? 2 : 3 };
  return { kind: 'toggle', label: name, ...EFFECT_STYLES[name], ...cell, w: 2, h: 1 };
}

function createSectionButton(label: string, index: number): SampleControl {
  const icon = `numeric-${index + 1}-circle`;
  return { kind: 'smallButton', label, icon, color: indigo, col: 4 + index, row: 4, w: 1, h: 1 };
}
