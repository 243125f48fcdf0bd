import { useEffect } from 'react';

import { useProjectStore } from '@/src/runtime/projectContext';

/** Returns `endUndoStep`, and calls it on unmount, because a field that unmounts gets no blur. */
export function useEndUndoStep(): () => void {
  const endUndoStep = useProjectStore((state) => state.endUndoStep);
  useEffect(() => endUndoStep, [endUndoStep]);
  return endUndoStep;
}
