import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/src/components/EmptyState';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SearchField } from '@/src/components/SearchField';
import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import { useCueSearch } from '@/src/screens/shared/useCueSearch';

import { Setlist } from './Setlist';

/** Finds a requested song. Tapping a result selects it, as in the setlist. */
export function SearchSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [filter, setFilter] = useState(EMPTY_CUE_FILTER);
  const { cues } = useCueSearch(filter);

  return (
    <Sheet title="Jump to a cue" isFullHeight onClose={onClose}>
      <SearchField
        label="Search titles and notes"
        value={filter.text}
        onChangeText={(text) => setFilter({ ...filter, text })}
        autoFocus
        style={styles.field}
      />
      {cues.length > 0 ? (
        <Setlist cues={cues} followsCurrentCue={false} onCueSelected={onClose} />
      ) : (
        <EmptyState
          icon="magnify"
          title="No matching cues"
          message="Try fewer letters, or a word from the notes."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: 16, marginVertical: 8 },
});
