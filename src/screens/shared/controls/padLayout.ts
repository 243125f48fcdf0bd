import type { Size } from '@/src/hooks/useMeasuredSize';
import type { ControlKind } from '@/src/project/types';
import { clampToRange } from '@/src/utils/numberRange';

import { fitLabel, type LabelFit } from './fitLabel';

export const INDICATOR_THICKNESS = 8;
const MIN_ROW_ASPECT_RATIO = 1.6;
/** The icon is left out if it would shrink the label below this size. */
const MIN_FONT_SIZE_WITH_ICON = 11;

interface PadContent {
  kind: ControlKind;
  label: string;
  hasIcon: boolean;
}

export interface PadLayout {
  /** True if the icon, the label and a toggle's indicator sit side by side. */
  isRow: boolean;
  padding: number;
  gap: number;
  /** 0 if there is no icon or no room for it. */
  iconSize: number;
  indicatorLength: number;
  labelFit: LabelFit;
}

/** Arranges the content of a button, a small button or a toggle within `size`. */
export function getPadLayout(content: PadContent, size: Size): PadLayout {
  const layout = arrangePadContent(content, size);
  const isLabelLegible =
    content.label === '' || layout.labelFit.fontSize >= MIN_FONT_SIZE_WITH_ICON;
  return isLabelLegible ? layout : arrangePadContent({ ...content, hasIcon: false }, size);
}

function arrangePadContent(
  { kind, label, hasIcon }: PadContent,
  { width, height }: Size,
): PadLayout {
  const shortSide = Math.min(width, height);
  const isRow = width / height >= MIN_ROW_ASPECT_RATIO;
  const isLarge = kind === 'button';
  const padding = clampToRange((width - 30) * 0.08, { min: 1, max: 14 });
  const gap = clampToRange(shortSide * (isRow ? 0.1 : 0.05), { min: 2, max: 12 });
  const preferredIconSize = isLarge
    ? clampToRange(shortSide * 0.4, { min: 22, max: 56 })
    : clampToRange(shortSide * 0.3, { min: 22, max: 32 });
  const iconSize = hasIcon ? Math.round(Math.min(preferredIconSize, shortSide - 4)) : 0;
  const maxFontSize = isRow
    ? clampToRange(shortSide * 0.3, { min: 13, max: 19 })
    : clampToRange(9 + shortSide * 0.065, { min: 12, max: isLarge ? 22 : 19 });

  const reservedLength =
    (hasIcon ? iconSize + gap : 0) + (kind === 'toggle' ? INDICATOR_THICKNESS + gap : 0);
  const innerSize = { width: width - 2 * (padding + 1), height: height - 6 };
  const labelBox = isRow
    ? { ...innerSize, width: innerSize.width - reservedLength }
    : { ...innerSize, height: innerSize.height - reservedLength };

  return {
    isRow,
    padding,
    gap,
    iconSize,
    indicatorLength: Math.min(shortSide * 0.64, 32),
    labelFit: fitLabel(label, labelBox, maxFontSize),
  };
}
