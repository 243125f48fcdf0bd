import fc from 'fast-check';

import { MUSICAL_KEYS } from '@/src/project/musicalKeys';
import {
  CONTROL_KINDS,
  CUE_SEND_TYPES,
  CUE_TRIGGER_MODES,
  ORIENTATIONS,
} from '@/src/project/types';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { createTestFile } from '@/test/fakeFileExchange';

import { parseProjectFile, serializeProjectFile } from './projectFile';
import { readTextFile } from './readTextFile';

const channel = fc.integer({ min: 1, max: 16 });
const dataByte = fc.nat(127);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function generateText(maxLength: number) {
  return fc.string({ unit: 'binary', maxLength, size: 'max' });
}

function generateRequiredText(maxLength: number) {
  return generateText(maxLength).filter((text) => text.trim() !== '');
}

const sendFields = {
  type: fc.constantFrom(...CUE_SEND_TYPES),
  channel,
  number: dataByte,
  value: dataByte,
  bankMsb: fc.option(dataByte),
  bankLsb: fc.option(dataByte),
};

const projectFields = fc.record({
  name: generateRequiredText(80),
  createdAt: timestamp,
  updatedAt: timestamp,
  defaultChannel: channel,
  gridCols: fc.integer({ min: 4, max: 12 }),
  gridRows: fc.integer({ min: 3, max: 8 }),
  cueTriggerMode: fc.constantFrom(...CUE_TRIGGER_MODES),
});

const cueFields = fc.record({
  title: generateRequiredText(120),
  sceneNumber: fc.option(generateText(120)),
  tempo: fc.option(fc.double({ min: 20, max: 300, noNaN: true })),
  key: fc.option(fc.constantFrom(...MUSICAL_KEYS)),
  notes: fc.option(generateText(500)),
  useSharedLayout: fc.boolean(),
  programSend: fc.option(fc.record(sendFields)),
  delayedSends: fc.array(fc.record({ ...sendFields, delayMs: fc.nat(5000) }), { maxLength: 7 }),
});

const controlFields = fc.record({
  cueIndex: fc.nat(5),
  kind: fc.constantFrom(...CONTROL_KINDS),
  label: generateText(24),
  icon: fc.option(fc.string()),
  color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
  row: fc.nat(1),
  h: fc.integer({ min: 1, max: 2 }),
  orientation: fc.constantFrom(...ORIENTATIONS),
  msgType: fc.constantFrom('cc' as const, 'note' as const),
  channel,
  number: dataByte,
  velocity: fc.integer({ min: 1, max: 127 }),
  min: dataByte,
  max: dataByte,
  sendOnRelease: fc.boolean(),
});

// Each control has its own column, so none overlap. A `cueIndex` past the last cue means shared.
const projectContent = fc
  .tuple(projectFields, fc.array(cueFields, { maxLength: 5 }), fc.array(controlFields))
  .map(([project, cueRows, controlRows]) => {
    const cues = cueRows.map((fields) => createTestCue(fields));
    const controls = controlRows
      .slice(0, project.gridCols)
      .map(({ cueIndex, ...fields }, col) =>
        createTestControl({ ...fields, col, cueId: cues[cueIndex]?.id ?? null }),
      );
    return createTestProject({ project, cues, controls });
  });

test('every export imports to equal content', async () => {
  const property = fc.asyncProperty(projectContent, async (content) => {
    const file = createTestFile('Show.cuelight.json', serializeProjectFile(content));

    expect(parseProjectFile(await readTextFile(file, Infinity))).toEqual(content);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
