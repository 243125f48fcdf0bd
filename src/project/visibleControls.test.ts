import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { getVisibleControls } from './visibleControls';

const content = createTestProject({
  cues: [
    createTestCue({ id: 'ownLayout' }),
    createTestCue({ id: 'sharedLayout', useSharedLayout: true }),
  ],
  controls: [
    createTestControl({ label: 'Shared' }),
    createTestControl({ label: 'Own', cueId: 'ownLayout', col: 1 }),
    createTestControl({ label: 'Hidden', cueId: 'sharedLayout', col: 1 }),
  ],
});

test.each([
  ['ownLayout', ['Shared', 'Own']],
  ['sharedLayout', ['Shared']],
  [null, ['Shared']],
])('getVisibleControls for cue %p returns %j', (cueId, expectedLabels) => {
  expect(getVisibleControls(content, cueId).map(({ label }) => label)).toEqual(expectedLabels);
});
