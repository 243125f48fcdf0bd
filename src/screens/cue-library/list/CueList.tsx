import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import type { Cue, CueFilter } from '@/src/project/types';
import { isCueFilterActive } from '@/src/screens/shared/useCueSearch';

import { useLibraryLayout } from '../useLibraryLayout';
import { CueRow } from './CueRow';
import { DraggedRow } from './DraggedRow';
import { getRowShift } from './dragGeometry';
import { MoveCueDialog } from './MoveCueDialog';
import { ShiftedRow } from './ShiftedRow';
import { useCueDrag } from './useCueDrag';
import { useRowActions } from './useRowActions';

const OFFSCREEN_ROW_COUNT = 4;
/** Otherwise the list follows its first visible row when that row is moved. */
const FIXED_SCROLL_POSITION = { disabled: true };

export interface CueListProps {
  /** The cues that match `filter`. */
  cues: readonly Cue[];
  filter: CueFilter;
  selectedCueId: string | null;
  /** The list scrolls to this cue whenever the id changes. */
  revealedCueId: string | null;
  onOpenCue: (cue: Cue) => void;
}

export const CueList = memo(function CueList({
  cues,
  filter,
  selectedCueId,
  revealedCueId,
  onOpenCue,
}: CueListProps): ReactElement {
  const { rowHeight, isListWide } = useLibraryLayout();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const [size, handleLayout] = useMeasuredSize();
  const viewportHeight = size?.height ?? 0;
  const [drag, dragController] = useCueDrag(listRef, { cues, rowHeight, viewportHeight });
  const isFiltered = isCueFilterActive(filter);
  const rowActions = useRowActions(listRef, isFiltered);
  const [cueToMove, setCueToMove] = useState<Cue | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const lastRevealedIdRef = useRef<string>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  useEffect(() => {
    if (!isLoaded || isFiltered || revealedCueId === lastRevealedIdRef.current) return;
    lastRevealedIdRef.current = revealedCueId;
    const index = cues.findIndex(({ id }) => id === revealedCueId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [cues, isFiltered, isLoaded, revealedCueId]);

  function renderRow({ item: cue }: ListRenderItemInfo<Cue>): ReactElement {
    const shift = drag ? getRowShift(cue.position, drag.cue.position, drag.dropIndex) : 0;
    return (
      <ShiftedRow
        rowHeight={rowHeight}
        shift={shift}
        isDragActive={drag !== null}
        isHidden={cue.id === drag?.cue.id}
      >
        <CueRow
          cue={cue}
          displayedPosition={cue.position + shift}
          isSelected={cue.id === selectedCueId}
          isDraggable={!isFiltered}
          showsSends={isListWide}
          dragController={dragController}
          onOpen={onOpenCue}
          onAskPosition={setCueToMove}
          {...rowActions}
        />
      </ShiftedRow>
    );
  }

  return (
    <View testID="cue-list-area" onLayout={handleLayout} style={styles.viewport}>
      <FlashList
        ref={listRef}
        data={cues}
        keyExtractor={(cue) => cue.id}
        drawDistance={OFFSCREEN_ROW_COUNT * rowHeight}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        scrollEnabled={drag === null}
        onLoad={() => setIsLoaded(true)}
        renderItem={renderRow}
      />
      {drag && (
        <DraggedRow
          drag={drag}
          translation={dragController.translation}
          rowHeight={rowHeight}
          viewportHeight={viewportHeight}
        />
      )}
      {cueToMove && (
        <MoveCueDialog
          cue={cueToMove}
          onMove={rowActions.onMove}
          onClose={() => setCueToMove(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
