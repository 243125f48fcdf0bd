import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getAsset } from 'node:sea';

import type * as MidiLibrary from '@julusian/midi/lazy';
import writeFileAtomic from 'write-file-atomic';

/** The asset keys, which are also the paths of the extracted files. */
export const MIDI_LIBRARY_ASSET = 'midi/index.cjs';
export const MIDI_ADDON_ASSET = `midi/prebuilds/midi-${process.platform}-${process.arch}/node-napi-v7.node`;

function extractAsset(assetKey: string, directory: string): string {
  const filePath = path.join(directory, assetKey);
  const content = Buffer.from(getAsset(assetKey));
  if (!existsSync(filePath) || !readFileSync(filePath).equals(content)) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileAtomic.sync(filePath, content);
  }
  return filePath;
}

/** A native addon can be loaded only from a file, so this first extracts it into `directory`. */
export function loadEmbeddedMidiLibrary(directory: string): typeof MidiLibrary {
  extractAsset(MIDI_ADDON_ASSET, directory);
  const libraryPath = extractAsset(MIDI_LIBRARY_ASSET, directory);
  return createRequire(libraryPath)(libraryPath) as typeof MidiLibrary;
}
