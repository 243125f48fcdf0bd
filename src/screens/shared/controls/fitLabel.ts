import type { Size } from '@/src/hooks/useMeasuredSize';

export const LABEL_LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE = 9;
const MIN_ROTATED_ASPECT_RATIO = 1.5;

export interface LabelFit {
  fontSize: number;
  lineCount: number;
  /** Set if the text runs upwards: the box that it occupies on screen. */
  rotatedBox?: Size;
}

/**
 * Finds the largest font size at which `label` fits `box` without breaking a word, rotating it
 * if a tall box is too narrow. The size is computed, not measured, so a cue's controls are final in
 * their first frame.
 */
export function fitLabel(label: string, box: Size, maxFontSize: number): LabelFit {
  const uprightFit = findLargestFit(label, box, maxFontSize);
  if (uprightFit) return uprightFit;
  if (box.height < box.width * MIN_ROTATED_ASPECT_RATIO) return getSmallestFit(box);

  const textBox = { width: box.height, height: box.width };
  const rotatedFit = findLargestFit(label, textBox, maxFontSize) ?? getSmallestFit(textBox);
  return { ...rotatedFit, rotatedBox: box };
}

function findLargestFit(label: string, box: Size, maxFontSize: number): LabelFit | null {
  const wordWidthsEm = label.split(/\s+/).map(estimateWidthEm);
  for (let fontSize = Math.round(maxFontSize); fontSize >= MIN_FONT_SIZE; fontSize -= 1) {
    const lineCount = getMaxLineCount(box, fontSize);
    if (countLines(wordWidthsEm, box.width / fontSize) <= lineCount) return { fontSize, lineCount };
  }
  return null;
}

function getSmallestFit(box: Size): LabelFit {
  return { fontSize: MIN_FONT_SIZE, lineCount: Math.max(1, getMaxLineCount(box, MIN_FONT_SIZE)) };
}

function getMaxLineCount(box: Size, fontSize: number): number {
  return Math.floor(box.height / (fontSize * LABEL_LINE_HEIGHT_RATIO));
}

/** Returns Infinity if a word is wider than a line. */
function countLines(wordWidthsEm: readonly number[], lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > lineWidthEm) return Infinity;
    if (usedWidthEm + wordWidthEm > lineWidthEm) {
      lineCount += 1;
      usedWidthEm = 0;
    }
    usedWidthEm += wordWidthEm + estimateWidthEm(' ');
  }
  return lineCount;
}

export function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((widthEm, character) => widthEm + getGlyphWidthEm(character), 0);
}

/** Approximates the advance widths of Inter SemiBold, erring on the wide side. */
function getGlyphWidthEm(character: string): number {
  if (/[ ijlI.,:;'!|]/.test(character)) return 0.28;
  if (/[frt1()/-]/.test(character)) return 0.42;
  if (/[mwMW@%]/.test(character)) return 0.96;
  if (/[A-Z]/.test(character)) return 0.72;
  // CJK characters and emoji.
  if (character >= '\u2e80') return 1.2;
  return 0.62;
}
