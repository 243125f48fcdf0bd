import { Output } from '@julusian/midi/lazy';

import { DEV_BRIDGE_NAME } from '@/dev/credentials';

import { createPrintingMidiSystem } from './callbackMidiSystem';
import { createDevConfigDirectory, removeDevConfigDirectory } from './devConfigDirectory';
import { LOOPBACK_HOST } from '../src/network/addresses';
import type { MidiSystem } from '../src/output/MidiSystem';
import { openNativeMidiSystem } from '../src/output/nativeMidiSystem';
import { startBridge } from '../src/startBridge';
import { readSourceWindowAsset } from '../src/window/bundleWindowAssets';

interface DevBridge {
  /** Differs from the requested port if that was taken or 0. */
  port: number;
  windowUrl: string;
  stop: () => Promise<void>;
}

function openDevMidiSystem(): MidiSystem {
  const nativeMidiSystem = openNativeMidiSystem(() => new Output());
  if (nativeMidiSystem) return nativeMidiSystem;
  console.log('This computer has no MIDI system, so the bridge prints each message here.');
  return createPrintingMidiSystem();
}

/** Starts the real bridge on 127.0.0.1, already paired with the preview. */
export async function startDevBridge({ port }: { port: number }): Promise<DevBridge> {
  const configDirectory = await createDevConfigDirectory();
  const bridge = await startBridge({
    bridgeName: DEV_BRIDGE_NAME,
    host: LOOPBACK_HOST,
    port,
    configDirectory,
    midiSystem: openDevMidiSystem(),
    readWindowAsset: readSourceWindowAsset,
    onQuit: stopBridge,
  });

  async function stopBridge(): Promise<void> {
    await bridge.stop();
    await removeDevConfigDirectory(configDirectory);
  }

  return { port: bridge.port, windowUrl: bridge.windowUrl, stop: stopBridge };
}
