const WINDOW_DURATION_MS = 1000;

interface RateLimiter {
  /** Counts one event at `timeMs`. Returns false if it exceeds the limit. */
  tryAcquire: (timeMs: number) => boolean;
}

/** A fixed-window limiter. */
export function createRateLimiter(maxEventsPerSecond: number): RateLimiter {
  let windowStartMs = -Infinity;
  let eventCount = 0;
  return {
    tryAcquire(timeMs) {
      if (timeMs - windowStartMs >= WINDOW_DURATION_MS) {
        windowStartMs = timeMs;
        eventCount = 0;
      }
      eventCount += 1;
      return eventCount <= maxEventsPerSecond;
    },
  };
}
