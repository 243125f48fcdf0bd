import { getCcHint, type NumberHint } from '@/src/project/layout/ccMeanings';
import { describeDuplicates } from '@/src/project/layout/describeDuplicates';
import type { Control, ProjectContent } from '@/src/project/types';

/** Lists what the user should know about the number of `control`. */
export function listNumberHints(content: ProjectContent, control: Control): NumberHint[] {
  const duplicateText = describeDuplicates(content, control);
  return [
    control.msgType === 'cc' ? getCcHint(control.number) : null,
    duplicateText ? { text: duplicateText, isWarning: true } : null,
  ].filter((hint) => hint !== null);
}
