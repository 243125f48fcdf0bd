import { getAddressKey, type MidiAddress } from '@/src/midi/messages';
import { isInRange } from '@/src/utils/numberRange';

import { DATA_BYTE_RANGE } from '../limits';
import type { Control } from '../types';
import { getCcMeaning, isChannelModeNumber } from './ccMeanings';

/** The 128 CCs or the 128 notes of one channel. */
type NumberSpace = Pick<MidiAddress, 'msgType' | 'channel'>;

const ALL_NUMBERS = Array.from({ length: DATA_BYTE_RANGE.max + 1 }, (_, number) => number);
const UNDEFINED_CC_RANGES = [
  { min: 20, max: 31 },
  { min: 102, max: 119 },
];
const FULL_CHANNEL_CC_NUMBER = 20;

/** Lists the numbers of `space` that none of `controls` uses, lowest first. */
export function listFreeNumbers(controls: readonly Control[], space: NumberSpace): number[] {
  const usedNumbers = new Set(
    controls
      .filter(({ msgType, channel }) => msgType === space.msgType && channel === space.channel)
      .map(({ number }) => number),
  );
  return ALL_NUMBERS.filter((number) => !usedNumbers.has(number));
}

/** Finds the free CC on `channel` that an instrument is least likely to react to unasked. */
export function findNewCcNumber(controls: readonly Control[], channel: number): number {
  const freeNumbers = listFreeNumbers(controls, { msgType: 'cc', channel });
  return (
    freeNumbers.find((number) => UNDEFINED_CC_RANGES.some((range) => isInRange(number, range))) ??
    freeNumbers.find((number) => getCcMeaning(number) === null && !isChannelModeNumber(number)) ??
    freeNumbers[0] ??
    FULL_CHANNEL_CC_NUMBER
  );
}

/** Finds the number for a copy of `source`: a new CC, or the next free note above its own. */
export function findCopyNumber(controls: readonly Control[], source: MidiAddress): number {
  if (source.msgType === 'cc') return findNewCcNumber(controls, source.channel);
  const freeNumbers = listFreeNumbers(controls, source);
  return freeNumbers.find((number) => number > source.number) ?? freeNumbers[0] ?? source.number;
}

function isSameAddress(first: MidiAddress, second: MidiAddress): boolean {
  return (
    first.number === second.number &&
    first.channel === second.channel &&
    first.msgType === second.msgType
  );
}

/** Lists, oldest first, the other controls on any cue that have the address of `control`. */
export function listDuplicates(controls: readonly Control[], control: Control): Control[] {
  return controls.filter((other) => isSameAddress(other, control) && other.id !== control.id);
}

export function hasOlderDuplicate(controls: readonly Control[], control: Control): boolean {
  return controls.find((other) => isSameAddress(other, control))?.id !== control.id;
}

/** Returns the `getAddressKey` of every address that more than one of `controls` has. */
export function findDuplicateAddressKeys(controls: readonly Control[]): Set<string> {
  const usedKeys = new Set<string>();
  const duplicateKeys = new Set<string>();
  for (const key of controls.map(getAddressKey)) {
    if (usedKeys.has(key)) duplicateKeys.add(key);
    usedKeys.add(key);
  }
  return duplicateKeys;
}
