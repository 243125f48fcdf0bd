import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { createProjectUsingNumbers, listNumbers } from '@/test/layoutFixtures';

import type { Control, ProjectContent } from '../types';
import { autoAssignNumbers, listAutoAssignTargets } from './autoAssign';

const EXPECTED_FULL_MESSAGE = 'Channel full — choose another channel';
const cues = [createTestCue({ id: 'opener' }), createTestCue({ id: 'encore' })];

/** Creates controls with the ids "a", "b", "c", oldest first, in the second row. */
function createControls(...fieldSets: Partial<Control>[]) {
  return fieldSets.map((fields, index) =>
    createTestControl({ id: 'abc'[index], col: index, row: 1, ...fields }),
  );
}

function createContent(...fieldSets: Partial<Control>[]) {
  return createTestProject({ cues, controls: createControls(...fieldSets) });
}

function listTargetIds(content: ProjectContent, provisionalIds: string[] = []) {
  return listAutoAssignTargets(content, 'opener', provisionalIds).map(({ id }) => id);
}

function listControlNumbers({ controls }: ProjectContent) {
  return controls.map(({ number }) => number);
}

describe('listAutoAssignTargets', () => {
  test('lists provisional controls oldest first', () => {
    const content = createContent({ number: 20 }, { number: 21 }, { number: 22 });

    expect(listTargetIds(content, ['c', 'a'])).toEqual(['a', 'c']);
  });

  test('lists a duplicate of an older control on another cue', () => {
    expect(listTargetIds(createContent({ cueId: 'encore' }, { cueId: 'opener' }))).toEqual(['b']);
  });

  test('omits controls that the cue does not show', () => {
    expect(listTargetIds(createContent({ cueId: 'opener' }, { cueId: 'encore' }), ['b'])).toEqual(
      [],
    );
  });

  test('omits an equal number on another channel or of another type', () => {
    expect(listTargetIds(createContent({}, { channel: 2 }, { msgType: 'note' }))).toEqual([]);
  });
});

describe('autoAssignNumbers', () => {
  test('turns the duplicates 0, 0, 0 into 0, 1, 2', () => {
    const content = createContent({ number: 0 }, { number: 0 }, { number: 0 });

    expect(listControlNumbers(autoAssignNumbers(content, listTargetIds(content), 1))).toEqual([
      0, 1, 2,
    ]);
  });

  test('skips the numbers of shared controls and of every cue', () => {
    const content = createContent(
      { number: 0 },
      { number: 1, cueId: 'encore' },
      { cueId: 'opener' },
    );

    expect(listControlNumbers(autoAssignNumbers(content, ['c'], 1))).toEqual([0, 1, 2]);
  });

  test('numbers CCs and notes separately', () => {
    const content = createContent({ msgType: 'cc' }, { msgType: 'note' });

    expect(listControlNumbers(autoAssignNumbers(content, ['a', 'b'], 1))).toEqual([0, 0]);
  });

  test('moves a target to the chosen channel', () => {
    const { controls } = autoAssignNumbers(createContent({ number: 0 }, {}), ['b'], 4);

    expect(controls[1]).toMatchObject({ channel: 4, number: 0 });
  });

  test('keeps the identity of the other controls', () => {
    const content = createContent({ number: 64 }, {});

    expect(autoAssignNumbers(content, ['b'], 1).controls[0]).toBe(content.controls[0]);
  });

  test('returns the same content for a control that has the lowest free number', () => {
    const content = createContent({ number: 0 }, { number: 1 });

    expect(autoAssignNumbers(content, ['b'], 1)).toBe(content);
  });

  test('uses the numbers up to 127', () => {
    const content = createProjectUsingNumbers(listNumbers(0, 126), {
      controls: createControls({}),
    });

    expect(autoAssignNumbers(content, ['a'], 1).controls.at(-1)?.number).toBe(127);
  });

  test('numbers a note on a channel whose CCs are all in use', () => {
    const content = createProjectUsingNumbers(listNumbers(0, 127), {
      controls: createControls({ msgType: 'note' }),
    });

    expect(autoAssignNumbers(content, ['a'], 1).controls.at(-1)?.number).toBe(0);
  });

  test.each([
    ['there is no target', listNumbers(0, 127), []],
    ['the target is a duplicate', listNumbers(0, 127), [{ number: 20 }]],
    ['the target has the 128th number', listNumbers(0, 126), [{ number: 127 }]],
    ['two targets need the one free number', listNumbers(0, 126), [{ number: 20 }, { number: 20 }]],
  ])('reports a full channel when %s', (_description, usedNumbers, fieldSets) => {
    const controls = createControls(...fieldSets);
    const content = createProjectUsingNumbers(usedNumbers, { controls });
    const targetIds = controls.map(({ id }) => id);

    expect(() => autoAssignNumbers(content, targetIds, 1)).toThrow(EXPECTED_FULL_MESSAGE);
  });
});
