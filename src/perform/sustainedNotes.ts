// A latched Note toggle and a Note fader above 0 keep their note on after the finger lifts.
import { encodeNoteOff, getAddressKey } from '@/src/midi/messages';
import type { Control } from '@/src/project/types';

import { type ControlOutput, sendControlMessage } from './controlOutput';

export function listSustainedNotes(output: ControlOutput, controls: readonly Control[]): Control[] {
  return controls.filter(({ id, msgType }) => msgType === 'note' && output.stateTable.isOn(id));
}

/** Sends Note Off for each of `controls` that sustains a note, and turns that control off. */
export function releaseSustainedNotes(output: ControlOutput, controls: readonly Control[]): void {
  for (const control of listSustainedNotes(output, controls)) {
    sendControlMessage(output, control, encodeNoteOff(control.channel, control.number));
    output.stateTable.turnOff(control.id);
  }
}

/**
 * Releases the latched Note toggles among `controls`, which are leaving the screen. Note faders
 * keep their value, because a lighting desk takes their Note Off as a blackout.
 */
export function releaseNoteToggles(output: ControlOutput, controls: readonly Control[]): void {
  const toggles = controls.filter(({ kind }) => kind === 'toggle');
  releaseSustainedNotes(output, toggles);
}

/** Releases the notes of the `previousControls` that are remapped or missing in `controls`. */
export function releaseRemappedNotes(
  output: ControlOutput,
  previousControls: readonly Control[],
  controls: readonly Control[],
): void {
  const candidates = previousControls.filter(
    (control, index) => control !== controls[index] && output.stateTable.isOn(control.id),
  );
  if (candidates.length === 0) return;

  const controlsById = new Map(controls.map((control) => [control.id, control]));
  for (const previousControl of candidates) {
    const control = controlsById.get(previousControl.id);
    if (control && getAddressKey(control) === getAddressKey(previousControl)) continue;
    releaseSustainedNotes(output, [previousControl]);
    // A CC control that became a Note control has not turned its note on.
    if (control?.msgType === 'note') output.stateTable.turnOff(control.id);
  }
}
