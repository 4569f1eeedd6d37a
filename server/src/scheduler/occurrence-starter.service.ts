import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import { DeliveriesRepository } from '../deliveries/deliveries.repository.js';
import { DeliveriesService } from '../deliveries/deliveries.service.js';
import { type MessageKey, serializeMessageKey } from '../deliveries/message-key.js';
import { DueMessagesRepository } from './due-messages.repository.js';
import { buildOccurrencePlan, type DueMessage, type OccurrencePlan } from './occurrence-plan.js';
import { SchedulerDatabase } from './scheduler-database.js';

const BATCH_SIZE = 100;
const DEFERRAL_MS = 10_000;

/** Turns due messages into queued deliveries. */
@Injectable()
export class OccurrenceStarterService {
  private readonly logger = new Logger(OccurrenceStarterService.name);
  private deferredMessages: (MessageKey & { retryAt: Date })[] = [];

  constructor(
    private readonly database: SchedulerDatabase,
    private readonly repository: DueMessagesRepository,
    private readonly deliveriesRepository: DeliveriesRepository,
    private readonly deliveriesService: DeliveriesService,
    private readonly clock: Clock,
  ) {}

  /** Returns the messages that failed to start in this process within the last `DEFERRAL_MS`. */
  getDeferredMessages(): MessageKey[] {
    const currentTime = this.clock.getCurrentTime();
    this.deferredMessages = this.deferredMessages.filter(({ retryAt }) => retryAt > currentTime);
    return this.deferredMessages;
  }

  /**
   * Starts one occurrence of each message of a batch, and returns whether more may be due. A
   * batch that fails is repeated one message at a time, so only the one that throws is deferred.
   */
  async startDueOccurrences(limit = BATCH_SIZE): Promise<boolean> {
    let dueMessages: DueMessage[] = [];
    try {
      return await this.database.transaction(async (transaction) => {
        const currentTime = this.clock.getCurrentTime();
        dueMessages = await this.repository.lockDueMessages(transaction, {
          currentTime,
          excludedKeys: this.getDeferredMessages(),
          limit,
        });
        if (dueMessages.length === 0) return false;

        const plans = await this.startOccurrences(transaction, dueMessages);
        const hasOverdueRepeat = plans.some(
          ({ nextRunAt }) => nextRunAt && nextRunAt <= currentTime,
        );
        return dueMessages.length === limit || hasOverdueRepeat;
      });
    } catch (error) {
      const [firstMessage] = dueMessages;
      if (!firstMessage) throw error;
      if (limit === 1) this.deferMessage(firstMessage, error);
      else await this.startOccurrencesIndividually(dueMessages.length, error);
      return dueMessages.length === limit;
    }
  }

  private async startOccurrences(
    transaction: Transaction,
    messages: DueMessage[],
  ): Promise<OccurrencePlan[]> {
    const recipientsByKey = await this.repository.findRecipients(transaction, messages);
    const plans = messages.map((message) =>
      buildOccurrencePlan(message, recipientsByKey.get(serializeMessageKey(message)) ?? []),
    );
    const deliveries = plans.flatMap((plan) => plan.deliveries);

    const insertedCount = await this.repository.insertDeliveries(transaction, deliveries);
    await this.repository.markSending(transaction, plans);
    await this.deliveriesRepository.refreshNextDueAt(
      transaction,
      plans.map((plan) => plan.userId),
    );
    // A message rescheduled onto one of its past occurrences may have nothing left to send.
    if (insertedCount < deliveries.length) {
      await this.deliveriesService.refreshMessageStates(transaction, plans);
    }
    return plans;
  }

  private async startOccurrencesIndividually(messageCount: number, error: unknown): Promise<void> {
    this.logger.warn('Batch failed; starting its messages individually', error, { messageCount });
    for (let index = 0; index < messageCount; index += 1) await this.startDueOccurrences(1);
  }

  private deferMessage({ userId, messageId }: MessageKey, error: unknown): void {
    const retryAt = new Date(this.clock.getCurrentTime().getTime() + DEFERRAL_MS);
    this.deferredMessages.push({ userId, messageId, retryAt });
    this.logger.error('Failed to start an occurrence', error, { userId, messageId, retryAt });
  }
}
