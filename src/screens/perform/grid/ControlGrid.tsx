import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useDeferredValue, useMemo } from 'react';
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
  const releaseHeldControls = usePerformStore((state) => state.releaseHeldControls);

  // A grid that is covered or unmounted may never see its fingers lift.
  useFocusEffect(useCallback(() => releaseHeldControls, [releaseHeldControls]));

  // Deferring both ids also keeps the unmounting of the old layer out of the cue change.
  const layerCueIds = new Set([
    useDeferredValue(currentCueId),
    useDeferredValue(nextCueId),
    currentCueId,
  ]);
  // A view that changes its order is detached for a moment, which cancels the touches on it.
  const orderedCueIds = [null, ...[...layerCueIds].filter((id) => id !== null).sort()];

  return (
    <View testID="control-grid-area" onLayout={handleLayout} style={styles.grid}>
      {metrics &&
        orderedCueIds.map((cueId) => {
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
