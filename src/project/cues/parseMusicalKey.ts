import { MUSICAL_KEYS, type MusicalKey } from '../musicalKeys';

const PITCH_CLASS_COUNT = 12;
const PITCH_CLASSES: Record<string, number> = { c: 0, d: 2, e: 4, f: 5, g: 7, a: 9, b: 11 };
// A "b" is a flat only directly after the letter: "A-B" and "A B" are two keys.
const KEY_PATTERN =
  /^(?:key(?: of|:)? )?([a-g])(?:[\s-]*(#|♯|sharp)|(b|[\s-]*(?:♭|flat)))?\s*(?:(-|-?(?:m|mi|min|minor))|-?(?:ma|maj|major))?\.?$/;

/** Returns the key whose tonic is `semitoneCount` semitones above C, or below it if negative. */
export function getMusicalKey(semitoneCount: number, isMinor: boolean): MusicalKey {
  const pitchClass = ((semitoneCount % PITCH_CLASS_COUNT) + PITCH_CLASS_COUNT) % PITCH_CLASS_COUNT;
  return MUSICAL_KEYS[pitchClass + (isMinor ? PITCH_CLASS_COUNT : 0)] as MusicalKey;
}

/**
 * Parses short and enharmonic forms in any letter case, such as "Em", "E-", "Gb" and "f♯ minor".
 * Returns null for any other text.
 */
export function parseMusicalKey(text: string): MusicalKey | null {
  const [, letter = '', sharp, flat, minor] = KEY_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const pitchClass = PITCH_CLASSES[letter];
  if (pitchClass === undefined) return null;
  return getMusicalKey(pitchClass + (sharp ? 1 : 0) - (flat ? 1 : 0), minor !== undefined);
}
