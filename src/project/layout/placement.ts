import { EditRefusedError } from '../EditRefusedError';
import type { Control, GridRect, ProjectContent } from '../types';
import { describeControl } from './controlNames';
import { hasOverlap, isInsideGrid } from './gridGeometry';

/** The owner of a control, and its id if it already exists. */
export interface PlacementOwner {
  readonly cueId: string | null;
  readonly id?: string;
}

type Placement = GridRect & PlacementOwner;

/**
 * Lists the controls that a control of `owner` must not overlap. Controls that `useSharedLayout`
 * hides are included, so that turning it off cannot create an overlap.
 */
export function listObstacles(content: ProjectContent, owner: PlacementOwner): Control[] {
  return content.controls.filter(
    ({ id, cueId }) =>
      id !== owner.id && (owner.cueId === null || cueId === null || cueId === owner.cueId),
  );
}

export function describeObstacle(content: ProjectContent, obstacle: Control): string {
  const isHidden = content.cues.some((cue) => cue.id === obstacle.cueId && cue.useSharedLayout);
  return `${isHidden ? 'Hidden control ' : ''}${describeControl(content, obstacle)} is in the way.`;
}

/** Returns the reason to refuse `placement`, in the user's words, or null if it is allowed. */
export function findPlacementConflict(
  content: ProjectContent,
  placement: Placement,
): string | null {
  if (!isInsideGrid(placement, content.project)) return 'Controls must stay inside the grid.';
  const obstacle = listObstacles(content, placement).find((other) => hasOverlap(other, placement));
  return obstacle ? describeObstacle(content, obstacle) : null;
}

export function assertFreePlacement(content: ProjectContent, placement: Placement): void {
  const conflict = findPlacementConflict(content, placement);
  if (conflict !== null) throw new EditRefusedError(conflict);
}
