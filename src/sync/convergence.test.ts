import fc from 'fast-check';

import { markContentUpdated } from '@/src/project/projectStore';
import type { ProjectContent } from '@/src/project/types';
import type { OpenProject } from '@/src/storage/types';
import { createTestCue, createTestProject } from '@/test/factories';
import { createFakeSyncFolder, type FakeSyncFolder } from '@/test/fakeSyncFolder';
import { launchSyncDevice, type SyncDevice } from '@/test/syncFixture';

const START_TIME_MS = Date.parse('2026-03-01T10:00:00.000Z');
/** Steps and skews are whole minutes, so equal timestamps occur. */
const MINUTE_MS = 60_000;
const FINAL_ROUND_COUNT = 3;

type Action =
  | { type: 'edit'; projectIndex: number; staysOpen: boolean }
  | { type: 'sync'; operationsBeforeOutage: number }
  | { type: 'syncAllAtOnce' }
  | { type: 'relaunch' };

interface Participant {
  device: SyncDevice;
  skewMinutes: number;
  openProject: OpenProject | null;
}

const actionArbitrary = fc.oneof<fc.WeightedArbitrary<Action>[]>(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      projectIndex: fc.constantFrom(0, 0, 0, 1, 2),
      staysOpen: fc.constantFrom(false, false, true),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      operationsBeforeOutage: fc.oneof(fc.constant(Infinity), fc.nat(5)),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'syncAllAtOnce' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'relaunch' }) },
);
const stepsArbitrary = fc.array(fc.record({ deviceIndex: fc.nat(2), action: actionArbitrary }), {
  maxLength: 30,
  size: 'max',
});
const skewsArbitrary = fc.array(fc.integer({ min: -5, max: 5 }), { minLength: 3, maxLength: 3 });

function closeProject(participant: Participant): void {
  participant.openProject?.close();
  participant.openProject = null;
}

/** Sorted by name, so the original project is first. */
async function readAllProjects({ repository }: SyncDevice): Promise<ProjectContent[]> {
  const summaries = await repository.listProjects();
  summaries.sort(
    (first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id),
  );
  return Promise.all(summaries.map(({ id }) => repository.readProject(id)));
}

/** Edits only append, so a title that is in no project marks a lost edit. */
async function appendCue(participant: Participant, projectIndex: number, title: string) {
  closeProject(participant);
  const contents = await readAllProjects(participant.device);
  const projectId = contents[projectIndex % contents.length]?.project.id ?? '';
  participant.openProject = await participant.device.openProject(projectId);
  const { content, saveContent } = participant.openProject;
  const cue = createTestCue({ projectId, title, position: content.cues.length });
  saveContent(markContentUpdated({ ...content, cues: [...content.cues, cue] }));
}

async function launchParticipants(syncDirectory: FakeSyncFolder, skews: number[]) {
  const participants: Participant[] = [];
  for (const skewMinutes of skews) {
    const device = await launchSyncDevice(syncDirectory);
    if (participants.length === 0) await device.repository.insertProject(createTestProject());
    await device.syncNow();
    participants.push({ device, skewMinutes, openProject: null });
  }
  return participants;
}

/** Runs `steps` with the drive available only during sync actions. Returns the added titles. */
async function runSteps(
  syncDirectory: FakeSyncFolder,
  participants: Participant[],
  steps: { deviceIndex: number; action: Action }[],
): Promise<string[]> {
  const addedTitles: string[] = [];
  for (const [stepIndex, { deviceIndex, action }] of steps.entries()) {
    const participant = participants[deviceIndex] as Participant;
    jest.setSystemTime(START_TIME_MS + (stepIndex + participant.skewMinutes) * MINUTE_MS);
    syncDirectory.setAvailable(action.type === 'syncAllAtOnce');
    if (action.type === 'edit') {
      addedTitles.push(`Edit ${stepIndex}`);
      await appendCue(participant, action.projectIndex, `Edit ${stepIndex}`);
      if (!action.staysOpen) closeProject(participant);
    } else if (action.type === 'sync') {
      syncDirectory.failAfter(action.operationsBeforeOutage);
    } else if (action.type === 'relaunch') {
      closeProject(participant);
      await participant.device.quitApp();
      participant.device = await launchSyncDevice(syncDirectory, participant.device.services);
    }
    const syncingParticipants = action.type === 'syncAllAtOnce' ? participants : [participant];
    await Promise.all(syncingParticipants.map(({ device }) => device.syncNow()));
  }
  return addedTitles;
}

/** Ends the outages, syncs every device a few times, and returns each device's projects. */
async function finishSimulation(syncDirectory: FakeSyncFolder, participants: Participant[]) {
  syncDirectory.setAvailable(true);
  participants.forEach(closeProject);
  const devices = participants.map(({ device }) => device);
  await Promise.all(devices.map((device) => device.syncNow()));
  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) await device.syncNow();
  }
  const projectsByDevice = await Promise.all(devices.map(readAllProjects));
  for (const device of devices) {
    await device.quitApp();
    device.databases.deleteFiles();
  }
  return projectsByDevice;
}

function listTitles({ cues }: ProjectContent): string[] {
  return cues.map(({ title }) => title);
}

test('three devices converge with no lost edit and no duplicate conflict copy', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skews, steps) => {
      const syncDirectory = createFakeSyncFolder();
      const participants = await launchParticipants(syncDirectory, skews);

      const addedTitles = await runSteps(syncDirectory, participants, steps);
      const [projects = [], ...otherDevices] = await finishSimulation(syncDirectory, participants);

      const copies = projects.slice(1).map((content) => listTitles(content).join());
      expect(otherDevices).toEqual([projects, projects]);
      expect(new Set(projects.flatMap(listTitles))).toEqual(new Set(addedTitles));
      expect(copies).toEqual(Array.from(new Set(copies)));
    }),
    { seed: 20260301, numRuns: 60 },
  );
}, 300_000);
