import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlFrame } from '@/src/screens/shared/controls/gridMetrics';
import { useTheme } from '@/src/theme/useTheme';
import { clampToRange } from '@/src/utils/numberRange';

import { CORNERS } from './gridDrag';

const HANDLE_SIZE_RATIO = 0.2;
const HANDLE_SIZE_RANGE = { min: 12, max: 26 };

interface SelectionOutlineProps {
  frame: ControlFrame;
  color: 'tint' | 'danger';
}

/** The outline and the four corner handles of the selected control. */
export function SelectionOutline({ frame, color }: SelectionOutlineProps): ReactElement {
  const { colors } = useTheme();
  const { left, top, width, height } = frame;
  const handleSize = clampToRange(Math.min(width, height) * HANDLE_SIZE_RATIO, HANDLE_SIZE_RANGE);
  const handleStyle = {
    width: handleSize,
    height: handleSize,
    borderRadius: handleSize / 2,
    borderWidth: handleSize / 8,
    borderColor: colors[color],
    backgroundColor: colors.onTintFill,
  };

  return (
    <View style={[styles.layer, { left, top, width, height }]}>
      <View style={[styles.outline, { borderColor: colors[color] }]} />
      {CORNERS.map(({ isRight, isBottom }, cornerIndex) => (
        <View
          key={cornerIndex}
          style={[
            styles.layer,
            handleStyle,
            {
              left: (isRight ? width : 0) - handleSize / 2,
              top: (isBottom ? height : 0) - handleSize / 2,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  outline: { flex: 1, margin: -1, borderWidth: 2 },
});
