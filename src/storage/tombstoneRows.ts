import type { VersionVector } from '@/src/sync/versionVector';

import { selectRows, type Table, upsertRows } from './bulkRows';
import type { Database } from './Database';

const TOMBSTONES: Table<{ projectId: string; versionVector: VersionVector }> = {
  name: 'tombstones',
  primaryKey: ['projectId'],
  columns: { projectId: 'scalar', versionVector: 'json' },
};

export async function selectTombstones(database: Database): Promise<Map<string, VersionVector>> {
  const rows = await selectRows(database, TOMBSTONES);
  return new Map(rows.map(({ projectId, versionVector }) => [projectId, versionVector]));
}

export function saveTombstone(
  database: Database,
  projectId: string,
  versionVector: VersionVector,
): Promise<void> {
  return upsertRows(database, TOMBSTONES, [{ projectId, versionVector }]);
}

export async function deleteTombstone(database: Database, projectId: string): Promise<void> {
  await database.runAsync('DELETE FROM tombstones WHERE projectId = ?', [projectId]);
}
