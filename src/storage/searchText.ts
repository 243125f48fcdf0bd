import type { Cue } from '@/src/project/types';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  Æ: 'AE',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const CHARACTERS_WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Removes case and accents. Upper case, unlike lower case, equates "ß" with "ss" and "ς" with "σ".
 * The result is stored in `cues.searchText`, so a change here needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toUpperCase()
    .replace(CHARACTERS_WITH_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character);
}

export function getCueSearchText({ title, notes }: Cue): string {
  return normalizeSearchText(`${title}\n${notes ?? ''}`);
}
