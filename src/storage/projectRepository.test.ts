import { EditRefusedError } from '@/src/project/EditRefusedError';
import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import { createRenameEdit, openStorageFixture } from '@/test/storageFixture';

const CONTENT = createTestProject({
  controls: [createTestControl({ id: 'fader', kind: 'fader' })],
});
const PROJECT_ID = CONTENT.project.id;

async function createFixture(content = CONTENT) {
  const fixture = await openStorageFixture();
  await fixture.repository.insertProject(content);
  return fixture;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T10:00:00.000Z') }));
afterEach(() => jest.clearAllTimers());

test('readProject returns every field that insertProject was given', async () => {
  const cue = createTestCue({
    sceneNumber: '007',
    tempo: 92.5,
    key: 'Bb major',
    useSharedLayout: true,
    programSend: createTestCueSend({ bankMsb: 1 }),
    delayedSends: [{ ...createTestCueSend({ type: 'cc', value: 2 }), delayMs: 50 }],
  });
  const control = createTestControl({ cueId: cue.id, icon: 'play', sendOnRelease: false });
  const content = createTestProject({ cues: [cue], controls: [control] });
  const { repository } = await createFixture(content);

  expect(await repository.readProject(content.project.id)).toEqual(content);
});

test.each([
  "'); DROP TABLE cues; --",
  '{"a":[1]}',
  'null',
  '1e3',
  'a\\b"\r\n\t',
  'a\u0000b',
  '🎹 夜',
])('the text %j is stored as it is', async (text) => {
  const cues = [createTestCue({ title: text, notes: text })];
  const content = createTestProject({ project: { name: text }, cues });
  const { repository } = await createFixture(content);

  expect(await repository.readProject(content.project.id)).toEqual(content);
});

test.each(['a\ud83c', 'a\udfb9'])('the lone surrogate in %j stays one character', async (text) => {
  const content = createTestProject({
    project: { name: text },
    cues: [createTestCue({ title: text, sceneNumber: text, notes: text })],
    controls: [createTestControl({ label: text })],
  });
  const { repository } = await createFixture(content);

  expect(await repository.readProject(content.project.id)).toMatchObject({
    project: { name: 'a\ufffd' },
    cues: [{ title: 'a\ufffd', sceneNumber: 'a\ufffd', notes: 'a\ufffd' }],
    controls: [{ label: 'a\ufffd' }],
  });
});

describe('insertProject', () => {
  test('writes 5,500 rows in fewer than 10 statements', async () => {
    const { repository, databases } = await openStorageFixture();
    const initialCount = databases.executedStatements.length;

    await repository.insertProject(generateProject({ cueCount: 500, controlCount: 5000 }));

    expect(databases.executedStatements.length - initialCount).toBeLessThan(10);
  });

  test('reports progress after each batch of controls', async () => {
    const { repository } = await openStorageFixture();
    const onProgress = jest.fn();

    await repository.insertProject(generateProject({ cueCount: 50, controlCount: 2500 }), {
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });

  test('saves the initial control states', async () => {
    const { repository, openProject } = await openStorageFixture();
    const controlStates = new Map([['fader', { value: 100, latched: false }]]);

    await repository.insertProject(CONTENT, { controlStates });

    expect((await openProject(PROJECT_ID)).deviceState.controlStates).toEqual(controlStates);
  });

  test('rejects a project id that is in use', async () => {
    const { repository } = await createFixture();

    await expect(repository.insertProject(CONTENT)).rejects.toThrow('already exists');
  });
});

describe('editProject', () => {
  test('sets updatedAt', async () => {
    const { repository } = await createFixture();

    await repository.editProject(PROJECT_ID, createRenameEdit('Renamed'));

    expect(await repository.listProjects()).toMatchObject([
      { name: 'Renamed', updatedAt: '2026-03-01T10:00:00.000Z' },
    ]);
  });

  test('leaves updatedAt when the edit changes nothing', async () => {
    const { repository } = await createFixture();

    await repository.editProject(PROJECT_ID, (content) => content);

    expect(await repository.readProject(PROJECT_ID)).toEqual(CONTENT);
  });

  test('rejects with the error of a refused edit', async () => {
    const { repository } = await createFixture();

    const edit = repository.editProject(PROJECT_ID, () => {
      throw new EditRefusedError('No room');
    });

    await expect(edit).rejects.toBeInstanceOf(EditRefusedError);
  });
});

describe('listProjects', () => {
  test('puts the most recently opened project first', async () => {
    const { repository, openProject, listProjectNames } = await createFixture();
    jest.advanceTimersByTime(1000);
    await repository.insertProject(createTestProject({ project: { name: 'Gala' } }));
    jest.advanceTimersByTime(1000);
    await repository.insertProject(createTestProject({ project: { name: 'Matinee' } }));
    jest.advanceTimersByTime(1000);

    (await openProject(PROJECT_ID)).close();

    expect(await listProjectNames()).toEqual(['Tour', 'Matinee', 'Gala']);
  });

  test.each([
    { useSharedLayout: false, expectedCols: [0, 1] },
    { useSharedLayout: true, expectedCols: [0] },
  ])(
    'takes the thumbnail from a first cue with useSharedLayout $useSharedLayout',
    async ({ useSharedLayout, expectedCols }) => {
      const cues = [
        createTestCue({ id: 'first', useSharedLayout }),
        createTestCue({ id: 'second' }),
      ];
      const controls = [null, 'first', 'second'].map((cueId, col) =>
        createTestControl({ cueId, col }),
      );
      const { repository } = await createFixture(createTestProject({ cues, controls }));

      const [summary] = await repository.listProjects();

      expect(summary?.thumbnailControls.map(({ col }) => col)).toEqual(expectedCols);
    },
  );
});

test('onChange reports an open project once, when it closes', async () => {
  const { repository, openProject, flushEdits } = await createFixture();
  const listener = jest.fn();
  repository.onChange(listener);
  const project = await openProject(PROJECT_ID);
  project.saveContent(createRenameEdit('Renamed')(CONTENT));
  await flushEdits();

  project.close();

  expect(listener).toHaveBeenCalledTimes(1);
});
