import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { Database, type Executor, type Transaction } from '../database/database.js';
import {
  deliveries,
  type DeliveryRow,
  isUnacknowledgedFailure,
} from '../database/schema/deliveries.js';
import { messages } from '../database/schema/messages.js';
import { unnestRows } from '../database/unnest-rows.js';
import { belongsToMessage, deliveryCounts } from './delivery-sql.js';
import type { MessageKey } from './message-key.js';
import type { DeliveryCounts } from './message-state.js';

type FailureRow = {
  messageId: string;
  taskTitle: string | null;
  deadline: string | null;
  body: string;
  occurrenceAt: string;
  deliveryCount: number;
  unconfirmedCount: number;
  recipientName: string;
  phoneE164: string;
  totalDeliveryCount: number;
  totalUnconfirmedCount: number;
  totalMessageCount: number;
};

@Injectable()
export class OccurrencesRepository {
  constructor(private readonly database: Database) {}

  async hasMessage(executor: Executor, { userId, messageId }: MessageKey): Promise<boolean> {
    const condition = and(eq(messages.userId, userId), eq(messages.id, messageId));
    return (await executor.$count(messages, condition)) > 0;
  }

  findOccurrences(
    executor: Executor,
    key: MessageKey,
    { before, limit }: { before: Date | undefined; limit: number },
  ): Promise<{ occurrenceAt: Date; deliveryCount: number; counts: DeliveryCounts }[]> {
    return executor
      .select({
        occurrenceAt: deliveries.occurrenceAt,
        deliveryCount: count(),
        counts: deliveryCounts,
      })
      .from(deliveries)
      .where(and(belongsToMessage(key), before && lt(deliveries.occurrenceAt, before)))
      .groupBy(deliveries.occurrenceAt)
      .orderBy(desc(deliveries.occurrenceAt))
      .limit(limit);
  }

  findDeliveries(
    executor: Executor,
    key: MessageKey,
    occurrenceTimes: Date[],
  ): Promise<DeliveryRow[]> {
    return executor
      .select()
      .from(deliveries)
      .where(and(belongsToMessage(key), inArray(deliveries.occurrenceAt, occurrenceTimes)))
      .orderBy(deliveries.position);
  }

  async countDeliveries(
    executor: Executor,
    userId: string,
    occurrences: { messageId: string; occurrenceAt: Date }[],
  ): Promise<{ messageId: string; occurrenceAt: Date; counts: DeliveryCounts }[]> {
    const { rows } = await executor.execute<{
      messageId: string;
      occurrenceAt: string;
      counts: DeliveryCounts;
    }>(sql`
      SELECT occurrence.*, (
        SELECT ${deliveryCounts} FROM deliveries
        WHERE user_id = ${userId}
          AND message_id = occurrence."messageId"
          AND occurrence_at = occurrence."occurrenceAt"
      ) AS counts
      FROM ${unnestRows('occurrence', occurrences, { messageId: 'uuid', occurrenceAt: 'timestamptz' })}`);
    return rows.map((row) => ({ ...row, occurrenceAt: new Date(row.occurrenceAt) }));
  }

  /** Returns one row per message, newest first. The totals include rows past `limit`. */
  async findUnacknowledgedFailures(userId: string, limit: number): Promise<FailureRow[]> {
    const unconfirmedCount = sql`count(*) FILTER (WHERE error = 'outcome_unknown')`;
    const { rows } = await this.database.execute<FailureRow>(sql`
      WITH failure AS (
        SELECT message_id AS "messageId",
          max(occurrence_at) AS "occurrenceAt",
          count(*)::int AS "deliveryCount",
          ${unconfirmedCount}::int AS "unconfirmedCount",
          sum(count(*)) OVER ()::int AS "totalDeliveryCount",
          sum(${unconfirmedCount}) OVER ()::int AS "totalUnconfirmedCount",
          count(*) OVER ()::int AS "totalMessageCount"
        FROM deliveries
        WHERE user_id = ${userId} AND ${isUnacknowledgedFailure}
        GROUP BY message_id
        ORDER BY "occurrenceAt" DESC, message_id
        LIMIT ${limit}
      )
      SELECT failure.*, recipient.*,
        messages.task_title AS "taskTitle", messages.deadline, messages.body
      FROM failure
      JOIN messages ON messages.user_id = ${userId} AND messages.id = failure."messageId"
      CROSS JOIN LATERAL (
        SELECT recipient_name AS "recipientName", phone_e164 AS "phoneE164"
        FROM deliveries
        WHERE user_id = ${userId}
          AND message_id = failure."messageId"
          AND occurrence_at = failure."occurrenceAt"
          AND ${isUnacknowledgedFailure}
        ORDER BY position
        LIMIT 1
      ) AS recipient
      ORDER BY "occurrenceAt" DESC, "messageId"`);
    return rows;
  }

  async acknowledgeFailures(
    transaction: Transaction,
    key: MessageKey,
    acknowledgedAt: Date,
  ): Promise<void> {
    await transaction
      .update(deliveries)
      .set({ acknowledgedAt })
      .where(and(belongsToMessage(key), isUnacknowledgedFailure));
  }
}
