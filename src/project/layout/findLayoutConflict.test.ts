import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import type { Control } from '../types';
import { findLayoutConflict } from './findLayoutConflict';

const cues = [
  createTestCue({ id: 'opener', title: 'Opener' }),
  createTestCue({ id: 'encore', title: 'Encore', useSharedLayout: true }),
];

function createContent(...controls: Partial<Control>[]) {
  return createTestProject({ cues, controls: controls.map(createTestControl) });
}

test('accepts controls that touch at an edge', () => {
  const content = createContent({ w: 2, h: 2 }, { col: 2 }, { row: 2 }, { col: 7, row: 5 });

  expect(findLayoutConflict(content)).toBeNull();
});

test('accepts controls of different cues in one cell', () => {
  const content = createContent({ cueId: 'opener' }, { cueId: 'encore' });

  expect(findLayoutConflict(content)).toBeNull();
});

test.each([
  [null, null, '“B” on all cues overlaps “A” on all cues.'],
  ['opener', 'opener', '“B” on cue 1 (Opener) overlaps “A” on cue 1 (Opener).'],
  ['opener', null, '“A” on cue 1 (Opener) overlaps “B” on all cues.'],
  [null, 'encore', '“B” on cue 2 (Encore) overlaps “A” on all cues.'],
])('names overlapping controls with cueId %s and %s', (firstCueId, secondCueId, expected) => {
  const content = createContent(
    { label: 'A', cueId: firstCueId, w: 2, h: 2 },
    { label: 'B', cueId: secondCueId, col: 1, row: 1 },
  );

  expect(findLayoutConflict(content)).toBe(expected);
});

test.each([{ col: 7, w: 2 }, { row: 6 }])('names a control outside the grid at %j', (rect) => {
  const content = createContent({ label: 'Pad', cueId: 'opener', ...rect });

  expect(findLayoutConflict(content)).toBe('“Pad” on cue 1 (Opener) is outside the 8 × 6 grid.');
});

test('names a control with a blank label by its kind', () => {
  const content = createContent({ label: ' ', kind: 'smallButton', col: 8 });

  expect(findLayoutConflict(content)).toBe('“Small button” on all cues is outside the 8 × 6 grid.');
});
