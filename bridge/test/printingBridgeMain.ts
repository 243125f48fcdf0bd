// The production command line with the printing output, whatever MIDI system the computer has.
import { DEV_BRIDGE_NAME } from '@/dev/credentials';

import { createPrintingMidiSystem } from '../dev/callbackMidiSystem';
import { runCli } from '../src/cli/runCli';
import { readSourceWindowAsset } from '../src/window/bundleWindowAssets';

void runCli(process.argv.slice(2), {
  hostName: DEV_BRIDGE_NAME,
  openMidiSystem: createPrintingMidiSystem,
  readWindowAsset: readSourceWindowAsset,
});
