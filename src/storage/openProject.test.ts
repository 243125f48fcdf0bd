import fc from 'fast-check';

import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { openStorageFixture, relaunchStorage, type StorageFixture } from '@/test/storageFixture';

const CONTENT = createTestProject({
  cues: [createTestCue({ id: 'opener' }), createTestCue({ id: 'encore' })],
  controls: [createTestControl({ id: 'fader', kind: 'fader', cueId: 'encore' })],
});
const FADER_STATE = { value: 90, latched: true };

async function createFixture() {
  const fixture = await openStorageFixture();
  return { ...fixture, project: await fixture.openNewProject(CONTENT) };
}

async function createFixtureWithFaderState() {
  const fixture = await createFixture();
  fixture.project.deviceStateWriter.saveControlState('fader', FADER_STATE);
  await fixture.flushEdits();
  return fixture;
}

async function reopenAfterRelaunch(fixture: StorageFixture) {
  return (await relaunchStorage(fixture)).openProject(CONTENT.project.id);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('openProject returns null for an unknown id', async () => {
  const { storage } = await openStorageFixture();

  expect(await storage.openProject('unknown')).toBeNull();
});

test('a project opens after a launch on a full disk', async () => {
  const fixture = await createFixture();
  fixture.databases.setDiskFull(true);

  const { content } = await reopenAfterRelaunch(fixture);

  expect(content).toEqual(CONTENT);
});

test('device state survives a relaunch', async () => {
  const fixture = await createFixtureWithFaderState();
  fixture.project.deviceStateWriter.saveCurrentCue('encore');

  const { deviceState } = await reopenAfterRelaunch(fixture);

  expect(deviceState).toEqual({
    currentCueId: 'encore',
    controlStates: new Map([['fader', FADER_STATE]]),
  });
});

test('device state does not change updatedAt', async () => {
  const fixture = await createFixtureWithFaderState();
  fixture.project.deviceStateWriter.saveCurrentCue('encore');
  await fixture.repository.setSyncEnabled(CONTENT.project.id, false);
  await fixture.repository.deleteProject(CONTENT.project.id);
  await fixture.repository.restoreProject(CONTENT.project.id);

  const { content } = await reopenAfterRelaunch(fixture);

  expect(content.project.updatedAt).toBe('2026-01-01T12:00:00.000Z');
});

test('a control keeps its state when it is edited', async () => {
  const fixture = await createFixtureWithFaderState();
  const controls = CONTENT.controls.map((control) => ({ ...control, label: 'Edited' }));

  fixture.project.saveContent({ ...CONTENT, controls });

  const { deviceState } = await reopenAfterRelaunch(fixture);
  expect(deviceState.controlStates.get('fader')).toEqual(FADER_STATE);
});

test('a control keeps its state when its deletion is undone', async () => {
  const fixture = await createFixtureWithFaderState();
  fixture.project.saveContent({ ...CONTENT, controls: [] });
  await fixture.flushEdits();

  fixture.project.saveContent(CONTENT);

  const { deviceState } = await reopenAfterRelaunch(fixture);
  expect(deviceState.controlStates.get('fader')).toEqual(FADER_STATE);
});

test('a control that becomes shared survives the deletion of its cue in the same write', async () => {
  const fixture = await createFixture();
  const controls = CONTENT.controls.map((control) => ({ ...control, cueId: null }));
  const editedContent = { ...CONTENT, cues: CONTENT.cues.slice(0, 1), controls };

  fixture.project.saveContent(editedContent);

  expect((await reopenAfterRelaunch(fixture)).content).toEqual(editedContent);
});

test('any sequence of saved contents reloads as the last one, in order', async () => {
  const projectId = CONTENT.project.id;
  const cues = Array.from({ length: 5 }, () => createTestCue());
  const controls = Array.from({ length: 8 }, () => createTestControl({ projectId }));
  const contentArbitrary = fc
    .record({ cues: fc.shuffledSubarray(cues), controls: fc.subarray(controls) })
    .map((parts) => ({ ...createTestProject({ ...CONTENT, ...parts }), controls: parts.controls }));

  await fc.assert(
    fc.asyncProperty(fc.array(contentArbitrary, { minLength: 1 }), async (contents) => {
      const fixture = await createFixture();
      for (const content of contents) {
        fixture.project.saveContent(content);
        await fixture.flushEdits();
      }

      expect((await reopenAfterRelaunch(fixture)).content).toEqual(contents.at(-1));
    }),
    { seed: 1, numRuns: 40 },
  );
});
