import { formatCount } from '@/src/utils/text';

import type { Control, ProjectContent } from '../types';
import { describeControl } from './controlNames';
import { listDuplicates } from './controlNumbers';

/**
 * Names another control that has the address of `control`, and counts the rest. One on the same
 * grid comes first, because one on another cue is usually a deliberate copy. Null if there is none.
 */
export function describeDuplicates(content: ProjectContent, control: Control): string | null {
  const duplicates = listDuplicates(content.controls, control);
  const namedControl =
    duplicates.find(({ cueId }) => cueId === null || cueId === control.cueId) ?? duplicates[0];
  if (!namedControl) return null;
  const otherCount = duplicates.length - 1;
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return `Same number as ${describeControl(content, namedControl)}${suffix}.`;
}
