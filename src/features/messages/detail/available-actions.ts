import type { CachedMessage, Local } from '@/features/sync/types';
import type { Delivery, Occurrence } from '@/lib/api/types';

import { isFailure } from './delivery-status';

export type AvailableActions = {
  canEdit: boolean;
  canCancel: boolean;
  canSkip: boolean;
  /** The deliveries that Resend would queue again. Empty when Resend does not apply. */
  resendableDeliveries: Delivery[];
};

/** Duplicate and Delete apply to every message. */
export function getAvailableActions(
  message: Local<CachedMessage>,
  latestOccurrence: Occurrence | undefined,
): AvailableActions {
  const { state, repeat, nextRunAt, pendingChange } = message;
  const isActive = state === 'scheduled' || state === 'sending';
  // Skip and Resend act on the server's version, which a pending change is about to replace.
  const isSynced = pendingChange === undefined;
  // The message and its occurrences are separate queries, so a cached occurrence can be outdated.
  const isOccurrenceCurrent =
    latestOccurrence?.occurrenceAt === message.latestOccurrence?.occurrenceAt &&
    latestOccurrence?.failedCount === message.latestOccurrence?.failedCount;
  const canResend = isSynced && isOccurrenceCurrent && state !== 'cancelled';

  return {
    canEdit: state === 'scheduled',
    canCancel: isActive,
    canSkip: isActive && isSynced && repeat !== 'none' && nextRunAt !== null,
    resendableDeliveries: canResend ? (latestOccurrence?.deliveries.filter(isFailure) ?? []) : [],
  };
}
