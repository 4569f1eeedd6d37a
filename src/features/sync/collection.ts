import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import { useApiClient } from '@/lib/api/client';
import { RequestError } from '@/lib/api/errors';
import { type QueryState, toQueryState } from '@/lib/api/query-state';
import type { Page } from '@/lib/api/types';
import { normalizeSearchText, compareStrings } from '@/lib/text';

import { cancelOutdatedFetch, createRecordSharer, updateQueryData } from './cache/query-client';
import { usePendingMutations } from './hooks';
import { applyPendingMutations } from './queue/apply-pending-mutations';
import { useLocalRecord } from './queue/use-local-record';
import type { Local, RecordOf, Resource } from './types';

const PAGE_SIZE = 200;

/** A collection is cached whole, so that it can be searched and edited offline. */
type CollectionName = 'group' | 'template';

type Collection<Name extends CollectionName> = Resource<Name> & {
  getSortText(record: RecordOf<Name>): string;
};

export function defineCollection<Name extends CollectionName>(
  definition: Omit<Collection<Name>, 'findCachedRecord' | 'updateCache'>,
): Collection<Name> {
  const queryKey = [definition.path];
  const getRecords = (queryClient: QueryClient) =>
    queryClient.getQueryData<RecordOf<Name>[]>(queryKey);

  return {
    ...definition,
    findCachedRecord: (queryClient, id) =>
      getRecords(queryClient)?.find((record) => record.id === id),
    updateCache: (queryClient, id, record) => {
      cancelOutdatedFetch(queryClient, queryKey);
      const otherRecords = getRecords(queryClient)?.filter((other) => other.id !== id);
      if (otherRecords) {
        updateQueryData(queryClient, queryKey, record ? [...otherRecords, record] : otherRecords);
      }
    },
  };
}

export function getCollectionOptions<Name extends CollectionName>(
  api: AxiosInstance,
  { path }: Collection<Name>,
) {
  return queryOptions({
    queryKey: [path],
    queryFn: ({ signal }) => fetchAllPages<RecordOf<Name>>(api, path, signal),
    structuralSharing: (previous, next) => {
      const shareRecord = createRecordSharer((previous ?? []) as RecordOf<Name>[]);
      const records = (next as RecordOf<Name>[]).map(shareRecord);
      return shallow(previous, records) ? previous : records;
    },
  });
}

export function useCollection<Name extends CollectionName>(
  collection: Collection<Name>,
): QueryState<Local<RecordOf<Name>>[]> {
  const query = useQuery(getCollectionOptions(useApiClient(), collection));
  const mutations = usePendingMutations(collection.name);
  const { data, isError } = query;

  const records = useMemo(() => {
    if (!data && !(isError && mutations.length > 0)) {
      return undefined;
    }
    return applyPendingMutations(collection, data ?? [], mutations)
      .map((record) => ({ record, sortKey: normalizeSearchText(collection.getSortText(record)) }))
      .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
      .map(({ record }) => record);
  }, [collection, data, isError, mutations]);

  return toQueryState(query, records);
}

/** Without an `id` there is nothing to load, as in the editor of a new record. */
export function useCollectionRecord<Name extends CollectionName>(
  collection: Collection<Name>,
  id: string | undefined,
): QueryState<Local<RecordOf<Name>>> {
  const options = getCollectionOptions(useApiClient(), collection);
  const { data, error, isFetching, refetch } = useQuery({ ...options, enabled: id !== undefined });
  const serverRecord = data?.find((record) => record.id === id);
  const record = useLocalRecord(collection, id ?? '', serverRecord);

  if (id === undefined) {
    return { data: undefined, error: null, isLoading: false, refetch };
  }
  const isMissing = data !== undefined && !record && !isFetching && !error;
  return toQueryState(
    { refetch, error: isMissing ? new RequestError('not_found', `No record has id ${id}`) : error },
    record,
  );
}

async function fetchAllPages<Item>(api: AxiosInstance, path: string, signal: AbortSignal) {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: PAGE_SIZE };
    const { data: page } = await api.get<Page<Item>>(path, { params, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
