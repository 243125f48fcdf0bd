import { encodeAddressValue, type MidiMessage } from '@/src/midi/messages';
import type { Control } from '@/src/project/types';

import { getPressMessage, getReleaseMessage, isMomentaryButton } from './controlMessages';
import { type ControlOutput, sendControlMessage } from './controlOutput';
import { createFaderThrottle } from './faderThrottle';
import { getFaderValue } from './faderValue';
import type { ControlPredicate } from './types';

/** The controls that have a finger on them. Each press is released exactly once. */
export interface HeldControls {
  pressControl: (control: Control) => void;
  moveFader: (controlId: string, fraction: number) => void;
  releaseControl: (controlId: string) => void;
  /**
   * Releases the matching controls although their fingers may still be down. Their trailing fader
   * values leave now: a later one could overwrite the next cue's sends or wait on a paused timer.
   */
  releaseControls: (isMatch: ControlPredicate) => void;
}

interface Press {
  /** The control as it was mapped when the finger landed. */
  control: Control;
  releaseMessage: MidiMessage | null;
  hasMoved: boolean;
  /** A resting finger also produces moves, which leave the value as it was. */
  hasChangedValue: boolean;
}

export function createHeldControls(output: ControlOutput): HeldControls {
  const { stateTable } = output;
  const presses = new Map<string, Press>();
  const faderThrottle = createFaderThrottle(
    (fader, value) => sendControlMessage(output, fader, encodeAddressValue(fader, value)),
    output.onAsyncChange,
  );

  function flipToggle(toggle: Control): void {
    const latched = !stateTable.getState(toggle.id).latched;
    const message = latched ? getPressMessage(toggle) : encodeAddressValue(toggle, 0);
    sendControlMessage(output, toggle, message);
    stateTable.updateState(toggle.id, { latched });
  }

  function pressControl(control: Control): void {
    if (presses.has(control.id)) return;
    if (control.kind === 'toggle') {
      flipToggle(control);
    } else if (control.kind !== 'fader') {
      sendControlMessage(output, control, getPressMessage(control));
    }
    const releaseMessage = isMomentaryButton(control) ? getReleaseMessage(control) : null;
    presses.set(control.id, { control, releaseMessage, hasMoved: false, hasChangedValue: false });
    stateTable.updateState(control.id, { isPressed: true });
  }

  function moveFader(controlId: string, fraction: number): void {
    const press = presses.get(controlId);
    // A gesture on a fader of zero length gives NaN, which is not a MIDI data byte.
    if (press?.control.kind !== 'fader' || Number.isNaN(fraction)) return;
    press.hasMoved = true;
    const value = getFaderValue(press.control, fraction);
    if (value === stateTable.getState(controlId).value) return;
    press.hasChangedValue = true;
    faderThrottle.submitValue(press.control, value);
    stateTable.updateState(controlId, { value });
  }

  function sendFinalValue({ control, hasChangedValue }: Press): void {
    const { value, isUndelivered } = stateTable.getState(control.id);
    // Repeating a delivered Note On would play the note again.
    const isCcDrag = hasChangedValue && control.msgType === 'cc';
    if (isCcDrag || isUndelivered) faderThrottle.submitValue(control, value);
  }

  function releaseControl(controlId: string): void {
    const press = presses.get(controlId);
    if (!press) return;
    presses.delete(controlId);
    if (press.releaseMessage) sendControlMessage(output, press.control, press.releaseMessage);
    if (press.hasMoved) sendFinalValue(press);
    stateTable.updateState(controlId, { isPressed: false });
  }

  function releaseControls(isMatch: ControlPredicate): void {
    for (const { control } of presses.values()) {
      if (isMatch(control)) releaseControl(control.id);
    }
    faderThrottle.flushValues(isMatch);
  }

  return { pressControl, moveFader, releaseControl, releaseControls };
}
