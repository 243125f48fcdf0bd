import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/src/components/overlays/MenuButton';
import { Touchable } from '@/src/components/Touchable';
import type { Cue } from '@/src/project/types';
import { CueRowLabel } from '@/src/screens/shared/CueRowLabel';
import { useTheme } from '@/src/theme/useTheme';

import { SendSummary } from '../SendSummary';
import { DragHandle } from './DragHandle';
import type { DragController } from './useCueDrag';
import type { RowActions } from './useRowActions';

interface CueRowProps extends RowActions {
  cue: Cue;
  /** During a drag, the position that the cue would have after the drop. */
  displayedPosition: number;
  isSelected: boolean;
  isDraggable: boolean;
  showsSends: boolean;
  dragController: DragController;
  onOpen: (cue: Cue) => void;
  onAskPosition: (cue: Cue) => void;
}

export const CueRow = memo(function CueRow({
  cue,
  displayedPosition,
  isSelected,
  isDraggable,
  showsSends,
  dragController,
  ...actions
}: CueRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.border },
        isSelected && { backgroundColor: colors.surface },
      ]}
    >
      {isSelected && <View style={[styles.selectionMark, { backgroundColor: colors.tint }]} />}
      <Touchable
        accessibilityHint="Edits this cue"
        onPress={() => actions.onOpen(cue)}
        style={styles.content}
      >
        <CueRowLabel cue={{ ...cue, position: displayedPosition }} />
        {showsSends && <SendSummary cue={cue} />}
      </Touchable>
      <MenuButton
        label={`Actions for ${cue.title}`}
        variant="plain"
        color="textMuted"
        items={[
          {
            label: 'Move to position',
            icon: 'swap-vertical',
            onPress: () => actions.onAskPosition(cue),
          },
          { label: 'Duplicate', icon: 'content-copy', onPress: () => actions.onDuplicate(cue) },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => actions.onDelete(cue),
          },
        ]}
      />
      <DragHandle
        cue={cue}
        isEnabled={isDraggable}
        controller={dragController}
        onMove={actions.onMove}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    gap: 8,
  },
  selectionMark: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
