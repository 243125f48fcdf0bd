import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { resizeGrid } from './resizeGrid';

test.each([
  [
    { gridCols: 10, gridRows: 4 },
    { gridCols: 10, gridRows: 4 },
  ],
  [
    { gridCols: 13, gridRows: 9 },
    { gridCols: 12, gridRows: 8 },
  ],
  [
    { gridCols: 3, gridRows: 2 },
    { gridCols: 4, gridRows: 3 },
  ],
])('resizeGrid to %j gives %j', (size, expectedSize) => {
  expect(resizeGrid(createTestProject(), size).project).toMatchObject(expectedSize);
});

test('resizeGrid returns the same content for the same size', () => {
  const content = createTestProject();

  expect(resizeGrid(content, { gridCols: 8, gridRows: 6 })).toBe(content);
});

test('resizeGrid names the control and cue that a smaller grid would cut off', () => {
  const content = createTestProject({
    cues: [createTestCue(), createTestCue({ id: 'encore', title: 'Encore' })],
    controls: [createTestControl({ cueId: 'encore', label: 'Smoke', col: 6, w: 2 })],
  });

  expect(() => resizeGrid(content, { gridCols: 7, gridRows: 6 })).toThrow(
    '“Smoke” on cue 2 (Encore) is in the way.',
  );
});
