import type { PerformContext } from './performContext';
import { sendControlTest } from './sendControlTest';
import type { ControlActions } from './types';

export function createControlActions(context: PerformContext): ControlActions {
  const { output, surface, getContent, getStatus, publishStatus } = context;

  return {
    pressControl(controlId) {
      if (getStatus().isEditing || context.isDisposed()) return;
      surface.pressControl(controlId);
      publishStatus();
    },

    moveFader(controlId, fraction) {
      surface.moveFader(controlId, fraction);
      publishStatus();
    },

    releaseControl(controlId) {
      surface.releaseControl(controlId);
      publishStatus();
    },

    releaseHeldControls() {
      surface.releaseHeldControls();
      publishStatus();
    },

    testControl(controlId) {
      const control = getContent().controls.find(({ id }) => id === controlId);
      if (!control) return false;
      const isSent = sendControlTest(output, control);
      publishStatus();
      return isSent;
    },
  };
}
