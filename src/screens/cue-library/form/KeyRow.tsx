import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ListRow } from '@/src/components/ListRow';
import type { CueFormValues } from '@/src/project/cues/cueForm';
import { formatMusicalKey } from '@/src/project/musicalKeys';

import { KeyPickerSheet } from '../KeyPickerSheet';

export function KeyRow({ control }: { control: Control<CueFormValues> }): ReactElement {
  const { field } = useController({ control, name: 'key' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Key"
        value={field.value ? formatMusicalKey(field.value) : 'None'}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <KeyPickerSheet
          value={field.value}
          emptyLabel="No key"
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
