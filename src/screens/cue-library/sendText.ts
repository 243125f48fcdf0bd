import { type FirstProgramNumber, formatNoteName, formatProgram } from '@/src/midi/descriptions';
import type { CueSend, DelayedSend } from '@/src/project/types';

/** Formats a send as "Program 12", "CC 69 = 2" or "Note 60 (C4)". */
export function formatSendTitle(
  { type, number, value }: CueSend,
  firstProgramNumber: FirstProgramNumber,
): string {
  if (type === 'programChange') return formatProgram(number, firstProgramNumber);
  if (type === 'cc') return `CC ${number} = ${value}`;
  return `Note ${number} (${formatNoteName(number)})`;
}

/** Formats the rest of a send as "Channel 1 · Bank 0 / 2 · after 100 ms". */
export function formatSendDetails({
  type,
  channel,
  value,
  bankMsb,
  bankLsb,
  delayMs,
}: DelayedSend): string {
  const details = [`Channel ${channel}`];
  if (type === 'programChange' && (bankMsb !== null || bankLsb !== null)) {
    details.push(`Bank ${bankMsb ?? '–'} / ${bankLsb ?? '–'}`);
  }
  if (type === 'note') details.push(`Velocity ${value}`);
  if (delayMs > 0) details.push(`after ${delayMs} ms`);
  return details.join(' · ');
}
