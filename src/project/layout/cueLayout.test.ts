import {
  createTestControl,
  createTestCue,
  createTestProject,
  createTestUuid,
} from '@/test/factories';
import { generateProject } from '@/test/generateProject';

import type { ProjectContent } from '../types';
import { getVisibleControls } from '../visibleControls';
import { copyCueLayout, setUseSharedLayout } from './cueLayout';

const content = createTestProject({
  cues: [createTestCue({ id: 'opener' }), createTestCue({ id: 'encore' })],
  controls: [
    createTestControl({ label: 'Play', cueId: null }),
    createTestControl({ label: 'Click', cueId: 'opener', col: 1, number: 21 }),
    createTestControl({ label: 'Smoke', cueId: 'encore', col: 2, number: 22 }),
  ],
});
const openerToEncore = { sourceCueId: 'opener', targetCueId: 'encore' };

function listEncoreLabels(editedContent: ProjectContent) {
  return getVisibleControls(editedContent, 'encore').map(({ label }) => label);
}

describe('setUseSharedLayout', () => {
  test('true leaves only the shared controls visible', () => {
    expect(listEncoreLabels(setUseSharedLayout(content, 'encore', true))).toEqual(['Play']);
  });

  test('false shows the hidden controls again', () => {
    const hiddenContent = setUseSharedLayout(content, 'encore', true);

    expect(listEncoreLabels(setUseSharedLayout(hiddenContent, 'encore', false))).toEqual([
      'Play',
      'Smoke',
    ]);
  });
});

describe('copyCueLayout', () => {
  test('replaces the own controls of the target cue', () => {
    const editedContent = copyCueLayout(content, openerToEncore, createTestUuid);

    expect(listEncoreLabels(editedContent)).toEqual(['Play', 'Click']);
  });

  test('changes only the id and cueId of a copy', () => {
    const { controls } = copyCueLayout(content, openerToEncore, () => 'copy');

    expect(controls.at(-1)).toEqual({ ...content.controls[1], id: 'copy', cueId: 'encore' });
  });

  test('shows the copies on a cue that used the shared layout', () => {
    const hiddenContent = setUseSharedLayout(content, 'encore', true);

    const editedContent = copyCueLayout(hiddenContent, openerToEncore, createTestUuid);

    expect(listEncoreLabels(editedContent)).toEqual(['Play', 'Click']);
  });

  test('refuses to exceed 20,000 controls', () => {
    const fullContent = generateProject({ cueCount: 1000, controlCount: 20_000 });
    const cues = [...fullContent.cues, createTestCue({ id: 'empty' })];
    const cueIds = { sourceCueId: cues[0].id, targetCueId: 'empty' };

    expect(() => copyCueLayout({ ...fullContent, cues }, cueIds, createTestUuid)).toThrow(
      'A show holds up to 20,000 controls. Delete some first.',
    );
  });
});
