import { randomUUID } from 'node:crypto';

import {
  type BridgeConfig,
  CONFIG_VERSION,
  type ConfigProblem,
  getConfigFilePath,
  loadConfig,
  type PairedClient,
  writeConfig,
} from './configFile';
import { DEFAULT_OUTPUT_NAME } from '../output/outputState';

/** A change applies at once and is written in the background. A failed write becomes the problem. */
export interface ConfigStore {
  getConfig: () => BridgeConfig;
  getProblem: () => ConfigProblem | null;
  findClient: (clientId: string) => PairedClient | undefined;
  /** Adds `client`, replacing an earlier pairing with the same id. */
  addClient: (client: PairedClient) => void;
  removeClient: (clientId: string) => void;
  updateLastConnectedTime: (clientId: string) => void;
  setMidiOutputName: (midiOutputName: string) => void;
  waitForWrites: () => Promise<void>;
}

function createDefaultConfig(): BridgeConfig {
  return {
    version: CONFIG_VERSION,
    bridgeId: randomUUID(),
    midiOutputName: DEFAULT_OUTPUT_NAME,
    pairedClients: [],
  };
}

export async function openConfigStore(
  configDirectory: string,
  onChange: () => void,
): Promise<ConfigStore> {
  const loadResult = await loadConfig(configDirectory);
  let config = loadResult.config ?? createDefaultConfig();
  let problem = loadResult.problem;
  let writeQueue = Promise.resolve();
  // In these cases the file is still in place and may hold valid pairings.
  const isReadOnly = problem?.kind === 'newerVersion' || problem?.kind === 'unreadable';

  async function writeCurrentConfig(): Promise<void> {
    try {
      await writeConfig(configDirectory, config);
      problem = loadResult.problem;
    } catch {
      problem = { kind: 'writeFailed', filePath: getConfigFilePath(configDirectory) };
    }
    onChange();
  }

  function scheduleWrite(): void {
    if (!isReadOnly) writeQueue = writeQueue.then(writeCurrentConfig);
  }

  function updateConfig(changes: Partial<BridgeConfig>): void {
    config = { ...config, ...changes };
    scheduleWrite();
    onChange();
  }

  function listOtherClients(clientId: string): PairedClient[] {
    return config.pairedClients.filter(({ id }) => id !== clientId);
  }

  if (!loadResult.config) scheduleWrite();

  return {
    getConfig: () => config,
    getProblem: () => problem,
    findClient: (clientId) => config.pairedClients.find(({ id }) => id === clientId),
    addClient(client) {
      updateConfig({ pairedClients: [...listOtherClients(client.id), client] });
    },
    removeClient: (clientId) => updateConfig({ pairedClients: listOtherClients(clientId) }),
    updateLastConnectedTime(clientId) {
      const pairedClients = config.pairedClients.map((client) =>
        client.id === clientId ? { ...client, lastConnectedTime: Date.now() } : client,
      );
      updateConfig({ pairedClients });
    },
    setMidiOutputName: (midiOutputName) => updateConfig({ midiOutputName }),
    waitForWrites: () => writeQueue,
  };
}
