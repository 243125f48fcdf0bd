import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { usePerformStore } from '@/src/runtime/projectContext';

/** Shown while the current cue has messages that have not been delivered. */
export function SendCueButton(): ReactElement | null {
  const isVisible = usePerformStore((state) => state.hasUndeliveredCueSends);
  const sendCurrentCue = usePerformStore((state) => state.sendCurrentCue);
  if (!isVisible) return null;
  return (
    <Button
      label="Send"
      color="warning"
      size="small"
      accessibilityHint="Sends this cue’s messages"
      isMultiTouch
      onPress={sendCurrentCue}
    />
  );
}
