import { DEV_BRIDGE_NAME } from '@/dev/credentials';

import { createFakeMidiSystem } from './fakeMidiSystem';
import { type Credentials, requestPairing } from './testClient';
import { waitUntil } from './waitUntil';
import { createDevConfigDirectory, removeDevConfigDirectory } from '../dev/devConfigDirectory';
import { LOOPBACK_HOST } from '../src/network/addresses';
import { DEFAULT_OUTPUT_NAME } from '../src/output/outputState';
import { type Bridge, type BridgeOptions, startBridge } from '../src/startBridge';

export type TestBridgeOptions = Partial<Omit<BridgeOptions, 'host' | 'configDirectory'>>;

export interface TestBridge extends Bridge {
  configDirectory: string;
  /** What the default output has received, such as "B2 40 7F". It is kept across restarts. */
  outputMessages: string[];
  /** Waits for a pairing request and presses Allow. */
  allowPairing: () => Promise<void>;
  denyPairing: () => Promise<void>;
  /** Pairs another client and leaves it disconnected. */
  pairClient: (client: { clientId: string; clientName?: string }) => Promise<Credentials>;
  removeClient: (clientId: string) => void;
  /** Plugs or unplugs the default output. Resolves once the bridge has detected it. */
  setOutputAvailable: (isAvailable: boolean) => Promise<void>;
  /** Stops the bridge and keeps its config for `restart`. */
  shutDown: () => Promise<void>;
  /** Starts the bridge again, by default on the same port. */
  restart: (port?: number) => Promise<void>;
}

/** Starts the real bridge in this process, on 127.0.0.1 and paired with the dev credentials. */
export async function startTestBridge(options: TestBridgeOptions = {}): Promise<TestBridge> {
  const configDirectory = await createDevConfigDirectory();
  // A loopback port, as on Windows, because a virtual port cannot be unplugged.
  const midiSystem = createFakeMidiSystem({ supportsVirtualPorts: false });
  midiSystem.plugDevice(DEFAULT_OUTPUT_NAME);
  const bridgeOptions: BridgeOptions = {
    bridgeName: DEV_BRIDGE_NAME,
    host: LOOPBACK_HOST,
    port: 0,
    configDirectory,
    midiSystem,
    readWindowAsset: async (fileName) => Buffer.from(`content of ${fileName}`),
    onQuit: () => void bridge.stop(),
    ...options,
  };
  let bridge = await startBridge(bridgeOptions);

  async function answerPairing(isAllowed: boolean): Promise<void> {
    const request = await waitUntil(() => bridge.getState().pairingRequests[0]);
    bridge.runCommand({ type: 'answerPairingRequest', requestId: request.id, isAllowed });
  }

  return {
    get port() {
      return bridge.port;
    },
    get windowUrl() {
      return bridge.windowUrl;
    },
    configDirectory,
    outputMessages: midiSystem.outputMessages,
    getState: () => bridge.getState(),
    runCommand: (command) => bridge.runCommand(command),
    allowPairing: () => answerPairing(true),
    denyPairing: () => answerPairing(false),
    async pairClient(identity) {
      const client = await requestPairing(bridge.port, identity);
      await answerPairing(true);
      const { secret } = await client.waitForMessage('paired');
      client.webSocket.close();
      await client.waitForCloseCode();
      return { clientId: identity.clientId, secret };
    },
    removeClient: (clientId) => bridge.runCommand({ type: 'removeDevice', clientId }),
    async setOutputAvailable(isAvailable) {
      if (isAvailable) midiSystem.plugDevice(DEFAULT_OUTPUT_NAME);
      else midiSystem.unplugDevice(DEFAULT_OUTPUT_NAME);
      await waitUntil(() => (bridge.getState().output.status === 'open') === isAvailable);
    },
    shutDown: () => bridge.stop(),
    async restart(port = bridge.port) {
      await bridge.stop();
      bridge = await startBridge({ ...bridgeOptions, port });
    },
    async stop() {
      await bridge.stop();
      await removeDevConfigDirectory(configDirectory);
    },
  };
}
