import { findCue } from '@/src/project/findCue';
import { formatCount } from '@/src/utils/text';

import { CONTROL_DEFAULTS } from '../defaults';
import { EditRefusedError } from '../EditRefusedError';
import { MAX_CONTROL_COUNT } from '../limits';
import type { Control, ControlKind, Cue, GridRect, ProjectContent } from '../types';
import { getVisibleControls } from '../visibleControls';
import { KIND_NAMES } from './controlNames';
import { findCopyNumber, findNewCcNumber } from './controlNumbers';
import { findFreeRect, type FreeRectQuery } from './findFreeRect';
import { getCellRect, type GridCell, type RectSize } from './gridGeometry';
import { getCopyLabel, getNextColor, getNumberedLabel } from './newControlStyle';
import { assertFreePlacement } from './placement';

const DEFAULT_SIZES: Record<ControlKind, RectSize> = {
  fader: { w: 1, h: 4 },
  button: { w: 2, h: 2 },
  toggle: { w: 2, h: 1 },
  smallButton: { w: 1, h: 1 },
};

export interface NewControl {
  id: string;
  kind: ControlKind;
  /** The cue that is being edited, or null in a project without cues. */
  cueId: string | null;
  isShared: boolean;
  /** The cell that the control must cover. Null picks the first of the largest free spaces. */
  cell: GridCell | null;
}

/** With no cue, or on a cue that uses the shared layout, a new control is always shared. */
export function getNewControlCueId(cue: Cue | null, isShared: boolean): string | null {
  return cue && !cue.useSharedLayout && !isShared ? cue.id : null;
}

export function addControl(content: ProjectContent, newControl: NewControl): ProjectContent {
  const { project, cues, controls } = content;
  const { id, kind, cell } = newControl;
  const cue = findCue(cues, newControl.cueId);
  const cueId = getNewControlCueId(cue, newControl.isShared);
  if (cell) assertFreePlacement(content, { ...getCellRect(cell), cueId });
  const neighbors = getVisibleControls(content, newControl.cueId);

  return appendControl(content, {
    ...CONTROL_DEFAULTS,
    ...requireFreeRect(content, { owner: { cueId }, maxSize: DEFAULT_SIZES[kind], cell }),
    id,
    projectId: project.id,
    cueId,
    kind,
    label: getNumberedLabel(neighbors, KIND_NAMES[kind === 'smallButton' ? 'button' : kind], 1),
    color: getNextColor(neighbors),
    channel: project.defaultChannel,
    number: findNewCcNumber(controls, project.defaultChannel),
  });
}

/** Adds a copy of control `sourceId` in free space, with its own number and the id `copyId`. */
export function duplicateControl(
  content: ProjectContent,
  sourceId: string,
  copyId: string,
): ProjectContent {
  const source = content.controls.find(({ id }) => id === sourceId);
  if (!source) return content;
  const { cueId } = source;

  return appendControl(content, {
    ...source,
    ...requireFreeRect(content, { owner: { cueId }, maxSize: source, cell: null }),
    id: copyId,
    label: getCopyLabel(getVisibleControls(content, cueId), source.label),
    number: findCopyNumber(content.controls, source),
  });
}

export function assertControlCount(controlCount: number): void {
  if (controlCount <= MAX_CONTROL_COUNT) return;
  throw new EditRefusedError(
    `A show holds up to ${formatCount(MAX_CONTROL_COUNT, 'control')}. Delete some first.`,
  );
}

function appendControl(content: ProjectContent, control: Control): ProjectContent {
  assertControlCount(content.controls.length + 1);
  return { ...content, controls: [...content.controls, control] };
}

function requireFreeRect(content: ProjectContent, query: FreeRectQuery): GridRect {
  const rect = findFreeRect(content, query);
  if (rect) return rect;
  const cause = query.owner.cueId === null ? 'No cell is free on every cue' : 'The grid is full';
  throw new EditRefusedError(`${cause}. Make the grid bigger or delete a control.`);
}
