import type { ProjectContent } from '../types';
import { getVisibleControls } from '../visibleControls';
import { describeControl } from './controlNames';

/**
 * Names what differs between `before` and `after` if the grid of cue `cueId` does not show the
 * difference, as "the setlist" or "“Click” on cue 1 (Opener)". Otherwise returns null.
 */
export function describeHiddenChange(
  before: ProjectContent,
  after: ProjectContent,
  cueId: string | null,
): string | null {
  if (findChangedItem(getVisibleControls(before, cueId), getVisibleControls(after, cueId))) {
    return null;
  }
  if (findChangedItem(before.cues, after.cues)) return 'the setlist';
  const control = findChangedItem(before.controls, after.controls);
  return control ? describeControl(after, control) : null;
}

/** Finds an item that is in only one of the lists. An edit keeps the identity of unchanged items. */
function findChangedItem<Item>(before: readonly Item[], after: readonly Item[]): Item | undefined {
  const beforeSet = new Set(before);
  const afterSet = new Set(after);
  return after.find((item) => !beforeSet.has(item)) ?? before.find((item) => !afterSet.has(item));
}
