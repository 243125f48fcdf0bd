import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/src/components/Button';
import { HeaderBar } from '@/src/components/HeaderBar';
import { Text } from '@/src/components/Text';
import { describeDuplicates } from '@/src/project/layout/describeDuplicates';
import type { Cue, ProjectContent } from '@/src/project/types';
import { useCurrentCue, useProjectStore } from '@/src/runtime/projectContext';
import { useInlineNotice } from '@/src/screens/shared/NoticeHost';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { HistoryButtons } from './HistoryButtons';
import { ScopePicker } from './ScopePicker';
import { StatusLine } from './StatusLine';
import type { LayoutEditorModel } from './useLayoutEditor';

interface EditorHeaderProps {
  editor: LayoutEditorModel;
  isSingleRow: boolean;
  onDone: () => void;
  onOpenSetlist: (() => void) | null;
}

/** The editor's buttons and its notices, which it draws itself so that they cover no control. */
export function EditorHeader({
  editor,
  isSingleRow,
  onDone,
  onOpenSetlist,
}: EditorHeaderProps): ReactElement {
  const cue = useCurrentCue();
  const content = useProjectStore((state) => state.content);
  const notice = useInlineNotice(useIsFocused());
  const isWarning = notice?.tone === 'warning';
  // In a single row, a warning needs the label's width.
  const hasScopeLabel = !(isSingleRow && isWarning);

  const doneButton = <IconButton icon="check" label="Done" variant="filled" onPress={onDone} />;
  const setlistButton = onOpenSetlist && (
    <Button label="Setlist" size="small" onPress={onOpenSetlist} style={styles.setlistButton} />
  );
  const scopePicker = (
    <View style={styles.scope}>
      {hasScopeLabel && (
        <Text
          aria-hidden
          variant="subhead"
          color="textMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Add to
        </Text>
      )}
      <ScopePicker
        label="Add to"
        cueId={editor.newControlCueId}
        onChange={(cueId) => editor.setAddingShared(cueId === null)}
      />
    </View>
  );

  if (isSingleRow) {
    return (
      <HeaderBar
        left={
          <>
            {setlistButton}
            <HistoryButtons />
          </>
        }
        right={
          <>
            {scopePicker}
            {doneButton}
          </>
        }
        title={isWarning ? undefined : 'Editing layout'}
        subtitle={isWarning ? undefined : (notice?.text ?? formatSubtitle(cue))}
      >
        {isWarning && <StatusLine text={notice.text} isWarning />}
      </HeaderBar>
    );
  }

  return (
    <View>
      <HeaderBar
        left={<HistoryButtons />}
        right={doneButton}
        title="Editing layout"
        subtitle={formatSubtitle(cue)}
      />
      <View style={styles.lowerRows}>
        <View style={styles.row}>
          {setlistButton}
          {scopePicker}
        </View>
        <StatusLine text={notice?.text ?? getHint(content, editor)} isWarning={isWarning} />
      </View>
    </View>
  );
}

function formatSubtitle(cue: Cue | null): string {
  if (!cue) return 'Shared controls';
  return `${cue.position + 1} · ${cue.title}${cue.useSharedLayout ? ' · Shared only' : ''}`;
}

function getHint(
  content: ProjectContent,
  { controls, selectedControl, sheet }: LayoutEditorModel,
): string {
  if (controls.length === 0) return 'Tap a cell to add your first control.';
  if (!selectedControl) return 'Tap a control to edit it, or drag it to move it.';
  const duplicateText = describeDuplicates(content, selectedControl);
  if (duplicateText) return duplicateText;
  if (sheet?.name === 'inspector') return 'Start MIDI learn in your software, then tap Test.';
  return 'Tap to edit, drag to move, or drag a corner to resize.';
}

const styles = StyleSheet.create({
  lowerRows: { paddingHorizontal: 16, paddingTop: 8, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  setlistButton: { flexShrink: 1 },
  scope: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', gap: 10 },
});
