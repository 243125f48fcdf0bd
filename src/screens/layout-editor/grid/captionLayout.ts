import type { Size } from '@/src/hooks/useMeasuredSize';
import type { MidiAddress } from '@/src/midi/messages';

import { formatAddress } from '../addressText';

const CHARACTER_WIDTH_EM = 0.6;
const MIN_REGULAR_SIZE: Size = { width: 84, height: 72 };
const MIN_TWO_LINE_HEIGHT = 48;
const REGULAR_METRICS = { fontSize: 13, lineHeight: 18, paddingTop: 8, paddingLeft: 12, gap: 3 };
const COMPACT_METRICS = { fontSize: 10, lineHeight: 12, paddingTop: 3, paddingLeft: 1, gap: 1 };

export interface CaptionLayout extends Readonly<typeof REGULAR_METRICS> {
  text: string;
  isCompact: boolean;
  /** True if the marks take a second line. */
  isStacked: boolean;
  height: number;
}

interface CaptionContent {
  address: MidiAddress;
  defaultChannel: number;
  markCount: number;
}

/** Picks the longest form of the address that fits at the top of a control of `size`. */
export function getCaptionLayout(
  { address, defaultChannel, markCount }: CaptionContent,
  size: Size,
): CaptionLayout {
  const isCompact = size.width < MIN_REGULAR_SIZE.width || size.height < MIN_REGULAR_SIZE.height;
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const characterWidth = metrics.fontSize * CHARACTER_WIDTH_EM;
  const lineLength = (size.width - metrics.paddingLeft - 2) / characterWidth;
  const marksLength = (markCount * (metrics.fontSize + metrics.gap)) / characterWidth;

  const shortText = formatAddress(address, address.channel);
  const isStacked =
    markCount > 0 &&
    shortText.length + marksLength > lineLength &&
    size.height >= MIN_TWO_LINE_HEIGHT;
  const maxLength = isStacked ? lineLength : lineLength - marksLength;
  const text =
    [formatAddress(address, defaultChannel), shortText].find(({ length }) => length <= maxLength) ??
    String(address.number);

  const height = metrics.paddingTop + metrics.lineHeight * (isStacked ? 2 : 1);
  return { ...metrics, text, isCompact, isStacked, height };
}
