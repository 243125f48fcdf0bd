import type { CueTriggerMode, ProjectContent } from '@/src/project/types';
import { createTestCue, createTestProject } from '@/test/factories';

import { getSelectionAfterEdit } from './cueSelection';

/** Each character of `cueIds` is the id of one cue. */
function createSetlist(cueIds: string, cueTriggerMode: CueTriggerMode): ProjectContent {
  const cues = [...cueIds].map((id) => createTestCue({ id }));
  return createTestProject({ project: { cueTriggerMode }, cues });
}

test.each([
  ['abcd', 'b', 'dcba', 'b'],
  ['abcd', 'b', 'acd', 'c'],
  ['abcd', 'b', 'cd', 'c'],
  ['abcd', 'd', 'abc', 'c'],
  ['a', 'a', '', null],
  ['', null, 'ab', 'a'],
])(
  'setlist "%s" on cue %s, edited to "%s", is on cue %s',
  (previousIds, currentCueId, ids, expectedCueId) => {
    const selection = getSelectionAfterEdit(
      { currentCueId, standbyCueId: null },
      createSetlist(previousIds, 'select'),
      createSetlist(ids, 'select'),
    );

    expect(selection).toEqual({ currentCueId: expectedCueId, standbyCueId: null });
  },
);

test.each([
  ['a reorder keeps the standby cue', 'abc', 'a', 'b', 'cab', 'b'],
  ['a deleted standby cue is replaced by the following cue', 'abc', 'a', 'b', 'ac', 'c'],
  ['deleting the last cue does not put a sent cue on standby', 'abc', 'b', 'c', 'ab', null],
  ['deleting the current cue keeps the standby cue', 'abc', 'a', 'c', 'bc', 'c'],
  ['a deleted unsent cue is replaced by the new current cue', 'abc', 'c', 'c', 'ab', 'b'],
  ['a cue added after the end goes on standby', 'ab', 'b', null, 'abc', 'c'],
  ['the first cue of a project goes on standby', '', null, null, 'a', 'a'],
])('in go mode, %s', (_name, previousIds, currentCueId, standbyCueId, ids, expectedCueId) => {
  const selection = getSelectionAfterEdit(
    { currentCueId, standbyCueId },
    createSetlist(previousIds, 'go'),
    createSetlist(ids, 'go'),
  );

  expect(selection.standbyCueId).toBe(expectedCueId);
});

test.each([
  ['select', null, 'go', 'a'],
  ['go', 'b', 'select', null],
] as const)(
  'from %s mode with standby cue %s, %s mode has standby cue %s',
  (previousMode, standbyCueId, mode, expectedCueId) => {
    const selection = getSelectionAfterEdit(
      { currentCueId: 'a', standbyCueId },
      createSetlist('ab', previousMode),
      createSetlist('ab', mode),
    );

    expect(selection.standbyCueId).toBe(expectedCueId);
  },
);
