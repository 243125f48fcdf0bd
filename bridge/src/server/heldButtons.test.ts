import type { MidiAddress, MidiMessage } from '@/src/midi/messages';

import { createHeldButtons } from './heldButtons';

const NOTE_BUTTON: MidiAddress = { msgType: 'note', channel: 1, number: 60 };
const CC_BUTTON: MidiAddress = { msgType: 'cc', channel: 3, number: 64 };

test.each<[string, MidiMessage[], MidiMessage[]]>([
  ['a held note button', [[0x90, 60, 100]], [[0x80, 60, 0]]],
  ['a held CC button', [[0xb2, 64, 127]], [[0xb2, 64, 0]]],
  [
    'a button after its Note Off',
    [
      [0x90, 60, 100],
      [0x80, 60, 64],
    ],
    [],
  ],
  [
    'a button after a Note On with velocity 0',
    [
      [0x90, 60, 100],
      [0x90, 60, 0],
    ],
    [],
  ],
  ['a latched toggle on another channel', [[0x91, 60, 100]], []],
  ['a fader with the number of a note button', [[0xb0, 60, 90]], []],
  ['a Program Change', [[0xc0, 60]], []],
])('drainReleases for %s', (_name, messages, expectedReleases) => {
  const heldButtons = createHeldButtons();
  heldButtons.setMomentaryAddresses([NOTE_BUTTON, CC_BUTTON]);

  messages.forEach(heldButtons.trackMessage);

  expect(heldButtons.drainReleases()).toEqual(expectedReleases);
});

test('a button stays held after it leaves the momentary list', () => {
  const heldButtons = createHeldButtons();
  heldButtons.setMomentaryAddresses([NOTE_BUTTON]);
  heldButtons.trackMessage([0x90, 60, 100]);

  heldButtons.setMomentaryAddresses([]);

  expect(heldButtons.drainReleases()).toEqual([[0x80, 60, 0]]);
});

test('a latched toggle is not held when a later cue uses its address for a button', () => {
  const heldButtons = createHeldButtons();
  heldButtons.trackMessage([0xb2, 64, 127]);

  heldButtons.setMomentaryAddresses([CC_BUTTON]);

  expect(heldButtons.drainReleases()).toEqual([]);
});
