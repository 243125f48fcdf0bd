import { createTestControl, createTestCue, createTestProject } from '@/test/factories';

import { deleteControl, setControlOwner, setControlRect, setControlSettings } from './editControl';

const content = createTestProject({
  cues: [
    createTestCue({ id: 'opener', title: 'Opener' }),
    createTestCue({ id: 'encore', title: 'Encore' }),
    createTestCue({ id: 'outro', title: 'Outro', useSharedLayout: true }),
  ],
  controls: [
    createTestControl({ id: 'play', label: 'Play', cueId: null, col: 0 }),
    createTestControl({ id: 'click', label: 'Click', cueId: 'opener', col: 1 }),
    createTestControl({ id: 'smoke', label: 'Smoke', cueId: 'encore', col: 1, w: 2 }),
    createTestControl({ id: 'bell', label: 'Bell', cueId: 'outro', col: 3 }),
  ],
});

describe('setControlRect', () => {
  test('lets a control grow over its own cells', () => {
    const { controls } = setControlRect(content, 'play', { h: 3 });

    expect(controls[0]).toMatchObject({ col: 0, row: 0, w: 1, h: 3 });
  });

  test('lets a per-cue control use a cell of another cue', () => {
    expect(setControlRect(content, 'click', { col: 2 }).controls[1].col).toBe(2);
  });

  test('keeps the identity of the other controls', () => {
    expect(setControlRect(content, 'play', { row: 1 }).controls[1]).toBe(content.controls[1]);
  });

  test('returns the same content for the same rectangle', () => {
    expect(setControlRect(content, 'play', { col: 0, row: 0 })).toBe(content);
  });

  test.each([
    ['click', { col: 0 }, '“Play” on all cues is in the way.'],
    ['play', { w: 2 }, '“Click” on cue 1 (Opener) is in the way.'],
    ['play', { col: 2 }, '“Smoke” on cue 2 (Encore) is in the way.'],
    ['play', { col: 3 }, 'Hidden control “Bell” on cue 3 (Outro) is in the way.'],
    ['play', { row: 5, h: 2 }, 'Controls must stay inside the grid.'],
    ['play', { col: -1 }, 'Controls must stay inside the grid.'],
  ])('refuses %s at %j', (controlId, rect, expectedMessage) => {
    expect(() => setControlRect(content, controlId, rect)).toThrow(expectedMessage);
  });
});

describe('setControlOwner', () => {
  test('gives a shared control to one cue', () => {
    expect(setControlOwner(content, 'play', 'opener').controls[0].cueId).toBe('opener');
  });

  test('shares a control whose cells are free on every cue', () => {
    expect(setControlOwner(content, 'bell', null).controls[3].cueId).toBeNull();
  });

  test('names the control and cue in the way of sharing', () => {
    expect(() => setControlOwner(content, 'click', null)).toThrow(
      '“Smoke” on cue 2 (Encore) is in the way.',
    );
  });
});

describe('setControlSettings', () => {
  test.each([
    [{ channel: 17 }, { channel: 16 }],
    [{ number: 128 }, { number: 127 }],
    [{ velocity: 0 }, { velocity: 1 }],
    [
      { min: 200, max: -1 },
      { min: 127, max: 0 },
    ],
    [{ label: '🎸'.repeat(25) }, { label: '🎸'.repeat(24) }],
  ])('clamps %j', (settings, expectedSettings) => {
    expect(setControlSettings(content, 'play', settings).controls[0]).toMatchObject(
      expectedSettings,
    );
  });

  test('returns the same content for the same settings', () => {
    expect(setControlSettings(content, 'play', { label: 'Play' })).toBe(content);
  });

  test('rotates a tall fader that becomes horizontal', () => {
    const faderContent = createTestProject({
      controls: [createTestControl({ id: 'fader', kind: 'fader', col: 1, h: 4 })],
    });

    const { controls } = setControlSettings(faderContent, 'fader', { orientation: 'horizontal' });

    expect(controls[0]).toMatchObject({ orientation: 'horizontal', col: 1, row: 0, w: 4, h: 1 });
  });

  test('moves a fader to free space if it cannot rotate at its own cell', () => {
    const faderContent = createTestProject({
      controls: [
        createTestControl({ id: 'fader', kind: 'fader', h: 4 }),
        createTestControl({ col: 2 }),
      ],
    });

    const { controls } = setControlSettings(faderContent, 'fader', { orientation: 'horizontal' });

    expect(controls[0]).toMatchObject({ col: 3, row: 0, w: 4, h: 1 });
  });

  test('keeps the rectangle of a fader that has no room to rotate', () => {
    const faderContent = createTestProject({
      controls: [
        createTestControl({ id: 'fader', kind: 'fader', h: 4 }),
        createTestControl({ col: 2, w: 6, h: 6 }),
      ],
    });

    const { controls } = setControlSettings(faderContent, 'fader', { orientation: 'horizontal' });

    expect(controls[0]).toMatchObject({ orientation: 'horizontal', col: 0, row: 0, w: 1, h: 4 });
  });
});

describe('deleteControl', () => {
  test('removes only that control', () => {
    expect(deleteControl(content, 'click').controls.map(({ id }) => id)).toEqual([
      'play',
      'smoke',
      'bell',
    ]);
  });

  test('returns the same content for an unknown id', () => {
    expect(deleteControl(content, 'unknown')).toBe(content);
  });
});
