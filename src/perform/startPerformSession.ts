import { createStore } from 'zustand/vanilla';

import type { MidiSender } from '@/src/midi/MidiSender';
import type { ProjectStore } from '@/src/project/projectStore';
import type { DeviceState, DeviceStateWriter, ProjectContent } from '@/src/project/types';
import type { AppLifecycle } from '@/src/services/Services';

import { createControlActions } from './controlActions';
import { createCueActions } from './cueActions';
import { getInitialSelection, getSelectionAfterEdit } from './cueSelection';
import { createPerformContext, type PerformContext } from './performContext';
import { createStageActions } from './stageActions';
import { listSustainedNotes, releaseRemappedNotes } from './sustainedNotes';
import type { PerformState, PerformStore } from './types';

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
  let isDisposed = false;
  const context: PerformContext = createPerformContext({
    midiSender,
    deviceState,
    deviceStateWriter,
    getContent: () => projectStore.getState().content,
    getStatus: () => performStore.getState(),
    setStatus: (changes) => performStore.setState(changes),
    isDisposed: () => isDisposed,
  });
  const initialSelection = getInitialSelection(context.getContent(), deviceState.currentCueId);
  const performStore = createStore<PerformState>(() => ({
    ...initialSelection,
    hasUndeliveredCueSends: false,
    isEditing: false,
    isLocked: false,
    getControlState: context.output.stateTable.getState,
    ...createControlActions(context),
    ...createCueActions(context),
    ...createStageActions(context),
  }));
  context.applySelection(initialSelection);
  midiSender.restoreActiveNotes(listSustainedNotes(context.output, context.getContent().controls));

  const subscriptions = [
    projectStore.subscribe((state, previousState) =>
      handleEdit(context, previousState.content, state.content),
    ),
    midiSender.onBeforeDisconnect(() => handleInterruption(context)),
    appLifecycle.onActiveChange((isActive) => {
      if (!isActive) handleInterruption(context);
    }),
  ];

  return {
    performStore,
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      context.cueSender.cancelPendingSends();
      context.surface.releaseLeavingControls(() => true);
      context.publishStatus();
    },
  };
}

function handleInterruption({ stopSending, publishStatus }: PerformContext): void {
  stopSending();
  publishStatus();
}

function handleEdit(
  { output, surface, cueSender, getStatus, applySelection }: PerformContext,
  previousContent: ProjectContent,
  content: ProjectContent,
): void {
  const status = getStatus();
  const selection = getSelectionAfterEdit(status, previousContent, content);
  if (selection.currentCueId !== status.currentCueId) cueSender.cancelPendingSends();
  if (content.controls !== previousContent.controls) {
    // A press and a trailing fader value still have the mapping from before the edit.
    surface.releaseHeldControls();
    releaseRemappedNotes(output, previousContent.controls, content.controls);
  }
  applySelection(selection);
}
