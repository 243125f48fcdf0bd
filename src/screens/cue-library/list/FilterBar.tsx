import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { ChipButton } from '@/src/components/Chip';
import { SearchField } from '@/src/components/SearchField';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import { formatMusicalKey } from '@/src/project/musicalKeys';
import type { CueFilter } from '@/src/project/types';
import { isCueFilterActive } from '@/src/screens/shared/useCueSearch';

import { KeyPickerSheet } from '../KeyPickerSheet';
import { formatTempoFilter } from './tempoFilter';
import { TempoFilterSheet } from './TempoFilterSheet';

interface FilterBarProps {
  filter: CueFilter;
  onChange: (filter: CueFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { isShort } = useWindowLayout();
  const [openSheet, setOpenSheet] = useState<'key' | 'tempo' | null>(null);

  return (
    <View style={[styles.bar, isShort && styles.singleRowBar]}>
      <SearchField
        label="Search titles and notes"
        value={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
        style={isShort && styles.singleRowSearch}
      />
      <View style={styles.chips}>
        <FilterChip
          name="Key"
          value={filter.key && formatMusicalKey(filter.key)}
          onPress={() => setOpenSheet('key')}
        />
        <FilterChip
          name="Tempo"
          value={formatTempoFilter(filter)}
          onPress={() => setOpenSheet('tempo')}
        />
        {isCueFilterActive(filter) && (
          <Button
            label="Clear"
            variant="plain"
            onPress={() => onChange(EMPTY_CUE_FILTER)}
            style={styles.clearButton}
          />
        )}
      </View>
      {openSheet === 'key' && (
        <KeyPickerSheet
          value={filter.key}
          emptyLabel="Any key"
          onChange={(key) => onChange({ ...filter, key })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'tempo' && (
        <TempoFilterSheet
          value={filter}
          onChange={(bounds) => onChange({ ...filter, ...bounds })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

interface FilterChipProps {
  name: string;
  value: string | null;
  onPress: () => void;
}

function FilterChip({ name, value, onPress }: FilterChipProps): ReactElement {
  return (
    <ChipButton
      label={value ?? name}
      aria-label={`${name} filter: ${value ?? 'off'}`}
      trailingIcon="chevron-down"
      isSelected={value !== null}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 20, paddingBottom: 6, columnGap: 12, rowGap: 6 },
  singleRowBar: { flexDirection: 'row', paddingTop: 6 },
  singleRowSearch: { flex: 1 },
  chips: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  chip: { flexShrink: 1 },
  clearButton: { marginLeft: 'auto' },
});
