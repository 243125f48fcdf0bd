import { useRef, useState } from 'react';

import {
  autoAssignNumbers,
  isAddressChanged,
  listAutoAssignTargets,
  type NumberAssignment,
  planAutoAssign,
} from '@/src/project/layout/autoAssign';
import type { Control } from '@/src/project/types';
import { usePerformStore, useProjectSession } from '@/src/runtime/projectContext';
import { playImpactHaptic, playWarningHaptic } from '@/src/services/haptics';

export interface AutoAssignResult {
  channel: number;
  /** The controls before the assignment. */
  targets: readonly Control[];
  /** One for each of `targets`, or null if `channel` is full. */
  assignments: readonly NumberAssignment[] | null;
}

export interface AutoAssignModel {
  /** Not null while the result sheet is open. */
  result: AutoAssignResult | null;
  /** Replaces the open result, if any. The default channel is that of the first target. */
  assignNumbers: (chosenChannel?: number) => void;
  keepResult: () => void;
  undoResult: () => void;
}

/** The toolbar's Auto-assign. However many channels the user tries, it is one undo step. */
export function useAutoAssign(provisionalIds: readonly string[]): AutoAssignModel {
  const { projectStore } = useProjectSession();
  const cueId = usePerformStore((state) => state.currentCueId);
  const [result, setResult] = useState<AutoAssignResult | null>(null);
  // Not state: a dragged channel can change twice between renders.
  const hasUndoStepRef = useRef(false);

  function revertAssignment(): void {
    if (hasUndoStepRef.current) projectStore.getState().undoEdit();
    hasUndoStepRef.current = false;
  }

  return {
    result,

    assignNumbers(chosenChannel) {
      revertAssignment();
      const { content, applyEdit } = projectStore.getState();
      const targets = listAutoAssignTargets(content, cueId, provisionalIds);
      const channel = chosenChannel ?? targets[0]?.channel ?? content.project.defaultChannel;
      const assignments = planAutoAssign(content, targets, channel);
      setResult({ channel, targets, assignments });
      if (!assignments) playWarningHaptic();
      if (!assignments?.some(isAddressChanged)) return;

      const targetIds = targets.map(({ id }) => id);
      applyEdit((current) => autoAssignNumbers(current, targetIds, channel));
      hasUndoStepRef.current = true;
      playImpactHaptic();
    },

    keepResult() {
      hasUndoStepRef.current = false;
      setResult(null);
    },

    undoResult() {
      revertAssignment();
      setResult(null);
    },
  };
}
