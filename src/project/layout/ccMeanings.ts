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

export interface NumberHint {
  text: string;
  isWarning: boolean;
}

/** Tells the user what instruments do with CC `number`. Null if it has no standard meaning. */
export function getCcHint(number: number): NumberHint | null {
  if (isChannelModeNumber(number)) {
    return { text: `CC ${number} silences or resets many instruments.`, isWarning: true };
  }
  const meaning = getCcMeaning(number);
  if (meaning === null) return null;
  return { text: `CC ${number} is ${meaning} on most instruments.`, isWarning: false };
}
