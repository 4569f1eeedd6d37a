import { QueryClient, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';

import { getErrorCode } from '@/lib/api/errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With networkMode 'always' a request fails offline instead of pausing, so no screen waits.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && getErrorCode(error) === 'internal_error',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Cancels the fetches under `queryKey`, whose responses may predate a write and would overwrite it.
 * They are marked invalid, and fetched again once the queue is idle.
 */
export function cancelOutdatedFetches(queryClient: QueryClient, queryKey: QueryKey) {
  const queries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({
    predicate: (query) => queries.includes(query),
    refetchType: 'none',
  });
}

/** React Query shares unchanged data by array index, which fails for every row after a move. */
export function createRecordSharer<Item extends { id: string }>(previousRecords: Item[]) {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  return (record: Item): Item => replaceEqualDeep(previousById.get(record.id), record);
}

/** Replaces cached data without marking it as fresh, because only a part of it was fetched. */
export function updateQueryData(queryClient: QueryClient, queryKey: QueryKey, data: unknown) {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, data, { updatedAt: state?.dataUpdatedAt });
  if (state?.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

export function refetchInvalidatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
