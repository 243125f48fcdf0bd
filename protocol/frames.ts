import {
  CONTROL_CHANGE,
  type MidiMessage,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
} from '@/src/midi/messages';

const FRAME_BYTE_COUNT = 3;
const MAX_DATA_BYTE = 0x7f;

export const HEARTBEAT_FRAME = Uint8Array.of(0xfe, 0, 0);

/** Encodes `message` as a binary frame. A Program Change is padded with a zero. */
export function encodeMidiFrame(message: MidiMessage): Uint8Array<ArrayBuffer> {
  return Uint8Array.of(message[0], message[1], message[2] ?? 0);
}

/** Returns null for a heartbeat and for every frame that is not a permitted MIDI message. */
export function decodeMidiFrame(frame: Uint8Array): MidiMessage | null {
  if (frame.length !== FRAME_BYTE_COUNT) return null;
  const [status = 0, firstDataByte = 0, secondDataByte = 0] = frame;
  if (firstDataByte > MAX_DATA_BYTE || secondDataByte > MAX_DATA_BYTE) return null;

  switch (status & 0xf0) {
    case NOTE_OFF:
    case NOTE_ON:
    case CONTROL_CHANGE:
      return [status, firstDataByte, secondDataByte];
    case PROGRAM_CHANGE:
      // Under running status, a receiver would read the padding as program 0.
      return secondDataByte === 0 ? [status, firstDataByte] : null;
    default:
      return null;
  }
}

export function isHeartbeatFrame(frame: Uint8Array): boolean {
  return (
    frame.length === FRAME_BYTE_COUNT &&
    HEARTBEAT_FRAME.every((byte, index) => frame[index] === byte)
  );
}
