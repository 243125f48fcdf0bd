import type { Output } from '@julusian/midi/lazy';

import type { MidiPort, MidiPortInfo, MidiSystem } from './MidiSystem';

/** ALSA appends the client and port numbers, such as " 129:0", which change after a replug. */
const ALSA_ADDRESS_SUFFIX = / \d+:\d+$/;
/** Gives the driver time to deliver the releases that are written just before a port closes. */
const CLOSE_DELAY_MS = 50;

/** Gives each port a stable, unique name. The second of two identical devices gets " (2)". */
export function parsePortNames(systemNames: readonly string[]): MidiPortInfo[] {
  const countsByName = new Map<string, number>();
  return systemNames.map((systemName, index) => {
    const baseName = systemName.replace(ALSA_ADDRESS_SUFFIX, '');
    const count = (countsByName.get(baseName) ?? 0) + 1;
    countsByName.set(baseName, count);
    return { name: count === 1 ? baseName : `${baseName} (${count})`, systemName, index };
  });
}

/** Opens CoreMIDI, WinMM or ALSA. Returns null if the computer has no MIDI system. */
export function openNativeMidiSystem(createOutput: () => Output): MidiSystem | null {
  let listingOutput: Output;
  try {
    listingOutput = createOutput();
  } catch {
    return null;
  }

  function createPort(openOutput: (output: Output) => void): MidiPort {
    const output = createOutput();
    try {
      openOutput(output);
    } catch (error) {
      output.destroy();
      throw error;
    }
    return {
      sendMessage: (message) => output.sendMessage(Buffer.from(message)),
      close: () => setTimeout(() => output.destroy(), CLOSE_DELAY_MS),
    };
  }

  return {
    supportsVirtualPorts: process.platform !== 'win32',
    listPorts() {
      const length = listingOutput.getPortCount();
      return parsePortNames(Array.from({ length }, (_, index) => listingOutput.getPortName(index)));
    },
    openPort: ({ index }) => createPort((output) => output.openPort(index)),
    openVirtualPort: (name) => createPort((output) => output.openVirtualPort(name)),
    close: () => listingOutput.destroy(),
  };
}
