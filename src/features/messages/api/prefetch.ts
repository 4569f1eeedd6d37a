import { STORED_PAGE_COUNT, truncatePages } from '@/features/sync/cache/cache-persistence';
import type { Clients } from '@/features/sync/types';

import { getCachedDetail, getCachedList } from './cache';
import { flattenPages } from './list-rules';
import { getDetailOptions, getListOptions, getRecentsOptions } from './query-options';

/** Fetches what the message screens need offline, unless the cached copy is fresh. */
export async function prefetchMessages(clients: Clients) {
  const { api, queryClient } = clients;
  await Promise.all([
    prefetchUpcomingList(clients).then(() => prefetchUpcomingDetails(clients)),
    queryClient.infiniteQuery(getListOptions(clients, { filter: 'sent' })),
    queryClient.infiniteQuery(getListOptions(clients, { filter: 'cancelled_or_failed' })),
    queryClient.query(getRecentsOptions(api)),
  ]);
}

async function prefetchUpcomingList(clients: Clients) {
  const options = getListOptions(clients, { filter: 'upcoming' });
  const { pages } = await clients.queryClient.infiniteQuery(options);
  if (pages.length < STORED_PAGE_COUNT && pages.at(-1)?.nextCursor) {
    await clients.queryClient.infiniteQuery({ ...options, pages: STORED_PAGE_COUNT, staleTime: 0 });
  }
}

/** A row holds a whole message with one recipient. The others need their detail to open offline. */
export async function prefetchUpcomingDetails({ api, queryClient }: Clients) {
  const list = getCachedList(queryClient, { filter: 'upcoming' });
  for (const { id, recipientCount } of flattenPages(list && truncatePages(list))) {
    if (recipientCount > 1 && !getCachedDetail(queryClient, id)) {
      await queryClient.query(getDetailOptions(api, id));
    }
  }
}
