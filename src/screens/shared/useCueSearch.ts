import { useEffect, useMemo, useState } from 'react';

import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import type { Cue, CueFilter } from '@/src/project/types';
import { useNoticeStore } from '@/src/runtime/appContext';
import { useProjectSession, useProjectStore } from '@/src/runtime/projectContext';

export function isCueFilterActive({ text, key, minTempo, maxTempo }: CueFilter): boolean {
  return text.trim() !== '' || key !== null || minTempo !== null || maxTempo !== null;
}

interface CueSearchResult {
  /** In setlist order. */
  cues: readonly Cue[];
  /** The filter that produced `cues`. It lags behind the requested one until the query answers. */
  appliedFilter: CueFilter;
}

interface QueryResult {
  filter: CueFilter;
  cueIds: ReadonlySet<string>;
}

/** Returns the cues that match `filter`, which must keep its identity while it is unchanged. */
export function useCueSearch(filter: CueFilter): CueSearchResult {
  const { searchCues } = useProjectSession();
  const cues = useProjectStore((state) => state.content.cues);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [result, setResult] = useState<QueryResult | null>(null);
  const isActive = isCueFilterActive(filter);
  if (!isActive && result) setResult(null);

  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    searchCues(filter).then(
      (cueIds) => {
        if (isCurrent) setResult({ filter, cueIds: new Set(cueIds) });
      },
      () => showNotice('Search didn’t work. Try again.', 'warning'),
    );
    return () => {
      isCurrent = false;
    };
  }, [isActive, filter, cues, searchCues, showNotice]);

  return useMemo(() => {
    if (!result) return { cues, appliedFilter: EMPTY_CUE_FILTER };
    return { cues: cues.filter(({ id }) => result.cueIds.has(id)), appliedFilter: result.filter };
  }, [cues, result]);
}
