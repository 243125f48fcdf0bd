import { detectColumnRoles } from './detectColumnRoles';
import { sampleColumn } from './rows';
import type { ColumnRole, SetlistTable } from './types';

const EXAMPLE_CELL_COUNT = 2;

/** A table and the meaning of its columns, which users can correct before they import it. */
export interface ImportDraft {
  readonly table: SetlistTable;
  readonly roles: readonly ColumnRole[];
}

export interface DraftColumn {
  readonly index: number;
  readonly name: string;
  readonly role: ColumnRole;
  readonly exampleCells: readonly string[];
}

export function createImportDraft(table: SetlistTable): ImportDraft {
  return { table, roles: detectColumnRoles(table) };
}

/** Returns the columns that have a header or any content. */
export function listDraftColumns({ table, roles }: ImportDraft): DraftColumn[] {
  return roles.flatMap((role, index) => {
    const headerCell = table.headerRow?.cells[index];
    const exampleCells = sampleColumn(table.bodyRows, index).slice(0, EXAMPLE_CELL_COUNT);
    if (!headerCell && exampleCells.length === 0) return [];
    return { index, name: headerCell || `Column ${index + 1}`, role, exampleCells };
  });
}

/** The column that had `role` becomes ignored, except that several columns can be notes. */
export function setColumnRole(
  draft: ImportDraft,
  columnIndex: number,
  role: ColumnRole,
): ImportDraft {
  const roles = draft.roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && role !== 'notes' ? 'ignored' : currentRole;
  });
  return { ...draft, roles };
}

/** Makes the header the first body row, or the reverse. */
export function toggleHeaderRow({ table, roles }: ImportDraft): ImportDraft {
  const { headerRow, bodyRows } = table;
  if (headerRow) {
    return { table: { ...table, headerRow: null, bodyRows: [headerRow, ...bodyRows] }, roles };
  }
  const [firstRow, ...laterRows] = bodyRows;
  if (!firstRow) return { table, roles };
  // A one-cell title is padded, because rows with more cells than the header are left out.
  const cells =
    firstRow.cells.length === 1
      ? roles.map((_, index) => firstRow.cells[index] ?? '')
      : firstRow.cells;
  return { table: { ...table, headerRow: { ...firstRow, cells }, bodyRows: laterRows }, roles };
}
