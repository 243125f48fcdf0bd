import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { generateProject } from '@/test/generateProject';
import { createProjectUsingNumbers, listNumbers } from '@/test/layoutFixtures';

import type { Control, ProjectContent } from '../types';
import { addControl, duplicateControl, type NewControl } from './addControl';

const opener = createTestCue({ id: 'opener', title: 'Opener' });
const encore = createTestCue({ id: 'encore', title: 'Encore' });

function getAddedControl(content: ProjectContent, fields: Partial<NewControl> = {}) {
  const defaults: NewControl = {
    id: 'new',
    kind: 'smallButton',
    cueId: null,
    isShared: false,
    cell: null,
  };
  return addControl(content, { ...defaults, ...fields }).controls.at(-1);
}

describe('the rectangle of a new control', () => {
  test.each([
    ['fader', 1, 4],
    ['button', 2, 2],
    ['toggle', 2, 1],
    ['smallButton', 1, 1],
  ] as const)('a %s is %i × %i from the tapped cell', (kind, w, h) => {
    const control = getAddedControl(createTestProject(), { kind, cell: { col: 3, row: 1 } });

    expect(control).toMatchObject({ col: 3, row: 1, w, h });
  });

  test('shrinks to the free space', () => {
    const content = createTestProject({ controls: [createTestControl({ row: 2 })] });

    const control = getAddedControl(content, { kind: 'fader', cell: { col: 0, row: 0 } });

    expect(control).toMatchObject({ col: 0, row: 0, w: 1, h: 2 });
  });

  test('extends up and left from the last cell of the grid', () => {
    const control = getAddedControl(createTestProject(), {
      kind: 'button',
      cell: { col: 7, row: 5 },
    });

    expect(control).toMatchObject({ col: 6, row: 4, w: 2, h: 2 });
  });

  test('without a cell, is the first space that fits the default size', () => {
    const content = createTestProject({ controls: [createTestControl({ row: 2 })] });

    expect(getAddedControl(content, { kind: 'fader' })).toMatchObject({ col: 1, row: 0, h: 4 });
  });

  test('is refused for a shared control on a cell that another cue uses', () => {
    const content = createTestProject({
      cues: [opener, encore],
      controls: [createTestControl({ cueId: 'encore', label: 'Smoke' })],
    });
    const newControl = { cueId: 'opener', isShared: true, cell: { col: 0, row: 0 } };

    expect(() => getAddedControl(content, newControl)).toThrow(
      '“Smoke” on cue 2 (Encore) is in the way.',
    );
  });

  test('is refused on a full grid', () => {
    const content = createTestProject({
      cues: [opener],
      controls: [createTestControl({ w: 8, h: 6 })],
    });

    expect(() => getAddedControl(content, { cueId: 'opener' })).toThrow(
      'The grid is full. Make the grid bigger or delete a control.',
    );
  });
});

describe('the owner of a new control', () => {
  test.each([
    { useSharedLayout: false, isShared: false, expectedCueId: 'opener' },
    { useSharedLayout: false, isShared: true, expectedCueId: null },
    { useSharedLayout: true, isShared: false, expectedCueId: null },
  ])(
    'is $expectedCueId for isShared $isShared and useSharedLayout $useSharedLayout',
    ({ useSharedLayout, isShared, expectedCueId }) => {
      const content = createTestProject({ cues: [{ ...opener, useSharedLayout }] });

      expect(getAddedControl(content, { cueId: 'opener', isShared })?.cueId).toBe(expectedCueId);
    },
  );

  test('is null in a project without cues', () => {
    expect(getAddedControl(createTestProject())?.cueId).toBeNull();
  });
});

describe('the address of a new control', () => {
  test('is CC 20 on the default channel of an empty project', () => {
    const content = createTestProject({ project: { defaultChannel: 5 } });

    expect(getAddedControl(content)).toMatchObject({ msgType: 'cc', channel: 5, number: 20 });
  });

  test.each([
    [21, '20', [20]],
    [102, '20 to 31', listNumbers(20, 31)],
    [2, '20 to 119', listNumbers(20, 119)],
    [8, '2 to 6 and 20 to 119', [...listNumbers(2, 6), ...listNumbers(20, 119)]],
    [64, 'all but 64 and 120 to 127', [...listNumbers(0, 63), ...listNumbers(65, 119)]],
    [20, 'all 128', listNumbers(0, 127)],
  ])('is CC %i with %s in use', (expectedNumber, _description, usedNumbers) => {
    expect(getAddedControl(createProjectUsingNumbers(usedNumbers))?.number).toBe(expectedNumber);
  });
});

describe('the appearance of a new control', () => {
  test('has the first free numbered label of its kind', () => {
    const content = createTestProject({ controls: [createTestControl({ label: 'Fader 1' })] });

    expect(getAddedControl(content, { kind: 'fader' })?.label).toBe('Fader 2');
  });

  test.each([
    ['#64D2FF', '#0A84FF'],
    ['#0A84FF', '#7D7AFF'],
    ['#0A84FF', '#123456'],
  ])('has colour %s after %s', (expectedColor, color) => {
    const content = createTestProject({ controls: [createTestControl({ color })] });

    expect(getAddedControl(content)?.color).toBe(expectedColor);
  });
});

test('addControl refuses control 20,001', () => {
  const content = generateProject({ cueCount: 2000, controlCount: 20_000 });

  expect(() => getAddedControl(content)).toThrow(
    'A show holds up to 20,000 controls. Delete some first.',
  );
});

describe('duplicateControl', () => {
  function getCopy(sourceFields: Partial<Control>) {
    const content = createTestProject({
      cues: [opener],
      controls: [createTestControl({ id: 'source', ...sourceFields })],
    });
    return duplicateControl(content, 'source', 'copy').controls[1];
  }

  test('keeps the settings of the source', () => {
    const settings = { cueId: 'opener', icon: 'play', color: '#30D158', channel: 3, velocity: 90 };

    expect(getCopy(settings)).toMatchObject({ id: 'copy', ...settings });
  });

  test('puts the copy in the first free space of the same size', () => {
    expect(getCopy({ w: 3, h: 2 })).toMatchObject({ col: 3, row: 0, w: 3, h: 2 });
  });

  test.each([
    ['cc', 7, 20],
    ['note', 60, 61],
    ['note', 127, 0],
  ] as const)('gives the copy of %s %i the number %i', (msgType, number, expectedNumber) => {
    expect(getCopy({ msgType, number })?.number).toBe(expectedNumber);
  });

  test.each([
    ['Pad', 'Pad 2'],
    ['Scene 9', 'Scene 10'],
    ['', ''],
    ['abcdefghijklmnopqrstuvwx', 'abcdefghijklmnopqrstuv 2'],
  ])('labels the copy of "%s" as "%s"', (label, expectedLabel) => {
    expect(getCopy({ label })?.label).toBe(expectedLabel);
  });
});
