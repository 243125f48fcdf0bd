import { HEARTBEAT_TIMEOUT_MS } from '@/protocol/constants';
import { decodeMidiFrame, isHeartbeatFrame } from '@/protocol/frames';
import { parseClientMessage } from '@/protocol/messages';

import type { ActivityLog } from './activityLog';
import type { ClientSocket } from './clientSocket';
import { createHeldButtons } from './heldButtons';
import type { MidiOutput } from '../output/midiOutput';

interface ClientSessionOptions {
  socket: ClientSocket;
  midiOutput: MidiOutput;
  activityLog: ActivityLog;
  /** Called once, after the held buttons have been released. */
  onClose: () => void;
}

export interface ClientSession {
  releaseHeldButtons: () => void;
  /** Releases the held buttons synchronously and closes the socket. */
  close: (code: number) => void;
}

/** Forwards an authenticated client's MIDI frames to the output until its socket closes. */
export function startClientSession(options: ClientSessionOptions): ClientSession {
  const { socket, midiOutput, activityLog } = options;
  const heldButtons = createHeldButtons();
  const unsubscribeFromOutput = midiOutput.subscribe(sendOutputStatus);
  let lastFrameTimeMs = performance.now();
  let heartbeatTimer = setTimeout(checkHeartbeat, HEARTBEAT_TIMEOUT_MS);

  // The timer re-arms itself, which keeps timer calls off the path of each frame.
  function checkHeartbeat(): void {
    const remainingMs = lastFrameTimeMs + HEARTBEAT_TIMEOUT_MS - performance.now();
    if (remainingMs > 0) heartbeatTimer = setTimeout(checkHeartbeat, remainingMs);
    else socket.terminate();
  }

  function sendOutputStatus(): void {
    const { selectedName: outputName, status } = midiOutput.getState();
    socket.sendMessage({ type: 'outputStatus', outputName, isAvailable: status === 'open' });
  }

  function releaseHeldButtons(): void {
    for (const message of heldButtons.drainReleases()) {
      midiOutput.sendMessage(message);
      midiOutput.retainRelease(message);
      activityLog.recordMessage(message, 'released');
    }
  }

  // The latency-critical path: the output write comes before all bookkeeping.
  function handleBinaryFrame(frame: Buffer): void {
    const message = decodeMidiFrame(frame);
    if (message) {
      const isSent = midiOutput.sendMessage(message);
      const isButtonRelease = heldButtons.trackMessage(message);
      if (isButtonRelease) midiOutput.retainRelease(message);
      activityLog.recordMessage(message, isSent ? 'sent' : 'notSent');
    } else if (!isHeartbeatFrame(frame)) {
      activityLog.recordDroppedFrame();
    }
    // The reply carries the TCP ACK that the app's next frame waits for under Nagle's algorithm.
    socket.sendHeartbeat();
  }

  function handleTextFrame(frame: Buffer): void {
    // A heartbeat would count as the reply to a binary frame, but the next frame needs an ACK too.
    socket.sendPong();
    const message = parseClientMessage(frame.toString());
    if (message?.type === 'momentaryAddresses') {
      heldButtons.setMomentaryAddresses(message.addresses);
    } else {
      activityLog.recordDroppedFrame();
    }
  }

  socket.setListener({
    onFrame(frame, isBinary, timeMs) {
      // When a suspended process resumes, stale frames can be read before the timer fires.
      if (timeMs - lastFrameTimeMs > HEARTBEAT_TIMEOUT_MS) {
        socket.terminate();
        return;
      }
      if (isBinary) handleBinaryFrame(frame);
      else handleTextFrame(frame);
      lastFrameTimeMs = timeMs;
    },
    onClose() {
      clearTimeout(heartbeatTimer);
      unsubscribeFromOutput();
      releaseHeldButtons();
      options.onClose();
    },
  });
  sendOutputStatus();

  return { releaseHeldButtons, close: socket.close };
}
