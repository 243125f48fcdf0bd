import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Text } from '@/src/components/Text';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import type { CueFilter } from '@/src/project/types';
import { useProjectStore } from '@/src/runtime/projectContext';
import { isCueFilterActive, useCueSearch } from '@/src/screens/shared/useCueSearch';
import { formatCount } from '@/src/utils/text';

import { type LibraryActions, LibraryPrompt } from '../LibraryPrompt';
import { CueList, type CueListProps } from './CueList';
import { FilterBar } from './FilterBar';
import { LibraryHeader } from './LibraryHeader';

interface SearchableListProps extends Omit<CueListProps, 'cues'> {
  onFilterChange: (filter: CueFilter) => void;
}

export function CueListPane({
  onAddCue,
  onImport,
  ...listProps
}: SearchableListProps & LibraryActions): ReactElement {
  const hasCues = useProjectStore((state) => state.content.cues.length > 0);
  return (
    <>
      <LibraryHeader onAddCue={onAddCue} onImport={onImport} />
      {hasCues ? (
        <SearchableList {...listProps} />
      ) : (
        <EmptyList onAddCue={onAddCue} onImport={onImport} />
      )}
    </>
  );
}

/** In the split layout, the detail pane has the prompt. */
function EmptyList(actions: LibraryActions): ReactElement {
  const { isSplit } = useWindowLayout();
  if (!isSplit) return <LibraryPrompt {...actions} />;
  return (
    <Text variant="subhead" color="textMuted" isCentered style={styles.placeholder}>
      Your cues appear here, in running order.
    </Text>
  );
}

function SearchableList({
  filter,
  onFilterChange,
  ...listProps
}: SearchableListProps): ReactElement {
  const cueCount = useProjectStore((state) => state.content.cues.length);
  const { cues, appliedFilter } = useCueSearch(filter);

  return (
    <>
      <FilterBar filter={filter} onChange={onFilterChange} />
      {isCueFilterActive(appliedFilter) && cues.length > 0 && (
        <Text aria-live="polite" variant="caption" color="textMuted" style={styles.resultCount}>
          {cues.length} of {formatCount(cueCount, 'cue')} · Clear the filters to drag cues
        </Text>
      )}
      {cues.length > 0 ? (
        <CueList cues={cues} filter={appliedFilter} {...listProps} />
      ) : (
        <EmptyState
          icon="magnify"
          title="No matching cues"
          message="Try other words, or fewer filters."
        >
          <Button
            label="Clear filters"
            variant="filled"
            size="large"
            onPress={() => onFilterChange(EMPTY_CUE_FILTER)}
          />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginVertical: 'auto', paddingHorizontal: 20, paddingBottom: 100 },
  resultCount: { paddingHorizontal: 20, paddingBottom: 6 },
});
