import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { useProjectStore } from '@/src/runtime/projectContext';

import { Setlist } from './Setlist';

/** The whole setlist of the open project. */
export function ProjectSetlist({ onCueSelected }: { onCueSelected?: () => void }): ReactElement {
  const cues = useProjectStore((state) => state.content.cues);
  // A covered screen can have an empty layout. Rows then measure 0, so the list would render all.
  const [hasHeight, setHasHeight] = useState(false);
  const canMeasureRows = useIsFocused() || hasHeight;

  if (cues.length === 0) {
    return (
      <Text variant="subhead" color="textMuted" style={styles.emptyHint}>
        Your songs and scenes will be listed here, in show order.
      </Text>
    );
  }
  return (
    <View
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
      style={styles.list}
    >
      {canMeasureRows && <Setlist cues={cues} followsCurrentCue onCueSelected={onCueSelected} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyHint: { paddingHorizontal: 20, paddingTop: 12 },
});
