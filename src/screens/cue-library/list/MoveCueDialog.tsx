import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberStepper } from '@/src/components/NumberStepper';
import { Dialog } from '@/src/components/overlays/Dialog';
import type { Cue } from '@/src/project/types';
import { useProjectStore } from '@/src/runtime/projectContext';

interface MoveCueDialogProps {
  cue: Cue;
  onMove: (cue: Cue, toIndex: number) => void;
  onClose: () => void;
}

export function MoveCueDialog({ cue, onMove, onClose }: MoveCueDialogProps): ReactElement {
  const cueCount = useProjectStore((state) => state.content.cues.length);
  const [cueNumber, setCueNumber] = useState(cue.position + 1);

  function submitMove(): void {
    onMove(cue, cueNumber - 1);
    onClose();
  }

  return (
    <Dialog
      title="Move to position"
      message={`“${cue.title}” is number ${cue.position + 1} of ${cueCount}.`}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Move', kind: 'primary', onPress: submitMove },
      ]}
    >
      <View style={styles.stepper}>
        <NumberStepper
          label="New position"
          value={cueNumber}
          range={{ min: 1, max: cueCount }}
          onChange={setCueNumber}
          onSubmitEditing={submitMove}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center' },
});
