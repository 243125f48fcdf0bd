import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { PerformState } from '@/src/perform/types';
import { findCue } from '@/src/project/findCue';
import type { Cue } from '@/src/project/types';
import { useProjectSession } from '@/src/runtime/projectContext';
import { playSelectionHaptic } from '@/src/services/haptics';

import { createScrollTracker } from './scrollTracker';
import { SetlistRow } from './SetlistRow';

/** Where the current cue ends up after an automatic scroll: 0 is the top and 1 the bottom. */
const CURRENT_CUE_VIEW_POSITION = 0.3;

interface SetlistProps {
  cues: readonly Cue[];
  /** For the whole setlist: scrolls when the current or standby cue nears an edge. */
  followsCurrentCue: boolean;
  onCueSelected?: () => void;
}

function getFollowedCueId({ standbyCueId, currentCueId }: PerformState): string | null {
  return standbyCueId ?? currentCueId;
}

/** A virtualised list of cues. A cue change renders only the rows that it affects. */
export function Setlist({ cues, followsCurrentCue, onCueSelected }: SetlistProps): ReactElement {
  const { performStore } = useProjectSession();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const isHandlingTapRef = useRef(false);
  const [scrollTracker] = useState(createScrollTracker);
  const [isLoaded, setIsLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!followsCurrentCue || !isLoaded) return;

    function revealFollowedCue(animated: boolean): void {
      const index = findCue(cues, getFollowedCueId(performStore.getState()))?.position;
      if (!listRef.current || index === undefined) return;
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (index > startIndex && index + 1 < endIndex) return;
      scrollTracker.recordAutomaticScroll();
      void listRef.current.scrollToIndex({
        index,
        viewPosition: CURRENT_CUE_VIEW_POSITION,
        animated,
      });
    }

    revealFollowedCue(false);
    return performStore.subscribe((state, previousState) => {
      if (getFollowedCueId(state) === getFollowedCueId(previousState)) return;
      // A tapped row stays where it is, so that a second tap cannot land on another cue.
      if (!isHandlingTapRef.current) revealFollowedCue(!isMotionReduced);
    });
  }, [cues, followsCurrentCue, isLoaded, isMotionReduced, performStore, scrollTracker]);

  const handleSelect = useCallback(
    (cueId: string) => {
      if (scrollTracker.isStoppingTap()) return;
      isHandlingTapRef.current = true;
      performStore.getState().selectCue(cueId);
      isHandlingTapRef.current = false;
      playSelectionHaptic();
      onCueSelected?.();
    },
    [scrollTracker, performStore, onCueSelected],
  );

  return (
    <FlashList
      ref={listRef}
      data={cues}
      keyExtractor={(cue) => cue.id}
      renderItem={({ item, index }) => (
        <SetlistRow cue={item} cueIdBelow={cues[index + 1]?.id} onSelect={handleSelect} />
      )}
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
