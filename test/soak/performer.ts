import {
  encodeAddressValue,
  encodeControlChange,
  encodeNoteOn,
  encodeProgramChange,
} from '@/src/midi/messages';
import type { StepSource } from '@/src/perform/types';
import type { Control, ProjectContent } from '@/src/project/types';
import { getVisibleControls } from '@/src/project/visibleControls';

import { applyRandomEdit } from './randomEdit';
import type { SeededRandom } from './seededRandom';
import { CUE_CHANNEL } from './soakProject';
import type { SoakSystem } from './soakSystem';

const MAX_FINGER_COUNT = 5;

/** Plays random actions, and tells the checker which messages each one asks for. */
export interface Performer {
  playAction: () => void;
  liftFingers: () => void;
  /** Ends every touch without an event, as when the system takes the screen. */
  abandonTouches: () => void;
}

export function createPerformer(system: SoakSystem, random: SeededRandom): Performer {
  const { checker, getPerformState } = system;
  const touchedControls = new Map<string, Control>();

  function getContent(): ProjectContent {
    return system.projectStore.getState().content;
  }

  function isSelectMode(): boolean {
    return getContent().project.cueTriggerMode === 'select';
  }

  function pickStepSource(): StepSource {
    return random.getFraction() < 0.2 ? 'pedal' : 'touch';
  }

  function pressControl(): void {
    if (touchedControls.size >= MAX_FINGER_COUNT) return liftFinger();
    const state = getPerformState();
    const visibleControls = getVisibleControls(getContent(), state.currentCueId);
    const control = random.pickItem(visibleControls.filter(({ id }) => !touchedControls.has(id)));
    if (!control) return;
    const turnsOn = control.kind !== 'fader' && !state.getControlState(control.id).latched;
    if (turnsOn && !state.isEditing)
      checker.expectMessage(encodeAddressValue(control, control.velocity));
    touchedControls.set(control.id, control);
    state.pressControl(control.id);
  }

  function liftFinger(): void {
    const controlId = random.pickItem([...touchedControls.keys()]);
    if (controlId === undefined) return pressControl();
    touchedControls.delete(controlId);
    getPerformState().releaseControl(controlId);
  }

  function moveFader(): void {
    const fader = random.pickItem(
      [...touchedControls.values()].filter(({ kind }) => kind === 'fader'),
    );
    if (!fader) return pressControl();
    // The bottom of the travel is where a Note fader sends Note Off.
    getPerformState().moveFader(fader.id, random.getFraction() < 0.3 ? 0 : random.getFraction());
  }

  function expectCurrentCue(): void {
    const { currentCueId, isEditing } = getPerformState();
    const number = getContent().cues.find(({ id }) => id === currentCueId)?.programSend?.number;
    if (number === undefined || isEditing) return;
    checker.expectMessage(encodeProgramChange(CUE_CHANNEL, number));
    checker.expectMessage(encodeNoteOn(CUE_CHANNEL, number, 1));
    checker.allowDelayedMessage(encodeControlChange(CUE_CHANNEL, number, 1));
  }

  function tapCue(): void {
    const cue = random.pickItem(getContent().cues);
    if (!cue) return;
    getPerformState().selectCue(cue.id);
    if (isSelectMode()) expectCurrentCue();
  }

  // The debounce depends on timing, so the screen shows whether a step was accepted.
  function pressNext(): void {
    const { currentCueId, standbyCueId, selectNextCue } = getPerformState();
    selectNextCue(pickStepSource());
    const state = getPerformState();
    if (state.currentCueId !== currentCueId || state.standbyCueId !== standbyCueId)
      expectCurrentCue();
  }

  function pressPrevious(): void {
    const { currentCueId, selectPreviousCue } = getPerformState();
    selectPreviousCue(pickStepSource());
    if (isSelectMode() && getPerformState().currentCueId !== currentCueId) expectCurrentCue();
  }

  function pressSend(): void {
    if (!getPerformState().hasUndeliveredCueSends) return pressNext();
    getPerformState().sendCurrentCue();
    expectCurrentCue();
  }

  const weightedActions: [number, () => void][] = [
    [250, pressControl],
    [270, liftFinger],
    [360, moveFader],
    [40, pressNext],
    [15, pressPrevious],
    [20, tapCue],
    [5, pressSend],
    [2, () => getPerformState().sendPanic()],
    [3, () => getPerformState().releaseHeldControls()],
    [20, () => getPerformState().setEditing(random.getFraction() < 0.1)],
    [3, () => getPerformState().setLocked(!getPerformState().isLocked)],
    [10, () => applyRandomEdit(system.projectStore, getPerformState().currentCueId, random)],
    [2, system.reopenProject],
  ];
  const actions = weightedActions.flatMap(([weight, action]) =>
    Array.from({ length: weight }, () => action),
  );

  return {
    playAction: () => random.pickItem(actions)?.(),
    liftFingers() {
      while (touchedControls.size > 0) liftFinger();
    },
    abandonTouches: () => touchedControls.clear(),
  };
}
