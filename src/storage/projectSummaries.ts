import { getVisibleControls } from '@/src/project/visibleControls';

import type { Database, SqlValue } from './Database';
import type { Draft } from './draft';
import { selectProjectRecords } from './projectRows';
import type { ProjectSummary, ThumbnailControl } from './types';

interface OverviewRow {
  id: string;
  cueCount: number;
  thumbnailJson: string;
}

// Each side of the OR repeats projectId so that both are lookups in controlsByCue.
const SELECT_OVERVIEWS = `
  SELECT
    id,
    (SELECT count(*) FROM cues WHERE projectId = projects.id) AS cueCount,
    (
      SELECT json_group_array(
        json_object('col', col, 'row', row, 'w', w, 'h', h, 'color', color) ORDER BY sortKey
      )
      FROM controls
      WHERE (projectId = projects.id AND cueId IS NULL)
        OR (projectId = projects.id AND cueId = (
          SELECT id FROM cues WHERE projectId = projects.id AND position = 0 AND NOT useSharedLayout
        ))
    ) AS thumbnailJson
  FROM projects`;

/** Summarises the projects that match `where`. A project's draft takes precedence over its rows. */
export async function selectProjectSummaries(
  database: Database,
  drafts: ReadonlyMap<string, Draft>,
  where: string,
  parameters: SqlValue[] = [],
): Promise<ProjectSummary[]> {
  const records = await selectProjectRecords(database, where, parameters);
  const overviewRows = await database.getAllAsync<OverviewRow>(
    `${SELECT_OVERVIEWS} WHERE ${where}`,
    parameters,
  );
  const overviews = new Map(overviewRows.map((row) => [row.id, row]));

  return records.map(({ project, lastOpenedAt, syncEnabled, deletedAt }) => {
    const draft = drafts.get(project.id);
    if (draft) return { ...summarizeDraft(draft), syncEnabled, deletedAt };
    const { cueCount = 0, thumbnailJson = '[]' } = overviews.get(project.id) ?? {};
    const thumbnailControls = JSON.parse(thumbnailJson) as ThumbnailControl[];
    return { ...project, cueCount, thumbnailControls, lastOpenedAt, syncEnabled, deletedAt };
  });
}

function summarizeDraft(draft: Draft): Omit<ProjectSummary, 'syncEnabled' | 'deletedAt'> {
  const { content, lastOpenedAt } = draft;
  const thumbnailControls = getVisibleControls(content, content.cues[0]?.id ?? null).map(
    ({ col, row, w, h, color }) => ({ col, row, w, h, color }),
  );
  return { ...content.project, cueCount: content.cues.length, thumbnailControls, lastOpenedAt };
}
