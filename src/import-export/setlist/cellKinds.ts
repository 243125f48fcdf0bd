// What a cell appears to hold, for lists whose header is missing or does not say.
import { parseMusicalKey } from '@/src/project/cues/parseMusicalKey';
import { isInRange, type NumberRange } from '@/src/utils/numberRange';

import { parseTempo } from './readCells';

/** Narrower than the valid range, so that track and page numbers are not taken for tempos. */
const COMMON_TEMPO_RANGE: NumberRange = { min: 50, max: 220 };
const CUE_NUMBER = /^(?:(?:[a-z]|[ls]q|lx|s?fx|sc|cue|scene)[ .#-]?)?\d+(?:[.,]\d+)*[a-z]?$/i;
/** "197,800" is more likely a duration in milliseconds than a tempo with three decimals. */
const GROUPED_NUMBER = /\d[.,]\d{3}$/;
const LETTER = /\p{L}/u;

export function isKeyCell(cell: string): boolean {
  return parseMusicalKey(cell) !== null;
}

export function isTempoCell(cell: string): boolean {
  const tempo = parseTempo(cell);
  return tempo !== null && isInRange(tempo, COMMON_TEMPO_RANGE) && !GROUPED_NUMBER.test(cell);
}

/** True for "12", "12.5", "1a" and "LX 4". */
export function isCueNumberCell(cell: string): boolean {
  return CUE_NUMBER.test(cell);
}

/** True for words, as opposed to a number, a duration, a date, a tempo or a key. */
export function isTextCell(cell: string): boolean {
  return LETTER.test(cell) && !isCueNumberCell(cell) && !isKeyCell(cell) && !isTempoCell(cell);
}
