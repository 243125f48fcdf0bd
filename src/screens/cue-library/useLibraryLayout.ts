import { useWindowDimensions } from 'react-native';

import { useWindowLayout, type WindowLayout } from '@/src/hooks/useWindowLayout';
import { MAX_CONTENT_FONT_SCALE, TEXT_VARIANTS } from '@/src/theme/typography';

const MAX_SIDEBAR_WIDTH = 500;
const MIN_WIDE_LIST_WIDTH = 460;
const MIN_WIDE_FORM_WIDTH = 600;
const ROW_TEXT_HEIGHT = TEXT_VARIANTS.row.lineHeight + TEXT_VARIANTS.subhead.lineHeight;
const ROW_PADDING = 19;

interface LibraryLayout extends WindowLayout {
  sidebarWidth: number;
  /** Dragging needs one height for all rows. It follows the system text size. */
  rowHeight: number;
  /** True when a row has room for what the cue sends. */
  isListWide: boolean;
  /** True when the form's header has room for "Save and add another". */
  isFormWide: boolean;
}

export function useLibraryLayout(): LibraryLayout {
  const { width, fontScale } = useWindowDimensions();
  const { isSplit, isShort } = useWindowLayout();
  const textScale = Math.min(fontScale, MAX_CONTENT_FONT_SCALE);
  const sidebarWidth = Math.min(MAX_SIDEBAR_WIDTH, Math.floor(width / 2));
  return {
    isSplit,
    isShort,
    sidebarWidth,
    rowHeight: Math.ceil(ROW_TEXT_HEIGHT * textScale) + ROW_PADDING,
    isListWide: (isSplit ? sidebarWidth : width) >= MIN_WIDE_LIST_WIDTH * textScale,
    isFormWide: (isSplit ? width - sidebarWidth : width) >= MIN_WIDE_FORM_WIDTH,
  };
}
