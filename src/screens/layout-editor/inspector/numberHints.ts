import { getCcMeaning, isChannelModeNumber } from '@/src/project/layout/ccMeanings';
import { describeControl } from '@/src/project/layout/controlNames';
import { findDuplicate } from '@/src/project/layout/controlNumbers';
import type { Control, ProjectContent } from '@/src/project/types';

interface NumberHint {
  text: string;
  isWarning: boolean;
}

/** Lists what the user should know about the number of `control`. */
export function listNumberHints(content: ProjectContent, control: Control): NumberHint[] {
  return [getCcHint(control), getDuplicateHint(content, control)].filter((hint) => hint !== null);
}

function getCcHint({ msgType, number }: Control): NumberHint | null {
  if (msgType !== 'cc') return null;
  if (isChannelModeNumber(number)) {
    return { text: `CC ${number} silences or resets many instruments.`, isWarning: true };
  }
  const meaning = getCcMeaning(number);
  return meaning
    ? { text: `CC ${number} is ${meaning} on most instruments.`, isWarning: false }
    : null;
}

function getDuplicateHint(content: ProjectContent, control: Control): NumberHint | null {
  const duplicate = findDuplicate(content.controls, control);
  return (
    duplicate && { text: `Also used by ${describeControl(content, duplicate)}.`, isWarning: true }
  );
}
