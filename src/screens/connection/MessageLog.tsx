import { format } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { LIST_ROW_HEIGHT, ListRow } from '@/src/components/ListRow';
import { ListSection, RowSeparator } from '@/src/components/ListSection';
import { Text } from '@/src/components/Text';
import { MAX_LOG_ENTRY_COUNT, type MessageLogEntry } from '@/src/connection/messageLogStore';
import { useAppRuntime, useMessageLogStore, useSettingsStore } from '@/src/runtime/appContext';
import { playSelectionHaptic } from '@/src/services/haptics';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { MessageSummary } from './MessageSummary';
import { useHasWidePanes } from './useHasWidePanes';

const TEST_NOTE = { number: 60, velocity: 127 };
const LOG_DESCRIPTION = `The last ${MAX_LOG_ENTRY_COUNT}, newest first`;
const EMPTY_LOG_HINT = 'Send a test note or play a control, and its message appears here.';

function useSendTestNote(): () => void {
  const { midiSender } = useAppRuntime().connection;
  const channel = useSettingsStore(({ settings }) => settings.defaultChannel);
  return () => {
    midiSender.sendTimedNote({ channel, ...TEST_NOTE });
    playSelectionHaptic();
  };
}

/** The log as the detail pane of a tablet. */
export function MessageLogPane(): ReactElement {
  const isWide = useHasWidePanes();
  const { entries, clearEntries } = useMessageLogStore((state) => state);
  const sendTestNote = useSendTestNote();

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Messages
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {isWide ? LOG_DESCRIPTION : 'Newest first'}
          </Text>
        </View>
        <Button label="Clear" onPress={clearEntries} disabled={entries.length === 0} />
        <Button
          label="Send test note"
          icon={isWide ? 'music-note' : undefined}
          variant="filled"
          onPress={sendTestNote}
        />
      </View>
      {entries.length === 0 ? (
        <EmptyState icon="midi-port" title="No messages yet" message={EMPTY_LOG_HINT} />
      ) : (
        <ScrollView contentContainerStyle={styles.paneContent}>
          <ListSection>
            {entries.map((entry) => (
              <MessageRow key={entry.id} entry={entry} isWide={isWide} />
            ))}
          </ListSection>
        </ScrollView>
      )}
    </>
  );
}

/** The log as the last section of a phone's list. */
export function MessageLogSection(): ReactElement {
  const { entries, clearEntries } = useMessageLogStore((state) => state);
  const sendTestNote = useSendTestNote();
  const isEmpty = entries.length === 0;

  return (
    <ListSection title="Messages" footer={isEmpty ? EMPTY_LOG_HINT : `${LOG_DESCRIPTION}.`}>
      <ListRow icon="music-note" title="Send test note" titleColor="tint" onPress={sendTestNote}>
        {!isEmpty && <Button label="Clear" variant="plain" onPress={clearEntries} />}
      </ListRow>
      {entries.map((entry) => (
        <MessageRow key={entry.id} entry={entry} isWide={false} />
      ))}
    </ListSection>
  );
}

interface MessageRowProps {
  entry: MessageLogEntry;
  /** Gives the time its own column. */
  isWide: boolean;
}

const MessageRow = memo(function MessageRow({ entry, isWide }: MessageRowProps): ReactElement {
  const time = (
    <Text variant="monoCaption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {format(entry.ts, 'HH:mm:ss.SSS')}
    </Text>
  );
  return (
    <View accessible style={[styles.row, isWide && styles.wideRow]}>
      <RowSeparator />
      {isWide && time}
      <MessageSummary entry={entry} caption={isWide ? undefined : time} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingBottom: 8,
    gap: 8,
  },
  titles: { flex: 1, paddingLeft: 8 },
  paneContent: { paddingHorizontal: 16, paddingVertical: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 6,
    gap: 12,
  },
  wideRow: { gap: 20 },
});
