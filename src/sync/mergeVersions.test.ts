import fc from 'fast-check';

import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { mergeVersions } from './mergeVersions';
import type { VersionedContent } from './projectVersion';
import { incrementVector, type VersionVector } from './versionVector';

const CONTENT = createTestProject({ cues: [createTestCue()], controls: [createTestControl()] });

function createVersion(
  name: string,
  time: string,
  versionVector: VersionVector,
  contentVector = versionVector,
): VersionedContent {
  const updatedAt = `2026-01-01T${time}:00.000Z`;
  return {
    content: { ...CONTENT, project: { ...CONTENT.project, name, updatedAt } },
    version: { versionVector, contentVector, updatedAt },
  };
}

const OLDER = createVersion('Older', '10:00', { a: 2 });
const NEWER = createVersion('Newer', '11:00', { a: 1, b: 1 });

describe.each([
  {
    situation: 'a successor from a device with a slow clock',
    winner: createVersion('Winner', '09:00', { a: 2, b: 1 }),
    loser: OLDER,
    expectedVector: { a: 2, b: 1 },
    expectedCopyName: undefined,
  },
  {
    situation: 'concurrent edits',
    winner: NEWER,
    loser: OLDER,
    expectedVector: { a: 2, b: 1 },
    expectedCopyName: 'Older (conflicted copy)',
  },
  {
    situation: 'concurrent edits with the same updatedAt',
    winner: createVersion('Winner', '10:00', { b: 1 }),
    loser: OLDER,
    expectedVector: { a: 2, b: 1 },
    expectedCopyName: 'Older (conflicted copy)',
  },
  {
    situation: 'a further edit of content that won a conflict elsewhere',
    winner: createVersion('Winner', '09:00', { a: 3 }),
    loser: createVersion('Merged', '10:00', { a: 2, b: 1 }, { a: 2 }),
    expectedVector: { a: 3, b: 1 },
    expectedCopyName: undefined,
  },
  {
    situation: 'equal vectors whose merges picked different winners',
    winner: createVersion('Winner', '11:00', { a: 2, b: 1 }, { a: 1 }),
    loser: createVersion('Loser', '10:00', { a: 2, b: 1 }, { b: 1 }),
    expectedVector: { a: 2, b: 1 },
    expectedCopyName: undefined,
  },
])('$situation', ({ winner, loser, expectedVector, expectedCopyName }) => {
  test('the winner takes the merged vector', () => {
    expect(mergeVersions(loser, winner).merged).toEqual({
      content: winner.content,
      version: { ...winner.version, versionVector: expectedVector },
    });
  });

  test(`the conflict copy is ${expectedCopyName ?? 'not needed'}`, () => {
    expect(mergeVersions(loser, winner).conflictCopy?.content.project.name).toBe(expectedCopyName);
  });

  test('both devices compute the same result', () => {
    expect(mergeVersions(winner, loser)).toEqual(mergeVersions(loser, winner));
  });
});

test('a conflict copy has none of the original ids', () => {
  const { conflictCopy } = mergeVersions(OLDER, NEWER);

  expect(JSON.stringify(conflictCopy?.content)).not.toContain('00000000-0000-4000');
});

test('the ids of a conflict copy do not depend on the key order of its vector', () => {
  const first = mergeVersions(createVersion('Older', '10:00', { a: 2, c: 1 }), NEWER);
  const second = mergeVersions(createVersion('Older', '10:00', { c: 1, a: 2 }), NEWER);

  expect(first.conflictCopy?.content).toEqual(second.conflictCopy?.content);
});

test('a long name is shortened to make room for the suffix', () => {
  const { conflictCopy } = mergeVersions(createVersion('x'.repeat(80), '10:00', { a: 2 }), NEWER);

  expect(conflictCopy?.content.project.name).toBe(`${'x'.repeat(62)} (conflicted copy)`);
});

test('merges of arbitrarily stale versions lose no edit', () => {
  const stepArbitrary = fc.record({
    deviceId: fc.constantFrom('a', 'b', 'c'),
    editTime: fc.option(fc.constantFrom('10:00', '10:01', '10:02', '10:03'), { freq: 2 }),
    historyIndex: fc.nat(),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
      const { preservedNames, editMarks } = simulateStaleMerges(steps);

      expect(editMarks.filter((mark) => !preservedNames.includes(mark))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

/** Each step appends a unique character to the name, or else merges any earlier version. */
function simulateStaleMerges(
  steps: { deviceId: string; editTime: string | null; historyIndex: number }[],
) {
  const initial = createVersion('Tour', '10:00', { a: 1 });
  const history = [initial];
  const versionsByDevice = new Map<string, VersionedContent>();
  const editMarks: string[] = [];
  let copyNames = '';

  function mergeAndKeepCopy(local: VersionedContent, remote: VersionedContent): VersionedContent {
    const { merged, conflictCopy } = mergeVersions(local, remote);
    copyNames += conflictCopy?.content.project.name ?? '';
    return merged;
  }

  for (const { deviceId, editTime, historyIndex } of steps) {
    let local = versionsByDevice.get(deviceId) ?? initial;
    if (editTime === null) {
      local = mergeAndKeepCopy(local, history[historyIndex % history.length] ?? initial);
    } else {
      const mark = String.fromCodePoint(0x4e00 + editMarks.length);
      const vector = incrementVector(local.version.versionVector, deviceId);
      local = createVersion(local.content.project.name + mark, editTime, vector);
      editMarks.push(mark);
    }
    history.push(local);
    versionsByDevice.set(deviceId, local);
  }
  const { content } = Array.from(versionsByDevice.values()).reduce(mergeAndKeepCopy, initial);
  return { preservedNames: content.project.name + copyNames, editMarks };
}
