import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { buildPage } from '../common/pagination.js';
import { Database, type Executor } from '../database/database.js';
import { runWithUserLock } from '../database/user-lock.js';
import {
  type FailureListDto,
  mapDelivery,
  mapOccurrenceSummary,
  type OccurrencePageDto,
  type OccurrencePageQuery,
} from './deliveries.dto.js';
import type { MessageKey } from './message-key.js';
import { OccurrencesRepository } from './occurrences.repository.js';

const MAX_FAILURE_ITEM_COUNT = 50;
/** Serializing a larger page would block the event loop long enough to delay texts. */
const MAX_PAGE_DELIVERY_COUNT = 2000;

/** Reports what happened to a user's deliveries. */
@Injectable()
export class OccurrencesService {
  constructor(
    private readonly database: Database,
    private readonly repository: OccurrencesRepository,
    private readonly clock: Clock,
  ) {}

  /** Reads from one snapshot, so that the counts match the deliveries during sending. */
  listOccurrences(key: MessageKey, query: OccurrencePageQuery): Promise<OccurrencePageDto> {
    return this.database.transaction(
      async (transaction) => {
        await this.assertMessageExists(transaction, key);
        const rows = await this.repository.findOccurrences(transaction, key, {
          before: query.cursor,
          limit: query.limit + 1,
        });
        const page = buildPage(rows, computePageSize(rows, query.limit), (row) => row.occurrenceAt);
        const deliveries = await this.repository.findDeliveries(
          transaction,
          key,
          page.items.map((row) => row.occurrenceAt),
        );
        const items = page.items.map(({ occurrenceAt, counts }) => ({
          ...mapOccurrenceSummary(occurrenceAt, counts),
          deliveries: deliveries
            .filter((delivery) => delivery.occurrenceAt.getTime() === occurrenceAt.getTime())
            .map(mapDelivery),
        }));
        return { items, nextCursor: page.nextCursor };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  async listFailures(userId: string): Promise<FailureListDto> {
    const rows = await this.repository.findUnacknowledgedFailures(userId, MAX_FAILURE_ITEM_COUNT);
    return {
      deliveryCount: rows[0]?.totalDeliveryCount ?? 0,
      unconfirmedCount: rows[0]?.totalUnconfirmedCount ?? 0,
      messageCount: rows[0]?.totalMessageCount ?? 0,
      items: rows.map((row) => ({
        messageId: row.messageId,
        taskTitle: row.taskTitle,
        deadline: row.deadline,
        body: row.body,
        occurrenceAt: new Date(row.occurrenceAt).toISOString(),
        deliveryCount: row.deliveryCount,
        unconfirmedCount: row.unconfirmedCount,
        firstRecipient: { name: row.recipientName, phoneE164: row.phoneE164 },
      })),
    };
  }

  async acknowledgeFailures(key: MessageKey): Promise<void> {
    await runWithUserLock(this.database, key.userId, async (transaction) => {
      await this.assertMessageExists(transaction, key);
      await this.repository.acknowledgeFailures(transaction, key, this.clock.getCurrentTime());
    });
  }

  private async assertMessageExists(executor: Executor, key: MessageKey): Promise<void> {
    if (!(await this.repository.hasMessage(executor, key))) {
      throw new ApiError('not_found', `Message ${key.messageId} does not exist`);
    }
  }
}

function computePageSize(occurrences: { deliveryCount: number }[], limit: number): number {
  const largestCount = Math.max(1, ...occurrences.map(({ deliveryCount }) => deliveryCount));
  return Math.min(limit, Math.ceil(MAX_PAGE_DELIVERY_COUNT / largestCount));
}
