// The entry point of the program that `npm run bridge:build` makes.
import { hostname } from 'node:os';
import { getAsset } from 'node:sea';

import { loadEmbeddedMidiLibrary } from './embeddedMidiLibrary';
import { runCli } from '../cli/runCli';
import { openNativeMidiSystem } from '../output/nativeMidiSystem';

void runCli(process.argv.slice(2), {
  hostName: hostname(),
  openMidiSystem(configDirectory) {
    const { Output } = loadEmbeddedMidiLibrary(configDirectory);
    return openNativeMidiSystem(() => new Output());
  },
  readWindowAsset: async (fileName) => new Uint8Array(getAsset(fileName)),
});
