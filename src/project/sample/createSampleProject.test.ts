import { parseProjectFile, serializeProjectFile } from '@/src/import-export/projectFile';
import { getAddressKey } from '@/src/midi/messages';
import { createTestUuid } from '@/test/factories';

import { getVisibleControls } from '../visibleControls';
import { createSampleProject } from './createSampleProject';

const content = createSampleProject(createTestUuid);

test('the sample show passes import validation', () => {
  expect(parseProjectFile(serializeProjectFile(content))).toEqual(content);
});

test('each sample cue sends its own program', () => {
  const programs = content.cues.map(({ programSend }) => programSend?.number);

  expect(programs).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test.each(content.cues)('the controls of $title fill all 48 cells', ({ id }) => {
  const cellCount = getVisibleControls(content, id).reduce((sum, { w, h }) => sum + w * h, 0);

  expect(cellCount).toBe(48);
});

test.each([
  ['shared', content.controls.filter(({ cueId }) => cueId === null)],
  ['per-cue', content.controls.filter(({ cueId }) => cueId !== null)],
])('the sample show has %s controls of every kind', (_scope, controls) => {
  const kinds = new Set(controls.map(({ kind }) => kind));

  expect(kinds).toEqual(new Set(['fader', 'button', 'smallButton', 'toggle']));
});

test('no two sample controls share a MIDI address', () => {
  expect(new Set(content.controls.map(getAddressKey)).size).toBe(content.controls.length);
});

test('the sample show uses only CC 20 to 31, which have no standard meaning', () => {
  const ccControls = content.controls.filter(({ msgType }) => msgType === 'cc');

  expect(ccControls.filter(({ number }) => number < 20 || number > 31)).toEqual([]);
});
