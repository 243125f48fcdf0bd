import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/src/components/Icon';
import { CueRowLabel } from '@/src/screens/shared/CueRowLabel';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

import type { ActiveDrag, DragController } from './useCueDrag';

interface DraggedRowProps {
  drag: ActiveDrag;
  translation: DragController['translation'];
  rowHeight: number;
  viewportHeight: number;
}

/** The copy of a row that follows the finger above the list. */
export function DraggedRow({
  drag: { cue, dropIndex, startTop },
  translation,
  rowHeight,
  viewportHeight,
}: DraggedRowProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(startTop + translation.get(), 0, viewportHeight - rowHeight) }],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="dragged-row"
      style={[
        styles.row,
        { height: rowHeight, backgroundColor: colors.card, borderColor: colors.tint },
        positionStyle,
      ]}
    >
      <CueRowLabel cue={{ ...cue, position: dropIndex }} />
      <Icon name="drag-horizontal-variant" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 5,
    paddingRight: 11,
    borderWidth: 1,
    borderRadius: RADII.section,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
    pointerEvents: 'none',
  },
});
