import { PROJECT_DEFAULTS } from '@/src/project/defaults';

import { detectColumnRoles } from './setlist/detectColumnRoles';
import { readCues } from './setlist/readCues';
import { readTable } from './setlist/readTable';
import type { ParsedSetlist, ProgramOptions } from './setlist/types';

const DEFAULT_PROGRAM_OPTIONS: ProgramOptions = {
  channel: PROJECT_DEFAULTS.defaultChannel,
  firstProgramNumber: 1,
};

/** Reads the cues of a CSV file, a TSV file or a pasted list, using the detected columns. */
export function parseSetlist(text: string, options = DEFAULT_PROGRAM_OPTIONS): ParsedSetlist {
  const table = readTable(text);
  return readCues(table, detectColumnRoles(table), options);
}
