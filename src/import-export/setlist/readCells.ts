import { createCueSend } from '@/src/project/cues/sendList';
import { DATA_BYTE_RANGE, TEMPO_RANGE } from '@/src/project/limits';
import type { CueSend } from '@/src/project/types';
import { isInRange } from '@/src/utils/numberRange';
import { formatCount, parseDecimal, truncateCodePoints } from '@/src/utils/text';

import type { CellResult, ProgramOptions } from './types';
import { quoteValue } from './warnings';

const TEMPO_PREFIX =
  /^(?:(?:bpm|tempo|mm|q|♩)\s*[=:]?\s*)?(?:~|≈|(?:circa|ca|c|approx|about)\.?)?/i;
const TEMPO_SUFFIX = /b\.?p\.?m\.?$/i;
// A bare "P" is not a prefix: "P34" names a preset in a bank, whose program number is unknown.
const PROGRAM_PREFIX = /^(?:program change|programme|program|prog|pgm|patch|pc)?[\s.:#]*/i;

export function parseTempo(cell: string): number | null {
  return parseDecimal(cell.replace(TEMPO_PREFIX, '').replace(TEMPO_SUFFIX, ''));
}

export function readTempoCell(cell: string): CellResult<number | null> {
  if (cell === '') return { value: null };
  const tempo = parseTempo(cell);
  if (tempo !== null && isInRange(tempo, TEMPO_RANGE)) return { value: tempo };
  return rejectCell(cell, `a tempo from ${TEMPO_RANGE.min} to ${TEMPO_RANGE.max}`);
}

export function readProgramCell(
  cell: string,
  { channel, firstProgramNumber }: ProgramOptions,
): CellResult<CueSend | null> {
  if (cell === '') return { value: null };
  const number = (parseDecimal(cell.replace(PROGRAM_PREFIX, '')) ?? NaN) - firstProgramNumber;
  if (Number.isInteger(number) && isInRange(number, DATA_BYTE_RANGE)) {
    return { value: { ...createCueSend('programChange', channel), number } };
  }
  const lastProgramNumber = DATA_BYTE_RANGE.max + firstProgramNumber;
  return rejectCell(cell, `a program from ${firstProgramNumber} to ${lastProgramNumber}`);
}

export function readTextCell(cell: string, maxLength: number): CellResult<string> {
  const value = cell.length > maxLength ? truncateCodePoints(cell, maxLength).trimEnd() : cell;
  if (value === cell) return { value };
  return {
    value,
    warning: `${quoteValue(cell)} is shortened to ${formatCount(maxLength, 'character')}.`,
  };
}

export function rejectCell(cell: string, expectedValue: string): CellResult<null> {
  return {
    value: null,
    warning: `${quoteValue(cell)} isn’t ${expectedValue}, so it is left empty.`,
  };
}
