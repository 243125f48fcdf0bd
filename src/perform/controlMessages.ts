import { encodeAddressValue, type MidiMessage } from '@/src/midi/messages';
import { DATA_BYTE_RANGE } from '@/src/project/limits';
import type { Control } from '@/src/project/types';

/** Returns true for a button that sends a message when it is released. */
export function isMomentaryButton({ kind, msgType, sendOnRelease }: Control): boolean {
  const isButton = kind === 'button' || kind === 'smallButton';
  return isButton && (msgType === 'note' || sendOnRelease);
}

/** Returns the message of a pressed button, a toggle that latches or a fader at `max`. */
export function getPressMessage(control: Control): MidiMessage {
  if (control.kind === 'fader') return encodeAddressValue(control, control.max);
  const isCcToggle = control.kind === 'toggle' && control.msgType === 'cc';
  return encodeAddressValue(control, isCcToggle ? DATA_BYTE_RANGE.max : control.velocity);
}

/**
 * Returns the message of a released button, a toggle that unlatches or a fader at `min`.
 * Returns null for a CC button whose `sendOnRelease` is false.
 */
export function getReleaseMessage(control: Control): MidiMessage | null {
  if (control.kind === 'fader') return encodeAddressValue(control, control.min);
  const hasReleaseMessage = control.kind === 'toggle' || isMomentaryButton(control);
  return hasReleaseMessage ? encodeAddressValue(control, 0) : null;
}
