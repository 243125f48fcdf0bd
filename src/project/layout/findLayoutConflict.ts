import type { Control, ProjectContent } from '../types';
import { describeControl } from './controlNames';
import { getCellIndex, isInsideGrid, listRectCells } from './gridGeometry';

/** Describes the first control that leaves the grid or overlaps another. Null if there is none. */
export function findLayoutConflict(content: ProjectContent): string | null {
  const { project, controls } = content;
  const outsideControl = controls.find((control) => !isInsideGrid(control, project));
  if (outsideControl) {
    const gridSize = `${project.gridCols} × ${project.gridRows}`;
    return `${describeControl(content, outsideControl)} is outside the ${gridSize} grid.`;
  }

  const overlap = findOverlap(content);
  if (!overlap) return null;
  return `${describeControl(content, overlap[0])} overlaps ${describeControl(content, overlap[1])}.`;
}

function findOverlap({ project, controls }: ProjectContent): [Control, Control] | null {
  const sharedOccupants = new Map<number, Control>();
  const occupantsByCueId = new Map<string | null, Map<number, Control>>([[null, sharedOccupants]]);
  const controlsSharedFirst = [
    ...controls.filter(({ cueId }) => cueId === null),
    ...controls.filter(({ cueId }) => cueId !== null),
  ];

  for (const control of controlsSharedFirst) {
    const occupants = occupantsByCueId.get(control.cueId) ?? new Map<number, Control>();
    occupantsByCueId.set(control.cueId, occupants);
    for (const cell of listRectCells(control)) {
      const cellIndex = getCellIndex(cell, project);
      const occupant = occupants.get(cellIndex) ?? sharedOccupants.get(cellIndex);
      if (occupant) return [control, occupant];
      occupants.set(cellIndex, control);
    }
  }
  return null;
}
