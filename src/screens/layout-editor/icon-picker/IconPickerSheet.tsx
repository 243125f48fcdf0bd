import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Icon, type IconName, listIconNames } from '@/src/components/Icon';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SearchField } from '@/src/components/SearchField';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';
import { formatCount } from '@/src/utils/text';

import { formatIconName, type IconRow, listIconRows, searchIconNames } from './iconRows';
import { type IconGroup, SUGGESTED_ICON_GROUPS } from './suggestedIcons';

interface IconBrowserProps {
  selectedName: string | null;
  /** Null removes the icon. */
  onSelect: (name: IconName | null) => void;
}

export function IconPickerSheet({
  onClose,
  ...browserProps
}: IconBrowserProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet
      title="Icon"
      isFullHeight
      left={<Button label="No icon" size="small" onPress={() => browserProps.onSelect(null)} />}
      onClose={onClose}
    >
      <IconBrowser {...browserProps} />
    </Sheet>
  );
}

function findIconGroups(query: string): readonly IconGroup[] {
  if (query.trim() === '') return SUGGESTED_ICON_GROUPS;
  const names = searchIconNames(listIconNames(), query);
  return names.length === 0 ? [] : [{ title: formatCount(names.length, 'icon'), names }];
}

function IconBrowser({ selectedName, onSelect }: IconBrowserProps): ReactElement {
  const { colors } = useTheme();
  const { isSplit, isShort } = useWindowLayout();
  const [query, setQuery] = useState('');
  const columnCount = isSplit || isShort ? 8 : 6;
  const rows = useMemo(
    () => listIconRows(findIconGroups(query), columnCount),
    [query, columnCount],
  );

  function renderIcon(name: IconName, columnIndex: number): ReactElement {
    const isSelected = name === selectedName;
    return (
      // FlashList recycles a row's views only if their keys do not depend on the row's data.
      <Touchable
        key={columnIndex}
        role="radio"
        aria-label={formatIconName(name)}
        aria-checked={isSelected}
        onPress={() => onSelect(name)}
        style={[styles.touchTarget, { width: `${100 / columnCount}%` }]}
      >
        <View
          style={[styles.tile, { backgroundColor: isSelected ? colors.tintFill : colors.card }]}
        >
          <Icon name={name} size={28} color={isSelected ? 'onTintFill' : 'textPrimary'} />
        </View>
      </Touchable>
    );
  }

  function renderRow({ item: row }: { item: IconRow }): ReactElement {
    if (row.type === 'icons') return <View style={styles.row}>{row.names.map(renderIcon)}</View>;
    return (
      <Text role="heading" variant="caption" color="textMuted" style={styles.heading}>
        {row.title}
      </Text>
    );
  }

  return (
    <>
      <SearchField
        label="Search all icons"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      {rows.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="No matching icons"
          message="Try a simple English word, such as “guitar”, “light” or “arrow”."
        />
      ) : (
        // A new key starts each search at the top of its results.
        <FlashList
          key={query}
          data={rows}
          getItemType={({ type }) => type}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: 16, marginVertical: 4 },
  list: { paddingBottom: 12 },
  heading: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4, textTransform: 'uppercase' },
  row: { flexDirection: 'row', paddingHorizontal: 13 },
  touchTarget: { padding: 3 },
  tile: { height: 54, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.section },
});
