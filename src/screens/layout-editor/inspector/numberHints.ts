import { getCcHint, type NumberHint } from '@/src/project/layout/ccMeanings';
import { describeControl } from '@/src/project/layout/controlNames';
import { findDuplicate } from '@/src/project/layout/controlNumbers';
import type { Control, ProjectContent } from '@/src/project/types';

/** Lists what the user should know about the number of `control`. */
export function listNumberHints(content: ProjectContent, control: Control): NumberHint[] {
  const ccHint = control.msgType === 'cc' ? getCcHint(control.number) : null;
  return [ccHint, getDuplicateHint(content, control)].filter((hint) => hint !== null);
}

function getDuplicateHint(content: ProjectContent, control: Control): NumberHint | null {
  const duplicate = findDuplicate(content.controls, control);
  return (
    duplicate && { text: `Also used by ${describeControl(content, duplicate)}.`, isWarning: true }
  );
}
