import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import appConfig from '@/app.json';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV, REPOSITORY_ROOT } from '@/dev/scripts/expoCli';

const PREBUILD_INPUTS = ['package.json', 'assets', 'plugins'];

/** Generates the iOS project, with `iosOverrides` applied to the `ios` section of app.json. */
export function prebuildIos(iosOverrides = {}) {
  const config = { expo: { ...appConfig.expo, ios: { ...appConfig.expo.ios, ...iosOverrides } } };
  return runPrebuild('ios', config, async (outputDirectory) => ({
    infoPlist: await readPlist(path.join(outputDirectory, 'Cuelight/Info.plist')),
    entitlements: await readPlist(path.join(outputDirectory, 'Cuelight/Cuelight.entitlements')),
  }));
}

/** Generates the Android project and returns the manifest that release builds use. */
export function prebuildAndroid() {
  return runPrebuild('android', appConfig, (outputDirectory) =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(outputDirectory, 'app/src/main/AndroidManifest.xml'),
    ),
  );
}

/** Works in a temporary copy, because prebuild writes ios/ or android/ and edits package.json. */
async function runPrebuild<Output>(
  platform: 'ios' | 'android',
  config: object,
  readOutput: (outputDirectory: string) => Promise<Output>,
): Promise<Output> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-prebuild-'));
  try {
    await copyProject(projectDirectory);
    await writeFile(path.join(projectDirectory, 'app.json'), JSON.stringify(config));
    await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'prebuild', '--no-install', '--platform', platform],
      { cwd: projectDirectory, env: OFFLINE_EXPO_ENV },
    );
    return await readOutput(path.join(projectDirectory, platform));
  } finally {
    await rm(projectDirectory, { recursive: true });
  }
}

async function copyProject(targetDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(REPOSITORY_ROOT, name), path.join(targetDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(targetDirectory, 'node_modules'),
    'junction',
  );
}

async function readPlist(filePath: string): Promise<Record<string, unknown>> {
  // The clone gives the parser's prototype-free objects the prototype that deepEqual expects.
  return structuredClone(plist.parse(await readFile(filePath, 'utf8')));
}
