import { useEffect, useEffectEvent, useState } from "react";
import { useAutoRefetch, useIsScreenVisible } from "../../hooks/useAutoRefetch";
import type { QueryResult } from "../../services/data/pagedQuery";

/** For data that follows the ranking, which can change many times a second. */
export const RANKING_REFETCH_DELAY_MS = 2000;

/**
 * Refetches `query` `delayMs` after `revision` changes, as well as periodically. Changes during
 * the delay share one request; a change during a request causes another.
 */
export function useLiveRefetch(
  query: QueryResult<unknown>,
  revision: unknown,
  delayMs = 0,
): void {
  const isVisible = useIsScreenVisible();
  const [fetchedRevision, setFetchedRevision] = useState(revision);
  const isDue = isVisible && revision !== fetchedRevision && !query.isFetching;
  const refetchQuery = useEffectEvent(() => {
    setFetchedRevision(revision);
    query.refetch();
  });

  useAutoRefetch(query.refetch);
  useEffect(() => {
    if (isDue) {
      const timer = setTimeout(() => refetchQuery(), delayMs);
      return () => clearTimeout(timer);
    }
  }, [isDue, fetchedRevision, delayMs]);
}
