import type { ControlState, DeviceState, DeviceStateWriter } from '@/src/project/types';

interface MemoryDeviceState {
  /** Changes in place with each call of `deviceStateWriter`. */
  savedDeviceState: DeviceState;
  deviceStateWriter: DeviceStateWriter;
}

export function createMemoryDeviceState(): MemoryDeviceState {
  const savedDeviceState = {
    currentCueId: null as string | null,
    controlStates: new Map<string, ControlState>(),
  };
  return {
    savedDeviceState,
    deviceStateWriter: {
      saveCurrentCue(cueId) {
        savedDeviceState.currentCueId = cueId;
      },
      saveControlState(controlId, state) {
        savedDeviceState.controlStates.set(controlId, state);
      },
    },
  };
}
