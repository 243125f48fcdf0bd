import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/src/theme/tokens';

import { getRowShift } from './dragGeometry';
import type { ActiveDrag } from './useCueDrag';

interface ShiftedRowProps {
  index: number;
  rowHeight: number;
  drag: ActiveDrag | null;
  children: ReactNode;
}

/**
 * Slides a row aside to open a gap for the dragged row. The shift is a plain style, so the drop
 * removes it in the same commit that reorders the rows.
 */
export function ShiftedRow({ index, rowHeight, drag, children }: ShiftedRowProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const shift = drag ? getRowShift(index, drag.cue.position, drag.dropIndex) : 0;
  return (
    <Animated.View
      style={{
        height: rowHeight,
        opacity: index === drag?.cue.position ? 0 : 1,
        transform: [{ translateY: shift * rowHeight }],
        transitionProperty: drag && !isMotionReduced ? 'transform' : 'none',
        transitionDuration: TRANSITION_MS,
      }}
    >
      {children}
    </Animated.View>
  );
}
