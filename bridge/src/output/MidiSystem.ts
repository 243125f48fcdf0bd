import type { MidiMessage } from '@/src/midi/messages';

export interface MidiPortInfo {
  /** Stays the same after a replug, so the config stores it. */
  name: string;
  /** Can change after a replug, which invalidates the open port. */
  systemName: string;
  /** Valid only until a device is plugged in or removed. */
  index: number;
}

export interface MidiPort {
  sendMessage: (message: MidiMessage) => void;
  close: () => void;
}

/** The computer's MIDI outputs. Opening a port and sending to it can throw. */
export interface MidiSystem {
  supportsVirtualPorts: boolean;
  listPorts: () => MidiPortInfo[];
  openPort: (portInfo: MidiPortInfo) => MidiPort;
  openVirtualPort: (name: string) => MidiPort;
  close: () => void;
}
