import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { ListSection, RowSeparator } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import {
  type DraftColumn,
  type ImportDraft,
  listDraftColumns,
  setColumnRole,
  toggleHeaderRow,
} from '@/src/import-export/setlist/importDraft';

import { ColumnRoleSheet, ROLE_LABELS } from './ColumnRoleSheet';

interface ColumnSectionProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

export function ColumnSection({ draft, onChange }: ColumnSectionProps): ReactElement {
  const [openColumn, setOpenColumn] = useState<DraftColumn | null>(null);
  const { headerRow, bodyRows } = draft.table;
  const firstRowNumber = (headerRow ?? bodyRows[0])?.rowNumber;

  return (
    <ListSection title="Columns" footer="Tap a column to change what it means.">
      {listDraftColumns(draft).map((column) => (
        <ColumnRow key={column.index} column={column} onPress={() => setOpenColumn(column)} />
      ))}
      <SwitchRow
        title={`Row ${firstRowNumber} names the columns`}
        subtitle={draft.table.preambleRows.length > 0 && 'The rows above it are left out.'}
        value={headerRow !== null}
        onChange={() => onChange(toggleHeaderRow(draft))}
      />
      {openColumn && (
        <ColumnRoleSheet
          column={openColumn}
          onChange={(role) => onChange(setColumnRole(draft, openColumn.index, role))}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </ListSection>
  );
}

function ColumnRow({
  column: { name, role, exampleCells },
  onPress,
}: {
  column: DraftColumn;
  onPress: () => void;
}): ReactElement {
  const roleColor = role === 'ignored' ? 'textMuted' : 'tint';
  return (
    <Touchable aria-label={`${name}: ${ROLE_LABELS[role]}`} onPress={onPress} style={styles.row}>
      <RowSeparator />
      <View style={styles.titles}>
        <Text numberOfLines={1}>{name}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {exampleCells.join(' · ') || 'Empty'}
        </Text>
      </View>
      <Text weight="medium" color={roleColor}>
        {ROLE_LABELS[role]}
      </Text>
      <Icon name="unfold-more-horizontal" size={20} color={roleColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 5,
    gap: 4,
  },
  titles: { flex: 1, paddingRight: 8 },
});
