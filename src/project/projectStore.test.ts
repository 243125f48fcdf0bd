import { createTestProject } from '@/test/factories';

import { createProjectStore } from './projectStore';

const setName = (name) => (content) => ({ ...content, project: { ...content.project, name } });

function createStoreFixture() {
  const store = createProjectStore(createTestProject({ project: { name: 'Original' } }));
  return { ...store.getState(), getProject: () => store.getState().content.project };
}

afterEach(() => jest.useRealTimers());

test('undoEdit restores the content before the last edit', () => {
  const { applyEdit, undoEdit, getProject } = createStoreFixture();
  applyEdit(setName('First'));
  applyEdit(setName('Second'));

  undoEdit();

  expect(getProject().name).toBe('First');
});

test('redoEdit restores an undone edit', () => {
  const { applyEdit, undoEdit, redoEdit, getProject } = createStoreFixture();
  applyEdit(setName('First'));
  undoEdit();

  redoEdit();

  expect(getProject().name).toBe('First');
});

test('applyEdit discards the edits that could be redone', () => {
  const { applyEdit, undoEdit, redoEdit, getProject } = createStoreFixture();
  applyEdit(setName('First'));
  undoEdit();
  applyEdit(setName('Second'));

  redoEdit();

  expect(getProject().name).toBe('Second');
});

test('edits with the same mergeKey undo as one step', () => {
  const { applyEdit, undoEdit, getProject } = createStoreFixture();
  applyEdit(setName('T'), 'name');
  applyEdit(setName('To'), 'name');

  undoEdit();

  expect(getProject().name).toBe('Original');
});

test('endUndoStep separates edits with the same mergeKey', () => {
  const { applyEdit, endUndoStep, undoEdit, getProject } = createStoreFixture();
  applyEdit(setName('T'), 'name');
  endUndoStep();
  applyEdit(setName('To'), 'name');

  undoEdit();

  expect(getProject().name).toBe('T');
});

test('undoEdit goes back at most 100 steps', () => {
  const { applyEdit, undoEdit, getProject } = createStoreFixture();
  for (let step = 1; step <= 105; step += 1) applyEdit(setName(`Step ${step}`));

  for (let step = 1; step <= 105; step += 1) undoEdit();

  expect(getProject().name).toBe('Step 5');
});

test('undoEdit sets updatedAt to the current time', () => {
  const { applyEdit, undoEdit, getProject } = createStoreFixture();
  applyEdit(setName('First'));
  jest.useFakeTimers({ now: new Date('2030-05-01T10:00:00Z') });

  undoEdit();

  expect(getProject().updatedAt).toBe('2030-05-01T10:00:00.000Z');
});

test('an edit that changes nothing leaves updatedAt alone', () => {
  const { applyEdit, getProject } = createStoreFixture();

  applyEdit((content) => content);

  expect(getProject().updatedAt).toBe('2026-01-01T12:00:00.000Z');
});
