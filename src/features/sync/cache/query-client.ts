import { hashKey, QueryClient, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';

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
      mutations: { networkMode: 'always', gcTime: 500 },
    },
  });
}

/** Looks a query up by its hash, because a key filter would scan every cached message. */
function findQuery(queryClient: QueryClient, queryKey: QueryKey) {
  return queryClient.getQueryCache().get(hashKey(queryKey));
}

/** Marks a query as invalid, so that it is fetched once the queue is idle and not after each write. */
export function deferRefetch(queryClient: QueryClient, queryKey: QueryKey) {
  const query = findQuery(queryClient, queryKey);
  void query?.cancel({ revert: true });
  query?.invalidate();
}

/** Cancels a fetch in flight, whose response may predate a write and would overwrite it. */
export function cancelOutdatedFetch(queryClient: QueryClient, queryKey: QueryKey) {
  if (queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching') {
    deferRefetch(queryClient, queryKey);
  }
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
    findQuery(queryClient, queryKey)?.invalidate();
  }
}

export function refetchInvalidatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
