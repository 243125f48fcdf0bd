import {
  createTestControl,
  createTestCue,
  createTestProject,
  createTestUuid,
} from '@/test/factories';

import { copyProjectContent, duplicateProjectContent } from './copyProject';

const content = createTestProject({
  project: { id: 'tour', name: 'Tour' },
  cues: [createTestCue({ id: 'opener' })],
  controls: [
    createTestControl({ id: 'play' }),
    createTestControl({ id: 'intro', cueId: 'opener', col: 1 }),
  ],
});

afterEach(() => jest.useRealTimers());

test('copyProjectContent maps every id, including references', () => {
  expect(copyProjectContent(content, (id) => `new-${id}`)).toMatchObject({
    project: { id: 'new-tour' },
    cues: [{ id: 'new-opener', projectId: 'new-tour' }],
    controls: [
      { id: 'new-play', projectId: 'new-tour', cueId: null },
      { id: 'new-intro', projectId: 'new-tour', cueId: 'new-opener' },
    ],
  });
});

test('duplicateProjectContent names the copy "<name> copy"', () => {
  expect(duplicateProjectContent(content, createTestUuid).project.name).toBe('Tour copy');
});

test('duplicateProjectContent dates the copy now', () => {
  jest.useFakeTimers({ now: new Date('2026-06-01T10:00:00.000Z') });

  expect(duplicateProjectContent(content, createTestUuid).project).toMatchObject({
    createdAt: '2026-06-01T10:00:00.000Z',
    updatedAt: '2026-06-01T10:00:00.000Z',
  });
});
