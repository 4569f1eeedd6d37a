import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { assertNotStale, resolveUpdatedAt, type WriteStamp } from '../common/last-write-wins.js';
import { Database, type Transaction } from '../database/database.js';
import type { MessageRow } from '../database/schema/messages.js';
import type { UserRow } from '../database/schema/users.js';
import { runWithUserLock } from '../database/user-lock.js';
import { DeliveriesService } from '../deliveries/deliveries.service.js';
import { computeMessageState } from '../deliveries/message-state.js';
import { MessageQueryService } from './message-query.service.js';
import { MessageReadRepository } from './message-read.repository.js';
import { MessageWriteRepository } from './message-write.repository.js';
import type { MessageDto } from './messages.dto.js';
import { computeNextRunAt, isOccurrence, isSameInstant } from './schedule.js';

/** Cancels, skips, resends and deletes messages. */
@Injectable()
export class MessageActionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly readRepository: MessageReadRepository,
    private readonly writeRepository: MessageWriteRepository,
    private readonly queryService: MessageQueryService,
    private readonly deliveriesService: DeliveriesService,
  ) {}

  cancelMessage(userId: string, id: string, request: WriteStamp): Promise<MessageDto> {
    return this.runAction(userId, id, async (transaction, message) => {
      if (message.state === 'cancelled') return;
      if (message.state !== 'scheduled' && message.state !== 'sending') {
        throw new ApiError(
          'message_not_cancellable',
          `state must be scheduled or sending, but is ${message.state}`,
        );
      }
      assertNotStale(request, message);

      const updatedAt = resolveUpdatedAt(request, this.clock.getCurrentTime());
      await this.writeRepository.updateState(transaction, message, {
        state: 'cancelled',
        nextRunAt: null,
        updatedAt,
      });
      await this.deliveriesService.cancelQueuedDeliveries(transaction, { userId, messageId: id });
    });
  }

  /** Skips the next occurrence of a repeat. Naming an already skipped one changes nothing. */
  skipOccurrence(userId: string, id: string, occurrenceAt: Date): Promise<MessageDto> {
    return this.runAction(userId, id, async (transaction, message, { timeZone }) => {
      if (message.repeat === 'none') {
        throw new ApiError(
          'occurrence_not_skippable',
          'repeat is none; cancel the message instead',
        );
      }
      const schedule = { ...message, timeZone };
      if (isSameInstant(occurrenceAt, message.nextRunAt)) {
        await this.advanceNextRunAt(transaction, message, computeNextRunAt(schedule, occurrenceAt));
        return;
      }

      const isAlreadySkipped =
        isOccurrence(schedule, occurrenceAt) &&
        (message.latestOccurrenceAt === null || occurrenceAt > message.latestOccurrenceAt) &&
        (message.nextRunAt === null || occurrenceAt < message.nextRunAt);
      if (!isAlreadySkipped) {
        throw new ApiError(
          'occurrence_not_skippable',
          `occurrenceAt ${occurrenceAt.toISOString()} is not nextRunAt`,
        );
      }
    });
  }

  resendFailedDeliveries(userId: string, id: string): Promise<MessageDto> {
    return this.runAction(userId, id, async (transaction, message) => {
      if (message.state === 'cancelled') {
        throw new ApiError('message_not_resendable', 'state is cancelled');
      }
      const requeuedCount = await this.deliveriesService.requeueFailedDeliveries(transaction, {
        userId,
        messageId: id,
      });
      if (requeuedCount === 0) {
        throw new ApiError(
          'message_not_resendable',
          'The latest occurrence has no failed delivery',
        );
      }
    });
  }

  deleteMessage(userId: string, id: string, request: WriteStamp): Promise<void> {
    return runWithUserLock(this.database, userId, async (transaction) => {
      const message = await this.readRepository.getMessage(transaction, userId, id);
      assertNotStale(request, message);
      await this.deliveriesService.cancelQueuedDeliveries(transaction, { userId, messageId: id });
      await this.writeRepository.deleteMessage(transaction, message);
    });
  }

  /** Runs `action` under the user's lock and returns the resulting message. */
  private runAction(
    userId: string,
    id: string,
    action: (transaction: Transaction, message: MessageRow, user: UserRow) => Promise<void>,
  ): Promise<MessageDto> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      await action(
        transaction,
        await this.readRepository.getMessage(transaction, userId, id),
        user,
      );
      return this.queryService.getMessage(user, id, transaction);
    });
  }

  private async advanceNextRunAt(
    transaction: Transaction,
    message: MessageRow,
    nextRunAt: Date | null,
  ): Promise<void> {
    const latestOccurrences = await this.deliveriesService.findLatestOccurrences(
      message.userId,
      [message],
      transaction,
    );
    const state = computeMessageState({
      state: message.state,
      hasQueuedDelivery: message.state === 'sending',
      nextRunAt,
      latestOutcome: latestOccurrences.get(message.id)?.outcome ?? null,
    });
    await this.writeRepository.updateState(transaction, message, { state, nextRunAt });
  }
}
