import type { QueryResult } from "./pagedQuery";

type QueryResults<Data> = { [Index in keyof Data]: QueryResult<Data[Index]> };

/** Returns one result that has data once all of `queries` have. */
export function combineQueries<Data extends unknown[]>(
  ...queries: QueryResults<Data>
): QueryResult<Data> {
  const data = queries.map((query) => query.currentData);
  return {
    currentData: data.includes(undefined) ? undefined : (data as Data),
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
