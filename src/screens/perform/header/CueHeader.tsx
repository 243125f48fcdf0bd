import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/Button';
import { Chip } from '@/src/components/Chip';
import { Text } from '@/src/components/Text';
import type { Cue } from '@/src/project/types';
import { useCurrentCue } from '@/src/runtime/projectContext';
import { formatCueDetails, formatCueSummary } from '@/src/screens/shared/cueText';

import { CueNotesButton } from './CueNotesButton';
import { CueTitle } from './CueTitle';
import { SendCueButton } from './SendCueButton';
import { StatusLine } from './StatusLine';
import { useStageNotice } from './useStageNotice';

interface CueHeaderProps {
  isWide: boolean;
  onOpenSetlist: (() => void) | null;
  onOpenNotes: () => void;
}

/** The current cue above the grid. Its height is fixed, so the grid never moves. */
export function CueHeader({ isWide, onOpenSetlist, onOpenNotes }: CueHeaderProps): ReactElement {
  const cue = useCurrentCue();
  const hasStatusText = useStageNotice() !== null || Boolean(cue?.notes);
  const openNotes = cue && onOpenNotes;

  if (isWide) {
    return (
      <View style={[styles.row, styles.wideHeader]}>
        <CueNotesButton onPress={openNotes}>
          <View style={styles.row}>
            <View style={styles.title}>
              <CueTitle cue={cue} variant="largeTitle" />
            </View>
            {cue && <DetailChips cue={cue} />}
          </View>
          <StatusLine defaultText={cue?.notes} variant="row" />
        </CueNotesButton>
        <SendCueButton />
      </View>
    );
  }

  return (
    <View style={styles.narrowHeader}>
      <View style={[styles.row, styles.narrowTitleRow]}>
        <CueNotesButton onPress={openNotes}>
          <CueTitle cue={cue} variant="title" />
          {cue && formatCueSummary(cue) !== '' && (
            <Text color="textMuted" numberOfLines={1} allowFontScaling={false}>
              {formatCueSummary(cue)}
            </Text>
          )}
        </CueNotesButton>
        <SendCueButton />
        {onOpenSetlist && (
          <IconButton icon="format-list-numbered" label="Show setlist" onPress={onOpenSetlist} />
        )}
      </View>
      <CueNotesButton onPress={hasStatusText ? openNotes : null}>
        <StatusLine defaultText={cue?.notes} variant="subhead" />
      </CueNotesButton>
    </View>
  );
}

function DetailChips({ cue }: { cue: Cue }): ReactElement {
  const { tempo, key, scene } = formatCueDetails(cue);
  return (
    <View style={styles.row}>
      {tempo !== null && <Chip icon="metronome" label={tempo} />}
      {key !== null && <Chip icon="music-clef-treble" label={key} />}
      {scene !== null && (
        <View style={styles.sceneChip}>
          <Chip label={scene} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wideHeader: { height: 76, alignItems: 'flex-start', paddingVertical: 4, paddingLeft: 4 },
  narrowHeader: { height: 86, paddingLeft: 4 },
  narrowTitleRow: { height: 58 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  sceneChip: { maxWidth: 140 },
});
