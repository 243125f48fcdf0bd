import { useKeyEventListener } from 'expo-key-event';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { usePerformStore } from '@/src/runtime/projectContext';

const NEXT_KEYS = ['ArrowRight', 'ArrowDown', 'PageDown'];
const PREVIOUS_KEYS = ['ArrowLeft', 'ArrowUp', 'PageUp'];

/**
 * Turns the keys that page-turner pedals send into Previous and Next. Mount it again after text
 * input: the native listener takes the keyboard focus only when it starts.
 */
export function PedalListener(): ReactElement {
  const [restartCount, setRestartCount] = useState(0);

  // On Android an arrow key also moves the keyboard focus away, for example to a setlist row.
  function restoreFocus(): void {
    if (Platform.OS === 'android') setRestartCount((count) => count + 1);
  }

  return <KeyListener key={restartCount} onArrowKey={restoreFocus} />;
}

function KeyListener({ onArrowKey }: { onArrowKey: () => void }): null {
  const selectNextCue = usePerformStore((state) => state.selectNextCue);
  const selectPreviousCue = usePerformStore((state) => state.selectPreviousCue);

  useKeyEventListener(
    ({ key, repeat }) => {
      if (key.startsWith('Arrow')) onArrowKey();
      if (repeat) return;
      if (NEXT_KEYS.includes(key)) selectNextCue('pedal');
      if (PREVIOUS_KEYS.includes(key)) selectPreviousCue('pedal');
    },
    { captureModifiers: true, preventReload: true },
  );

  return null;
}
