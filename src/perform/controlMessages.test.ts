import type { MidiMessage } from '@/src/midi/messages';
import type { Control } from '@/src/project/types';
import { createTestControl } from '@/test/factories';

import { getPressMessage, getReleaseMessage } from './controlMessages';

const MAPPING = { channel: 3, number: 64, velocity: 90, min: 10, max: 100 };

test.each<[Partial<Control>, MidiMessage]>([
  [{ kind: 'button', msgType: 'cc' }, [0xb2, 64, 90]],
  [{ kind: 'smallButton', msgType: 'note' }, [0x92, 64, 90]],
  [{ kind: 'toggle', msgType: 'cc' }, [0xb2, 64, 127]],
  [{ kind: 'toggle', msgType: 'note' }, [0x92, 64, 90]],
  [{ kind: 'fader', msgType: 'cc' }, [0xb2, 64, 100]],
])('getPressMessage of %j is %j', (fields, expectedMessage) => {
  expect(getPressMessage(createTestControl({ ...MAPPING, ...fields }))).toEqual(expectedMessage);
});

test.each<[Partial<Control>, MidiMessage | null]>([
  [{ kind: 'button', msgType: 'cc' }, [0xb2, 64, 0]],
  [{ kind: 'button', msgType: 'cc', sendOnRelease: false }, null],
  [{ kind: 'button', msgType: 'note', sendOnRelease: false }, [0x82, 64, 0]],
  [{ kind: 'toggle', msgType: 'cc', sendOnRelease: false }, [0xb2, 64, 0]],
  [{ kind: 'fader', msgType: 'cc' }, [0xb2, 64, 10]],
])('getReleaseMessage of %j is %j', (fields, expectedMessage) => {
  expect(getReleaseMessage(createTestControl({ ...MAPPING, ...fields }))).toEqual(expectedMessage);
});
