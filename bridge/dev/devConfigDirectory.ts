import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_BRIDGE_ID, DEV_CLIENT_ID, DEV_CLIENT_NAME, DEV_SECRET } from '@/dev/credentials';

import { CONFIG_VERSION, writeConfig } from '../src/config/configFile';
import { DEFAULT_OUTPUT_NAME } from '../src/output/outputState';

/**
 * Creates a temporary config directory that is paired with the dev client. The public dev secret
 * thus never reaches the config directory of a production bridge.
 */
export async function createDevConfigDirectory(): Promise<string> {
  const configDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-bridge-dev-'));
  const client = { id: DEV_CLIENT_ID, name: DEV_CLIENT_NAME, secret: DEV_SECRET };
  await writeConfig(configDirectory, {
    version: CONFIG_VERSION,
    bridgeId: DEV_BRIDGE_ID,
    midiOutputName: DEFAULT_OUTPUT_NAME,
    pairedClients: [{ ...client, lastConnectedTime: Date.now() }],
  });
  return configDirectory;
}

export function removeDevConfigDirectory(configDirectory: string): Promise<void> {
  return rm(configDirectory, { recursive: true, force: true });
}
