import type { Control, ControlState } from '@/src/project/types';

import { selectJsonArray, selectRows, type Table, updateRows, upsertRows } from './bulkRows';
import type { Database } from './Database';
import { indexDifferingRows } from './rowDiff';

/** `sortKeys[index]` is the stored order of `controls[index]`. Deletions leave gaps. */
export interface OrderedControls {
  readonly controls: readonly Control[];
  readonly sortKeys: readonly number[];
}

interface SortableControl extends Control {
  readonly sortKey: number;
}

const CONTROLS: Table<Control> = {
  name: 'controls',
  primaryKey: ['projectId', 'id'],
  columns: {
    id: 'scalar',
    projectId: 'scalar',
    cueId: 'scalar',
    kind: 'scalar',
    label: 'text',
    icon: 'text',
    color: 'scalar',
    col: 'scalar',
    row: 'scalar',
    w: 'scalar',
    h: 'scalar',
    orientation: 'scalar',
    msgType: 'scalar',
    channel: 'scalar',
    number: 'scalar',
    velocity: 'scalar',
    min: 'scalar',
    max: 'scalar',
    sendOnRelease: 'boolean',
  },
};

const SORTABLE_CONTROLS: Table<SortableControl> = {
  ...CONTROLS,
  columns: { ...CONTROLS.columns, sortKey: 'scalar' },
};

const CONTROL_STATES: Table<Pick<Control, 'projectId' | 'id'> & ControlState> = {
  ...CONTROLS,
  columns: { projectId: 'scalar', id: 'scalar', value: 'scalar', latched: 'boolean' },
};

export async function selectControls(
  database: Database,
  projectId: string,
): Promise<OrderedControls> {
  const controls = await selectRows(database, CONTROLS, {
    where: 'projectId = ?',
    parameters: [projectId],
    orderBy: 'sortKey',
  });
  const sortKeys = await selectJsonArray<number>(
    database,
    'SELECT json_group_array(sortKey ORDER BY sortKey) AS json FROM controls WHERE projectId = ?',
    [projectId],
  );
  return { controls, sortKeys };
}

export function insertControls(
  database: Database,
  controls: readonly Control[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const rows = controls.map((control, sortKey) => ({ ...control, sortKey }));
  return upsertRows(database, SORTABLE_CONTROLS, rows, onProgress);
}

/**
 * Writes the `controls` whose identity or sort key differs from `saved`, and returns every sort
 * key. A control keeps its key while that is in order, so one that undo restores fills its old gap.
 */
export async function writeChangedControls(
  database: Database,
  saved: OrderedControls,
  controls: readonly Control[],
): Promise<readonly number[]> {
  if (controls === saved.controls) return saved.sortKeys;
  const savedIndexes = indexDifferingRows(saved.controls, controls);
  const sortKeys: number[] = [];
  const changedRows: SortableControl[] = [];
  controls.forEach((control, index) => {
    const hasSameIndex = control === saved.controls[index];
    const savedIndex = hasSameIndex ? index : (savedIndexes.get(control.id) ?? -1);
    const savedSortKey = saved.sortKeys[savedIndex];
    const sortKey = Math.max(savedSortKey ?? 0, (sortKeys.at(-1) ?? -1) + 1);
    sortKeys.push(sortKey);
    if (control !== saved.controls[savedIndex] || sortKey !== savedSortKey) {
      changedRows.push({ ...control, sortKey });
    }
  });
  await upsertRows(database, SORTABLE_CONTROLS, changedRows);
  return sortKeys;
}

/** Returns the states that differ from the default, by control id. */
export async function selectControlStates(
  database: Database,
  projectId: string,
): Promise<Map<string, ControlState>> {
  const rows = await selectRows(database, CONTROL_STATES, {
    where: 'projectId = ? AND (value != 0 OR latched)',
    parameters: [projectId],
  });
  return new Map(rows.map(({ id, value, latched }) => [id, { value, latched }]));
}

export function updateControlStates(
  database: Database,
  projectId: string,
  states: ReadonlyMap<string, ControlState>,
): Promise<void> {
  const rows = Array.from(states, ([id, state]) => ({ ...state, projectId, id }));
  return updateRows(database, CONTROL_STATES, rows);
}
