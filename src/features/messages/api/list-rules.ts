import type { InfiniteData } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { createRecordSharer } from '@/features/sync/cache/query-client';
import type { CachedMessage, Local } from '@/features/sync/types';
import type { MessageFilter, MessageSummary, Page } from '@/lib/api/types';
import { compareStrings, containsSearchWords, normalizeSearchText } from '@/lib/text';

import type { ListParams } from './keys';
import { hasUnsentTexts } from './local-message';

export type MessageList = InfiniteData<Page<MessageSummary>, string | null>;

export function flattenPages<Item>(list: InfiniteData<Page<Item>> | undefined): Item[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

/** Whether `GET /messages` with `params` lists `message`, or will once it has synced. */
export function isListed(message: Local<CachedMessage>, { filter, search }: ListParams): boolean {
  return (!filter || matchesFilter(message, filter)) && (!search || matchesSearch(message, search));
}

function matchesFilter(message: Local<CachedMessage>, filter: MessageFilter): boolean {
  const { state, latestOccurrence, pendingChange } = message;
  // A message stays upcoming until the server has its cancellation.
  const isCancelPending = pendingChange !== undefined && hasUnsentTexts(message);
  const isUpcoming = state === 'scheduled' || state === 'sending' || isCancelPending;
  switch (filter) {
    case 'upcoming':
      return isUpcoming;
    case 'sent':
      return isUpcoming
        ? message.repeat !== 'none' && latestOccurrence !== null
        : state === 'sent' || state === 'partial';
    case 'cancelled_or_failed':
      return !isUpcoming && (state === 'cancelled' || state === 'failed');
  }
}

function matchesSearch(message: CachedMessage, search: string): boolean {
  const { body, taskTitle, firstRecipient, recipients = [firstRecipient] } = message;
  const people = recipients.flatMap(({ name, phoneE164 }) => [name, phoneE164]);
  return containsSearchWords(normalizeSearchText([body, taskTitle, ...people].join(' ')), search);
}

/** Returns a comparator for the order of `GET /messages`. */
export function createComparator(filter: MessageFilter | undefined) {
  const direction = filter === 'upcoming' ? 1 : -1;
  return (first: MessageSummary, second: MessageSummary) =>
    direction *
    (compareStrings(getSortTime(first, filter), getSortTime(second, filter)) ||
      compareStrings(first.id, second.id));
}

export function getSortTime(message: MessageSummary, filter: MessageFilter | undefined): string {
  if (!filter) {
    return message.createdAt;
  }
  const lastRunAt = message.latestOccurrence?.occurrenceAt ?? message.sendAt;
  const isWaiting = filter === 'upcoming' && message.state !== 'sending';
  return isWaiting ? (message.nextRunAt ?? lastRunAt) : lastRunAt;
}

/** Removes the row with `id`, and inserts `message` if it sorts within the loaded pages. */
export function replaceListRow(
  list: MessageList,
  params: ListParams,
  id: string,
  message: CachedMessage | null,
): MessageList {
  const compare = createComparator(params.filter);
  const targetPage =
    message && isListed(message, params)
      ? list.pages.find(({ items, nextCursor }) => {
          const lastRow = items.at(-1);
          return nextCursor === null || (lastRow !== undefined && compare(message, lastRow) <= 0);
        })
      : undefined;

  const pages = list.pages.map((page) => {
    const items = page.items.filter((row) => row.id !== id);
    if (!message || page !== targetPage) {
      return { ...page, items };
    }
    const { recipients, nextOccurrences, ...row } = message;
    return { ...page, items: [...items, row].sort(compare) };
  });
  return { ...list, pages };
}

/** Replaces the range that `firstPage` covers, and keeps the later rows and their cursors. */
export function mergeFirstPage(
  list: MessageList,
  { filter }: ListParams,
  firstPage: Page<MessageSummary>,
): MessageList {
  const fetchedIds = new Set(firstPage.items.map(({ id }) => id));
  const lastRow = firstPage.items.at(-1);
  // Without a row in common, rows could be missing between `firstPage` and the later pages.
  const isContiguous = flattenPages(list).some(({ id }) => fetchedIds.has(id));
  if (!lastRow || !isContiguous || firstPage.nextCursor === null || list.pages.length === 1) {
    return { pages: [firstPage], pageParams: [null] };
  }

  const compare = createComparator(filter);
  const pages = list.pages.map((page, pageIndex) => {
    const items = page.items.filter((row) => !fetchedIds.has(row.id) && compare(row, lastRow) > 0);
    return { ...page, items: pageIndex === 0 ? [...firstPage.items, ...items] : items };
  });
  return { ...list, pages };
}

/** Keeps the identity of unchanged rows, and drops the older copy of a row that changed pages. */
export function shareListRows(previous: MessageList | undefined, next: MessageList): MessageList {
  const shareRow = createRecordSharer(flattenPages(previous));
  const latestRows = new Map(flattenPages(next).map((row) => [row.id, row]));
  const pages = next.pages.map((page, pageIndex) => {
    const previousPage = previous?.pages[pageIndex];
    const items = page.items.filter((row) => latestRows.get(row.id) === row).map(shareRow);
    const isUnchanged =
      previousPage?.nextCursor === page.nextCursor && shallow(previousPage.items, items);
    return isUnchanged ? previousPage : { ...page, items };
  });

  return previous && shallow(previous.pages, pages) ? previous : { ...next, pages };
}
