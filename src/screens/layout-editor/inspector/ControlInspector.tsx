import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, IconButton } from '@/src/components/Button';
import { MenuButton, type MenuItem } from '@/src/components/overlays/MenuButton';
import { SheetPanel } from '@/src/components/overlays/Sheet';
import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { KIND_NAMES } from '@/src/project/layout/controlNames';
import type { Control } from '@/src/project/types';
import { useNoticeStore } from '@/src/runtime/appContext';
import { usePerformStore } from '@/src/runtime/projectContext';

import { formatAddress } from '../addressText';
import type { LayoutEditorModel } from '../useLayoutEditor';
import { AppearanceSection } from './AppearanceSection';
import { InspectorColumns } from './InspectorColumns';
import { MidiSection } from './MidiSection';
import { PlacementPage } from './PlacementPage';
import { useControlForm } from './useControlForm';

interface ControlInspectorProps {
  editor: LayoutEditorModel;
  control: Control;
  hasTwoColumns: boolean;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** Edits the selected control. It is not modal: tapping another control inspects that one. */
export function ControlInspector({
  editor,
  control,
  hasTwoColumns,
  onClose,
  style,
}: ControlInspectorProps): ReactElement {
  const testControl = usePerformStore((state) => state.testControl);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [isPlacementOpen, setIsPlacementOpen] = useState(false);
  useAndroidBackButton(isPlacementOpen ? closePlacement : onClose, useIsFocused());

  function closePlacement(): void {
    setIsPlacementOpen(false);
  }

  function sendTest(): void {
    if (!testControl(control.id)) {
      showNotice('Not sent. Connect to your computer, then test again.', 'warning');
      return;
    }
    editor.confirmNumber(control.id);
    showNotice(`Sent ${formatAddress(control)}`);
  }

  const menuItems: MenuItem[] = [
    { label: 'Duplicate', icon: 'content-duplicate', onPress: editor.duplicateSelection },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: editor.deleteSelection,
      isDestructive: true,
    },
  ];

  return (
    <SheetPanel
      title={KIND_NAMES[control.kind]}
      left={
        isPlacementOpen ? (
          <IconButton icon="chevron-left" label="Back to all settings" onPress={closePlacement} />
        ) : (
          <MenuButton label="Control actions" items={menuItems} />
        )
      }
      right={
        <>
          <Button label="Test" onPress={sendTest} />
          <IconButton icon="check" label="Close inspector" variant="filled" onPress={onClose} />
        </>
      }
      onClose={onClose}
      style={style}
    >
      {isPlacementOpen ? (
        <PlacementPage key={control.id} control={control} hasTwoColumns={hasTwoColumns} />
      ) : (
        <SettingsPage
          key={control.id}
          control={control}
          hasTwoColumns={hasTwoColumns}
          onNumberChosen={() => editor.confirmNumber(control.id)}
          onOpenPlacement={() => setIsPlacementOpen(true)}
        />
      )}
    </SheetPanel>
  );
}

interface SettingsPageProps extends Pick<ControlInspectorProps, 'control' | 'hasTwoColumns'> {
  onNumberChosen: () => void;
  onOpenPlacement: () => void;
}

function SettingsPage({
  control,
  hasTwoColumns,
  onNumberChosen,
  onOpenPlacement,
}: SettingsPageProps): ReactElement {
  const form = useControlForm(control);
  return (
    <InspectorColumns hasTwoColumns={hasTwoColumns}>
      <AppearanceSection form={form} onOpenPlacement={onOpenPlacement} />
      <MidiSection form={form} onNumberChosen={onNumberChosen} />
    </InspectorColumns>
  );
}
