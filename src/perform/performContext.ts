import type { MidiSender } from '@/src/midi/MidiSender';
import { findCue } from '@/src/project/findCue';
import type { DeviceState, DeviceStateWriter, ProjectContent } from '@/src/project/types';
import { getVisibleControls } from '@/src/project/visibleControls';

import type { ControlOutput } from './controlOutput';
import { createControlStateTable } from './controlStateTable';
import { type ControlSurface, createControlSurface } from './controlSurface';
import type { CueSelection } from './cueSelection';
import { createCueSender, type CueSender } from './cueSender';
import type { PerformStatus } from './types';

/** What the actions of one session share. Each action sends first and publishes last. */
export interface PerformContext {
  output: ControlOutput;
  surface: ControlSurface;
  cueSender: CueSender;
  getContent: () => ProjectContent;
  getStatus: () => PerformStatus;
  /** Returns true once the project is closed. A queued gesture or key event can still arrive. */
  isDisposed: () => boolean;
  /** Writes `changes` and the cue's delivery state to the store, which notifies its subscribers. */
  publishStatus: (changes?: Partial<PerformStatus>) => void;
  /** Shows the controls of the current cue of `selection`, then saves and publishes it. */
  applySelection: (selection: CueSelection) => void;
  /** Releases the held controls and leaves no timer that could send later. */
  stopSending: () => void;
}

interface PerformContextOptions extends Pick<
  PerformContext,
  'getContent' | 'getStatus' | 'isDisposed'
> {
  midiSender: MidiSender;
  deviceState: DeviceState;
  deviceStateWriter: DeviceStateWriter;
  setStatus: (changes: Partial<PerformStatus>) => void;
}

export function createPerformContext({
  midiSender,
  deviceState,
  deviceStateWriter,
  getContent,
  getStatus,
  setStatus,
  isDisposed,
}: PerformContextOptions): PerformContext {
  const stateTable = createControlStateTable(deviceState, deviceStateWriter);
  const output: ControlOutput = { midiSender, stateTable, onAsyncChange: publishStatus };
  const surface = createControlSurface(output);
  const cueSender = createCueSender(midiSender, publishStatus);

  function publishStatus(changes: Partial<PerformStatus> = {}): void {
    const { currentCueId } = { ...getStatus(), ...changes };
    const currentCue = findCue(getContent().cues, currentCueId);
    setStatus({
      ...changes,
      hasUndeliveredCueSends: currentCue !== null && cueSender.hasUndeliveredSends(currentCue),
    });
  }

  function applySelection(selection: CueSelection): void {
    const { currentCueId } = selection;
    surface.showControls(getVisibleControls(getContent(), currentCueId));
    if (currentCueId !== getStatus().currentCueId) deviceStateWriter.saveCurrentCue(currentCueId);
    publishStatus(selection);
  }

  function stopSending(): void {
    cueSender.cancelPendingSends();
    surface.releaseHeldControls();
  }

  return {
    output,
    surface,
    cueSender,
    getContent,
    getStatus,
    isDisposed,
    publishStatus,
    applySelection,
    stopSending,
  };
}
