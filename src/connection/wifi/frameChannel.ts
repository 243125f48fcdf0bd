import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '@/protocol/constants';
import { encodeMidiFrame, HEARTBEAT_FRAME } from '@/protocol/frames';
import type { MidiMessage } from '@/src/midi/messages';

import { type BridgeSocket, SOCKET_OPEN_STATE } from './BridgeSocket';

const ROUND_TRIP_REPORT_INTERVAL_MS = 1000;

interface UnansweredFrame {
  sendTime: number;
  /** The monotonic clock stops while the device sleeps, so only this one shows a suspension. */
  sendWallTime: number;
  onNotConfirmed: (() => void) | undefined;
}

interface FrameChannelOptions {
  socket: BridgeSocket;
  onRoundTrip: (roundTripMs: number) => void;
  onTimeout: () => void;
}

/** The binary frames of an authenticated socket. The bridge answers each one, in order. */
export interface FrameChannel {
  sendMessage: (message: MidiMessage, onNotConfirmed?: () => void) => boolean;
  handleReply: () => void;
  hasUnconfirmedMessages: () => boolean;
  /** Calls `onNotConfirmed`, once, for each message that the bridge has not answered. */
  rejectUnconfirmedMessages: () => void;
  /** Times out at once if the heartbeat was suspended for so long that the bridge has given up. */
  verifyHeartbeat: () => void;
  stopHeartbeat: () => void;
}

export function startFrameChannel({
  socket,
  onRoundTrip,
  onTimeout,
}: FrameChannelOptions): FrameChannel {
  const unansweredFrames: UnansweredFrame[] = [];
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  let timeoutTimer = setTimeout(checkTimeout, HEARTBEAT_TIMEOUT_MS);
  let lastReplyTime = performance.now();
  let lastReportTime = -Infinity;
  // The send time of the last answered frame: a reply can wait in a buffer through a suspension.
  let lastConfirmedWallTime = Date.now();

  function sendFrame(frame: Uint8Array<ArrayBuffer>, onNotConfirmed?: () => void): boolean {
    if (socket.readyState !== SOCKET_OPEN_STATE) return false;
    socket.send(frame);
    unansweredFrames.push({
      sendTime: performance.now(),
      sendWallTime: Date.now(),
      onNotConfirmed,
    });
    return true;
  }

  function sendHeartbeat(): void {
    sendFrame(HEARTBEAT_FRAME);
  }

  // Restarting a timer on every reply would cost two native calls for each MIDI message.
  function checkTimeout(): void {
    // A congested link can keep answering while each frame arrives later than the one before.
    const waitStartTime = Math.min(lastReplyTime, unansweredFrames[0]?.sendTime ?? Infinity);
    const remainingMs = waitStartTime + HEARTBEAT_TIMEOUT_MS - performance.now();
    if (remainingMs <= 0) return onTimeout();
    timeoutTimer = setTimeout(checkTimeout, Math.ceil(remainingMs));
  }

  return {
    sendMessage: (message, onNotConfirmed) => sendFrame(encodeMidiFrame(message), onNotConfirmed),

    handleReply() {
      lastReplyTime = performance.now();
      const frame = unansweredFrames.shift();
      if (!frame) return;
      lastConfirmedWallTime = frame.sendWallTime;
      if (lastReplyTime - lastReportTime < ROUND_TRIP_REPORT_INTERVAL_MS) return;
      lastReportTime = lastReplyTime;
      onRoundTrip(Math.max(1, Math.round(lastReplyTime - frame.sendTime)));
    },

    hasUnconfirmedMessages: () => unansweredFrames.some((frame) => frame.onNotConfirmed),

    rejectUnconfirmedMessages() {
      for (const frame of [...unansweredFrames]) {
        const { onNotConfirmed } = frame;
        frame.onNotConfirmed = undefined;
        onNotConfirmed?.();
      }
    },

    verifyHeartbeat() {
      if (Date.now() - lastConfirmedWallTime >= HEARTBEAT_TIMEOUT_MS) onTimeout();
      else sendHeartbeat();
    },

    stopHeartbeat() {
      clearInterval(heartbeatTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
