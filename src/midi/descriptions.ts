import {
  CONTROL_CHANGE,
  getMessageChannel,
  getMessageCommand,
  type MidiMessage,
  NOTE_ON,
  PROGRAM_CHANGE,
} from './messages';

/** The number that users see for the program stored as 0. */
export type FirstProgramNumber = 0 | 1;

const PITCH_NAMES = ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'];

/** Formats a message as "B2 40 7F". */
export function formatHexBytes(message: MidiMessage): string {
  return message.map((byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
}

/** Formats a note number in scientific pitch notation: 60 is "C4". */
export function formatNoteName(number: number): string {
  return `${PITCH_NAMES[number % 12]}${Math.floor(number / 12) - 1}`;
}

export function formatProgram(program: number, firstProgramNumber: FirstProgramNumber): string {
  return `Program ${program + firstProgramNumber}`;
}

/** Describes a message as "CC 64 = 127 · Ch 3". */
export function describeMessage(
  message: MidiMessage,
  firstProgramNumber: FirstProgramNumber,
): string {
  return `${describeCommand(message, firstProgramNumber)} · Ch ${getMessageChannel(message)}`;
}

function describeCommand(message: MidiMessage, firstProgramNumber: FirstProgramNumber): string {
  const [, number, value = 0] = message;
  const command = getMessageCommand(message);
  if (command === PROGRAM_CHANGE) return formatProgram(number, firstProgramNumber);
  if (command === CONTROL_CHANGE) return `CC ${number} = ${value}`;
  if (command === NOTE_ON && value > 0) return `Note ${number} on, velocity ${value}`;
  return `Note ${number} off`;
}
