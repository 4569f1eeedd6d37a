import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/features/sync/hooks';
import type { PagedQueryState } from '@/lib/api/query-state';
import type { MessageFailure, Occurrence } from '@/lib/api/types';

import { useAcknowledgeFailures, useFailures } from '../api';

/**
 * Loads occurrences up to the message's unacknowledged failure and acknowledges it once the focused
 * screen shows it. The failure is still returned after that, until it is resent or corrected.
 */
export function useViewedFailure(
  messageId: string,
  occurrencesQuery: PagedQueryState<Occurrence>,
): MessageFailure | undefined {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: acknowledgeFailures } = useAcknowledgeFailures();
  const newFailure = useFailures().data?.items.find((item) => item.messageId === messageId);

  const [failure, setFailure] = useState(newFailure);
  if (newFailure && newFailure !== failure) {
    setFailure(newFailure);
  }

  const occurrences = occurrencesQuery.data ?? [];
  const isShown = occurrences.some(
    ({ occurrenceAt, failedCount }) => occurrenceAt === failure?.occurrenceAt && failedCount > 0,
  );
  const oldestLoadedAt = occurrences.at(-1)?.occurrenceAt;
  const loadedFailureCount = occurrences.reduce((sum, { failedCount }) => sum + failedCount, 0);
  const needsNextPage =
    newFailure !== undefined &&
    oldestLoadedAt !== undefined &&
    (newFailure.occurrenceAt < oldestLoadedAt || loadedFailureCount < newFailure.deliveryCount);
  const fetchNextPage = useEffectEvent(occurrencesQuery.fetchNextPage);

  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, oldestLoadedAt]);

  useEffect(() => {
    // If the request fails, the failure stays on Home's banner, so no error is reported here.
    if (newFailure && isShown && isFocused && isOnline) {
      acknowledgeFailures(messageId);
    }
  }, [newFailure, isShown, isFocused, isOnline, acknowledgeFailures, messageId]);

  return isShown ? failure : undefined;
}
