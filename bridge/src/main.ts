// The entry point of `npm run bridge`.
import { hostname } from 'node:os';

import { Output } from '@julusian/midi/lazy';

import { runCli } from './cli/runCli';
import { openNativeMidiSystem } from './output/nativeMidiSystem';
import { readSourceWindowAsset } from './window/bundleWindowAssets';

void runCli(process.argv.slice(2), {
  hostName: hostname(),
  openMidiSystem: () => openNativeMidiSystem(() => new Output()),
  readWindowAsset: readSourceWindowAsset,
});
