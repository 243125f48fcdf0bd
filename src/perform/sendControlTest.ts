import { encodeAddressValue, type MidiMessage } from '@/src/midi/messages';
import { VELOCITY_RANGE } from '@/src/project/limits';
import type { Control, ControlState } from '@/src/project/types';

import { getPressMessage, getReleaseMessage } from './controlMessages';
import { type ControlOutput, sendControlMessage } from './controlOutput';
import { getFaderFraction, getFaderValue } from './faderValue';
import { releaseSustainedNotes } from './sustainedNotes';

/**
 * Sends the message of `control` so that the user's software can learn it. A note always ends
 * off, and a CC ends at the value that the control shows. Returns false if it was not sent.
 */
export function sendControlTest(output: ControlOutput, control: Control): boolean {
  if (control.msgType === 'note') {
    releaseSustainedNotes(output, [control]);
    const { channel, number } = control;
    return output.midiSender.sendTimedNote({ channel, number, velocity: getTestVelocity(control) });
  }
  const messages = listCcTestMessages(control, output.stateTable.getState(control.id));
  const sendResults = messages.map((message) => sendControlMessage(output, control, message));
  return sendResults.every(Boolean);
}

function getTestVelocity({ kind, velocity, min, max }: Control): number {
  return kind === 'fader' ? Math.max(min, max, VELOCITY_RANGE.min) : velocity;
}

function listCcTestMessages(control: Control, { value, latched }: ControlState): MidiMessage[] {
  if (control.kind === 'fader') {
    const displayedValue = getFaderValue(control, getFaderFraction(control, value));
    return [encodeAddressValue(control, displayedValue)];
  }
  const pressMessage = getPressMessage(control);
  const releaseMessage = latched ? null : getReleaseMessage(control);
  return releaseMessage ? [pressMessage, releaseMessage] : [pressMessage];
}
