import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getFaderFraction, getFaderValue } from '@/src/perform/faderValue';
import { usePerformStore, useProjectSession } from '@/src/runtime/projectContext';
import { FaderFace } from '@/src/screens/shared/controls/FaderFace';
import { getTrackLength } from '@/src/screens/shared/controls/faderLayout';
import { getControlFrame } from '@/src/screens/shared/controls/gridMetrics';
import { clampToRange } from '@/src/utils/numberRange';

import { createFaderGesture } from './controlGestures';
import { getAccessibilityLabel, getTouchTargetStyle, type LiveControlProps } from './liveControl';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 16;

export const Fader = memo(function Fader({ control, metrics }: LiveControlProps): ReactElement {
  const { performStore } = useProjectSession();
  const { value, isPressed, isUndelivered } = usePerformStore((state) =>
    state.getControlState(control.id),
  );
  const storedFraction = getFaderFraction(control, value);
  const shownValue = getFaderValue(control, storedFraction);
  const frame = getControlFrame(control, metrics);
  const trackLength = getTrackLength(control.orientation, frame);

  // The finger drives the fill during a drag, and the store at all other times. Panic ends a drag
  // while the finger is still down.
  const fraction = useSharedValue(storedFraction);
  const isDragging = useSharedValue(false);
  useEffect(() => {
    isDragging.set(isPressed);
    if (!isPressed) fraction.set(storedFraction);
  }, [fraction, isDragging, storedFraction, isPressed]);

  const gesture = useMemo(
    () => createFaderGesture(performStore, control, { fraction, isDragging, trackLength }),
    [performStore, control, fraction, isDragging, trackLength],
  );

  function stepFader({ nativeEvent }: AccessibilityActionEvent): void {
    const { pressControl, moveFader, releaseControl } = performStore.getState();
    const stepCount = clampToRange(Math.abs(control.max - control.min), {
      min: 1,
      max: ACCESSIBILITY_STEP_COUNT,
    });
    const step = (nativeEvent.actionName === 'increment' ? 1 : -1) / stepCount;
    pressControl(control.id);
    moveFader(control.id, clampToRange(storedFraction + step, { min: 0, max: 1 }));
    releaseControl(control.id);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={getAccessibilityLabel(control, isUndelivered)}
        aria-valuemin={Math.min(control.min, control.max)}
        aria-valuemax={Math.max(control.min, control.max)}
        aria-valuenow={shownValue}
        aria-valuetext={String(shownValue)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepFader}
        style={getTouchTargetStyle(control, metrics)}
      >
        <FaderFace
          control={control}
          frame={frame}
          fraction={fraction}
          value={shownValue}
          isUndelivered={isUndelivered}
        />
      </View>
    </GestureDetector>
  );
});
