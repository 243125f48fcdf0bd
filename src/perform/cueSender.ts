import { shallow } from 'zustand/vanilla/shallow';

import { encodeControlChange, encodeProgramChange, type MidiMessage } from '@/src/midi/messages';
import type { MidiSender, SendOptions } from '@/src/midi/MidiSender';
import { listCueSends } from '@/src/project/cueSends';
import type { Cue, CueSend, DelayedSend } from '@/src/project/types';

const BANK_MSB_CC = 0;
const BANK_LSB_CC = 32;
/** A timer that is later than this was paused with the app, and its send would be a stray cue. */
const MAX_TIMER_LATENESS_MS = 2000;

/** Sends one list of cue sends at a time. Starting a list cancels the rest of the previous one. */
export interface CueSender {
  sendCue: (cue: Cue) => void;
  /** Returns false if there is no working link. */
  sendTestList: (sends: readonly DelayedSend[]) => boolean;
  /** The Note Off of a note that is already on belongs to `MidiSender`, so it is still sent. */
  cancelPendingSends: () => void;
  /** Sends that are only waiting for their delay do not count as undelivered. */
  hasUndeliveredSends: (cue: Cue) => boolean;
}

interface Sequence {
  cueId: string | null;
  sends: readonly DelayedSend[];
  /** True once a send was dropped, cancelled or not confirmed. */
  hasFailed: boolean;
  timer: ReturnType<typeof setTimeout> | null;
}

/** `onAsyncChange` runs when a timer or a link failure may have changed `hasUndeliveredSends`. */
export function createCueSender(midiSender: MidiSender, onAsyncChange: () => void): CueSender {
  let latestSequence: Sequence | null = null;

  function sendNow(sequence: Sequence, send: CueSend): void {
    const isSent = transmitCueSend(midiSender, send, {
      onNotConfirmed() {
        sequence.hasFailed = true;
        onAsyncChange();
      },
    });
    if (!isSent) sequence.hasFailed = true;
  }

  function continueSequence(sequence: Sequence, sendIndex: number): void {
    const send = sequence.sends[sendIndex];
    if (!send) return;
    if (send.delayMs === 0) {
      sendNow(sequence, send);
      continueSequence(sequence, sendIndex + 1);
      return;
    }
    const deadline = performance.now() + send.delayMs + MAX_TIMER_LATENESS_MS;
    sequence.timer = setTimeout(() => {
      sequence.timer = null;
      // After a reconnect, the rest of a cue whose start was lost would act on the wrong patch.
      const hasLostStart = sequence.hasFailed && midiSender.canSend();
      if (hasLostStart || performance.now() > deadline) {
        sequence.hasFailed = true;
      } else {
        sendNow(sequence, send);
        continueSequence(sequence, sendIndex + 1);
      }
      onAsyncChange();
    }, send.delayMs);
  }

  function cancelPendingSends(): void {
    if (!latestSequence || latestSequence.timer === null) return;
    clearTimeout(latestSequence.timer);
    latestSequence.timer = null;
    latestSequence.hasFailed = true;
  }

  function startSequence(cueId: string | null, sends: readonly DelayedSend[]): void {
    cancelPendingSends();
    latestSequence = { cueId, sends, hasFailed: false, timer: null };
    continueSequence(latestSequence, 0);
  }

  return {
    sendCue: (cue) => startSequence(cue.id, listCueSends(cue)),
    sendTestList(sends) {
      startSequence(null, sends);
      return midiSender.canSend();
    },
    cancelPendingSends,
    hasUndeliveredSends(cue) {
      const sends = listCueSends(cue);
      if (sends.length === 0) return false;
      if (latestSequence?.cueId !== cue.id) return true;
      return latestSequence.hasFailed || !areSendsEqual(sends, latestSequence.sends);
    },
  };
}

function transmitCueSend(midiSender: MidiSender, send: CueSend, options: SendOptions): boolean {
  const { type, channel, number, value } = send;
  if (type === 'note') {
    return midiSender.sendTimedNote({ channel, number, velocity: value }, options);
  }
  const messages =
    type === 'cc' ? [encodeControlChange(channel, number, value)] : listProgramMessages(send);
  const sendResults = messages.map((message) => midiSender.sendMessage(message, options));
  return sendResults.every(Boolean);
}

function listProgramMessages({ channel, number, bankMsb, bankLsb }: CueSend): MidiMessage[] {
  const messages: MidiMessage[] = [];
  if (bankMsb !== null) messages.push(encodeControlChange(channel, BANK_MSB_CC, bankMsb));
  if (bankLsb !== null) messages.push(encodeControlChange(channel, BANK_LSB_CC, bankLsb));
  return [...messages, encodeProgramChange(channel, number)];
}

function areSendsEqual(first: readonly DelayedSend[], second: readonly DelayedSend[]): boolean {
  return (
    first.length === second.length && first.every((send, index) => shallow(send, second[index]))
  );
}
