import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database, type Executor, type Transaction } from '../database/database.js';
import { mapOccurrenceSummary, type OccurrenceSummaryDto } from './deliveries.dto.js';
import { DeliveriesRepository } from './deliveries.repository.js';
import type { MessageKey } from './message-key.js';
import { computeMessageState, computeOccurrenceOutcome } from './message-state.js';
import { MessageStatesRepository } from './message-states.repository.js';
import { OccurrencesRepository } from './occurrences.repository.js';

/** Every `transaction` parameter must hold the row lock of each affected user. */
@Injectable()
export class DeliveriesService {
  constructor(
    private readonly database: Database,
    private readonly repository: DeliveriesRepository,
    private readonly occurrencesRepository: OccurrencesRepository,
    private readonly messageStatesRepository: MessageStatesRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns the summaries by message id. A message that has not started has no entry. */
  async findLatestOccurrences(
    userId: string,
    messages: { id: string; latestOccurrenceAt: Date | null }[],
    executor: Executor = this.database,
  ): Promise<Map<string, OccurrenceSummaryDto>> {
    const occurrences = messages.flatMap(({ id, latestOccurrenceAt }) =>
      latestOccurrenceAt ? [{ messageId: id, occurrenceAt: latestOccurrenceAt }] : [],
    );
    if (occurrences.length === 0) return new Map();

    const rows = await this.occurrencesRepository.countDeliveries(executor, userId, occurrences);
    return new Map(
      rows.map((row) => [row.messageId, mapOccurrenceSummary(row.occurrenceAt, row.counts)]),
    );
  }

  async cancelQueuedDeliveries(transaction: Transaction, key: MessageKey): Promise<void> {
    await this.repository.cancelQueuedDeliveries(transaction, key);
    await this.repository.refreshNextDueAt(transaction, [key.userId]);
  }

  /** Queues the latest occurrence's failed deliveries again and returns their count. */
  async requeueFailedDeliveries(transaction: Transaction, key: MessageKey): Promise<number> {
    const currentTime = this.clock.getCurrentTime();
    const requeuedCount = await this.repository.requeueFailedDeliveries(
      transaction,
      key,
      currentTime,
    );
    if (requeuedCount > 0) await this.refreshDerivedState(transaction, [key]);
    return requeuedCount;
  }

  /** Recomputes `messages.state` and `users.next_due_at` after deliveries of `keys` changed. */
  async refreshDerivedState(transaction: Transaction, keys: MessageKey[]): Promise<void> {
    await this.refreshMessageStates(transaction, keys);
    await this.repository.refreshNextDueAt(
      transaction,
      keys.map((key) => key.userId),
    );
  }

  async refreshMessageStates(transaction: Transaction, keys: MessageKey[]): Promise<void> {
    const messages = await this.messageStatesRepository.findProgress(transaction, keys);
    const changes = messages.flatMap((message) => {
      const latestOutcome = computeOccurrenceOutcome(message.latestCounts);
      const state = computeMessageState({ ...message, latestOutcome });
      return state === message.state ? [] : [{ ...message, state }];
    });
    if (changes.length > 0) await this.messageStatesRepository.updateStates(transaction, changes);
  }
}
