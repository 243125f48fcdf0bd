import { execFileSync } from 'node:child_process';
import { chmod, copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import { inject } from 'postject';

import { MIDI_ADDON_ASSET, MIDI_LIBRARY_ASSET } from '../src/executable/embeddedMidiLibrary';
import { bundleWindowAssets } from '../src/window/bundleWindowAssets';

/** The marker that postject flips in Node's binary, from Node's single-executable documentation. */
const SEA_FUSE = 'NODE_SEA_FUSE_fce680ab2cc467b6e072b8b5df1996b2';
const EXECUTABLE_NAME = process.platform === 'win32' ? 'cuelight-bridge.exe' : 'cuelight-bridge';

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { stdio: 'pipe', encoding: 'utf8' });
}

export async function bundleForNode(entryPath: string, outputPath: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: `node${process.versions.node}`,
    // Stops `ws` from looking for its optional addon, which makes a single executable print a warning.
    define: { 'process.env.WS_NO_BUFFER_UTIL': 'true' },
  });
}

/** Resolves to the path of each file that the executable embeds, by asset key. */
async function writeAssets(stagingDirectory: string): Promise<Record<string, string>> {
  const midiPackageDirectory = path.dirname(require.resolve('@julusian/midi/package.json'));
  const midiLibraryPath = path.join(stagingDirectory, MIDI_LIBRARY_ASSET);
  await bundleForNode(require.resolve('@julusian/midi/lazy'), midiLibraryPath);
  const assetPaths: Record<string, string> = {
    [MIDI_LIBRARY_ASSET]: midiLibraryPath,
    [MIDI_ADDON_ASSET]: path.join(midiPackageDirectory, path.relative('midi', MIDI_ADDON_ASSET)),
  };

  for (const [fileName, content] of await bundleWindowAssets()) {
    assetPaths[fileName] = path.join(stagingDirectory, fileName);
    await writeFile(assetPaths[fileName], content);
  }
  return assetPaths;
}

/** Resolves to the path of the blob that holds the bridge's code and assets. */
async function writeBlob(stagingDirectory: string): Promise<string> {
  const configPath = path.join(stagingDirectory, 'sea-config.json');
  const config = {
    main: path.join(stagingDirectory, 'bridge.cjs'),
    output: path.join(stagingDirectory, 'bridge.blob'),
    assets: await writeAssets(stagingDirectory),
    useCodeCache: true,
    disableExperimentalSEAWarning: true,
  };
  await bundleForNode(path.join(__dirname, '../src/executable/main.ts'), config.main);
  await writeFile(configPath, JSON.stringify(config));
  runCommand(process.execPath, ['--experimental-sea-config', configPath]);
  return config.output;
}

async function injectBlob(executablePath: string, blobPath: string): Promise<void> {
  const isMacOs = process.platform === 'darwin';
  if (isMacOs) runCommand('codesign', ['--remove-signature', executablePath]);
  await inject(executablePath, 'NODE_SEA_BLOB', await readFile(blobPath), {
    sentinelFuse: SEA_FUSE,
    machoSegmentName: 'NODE_SEA',
  });
  // Apple silicon runs no unsigned code. An ad hoc signature is enough on the building computer.
  if (isMacOs) runCommand('codesign', ['--sign', '-', executablePath]);
}

/** Builds the bridge into a copy of the running Node binary. Resolves to the executable's path. */
export async function createExecutable(outputDirectory: string): Promise<string> {
  const executablePath = path.join(outputDirectory, EXECUTABLE_NAME);
  const stagingDirectory = path.join(outputDirectory, 'staging');
  await mkdir(stagingDirectory, { recursive: true });
  const blobPath = await writeBlob(stagingDirectory);

  await rm(executablePath, { force: true });
  await copyFile(process.execPath, executablePath);
  await chmod(executablePath, 0o755);
  await injectBlob(executablePath, blobPath);
  await rm(stagingDirectory, { recursive: true });
  return executablePath;
}
