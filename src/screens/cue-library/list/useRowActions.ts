import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { deleteCue, duplicateCue, moveCue } from '@/src/project/cues/cueEdits';
import type { ContentEdit } from '@/src/project/projectStore';
import type { Cue } from '@/src/project/types';
import { useNoticeStore, useServices } from '@/src/runtime/appContext';
import { useApplyEdit } from '@/src/runtime/projectContext';
import { TRANSITION_MS } from '@/src/theme/tokens';

export interface RowActions {
  onMove: (cue: Cue, toIndex: number) => void;
  onDuplicate: (cue: Cue) => void;
  onDelete: (cue: Cue) => void;
}

/** Returns the edits that a row offers. Each is one undo step, and animates the list. */
export function useRowActions(
  listRef: RefObject<FlashListRef<Cue> | null>,
  isFiltered: boolean,
): RowActions {
  const { createUuid } = useServices();
  const showNotice = useNoticeStore((state) => state.showNotice);
  const applyEdit = useApplyEdit();
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    function applyAnimatedEdit(edit: ContentEdit): void {
      if (!isMotionReduced) {
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(
          LayoutAnimation.create(TRANSITION_MS, 'easeInEaseOut', 'opacity'),
        );
      }
      applyEdit(edit);
    }

    return {
      onMove(cue, toIndex) {
        applyAnimatedEdit((content) => moveCue(content, cue.id, toIndex));
        if (!isFiltered && listRef.current) revealRow(listRef.current, toIndex);
      },
      onDuplicate: (cue) =>
        applyAnimatedEdit((content) => duplicateCue(content, cue.id, createUuid)),
      onDelete(cue) {
        applyAnimatedEdit((content) => deleteCue(content, cue.id));
        showNotice(`Deleted “${cue.title}”. Undo brings it back.`);
      },
    };
  }, [listRef, isFiltered, applyEdit, createUuid, showNotice, isMotionReduced]);
}

function revealRow(list: FlashListRef<Cue>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index <= startIndex || index >= endIndex) {
    void list.scrollToIndex({ index, viewPosition: 0.5 });
  }
}
