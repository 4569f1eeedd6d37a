import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { STORED_PAGE_COUNT, truncatePages } from '@/features/sync/cache/cache-persistence';
import {
  cancelOutdatedFetch,
  deferRefetch,
  updateQueryData,
} from '@/features/sync/cache/query-client';
import type { CachedMessage } from '@/features/sync/types';
import type { Message, MessageSummary } from '@/lib/api/types';

import { type ListParams, messageKeys } from './keys';
import { flattenPages, isListed, type MessageList, replaceListRow } from './list-rules';

export function getCachedList(queryClient: QueryClient, params: ListParams) {
  return queryClient.getQueryData<MessageList>(messageKeys.list(params));
}

export function getCachedListParams(queryClient: QueryClient, type?: QueryFilters['type']) {
  return queryClient
    .getQueriesData({ queryKey: messageKeys.lists, type })
    .map(([queryKey]) => queryKey.at(-1) as ListParams);
}

/** Returns the rows of every cached list. A message in several lists occurs once for each. */
function getCachedRows(queryClient: QueryClient): MessageSummary[] {
  return queryClient
    .getQueriesData<MessageList>({ queryKey: messageKeys.lists })
    .flatMap(([, list]) => flattenPages(list));
}

export function getCachedDetail(queryClient: QueryClient, id: string) {
  return queryClient.getQueryData<Message>(messageKeys.detail(id));
}

export function findCachedMessage(queryClient: QueryClient, id: string): CachedMessage | undefined {
  return (
    getCachedDetail(queryClient, id) ?? getCachedRows(queryClient).find((row) => row.id === id)
  );
}

/** Moves a message to its index in every cached list, or removes it when `message` is null. */
export function updateCachedLists(
  queryClient: QueryClient,
  id: string,
  message: CachedMessage | null,
) {
  for (const params of getCachedListParams(queryClient)) {
    const list = getCachedList(queryClient, params);
    if (list) {
      const updatedList = replaceListRow(list, params, id, message);
      updateQueryData(queryClient, messageKeys.list(params), updatedList);
    }
  }
}

/** Applies the reply to a write, so that no list has to be fetched again. */
export function updateMessageCache(
  queryClient: QueryClient,
  id: string,
  message: CachedMessage | null,
) {
  const detailKey = messageKeys.detail(id);
  cancelOutdatedFetch(queryClient, detailKey);
  for (const params of getCachedListParams(queryClient)) {
    cancelOutdatedFetch(queryClient, messageKeys.list(params));
    cancelOutdatedFetch(queryClient, messageKeys.firstPage(params));
  }

  updateCachedLists(queryClient, id, message);
  if (!message) {
    queryClient.removeQueries({ queryKey: detailKey });
    queryClient.removeQueries({ queryKey: messageKeys.occurrences(id), type: 'inactive' });
  } else if (message.recipientCount > 1 || queryClient.getQueryState(detailKey)) {
    // A message with one recipient needs no detail, because its row holds all of it.
    queryClient.setQueryData(detailKey, message);
  }
  for (const queryKey of [messageKeys.occurrences(id), messageKeys.failures, messageKeys.recents]) {
    deferRefetch(queryClient, queryKey);
  }
}

/** Keeps cached details consistent with fetched `rows`, so that both agree when read offline. */
export function reconcileDetails(queryClient: QueryClient, rows: MessageSummary[]) {
  for (const row of rows) {
    const queryKey = messageKeys.detail(row.id);
    const detail = getCachedDetail(queryClient, row.id);
    if (!detail) {
      continue;
    }
    if (detail.updatedAt !== row.updatedAt || detail.recipientCount !== row.recipientCount) {
      // The edit may have changed recipients, which a row does not list.
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    } else if (detail.state !== row.state || detail.nextRunAt !== row.nextRunAt) {
      queryClient.setQueriesData(
        { queryKey, type: 'inactive' },
        { ...detail, ...row, nextOccurrences: undefined },
      );
    }
  }
}

/** Drops the later pages of a list, because a refetch requests every page that is loaded. */
export function truncateList(queryClient: QueryClient, params: ListParams) {
  const list = getCachedList(queryClient, params);
  if (list && list.pages.length > STORED_PAGE_COUNT) {
    updateQueryData(queryClient, messageKeys.list(params), truncatePages(list));
  }
}

/** Answers a list request from the cached rows, for when the API is unreachable. */
export function searchCachedRows(queryClient: QueryClient, params: ListParams): MessageSummary[] {
  const rowsById = new Map(getCachedRows(queryClient).map((row) => [row.id, row]));
  return [...rowsById.values()].filter((row) =>
    isListed(getCachedDetail(queryClient, row.id) ?? row, params),
  );
}
