import { describeMessage, formatHexBytes } from '@/src/midi/descriptions';
import type { MidiMessage } from '@/src/midi/messages';

import type { MidiPort, MidiSystem } from '../src/output/MidiSystem';

/** A MIDI system whose only port, the virtual one, passes each message to `sendMessage`. */
export function createCallbackMidiSystem(sendMessage: (message: MidiMessage) => void): MidiSystem {
  const port: MidiPort = { sendMessage, close() {} };
  return {
    supportsVirtualPorts: true,
    listPorts: () => [],
    openPort: () => port,
    openVirtualPort: () => port,
    close() {},
  };
}

/** Prints each message as "MIDI out: B2 40 7F  CC 64 = 127 · Ch 3". */
export function createPrintingMidiSystem(): MidiSystem {
  return createCallbackMidiSystem((message) => {
    console.log(`MIDI out: ${formatHexBytes(message).padEnd(8)}  ${describeMessage(message, 1)}`);
  });
}
