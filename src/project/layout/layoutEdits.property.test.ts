import fc from 'fast-check';

import {
  createTestControl,
  createTestCue,
  createTestProject,
  createTestUuid,
} from '@/test/factories';

import { EditRefusedError } from '../EditRefusedError';
import { type ContentEdit, createProjectStore, type ProjectStore } from '../projectStore';
import { CONTROL_KINDS, ORIENTATIONS, type ProjectContent } from '../types';
import { addControl, duplicateControl } from './addControl';
import { autoAssignNumbers } from './autoAssign';
import { copyCueLayout, setUseSharedLayout } from './cueLayout';
import { deleteControl, setControlOwner, setControlRect, setControlSettings } from './editControl';
import { resizeGrid } from './resizeGrid';

const RUN_OPTIONS = { seed: 20_260_101, numRuns: 200 };
const CUE_IDS = ['opener', 'ballad', 'encore'];

const initialContent = createTestProject({
  cues: CUE_IDS.map((id) => createTestCue({ id })),
  controls: [
    createTestControl({ kind: 'fader', h: 3 }),
    createTestControl({ cueId: 'opener', col: 1, w: 2, h: 2 }),
    createTestControl({ cueId: 'encore', col: 2, row: 1, w: 2 }),
  ],
});

function pickControlId({ controls }: ProjectContent, index: number) {
  return controls[index % controls.length]?.id ?? 'unknown';
}

/** Generates edits that print their name and arguments when a property fails. */
function generateEdits<Args>(
  name: string,
  model: { [Name in keyof Args]: fc.Arbitrary<Args[Name]> },
  runEdit: (content: ProjectContent, args: Args) => ProjectContent,
) {
  return fc.record<Args>(model).map((args) => ({
    name,
    args,
    edit: (content: ProjectContent) => runEdit(content, args as Args),
  }));
}

const index = fc.nat(200);
const cueId = fc.constantFrom(...CUE_IDS);
const col = fc.integer({ min: -1, max: 12 });
const row = fc.integer({ min: -1, max: 8 });
const length = fc.integer({ min: 0, max: 5 });

const anyEdit = fc.oneof(
  generateEdits(
    'add',
    {
      kind: fc.constantFrom(...CONTROL_KINDS),
      cueId,
      isShared: fc.boolean(),
      cell: fc.option(fc.record({ col, row })),
    },
    (content, args) => addControl(content, { id: createTestUuid(), ...args }),
  ),
  generateEdits('move', { index, cell: fc.record({ col, row }) }, (content, args) =>
    setControlRect(content, pickControlId(content, args.index), args.cell),
  ),
  generateEdits('resize', { index, size: fc.record({ w: length, h: length }) }, (content, args) =>
    setControlRect(content, pickControlId(content, args.index), args.size),
  ),
  generateEdits('set owner', { index, cueId: fc.option(cueId, { freq: 2 }) }, (content, args) =>
    setControlOwner(content, pickControlId(content, args.index), args.cueId),
  ),
  generateEdits(
    'rotate',
    { index, orientation: fc.constantFrom(...ORIENTATIONS) },
    (content, args) =>
      setControlSettings(content, pickControlId(content, args.index), {
        orientation: args.orientation,
      }),
  ),
  generateEdits('duplicate', { index }, (content, args) =>
    duplicateControl(content, pickControlId(content, args.index), createTestUuid()),
  ),
  generateEdits('delete', { index }, (content, args) =>
    deleteControl(content, pickControlId(content, args.index)),
  ),
  generateEdits('auto-assign', { index }, (content, args) =>
    autoAssignNumbers(content, [pickControlId(content, args.index)], 1),
  ),
  generateEdits('copy layout', { sourceCueId: cueId, targetCueId: cueId }, (content, args) =>
    copyCueLayout(content, args, createTestUuid),
  ),
  generateEdits('use shared layout', { cueId, isOn: fc.boolean() }, (content, args) =>
    setUseSharedLayout(content, args.cueId, args.isOn),
  ),
  generateEdits('resize grid', { gridCols: fc.nat(14), gridRows: fc.nat(10) }, resizeGrid),
);
const anyEditSequence = fc.array(anyEdit, { maxLength: 100, size: 'max' });

function applyUnlessRefused(store: ProjectStore, edit: ContentEdit) {
  try {
    store.getState().applyEdit(edit);
  } catch (error) {
    if (!(error instanceof EditRefusedError)) throw error;
  }
}

/** Checks every cell of every cue, hidden controls included, without the code under test. */
function listViolations({ project, cues, controls }: ProjectContent) {
  const violations: string[] = [];
  for (const cue of cues) {
    const usedCells = new Set<string>();
    for (const control of controls.filter((other) => [null, cue.id].includes(other.cueId))) {
      for (let x = control.col; x < control.col + control.w; x += 1) {
        for (let y = control.row; y < control.row + control.h; y += 1) {
          const cell = `${cue.id} ${x},${y}`;
          const isOutside = x < 0 || y < 0 || x >= project.gridCols || y >= project.gridRows;
          if (isOutside) violations.push(`outside the grid: ${cell}`);
          if (usedCells.has(cell)) violations.push(`overlap: ${cell}`);
          usedCells.add(cell);
        }
      }
    }
  }
  return violations;
}

test('no sequence of edits leaves controls overlapping or outside the grid on any cue', () => {
  const property = fc.property(anyEditSequence, (steps) => {
    const store = createProjectStore(initialContent);

    for (const { edit } of steps) {
      applyUnlessRefused(store, edit);
      expect(listViolations(store.getState().content)).toEqual([]);
    }
  });

  fc.assert(property, RUN_OPTIONS);
});

test('undoing every edit restores the starting cues and controls', () => {
  const property = fc.property(anyEditSequence, (steps) => {
    const store = createProjectStore(initialContent);
    const expectedRows = JSON.stringify([initialContent.cues, initialContent.controls]);
    steps.forEach(({ edit }) => applyUnlessRefused(store, edit));

    steps.forEach(() => store.getState().undoEdit());

    const { cues, controls } = store.getState().content;
    expect(JSON.stringify([cues, controls])).toBe(expectedRows);
  });

  fc.assert(property, RUN_OPTIONS);
});
