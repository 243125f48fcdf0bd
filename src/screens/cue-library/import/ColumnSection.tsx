import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/Chip';
import { ListSection } from '@/src/components/ListSection';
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
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.columns}>
        {listDraftColumns(draft).map((column) => (
          <ColumnCard key={column.index} column={column} onPress={() => setOpenColumn(column)} />
        ))}
      </ScrollView>
      <SwitchRow
        title={`Row ${firstRowNumber} is a header`}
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

interface ColumnCardProps {
  column: DraftColumn;
  onPress: () => void;
}

function ColumnCard({
  column: { name, role, exampleCells },
  onPress,
}: ColumnCardProps): ReactElement {
  const isIgnored = role === 'ignored';
  return (
    <Touchable aria-label={`${name}: ${ROLE_LABELS[role]}`} onPress={onPress} style={styles.column}>
      <Chip label={ROLE_LABELS[role]} trailingIcon="chevron-down" isSelected={!isIgnored} />
      <View style={styles.cells}>
        <Text
          variant="caption"
          weight="semibold"
          color={isIgnored ? 'textMuted' : 'textPrimary'}
          numberOfLines={1}
        >
          {name}
        </Text>
        {exampleCells.map((cell, index) => (
          <Text key={index} variant="caption" color="textMuted" numberOfLines={1}>
            {cell}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  columns: { padding: 12, gap: 8 },
  column: { alignItems: 'flex-start', gap: 6 },
  cells: { maxWidth: 140, paddingLeft: 12 },
});
