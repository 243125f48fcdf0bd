import type { ViewStyle } from 'react-native';

import type { Control, ControlKind } from '@/src/project/types';
import type { GridMetrics } from '@/src/screens/shared/controls/gridMetrics';

export interface LiveControlProps {
  control: Control;
  metrics: GridMetrics;
}

const UNLABELLED_NAMES: Record<ControlKind, string> = {
  fader: 'Fader',
  button: 'Button',
  smallButton: 'Small button',
  toggle: 'Toggle',
};

/** The grey of an undelivered control is also spoken. */
export function getAccessibilityLabel(control: Control, isUndelivered: boolean): string {
  const name = control.label || UNLABELLED_NAMES[control.kind];
  return isUndelivered ? `${name}, not sent` : name;
}

/** Extends the touch target over half the gap on each side, so no touch falls between controls. */
export function getTouchTargetStyle(
  control: Control,
  { columnPitch, rowPitch, gap }: GridMetrics,
): ViewStyle {
  return {
    position: 'absolute',
    left: control.col * columnPitch,
    top: control.row * rowPitch,
    padding: gap / 2,
  };
}
