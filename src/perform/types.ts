import type { StoreApi } from 'zustand/vanilla';

import type { Control, ControlState, DelayedSend } from '@/src/project/types';

export interface LiveControlState extends ControlState {
  readonly isPressed: boolean;
  /** True from a message that was not sent or not confirmed until the next successful send. */
  readonly isUndelivered: boolean;
}

export type ControlPredicate = (control: Control) => boolean;

/** What triggered Next or Previous. Pedal presses are debounced. */
export type StepSource = 'touch' | 'pedal';

export interface PerformStatus {
  /** Null only while the project has no cues. */
  currentCueId: string | null;
  /** In `go` mode, the cue that GO sends. Null in `select` mode and after the last cue. */
  standbyCueId: string | null;
  /** True while the current cue has messages that have not been delivered. */
  hasUndeliveredCueSends: boolean;
  isEditing: boolean;
  isLocked: boolean;
  /** The result keeps its identity until that control's state changes, so it suits a selector. */
  getControlState: (controlId: string) => LiveControlState;
}

export interface ControlActions {
  /** The first finger landed on a control of any kind. A fader sends nothing yet. */
  pressControl: (controlId: string) => void;
  /** Moves a pressed fader to `fraction` (0 to 1) of its travel. Ignored once it is released. */
  moveFader: (controlId: string, fraction: number) => void;
  /** The last finger lifted or the gesture was cancelled. Does nothing unless it is pressed. */
  releaseControl: (controlId: string) => void;
  /** Releases every pressed control, for example when another screen covers Perform. */
  releaseHeldControls: () => void;
  /** Sends a control's message, also in edit mode. Returns false if it was not sent. */
  testControl: (controlId: string) => boolean;
}

export interface CueActions {
  /** The performer tapped a cue. */
  selectCue: (cueId: string) => void;
  /** Next, or GO in `go` mode. */
  selectNextCue: (source: StepSource) => void;
  selectPreviousCue: (source: StepSource) => void;
  /** The Send button of the cue header. */
  sendCurrentCue: () => void;
  /** Sends the list from a cue form, also in edit mode. Returns false if it cannot be sent. */
  testCueSends: (sends: readonly DelayedSend[]) => boolean;
}

export interface StageActions {
  /** Returns false if the messages were not sent. */
  sendPanic: () => boolean;
  /** Does nothing while `isLocked` is true. */
  setEditing: (isEditing: boolean) => void;
  /** Locking leaves edit mode. */
  setLocked: (isLocked: boolean) => void;
}

export interface PerformState extends PerformStatus, ControlActions, CueActions, StageActions {}

export type PerformStore = StoreApi<PerformState>;
