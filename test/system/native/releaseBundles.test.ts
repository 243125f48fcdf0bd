import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV, REPOSITORY_ROOT } from '@/dev/scripts/expoCli';

const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|bench|bridge)\/|\.test\.tsx?$/;
const PREVIEW_PACKAGE_PATTERN = /\/node_modules\/(react-native-web|react-dom|sql\.js)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

describe('expo export', () => {
  let outputDirectory: string;

  before(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-export-'));
    const options = ['--source-maps', '--output-dir', outputDirectory];
    if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
    await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'export', '--platform', 'ios', '--platform', 'android', ...options],
      { cwd: REPOSITORY_ROOT, env: OFFLINE_EXPO_ENV },
    );
  });

  after(() => rm(outputDirectory, { recursive: true }));

  async function readJson(relativePath: string) {
    return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
  }

  async function findBundledPaths(platform: string, pattern: RegExp): Promise<string[]> {
    const { fileMetadata } = await readJson('metadata.json');
    const sourceMap: { sources: string[] } = await readJson(`${fileMetadata[platform].bundle}.map`);
    return sourceMap.sources.filter((sourcePath) => pattern.test(sourcePath));
  }

  for (const platform of ['ios', 'android']) {
    test(`bundles the production entry point for ${platform}`, async () => {
      assert.deepEqual(await findBundledPaths(platform, /^\/index\./), ['/index.tsx']);
    });

    test(`bundles no dev, test or bridge code for ${platform}`, async () => {
      assert.deepEqual(await findBundledPaths(platform, TOOLING_PATH_PATTERN), []);
    });

    test(`bundles no package of the browser preview for ${platform}`, async () => {
      assert.deepEqual(await findBundledPaths(platform, PREVIEW_PACKAGE_PATTERN), []);
    });
  }
});
