import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useProjectStore } from '@/src/runtime/projectContext';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';

import type { LayoutEditorModel } from './useLayoutEditor';

export const TOOLBAR_HEIGHT = 48;

interface Tool {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

interface EditorToolbarProps {
  editor: LayoutEditorModel;
  /** True on a phone in landscape, where the grid needs the height. */
  isVertical: boolean;
}

export function EditorToolbar({ editor, isVertical }: EditorToolbarProps): ReactElement {
  const { gridCols, gridRows } = useProjectStore(({ content }) => content.project);
  const hasNoSelection = editor.selectedControl === null;
  const tools: Tool[] = [
    { label: 'Add', icon: 'plus-box-outline', onPress: () => editor.openKindPicker(null) },
    {
      label: 'Auto-assign',
      icon: 'auto-fix',
      onPress: () => editor.autoAssign.assignNumbers(),
    },
    {
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: editor.duplicateSelection,
      disabled: hasNoSelection,
    },
    {
      label: 'Copy layout',
      icon: 'content-copy',
      onPress: () => editor.setSheet({ name: 'copyLayout' }),
    },
    {
      label: `Grid ${gridCols} × ${gridRows}`,
      icon: 'grid',
      onPress: () => editor.setSheet({ name: 'grid' }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: editor.deleteSelection,
      disabled: hasNoSelection,
    },
  ];

  return (
    <View
      role="toolbar"
      aria-hidden={editor.sheet?.name === 'inspector'}
      style={isVertical ? styles.verticalToolbar : styles.horizontalToolbar}
    >
      {tools.map(({ label, icon, ...touchableProps }) => (
        <Touchable key={icon} aria-label={label} style={styles.tool} {...touchableProps}>
          <Icon name={icon} color="textPrimary" />
          {/* Like a tab bar's, six labels share one row, so they keep their size. */}
          <Text color="textMuted" allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontalToolbar: { flexDirection: 'row', height: TOOLBAR_HEIGHT, paddingHorizontal: 8 },
  verticalToolbar: { width: 80, paddingTop: 8, paddingRight: 8 },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11, lineHeight: 14 },
});
