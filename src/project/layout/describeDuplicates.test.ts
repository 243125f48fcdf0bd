import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import type { Control } from '../types';
import { describeDuplicates } from './describeDuplicates';

/** Describes the duplicates of a control on CC 20 in the cue Encore. */
function describeEncoreDuplicates(...otherFieldSets: Partial<Control>[]) {
  const control = createTestControl({ cueId: 'encore', row: 1 });
  const content = createTestProject({
    cues: [
      createTestCue({ id: 'opener', title: 'Opener' }),
      createTestCue({ id: 'encore', title: 'Encore' }),
    ],
    controls: [...otherFieldSets.map((fields) => createTestControl(fields)), control],
  });
  return describeDuplicates(content, control);
}

test('returns null for a unique address', () => {
  expect(describeEncoreDuplicates({ number: 21 })).toBeNull();
});

test('names a duplicate on another cue', () => {
  expect(describeEncoreDuplicates({ cueId: 'opener', label: 'Click' })).toBe(
    'Same number as “Click” on cue 1 (Opener).',
  );
});

test('prefers a duplicate on the same cue to an older one on another cue', () => {
  const description = describeEncoreDuplicates(
    { cueId: 'opener', label: 'Click' },
    { cueId: 'encore', label: 'Smoke' },
  );

  expect(description).toBe('Same number as “Smoke” on cue 2 (Encore) and 1 other.');
});
