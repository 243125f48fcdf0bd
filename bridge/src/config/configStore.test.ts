import { copyFile, mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type ConfigStore, openConfigStore } from './configStore';

const CLIENT = { id: 'client-1', name: 'Keys iPad', secret: 'ab'.repeat(32), lastConnectedTime: 0 };
const CONFIG = {
  version: 1,
  bridgeId: 'bridge-1',
  midiOutputName: 'Synth',
  pairedClients: [CLIENT],
};

let configDirectory: string;
let configPath: string;

beforeEach(async () => {
  configDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-config-test-'));
  configPath = path.join(configDirectory, 'config.json');
});
afterEach(() => rm(configDirectory, { recursive: true }));

async function openStore(): Promise<ConfigStore> {
  const store = await openConfigStore(configDirectory, () => {});
  await store.waitForWrites();
  return store;
}

async function addClient(store: ConfigStore): Promise<void> {
  store.addClient(CLIENT);
  await store.waitForWrites();
}

test('the bridge id of the first launch persists', async () => {
  const { bridgeId } = (await openStore()).getConfig();

  expect((await openStore()).getConfig().bridgeId).toBe(bridgeId);
});

test('a version 1 file opens with its id, output and pairings', async () => {
  await copyFile(path.join(__dirname, '../../../test/fixtures/bridge-config-v1.json'), configPath);

  expect((await openStore()).getConfig()).toEqual(CONFIG);
});

test('only the owner can read the file, on systems with file modes', async () => {
  await addClient(await openStore());

  const expectedMode = process.platform === 'win32' ? 0o666 : 0o600;
  expect((await stat(configPath)).mode & 0o777).toBe(expectedMode);
});

test('a write leaves no temporary file', async () => {
  await addClient(await openStore());

  expect(await readdir(configDirectory)).toEqual(['config.json']);
});

test('removeClient deletes the secret from the file', async () => {
  const store = await openStore();
  await addClient(store);

  store.removeClient(CLIENT.id);
  await store.waitForWrites();

  expect(await readFile(configPath, 'utf8')).not.toContain(CLIENT.secret);
});

test('a file saved with a byte-order mark loads', async () => {
  await writeFile(configPath, `\uFEFF${JSON.stringify(CONFIG)}\r\n`);

  expect((await openStore()).getConfig()).toEqual(CONFIG);
});

test.each([
  ['an empty file', ''],
  ['truncated JSON', '{"version":1,'],
  ['an invalid secret', JSON.stringify({ ...CONFIG, pairedClients: [{ ...CLIENT, secret: 'x' }] })],
])('%s is kept under the name that the problem reports', async (_name, text) => {
  await writeFile(configPath, text);

  const problem = (await openStore()).getProblem();

  expect(problem?.kind).toBe('corrupt');
  expect(await readFile(problem?.filePath ?? '', 'utf8')).toBe(text);
});

test('a file from a newer version is reported', async () => {
  await writeFile(configPath, '{"version":2}');

  expect((await openStore()).getProblem()).toEqual({ kind: 'newerVersion', filePath: configPath });
});

test('a file from a newer version is never written', async () => {
  await writeFile(configPath, '{"version":2}');

  await addClient(await openStore());

  expect(await readFile(configPath, 'utf8')).toBe('{"version":2}');
});

test('a file that cannot be read is reported', async () => {
  await mkdir(configPath);

  expect((await openStore()).getProblem()?.kind).toBe('unreadable');
});

describe('a failed write', () => {
  async function failWrite(): Promise<ConfigStore> {
    const store = await openStore();
    await rm(configPath);
    await mkdir(configPath);
    await addClient(store);
    return store;
  }

  test('is reported', async () => {
    expect((await failWrite()).getProblem()?.kind).toBe('writeFailed');
  });

  test('is made up for by the next write', async () => {
    const store = await failWrite();
    await rm(configPath, { recursive: true });

    store.setMidiOutputName('Synth');
    await store.waitForWrites();

    expect((await openStore()).findClient(CLIENT.id)).toEqual(CLIENT);
  });
});
