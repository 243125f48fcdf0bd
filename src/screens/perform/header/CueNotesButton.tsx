import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '@/src/components/FormScrollView';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { Cue } from '@/src/project/types';
import { formatCueSummary } from '@/src/screens/shared/cueText';

import { useStageNotice } from './useStageNotice';

/** Makes truncated header text open in full when it is tapped. */
export function CueNotesButton({
  cue,
  children,
}: {
  cue: Cue | null;
  children: ReactNode;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!cue) return <View style={styles.target}>{children}</View>;
  return (
    <>
      <Touchable
        aria-label={`Notes for ${cue.title}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        {children}
      </Touchable>
      {isOpen && <CueNotesSheet cue={cue} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CueNotesSheet({ cue, onClose }: { cue: Cue; onClose: () => void }): ReactElement {
  const notice = useStageNotice();
  const summary = formatCueSummary(cue);
  return (
    <Sheet title={`Cue ${cue.position + 1}`} onClose={onClose}>
      <FormScrollView contentStyle={styles.sheetContent}>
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
  target: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  sheetContent: { paddingHorizontal: 24, paddingBottom: 32 },
  titles: { gap: 4 },
  notes: { lineHeight: 32 },
});
