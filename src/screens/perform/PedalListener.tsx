import { useKeyEventListener } from 'expo-key-event';

import { usePerformStore } from '@/src/runtime/projectContext';

const NEXT_KEYS = ['ArrowRight', 'ArrowDown', 'PageDown'];
const PREVIOUS_KEYS = ['ArrowLeft', 'ArrowUp', 'PageUp'];

/**
 * Turns the keys that page-turner pedals send into Previous and Next. Mount it again after text
 * input: the native listener takes the keyboard focus only when it starts.
 */
export function PedalListener(): null {
  const selectNextCue = usePerformStore((state) => state.selectNextCue);
  const selectPreviousCue = usePerformStore((state) => state.selectPreviousCue);

  useKeyEventListener(
    ({ key, repeat }) => {
      if (repeat) return;
      if (NEXT_KEYS.includes(key)) selectNextCue('pedal');
      if (PREVIOUS_KEYS.includes(key)) selectPreviousCue('pedal');
    },
    { captureModifiers: true, preventReload: true },
  );

  return null;
}
