import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { Cue } from '@/src/project/types';
import { usePerformStore } from '@/src/runtime/projectContext';
import { playSelectionHaptic } from '@/src/services/haptics';

import { useAdjacentCues } from '../useAdjacentCues';
import { createScrollTracker } from './scrollTracker';
import { SetlistRow } from './SetlistRow';

/** Where the current cue ends up after an automatic scroll: 0 is the top and 1 the bottom. */
const CURRENT_CUE_VIEW_POSITION = 0.3;

interface SetlistProps {
  cues: readonly Cue[];
  /** Scrolls to the current cue, or in GO mode the standby cue, when it nears an edge. */
  followsCurrentCue: boolean;
  onCueSelected?: () => void;
}

/** A virtualised list of cues. Tapping a cue selects it. */
export function Setlist({ cues, followsCurrentCue, onCueSelected }: SetlistProps): ReactElement {
  const currentCueId = usePerformStore((state) => state.currentCueId);
  const standbyCueId = usePerformStore((state) => state.standbyCueId);
  const selectCue = usePerformStore((state) => state.selectCue);
  const { nextCue, isGoMode } = useAdjacentCues();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const tappedCueIdRef = useRef<string>(null);
  const [scrollTracker] = useState(createScrollTracker);
  const [isLoaded, setIsLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const followedCueId = followsCurrentCue ? (standbyCueId ?? currentCueId) : null;
  const followedIndex = cues.findIndex(({ id }) => id === followedCueId);

  useEffect(() => {
    // A tapped row stays where it is, so that a second tap cannot land on another cue.
    if (tappedCueIdRef.current === followedCueId) return;
    tappedCueIdRef.current = null;
    if (!isLoaded || !listRef.current || followedIndex === -1) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (followedIndex > startIndex && followedIndex + 1 < endIndex) return;
    scrollTracker.recordAutomaticScroll();
    void listRef.current.scrollToIndex({
      index: followedIndex,
      viewPosition: CURRENT_CUE_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [followedCueId, followedIndex, isLoaded, isMotionReduced, scrollTracker]);

  const handleSelect = useCallback(
    (cueId: string) => {
      if (scrollTracker.isStoppingTap()) return;
      tappedCueIdRef.current = cueId;
      selectCue(cueId);
      playSelectionHaptic();
      onCueSelected?.();
    },
    [scrollTracker, selectCue, onCueSelected],
  );

  const nextTag = isGoMode ? 'Standby' : 'Next';
  const renderRow: ListRenderItem<Cue> = ({ item, index }) => (
    <SetlistRow
      cue={item}
      isCurrent={item.id === currentCueId}
      tag={item.id === nextCue?.id ? nextTag : null}
      hasSeparator={item.id !== currentCueId && cues[index + 1]?.id !== currentCueId}
      onSelect={handleSelect}
    />
  );

  return (
    <FlashList
      ref={listRef}
      data={cues}
      keyExtractor={(cue) => cue.id}
      renderItem={renderRow}
      // On Android, React Native's own scroll view cancels the gestures of held controls.
      renderScrollComponent={ScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="always"
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={scrollTracker.recordDragStart}
      onScroll={scrollTracker.recordScroll}
    />
  );
}
