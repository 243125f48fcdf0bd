import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/src/components/Button';
import { describeHiddenChange } from '@/src/project/layout/describeHiddenChange';
import { useNoticeStore } from '@/src/runtime/appContext';
import { usePerformStore, useProjectSession, useProjectStore } from '@/src/runtime/projectContext';

/** Undo and Redo. The history covers the whole project, so a step off this grid gets a notice. */
export function HistoryButtons(): ReactElement {
  const { projectStore } = useProjectSession();
  const { content, undoStack, redoStack, undoEdit, redoEdit } = useProjectStore((state) => state);
  const cueId = usePerformStore((state) => state.currentCueId);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const dismissTransientWarning = useNoticeStore((state) => state.dismissTransientWarning);

  function runHistoryStep(applyStep: () => void, verb: string): void {
    // A focused number field keeps its typed text until it loses focus.
    Keyboard.dismiss();
    applyStep();
    const hiddenChange = describeHiddenChange(content, projectStore.getState().content, cueId);
    if (hiddenChange) showNotice(`${verb} a change to ${hiddenChange}.`, 'warning');
    else dismissTransientWarning();
  }

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={undoStack.length === 0}
        onPress={() => runHistoryStep(undoEdit, 'Undid')}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={redoStack.length === 0}
        onPress={() => runHistoryStep(redoEdit, 'Redid')}
      />
    </>
  );
}
