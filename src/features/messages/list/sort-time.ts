import type { MessageFilter, MessageSummary } from '@/lib/api/types';

/** Returns the instant that the list for `filter` is ordered by. */
export function getSortTime(message: MessageSummary, filter: MessageFilter): string {
  const latestTime = message.latestOccurrence?.occurrenceAt ?? message.sendAt;
  return filter === 'upcoming' && message.state !== 'sending'
    ? (message.nextRunAt ?? latestTime)
    : latestTime;
}
