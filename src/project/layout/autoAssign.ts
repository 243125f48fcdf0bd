import type { MessageType } from '@/src/midi/messages';

import { EditRefusedError } from '../EditRefusedError';
import type { Control, ProjectContent } from '../types';
import { getVisibleControls } from '../visibleControls';
import { hasOlderDuplicate, listFreeNumbers } from './controlNumbers';

export const CHANNEL_FULL_MESSAGE = 'Channel full — choose another channel';

export interface NumberAssignment {
  /** The control before the assignment. */
  control: Control;
  channel: number;
  number: number;
}

/**
 * Lists, oldest first, the controls of cue `cueId` that the toolbar's Auto-assign acts on: those
 * in `provisionalIds`, whose number nobody chose, and those that duplicate an older control.
 */
export function listAutoAssignTargets(
  content: ProjectContent,
  cueId: string | null,
  provisionalIds: readonly string[],
): Control[] {
  return getVisibleControls(content, cueId).filter(
    (control) =>
      provisionalIds.includes(control.id) || hasOlderDuplicate(content.controls, control),
  );
}

/**
 * Gives each of `targets` in turn the lowest number on `channel` that no other control of its
 * `msgType` uses. Returns null if the channel is full or has too few free numbers.
 */
export function planAutoAssign(
  { controls }: ProjectContent,
  targets: readonly Control[],
  channel: number,
): NumberAssignment[] | null {
  // With no target there is no type to test, so the channel's CCs decide.
  const msgTypes = new Set<MessageType>(
    targets.length > 0 ? targets.map(({ msgType }) => msgType) : ['cc'],
  );
  const targetSet = new Set(targets);
  const otherControls = controls.filter((control) => !targetSet.has(control));
  const freeNumbersByType = new Map<MessageType, number[]>();
  for (const msgType of msgTypes) {
    if (listFreeNumbers(controls, { msgType, channel }).length === 0) return null;
    freeNumbersByType.set(msgType, listFreeNumbers(otherControls, { msgType, channel }));
  }

  const assignments: NumberAssignment[] = [];
  for (const control of targets) {
    const number = freeNumbersByType.get(control.msgType)?.shift();
    if (number === undefined) return null;
    assignments.push({ control, channel, number });
  }
  return assignments;
}

export function isAddressChanged({ control, channel, number }: NumberAssignment): boolean {
  return control.channel !== channel || control.number !== number;
}

/** Applies `planAutoAssign` to the controls `targetIds`, oldest first. */
export function autoAssignNumbers(
  content: ProjectContent,
  targetIds: readonly string[],
  channel: number,
): ProjectContent {
  const targetIdSet = new Set(targetIds);
  const targets = content.controls.filter(({ id }) => targetIdSet.has(id));
  const assignments = planAutoAssign(content, targets, channel);
  if (!assignments) throw new EditRefusedError(CHANNEL_FULL_MESSAGE);

  const replacements = new Map(
    assignments
      .filter(isAddressChanged)
      .map(({ control, number }) => [control, { ...control, channel, number }]),
  );
  if (replacements.size === 0) return content;
  const controls = content.controls.map((control) => replacements.get(control) ?? control);
  return { ...content, controls };
}
