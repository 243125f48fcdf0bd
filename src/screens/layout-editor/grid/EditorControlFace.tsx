import { memo, type ReactElement } from 'react';

import { getFaderFraction } from '@/src/perform/faderValue';
import type { Control } from '@/src/project/types';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';
import { ControlFace } from '@/src/screens/shared/controls/ControlFace';
import type { ControlFrame } from '@/src/screens/shared/controls/gridMetrics';

import { getCaptionLayout } from './captionLayout';
import { ControlCaption } from './ControlCaption';

interface EditorControlFaceProps extends ControlFrame {
  control: Control;
  isDuplicate: boolean;
}

/** A control with its dashed outline and caption. Memoised: each snap of a drag renders the grid. */
export const EditorControlFace = memo(function EditorControlFace({
  control,
  isDuplicate,
  ...frame
}: EditorControlFaceProps): ReactElement {
  const defaultChannel = useProjectStore(({ content }) => content.project.defaultChannel);
  const value = usePerformStore((state) => state.getControlState(control.id).value);
  const isShared = control.cueId === null;
  const markCount = Number(isShared) + Number(isDuplicate);
  const captionLayout = getCaptionLayout({ address: control, defaultChannel, markCount }, frame);

  return (
    <>
      <ControlFace
        control={control}
        frame={frame}
        faderFraction={getFaderFraction(control, value)}
        topInset={captionLayout.height}
        isDashed
      />
      <ControlCaption layout={captionLayout} isShared={isShared} isDuplicate={isDuplicate} />
    </>
  );
});
