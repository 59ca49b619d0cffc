import type { UnknownAction } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query/react";
import { baseApi } from "../services/data/baseApi";

export type ApiState = ReturnType<typeof baseApi.reducer>;
type Queries = ApiState["queries"];
type Query = Queries[string];

// Android cannot read a storage entry above about 2 MB, and a character takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600_000;

/**
 * RTK Query removes an entry that no screen shows once it expires or a mutation invalidates it.
 * Those entries are what the app shows offline, and every screen revalidates on mount anyway.
 */
export function reduceWithoutEviction(
  state: ApiState | undefined,
  action: UnknownAction,
): ApiState {
  const isEviction = baseApi.internalActions.removeQueryResult.match(action);
  return state && isEviction ? state : baseApi.reducer(state, action);
}

function getPriority(query: Query): number {
  // The Register sells from listOnSaleHunts, so nothing may displace it.
  return query?.endpointName === "listOnSaleHunts"
    ? Number.MAX_SAFE_INTEGER
    : (query?.fulfilledTimeStamp ?? 0);
}

/** Returns the last good result of the newest queries that fit in MAX_CACHE_LENGTH. */
export function selectPersistedQueries(
  queries: Queries,
): Record<string, object> {
  const entries = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined)
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));
  const persistedQueries: Record<string, object> = {};
  let remainingLength = MAX_CACHE_LENGTH;
  for (const [cacheKey, query] of entries) {
    const length = JSON.stringify([cacheKey, query]).length;
    if (length <= remainingLength) {
      persistedQueries[cacheKey] = {
        ...query,
        status: QueryStatus.fulfilled,
        error: undefined,
      };
      remainingLength -= length;
    }
  }
  return persistedQueries;
}
