import type { MidiMessage } from '@/src/midi/messages';

const MAX_ENTRY_COUNT = 50;

/** `released` is a release that the bridge sent in place of the client. */
export type ActivityResult = 'sent' | 'notSent' | 'released';

export interface ActivityEntry {
  id: number;
  /** Milliseconds since the Unix epoch. */
  time: number;
  message: MidiMessage;
  result: ActivityResult;
}

export interface ActivityState {
  /** Newest first. */
  entries: ActivityEntry[];
  droppedFrameCount: number;
}

export interface ActivityLog {
  recordMessage: (message: MidiMessage, result: ActivityResult) => void;
  recordDroppedFrame: () => void;
  getState: () => ActivityState;
}

export function createActivityLog(onChange: () => void): ActivityLog {
  const entries: ActivityEntry[] = [];
  let messageCount = 0;
  let droppedFrameCount = 0;

  return {
    recordMessage(message, result) {
      messageCount += 1;
      entries.push({ id: messageCount, time: Date.now(), message, result });
      if (entries.length > MAX_ENTRY_COUNT) entries.shift();
      onChange();
    },
    recordDroppedFrame() {
      droppedFrameCount += 1;
      onChange();
    },
    getState: () => ({ entries: entries.toReversed(), droppedFrameCount }),
  };
}
