import { getMusicalKey, parseMusicalKey } from '@/src/project/cues/parseMusicalKey';
import { formatMusicalKey, type MusicalKey } from '@/src/project/musicalKeys';

import { rejectCell } from './readCells';
import type { CellResult } from './types';
import { quoteValue } from './warnings';

const CAPITAL_M_KEY = /^([A-Ga-g][#♯bB♭]?) ?M$/;
const GERMAN_KEY = /^([a-h])(is|es|s)?[ -]?(dur|moll|m)?$/;
const CAMELOT_KEY = /^(0?[1-9]|1[0-2])([ab])$/;
const CAMELOT_C_MAJOR_NUMBER = 8;
const FIFTH_SEMITONES = 7;
const RELATIVE_MINOR_SEMITONES = -3;

/** The conventions of one key column, for the spellings that mean different keys in different lists. */
export interface KeyNotation {
  /** In German and Nordic lists, H is B and B is B♭. */
  readonly isGerman: boolean;
  /** "AM" is A minor if the list is in capitals or writes its major keys without an M. */
  readonly isCapitalMMinor: boolean;
  readonly isUpperCase: boolean;
}

export function detectKeyNotation(
  keyCells: readonly string[],
  titles: readonly string[],
): KeyNotation {
  const isUpperCase = [...keyCells, ...titles].every((cell) => cell === cell.toUpperCase());
  return {
    isGerman: keyCells.some((cell) => !parseMusicalKey(cell) && parseGermanKey(cell)),
    isCapitalMMinor:
      isUpperCase || keyCells.some((cell) => parseMusicalKey(cell)?.endsWith('major')),
    isUpperCase,
  };
}

export function readKeyCell(cell: string, notation: KeyNotation): CellResult<MusicalKey | null> {
  if (cell === '') return { value: null };
  const key = parseKey(
    cell.replace(CAPITAL_M_KEY, notation.isCapitalMMinor ? '$1m' : '$1'),
    notation,
  );
  if (!key) return rejectCell(cell, 'one major or minor key');
  if (notation.isUpperCase || !CAPITAL_M_KEY.test(cell)) return { value: key };
  return {
    value: key,
    warning: `${quoteValue(cell)} could be major or minor. It is read as ${formatMusicalKey(key)}.`,
  };
}

function parseKey(text: string, { isGerman }: KeyNotation): MusicalKey | null {
  const germanKey = isGerman ? parseGermanKey(text) : null;
  return germanKey ?? parseMusicalKey(text) ?? parseCamelotKey(text);
}

/** Parses "Es-Dur", "fis-Moll" and "Hm". Without a mode, a lower-case tonic is minor. */
function parseGermanKey(text: string): MusicalKey | null {
  const [, letter, suffix = '', mode] = GERMAN_KEY.exec(text.toLowerCase()) ?? [];
  if (!letter) return null;
  const tonic = letter.replace('b', 'bb').replace('h', 'b');
  const accidental = suffix.replace('is', '#').replace(/e?s/, 'b');
  const isMinor = mode ? mode !== 'dur' : text.startsWith(letter);
  return parseMusicalKey(`${tonic}${accidental}${isMinor ? 'm' : ''}`);
}

/** Parses the circle-of-fifths codes of DJ software: "8B" is C major and "8A" is A minor. */
function parseCamelotKey(text: string): MusicalKey | null {
  const [, number, letter] = CAMELOT_KEY.exec(text.toLowerCase()) ?? [];
  if (!number) return null;
  const majorTonic = (Number(number) - CAMELOT_C_MAJOR_NUMBER) * FIFTH_SEMITONES;
  const isMinor = letter === 'a';
  return getMusicalKey(majorTonic + (isMinor ? RELATIVE_MINOR_SEMITONES : 0), isMinor);
}
