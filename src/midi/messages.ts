/** A status byte and its data bytes. Program Change has one data byte; the others have two. */
export type MidiMessage = readonly [number, number] | readonly [number, number, number];

export type MessageType = 'cc' | 'note';

/** A controller or a note on a channel. `channel` is 1 to 16. */
export interface MidiAddress {
  readonly msgType: MessageType;
  readonly channel: number;
  readonly number: number;
}

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;

export function encodeControlChange(channel: number, number: number, value: number): MidiMessage {
  return [CONTROL_CHANGE + channel - 1, number, value];
}

export function encodeNoteOn(channel: number, number: number, velocity: number): MidiMessage {
  return [NOTE_ON + channel - 1, number, velocity];
}

export function encodeNoteOff(channel: number, number: number): MidiMessage {
  return [NOTE_OFF + channel - 1, number, 0];
}

export function encodeProgramChange(channel: number, program: number): MidiMessage {
  return [PROGRAM_CHANGE + channel - 1, program];
}

/** Encodes `value` as a CC value or a Note On velocity. For a note, 0 is Note Off. */
export function encodeAddressValue(address: MidiAddress, value: number): MidiMessage {
  const { msgType, channel, number } = address;
  if (msgType === 'cc') return encodeControlChange(channel, number, value);
  return value === 0 ? encodeNoteOff(channel, number) : encodeNoteOn(channel, number, value);
}

/** Returns the status byte without its channel, such as `NOTE_ON`. */
export function getMessageCommand(message: MidiMessage): number {
  return message[0] & 0xf0;
}

/** Returns the channel as 1 to 16. */
export function getMessageChannel(message: MidiMessage): number {
  return (message[0] & 0x0f) + 1;
}

/** The inverse of `encodeAddressValue`. Returns null for a Program Change. */
export function decodeAddressValue(
  message: MidiMessage,
): { address: MidiAddress; value: number } | null {
  const command = getMessageCommand(message);
  if (command === PROGRAM_CHANGE) return null;
  const [, number, value = 0] = message;
  const msgType = command === CONTROL_CHANGE ? 'cc' : 'note';
  return {
    address: { msgType, channel: getMessageChannel(message), number },
    value: command === NOTE_OFF ? 0 : value,
  };
}

/** Returns a Map key that is equal for equal addresses. */
export function getAddressKey({ msgType, channel, number }: MidiAddress): string {
  return `${msgType}:${channel}:${number}`;
}
