import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { getErrorCode } from '@/lib/api/errors';

import type { AccountStorage } from '../account-storage';

/** Change this when the shape of cached data changes. It discards the cache, never the queue. */
const CACHE_VERSION = '1';
const MAX_CACHE_LENGTH = 3_000_000;
const MAX_STORED_RECORD_COUNT = 1000;
export const STORED_PAGE_COUNT = 2;

/** For a query that is neither stored nor kept in memory once it is unused. */
export const TRANSIENT_QUERY_OPTIONS = { meta: { isTransient: true }, staleTime: 0, gcTime: 0 };

export function createPersistOptions(
  storage: AccountStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'cache', serialize: serializeCache }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose last refresh failed, which offline is every query.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.isTransient && getErrorCode(state.error) !== 'not_found',
    },
  };
}

export function truncatePages<Page, PageParam>(
  data: InfiniteData<Page, PageParam>,
): InfiniteData<Page, PageParam> {
  return {
    pages: data.pages.slice(0, STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

/** Stores lists first, then single records from the most recently fetched, up to the size limit. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: truncateData(state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        fetchMeta: null,
      },
    }))
    .sort(
      (first, second) =>
        Number(first.queryKey.includes('record')) - Number(second.queryKey.includes('record')) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  const storedQueries = [];
  let totalLength = 0;
  for (const query of queries) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      storedQueries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: storedQueries } });
}

function truncateData(data: unknown): unknown {
  if (Array.isArray(data)) {
    return data.slice(0, MAX_STORED_RECORD_COUNT);
  }
  return isInfiniteData(data) ? truncatePages(data) : data;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}
