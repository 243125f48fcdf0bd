import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { moveCue } from '@/src/project/cues/cueEdits';
import type { Cue } from '@/src/project/types';
import { useApplyEdit } from '@/src/runtime/projectContext';
import { playImpactHaptic, playSelectionHaptic } from '@/src/services/haptics';

import { type DragSession, startDragSession } from './dragSession';

export interface ActiveDrag {
  cue: Cue;
  dropIndex: number;
  /** The row's top edge within the viewport when it was picked up. */
  startTop: number;
}

export interface DragController {
  /** The finger's vertical movement. The handle's gesture writes it on the UI thread. */
  translation: SharedValue<number>;
  /** The gesture that owns the drag, so that a second finger on another handle is ignored. */
  ownerHandlerTag: SharedValue<number | null>;
  startDrag: (fromIndex: number) => void;
  /** `finalTranslation` is null if the system cancelled the gesture. */
  endDrag: (finalTranslation: number | null) => void;
}

interface CueDragOptions {
  cues: readonly Cue[];
  rowHeight: number;
  viewportHeight: number;
}

export function useCueDrag(
  listRef: RefObject<FlashListRef<Cue> | null>,
  { cues, rowHeight, viewportHeight }: CueDragOptions,
): [ActiveDrag | null, DragController] {
  const applyEdit = useApplyEdit();
  const translation = useSharedValue(0);
  const ownerHandlerTag = useSharedValue<number | null>(null);
  const sessionRef = useRef<DragSession & { cueId: string }>(null);
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);
  useEffect(() => () => sessionRef.current?.stop(), []);

  const startDrag = useCallback(
    (fromIndex: number) => {
      const cue = cues[fromIndex];
      if (!cue || !listRef.current) return;
      const startScrollOffset = listRef.current.getAbsoluteLastScrollOffset();
      const startTop = fromIndex * rowHeight - startScrollOffset;
      const session = startDragSession({
        geometry: { rowHeight, rowCount: cues.length, viewportHeight },
        fromIndex,
        startScrollOffset,
        getTranslation: () => translation.get(),
        onScroll: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
        onDropIndexChange(dropIndex) {
          setActiveDrag({ cue, dropIndex, startTop });
          playSelectionHaptic();
        },
      });
      sessionRef.current = { ...session, cueId: cue.id };
      setActiveDrag({ cue, dropIndex: fromIndex, startTop });
      playImpactHaptic();
    },
    [cues, listRef, rowHeight, viewportHeight, translation],
  );

  const endDrag = useCallback(
    (finalTranslation: number | null) => {
      const session = sessionRef.current;
      if (!session) return;
      session.stop();
      sessionRef.current = null;
      setActiveDrag(null);
      if (finalTranslation === null) return;
      applyEdit((content) =>
        moveCue(content, session.cueId, session.getDropIndex(finalTranslation)),
      );
    },
    [applyEdit],
  );

  const controller = useMemo(
    () => ({ translation, ownerHandlerTag, startDrag, endDrag }),
    [translation, ownerHandlerTag, startDrag, endDrag],
  );
  return [activeDrag, controller];
}
