import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { listNumberHints } from './numberHints';

const emptyContent = createTestProject();

test.each([
  [0, 'CC 0 is Bank Select on most instruments.'],
  [1, 'CC 1 is Modulation on most instruments.'],
  [7, 'CC 7 is Volume on most instruments.'],
  [10, 'CC 10 is Pan on most instruments.'],
  [11, 'CC 11 is Expression on most instruments.'],
  [32, 'CC 32 is Bank Select on most instruments.'],
  [64, 'CC 64 is Sustain on most instruments.'],
])('names the standard meaning of CC %i', (number, text) => {
  expect(listNumberHints(emptyContent, createTestControl({ number }))).toEqual([
    { text, isWarning: false },
  ]);
});

test.each([
  [120, 'CC 120 silences or resets many instruments.'],
  [127, 'CC 127 silences or resets many instruments.'],
])('warns about CC %i', (number, text) => {
  expect(listNumberHints(emptyContent, createTestControl({ number }))).toEqual([
    { text, isWarning: true },
  ]);
});

test.each([
  ['cc', 119],
  ['note', 7],
  ['note', 120],
] as const)('has no hint for %s %i', (msgType, number) => {
  expect(listNumberHints(emptyContent, createTestControl({ msgType, number }))).toEqual([]);
});

test('names the other control with the same address', () => {
  const content = createTestProject({
    cues: [createTestCue({ id: 'opener', title: 'Opener' })],
    controls: [createTestControl(), createTestControl({ cueId: 'opener', label: 'Click', col: 1 })],
  });

  expect(listNumberHints(content, content.controls[0])).toEqual([
    { text: 'Same number as “Click” on cue 1 (Opener).', isWarning: true },
  ]);
});
