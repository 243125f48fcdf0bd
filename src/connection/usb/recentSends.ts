/** A write can succeed for this long after an unplug, until the system reports it. */
const UNPLUG_LATENCY_MS = 500;

/** USB has no acknowledgement, so a message counts as confirmed once no unplug has followed it. */
interface RecentSends {
  recordSend: (onNotConfirmed: () => void) => void;
  /** Removes the messages that an unplug reported now may have lost, and returns their callbacks. */
  drainCallbacks: () => (() => void)[];
}

export function createRecentSends(): RecentSends {
  let sends: { sendTime: number; onNotConfirmed: () => void }[] = [];

  function removeConfirmedSends(): void {
    const confirmedTime = performance.now() - UNPLUG_LATENCY_MS;
    sends = sends.filter(({ sendTime }) => sendTime > confirmedTime);
  }

  return {
    recordSend(onNotConfirmed) {
      removeConfirmedSends();
      sends.push({ sendTime: performance.now(), onNotConfirmed });
    },
    drainCallbacks() {
      removeConfirmedSends();
      return sends.splice(0).map(({ onNotConfirmed }) => onNotConfirmed);
    },
  };
}
