import type { Search } from '@brassard/domain/search/createSearch';
import { useEffect, useMemo, useReducer } from 'react';

/** Leaves most of each frame to typing and scrolling. */
const INDEXING_MS_AT_A_TIME = 6;
const REFRESH_RESULTS_MS = 200;
/** After the screen, and what it draws out of sight. */
const AHEAD_AFTER_MS = 400;

interface Indexing {
  fieldCount?: number;
  delayMs?: number;
  onProgress?(): void;
}

/** Indexes between frames, until the returned function is called. */
function keepIndexing(search: Search<unknown>, { fieldCount, delayMs, onProgress }: Indexing): () => void {
  const isDone = () => search.isIndexed(fieldCount);
  let timer = setTimeout(function indexMore() {
    const startedAt = performance.now();
    while (!isDone() && performance.now() - startedAt < INDEXING_MS_AT_A_TIME) search.indexSlice();
    if (!isDone()) timer = setTimeout(indexMore);
    onProgress?.();
  }, delayMs);
  return () => clearTimeout(timer);
}

/** Indexes the first field before anyone searches, so that a first key's best matches are already the final ones. */
export function useIndexAhead(search: Search<unknown>): void {
  useEffect(() => keepIndexing(search, { fieldCount: 1, delayMs: AHEAD_AFTER_MS }), [search]);
}

/**
 * Searches a long list without blocking a keystroke. The index is built from the moment this mounts, and until it is
 * complete the results are those found so far.
 */
export function useSearch<Item>(search: Search<Item>, query: string, first = 0) {
  const [refreshes, refresh] = useReducer((count: number) => count + 1, 0);
  const found = useMemo(
    () => ({
      results: search.findSoFar(query, first),
      isComplete: query.trim() === '' || search.isIndexed(),
      refreshes,
    }),
    [search, query, first, refreshes],
  );

  useEffect(() => {
    if (found.isComplete) return keepIndexing(search, {});
    let refreshedAt = performance.now();
    function onProgress() {
      if (!search.isIndexed() && performance.now() - refreshedAt < REFRESH_RESULTS_MS) return;
      refreshedAt = performance.now();
      refresh();
    }
    return keepIndexing(search, { onProgress });
  }, [search, found.isComplete]);

  return found;
}
