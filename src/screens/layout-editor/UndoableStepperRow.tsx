import type { ReactElement } from 'react';

import { StepperRow, type StepperRowProps } from '@/src/components/StepperRow';

import { useEndUndoStep } from './useEndUndoStep';

/** A row that edits a number of the project. It ends the undo step after each step, drag or entry. */
export function UndoableStepperRow(props: StepperRowProps): ReactElement {
  const endUndoStep = useEndUndoStep();
  return <StepperRow {...props} onEditEnd={endUndoStep} />;
}
