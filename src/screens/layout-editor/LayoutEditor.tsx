import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { RADII } from '@/src/theme/tokens';

import { EditorHeader } from './EditorHeader';
import { EditorToolbar, TOOLBAR_HEIGHT } from './EditorToolbar';
import { EditorGrid } from './grid/EditorGrid';
import { ControlInspector } from './inspector/ControlInspector';
import { AutoAssignSheet } from './sheets/AutoAssignSheet';
import { CopyLayoutSheet } from './sheets/CopyLayoutSheet';
import { GridSheet } from './sheets/GridSheet';
import { KindPickerSheet } from './sheets/KindPickerSheet';
import { useLayoutEditor } from './useLayoutEditor';

const TWO_COLUMN_INSPECTOR_HEIGHT = 392;
const ONE_COLUMN_INSPECTOR_HEIGHT_RATIO = 0.51;
/** The inspector's header and one row. A keyboard that leaves less pushes the editor's header out. */
const MIN_BODY_HEIGHT = 120;

interface LayoutEditorProps {
  /** True if the pane has room for a one-row header and a two-column inspector. */
  isWide: boolean;
  onDone: () => void;
  /** Null while the setlist is visible beside the editor. */
  onOpenSetlist: (() => void) | null;
}

/** Edit mode of the Perform screen. It fills the pane and is mounted from Edit to Done. */
export function LayoutEditor({ isWide, onDone, onOpenSetlist }: LayoutEditorProps): ReactElement {
  const editor = useLayoutEditor();
  const { isShort } = useWindowLayout();
  const windowHeight = useWindowDimensions().height;
  const { sheet } = editor;
  const inspectedControl = sheet?.name === 'inspector' ? editor.selectedControl : null;
  const inspectorHeight = isWide
    ? TWO_COLUMN_INSPECTOR_HEIGHT
    : windowHeight * ONE_COLUMN_INSPECTOR_HEIGHT_RATIO;
  // In a short window the inspector replaces the toolbar beside the grid. Otherwise it covers both.
  const coveredHeight = inspectedControl && !isShort ? inspectorHeight - TOOLBAR_HEIGHT : 0;
  const hasToolbar = !(inspectedControl && isShort);

  function closeSheet(): void {
    editor.setSheet(null);
  }

  return (
    <View style={styles.editor}>
      <EditorHeader
        editor={editor}
        isSingleRow={isWide || isShort}
        onDone={onDone}
        onOpenSetlist={onOpenSetlist}
      />
      <View style={[styles.body, isShort && styles.row]}>
        <EditorGrid editor={editor} coveredHeight={coveredHeight} />
        {hasToolbar && <EditorToolbar editor={editor} isVertical={isShort} />}
        {inspectedControl && (
          <ControlInspector
            editor={editor}
            control={inspectedControl}
            hasTwoColumns={isWide && !isShort}
            onClose={closeSheet}
            style={
              isShort ? styles.sideInspector : [styles.bottomInspector, { height: inspectorHeight }]
            }
          />
        )}
      </View>

      {sheet?.name === 'kindPicker' && (
        <KindPickerSheet
          onSelect={(kind) => editor.createControl(kind, sheet.cell)}
          onClose={closeSheet}
        />
      )}
      <AutoAssignSheet {...editor.autoAssign} />
      {sheet?.name === 'copyLayout' && <CopyLayoutSheet onClose={closeSheet} />}
      {sheet?.name === 'grid' && <GridSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, justifyContent: 'flex-end' },
  body: { flex: 1, minHeight: MIN_BODY_HEIGHT, marginTop: 4, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  bottomInspector: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
  // `body` would clip a shadow on three sides.
  sideInspector: {
    width: 390,
    maxWidth: '58%',
    marginTop: 8,
    borderWidth: 1,
    borderTopWidth: 1,
    borderRadius: RADII.sheet,
    boxShadow: 'none',
  },
});
