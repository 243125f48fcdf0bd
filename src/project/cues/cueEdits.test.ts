import {
  createTestControl,
  createTestCue,
  createTestProject,
  createTestUuid,
} from '@/test/factories';
import { generateProject } from '@/test/generateProject';

import { EditRefusedError } from '../EditRefusedError';
import type { ProjectContent } from '../types';
import { appendCues, deleteCue, duplicateCue, moveCue, updateCue } from './cueEdits';
import { EMPTY_CUE_FORM, getCueFields } from './cueForm';

const NEW_FIELDS = getCueFields({ ...EMPTY_CUE_FORM, title: 'New' });

const content = createTestProject({
  cues: ['A', 'B', 'C'].map((title) => createTestCue({ id: title, title, useSharedLayout: true })),
  controls: [
    createTestControl({ label: 'Shared' }),
    createTestControl({ label: 'Own', cueId: 'B', col: 1, number: 64 }),
  ],
});

function listPositions({ cues }: ProjectContent) {
  return cues.map(({ position, title }) => `${position} ${title}`);
}

describe('appendCues', () => {
  test('adds the cues at the end', () => {
    const edited = appendCues(content, [NEW_FIELDS, NEW_FIELDS], createTestUuid);

    expect(listPositions(edited)).toEqual(['0 A', '1 B', '2 C', '3 New', '4 New']);
  });

  test('accepts the 2,000th cue', () => {
    const largeContent = generateProject({ cueCount: 1999, controlCount: 0 });

    expect(appendCues(largeContent, [NEW_FIELDS], createTestUuid).cues).toHaveLength(2000);
  });

  test('refuses a list that passes 2,000 cues', () => {
    const largeContent = generateProject({ cueCount: 1999, controlCount: 0 });

    expect(() => appendCues(largeContent, [NEW_FIELDS, NEW_FIELDS], createTestUuid)).toThrow(
      'A show holds up to 2,000 cues. Shorten the list to 1 cue.',
    );
  });
});

test('updateCue keeps the fields that the form does not have', () => {
  expect(updateCue(content, 'B', NEW_FIELDS).cues[1]).toMatchObject({
    id: 'B',
    position: 1,
    title: 'New',
    useSharedLayout: true,
  });
});

describe('moveCue', () => {
  test.each([
    ['C', 0, ['0 C', '1 A', '2 B']],
    ['A', 1, ['0 B', '1 A', '2 C']],
    ['A', 99, ['0 B', '1 C', '2 A']],
  ])('rewrites positions as 0 to n-1 when %s moves to %i', (cueId, toIndex, expectedPositions) => {
    expect(listPositions(moveCue(content, cueId, toIndex))).toEqual(expectedPositions);
  });

  test('keeps the identity of a cue that does not move', () => {
    expect(moveCue(content, 'A', 1).cues[2]).toBe(content.cues[2]);
  });

  test('returns the same content when the position does not change', () => {
    expect(moveCue(content, 'A', -1)).toBe(content);
  });
});

describe('duplicateCue', () => {
  test('inserts the copy after the cue', () => {
    expect(listPositions(duplicateCue(content, 'B', createTestUuid))).toEqual([
      '0 A',
      '1 B',
      '2 B copy',
      '3 C',
    ]);
  });

  test('copies only the cue’s own controls', () => {
    const createUuid = jest
      .fn()
      .mockReturnValueOnce('cue copy')
      .mockReturnValueOnce('control copy');

    expect(duplicateCue(content, 'B', createUuid).controls.slice(2)).toEqual([
      { ...content.controls[1], id: 'control copy', cueId: 'cue copy' },
    ]);
  });

  test('shortens a long title to make room for the suffix', () => {
    const longContent = createTestProject({
      cues: [createTestCue({ id: 'A', title: '🎹'.repeat(120) })],
    });

    expect(duplicateCue(longContent, 'A', createTestUuid).cues[1].title).toBe(
      `${'🎹'.repeat(115)} copy`,
    );
  });

  test.each([
    { cueCount: 2000, controlCount: 0 },
    { cueCount: 500, controlCount: 20_000 },
  ])('is refused at %j', (size) => {
    const fullContent = generateProject(size);

    expect(() => duplicateCue(fullContent, fullContent.cues[0].id, createTestUuid)).toThrow(
      EditRefusedError,
    );
  });
});

describe('deleteCue', () => {
  test('closes the gap in the positions', () => {
    expect(listPositions(deleteCue(content, 'B'))).toEqual(['0 A', '1 C']);
  });

  test('deletes only the cue’s own controls', () => {
    expect(deleteCue(content, 'B').controls.map(({ label }) => label)).toEqual(['Shared']);
  });
});
