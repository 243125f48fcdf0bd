import type { Cue, CueFilter } from '@/src/project/types';

import {
  formatRowSource,
  selectJsonArray,
  selectRows,
  serializeRows,
  type Table,
  upsertRows,
} from './bulkRows';
import type { Database, SqlValue } from './Database';
import { getCueSearchText, normalizeSearchText } from './searchText';

interface SearchableCue extends Cue {
  readonly searchText: string;
}

const CUES: Table<Cue> = {
  name: 'cues',
  primaryKey: ['projectId', 'id'],
  columns: {
    id: 'scalar',
    projectId: 'scalar',
    position: 'scalar',
    title: 'text',
    sceneNumber: 'text',
    tempo: 'scalar',
    key: 'scalar',
    notes: 'text',
    useSharedLayout: 'boolean',
    programSend: 'json',
    delayedSends: 'json',
  },
};

const SEARCHABLE_CUES: Table<SearchableCue> = {
  ...CUES,
  columns: { ...CUES.columns, searchText: 'text' },
};

export function selectCues(database: Database, projectId: string): Promise<Cue[]> {
  return selectRows(database, CUES, {
    where: 'projectId = ?',
    parameters: [projectId],
    orderBy: 'position',
  });
}

/** Writes the `cues` that are not, by identity, among `savedCues`. */
export async function writeChangedCues(
  database: Database,
  savedCues: readonly Cue[],
  cues: readonly Cue[],
): Promise<void> {
  if (cues === savedCues) return;
  const unchangedCues = new Set(savedCues);
  const editedCues = cues.filter((cue) => !unchangedCues.has(cue));
  await upsertRows(database, SEARCHABLE_CUES, editedCues.map(addSearchText));
}

export function searchSavedCues(
  database: Database,
  projectId: string,
  filter: CueFilter,
): Promise<string[]> {
  return selectMatchingIds(database, 'SELECT * FROM cues WHERE projectId = ?', projectId, filter);
}

/** Runs the same query as `searchSavedCues` over `cues` that the table does not hold yet. */
export function searchUnsavedCues(
  database: Database,
  cues: readonly Cue[],
  filter: CueFilter,
): Promise<string[]> {
  const rowsJson = serializeRows(SEARCHABLE_CUES, cues.map(addSearchText));
  return selectMatchingIds(database, formatRowSource(SEARCHABLE_CUES), rowsJson, filter);
}

function selectMatchingIds(
  database: Database,
  sourceSql: string,
  sourceParameter: SqlValue,
  filter: CueFilter,
): Promise<string[]> {
  // Unlike LIKE, instr() has no wildcard characters.
  const conditions = [
    { sql: 'instr(searchText, ?) > 0', parameter: normalizeSearchText(filter.text).trim() },
    { sql: 'key = ?', parameter: filter.key },
    { sql: 'tempo >= ?', parameter: filter.minTempo },
    { sql: 'tempo <= ?', parameter: filter.maxTempo },
  ].filter(({ parameter }) => parameter !== null);
  return selectJsonArray(
    database,
    `SELECT json_group_array(id ORDER BY position) AS json FROM (${sourceSql})
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
    [sourceParameter, ...conditions.map(({ parameter }) => parameter)],
  );
}

function addSearchText(cue: Cue): SearchableCue {
  return { ...cue, searchText: getCueSearchText(cue) };
}
