import type { Search } from '@brassard/domain/search/createSearch';
import { useEffect, useMemo, useReducer } from 'react';

/** Leaves most of each frame to typing and scrolling. */
const INDEXING_MS_AT_A_TIME = 6;
const REFRESH_RESULTS_MS = 200;

/**
 * Searches a long list without blocking a keystroke. The index is built between frames from the moment this
 * mounts, and until it is complete the results are those found so far.
 */
export function useSearch<Item>(search: Search<Item>, query: string, first = 0) {
  const [refreshes, refresh] = useReducer((count: number) => count + 1, 0);
  const isBlank = query.trim() === '';

  useEffect(() => {
    if (search.isIndexed()) return;
    let refreshedAt = performance.now();
    let timer = setTimeout(function indexMore() {
      const startedAt = performance.now();
      do search.indexSlice();
      while (!search.isIndexed() && performance.now() - startedAt < INDEXING_MS_AT_A_TIME);

      if (!search.isIndexed()) timer = setTimeout(indexMore);
      if (!isBlank && (search.isIndexed() || startedAt - refreshedAt > REFRESH_RESULTS_MS)) {
        refreshedAt = startedAt;
        refresh();
      }
    });
    return () => clearTimeout(timer);
  }, [search, isBlank]);

  return useMemo(
    () => ({ results: search.findSoFar(query, first), isComplete: isBlank || search.isIndexed(), refreshes }),
    [search, query, first, isBlank, refreshes],
  );
}
