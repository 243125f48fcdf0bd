import type { WindowLayout } from '@/src/hooks/useWindowLayout';

export const SIDEBAR_WIDTH = 340;
const MIN_WIDE_PANE_WIDTH = 760;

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
