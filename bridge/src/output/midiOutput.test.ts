import { openMidiOutput } from './midiOutput';
import { createFakeMidiSystem, type FakeMidiSystem } from '../../test/fakeMidiSystem';

const POLL_INTERVAL_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openSynthOutput() {
  const midiSystem = createFakeMidiSystem();
  midiSystem.plugDevice('Synth');
  return { midiSystem, output: openMidiOutput(midiSystem, 'Synth') };
}

function openUnpluggedOutput() {
  const { midiSystem, output } = openSynthOutput();
  midiSystem.unplugDevice('Synth');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
  return { midiSystem, output };
}

function replugSynth(midiSystem: FakeMidiSystem): void {
  midiSystem.unplugDevice('Synth');
  midiSystem.plugDevice('Synth');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
}

test('the default output is a virtual port named Cuelight', () => {
  const midiSystem = createFakeMidiSystem();

  openMidiOutput(midiSystem, 'Cuelight').sendMessage([0xc0, 5]);

  expect(midiSystem.getPortMessages('Cuelight')).toEqual(['C0 05']);
});

test('without virtual ports, the default output needs a loopback port', () => {
  const midiSystem = createFakeMidiSystem({ supportsVirtualPorts: false });
  midiSystem.plugDevice('Microsoft GS Wavetable Synth');

  expect(openMidiOutput(midiSystem, 'Cuelight').getState().status).toBe('noLoopbackPort');
});

test('a loopback port named Cuelight opens when it appears', () => {
  const midiSystem = createFakeMidiSystem({ supportsVirtualPorts: false });
  const output = openMidiOutput(midiSystem, 'Cuelight');

  midiSystem.plugDevice('Cuelight');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(output.getState().status).toBe('open');
});

test('sendMessage returns false while the port is unplugged', () => {
  const { output } = openUnpluggedOutput();

  expect(output.sendMessage([0xc0, 5])).toBe(false);
});

test('a replugged port receives only the messages sent after it reopened', () => {
  const { midiSystem, output } = openUnpluggedOutput();
  output.sendMessage([0xc0, 1]);

  midiSystem.plugDevice('Synth');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
  output.sendMessage([0xc0, 2]);

  expect(midiSystem.outputMessages).toEqual(['C0 02']);
});

test('a port that got a new address between two polls is reopened', () => {
  const { midiSystem, output } = openSynthOutput();

  replugSynth(midiSystem);
  output.sendMessage([0xc0, 5]);

  expect(midiSystem.outputMessages).toEqual(['C0 05']);
});

test('a Note Off for an unplugged port is sent when the port returns', () => {
  const { midiSystem, output } = openUnpluggedOutput();
  output.sendMessage([0x80, 60, 0]);

  midiSystem.plugDevice('Synth');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(midiSystem.outputMessages).toEqual(['80 3C 00']);
});

test('a Note Off for an unplugged port is not sent to another port', () => {
  const { midiSystem, output } = openUnpluggedOutput();
  output.sendMessage([0x80, 60, 0]);

  output.selectPort('Cuelight');

  expect(midiSystem.outputMessages).toEqual([]);
});

test('selecting another port ends the notes that are on at the old one', () => {
  const { midiSystem, output } = openSynthOutput();
  output.sendMessage([0x90, 60, 100]);
  output.sendMessage([0x90, 62, 100]);
  output.sendMessage([0x80, 62, 0]);
  output.sendMessage([0xb0, 7, 100]);

  output.selectPort('Cuelight');

  expect(midiSystem.getPortMessages('Synth').slice(4)).toEqual(['80 3C 00']);
});

test('a Note Off written before an unplug is detected is sent when the port returns', () => {
  const { midiSystem, output } = openSynthOutput();
  midiSystem.unplugDevice('Synth');
  output.sendMessage([0x80, 60, 0]);

  replugSynth(midiSystem);

  expect(midiSystem.outputMessages).toEqual(['80 3C 00']);
});

test('a Note Off that later polls have confirmed is not repeated after a replug', () => {
  const { midiSystem, output } = openSynthOutput();
  output.sendMessage([0x80, 60, 0]);
  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  replugSynth(midiSystem);

  expect(midiSystem.outputMessages).toEqual(['80 3C 00']);
});

test('a replug does not turn off a note that was turned on again', () => {
  const { midiSystem, output } = openSynthOutput();
  output.sendMessage([0x80, 60, 0]);
  output.sendMessage([0x90, 60, 100]);

  replugSynth(midiSystem);

  expect(midiSystem.outputMessages).toEqual(['80 3C 00', '90 3C 64']);
});

test('a send that throws marks the output as failed', () => {
  const { midiSystem, output } = openSynthOutput();
  midiSystem.setFailing(true);

  output.sendMessage([0xc0, 5]);

  expect(output.getState().status).toBe('failed');
});

test('a port that another program was using opens once it is free', () => {
  const midiSystem = createFakeMidiSystem();
  midiSystem.plugDevice('Synth');
  midiSystem.setFailing(true);
  const output = openMidiOutput(midiSystem, 'Synth');

  midiSystem.setFailing(false);
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(output.getState().status).toBe('open');
});

test('a poll that finds no change notifies no listener', () => {
  const listener = jest.fn();
  openSynthOutput().output.subscribe(listener);

  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(listener).not.toHaveBeenCalled();
});
