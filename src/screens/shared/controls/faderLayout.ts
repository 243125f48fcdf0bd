import type { Size } from '@/src/hooks/useMeasuredSize';
import type { Orientation } from '@/src/project/types';
import { clampToRange } from '@/src/utils/numberRange';

import { fitLabel, type LabelFit } from './fitLabel';

/** The width of three bold tabular digits. */
const VALUE_WIDTH_EM = 2;
/** A narrower horizontal fader stacks its value and label, as a vertical one does. */
const MIN_HEADER_ROW_WIDTH = 110;

export interface FaderLayout {
  /** True if the label and the value share one row above the track. */
  hasHeaderRow: boolean;
  padding: number;
  valueFontSize: number;
  valueHeight: number;
  labelHeight: number;
  labelFit: LabelFit;
  /** 0 if the track has no room for an icon. */
  iconSize: number;
}

/** Arranges a fader's value and label within `size`. The track takes the remaining space. */
export function getFaderLayout(
  label: string,
  orientation: Orientation,
  { width, height }: Size,
): FaderLayout {
  const padding = Math.min(width, height) >= 90 ? 5 : 2;
  const innerWidth = width - 2 * (padding + 1);
  const hasHeaderRow =
    (orientation === 'horizontal' && width >= MIN_HEADER_ROW_WIDTH) || width > 1.5 * height;
  const iconSize = getIconSize({ width, height });

  if (hasHeaderRow) {
    const rowHeight = clampToRange(height * 0.36, { min: Math.min(20, height / 2), max: 40 });
    const valueFontSize = Math.min(rowHeight * 0.72, width / 6.5, 24);
    const labelBox = {
      width: innerWidth - 2 * getHeaderRowPadding(width) - valueFontSize * VALUE_WIDTH_EM,
      height: rowHeight,
    };
    const labelFit = fitLabel(
      label,
      labelBox,
      clampToRange(rowHeight * 0.47, { min: 12, max: 17 }),
    );
    return {
      hasHeaderRow,
      iconSize,
      padding,
      valueFontSize,
      valueHeight: rowHeight,
      labelHeight: rowHeight,
      labelFit,
    };
  }

  const valueFontSize = clampToRange(Math.min(width * 0.36, height * 0.18), { min: 10, max: 24 });
  const maxLabelFontSize = clampToRange(8 + Math.min(width, height) * 0.095, { min: 11, max: 17 });
  const labelHeight = Math.min(maxLabelFontSize * 2.4, height * 0.4);
  return {
    hasHeaderRow,
    iconSize,
    padding,
    valueFontSize,
    valueHeight: Math.min(valueFontSize * 2, height * 0.24),
    labelHeight,
    labelFit: fitLabel(label, { width: innerWidth, height: labelHeight }, maxLabelFontSize),
  };
}

/** Returns the length of a fader's track along its direction of travel. */
export function getTrackLength(orientation: Orientation, size: Size): number {
  const { hasHeaderRow, padding, valueHeight, labelHeight } = getFaderLayout('', orientation, size);
  if (orientation === 'horizontal') return size.width - 2 * padding;
  return size.height - valueHeight - (hasHeaderRow ? padding : labelHeight);
}

function getIconSize({ width, height }: Size): number {
  if (width < 40 || height < 76) return 0;
  return Math.min(width, height) >= 90 ? 24 : 18;
}

export function getHeaderRowPadding(width: number): number {
  return width >= MIN_HEADER_ROW_WIDTH ? 7 : 1;
}
