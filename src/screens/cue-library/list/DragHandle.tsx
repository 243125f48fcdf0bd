import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/src/components/Icon';
import type { Cue } from '@/src/project/types';
import { useProjectStore } from '@/src/runtime/projectContext';

import type { DragController } from './useCueDrag';

const ACCESSIBILITY_ACTIONS = [
  { name: 'decrement', label: 'Move earlier' },
  { name: 'increment', label: 'Move later' },
];

interface DragHandleProps {
  cue: Cue;
  isEnabled: boolean;
  controller: DragController;
  onMove: (cue: Cue, toIndex: number) => void;
}

/** Screen readers get an adjustable element whose value is the cue's position. */
export function DragHandle({ cue, isEnabled, controller, onMove }: DragHandleProps): ReactElement {
  const cueCount = useProjectStore((state) => state.content.cues.length);
  const { translation, ownerHandlerTag, startDrag, endDrag } = controller;
  const { position } = cue;

  // Autoscroll recycles this row for other cues during the drag, so only onStart uses `position`.
  const drag = Gesture.Pan()
    .withTestId(`drag-${cue.id}`)
    .enabled(isEnabled)
    .minDistance(0)
    .onStart(({ handlerTag }) => {
      if (ownerHandlerTag.get() !== null) return;
      ownerHandlerTag.set(handlerTag);
      translation.set(0);
      scheduleOnRN(startDrag, position);
    })
    .onUpdate(({ handlerTag, translationY }) => {
      if (ownerHandlerTag.get() === handlerTag) translation.set(translationY);
    })
    .onEnd(({ handlerTag, translationY }, isCompleted) => {
      if (ownerHandlerTag.get() !== handlerTag) return;
      ownerHandlerTag.set(null);
      scheduleOnRN(endDrag, isCompleted ? translationY : null);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (isEnabled) onMove(cue, position + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Position of ${cue.title}`}
        aria-disabled={!isEnabled}
        aria-valuemin={1}
        aria-valuemax={cueCount}
        aria-valuenow={position + 1}
        aria-valuetext={`${position + 1} of ${cueCount}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.handle, !isEnabled && styles.disabled]}
      >
        <Icon name="drag-horizontal-variant" color="textMuted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 10, paddingRight: 18 },
  disabled: { opacity: 0.3 },
});
