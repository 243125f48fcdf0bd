import path from 'node:path';

import envPaths from 'env-paths';
import open from 'open';

import type { MidiSystem } from '../output/MidiSystem';
import { startBridge } from '../startBridge';
import { formatBridgeName } from './bridgeName';
import { type CliOptions, parseCliOptions, USAGE } from './cliOptions';
import { describeStartError } from './describeStartError';
import { formatStartupReport } from './formatStartupReport';
import { acquireInstanceLock, publishWindowUrl, releaseInstanceLock } from './instanceLock';
import { stopOnExit } from './stopOnExit';
import type { ReadWindowAsset } from '../window/windowAssets';

/** What an entry point provides: files come from the source tree or from inside the executable. */
interface CliServices {
  hostName: string;
  openMidiSystem: (configDirectory: string) => MidiSystem | null;
  readWindowAsset: ReadWindowAsset;
}

async function openWindow(windowUrl: string): Promise<void> {
  try {
    await open(windowUrl);
  } catch {
    console.log('No browser could be started. Open the window’s address yourself.');
  }
}

async function launchBridge(options: CliOptions, services: CliServices): Promise<string> {
  const configDirectory = path.resolve(
    options.configDirectory ?? envPaths('cuelight-bridge', { suffix: '' }).config,
  );
  const runningWindowUrl = await acquireInstanceLock(configDirectory);
  if (runningWindowUrl) {
    console.log(`Cuelight Bridge is already running. Its window is at ${runningWindowUrl}`);
    console.log('To start it with other options, quit it first.');
    return runningWindowUrl;
  }

  const bridge = await startBridge({
    bridgeName: formatBridgeName(services.hostName),
    host: options.host,
    port: options.port,
    configDirectory,
    midiSystem: services.openMidiSystem(configDirectory),
    midiOutputName: options.midiOutputName,
    readWindowAsset: services.readWindowAsset,
    onQuit: quitBridge,
  });

  async function quitBridge(): Promise<void> {
    await bridge.stop();
    await releaseInstanceLock(configDirectory);
  }

  stopOnExit(quitBridge);
  await publishWindowUrl(configDirectory, bridge.windowUrl);
  console.log(formatStartupReport(bridge, options.port));
  return bridge.windowUrl;
}

/** Starts the bridge, or shows the window of the one that is running. */
export async function runCli(args: string[], services: CliServices): Promise<void> {
  try {
    const options = parseCliOptions(args);
    if (options.shouldShowHelp) {
      console.log(USAGE);
      return;
    }
    const windowUrl = await launchBridge(options, services);
    if (options.shouldOpenWindow) await openWindow(windowUrl);
  } catch (error) {
    console.error(describeStartError(error));
    process.exit(1);
  }
}
