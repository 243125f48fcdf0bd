import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceState, DeviceStateWriter } from '@/src/project/types';

import type { LiveControlState } from './types';

const DEFAULT_CONTROL_STATE: LiveControlState = {
  value: 0,
  latched: false,
  isPressed: false,
  isUndelivered: false,
};

/**
 * The state of every control of the project. It is mutable and notifies nobody, so an update takes
 * constant time and cannot delay the next send. `publishStatus` notifies the screen afterwards.
 */
export interface ControlStateTable {
  getState: (controlId: string) => LiveControlState;
  /** Also saves `value` and `latched` if they changed. */
  updateState: (controlId: string, changes: Partial<LiveControlState>) => void;
  /** Returns true for a latched toggle or a fader above 0. */
  isOn: (controlId: string) => boolean;
  /** Unlatches a toggle or sets a fader to 0. */
  turnOff: (controlId: string) => void;
}

export function createControlStateTable(
  deviceState: DeviceState,
  deviceStateWriter: DeviceStateWriter,
): ControlStateTable {
  const states = new Map<string, LiveControlState>();
  for (const [controlId, { value, latched }] of deviceState.controlStates) {
    states.set(controlId, { ...DEFAULT_CONTROL_STATE, value, latched });
  }

  function getState(controlId: string): LiveControlState {
    return states.get(controlId) ?? DEFAULT_CONTROL_STATE;
  }

  function updateState(controlId: string, changes: Partial<LiveControlState>): void {
    const previousState = getState(controlId);
    const state = { ...previousState, ...changes };
    if (shallow(state, previousState)) return;
    states.set(controlId, state);

    const { value, latched } = state;
    if (value === previousState.value && latched === previousState.latched) return;
    deviceStateWriter.saveControlState(controlId, { value, latched });
  }

  return {
    getState,
    updateState,
    isOn(controlId) {
      const { value, latched } = getState(controlId);
      return latched || value > 0;
    },
    turnOff: (controlId) => updateState(controlId, { value: 0, latched: false }),
  };
}
