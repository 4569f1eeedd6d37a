import { type SQL, sql } from 'drizzle-orm';
import type { MessageKey } from './message-key.js';
import type { DeliveryCounts } from './message-state.js';

/** Aggregates rows of `deliveries` into one `DeliveryCounts` object. */
export const deliveryCounts = sql<DeliveryCounts>`json_build_object(
  'queuedCount', count(*) FILTER (WHERE deliveries.state = 'queued'),
  'sentCount', count(*) FILTER (WHERE deliveries.state = 'sent'),
  'deliveredCount', count(*) FILTER (WHERE deliveries.state = 'delivered'),
  'failedCount', count(*) FILTER (WHERE deliveries.state = 'failed' AND error <> 'cancelled'),
  'cancelledCount', count(*) FILTER (WHERE error = 'cancelled'))`;

/** The value of `users.next_due_at` for the current row of `users`. */
export const userNextDueAt = sql`(
  SELECT min(due_at) FROM deliveries WHERE user_id = users.id AND state = 'queued')`;

export function belongsToMessage({ userId, messageId }: MessageKey): SQL {
  return sql`deliveries.user_id = ${userId} AND deliveries.message_id = ${messageId}`;
}
