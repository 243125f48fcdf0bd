import { openNativeMidiSystem, parsePortNames } from './nativeMidiSystem';

test.each([
  [['UM-ONE:UM-ONE MIDI 1 129:0'], ['UM-ONE:UM-ONE MIDI 1']],
  [['IAC Driver Bus 1'], ['IAC Driver Bus 1']],
  [
    ['Synth 20:0', 'Synth 24:0'],
    ['Synth', 'Synth (2)'],
  ],
])('parsePortNames names %j as %j', (systemNames, expectedNames) => {
  expect(parsePortNames(systemNames).map(({ name }) => name)).toEqual(expectedNames);
});

test('openNativeMidiSystem returns null when the library cannot create an output', () => {
  const midiSystem = openNativeMidiSystem(() => {
    throw new Error('Failed to initialise RtMidi');
  });

  expect(midiSystem).toBeNull();
});
