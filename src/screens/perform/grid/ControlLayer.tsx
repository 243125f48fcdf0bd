import { memo, type ReactElement } from 'react';

import { getVisibleControls } from '@/src/project/visibleControls';
import { useProjectStore } from '@/src/runtime/projectContext';
import type { GridMetrics } from '@/src/screens/shared/controls/gridMetrics';

import { Fader } from './Fader';
import { Pad } from './Pad';

interface ControlLayerProps {
  /** Null for the shared controls. */
  cueId: string | null;
  metrics: GridMetrics;
}

/** The controls that belong to one cue. */
export const ControlLayer = memo(function ControlLayer({
  cueId,
  metrics,
}: ControlLayerProps): ReactElement[] {
  const content = useProjectStore((state) => state.content);
  return getVisibleControls(content, cueId)
    .filter((control) => control.cueId === cueId)
    .map((control) => {
      const LiveControl = control.kind === 'fader' ? Fader : Pad;
      return <LiveControl key={control.id} control={control} metrics={metrics} />;
    });
});
