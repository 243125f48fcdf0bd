import { createTestProject } from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import { createRenameEdit, openStorageFixture, type StorageFixture } from '@/test/storageFixture';
import { launchSyncedPair } from '@/test/syncFixture';

interface Scenario {
  fixture: StorageFixture;
  /** Returns whether the write succeeded. */
  runWrite: () => Promise<boolean>;
}

const CONTENT = generateProject({ cueCount: 3, controlCount: 6 });
const PROJECT_ID = CONTENT.project.id;
const SELECT_FIRST_CUES = `SELECT name, title FROM projects JOIN cues ON projectId = projects.id
  WHERE position = 0 ORDER BY name`;

async function prepareImport(): Promise<Scenario> {
  const fixture = await openStorageFixture();
  const runWrite = () =>
    fixture.repository.insertProject(CONTENT).then(
      () => true,
      () => false,
    );
  return { fixture, runWrite };
}

async function prepareReorder(): Promise<Scenario> {
  const fixture = await openStorageFixture();
  const project = await fixture.openNewProject(CONTENT);
  const { cues } = createTestProject({ ...CONTENT, cues: [...project.content.cues].reverse() });
  project.saveContent({ ...project.content, cues });
  return { fixture, runWrite: fixture.flushEdits };
}

/** A conflict whose remote winner has deleted every control. */
async function prepareSync(): Promise<Scenario> {
  const { tablet, phone } = await launchSyncedPair(CONTENT);
  await phone.repository.editProject(PROJECT_ID, createRenameEdit('Older'));
  jest.advanceTimersByTime(1);
  await tablet.repository.editProject(PROJECT_ID, (content) => ({ ...content, controls: [] }));
  await tablet.syncNow();
  return { fixture: phone, runWrite: async () => (await phone.syncNow()).status === 'upToDate' };
}

/** Yields a fresh scenario for each statement up to the commit, set to fail at that statement. */
async function* prepareEachFailure(prepareScenario: () => Promise<Scenario>) {
  const { fixture, runWrite } = await prepareScenario();
  const { executedStatements } = fixture.databases;
  const startIndex = executedStatements.length;
  await runWrite();
  const commitIndex = executedStatements.lastIndexOf('COMMIT') - startIndex;
  expect(commitIndex).toBeGreaterThan(3);

  for (let statementIndex = 0; statementIndex <= commitIndex; statementIndex += 1) {
    const scenario = await prepareScenario();
    scenario.fixture.databases.failStatementAfter(statementIndex);
    yield scenario;
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  {
    operation: 'an import',
    prepareScenario: prepareImport,
    expectedRows: [{ name: 'Festival Season', title: 'Silver Ballad 1' }],
  },
  {
    operation: 'a reorder',
    prepareScenario: prepareReorder,
    expectedRows: [{ name: 'Festival Season', title: 'Électrique Signal 3' }],
  },
  {
    operation: 'a sync',
    prepareScenario: prepareSync,
    expectedRows: [
      { name: 'Festival Season', title: 'Silver Ballad 1' },
      { name: 'Older (conflicted copy)', title: 'Silver Ballad 1' },
    ],
  },
])('$operation that fails at any statement', ({ prepareScenario, expectedRows }) => {
  test('leaves the database unchanged', async () => {
    for await (const { fixture, runWrite } of prepareEachFailure(prepareScenario)) {
      const expectedTables = fixture.dumpTables();

      const hasSucceeded = await runWrite();

      expect(hasSucceeded).toBe(false);
      expect(fixture.dumpTables()).toEqual(expectedTables);
    }
  });

  test('succeeds on the retry', async () => {
    for await (const { fixture, runWrite } of prepareEachFailure(prepareScenario)) {
      await runWrite();

      const hasSucceeded = await runWrite();

      expect(hasSucceeded).toBe(true);
      expect(fixture.databases.queryRows(SELECT_FIRST_CUES)).toEqual(expectedRows);
    }
  });
});
