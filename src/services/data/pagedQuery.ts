import { useMemo } from "react";
import { generatedApi, type addTagTypes } from "./generatedApi";
import type { HttpRequest } from "./httpClient";

export const MAX_PAGE_SIZE = 200;

type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The part of a query hook's result that the loading and error states need. */
export type QueryResult<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

export type ListResult<Item> = QueryResult<{ items: Item[] }> & {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
};

type Definition<Arguments> = {
  name: string;
  tags: (typeof addTagTypes)[number][];
  buildRequest: (queryArguments: Arguments) => HttpRequest;
};

/** Creates the hook of a cursor-paginated route. The generator emits only single-page hooks. */
export function createPagedQuery<Item, Arguments>({
  name,
  tags,
  buildRequest,
}: Definition<Arguments>): (queryArguments: Arguments) => ListResult<Item> {
  // A literal key type lets TypeScript infer the injected endpoint.
  const endpointName = name as "pagedQuery";
  const { endpoints } = generatedApi.injectEndpoints({
    // Fast Refresh evaluates the calling module again.
    overrideExisting: true,
    endpoints: (builder) => ({
      [endpointName]: builder.infiniteQuery<
        Page<Item>,
        { queryArguments: Arguments },
        string
      >({
        infiniteQueryOptions: {
          initialPageParam: "",
          getNextPageParam: (page) => page.nextCursor,
        },
        providesTags: tags,
        query: ({ queryArg, pageParam }) => {
          const request = buildRequest(queryArg.queryArguments);
          return {
            ...request,
            params: { ...request.params, cursor: pageParam || undefined },
          };
        },
      }),
    }),
  });
  const { useInfiniteQuery } = endpoints[endpointName];

  return function usePagedQuery(queryArguments) {
    const query = useInfiniteQuery({ queryArguments });
    const pages = query.currentData?.pages;
    const currentData = useMemo(
      () => pages && { items: pages.flatMap((page) => page.items) },
      [pages],
    );
    return { ...query, currentData };
  };
}
