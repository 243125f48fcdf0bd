const FIRST_CHANNEL_MODE_NUMBER = 120;

const CC_MEANINGS: Readonly<Record<number, string>> = {
  0: 'Bank Select',
  1: 'Modulation',
  7: 'Volume',
  10: 'Pan',
  11: 'Expression',
  32: 'Bank Select',
  64: 'Sustain',
};

/** Returns the standard meaning of CC `number` if most instruments follow it. */
export function getCcMeaning(number: number): string | null {
  return CC_MEANINGS[number] ?? null;
}

/** True for CC 120 to 127, which silence or reset many instruments. */
export function isChannelModeNumber(number: number): boolean {
  return number >= FIRST_CHANNEL_MODE_NUMBER;
}
