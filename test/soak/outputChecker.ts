import { formatHexBytes } from '@/src/midi/descriptions';
import {
  decodeAddressValue,
  getAddressKey,
  getMessageChannel,
  type MidiAddress,
  type MidiMessage,
} from '@/src/midi/messages';

import { CUE_CHANNEL, LATCHING_CHANNEL, MOMENTARY_CHANNEL } from './soakProject';

export const VIOLATION_KINDS = [
  'stuck note or CC',
  'cue sent twice',
  'replayed press',
  'lost on a live link',
] as const;

export interface Violation {
  kind: (typeof VIOLATION_KINDS)[number];
  /** The offending message, such as "90 3C 7F". */
  hexBytes: string;
  /** The number of output messages that had been read when it was found. */
  outputCount: number;
}

/** Compares what the performer asked for with what the bridge wrote to its MIDI output. */
export interface OutputChecker {
  violations: readonly Violation[];
  /** Allows `message` to arrive once, over the current link. */
  expectMessage: (message: MidiMessage) => void;
  /** Allows `message` to arrive once, over any link, or to be cancelled. */
  allowDelayedMessage: (message: MidiMessage) => void;
  /** The link of the expected messages has ended, so any that arrives from now on is a replay. */
  expireMessages: () => void;
  /** Reports each note and momentary CC that is on, unless `mayBeOn` accepts it. */
  checkReleased: (mayBeOn: (address: MidiAddress) => boolean) => void;
  /** Reports each expected message that has not arrived. The link must be drained. */
  checkDelivered: () => void;
}

/** `outputMessages` is the bridge's output as it grows. Each call first reads the new entries. */
export function createOutputChecker(outputMessages: readonly string[]): OutputChecker {
  const violations: Violation[] = [];
  const activeAddresses = new Map<string, { address: MidiAddress; hexBytes: string }>();
  let expectedMessages: string[] = [];
  let delayedMessages: string[] = [];
  let outputCount = 0;

  function reportViolation(kind: Violation['kind'], hexBytes: string): void {
    violations.push({ kind, hexBytes, outputCount });
  }

  function readOutput(): void {
    for (const hexBytes of outputMessages.slice(outputCount)) {
      outputCount += 1;
      readMessage(hexBytes);
    }
  }

  function readMessage(hexBytes: string): void {
    const message = parseHexBytes(hexBytes);
    const addressValue = decodeAddressValue(message);
    if (addressValue?.value === 0) {
      activeAddresses.delete(getAddressKey(addressValue.address));
      return;
    }
    if (addressValue && needsRelease(addressValue.address)) {
      activeAddresses.set(getAddressKey(addressValue.address), {
        address: addressValue.address,
        hexBytes,
      });
    }
    const violationKind = getUnrequestedViolationKind(getMessageChannel(message));
    if (!violationKind) return;
    const wasRequested =
      removeItem(expectedMessages, hexBytes) || removeItem(delayedMessages, hexBytes);
    if (!wasRequested) reportViolation(violationKind, hexBytes);
  }

  return {
    violations,
    expectMessage(message) {
      readOutput();
      expectedMessages.push(formatHexBytes(message));
    },
    allowDelayedMessage(message) {
      readOutput();
      delayedMessages.push(formatHexBytes(message));
    },
    expireMessages() {
      readOutput();
      expectedMessages = [];
    },
    checkReleased(mayBeOn) {
      readOutput();
      for (const [key, { address, hexBytes }] of activeAddresses) {
        if (mayBeOn(address)) continue;
        reportViolation('stuck note or CC', hexBytes);
        activeAddresses.delete(key);
      }
    },
    checkDelivered() {
      readOutput();
      expectedMessages.forEach((hexBytes) => reportViolation('lost on a live link', hexBytes));
      expectedMessages = [];
      delayedMessages = [];
    },
  };
}

function parseHexBytes(hexBytes: string): MidiMessage {
  const [status = 0, number = 0, value] = hexBytes.split(' ').map((byte) => parseInt(byte, 16));
  return value === undefined ? [status, number] : [status, number, value];
}

function needsRelease({ msgType, channel }: MidiAddress): boolean {
  return msgType === 'note' || channel === MOMENTARY_CHANNEL;
}

/** Returns null for faders, whose messages depend on the throttle, and for markers. */
function getUnrequestedViolationKind(channel: number): Violation['kind'] | null {
  if (channel === CUE_CHANNEL) return 'cue sent twice';
  return channel === MOMENTARY_CHANNEL || channel === LATCHING_CHANNEL ? 'replayed press' : null;
}

/** Removes the first occurrence of `item`. Returns false if there is none. */
function removeItem(items: string[], item: string): boolean {
  const index = items.indexOf(item);
  if (index !== -1) items.splice(index, 1);
  return index !== -1;
}
