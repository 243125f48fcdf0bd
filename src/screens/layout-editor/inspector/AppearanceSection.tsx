import { type ReactElement, useState } from 'react';

import { Icon, type IconName, isIconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SegmentedControl, type SegmentOption } from '@/src/components/SegmentedControl';
import { TextFieldRow } from '@/src/components/TextFieldRow';
import { setControlOwner } from '@/src/project/layout/editControl';
import { MAX_CONTROL_LABEL_LENGTH } from '@/src/project/limits';
import type { Orientation } from '@/src/project/types';
import { useApplyEdit } from '@/src/runtime/projectContext';
import { getControlColors } from '@/src/screens/shared/controls/controlColors';
import { useTheme } from '@/src/theme/useTheme';

import { IconPickerSheet } from '../icon-picker/IconPickerSheet';
import { formatIconName } from '../icon-picker/iconRows';
import { ScopePicker } from '../ScopePicker';
import { useEndUndoStep } from '../useEndUndoStep';
import { ColorSwatches } from './ColorSwatches';
import type { ControlForm } from './useControlForm';

const ORIENTATION_OPTIONS: SegmentOption<Orientation>[] = [
  { label: 'Vertical', value: 'vertical' },
  { label: 'Horizontal', value: 'horizontal' },
];

interface AppearanceSectionProps {
  form: ControlForm;
  onOpenPlacement: () => void;
}

export function AppearanceSection({ form, onOpenPlacement }: AppearanceSectionProps): ReactElement {
  const applyEdit = useApplyEdit();
  const endUndoStep = useEndUndoStep();
  const { values, setField, typeField } = form;

  return (
    <ListSection title="Appearance">
      <TextFieldRow
        label="Label"
        value={values.label}
        onChangeText={(label) => typeField('label', label)}
        onBlur={endUndoStep}
        maxLength={MAX_CONTROL_LABEL_LENGTH}
        placeholder="None"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <IconRow form={form} />
      <ColorSwatches value={values.color} onChange={(color) => setField('color', color)} />
      {values.kind === 'fader' && (
        <ListRow title="Orientation">
          <SegmentedControl
            label="Orientation"
            options={ORIENTATION_OPTIONS}
            value={values.orientation}
            onChange={(orientation) => setField('orientation', orientation)}
          />
        </ListRow>
      )}
      <ListRow title="Show on">
        <ScopePicker
          label="Show on"
          cueId={values.cueId}
          onChange={(cueId) => applyEdit((content) => setControlOwner(content, values.id, cueId))}
        />
      </ListRow>
      <ListRow
        title="Position and size"
        value={`${values.w} × ${values.h}`}
        hasChevron
        onPress={onOpenPlacement}
      />
    </ListSection>
  );
}

function IconRow({ form }: { form: ControlForm }): ReactElement {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, color } = form.values;
  const hasIcon = isIconName(icon);

  function selectIcon(name: IconName | null): void {
    form.setField('icon', name);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        title="Icon"
        aria-label={`Icon, ${hasIcon ? formatIconName(icon) : 'none'}`}
        value={hasIcon ? undefined : 'None'}
        accessory={
          hasIcon && (
            <Icon name={icon} customColor={getControlColors(color, colors.card).restIcon} />
          )
        }
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <IconPickerSheet
          selectedName={icon}
          onSelect={selectIcon}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
