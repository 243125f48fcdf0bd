import { CLOSE_CODES } from '@/protocol/constants';

import { openConfigStore } from './config/configStore';
import { openMidiOutput } from './output/midiOutput';
import type { MidiSystem } from './output/MidiSystem';
import { createActivityLog } from './server/activityLog';
import { type ClientRegistry, createClientRegistry } from './server/clientRegistry';
import { createPairingRequests } from './server/pairingRequests';
import type { CoreCommand, CoreState, DeviceSummary } from './window/windowMessages';

export interface BridgeCoreOptions {
  bridgeName: string;
  configDirectory: string;
  /** Null on a computer that has no MIDI system. The bridge closes it when it stops. */
  midiSystem: MidiSystem | null;
  /** Overrides the saved output for this run. */
  midiOutputName?: string;
}

/** The bridge without its listening sockets: config, pairing, clients and the MIDI output. */
interface BridgeCore {
  bridgeId: string;
  clientRegistry: ClientRegistry;
  getState: () => CoreState;
  runCommand: (command: CoreCommand) => void;
  close: () => Promise<void>;
}

export async function openBridgeCore(
  { bridgeName, configDirectory, midiSystem, midiOutputName }: BridgeCoreOptions,
  onChange: () => void,
): Promise<BridgeCore> {
  const configStore = await openConfigStore(configDirectory, onChange);
  const initialConfig = configStore.getConfig();
  const midiOutput = openMidiOutput(midiSystem, midiOutputName ?? initialConfig.midiOutputName);
  const activityLog = createActivityLog(onChange);
  const pairingRequests = createPairingRequests(onChange);
  const clientRegistry = createClientRegistry({
    bridgeName,
    configStore,
    pairingRequests,
    midiOutput,
    activityLog,
  });
  midiOutput.subscribe(onChange);

  function listDevices(): DeviceSummary[] {
    return configStore.getConfig().pairedClients.map(({ id, name, lastConnectedTime }) => ({
      id,
      name,
      lastConnectedTime,
      isConnected: clientRegistry.isClientConnected(id),
    }));
  }

  function removeDevice(clientId: string): void {
    clientRegistry.closeClient(clientId, CLOSE_CODES.notAuthenticated);
    configStore.removeClient(clientId);
  }

  function selectOutput(outputName: string): void {
    if (outputName === midiOutput.getState().selectedName) return;
    // The clients' own releases would go to the new port and leave the old one's notes stuck.
    clientRegistry.releaseHeldButtons();
    midiOutput.selectPort(outputName);
    configStore.setMidiOutputName(outputName);
  }

  return {
    bridgeId: initialConfig.bridgeId,
    clientRegistry,
    getState: () => ({
      bridgeName,
      output: midiOutput.getState(),
      pairingRequests: pairingRequests.listRequests(),
      devices: listDevices(),
      activity: activityLog.getState(),
      configProblem: configStore.getProblem(),
    }),
    runCommand(command) {
      switch (command.type) {
        case 'answerPairingRequest':
          return pairingRequests.answerRequest(command.requestId, command.isAllowed);
        case 'removeDevice':
          return removeDevice(command.clientId);
        case 'selectOutput':
          return selectOutput(command.outputName);
      }
    },
    close() {
      midiOutput.close();
      return configStore.waitForWrites();
    },
  };
}
