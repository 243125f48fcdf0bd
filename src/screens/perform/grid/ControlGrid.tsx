import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { getVisibleControls } from '@/src/project/visibleControls';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';
import { getGridMetrics } from '@/src/screens/shared/controls/gridMetrics';

import { useAdjacentCues } from '../useAdjacentCues';
import { ControlLayer } from './ControlLayer';
import { EmptyGridPrompt } from './EmptyGridPrompt';

/**
 * The live controls: one layer for the shared ones and one for the current cue's. The next cue's
 * layer is mounted in the background and off screen, so Next only has to move it into view.
 */
export function ControlGrid(): ReactElement {
  const content = useProjectStore((state) => state.content);
  const currentCueId = usePerformStore((state) => state.currentCueId);
  const [size, handleLayout] = useMeasuredSize();
  const metrics = useMemo(() => size && getGridMetrics(size, content.project), [size, content]);
  const nextCueId = useAdjacentCues().nextCue?.id ?? null;

  // Deferring both ids also keeps the unmounting of the old layer out of the cue change.
  const layerCueIds = new Set([
    null,
    useDeferredValue(currentCueId),
    useDeferredValue(nextCueId),
    currentCueId,
  ]);

  return (
    <View testID="control-grid-area" onLayout={handleLayout} style={styles.grid}>
      {metrics &&
        [...layerCueIds].map((cueId) => {
          const isHidden = cueId !== null && cueId !== currentCueId;
          return (
            <View
              key={cueId ?? 'shared'}
              aria-hidden={isHidden}
              collapsable={false}
              style={[styles.layer, { inset: -metrics.gap / 2 }, isHidden && styles.offScreen]}
            >
              <ControlLayer cueId={cueId} metrics={metrics} />
            </View>
          );
        })}
      {getVisibleControls(content, currentCueId).length === 0 && <EmptyGridPrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  offScreen: { transform: [{ translateY: -10_000 }] },
});
