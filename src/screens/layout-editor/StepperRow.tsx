import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/src/components/ListRow';
import { NumberStepper } from '@/src/components/NumberStepper';
import type { NumberRange } from '@/src/utils/numberRange';

import { useEndUndoStep } from './useEndUndoStep';

interface StepperRowProps {
  label: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
  /** Drawn before the stepper. */
  children?: ReactNode;
}

/** A row that edits a number of the project. It ends the undo step after each step, drag or entry. */
export function StepperRow({ children, ...stepperProps }: StepperRowProps): ReactElement {
  const endUndoStep = useEndUndoStep();
  return (
    <ListRow title={stepperProps.label}>
      {children}
      <NumberStepper {...stepperProps} onEditEnd={endUndoStep} />
    </ListRow>
  );
}
