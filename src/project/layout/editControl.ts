import { clampToRange } from '@/src/utils/numberRange';
import { truncateCodePoints } from '@/src/utils/text';

import {
  CHANNEL_RANGE,
  DATA_BYTE_RANGE,
  MAX_CONTROL_LABEL_LENGTH,
  VELOCITY_RANGE,
} from '../limits';
import type { Control, GridRect, ProjectContent } from '../types';
import { findFreeRect } from './findFreeRect';
import { assertFreePlacement } from './placement';

/** The fields of a control that cannot conflict with another control. */
export type ControlSettings = Omit<Control, 'id' | 'projectId' | 'cueId' | 'kind' | keyof GridRect>;

/** Replaces control `controlId` by `mapControl`'s result. An unknown id changes nothing. */
function replaceControl(
  content: ProjectContent,
  controlId: string,
  mapControl: (control: Control) => Control,
): ProjectContent {
  const control = content.controls.find(({ id }) => id === controlId);
  if (!control) return content;
  const nextControl = mapControl(control);
  const fieldNames = Object.keys(control) as (keyof Control)[];
  if (fieldNames.every((name) => nextControl[name] === control[name])) return content;
  const controls = content.controls.map((other) => (other === control ? nextControl : other));
  return { ...content, controls };
}

/** Moves or resizes a control. */
export function setControlRect(
  content: ProjectContent,
  controlId: string,
  rect: Partial<GridRect>,
): ProjectContent {
  return replaceControl(content, controlId, (control) => {
    const nextControl = { ...control, ...rect };
    assertFreePlacement(content, nextControl);
    return nextControl;
  });
}

/** Gives a control to cue `cueId`, or shares it with every cue if `cueId` is null. */
export function setControlOwner(
  content: ProjectContent,
  controlId: string,
  cueId: string | null,
): ProjectContent {
  return replaceControl(content, controlId, (control) => {
    const nextControl = { ...control, cueId };
    assertFreePlacement(content, nextControl);
    return nextControl;
  });
}

/** Applies `settings`, clamped to their limits. A new orientation also rotates the rectangle. */
export function setControlSettings(
  content: ProjectContent,
  controlId: string,
  settings: Partial<ControlSettings>,
): ProjectContent {
  return replaceControl(content, controlId, (control) => {
    const nextControl = clampSettings({ ...control, ...settings });
    if (nextControl.orientation === control.orientation) return nextControl;
    return { ...nextControl, ...findRotatedRect(content, nextControl) };
  });
}

export function deleteControl(content: ProjectContent, controlId: string): ProjectContent {
  const controls = content.controls.filter(({ id }) => id !== controlId);
  return controls.length === content.controls.length ? content : { ...content, controls };
}

function clampSettings(control: Control): Control {
  return {
    ...control,
    label: truncateCodePoints(control.label, MAX_CONTROL_LABEL_LENGTH),
    channel: clampToRange(control.channel, CHANNEL_RANGE),
    number: clampToRange(control.number, DATA_BYTE_RANGE),
    velocity: clampToRange(control.velocity, VELOCITY_RANGE),
    min: clampToRange(control.min, DATA_BYTE_RANGE),
    max: clampToRange(control.max, DATA_BYTE_RANGE),
  };
}

/**
 * Swaps `w` and `h` so that the long side follows `orientation`: at the control's first cell, or
 * else in the first free space. Null if the long side already follows it, or if there is no room.
 */
function findRotatedRect(content: ProjectContent, control: Control): GridRect | null {
  const { w, h, orientation } = control;
  const isAligned = orientation === 'vertical' ? h >= w : w >= h;
  if (isAligned) return null;
  const candidates = [control, null].map((cell) =>
    findFreeRect(content, { owner: control, maxSize: { w: h, h: w }, cell }),
  );
  return candidates.find((rect) => rect?.w === h && rect.h === w) ?? null;
}
