import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { TRANSIENT_QUERY_OPTIONS } from '@/features/sync/cache/cache-persistence';
import type { Clients } from '@/features/sync/types';
import type {
  FailureList,
  Message,
  MessageSummary,
  Occurrence,
  Page,
  RecentContact,
} from '@/lib/api/types';

import { reconcileDetails } from './cache';
import { type ListParams, messageKeys } from './keys';
import { type MessageList, shareListRows } from './list-rules';

/** The first page is small because it is polled. Later pages are large to save requests. */
const FIRST_PAGE_SIZE = 50;
const LATER_PAGE_SIZE = 200;
/** Each occurrence carries up to 200 deliveries with their text. */
const OCCURRENCE_PAGE_SIZE = 5;

const CURSOR_OPTIONS = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export async function fetchMessagePage(
  { api, queryClient }: Clients,
  params: ListParams & { cursor?: string | null },
  signal: AbortSignal,
): Promise<Page<MessageSummary>> {
  const limit = params.cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE;
  const config = { params: { ...params, limit }, signal };
  const { data: page } = await api.get<Page<MessageSummary>>('/messages', config);
  reconcileDetails(queryClient, page.items);
  return page;
}

export function getListOptions(clients: Clients, params: ListParams) {
  return infiniteQueryOptions({
    queryKey: messageKeys.list(params),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchMessagePage(clients, { ...params, cursor }, signal),
    structuralSharing: (previous, next) =>
      shareListRows(previous as MessageList | undefined, next as MessageList),
    ...CURSOR_OPTIONS,
    ...(params.search ? TRANSIENT_QUERY_OPTIONS : {}),
  });
}

export function getDetailOptions(api: AxiosInstance, id: string) {
  return queryOptions({
    queryKey: messageKeys.detail(id),
    queryFn: async ({ signal }) => (await api.get<Message>(getMessagePath(id), { signal })).data,
    staleTime: 0,
  });
}

export function getOccurrencesOptions(api: AxiosInstance, id: string) {
  return infiniteQueryOptions({
    queryKey: messageKeys.occurrences(id),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const config = { params: { cursor, limit: OCCURRENCE_PAGE_SIZE }, signal };
      return (await api.get<Page<Occurrence>>(`${getMessagePath(id)}/occurrences`, config)).data;
    },
    staleTime: 0,
    ...CURSOR_OPTIONS,
  });
}

export function getFailuresOptions(api: AxiosInstance) {
  return queryOptions({
    queryKey: messageKeys.failures,
    queryFn: async ({ signal }) => (await api.get<FailureList>('/failures', { signal })).data,
    staleTime: 0,
  });
}

export function getRecentsOptions(api: AxiosInstance) {
  return queryOptions({
    queryKey: messageKeys.recents,
    queryFn: async ({ signal }) =>
      (await api.get<Page<RecentContact>>('/recents', { signal })).data.items,
  });
}

/** `id` is encoded because it can come from a deep link. */
export function getMessagePath(id: string): string {
  return `/messages/${encodeURIComponent(id)}`;
}
