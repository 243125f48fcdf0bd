const STOPPING_TAP_WINDOW_MS = 250;

/** Tells a tap that selects a cue from a tap that only stops a list that is still moving. */
export interface ScrollTracker {
  recordDragStart: () => void;
  recordAutomaticScroll: () => void;
  recordScroll: () => void;
  isStoppingTap: () => boolean;
}

export function createScrollTracker(): ScrollTracker {
  let isUserScroll = false;
  let lastUserScrollTime = -Infinity;
  return {
    recordDragStart() {
      isUserScroll = true;
    },
    recordAutomaticScroll() {
      isUserScroll = false;
    },
    recordScroll() {
      if (isUserScroll) lastUserScrollTime = performance.now();
    },
    isStoppingTap: () => performance.now() - lastUserScrollTime < STOPPING_TAP_WINDOW_MS,
  };
}
