import type { MidiMessage } from '@/src/midi/messages';
import type { MidiSender } from '@/src/midi/MidiSender';
import type { Control } from '@/src/project/types';

import { isMomentaryButton } from './controlMessages';
import type { ControlStateTable } from './controlStateTable';

/** Where controls send their messages and record their state. */
export interface ControlOutput {
  midiSender: MidiSender;
  stateTable: ControlStateTable;
  /** Runs after a timer or a link failure, rather than a caller, has changed `stateTable`. */
  onAsyncChange: () => void;
}

/** Sends `message` and records in the state of `control` whether it was delivered. */
export function sendControlMessage(
  { midiSender, stateTable, onAsyncChange }: ControlOutput,
  control: Control,
  message: MidiMessage,
): boolean {
  const isSent = midiSender.sendMessage(message, {
    isMomentary: isMomentaryButton(control),
    onNotConfirmed() {
      stateTable.updateState(control.id, { isUndelivered: true });
      onAsyncChange();
    },
  });
  stateTable.updateState(control.id, { isUndelivered: !isSent });
  return isSent;
}
