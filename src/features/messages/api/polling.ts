import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '@/features/sync/cache/cache-persistence';
import { updateQueryData } from '@/features/sync/cache/query-client';
import type { Clients } from '@/features/sync/types';
import { ignoreRequestError } from '@/lib/api/errors';
import type { ServerClock } from '@/lib/api/server-clock';
import type { Message, MessageSummary } from '@/lib/api/types';

import { getCachedDetail, getCachedList, getCachedListParams, updateCachedLists } from './cache';
import { type ListParams, messageKeys } from './keys';
import { flattenPages, mergeFirstPage } from './list-rules';
import { prefetchUpcomingDetails } from './prefetch';
import { fetchMessagePage, getDetailOptions, getListOptions } from './query-options';

const UPCOMING: ListParams = { filter: 'upcoming' };
const MIN_INTERVAL_SEC = 2;
const MAX_INTERVAL_SEC = 15;

/**
 * Refreshes the messages on screen while the app is online and in the foreground, and returns the
 * function that stops it. It counts timer ticks, so a jump of the device clock cannot delay it.
 */
export function startMessagePolling(clients: Clients, serverClock: ServerClock) {
  let intervalSec = MAX_INTERVAL_SEC;
  let elapsedSec = 0;
  let isPolling = false;

  async function handleTick() {
    elapsedSec += 1;
    if (hasDueMessage(clients.queryClient, serverClock.getTimestamp())) {
      intervalSec = MIN_INTERVAL_SEC;
    }
    const canPoll = !isPolling && onlineManager.isOnline() && focusManager.isFocused();
    if (!canPoll || elapsedSec < intervalSec) {
      return;
    }

    elapsedSec = 0;
    // The interval grows gradually, because delivery receipts follow a send by a few seconds.
    intervalSec = Math.min(intervalSec + 1, MAX_INTERVAL_SEC);
    isPolling = true;
    await pollMessages(clients).finally(() => {
      isPolling = false;
    });
  }

  const timer = setInterval(() => void handleTick(), 1000);
  return () => clearInterval(timer);
}

function hasDueMessage(queryClient: QueryClient, serverTimestamp: number): boolean {
  const upcomingRows = getCachedList(queryClient, UPCOMING)?.pages[0]?.items ?? [];
  return [...upcomingRows, ...getOpenMessages(queryClient)].some(
    ({ state, nextRunAt }) =>
      state === 'sending' || (nextRunAt !== null && Date.parse(nextRunAt) <= serverTimestamp),
  );
}

function getOpenMessages(queryClient: QueryClient): Message[] {
  return queryClient
    .getQueriesData<Message>({ queryKey: messageKeys.details, type: 'active' })
    .flatMap(([, message]) => message ?? []);
}

function getOtherListParams(queryClient: QueryClient, type: 'active' | 'inactive'): ListParams[] {
  return getCachedListParams(queryClient, type).filter(
    ({ filter, search }) => filter !== 'upcoming' || search,
  );
}

/** A failed request is repeated by the next poll, and the client reports an unreachable API. */
async function pollMessages(clients: Clients) {
  const { queryClient } = clients;
  const requests = [
    pollUpcomingList(clients),
    ...getOtherListParams(queryClient, 'active').map((params) => pollList(clients, params)),
    ...getOpenMessages(queryClient).map((message) => pollDetail(queryClient, message)),
    queryClient.refetchQueries({ queryKey: messageKeys.failures, type: 'active' }),
  ];
  await Promise.all(requests.map((request) => request.catch(ignoreRequestError)));
  prefetchUpcomingDetails(clients).catch(ignoreRequestError);
}

/** Requests only the first page, however many are loaded. Returns the rows that left the list. */
async function pollList(clients: Clients, params: ListParams): Promise<MessageSummary[]> {
  const { queryClient } = clients;
  const firstPage = await queryClient.query({
    queryKey: messageKeys.firstPage(params),
    queryFn: ({ signal }) => fetchMessagePage(clients, params, signal),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const list =
    getCachedList(queryClient, params) ??
    (await queryClient.infiniteQuery(getListOptions(clients, params)));
  const mergedList = mergeFirstPage(list, params, firstPage);
  updateQueryData(queryClient, messageKeys.list(params), mergedList);

  const remainingIds = new Set(flattenPages(mergedList).map(({ id }) => id));
  return flattenPages(list).filter(({ id }) => !remainingIds.has(id));
}

async function pollUpcomingList(clients: Clients) {
  const { api, queryClient } = clients;
  const removedRows = await pollList(clients, UPCOMING);
  if (removedRows.length > 0) {
    // The rows have moved to another tab, whose cached list must show them offline.
    const closedLists = getOtherListParams(queryClient, 'inactive');
    await Promise.all(closedLists.map((params) => pollList(clients, params)));
  }
  if (getCachedList(queryClient, UPCOMING)?.pages.length === 1) {
    return;
  }
  // A repeat that has run moves to a later page, which is not polled.
  for (const { id } of removedRows.filter(({ repeat }) => repeat !== 'none')) {
    updateCachedLists(queryClient, id, await queryClient.query(getDetailOptions(api, id)));
  }
}

async function pollDetail(queryClient: QueryClient, message: Message) {
  const { id, state } = message;
  await queryClient.refetchQueries({ queryKey: messageKeys.detail(id) });
  // While a message is sending, a retry changes its deliveries without changing its counts.
  if (state === 'sending' || getCachedDetail(queryClient, id) !== message) {
    await queryClient.refetchQueries({ queryKey: messageKeys.occurrences(id), type: 'active' });
  }
}
