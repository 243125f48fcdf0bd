import { clampToRange } from '@/src/utils/numberRange';

const ANCHOR_GAP = 4;

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Positions a menu under `anchor`, or above it if it does not fit, and always inside `bounds`. */
export function getMenuPosition(
  anchor: Rect,
  menu: { width: number; height: number },
  bounds: Rect,
): { left: number; top: number } {
  const maxLeft = bounds.x + bounds.width - menu.width;
  const maxTop = bounds.y + bounds.height - menu.height;
  const topBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const topAbove = anchor.y - ANCHOR_GAP - menu.height;
  return {
    left: clampToRange(anchor.x + anchor.width - menu.width, { min: bounds.x, max: maxLeft }),
    top: clampToRange(topBelow <= maxTop ? topBelow : topAbove, { min: bounds.y, max: maxTop }),
  };
}
