import type { Size } from '@/src/hooks/useMeasuredSize';
import type { MidiAddress } from '@/src/midi/messages';

import { formatAddress } from '../addressText';

const CHARACTER_WIDTH_EM = 0.6;
const MIN_REGULAR_SIDE = 92;
// The heights from which a control can spare an extra caption line.
const MIN_HEIGHT_FOR_MARK_LINE = 48;
const MIN_HEIGHT_FOR_CHANNEL_LINE = 120;
const REGULAR_METRICS = { fontSize: 13, lineHeight: 18, paddingTop: 8, paddingLeft: 12, gap: 3 };
const COMPACT_METRICS = { fontSize: 10, lineHeight: 12, paddingTop: 3, paddingLeft: 7, gap: 1 };

export interface CaptionLayout extends Readonly<typeof REGULAR_METRICS> {
  text: string;
  /** A line for a channel other than the default that does not fit in `text`. */
  channelText: string | null;
  isCentered: boolean;
  /** True if the marks go below `text`, not before it. */
  hasMarkLine: boolean;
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
  const isNarrow = size.width < MIN_REGULAR_SIDE;
  const isCompact = isNarrow || size.height < MIN_REGULAR_SIDE;
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const characterWidth = metrics.fontSize * CHARACTER_WIDTH_EM;
  const lineLength = (size.width - (isNarrow ? 0 : metrics.paddingLeft) - 2) / characterWidth;
  const marksLength = (markCount * (metrics.fontSize + metrics.gap)) / characterWidth;

  const numberText = formatAddress(address, address.channel);
  const fullText = formatAddress(address, defaultChannel);
  const channelText = `Ch ${address.channel}`;
  const hasChannelLine =
    address.channel !== defaultChannel &&
    channelText.length <= lineLength &&
    fullText.length + marksLength > lineLength &&
    size.height >= MIN_HEIGHT_FOR_CHANNEL_LINE;
  const hasMarkLine =
    markCount > 0 &&
    numberText.length + marksLength > lineLength &&
    size.height >= MIN_HEIGHT_FOR_MARK_LINE;

  const maxLength = hasMarkLine ? lineLength : lineLength - marksLength;
  const text =
    [fullText, numberText].find(({ length }) => length <= maxLength) ?? String(address.number);
  const lineCount = 1 + Number(hasChannelLine) + Number(hasMarkLine);
  return {
    ...metrics,
    text,
    channelText: hasChannelLine ? channelText : null,
    isCentered: isNarrow,
    hasMarkLine,
    height: metrics.paddingTop + metrics.lineHeight * lineCount,
  };
}
