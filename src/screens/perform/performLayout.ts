import type { WindowLayout } from '@/src/hooks/useWindowLayout';

export const SIDEBAR_WIDTH = 340;
const MIN_WIDE_PANE_WIDTH = 760;
const MIN_FULL_NARROW_BAR_WIDTH = 384;
const MIN_FULL_SHORT_BAR_WIDTH = 840;

/**
 * `wide`: Previous and Next are in the header. `narrow`: they are under the grid. `short`: one
 * header row also holds the cue title.
 */
export type PerformLayout = 'wide' | 'narrow' | 'short';

export function getPerformLayout(
  windowWidth: number,
  { isSplit, isShort }: WindowLayout,
  isSidebarVisible: boolean,
): PerformLayout {
  if (isShort) return 'short';
  const paneWidth = windowWidth - (isSidebarVisible ? SIDEBAR_WIDTH : 0);
  return isSplit && paneWidth >= MIN_WIDE_PANE_WIDTH ? 'wide' : 'narrow';
}

/** Returns true on a small phone, where the top row moves one more button into its menu. */
export function isBarCompact(layout: PerformLayout, windowWidth: number): boolean {
  return windowWidth < (layout === 'short' ? MIN_FULL_SHORT_BAR_WIDTH : MIN_FULL_NARROW_BAR_WIDTH);
}
