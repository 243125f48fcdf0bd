import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SwitchRow } from '@/src/components/SwitchRow';
import { selectVisibleNotice } from '@/src/notices/noticeStore';
import { setUseSharedLayout } from '@/src/project/layout/cueLayout';
import { resizeGrid } from '@/src/project/layout/resizeGrid';
import { GRID_COLS_RANGE, GRID_ROWS_RANGE } from '@/src/project/limits';
import type { GridSize } from '@/src/project/types';
import { useNoticeStore } from '@/src/runtime/appContext';
import { useApplyEdit, useCurrentCue, useProjectStore } from '@/src/runtime/projectContext';

import { StatusLine } from '../StatusLine';
import { UndoableStepperRow } from '../UndoableStepperRow';

/** The project's grid size, and the current cue's `useSharedLayout` switch. */
export function GridSheet({ onClose }: { onClose: () => void }): ReactElement {
  const applyEdit = useApplyEdit();
  const { gridCols, gridRows } = useProjectStore(({ content }) => content.project);
  const cue = useCurrentCue();
  const notice = useNoticeStore(selectVisibleNotice);
  const isWarning = notice?.tone === 'warning';

  function setDimension(name: keyof GridSize, value: number): void {
    applyEdit((content) => resizeGrid(content, { ...content.project, [name]: value }), name);
  }

  return (
    <Sheet
      title="Grid"
      maxWidth={460}
      right={<IconButton icon="check" label="Close" variant="filled" onPress={onClose} />}
      onClose={onClose}
    >
      <FormScrollView contentStyle={styles.content}>
        <ListSection title="All cues">
          <UndoableStepperRow
            label="Columns"
            value={gridCols}
            range={GRID_COLS_RANGE}
            onChange={(value) => setDimension('gridCols', value)}
          />
          <UndoableStepperRow
            label="Rows"
            value={gridRows}
            range={GRID_ROWS_RANGE}
            onChange={(value) => setDimension('gridRows', value)}
          />
        </ListSection>
        <StatusLine
          text={isWarning ? notice.text : 'Fewer cells make bigger controls.'}
          isWarning={isWarning}
        />
        {cue && (
          <ListSection
            title="This cue"
            footer="Hides this cue’s own controls without deleting them."
          >
            <SwitchRow
              title="Shared controls only"
              value={cue.useSharedLayout}
              onChange={(value) =>
                applyEdit((content) => setUseSharedLayout(content, cue.id, value))
              }
            />
          </ListSection>
        )}
      </FormScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
