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
export function useRowActions(listRef: RefObject<FlashListRef<Cue> | null>): RowActions {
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
      onMove: (cue, toIndex) => applyAnimatedEdit((content) => moveCue(content, cue.id, toIndex)),
      onDuplicate: (cue) =>
        applyAnimatedEdit((content) => duplicateCue(content, cue.id, createUuid)),
      onDelete(cue) {
        applyAnimatedEdit((content) => deleteCue(content, cue.id));
        showNotice(`Deleted “${cue.title}”. Undo brings it back.`);
      },
    };
  }, [listRef, applyEdit, createUuid, showNotice, isMotionReduced]);
}
