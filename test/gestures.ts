import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Control } from '@/src/project/types';

// Gesture Handler's TouchEventType. Its `fireGestureHandler` sends no touch events.
const TOUCHES_DOWN = 1;
const TOUCHES_UP = 3;

/** Puts a finger on a live button or toggle. */
export function touchControl(control: Control): { lift: () => void } {
  const { handlerTag } = getByGestureTestId(control.id);

  function emitTouchEvent(eventType: number) {
    const event = { handlerTag, eventType, state: State.BEGAN, changedTouches: [{ id: 0 }] };
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
  }

  emitTouchEvent(TOUCHES_DOWN);
  return { lift: () => emitTouchEvent(TOUCHES_UP) };
}
