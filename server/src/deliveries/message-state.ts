import type { MessageState } from '../database/schema/messages.js';

export const OCCURRENCE_OUTCOMES = ['sending', 'sent', 'partial', 'failed', 'cancelled'] as const;
type OccurrenceOutcome = (typeof OCCURRENCE_OUTCOMES)[number];

/** The counts are disjoint: `failedCount` excludes deliveries whose error is `cancelled`. */
export interface DeliveryCounts {
  queuedCount: number;
  sentCount: number;
  deliveredCount: number;
  failedCount: number;
  cancelledCount: number;
}

export function computeOccurrenceOutcome(counts: DeliveryCounts): OccurrenceOutcome {
  if (counts.queuedCount > 0) return 'sending';
  if (counts.cancelledCount > 0) return 'cancelled';
  if (counts.failedCount === 0) return 'sent';
  return counts.sentCount + counts.deliveredCount > 0 ? 'partial' : 'failed';
}

/** Returns the state after a result, receipt or resend. `cancelled` is terminal. */
export function computeMessageState(message: {
  state: MessageState;
  hasQueuedDelivery: boolean;
  nextRunAt: Date | null;
  /** Null when no occurrence has started. */
  latestOutcome: OccurrenceOutcome | null;
}): MessageState {
  if (message.state === 'cancelled') return 'cancelled';
  if (message.hasQueuedDelivery) return 'sending';
  if (message.nextRunAt) return 'scheduled';
  return message.latestOutcome ?? 'cancelled';
}
