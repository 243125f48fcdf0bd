const DEBOUNCE_INTERVAL_MS = 300;

export interface PressDebouncer {
  /** Records a press. Returns false if it is within 300 ms of the previous press. */
  acceptPress: () => boolean;
}

/** An ignored press restarts the interval, so a repeating key cannot step through the setlist. */
export function createPressDebouncer(): PressDebouncer {
  let previousPressTime = -Infinity;
  return {
    acceptPress() {
      const pressTime = performance.now();
      const isAccepted = pressTime - previousPressTime >= DEBOUNCE_INTERVAL_MS;
      previousPressTime = pressTime;
      return isAccepted;
    },
  };
}
