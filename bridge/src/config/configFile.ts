import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import { array, number, object, type ObjectSchema, string } from 'yup';

import { identifierSchema, secretSchema } from '@/protocol/messages';

import { getErrorCode } from '../errorCode';

export const CONFIG_VERSION = 1;

export interface PairedClient {
  id: string;
  name: string;
  secret: string;
  /** Milliseconds since the Unix epoch. */
  lastConnectedTime: number;
}

export interface BridgeConfig {
  version: number;
  bridgeId: string;
  midiOutputName: string;
  pairedClients: PairedClient[];
}

export interface ConfigProblem {
  kind: 'corrupt' | 'newerVersion' | 'unreadable' | 'writeFailed';
  /** For `corrupt`, the path that the file was moved to. */
  filePath: string;
}

interface LoadConfigResult {
  /** Null if the file is missing or unusable. */
  config: BridgeConfig | null;
  problem: ConfigProblem | null;
}

const configSchema: ObjectSchema<BridgeConfig> = object({
  version: number().required().oneOf([CONFIG_VERSION]),
  bridgeId: identifierSchema,
  midiOutputName: string().required(),
  pairedClients: array(
    object({
      id: identifierSchema,
      name: string().required(),
      secret: secretSchema,
      lastConnectedTime: number().required(),
    }),
  ).required(),
}).strict();

const newerConfigSchema = object({
  version: number().required().moreThan(CONFIG_VERSION),
}).strict();

export function getConfigFilePath(configDirectory: string): string {
  return path.join(configDirectory, 'config.json');
}

export async function createConfigDirectory(configDirectory: string): Promise<void> {
  await mkdir(configDirectory, { recursive: true, mode: 0o700 });
}

export async function writeConfig(configDirectory: string, config: BridgeConfig): Promise<void> {
  await createConfigDirectory(configDirectory);
  const text = `${JSON.stringify(config, null, 2)}\n`;
  await writeFileAtomic(getConfigFilePath(configDirectory), text, { mode: 0o600 });
}

/** Reads the config file. A corrupt file is renamed, so that the next write cannot destroy it. */
export async function loadConfig(configDirectory: string): Promise<LoadConfigResult> {
  const filePath = getConfigFilePath(configDirectory);
  try {
    const value = parseJsonBytes(await readFile(filePath));
    if (configSchema.isValidSync(value)) return { config: value, problem: null };
    if (newerConfigSchema.isValidSync(value)) {
      return { config: null, problem: { kind: 'newerVersion', filePath } };
    }
    const backupPath = path.join(configDirectory, `config.corrupt-${Date.now()}.json`);
    await rename(filePath, backupPath);
    return { config: null, problem: { kind: 'corrupt', filePath: backupPath } };
  } catch (error) {
    const isMissing = getErrorCode(error) === 'ENOENT';
    return { config: null, problem: isMissing ? null : { kind: 'unreadable', filePath } };
  }
}

/** Returns null for invalid JSON. `TextDecoder` drops the byte-order mark that Notepad can add. */
function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}
