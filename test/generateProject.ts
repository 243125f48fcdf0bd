import { MUSICAL_KEYS } from '@/src/project/musicalKeys';
import { type Control, CONTROL_KINDS, type Cue, type ProjectContent } from '@/src/project/types';
import { CONTROL_COLORS } from '@/src/theme/tokens';

import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from './factories';

const GRID_SIZE = { gridCols: 12, gridRows: 8 };
const ADJECTIVES = ['Silver', 'Midnight', 'Électrique', 'Hollow', 'Golden', 'Distant', 'Restless'];
const NOUNS = [
  'Ballad',
  'Harbour',
  'Signal',
  'Waltz',
  'Avenue',
  'Thunder',
  'Echo',
  'Parade',
  'Tide',
];
const NOTES = ['Count in four bars.', 'Lights to blue on the bridge.', 'Segue into the next song.'];
const ICONS = ['play', 'stop', 'metronome', 'repeat', 'lightbulb-on'];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function generateCue(index: number): Cue {
  return createTestCue({
    title: `${getCyclicItem(ADJECTIVES, index)} ${getCyclicItem(NOUNS, index)} ${index + 1}`,
    tempo: 60 + ((index * 7) % 120),
    key: getCyclicItem(MUSICAL_KEYS, index * 5),
    notes: getCyclicItem(NOTES, index),
    programSend: createTestCueSend({ number: index % 128 }),
  });
}

function generateControl(cues: readonly Cue[], index: number): Control {
  const cueIndex = index % cues.length;
  const cellIndex = Math.floor(index / cues.length);
  return createTestControl({
    cueId: getCyclicItem(cues, index).id,
    kind: getCyclicItem(CONTROL_KINDS, cellIndex + cueIndex),
    label: `Part ${cellIndex + cueIndex + 1}`,
    icon: getCyclicItem(ICONS, cellIndex + cueIndex),
    color: getCyclicItem(Object.values(CONTROL_COLORS), cellIndex + cueIndex),
    col: cellIndex % GRID_SIZE.gridCols,
    row: Math.floor(cellIndex / GRID_SIZE.gridCols),
    channel: (cueIndex % 16) + 1,
    number: cellIndex,
  });
}

/** Generates a valid 12×8 project whose 1×1 controls are spread evenly, at most 96 to a cue. */
export function generateProject(size: { cueCount: number; controlCount: number }): ProjectContent {
  const cues = Array.from({ length: size.cueCount }, (_, index) => generateCue(index));
  const controls = Array.from({ length: size.controlCount }, (_, index) =>
    generateControl(cues, index),
  );
  return createTestProject({ project: { name: 'Festival Season', ...GRID_SIZE }, cues, controls });
}
