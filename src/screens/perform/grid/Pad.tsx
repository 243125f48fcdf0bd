import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getActivationProps } from '@/src/components/activationProps';
import { usePerformStore, useProjectSession } from '@/src/runtime/projectContext';
import { getControlFrame } from '@/src/screens/shared/controls/gridMetrics';
import { PadFace } from '@/src/screens/shared/controls/PadFace';

import { createPadGesture } from './controlGestures';
import { getAccessibilityLabel, getTouchTargetStyle, type LiveControlProps } from './liveControl';

/** A live button, small button or toggle. */
export const Pad = memo(function Pad({ control, metrics }: LiveControlProps): ReactElement {
  const { performStore } = useProjectSession();
  const { latched, isPressed, isUndelivered } = usePerformStore((state) =>
    state.getControlState(control.id),
  );
  const gesture = useMemo(
    () => createPadGesture(performStore, control.id),
    [performStore, control.id],
  );
  const isToggle = control.kind === 'toggle';

  function tapControl(): void {
    performStore.getState().pressControl(control.id);
    performStore.getState().releaseControl(control.id);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role={isToggle ? 'switch' : 'button'}
        aria-label={getAccessibilityLabel(control, isUndelivered)}
        aria-checked={isToggle ? latched : undefined}
        {...getActivationProps(tapControl)}
        style={getTouchTargetStyle(control, metrics)}
      >
        <PadFace
          control={control}
          frame={getControlFrame(control, metrics)}
          isActive={isToggle ? latched : isPressed}
          isUndelivered={isUndelivered}
        />
      </View>
    </GestureDetector>
  );
});
