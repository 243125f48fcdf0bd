import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import { createTestProject } from '@/test/factories';
import { createMemoryStorage } from '@/test/fakeDevice';
import expectedVersion1 from '@/test/fixtures/database-v1.expected.json';
import { createStorageServices, openStorageFixture, relaunchStorage } from '@/test/storageFixture';

import { NewerDatabaseError } from './NewerDatabaseError';
import { switchToNewDatabase } from './openStorage';

const USER_VERSION_OFFSET = 60;
const PAGE_SIZE_BYTES = 4096;

const VERSION_1_FILE = readFileSync(path.join(__dirname, '../../test/fixtures/database-v1.db'));
const DAMAGED_FILE = Buffer.from(VERSION_1_FILE).fill(0xff, PAGE_SIZE_BYTES);
/** The first three pages hold the schema and the project table. */
const DAMAGED_CUES_FILE = Buffer.from(VERSION_1_FILE).fill(0xff, 3 * PAGE_SIZE_BYTES);
const NEWER_FILE = Buffer.from(VERSION_1_FILE);
NEWER_FILE.writeUInt32BE(999, USER_VERSION_OFFSET);

async function createServicesWithFile(bytes: Uint8Array) {
  const services = createStorageServices();
  await services.databases.writeFile(bytes);
  return services;
}

beforeEach(() => jest.useFakeTimers());

test('a new database indexes cues by key, position, tempo and title', async () => {
  const { databases } = await openStorageFixture();

  const rows = databases.queryRows<{ name: string }>(
    `SELECT info.name FROM pragma_index_list('cues') AS list, pragma_index_info(list.name) AS info
     WHERE list.origin = 'c' AND info.seqno = 1 ORDER BY info.name`,
  );

  expect(rows.map(({ name }) => name)).toEqual(['key', 'position', 'tempo', 'title']);
});

test('a version 1 database opens with all of its data', async () => {
  const { storage, openProject } = await openStorageFixture(
    await createServicesWithFile(VERSION_1_FILE),
  );

  const { content, deviceState } = await openProject(expectedVersion1.content.project.id);

  expect({
    content,
    currentCueId: deviceState.currentCueId,
    controlStates: Array.from(deviceState.controlStates),
    endpoints: await storage.endpointRepository.listEndpoints(),
    localProjects: await storage.syncRepository.listLocalProjects(),
    tombstones: Array.from(await storage.syncRepository.listTombstones()),
  }).toEqual(expectedVersion1);
});

test('the cues of a version 1 database are searchable', async () => {
  const { openProject } = await openStorageFixture(await createServicesWithFile(VERSION_1_FILE));
  const project = await openProject(expectedVersion1.content.project.id);

  expect(await project.searchCues({ ...EMPTY_CUE_FILTER, text: 'cafe' })).toHaveLength(1);
});

test('a newer database rejects with NewerDatabaseError', async () => {
  const services = await createServicesWithFile(NEWER_FILE);

  await expect(openStorageFixture(services)).rejects.toBeInstanceOf(NewerDatabaseError);
});

test.each([
  ['a newer database', NEWER_FILE, 'got 999'],
  ['a damaged database', DAMAGED_FILE, 'malformed'],
  ['a database with a damaged cue table', DAMAGED_CUES_FILE, 'malformed'],
])('%s is refused without a change', async (_description, bytes, expectedMessage) => {
  const services = await createServicesWithFile(bytes);

  await expect(openStorageFixture(services)).rejects.toThrow(expectedMessage);

  expect(bytes.equals(services.databases.readFile())).toBe(true);
});

test('a file that is not a database is refused', async () => {
  const services = await createServicesWithFile(Buffer.alloc(PAGE_SIZE_BYTES, 'text'));

  await expect(openStorageFixture(services)).rejects.toThrow('not a database');
});

describe('switchToNewDatabase', () => {
  async function createProjectInNewDatabase() {
    const services = await createServicesWithFile(DAMAGED_FILE);
    await switchToNewDatabase(services);
    const fixture = await openStorageFixture(services);
    await fixture.repository.insertProject(createTestProject());
    return fixture;
  }

  test('leaves the old file as it is', async () => {
    const { databases } = await createProjectInNewDatabase();

    expect(DAMAGED_FILE.equals(databases.readFile())).toBe(true);
  });

  test('finds the same database after a restored backup, which lacks key-value storage', async () => {
    const { storage, services } = await createProjectInNewDatabase();
    await storage.close();
    const restoredServices = { ...services, keyValueStorage: createMemoryStorage() };

    await switchToNewDatabase(restoredServices);

    const { listProjectNames } = await openStorageFixture(restoredServices);
    expect(await listProjectNames()).toEqual(['Tour']);
  });

  test('applies to later launches', async () => {
    const { listProjectNames } = await relaunchStorage(await createProjectInNewDatabase());

    expect(await listProjectNames()).toEqual(['Tour']);
  });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a first launch that fails at statement %i can be retried',
  async (index) => {
    const services = createStorageServices();
    services.databases.failStatementAfter(index);
    await expect(openStorageFixture(services)).rejects.toThrow('disk I/O error');

    const { listProjectNames } = await openStorageFixture(services);

    expect(await listProjectNames()).toEqual([]);
  },
);
