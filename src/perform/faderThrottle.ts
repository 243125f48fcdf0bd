import type { Control } from '@/src/project/types';

import type { ControlPredicate } from './types';

const MIN_SEND_INTERVAL_MS = 10;

export interface FaderThrottle {
  /** Sends `value` now or in the next permitted slot of `fader`, unless a later one replaces it. */
  submitValue: (fader: Control, value: number) => void;
  /** Sends the pending values of the matching faders without waiting for their slots. */
  flushValues: (isMatch: ControlPredicate) => void;
}

interface PendingValue {
  fader: Control;
  value: number;
  timer: ReturnType<typeof setTimeout>;
}

/**
 * React Native's timers fire on display frames, so timestamps decide when a fader may send, and a
 * timer only delivers the trailing value. `onTrailingSend` runs after a timer has sent one.
 */
export function createFaderThrottle(
  sendValue: (fader: Control, value: number) => void,
  onTrailingSend: () => void,
): FaderThrottle {
  const nextSlotTimes = new Map<string, number>();
  const pendingValues = new Map<string, PendingValue>();

  function getWaitMs(fader: Control): number {
    return Math.ceil((nextSlotTimes.get(fader.id) ?? 0) - performance.now());
  }

  function sendNow(fader: Control, value: number): void {
    sendValue(fader, value);
    nextSlotTimes.set(fader.id, performance.now() + MIN_SEND_INTERVAL_MS);
  }

  function cancelPendingValue(fader: Control): void {
    const pendingValue = pendingValues.get(fader.id);
    if (!pendingValue) return;
    clearTimeout(pendingValue.timer);
    pendingValues.delete(fader.id);
  }

  function submitValue(fader: Control, value: number): void {
    cancelPendingValue(fader);
    const waitMs = getWaitMs(fader);
    if (waitMs <= 0) {
      sendNow(fader, value);
      return;
    }
    const timer = setTimeout(() => {
      // A timer can fire early, so the slot is checked again.
      submitValue(fader, value);
      onTrailingSend();
    }, waitMs);
    pendingValues.set(fader.id, { fader, value, timer });
  }

  return {
    submitValue,
    flushValues(isMatch) {
      for (const { fader, value } of pendingValues.values()) {
        if (!isMatch(fader)) continue;
        cancelPendingValue(fader);
        sendNow(fader, value);
      }
    },
  };
}
