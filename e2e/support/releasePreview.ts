import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV, REPOSITORY_ROOT } from '@/dev/scripts/expoCli';

/**
 * Serves a release bundle of the dev entry point on loopback and sets PREVIEW_URL to its address.
 * If PREVIEW_URL is already set, that preview is used. Returns a function that stops the server.
 */
export async function startReleasePreview(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) return async () => {};

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-preview-'));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: path.join(REPOSITORY_ROOT, 'dev'), env: OFFLINE_EXPO_ENV },
  );
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    delete process.env.PREVIEW_URL;
    server.closeAllConnections();
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
