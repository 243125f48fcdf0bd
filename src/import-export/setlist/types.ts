import type { FirstProgramNumber } from '@/src/midi/descriptions';
import type { CueFields } from '@/src/project/cues/cueEdits';

export const COLUMN_ROLES = [
  'title',
  'scene',
  'tempo',
  'key',
  'notes',
  'program',
  'ignored',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface SetlistRow {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  readonly rowNumber: number;
  /** Without surrounding white space. */
  readonly cells: readonly string[];
}

/** The non-empty rows of a list. */
export interface SetlistTable {
  readonly delimiter: string;
  /** The rows above the table, such as the name and the date of the show. */
  readonly preambleRows: readonly SetlistRow[];
  readonly headerRow: SetlistRow | null;
  readonly bodyRows: readonly SetlistRow[];
}

/** How a number in the program column becomes a Program Change. */
export interface ProgramOptions {
  readonly channel: number;
  readonly firstProgramNumber: FirstProgramNumber;
}

/** A cell's value, and what users are told if it is not exactly what the cell says. */
export interface CellResult<Value> {
  readonly value: Value;
  readonly warning?: string;
}

export interface ParsedSetlist {
  readonly cues: CueFields[];
  /** For users. Each names a row number and the value that was left out or changed. */
  readonly warnings: string[];
}
