import type { MessageFilter } from '@/lib/api/types';

export type ListParams = { filter?: MessageFilter; search?: string };

/** Keys that contain 'record' are the first to be left out of a full stored cache. */
export const messageKeys = {
  all: ['/messages'],
  lists: ['/messages', 'list'],
  list: (params: ListParams) => ['/messages', 'list', params],
  firstPage: (params: ListParams) => ['/messages', 'firstPage', params],
  details: ['/messages', 'record', 'detail'],
  detail: (id: string) => ['/messages', 'record', 'detail', id],
  occurrences: (id: string) => ['/messages', 'record', 'occurrences', id],
  failures: ['/failures'],
  recents: ['/recents'],
};
