import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '@/src/components/FormScrollView';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Text } from '@/src/components/Text';
import { useCurrentCue } from '@/src/runtime/projectContext';
import { formatCueSummary } from '@/src/screens/shared/cueText';

import { useStageNotice } from './useStageNotice';

/** Everything that the header truncates. */
export function CueNotesSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const cue = useCurrentCue();
  const notice = useStageNotice();
  if (!cue) return null;

  const summary = formatCueSummary(cue);
  return (
    <Sheet title={`Cue ${cue.position + 1}`} onClose={onClose}>
      <FormScrollView contentStyle={styles.content}>
        <View style={styles.titles}>
          <Text variant="title">{cue.title}</Text>
          {summary !== '' && <Text color="textMuted">{summary}</Text>}
        </View>
        {notice?.tone === 'warning' && <Text color="warning">{notice.text}</Text>}
        <Text
          variant="smallTitle"
          weight="regular"
          color={cue.notes ? 'textPrimary' : 'textMuted'}
          style={styles.notes}
        >
          {cue.notes ?? 'This cue has no notes.'}
        </Text>
      </FormScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24, paddingBottom: 32 },
  titles: { gap: 4 },
  notes: { lineHeight: 32 },
});
