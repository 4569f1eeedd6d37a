import { useInfiniteQuery, useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { USER_QUERY_KEY } from '@/features/profile/api';
import { useIsOnline, usePendingMutations } from '@/features/sync/hooks';
import { applyPendingMutations } from '@/features/sync/queue/apply-pending-mutations';
import { useLocalRecord } from '@/features/sync/queue/use-local-record';
import type { CachedMessage, Local } from '@/features/sync/types';
import { useApiClient } from '@/lib/api/client';
import { getErrorCode } from '@/lib/api/errors';
import {
  type PagedQueryState,
  type QueryState,
  toPagedQueryState,
  toQueryState,
} from '@/lib/api/query-state';
import type {
  FailureList,
  Message,
  MessageSummary,
  Occurrence,
  RecentContact,
  User,
} from '@/lib/api/types';

import { findCachedMessage, searchCachedRows, truncateList } from './cache';
import type { ListParams } from './keys';
import { createComparator, flattenPages, isListed } from './list-rules';
import { addPendingRecents, toFullMessage } from './local-message';
import {
  getDetailOptions,
  getFailuresOptions,
  getListOptions,
  getOccurrencesOptions,
  getRecentsOptions,
} from './query-options';
import { messageResource } from './resource';

export function useMessages(options: ListParams): PagedQueryState<Local<MessageSummary>> {
  const { filter } = options;
  const search = options.search?.trim() || undefined;
  const params = useMemo(() => ({ filter, search }), [filter, search]);
  const queryClient = useQueryClient();
  const mutations = usePendingMutations('message');
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    ...getListOptions({ api: useApiClient(), queryClient }, params),
    staleTime: 0,
    // The results of one search stay on screen while the next loads.
    placeholderData: (previousList, previousQuery) =>
      search && isOnline && previousQuery?.meta?.isTransient ? previousList : undefined,
  });
  const { data: list } = query;

  useEffect(() => () => truncateList(queryClient, params), [queryClient, params]);

  const isUnavailable = !list && !isOnline;
  const messages = useMemo(() => {
    if (!list && !isUnavailable) {
      return undefined;
    }
    const rows = list ? flattenPages(list) : searchCachedRows(queryClient, params);
    if (list && mutations.length === 0) {
      return rows;
    }
    const localRows = applyPendingMutations(messageResource, rows, mutations)
      .filter((message) => !message.pendingChange || isListed(message, params))
      .sort(createComparator(params.filter));
    // A tab that was never fetched is unknown, not empty.
    return list || params.search || localRows.length > 0 ? localRows : undefined;
  }, [list, isUnavailable, mutations, params, queryClient]);

  function refetchList() {
    truncateList(queryClient, params);
    return query.refetch();
  }

  return { ...toPagedQueryState(query, messages), refetch: refetchList };
}

/** Without an `id` there is nothing to load, as in the editor of a new message. */
export function useMessage(id = ''): QueryState<Local<Message>> {
  const { query, localMessage } = useMessageQuery(id);
  const message = useMemo(() => localMessage && toFullMessage(localMessage), [localMessage]);

  const state = toQueryState(query, message);
  return id === '' ? { ...state, isLoading: false } : state;
}

/** Returns the message's list row until its detail has loaded, so that it also opens offline. */
export function useCachedMessage(id: string): QueryState<Local<CachedMessage>> {
  const { query, localMessage } = useMessageQuery(id);
  return toQueryState(query, localMessage);
}

function useMessageQuery(id: string) {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const isOnServer = useIsOnServer(id);
  const query = useQuery({ ...getDetailOptions(useApiClient(), id), enabled: isOnServer });

  const isDeleted = getErrorCode(query.error) === 'not_found';
  const isCached = isOnServer && !isDeleted && !isRestoring;
  const cachedMessage = isCached ? (query.data ?? findCachedMessage(queryClient, id)) : undefined;
  return { query, localMessage: useLocalRecord(messageResource, id, cachedMessage) };
}

export function useOccurrences(id: string): PagedQueryState<Occurrence> {
  const isOnServer = useIsOnServer(id);
  const options = getOccurrencesOptions(useApiClient(), id);
  const query = useInfiniteQuery({ ...options, enabled: isOnServer });
  const { data } = query;
  const hasNeverRun = findCachedMessage(useQueryClient(), id)?.latestOccurrence === null;

  const occurrences = useMemo(
    () => (data || hasNeverRun || !isOnServer ? flattenPages(data) : undefined),
    [data, hasNeverRun, isOnServer],
  );
  return toPagedQueryState(query, occurrences);
}

export function useFailures(): QueryState<FailureList> {
  const query = useQuery(getFailuresOptions(useApiClient()));
  return toQueryState(query, query.data);
}

export function useRecents(): QueryState<RecentContact[]> {
  const query = useQuery(getRecentsOptions(useApiClient()));
  const mutations = usePendingMutations('message');
  const ownPhoneE164 = useQueryClient().getQueryData<User>(USER_QUERY_KEY)?.phoneE164;
  const { data } = query;

  const recents = useMemo(
    () => data && addPendingRecents(data, mutations, ownPhoneE164),
    [data, mutations, ownPhoneE164],
  );
  return toQueryState(query, recents);
}

function useIsOnServer(id: string): boolean {
  const mutations = usePendingMutations('message', id);
  return id !== '' && !mutations.some(({ action }) => action === 'create');
}
