import { generateProject } from '@/test/generateProject';
import { openStorageFixture, relaunchStorage } from '@/test/storageFixture';

const CONTENT = generateProject({ cueCount: 2, controlCount: 4 });
const PROJECT_ID = CONTENT.project.id;
const DELETED_AT = '2026-06-01T10:00:00.000Z';
const EXPIRES_AT = new Date('2026-07-01T10:00:00.000Z');
const SELECT_ALL_IDS =
  'SELECT id FROM projects UNION SELECT id FROM cues UNION SELECT id FROM controls';

async function createFixture() {
  const fixture = await openStorageFixture();
  await fixture.repository.insertProject(CONTENT);
  await fixture.repository.deleteProject(PROJECT_ID);
  return fixture;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(DELETED_AT) }));

test('a deleted project leaves the list', async () => {
  const { listProjectNames } = await createFixture();

  expect(await listProjectNames()).toEqual([]);
});

test('a deleted project does not open', async () => {
  const { storage } = await createFixture();

  expect(await storage.openProject(PROJECT_ID)).toBeNull();
});

test('restoreProject brings back the whole project', async () => {
  const { repository, openProject } = await createFixture();

  await repository.restoreProject(PROJECT_ID);

  expect((await openProject(PROJECT_ID)).content).toEqual(CONTENT);
});

test('purgeProject removes every row of the project', async () => {
  const { repository, databases } = await createFixture();

  await repository.purgeProject(PROJECT_ID);

  expect(databases.queryRows(SELECT_ALL_IDS)).toEqual([]);
});

test('purgeProject leaves a project that has been restored', async () => {
  const { repository, listProjectNames } = await createFixture();
  await repository.restoreProject(PROJECT_ID);

  await repository.purgeProject(PROJECT_ID);

  expect(await listProjectNames()).toEqual(['Festival Season']);
});

test('a deleted project is kept until 30 days have passed', async () => {
  const fixture = await createFixture();
  jest.setSystemTime(EXPIRES_AT.getTime() - 1);

  const { repository } = await relaunchStorage(fixture);

  expect(await repository.listDeletedProjects()).toMatchObject([
    { cueCount: 2, deletedAt: DELETED_AT },
  ]);
});

test('a deleted project is not listed after 30 days', async () => {
  const { repository } = await createFixture();

  jest.setSystemTime(EXPIRES_AT);

  expect(await repository.listDeletedProjects()).toEqual([]);
});

test('a launch after 30 days purges the project', async () => {
  const fixture = await createFixture();
  jest.setSystemTime(EXPIRES_AT);

  const { databases } = await relaunchStorage(fixture);

  expect(databases.queryRows(SELECT_ALL_IDS)).toEqual([]);
});

test('a launch succeeds when a full disk prevents the purge', async () => {
  const fixture = await createFixture();
  jest.setSystemTime(EXPIRES_AT);
  fixture.databases.setDiskFull(true);

  const { repository } = await relaunchStorage(fixture);

  expect(await repository.listDeletedProjects()).toEqual([]);
});
