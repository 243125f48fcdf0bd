import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { describeHiddenChange } from './describeHiddenChange';
import { deleteControl, setControlRect } from './editControl';

const content = createTestProject({
  cues: [createTestCue({ id: 'opener', title: 'Opener' }), createTestCue({ id: 'encore' })],
  controls: [createTestControl({ id: 'click', label: 'Click', cueId: 'opener' })],
});

test.each([
  ['moved', content, setControlRect(content, 'click', { col: 1 })],
  ['deleted', content, deleteControl(content, 'click')],
  ['restored', deleteControl(content, 'click'), content],
])('names a control that was %s on another cue', (_description, before, after) => {
  expect(describeHiddenChange(before, after, 'encore')).toBe('“Click” on cue 1 (Opener)');
});

test('returns null for a change that the grid shows', () => {
  expect(describeHiddenChange(content, deleteControl(content, 'click'), 'opener')).toBeNull();
});

test('names the setlist for a removed cue', () => {
  const after = { ...content, cues: content.cues.slice(0, 1) };

  expect(describeHiddenChange(content, after, 'opener')).toBe('the setlist');
});
