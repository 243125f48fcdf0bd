import { useEffect, useMemo, useState } from 'react';

import type { Cue, CueFilter } from '@/src/project/types';
import { useNoticeStore } from '@/src/runtime/appContext';
import { useProjectSession, useProjectStore } from '@/src/runtime/projectContext';

export function isCueFilterActive({ text, key, minTempo, maxTempo }: CueFilter): boolean {
  return text.trim() !== '' || key !== null || minTempo !== null || maxTempo !== null;
}

/**
 * Returns the cues that match `filter`, in setlist order. The previous result stays until the
 * query answers. `filter` must keep its identity while it is unchanged.
 */
export function useCueSearch(filter: CueFilter): readonly Cue[] {
  const { searchCues } = useProjectSession();
  const cues = useProjectStore((state) => state.content.cues);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [matchingIds, setMatchingIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = isCueFilterActive(filter);
  if (!isActive && matchingIds) setMatchingIds(null);

  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    searchCues(filter).then(
      (cueIds) => {
        if (isCurrent) setMatchingIds(new Set(cueIds));
      },
      () => showNotice('Search didn’t work. Try again.', 'warning'),
    );
    return () => {
      isCurrent = false;
    };
  }, [isActive, filter, cues, searchCues, showNotice]);

  return useMemo(
    () => (matchingIds ? cues.filter(({ id }) => matchingIds.has(id)) : cues),
    [cues, matchingIds],
  );
}
