import { isDeepStrictEqual } from 'node:util';

import type { MidiMessage } from '@/src/midi/messages';
import { createListenerSet, type Unsubscribe } from '@/src/utils/listenerSet';

import { createActiveNotes } from './activeNotes';
import type { MidiPort, MidiPortInfo, MidiSystem } from './MidiSystem';
import { DEFAULT_OUTPUT_NAME, type OutputState, type OutputStatus } from './outputState';
import { createPendingReleases } from './pendingReleases';

/** The MIDI library has no hot-plug event, and sends to an unplugged port fail silently. */
const PORT_POLL_INTERVAL_MS = 500;

/** The selected MIDI port, kept open across replugs. */
export interface MidiOutput {
  /** Returns false if the port is not open. A Note Off is retained, as by `retainRelease`. */
  sendMessage: (message: MidiMessage) => boolean;
  /** Repeats the release that was just sent when the port reopens, if it may have been lost. */
  retainRelease: (message: MidiMessage) => void;
  /** First ends the notes that are on at the old port, which no later Note Off could reach. */
  selectPort: (name: string) => void;
  getState: () => OutputState;
  subscribe: (listener: () => void) => Unsubscribe;
  close: () => void;
}

/** Opens the port `initialName`. `midiSystem` is null on a computer that has none. */
export function openMidiOutput(midiSystem: MidiSystem | null, initialName: string): MidiOutput {
  const supportsVirtualPorts = midiSystem?.supportsVirtualPorts ?? false;
  const listeners = createListenerSet();
  const pendingReleases = createPendingReleases();
  const activeNotes = createActiveNotes();
  let activePort: (MidiPort & { systemName: string }) | null = null;
  let state: OutputState = {
    selectedName: initialName,
    status: 'noMidiSystem',
    supportsVirtualPorts,
    portNames: [],
  };

  function updateState(changes: Partial<OutputState>): void {
    const previousState = state;
    state = { ...state, ...changes };
    if (!isDeepStrictEqual(state, previousState)) listeners.emit();
  }

  function closePort(): void {
    activePort?.close();
    activePort = null;
  }

  function ensurePortOpen(systemName: string, openPort: () => MidiPort): OutputStatus {
    if (activePort?.systemName === systemName) {
      pendingReleases.confirmDelivery();
      return 'open';
    }
    closePort();
    try {
      activePort = { ...openPort(), systemName };
    } catch {
      return 'failed';
    }
    const areReleasesWritten = pendingReleases.listReleases().every(writeMessage);
    return areReleasesWritten ? 'open' : 'failed';
  }

  function connectPort(system: MidiSystem, name: string, ports: MidiPortInfo[]): OutputStatus {
    const isDefault = name === DEFAULT_OUTPUT_NAME;
    if (isDefault && supportsVirtualPorts) {
      return ensurePortOpen(name, () => system.openVirtualPort(name));
    }
    const portInfo = ports.find((port) => port.name === name);
    if (portInfo) return ensurePortOpen(portInfo.systemName, () => system.openPort(portInfo));
    closePort();
    return isDefault ? 'noLoopbackPort' : 'unplugged';
  }

  function refreshPorts(selectedName: string): void {
    if (!midiSystem) return;
    const ports = midiSystem.listPorts();
    const status = connectPort(midiSystem, selectedName, ports);
    updateState({ selectedName, status, portNames: ports.map(({ name }) => name) });
  }

  function writeMessage(message: MidiMessage): boolean {
    if (!activePort) return false;
    try {
      activePort.sendMessage(message);
      return true;
    } catch {
      closePort();
      updateState({ status: 'failed' });
      return false;
    }
  }

  function sendMessage(message: MidiMessage): boolean {
    const isWritten = writeMessage(message);
    pendingReleases.trackMessage(message, isWritten);
    activeNotes.trackMessage(message);
    return isWritten;
  }

  refreshPorts(initialName);
  const pollTimer = setInterval(() => refreshPorts(state.selectedName), PORT_POLL_INTERVAL_MS);

  return {
    sendMessage,
    retainRelease: pendingReleases.addRelease,
    selectPort(name) {
      activeNotes.drainNoteOffs().forEach(writeMessage);
      closePort();
      pendingReleases.clear();
      refreshPorts(name);
    },
    getState: () => state,
    subscribe: listeners.subscribe,
    close() {
      clearInterval(pollTimer);
      closePort();
      midiSystem?.close();
    },
  };
}
