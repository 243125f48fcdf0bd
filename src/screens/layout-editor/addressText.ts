import type { MessageType, MidiAddress } from '@/src/midi/messages';

export const MESSAGE_TYPE_NAMES: Record<MessageType, string> = { cc: 'CC', note: 'Note' };

/** Formats an address as "CC 20", or as "CC 20 · Ch 3" unless it is on `impliedChannel`. */
export function formatAddress(
  { msgType, channel, number }: MidiAddress,
  impliedChannel?: number,
): string {
  const numberText = `${MESSAGE_TYPE_NAMES[msgType]} ${number}`;
  return channel === impliedChannel ? numberText : `${numberText} · Ch ${channel}`;
}
