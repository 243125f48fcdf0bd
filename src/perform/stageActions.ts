import { sendPanicMessages } from './panic';
import type { PerformContext } from './performContext';
import type { StageActions } from './types';

export function createStageActions(context: PerformContext): StageActions {
  const { output, getContent, getStatus, publishStatus, stopSending } = context;

  function setEditing(isEditing: boolean): void {
    const status = getStatus();
    if (isEditing === status.isEditing || status.isLocked) return;
    stopSending();
    publishStatus({ isEditing });
  }

  return {
    sendPanic() {
      stopSending();
      const isSent = sendPanicMessages(output, getContent());
      publishStatus();
      return isSent;
    },

    setEditing,

    setLocked(isLocked) {
      if (isLocked) setEditing(false);
      publishStatus({ isLocked });
    },
  };
}
