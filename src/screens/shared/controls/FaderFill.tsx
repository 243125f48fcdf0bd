import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

const MAX_CAP_LENGTH = 20;

interface FaderFillProps {
  fraction: DerivedValue<number>;
  color: string;
  isVertical: boolean;
  trackLength: number;
}

/** The coloured part of a fader's track. It changes only transforms, so a drag needs no layout. */
export function FaderFill({
  fraction,
  color,
  isVertical,
  trackLength,
}: FaderFillProps): ReactElement {
  // The end of the fill holds the grip, and stays in view at 0.
  const capLength = Math.min(MAX_CAP_LENGTH, trackLength / 4);
  const capSize = isVertical ? { height: capLength } : { width: capLength };
  const gripThickness = Math.max(2, capLength / 4);
  const gripMargin = (capLength - gripThickness) / 2;
  const gripStyle = isVertical
    ? { height: gripThickness, marginTop: gripMargin }
    : { width: gripThickness, marginRight: gripMargin };

  const fillStyle = useAnimatedStyle(() => ({
    transform: [isVertical ? { scaleY: fraction.get() } : { scaleX: fraction.get() }],
  }));
  const capAreaStyle = useAnimatedStyle(() => {
    const emptyFraction = 1 - fraction.get();
    const percent = emptyFraction * 100;
    const capOffset = emptyFraction * capLength;
    return isVertical
      ? { transform: [{ translateY: `${percent}%` }, { translateY: -capOffset }] }
      : { transform: [{ translateX: `${-percent}%` }, { translateX: capOffset }] };
  });

  return (
    <>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
      <Animated.View style={[styles.capArea, !isVertical && styles.horizontal, capAreaStyle]}>
        <View
          style={[
            styles.cap,
            !isVertical && styles.horizontal,
            capSize,
            { backgroundColor: color },
          ]}
        >
          <View style={[styles.grip, gripStyle]} />
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left bottom' },
  capArea: { flex: 1 },
  cap: { alignItems: 'center' },
  horizontal: { flexDirection: 'row-reverse' },
  grip: { width: '50%', height: '50%', borderRadius: 3, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
});
