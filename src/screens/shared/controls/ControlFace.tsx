import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { FaderFace } from './FaderFace';
import { type FaceProps, PadFace } from './PadFace';

interface ControlFaceProps extends FaceProps {
  /** The filled part of a fader's track, 0 to 1. */
  faderFraction: number;
}

/** A picture of a control of any kind at rest. It takes no touches and sends nothing. */
export function ControlFace({ faderFraction, ...faceProps }: ControlFaceProps): ReactElement {
  if (faceProps.control.kind !== 'fader') return <PadFace {...faceProps} isActive={false} />;
  return <StaticFaderFace {...faceProps} faderFraction={faderFraction} />;
}

function StaticFaderFace({ faderFraction, ...faceProps }: ControlFaceProps): ReactElement {
  const fraction = useDerivedValue(() => faderFraction);
  return <FaderFace {...faceProps} fraction={fraction} value={null} />;
}
