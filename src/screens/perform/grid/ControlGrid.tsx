import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { getVisibleControls } from '@/src/project/visibleControls';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';
import { getGridMetrics } from '@/src/screens/shared/controls/gridMetrics';

import { EmptyGridPrompt } from './EmptyGridPrompt';
import { Fader } from './Fader';
import { Pad } from './Pad';

/** The live controls of the current cue. */
export function ControlGrid(): ReactElement {
  const content = useProjectStore((state) => state.content);
  const currentCueId = usePerformStore((state) => state.currentCueId);
  const [size, handleLayout] = useMeasuredSize();
  const controls = useMemo(
    () => getVisibleControls(content, currentCueId),
    [content, currentCueId],
  );
  const metrics = useMemo(() => size && getGridMetrics(size, content.project), [size, content]);

  return (
    <View testID="control-grid-area" onLayout={handleLayout} style={styles.grid}>
      {controls.length === 0 && <EmptyGridPrompt />}
      {metrics &&
        controls.map((control) => {
          const LiveControl = control.kind === 'fader' ? Fader : Pad;
          return <LiveControl key={control.id} control={control} metrics={metrics} />;
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
