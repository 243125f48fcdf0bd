import type { CueFields } from '@/src/project/cues/cueEdits';
import {
  MAX_CUE_TITLE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SCENE_NUMBER_LENGTH,
} from '@/src/project/limits';

import { detectListMarker } from './listMarkers';
import { readProgramCell, readTempoCell, readTextCell } from './readCells';
import { detectKeyNotation, type KeyNotation, readKeyCell } from './readKeyCell';
import { createExtraCellCheck, findSkipReason, listTitleWarnings } from './rowChecks';
import { sampleColumn } from './rows';
import { listColumnWarnings, listFirstRowWarnings, listPreambleWarnings } from './tableWarnings';
import type {
  CellResult,
  ColumnRole,
  ParsedSetlist,
  ProgramOptions,
  SetlistRow,
  SetlistTable,
} from './types';
import { formatRowWarning, formatSkippedRowWarning } from './warnings';

interface RowFormat extends ProgramOptions {
  readonly roles: readonly ColumnRole[];
  readonly listMarker: RegExp | null;
  readonly keyNotation: KeyNotation;
}

/** Reads a cue from each body row, giving column `index` the meaning `roles[index]`. */
export function readCues(
  table: SetlistTable,
  roles: readonly ColumnRole[],
  options: ProgramOptions,
): ParsedSetlist {
  const { headerRow, bodyRows } = table;
  const titles = sampleColumn(bodyRows, roles.indexOf('title'));
  const keyNotation = detectKeyNotation(sampleColumn(bodyRows, roles.indexOf('key')), titles);
  const format = { ...options, roles, listMarker: detectListMarker(titles), keyNotation };
  const hasExtraCells = createExtraCellCheck(table);
  const cues: CueFields[] = [];
  const warnings = [
    ...listPreambleWarnings(table),
    ...listFirstRowWarnings(table),
    ...listColumnWarnings(table, roles),
  ];

  for (const row of bodyRows) {
    const title = joinCells(row, roles, 'title');
    const skipReason =
      headerRow && hasExtraCells(row)
        ? 'has more cells than the header'
        : findSkipReason(row, title, headerRow);
    if (skipReason) {
      warnings.push(formatSkippedRowWarning(row, skipReason));
      continue;
    }
    const messages = listTitleWarnings(row, roles.indexOf('title'), hasExtraCells(row));
    cues.push(readCue(row, format, (message) => messages.push(message)));
    warnings.push(...messages.map((message) => formatRowWarning(row, message)));
  }
  return { cues, warnings };
}

function readCue(
  row: SetlistRow,
  format: RowFormat,
  onWarning: (message: string) => void,
): CueFields {
  const { roles, listMarker, keyNotation } = format;

  function takeValue<Value>({ value, warning }: CellResult<Value>): Value {
    if (warning) onWarning(warning);
    return value;
  }

  const markedTitle = joinCells(row, roles, 'title');
  const title = listMarker ? markedTitle.replace(listMarker, '') : markedTitle;
  return {
    title: takeValue(readTextCell(title, MAX_CUE_TITLE_LENGTH)),
    sceneNumber:
      takeValue(readTextCell(joinCells(row, roles, 'scene'), MAX_SCENE_NUMBER_LENGTH)) || null,
    tempo: takeValue(readTempoCell(joinCells(row, roles, 'tempo'))),
    key: takeValue(readKeyCell(joinCells(row, roles, 'key'), keyNotation)),
    notes: takeValue(readTextCell(joinCells(row, roles, 'notes'), MAX_NOTES_LENGTH)) || null,
    programSend: takeValue(readProgramCell(joinCells(row, roles, 'program'), format)),
    delayedSends: [],
  };
}

/** Returns the text of the columns that have `role`. Only notes keep their line breaks. */
function joinCells({ cells }: SetlistRow, roles: readonly ColumnRole[], role: ColumnRole): string {
  const text = cells.filter((cell, index) => roles[index] === role && cell !== '').join('\n');
  return role === 'notes' ? text : text.replace(/\s+/g, ' ');
}
