import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export type QueryState<Data> = {
  data: Data | undefined;
  isLoading: boolean;
  /** Set only when there is no data, so that a failed refresh keeps the cached data on screen. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export type PagedQueryState<Item> = QueryState<Item[]> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
};

export function toQueryState<Data>(
  query: Pick<QueryState<unknown>, 'error' | 'refetch'>,
  data: Data | undefined,
): QueryState<Data> {
  const error = data === undefined ? query.error : null;
  return { data, error, isLoading: data === undefined && !error, refetch: query.refetch };
}

export function toPagedQueryState<Item>(
  query: UseInfiniteQueryResult,
  items: Item[] | undefined,
): PagedQueryState<Item> {
  const { hasNextPage, isFetchingNextPage } = query;

  function fetchNextPage() {
    if (hasNextPage && !isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return { ...toQueryState(query, items), hasNextPage, isFetchingNextPage, fetchNextPage };
}
