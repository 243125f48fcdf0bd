import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/src/theme/tokens';

interface ShiftedRowProps {
  rowHeight: number;
  /** In rows. */
  shift: number;
  isDragActive: boolean;
  /** True for the dragged row, whose copy follows the finger. */
  isHidden: boolean;
  children: ReactNode;
}

/**
 * Slides a row aside to open a gap for the dragged row. The shift is a plain style, so the drop
 * removes it in the same commit that reorders the rows.
 */
export function ShiftedRow({
  rowHeight,
  shift,
  isDragActive,
  isHidden,
  children,
}: ShiftedRowProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        height: rowHeight,
        opacity: isHidden ? 0 : 1,
        transform: [{ translateY: shift * rowHeight }],
        transitionProperty: isDragActive && !isMotionReduced ? 'transform' : 'none',
        transitionDuration: TRANSITION_MS,
      }}
    >
      {children}
    </Animated.View>
  );
}
