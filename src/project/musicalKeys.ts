// prettier-ignore
/** The stored spelling of the 24 keys: the majors from C, then the minors from C. */
export const MUSICAL_KEYS = [
  'C major', 'Db major', 'D major', 'Eb major', 'E major', 'F major',
  'F# major', 'G major', 'Ab major', 'A major', 'Bb major', 'B major',
  'C minor', 'C# minor', 'D minor', 'Eb minor', 'E minor', 'F minor',
  'F# minor', 'G minor', 'G# minor', 'A minor', 'Bb minor', 'B minor',
] as const;

export type MusicalKey = (typeof MUSICAL_KEYS)[number];

/** Formats "Bb major" as "B♭ major". */
export function formatMusicalKey(key: MusicalKey): string {
  return key.replace('b ', '♭ ').replace('#', '♯');
}
