import type { Size } from '@/src/hooks/useMeasuredSize';
import type { GridRect, GridSize } from '@/src/project/types';
import { RADII } from '@/src/theme/tokens';

/** A grid whose shorter side is under this many points uses the phone's gap and radius. */
const MIN_REGULAR_GRID_SIDE = 440;

/** The measurements of a grid on screen, in points. */
export interface GridMetrics {
  /** The distance between the left edges of neighbouring columns. */
  columnPitch: number;
  rowPitch: number;
  gap: number;
  radius: number;
}

/** A control's rectangle on screen. It is also a valid style for an absolutely positioned view. */
export interface ControlFrame extends Size {
  left: number;
  top: number;
  borderRadius: number;
}

export function getGridMetrics(
  { width, height }: Size,
  { gridCols, gridRows }: GridSize,
): GridMetrics {
  const isCompact = Math.min(width, height) < MIN_REGULAR_GRID_SIDE;
  const gap = isCompact ? 4 : 8;
  return {
    columnPitch: (width + gap) / gridCols,
    rowPitch: (height + gap) / gridRows,
    gap,
    radius: isCompact ? RADII.compactControl : RADII.control,
  };
}

export function getControlFrame(rect: GridRect, metrics: GridMetrics): ControlFrame {
  const width = rect.w * metrics.columnPitch - metrics.gap;
  const height = rect.h * metrics.rowPitch - metrics.gap;
  return {
    left: rect.col * metrics.columnPitch,
    top: rect.row * metrics.rowPitch,
    width,
    height,
    borderRadius: Math.min(metrics.radius, width / 3.5, height / 3.5),
  };
}
