import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/src/components/EmptyState';
import { RowSeparator } from '@/src/components/ListSection';
import { Dialog } from '@/src/components/overlays/Dialog';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SearchField } from '@/src/components/SearchField';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import { copyCueLayout, countOwnControls } from '@/src/project/layout/cueLayout';
import type { Cue } from '@/src/project/types';
import { useServices } from '@/src/runtime/appContext';
import { useApplyEdit, useCurrentCue, useProjectStore } from '@/src/runtime/projectContext';
import { CueRowLabel } from '@/src/screens/shared/CueRowLabel';
import { useCueSearch } from '@/src/screens/shared/useCueSearch';
import { formatCount } from '@/src/utils/text';

/** Copies another cue's own controls to the current cue. It asks before replacing any. */
export function CopyLayoutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { createUuid } = useServices();
  const applyEdit = useApplyEdit();
  const content = useProjectStore((state) => state.content);
  const targetCue = useCurrentCue();
  const [unconfirmedSource, setUnconfirmedSource] = useState<Cue | null>(null);
  const controlCounts = useMemo(() => countOwnControls(content), [content]);
  const hasSource = [...controlCounts.keys()].some((cueId) => cueId !== targetCue?.id);

  if (!targetCue || !hasSource) {
    return (
      <Sheet title="Copy layout" maxWidth={460} onClose={onClose}>
        <EmptyState
          icon="content-copy"
          title="No layout to copy yet"
          message="Give another cue controls of its own, then copy them to this one. Shared controls are already on every cue."
        />
      </Sheet>
    );
  }

  const targetCueId = targetCue.id;
  const replacedCount = controlCounts.get(targetCueId) ?? 0;

  function copyLayout({ id: sourceCueId }: Cue): void {
    applyEdit((current) => copyCueLayout(current, { sourceCueId, targetCueId }, createUuid));
    onClose();
  }

  return (
    <>
      <Sheet
        title="Copy layout"
        subtitle="Choose the cue to copy from"
        isFullHeight
        onClose={onClose}
      >
        <SourceCueList
          targetCueId={targetCueId}
          controlCounts={controlCounts}
          onSelect={replacedCount > 0 ? setUnconfirmedSource : copyLayout}
        />
      </Sheet>
      {unconfirmedSource && (
        <Dialog
          title={`Replace this cue’s ${formatCount(replacedCount, 'control')}?`}
          message={`It gets the controls of “${unconfirmedSource.title}” instead. Shared controls stay as they are.`}
          actions={[
            { label: 'Cancel', onPress: () => setUnconfirmedSource(null) },
            { label: 'Replace', kind: 'destructive', onPress: () => copyLayout(unconfirmedSource) },
          ]}
          onClose={() => setUnconfirmedSource(null)}
        />
      )}
    </>
  );
}

interface SourceCueListProps {
  targetCueId: string;
  controlCounts: ReadonlyMap<string, number>;
  onSelect: (cue: Cue) => void;
}

function SourceCueList({ targetCueId, controlCounts, onSelect }: SourceCueListProps): ReactElement {
  const [filter, setFilter] = useState(EMPTY_CUE_FILTER);
  const cues = useCueSearch(filter).cues.filter(
    ({ id }) => id !== targetCueId && controlCounts.has(id),
  );

  return (
    <>
      <SearchField
        label="Search cues"
        value={filter.text}
        onChangeText={(text) => setFilter({ ...EMPTY_CUE_FILTER, text })}
        style={styles.searchField}
      />
      {cues.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="No matching cues"
          message="Only cues with controls of their own are listed. Try another word."
        />
      ) : (
        <FlashList
          data={cues}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Text variant="caption" color="textMuted" style={styles.note}>
              Copies keep their numbers, so they drive the same things and show a warning triangle.
              Auto-assign gives them numbers of their own.
            </Text>
          }
          renderItem={({ item: cue }) => (
            <Touchable onPress={() => onSelect(cue)} style={styles.row}>
              <RowSeparator />
              <CueRowLabel cue={cue} />
              <Text variant="subhead" color="textMuted">
                {formatCount(controlCounts.get(cue.id) ?? 0, 'control')}
              </Text>
            </Touchable>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: 16, marginTop: 4, marginBottom: 12 },
  note: { paddingHorizontal: 16, paddingBottom: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: 4,
    paddingRight: 16,
    gap: 12,
  },
});
