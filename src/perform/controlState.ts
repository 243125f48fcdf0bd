import type { LiveControlState, PerformState } from './types';

export const DEFAULT_CONTROL_STATE: LiveControlState = {
  value: 0,
  latched: false,
  isPressed: false,
  isUndelivered: false,
};

/** The result keeps its identity until the state of control `controlId` changes. */
export function selectControlState(
  state: Pick<PerformState, 'controlStates'>,
  controlId: string,
): LiveControlState {
  return state.controlStates.get(controlId) ?? DEFAULT_CONTROL_STATE;
}
