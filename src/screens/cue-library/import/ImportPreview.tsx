import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection, RowSeparator } from '@/src/components/ListSection';
import { Text } from '@/src/components/Text';
import type { ImportDraft } from '@/src/import-export/setlist/importDraft';
import type { CueFields } from '@/src/project/cues/cueEdits';
import { useProjectStore } from '@/src/runtime/projectContext';
import { CueRowLabel } from '@/src/screens/shared/CueRowLabel';
import { formatCount } from '@/src/utils/text';

import { SendSummary } from '../SendSummary';
import { ColumnSection } from './ColumnSection';
import { ProblemBanner } from './ProblemBanner';
import type { SetlistPreview } from './useSetlistImport';

const INITIAL_WARNING_COUNT = 5;
const WARNING_PAGE_SIZE = 100;

interface ImportPreviewProps {
  preview: SetlistPreview;
  onDraftChange: (draft: ImportDraft) => void;
}

export function ImportPreview({
  preview: { draft, cues, warnings, problem },
  onDraftChange,
}: ImportPreviewProps): ReactElement {
  const firstPosition = useProjectStore((state) => state.content.cues.length);
  return (
    <FlashList
      data={cues}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {problem !== null && <ProblemBanner message={problem} />}
          <ColumnSection draft={draft} onChange={onDraftChange} />
          {warnings.length > 0 && <WarningSection warnings={warnings} />}
          {cues.length > 0 && (
            <Text role="heading" variant="headline" style={styles.cuesTitle}>
              {formatCount(cues.length, 'cue')} to add
            </Text>
          )}
        </View>
      }
      renderItem={({ item, index }) => <PreviewRow cue={item} position={firstPosition + index} />}
    />
  );
}

function PreviewRow({ cue, position }: { cue: CueFields; position: number }): ReactElement {
  return (
    <View accessible style={styles.cueRow}>
      <RowSeparator />
      <CueRowLabel cue={{ ...cue, position }} />
      <View style={styles.cueDetails}>
        <SendSummary cue={cue} />
        {cue.notes !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {cue.notes}
          </Text>
        )}
      </View>
    </View>
  );
}

function WarningSection({ warnings }: { warnings: readonly string[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_WARNING_COUNT);
  return (
    <ListSection title={`${formatCount(warnings.length, 'thing')} to check`}>
      {warnings.slice(0, visibleCount).map((warning, index) => (
        <View key={index} style={styles.warningRow}>
          <RowSeparator />
          <Icon name="alert" size={20} color="warning" />
          <Text variant="subhead" style={styles.warningText}>
            {warning}
          </Text>
        </View>
      ))}
      {warnings.length > visibleCount && (
        <ListRow
          title="Show more"
          titleColor="tint"
          onPress={() => setVisibleCount(visibleCount + WARNING_PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingVertical: 12, gap: 20 },
  cuesTitle: { paddingHorizontal: 16 },
  cueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 32,
    gap: 8,
  },
  cueDetails: { alignItems: 'flex-end', maxWidth: '35%' },
  warningRow: { flexDirection: 'row', paddingHorizontal: 16, paddingVertical: 10, gap: 10 },
  warningText: { flex: 1 },
});
