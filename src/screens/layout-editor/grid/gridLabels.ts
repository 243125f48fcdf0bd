import { getControlName, KIND_NAMES } from '@/src/project/layout/controlNames';
import type { GridCell } from '@/src/project/layout/gridGeometry';
import type { Control } from '@/src/project/types';

import { formatAddress } from '../addressText';

function formatCell({ col, row }: GridCell): string {
  return `column ${col + 1}, row ${row + 1}`;
}

export function getEmptyCellLabel(cell: GridCell, isFree: boolean): string {
  return `${isFree ? 'Add a control' : 'Used by a control not shown'} at ${formatCell(cell)}`;
}

/** Says everything that the editor draws about a control, for screen readers. */
export function getControlLabel(control: Control, isDuplicate: boolean): string {
  return [
    getControlName(control),
    KIND_NAMES[control.kind].toLowerCase(),
    formatAddress(control),
    ...(isDuplicate ? ['duplicate number'] : []),
    control.cueId === null ? 'all cues' : 'this cue',
    formatCell(control),
    `${control.w} by ${control.h}`,
  ].join(', ');
}
