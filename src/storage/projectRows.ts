import type { Project } from '@/src/project/types';
import type { ProjectVersion, VersionedContent } from '@/src/sync/projectVersion';

import { selectRows, type Table, updateRows, upsertRows } from './bulkRows';
import type { Database, SqlValue } from './Database';

interface ProjectDeviceFields {
  readonly lastOpenedAt: string;
  readonly syncEnabled: boolean;
  readonly currentCueId: string | null;
  readonly deletedAt: string | null;
}

export interface ProjectRecord extends ProjectDeviceFields {
  readonly project: Project;
  readonly version: ProjectVersion;
}

const PROJECT_CONTENT: Table<Project & ProjectVersion> = {
  name: 'projects',
  primaryKey: ['id'],
  columns: {
    id: 'scalar',
    name: 'text',
    createdAt: 'scalar',
    updatedAt: 'scalar',
    defaultChannel: 'scalar',
    gridCols: 'scalar',
    gridRows: 'scalar',
    cueTriggerMode: 'scalar',
    schemaVersion: 'scalar',
    versionVector: 'json',
    contentVector: 'json',
  },
};

const PROJECTS: Table<Project & ProjectVersion & ProjectDeviceFields> = {
  ...PROJECT_CONTENT,
  columns: {
    ...PROJECT_CONTENT.columns,
    lastOpenedAt: 'scalar',
    syncEnabled: 'boolean',
    currentCueId: 'scalar',
    deletedAt: 'scalar',
  },
};

export async function selectProjectRecords(
  database: Database,
  where?: string,
  parameters?: SqlValue[],
): Promise<ProjectRecord[]> {
  const rows = await selectRows(database, PROJECTS, { where, parameters });
  return rows.map(({ versionVector, contentVector, ...fields }) => {
    const { lastOpenedAt, syncEnabled, currentCueId, deletedAt, ...project } = fields;
    const version = { versionVector, contentVector, updatedAt: project.updatedAt };
    return { project, version, lastOpenedAt, syncEnabled, currentCueId, deletedAt };
  });
}

export function insertProjectRow(
  database: Database,
  { content, version }: VersionedContent,
  lastOpenedAt: string,
): Promise<void> {
  const deviceFields = { lastOpenedAt, syncEnabled: true, currentCueId: null, deletedAt: null };
  return upsertRows(database, PROJECTS, [{ ...version, ...content.project, ...deviceFields }]);
}

export function updateProjectRow(
  database: Database,
  { content, version }: VersionedContent,
): Promise<void> {
  return updateRows(database, PROJECT_CONTENT, [{ ...version, ...content.project }]);
}

export async function findProjectRecord(
  database: Database,
  projectId: string,
): Promise<ProjectRecord | null> {
  const [record] = await selectProjectRecords(database, 'id = ?', [projectId]);
  return record ?? null;
}
