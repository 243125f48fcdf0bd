import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import type { Cue, CueFilter } from '@/src/project/types';
import { isCueFilterActive } from '@/src/screens/shared/useCueSearch';

import { useLibraryLayout } from '../useLibraryLayout';
import { CueRow } from './CueRow';
import { DraggedRow } from './DraggedRow';
import { MoveCueDialog } from './MoveCueDialog';
import { ShiftedRow } from './ShiftedRow';
import { useCueDrag } from './useCueDrag';
import { useRowActions } from './useRowActions';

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

export function CueList({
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
  const rowActions = useRowActions(listRef);
  const [cueToMove, setCueToMove] = useState<Cue | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToCue = useEffectEvent((cueId: string | null) => {
    const index = cues.findIndex(({ id }) => id === cueId);
    if (index >= 0 && !isCueFilterActive(filter))
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  useEffect(() => {
    if (isLoaded) scrollToCue(revealedCueId);
  }, [isLoaded, revealedCueId]);

  return (
    <View testID="cue-list-area" onLayout={handleLayout} style={styles.viewport}>
      <FlashList
        ref={listRef}
        data={cues}
        keyExtractor={(cue) => cue.id}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={drag === null}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item: cue, index }) => (
          <ShiftedRow index={index} rowHeight={rowHeight} drag={drag}>
            <CueRow
              cue={cue}
              isSelected={cue.id === selectedCueId}
              isDraggable={!isCueFilterActive(filter)}
              showsSends={isListWide}
              dragController={dragController}
              onOpen={onOpenCue}
              onAskPosition={setCueToMove}
              {...rowActions}
            />
          </ShiftedRow>
        )}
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
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
