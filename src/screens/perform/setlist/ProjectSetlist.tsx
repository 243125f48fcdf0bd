import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/Text';
import { useProjectStore } from '@/src/runtime/projectContext';

import { Setlist } from './Setlist';

/** The whole setlist of the open project. */
export function ProjectSetlist({ onCueSelected }: { onCueSelected?: () => void }): ReactElement {
  const cues = useProjectStore((state) => state.content.cues);
  if (cues.length > 0)
    return <Setlist cues={cues} followsCurrentCue onCueSelected={onCueSelected} />;
  return (
    <Text variant="subhead" color="textMuted" style={styles.emptyHint}>
      Your songs and scenes will be listed here, in show order.
    </Text>
  );
}

const styles = StyleSheet.create({
  emptyHint: { paddingHorizontal: 20, paddingTop: 12 },
});
