import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { ListRow } from './ListRow';
import { NumberStepper } from './NumberStepper';

export interface StepperRowProps extends ComponentProps<typeof NumberStepper> {
  /** Grey text before the stepper. */
  hint?: string;
  /** Buttons before the stepper. */
  children?: ReactNode;
}

/** A list row whose title is its stepper's `label`. */
export function StepperRow({ hint, children, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <ListRow title={stepperProps.label} value={hint}>
      {children}
      <NumberStepper {...stepperProps} />
    </ListRow>
  );
}
