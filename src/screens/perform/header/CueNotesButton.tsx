import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/src/components/Touchable';

interface CueNotesButtonProps {
  /** Null while there is nothing to show in full. */
  onPress: (() => void) | null;
  children: ReactNode;
}

/** Header text that opens in full. It has no label, so a screen reader reads the text itself. */
export function CueNotesButton({ onPress, children }: CueNotesButtonProps): ReactElement {
  if (!onPress) return <View style={styles.target}>{children}</View>;
  return (
    <Touchable accessibilityHint="Shows the cue’s notes" onPress={onPress} style={styles.target}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
