import { getErrorMessage } from '@/src/utils/errors';
import { createListenerSet } from '@/src/utils/listenerSet';

import { type BridgeCoreOptions, openBridgeCore } from './bridgeCore';
import { isLoopbackHost, watchAddresses } from './network/addresses';
import { advertiseBridge } from './network/advertiseBridge';
import { startClientServer } from './server/startClientServer';
import { startWindowServer } from './window/startWindowServer';
import type { ReadWindowAsset } from './window/windowAssets';
import type { CoreCommand, WindowState } from './window/windowMessages';

export interface BridgeOptions extends BridgeCoreOptions {
  /** The IPv4 address to listen on. A loopback address is not advertised. */
  host: string;
  /** A free port is used if this one is taken or 0. */
  port: number;
  readWindowAsset: ReadWindowAsset;
  /** Called when the user presses Quit in the window. */
  onQuit: () => void;
}

export interface Bridge {
  port: number;
  windowUrl: string;
  getState: () => WindowState;
  runCommand: (command: CoreCommand) => void;
  /** Releases every held button synchronously, then shuts down. It can be called repeatedly. */
  stop: () => Promise<void>;
}

export async function startBridge(options: BridgeOptions): Promise<Bridge> {
  const { bridgeName, host, readWindowAsset, onQuit } = options;
  const changeListeners = createListenerSet();
  const core = await openBridgeCore(options, changeListeners.emit);
  const clientServer = await startClientServer(core.clientRegistry, host, options.port);
  const { port } = clientServer;
  const addressWatcher = watchAddresses(host, changeListeners.emit);
  const isLoopbackOnly = isLoopbackHost(host);
  let hasAdvertisingFailed = false;
  let stopPromise: Promise<void> | undefined;

  function getState(): WindowState {
    const addresses = addressWatcher.getAddresses();
    const network = { addresses, port, isLoopbackOnly, hasAdvertisingFailed };
    return { ...core.getState(), network };
  }

  function handleAdvertisingError(error: unknown): void {
    console.error(`mDNS advertising failed: ${getErrorMessage(error)}`);
    hasAdvertisingFailed = true;
    changeListeners.emit();
  }

  const windowServer = await startWindowServer({
    readWindowAsset,
    getState,
    runCommand: (command) => (command.type === 'quit' ? onQuit() : core.runCommand(command)),
  });
  changeListeners.subscribe(windowServer.scheduleUpdate);

  const { bridgeId } = core;
  const advertisement = isLoopbackOnly
    ? null
    : advertiseBridge({ bridgeId, bridgeName, host, port, onError: handleAdvertisingError });

  async function stopBridge(): Promise<void> {
    addressWatcher.stop();
    await Promise.all([clientServer.stop(), windowServer.stop(), advertisement?.stop()]);
    await core.close();
  }

  return {
    port,
    windowUrl: windowServer.url,
    getState,
    runCommand: core.runCommand,
    stop: () => (stopPromise ??= stopBridge()),
  };
}
