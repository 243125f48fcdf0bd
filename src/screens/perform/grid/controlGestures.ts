// Each control has its own Pan with no minimum distance: it starts on contact, lasts for any
// duration, and runs independently of the fingers on other controls.
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getFaderFraction } from '@/src/perform/faderValue';
import type { PerformStore } from '@/src/perform/types';
import type { Control } from '@/src/project/types';
import { playSelectionHaptic } from '@/src/services/haptics';

/** A shorter track still takes this much finger travel, so every value can be reached. */
const MIN_FADER_TRAVEL = 128;

/** Presses when the first finger lands, and releases when the last one lifts or is cancelled. */
export function createPadGesture(performStore: PerformStore, controlId: string): PanGesture {
  const { pressControl, releaseControl } = performStore.getState();
  const pointerIds = new Set<number>();

  function releaseAllPointers(): void {
    pointerIds.clear();
    releaseControl(controlId);
  }

  return Gesture.Pan()
    .withTestId(controlId)
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => {
      const isFirstPointer = pointerIds.size === 0;
      changedTouches.forEach(({ id }) => pointerIds.add(id));
      if (!isFirstPointer) return;
      pressControl(controlId);
      playSelectionHaptic();
    })
    .onTouchesUp(({ changedTouches }) => {
      changedTouches.forEach(({ id }) => pointerIds.delete(id));
      if (pointerIds.size === 0) releaseControl(controlId);
    })
    .onTouchesCancelled(releaseAllPointers)
    .onFinalize(releaseAllPointers);
}

interface FaderTrack {
  fraction: SharedValue<number>;
  isDragging: SharedValue<boolean>;
  trackLength: number;
}

/** Drags relatively, so a touch never makes the level jump. The fill moves on the UI thread. */
export function createFaderGesture(
  performStore: PerformStore,
  control: Control,
  { fraction, isDragging, trackLength }: FaderTrack,
): PanGesture {
  const { pressControl, moveFader, releaseControl } = performStore.getState();
  const { id, orientation } = control;
  const travel = Math.max(trackLength, MIN_FADER_TRAVEL);

  // The store ignores a drag that starts as the fader's cue leaves, so the fill may have diverged.
  function endDrag(): void {
    releaseControl(id);
    fraction.set(getFaderFraction(control, performStore.getState().getControlState(id).value));
  }

  return Gesture.Pan()
    .withTestId(id)
    .minDistance(0)
    .averageTouches(true)
    .onBegin(() => {
      isDragging.set(true);
      scheduleOnRN(pressControl, id);
    })
    .onChange(({ changeX, changeY }) => {
      if (!isDragging.get()) return;
      const distance = orientation === 'vertical' ? -changeY : changeX;
      fraction.set(clamp(fraction.get() + distance / travel, 0, 1));
      scheduleOnRN(moveFader, id, fraction.get());
    })
    .onFinalize(() => scheduleOnRN(endDrag));
}
