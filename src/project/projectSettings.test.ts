import { createTestControl, createTestProject } from '@/test/factories';

import { changeProjectSettings } from './projectSettings';

const content = createTestProject({ controls: [createTestControl({ label: 'Stop', col: 7 })] });

test('changeProjectSettings changes only the given fields', () => {
  const { project } = changeProjectSettings(content, { gridRows: 8, cueTriggerMode: 'go' });

  expect(project).toEqual({ ...content.project, gridRows: 8, cueTriggerMode: 'go' });
});

test('changeProjectSettings returns the same content for an unchanged value', () => {
  expect(changeProjectSettings(content, { name: 'Tour' })).toBe(content);
});

test('changeProjectSettings names the control that a smaller grid would cut off', () => {
  expect(() => changeProjectSettings(content, { gridCols: 7 })).toThrow('“Stop”');
});
