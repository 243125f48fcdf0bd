import { splitCueSends } from '../cueSends';
import { DATA_BYTE_RANGE, MAX_DELAYED_SEND_COUNT } from '../limits';
import type { CueSend, CueSendType, DelayedSend } from '../types';

export const SEND_LIMIT_MESSAGE = `A cue sends up to ${MAX_DELAYED_SEND_COUNT + 1} messages, or ${MAX_DELAYED_SEND_COUNT} if the first has a delay.`;

const DEFAULT_DATA_BYTES: Record<CueSendType, Pick<CueSend, 'number' | 'value'>> = {
  programChange: { number: 0, value: 0 },
  // CC 20 has no standard meaning, so testing a new message changes no bank or volume.
  cc: { number: 20, value: DATA_BYTE_RANGE.max },
  note: { number: 60, value: DATA_BYTE_RANGE.max },
};

export function createCueSend(type: CueSendType, channel: number): CueSend {
  return { type, channel, ...DEFAULT_DATA_BYTES[type], bankMsb: null, bankLsb: null };
}

/** Appends a Program Change to an empty list; otherwise a CC on the channel of the last send. */
export function appendSend(sends: readonly DelayedSend[], defaultChannel: number): DelayedSend[] {
  const lastSend = sends.at(-1);
  const send = lastSend
    ? createCueSend('cc', lastSend.channel)
    : createCueSend('programChange', defaultChannel);
  return [...sends, { ...send, delayMs: 0 }];
}

/** A first send with a delay is stored among the delayed sends, so that list holds one fewer. */
export function isWithinSendLimit(sends: readonly DelayedSend[]): boolean {
  return splitCueSends(sends).delayedSends.length <= MAX_DELAYED_SEND_COUNT;
}
