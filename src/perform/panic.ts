import { encodeControlChange } from '@/src/midi/messages';
import { listCueSends } from '@/src/project/cueSends';
import type { ProjectContent } from '@/src/project/types';

import type { ControlOutput } from './controlOutput';
import { releaseSustainedNotes } from './sustainedNotes';

const SUSTAIN_CC = 64;
const ALL_NOTES_OFF_CC = 123;

/**
 * Sends a Note Off for every note that the app has on, then Sustain Off and All Notes Off on each
 * channel that `content` uses. Returns false if they were not sent.
 */
export function sendPanicMessages(output: ControlOutput, content: ProjectContent): boolean {
  const { midiSender, stateTable } = output;
  releaseSustainedNotes(output, content.controls);
  midiSender.releaseAllNotes();
  const sendResults = listUsedChannels(content).flatMap((channel) => [
    midiSender.sendMessage(encodeControlChange(channel, SUSTAIN_CC, 0)),
    midiSender.sendMessage(encodeControlChange(channel, ALL_NOTES_OFF_CC, 0)),
  ]);
  if (!sendResults.every(Boolean)) return false;

  // Otherwise a sustain toggle would show as latched after its CC was reset.
  for (const { id, msgType, number } of content.controls) {
    if (msgType === 'cc' && number === SUSTAIN_CC) stateTable.turnOff(id);
  }
  return true;
}

/** Returns the channels in ascending order, or the default channel if `content` uses none. */
function listUsedChannels({ project, cues, controls }: ProjectContent): number[] {
  const channels = new Set<number>();
  for (const { channel } of controls) channels.add(channel);
  for (const { channel } of cues.flatMap(listCueSends)) channels.add(channel);
  if (channels.size === 0) return [project.defaultChannel];
  return [...channels].sort((first, second) => first - second);
}
