import { formatHexBytes } from '@/src/midi/descriptions';

import type { MidiPort, MidiSystem } from '../src/output/MidiSystem';
import { parsePortNames } from '../src/output/nativeMidiSystem';

export interface FakeMidiSystem extends MidiSystem {
  /** Every delivered message, such as "B2 40 7F". */
  outputMessages: string[];
  getPortMessages: (portName: string) => string[];
  /** As with ALSA, the device gets a new address, and ports that were open stay dead. */
  plugDevice: (name: string) => void;
  unplugDevice: (name: string) => void;
  /** While true, opening a port and sending to one throw. */
  setFailing: (isFailing: boolean) => void;
}

export function createFakeMidiSystem({ supportsVirtualPorts = true } = {}): FakeMidiSystem {
  const outputMessages: string[] = [];
  const messagesByPortName = new Map<string, string[]>();
  const systemNamesByName = new Map<string, string>();
  let nextClientNumber = 128;
  let isFailing = false;

  function getPortMessages(portName: string): string[] {
    const messages = messagesByPortName.get(portName) ?? [];
    messagesByPortName.set(portName, messages);
    return messages;
  }

  function createPort(name: string, isAlive: () => boolean): MidiPort {
    if (isFailing) throw new Error(`cannot open port ${name}`);
    return {
      sendMessage(message) {
        if (isFailing) throw new Error(`cannot send to port ${name}`);
        if (!isAlive()) return;
        outputMessages.push(formatHexBytes(message));
        getPortMessages(name).push(formatHexBytes(message));
      },
      close() {},
    };
  }

  return {
    supportsVirtualPorts,
    listPorts: () => parsePortNames([...systemNamesByName.values()]),
    openPort: ({ name, systemName }) =>
      createPort(name, () => systemNamesByName.get(name) === systemName),
    openVirtualPort: (name) => createPort(name, () => true),
    close() {},
    outputMessages,
    getPortMessages,
    plugDevice(name) {
      systemNamesByName.set(name, `${name} ${nextClientNumber}:0`);
      nextClientNumber += 1;
    },
    unplugDevice(name) {
      systemNamesByName.delete(name);
    },
    setFailing(value) {
      isFailing = value;
    },
  };
}
