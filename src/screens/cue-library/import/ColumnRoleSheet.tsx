import type { ReactElement } from 'react';

import { FormScrollView } from '@/src/components/FormScrollView';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import type { DraftColumn } from '@/src/import-export/setlist/importDraft';
import { COLUMN_ROLES, type ColumnRole } from '@/src/import-export/setlist/types';

export const ROLE_LABELS: Record<ColumnRole, string> = {
  title: 'Title',
  scene: 'Scene',
  tempo: 'Tempo',
  key: 'Key',
  notes: 'Notes',
  program: 'Program',
  ignored: 'Ignored',
};

interface ColumnRoleSheetProps {
  column: DraftColumn;
  onChange: (role: ColumnRole) => void;
  onClose: () => void;
}

export function ColumnRoleSheet({ column, onChange, onClose }: ColumnRoleSheetProps): ReactElement {
  function pickRole(role: ColumnRole): void {
    if (role !== column.role) onChange(role);
    onClose();
  }

  return (
    <Sheet title={column.name} subtitle="What is in this column?" maxWidth={420} onClose={onClose}>
      <FormScrollView>
        <ListSection>
          {COLUMN_ROLES.map((role) => (
            <ListRow
              key={role}
              role="radio"
              aria-checked={role === column.role}
              title={ROLE_LABELS[role]}
              accessory={role === column.role && <Icon name="check" />}
              onPress={() => pickRole(role)}
            />
          ))}
        </ListSection>
      </FormScrollView>
    </Sheet>
  );
}
