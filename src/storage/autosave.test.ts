import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import { createRenameEdit, openStorageFixture, relaunchStorage } from '@/test/storageFixture';

const CONTENT = createTestProject({
  cues: [createTestCue({ title: 'Opener' })],
  controls: [createTestControl({ id: 'fader', kind: 'fader' })],
});
const PROJECT_ID = CONTENT.project.id;
const RENAMED_CONTENT = createRenameEdit('Renamed')(CONTENT);

async function createFixture(content = CONTENT) {
  const fixture = await openStorageFixture();
  return {
    ...fixture,
    project: await fixture.openNewProject(content),
    readSavedName: () =>
      fixture.databases.queryRows<{ name: string }>('SELECT name FROM projects')[0]?.name,
    countChangedRows: () =>
      fixture.databases.queryRows<{ count: number }>('SELECT total_changes() AS count')[0]?.count ??
      0,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an edit is committed within 500 ms', async () => {
  const { project, readSavedName } = await createFixture();

  project.saveContent(RENAMED_CONTENT);
  await jest.advanceTimersByTimeAsync(500);

  expect(readSavedName()).toBe('Renamed');
});

test('continuous editing does not postpone the write', async () => {
  const { project, readSavedName } = await createFixture();

  for (const name of ['Edit 1', 'Edit 2', 'Edit 3', 'Edit 4']) {
    project.saveContent(createRenameEdit(name)(CONTENT));
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(readSavedName()).toBe('Edit 3');
});

test('an edit made during a write is committed by the next write', async () => {
  const { project, databases, flushEdits, readSavedName } = await createFixture();
  project.saveContent(RENAMED_CONTENT);
  void flushEdits();
  while (databases.executedStatements.at(-1) !== 'BEGIN') await Promise.resolve();

  project.saveContent(createRenameEdit('Renamed again')(CONTENT));
  await jest.advanceTimersByTimeAsync(500);

  expect(readSavedName()).toBe('Renamed again');
});

test('leaving the foreground commits at once', async () => {
  const { project, services, readSavedName } = await createFixture();
  project.saveContent(RENAMED_CONTENT);

  services.appLifecycle.setActive(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(readSavedName()).toBe('Renamed');
});

test('searchCues commits pending edits first', async () => {
  const { project, readSavedName } = await createFixture();
  project.saveContent(RENAMED_CONTENT);

  await project.searchCues(EMPTY_CUE_FILTER);

  expect(readSavedName()).toBe('Renamed');
});

test('readProject commits pending edits first', async () => {
  const { project, repository, readSavedName } = await createFixture();
  project.saveContent(RENAMED_CONTENT);

  await repository.readProject(PROJECT_ID);

  expect(readSavedName()).toBe('Renamed');
});

test('closing storage commits pending edits', async () => {
  const fixture = await createFixture();
  fixture.project.saveContent(RENAMED_CONTENT);

  const { listProjectNames } = await relaunchStorage(fixture);

  expect(await listProjectNames()).toEqual(['Renamed']);
});

test('storage that opens during a close runs no statement before the last commit', async () => {
  const { project, storage, services } = await createFixture();
  project.saveContent(RENAMED_CONTENT);
  void storage.close();

  await openStorageFixture(services);

  const statements = services.databases.executedStatements;
  expect(statements[statements.lastIndexOf('COMMIT') + 1]).toMatch(/^PRAGMA foreign_keys/);
});

test('editing one control of 500 writes only that control and the project row', async () => {
  const content = generateProject({ cueCount: 50, controlCount: 500 });
  const { project, flushEdits, countChangedRows } = await createFixture(content);
  const controls = project.content.controls.map((control, index) =>
    index === 7 ? { ...control, label: 'Edited' } : control,
  );
  const initialRowCount = countChangedRows();

  project.saveContent({ ...project.content, controls });
  await flushEdits();

  // The project row is updated twice: once for content and once for device state.
  expect(countChangedRows() - initialRowCount).toBe(3);
});

test('undoing the deletion of the oldest control rewrites no other control', async () => {
  const content = generateProject({ cueCount: 50, controlCount: 500 });
  const { project, flushEdits, countChangedRows } = await createFixture(content);
  project.saveContent({ ...project.content, controls: project.content.controls.slice(1) });
  await flushEdits();
  const initialRowCount = countChangedRows();

  project.saveContent(project.content);
  await flushEdits();

  expect(countChangedRows() - initialRowCount).toBe(3);
});

describe('the "Saved" notice', () => {
  test.each([
    { showsAutosaveNotices: true, expectedNotice: { text: 'Saved', tone: 'info' } },
    { showsAutosaveNotices: false, expectedNotice: null },
  ])(
    'follows the setting $showsAutosaveNotices',
    async ({ showsAutosaveNotices, expectedNotice }) => {
      const { project, settingsStore, noticeStore, flushEdits } = await createFixture();
      settingsStore.getState().updateSettings({ showsAutosaveNotices });

      project.saveContent(RENAMED_CONTENT);
      await flushEdits();

      expect(noticeStore.getState().transientNotice).toEqual(expectedNotice);
    },
  );

  test('is not shown for device state', async () => {
    const { project, settingsStore, noticeStore, flushEdits } = await createFixture();
    settingsStore.getState().updateSettings({ showsAutosaveNotices: true });

    project.deviceStateWriter.saveControlState('fader', { value: 90, latched: false });
    await flushEdits();

    expect(noticeStore.getState().transientNotice).toBeNull();
  });
});

describe('after a failed write', () => {
  const editedContent = createTestProject({
    ...RENAMED_CONTENT,
    cues: [...CONTENT.cues, createTestCue({ id: 'encore', title: 'Encore' })],
  });

  async function createFailedFixture() {
    const fixture = await createFixture();
    fixture.databases.setDiskFull(true);
    fixture.project.saveContent(editedContent);
    await jest.advanceTimersByTimeAsync(500);
    return fixture;
  }

  test('a warning stays although autosave notices are off', async () => {
    const { noticeStore } = await createFailedFixture();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(noticeStore.getState().persistentNotice?.text).toMatch(/aren’t saved yet/);
  });

  test('a retry commits the edit of a project that has since closed', async () => {
    const { project, databases, readSavedName } = await createFailedFixture();
    project.close();
    await jest.advanceTimersByTimeAsync(0);

    databases.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(2000);

    expect(readSavedName()).toBe('Renamed');
  });

  test('a successful retry removes the warning', async () => {
    const { databases, noticeStore } = await createFailedFixture();

    databases.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(2000);

    expect(noticeStore.getState().persistentNotice).toBeNull();
  });

  test('the reopened project has the edit', async () => {
    const { project, openProject } = await createFailedFixture();
    project.close();

    const reopenedProject = await openProject(PROJECT_ID);

    expect(reopenedProject.content).toEqual(editedContent);
  });

  test('readProject returns the edit for export and duplicate', async () => {
    const { project, repository } = await createFailedFixture();
    project.close();

    expect(await repository.readProject(PROJECT_ID)).toEqual(editedContent);
  });

  test('the list shows the edit', async () => {
    const { project, repository } = await createFailedFixture();
    project.close();

    expect(await repository.listProjects()).toMatchObject([{ name: 'Renamed', cueCount: 2 }]);
  });

  test('search finds the unsaved cue', async () => {
    const { project } = await createFailedFixture();

    expect(await project.searchCues({ ...EMPTY_CUE_FILTER, text: 'enc' })).toEqual(['encore']);
  });
});
