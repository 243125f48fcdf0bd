import { createStore } from 'zustand/vanilla';

import type { MidiSender } from '@/src/midi/MidiSender';
import type { ProjectStore } from '@/src/project/projectStore';
import type { DeviceState, DeviceStateWriter, ProjectContent } from '@/src/project/types';
import { getVisibleControls } from '@/src/project/visibleControls';
import type { AppLifecycle } from '@/src/services/Services';

import { createControlActions } from './controlActions';
import type { ControlOutput } from './controlOutput';
import { createControlStateTable } from './controlStateTable';
import { createControlSurface } from './controlSurface';
import { createCueActions } from './cueActions';
import { findCue } from './cueNavigation';
import { type CueSelection, getInitialSelection, getSelectionAfterEdit } from './cueSelection';
import { createCueSender } from './cueSender';
import type { PerformContext } from './performContext';
import { createStageActions } from './stageActions';
import { releaseRemappedNotes } from './sustainedNotes';
import type { PerformState, PerformStatus, PerformStore } from './types';

interface PerformSessionOptions {
  projectStore: ProjectStore;
  midiSender: MidiSender;
  deviceState: DeviceState;
  deviceStateWriter: DeviceStateWriter;
  appLifecycle: AppLifecycle;
}

export interface PerformSession {
  performStore: PerformStore;
  /** Releases the held controls and the latched Note toggles, and cancels the delayed sends. */
  dispose: () => void;
}

/** Starts the runtime state of the open project from `deviceState`. It sends no MIDI message. */
export function startPerformSession(options: PerformSessionOptions): PerformSession {
  const { projectStore, midiSender, deviceState, deviceStateWriter, appLifecycle } = options;
  const stateTable = createControlStateTable(deviceState, deviceStateWriter);
  const output: ControlOutput = { midiSender, stateTable, onAsyncChange: publishStatus };
  const surface = createControlSurface(output);
  const cueSender = createCueSender(midiSender, publishStatus);
  let isDisposed = false;

  const context: PerformContext = {
    output,
    surface,
    cueSender,
    getContent,
    getStatus: () => performStore.getState(),
    isDisposed: () => isDisposed,
    publishStatus,
    applySelection,
    stopSending,
  };
  const initialSelection = getInitialSelection(getContent(), deviceState.currentCueId);
  const performStore = createStore<PerformState>(() => ({
    ...initialSelection,
    hasUndeliveredCueSends: false,
    isEditing: false,
    isLocked: false,
    controlStates: new Map(),
    ...createControlActions(context),
    ...createCueActions(context),
    ...createStageActions(context),
  }));

  function getContent(): ProjectContent {
    return projectStore.getState().content;
  }

  function publishStatus(changes: Partial<PerformStatus> = {}): void {
    const { currentCueId } = { ...performStore.getState(), ...changes };
    const currentCue = findCue(getContent().cues, currentCueId);
    performStore.setState({
      ...changes,
      controlStates: surface.getVisibleStates(),
      hasUndeliveredCueSends: currentCue !== null && cueSender.hasUndeliveredSends(currentCue),
    });
  }

  function applySelection(selection: CueSelection): void {
    const { currentCueId } = selection;
    surface.showControls(getVisibleControls(getContent(), currentCueId));
    if (currentCueId !== performStore.getState().currentCueId) {
      deviceStateWriter.saveCurrentCue(currentCueId);
    }
    publishStatus(selection);
  }

  function stopSending(): void {
    cueSender.cancelPendingSends();
    surface.releaseHeldControls();
  }

  function handleInterruption(): void {
    stopSending();
    publishStatus();
  }

  function handleEdit(previousContent: ProjectContent, content: ProjectContent): void {
    const status = performStore.getState();
    const selection = getSelectionAfterEdit(status, previousContent, content);
    if (selection.currentCueId !== status.currentCueId) cueSender.cancelPendingSends();
    if (content.controls !== previousContent.controls) {
      // A press and a trailing fader value still have the mapping from before the edit.
      surface.releaseHeldControls();
      releaseRemappedNotes(output, previousContent.controls, content.controls);
    }
    applySelection(selection);
  }

  applySelection(initialSelection);
  const subscriptions = [
    projectStore.subscribe(({ content }, previous) => handleEdit(previous.content, content)),
    midiSender.onBeforeDisconnect(handleInterruption),
    appLifecycle.onActiveChange((isActive) => {
      if (!isActive) handleInterruption();
    }),
  ];

  return {
    performStore,
    dispose() {
      if (isDisposed) return;
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cueSender.cancelPendingSends();
      surface.releaseLeavingControls(() => true);
      publishStatus();
    },
  };
}
