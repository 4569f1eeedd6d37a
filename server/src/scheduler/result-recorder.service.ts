import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.js';
import { DeliveriesRepository } from '../deliveries/deliveries.repository.js';
import { DeliveriesService } from '../deliveries/deliveries.service.js';
import {
  applyAttemptResult,
  type AttemptResult,
  isPossiblySent,
} from '../deliveries/delivery-transitions.js';
import { SchedulerDatabase } from './scheduler-database.js';
import type { ClaimedDelivery } from './send-queue.repository.js';
import { SendResultsRepository } from './send-results.repository.js';

export interface FinishedAttempt {
  delivery: ClaimedDelivery;
  result: AttemptResult;
  finishedAt: Date;
}

/** Records the results of attempts in batches. */
@Injectable()
export class ResultRecorderService {
  private readonly pendingAttempts = new Set<FinishedAttempt>();

  constructor(
    private readonly database: SchedulerDatabase,
    private readonly repository: SendResultsRepository,
    private readonly deliveriesRepository: DeliveriesRepository,
    private readonly deliveriesService: DeliveriesService,
  ) {}

  addResult(attempt: FinishedAttempt): void {
    this.pendingAttempts.add(attempt);
  }

  getPendingCount(): number {
    return this.pendingAttempts.size;
  }

  /**
   * A result stays pending until its transaction commits, so neither a dropped connection nor a
   * lock on its user loses it or delays the other results.
   */
  async recordPendingResults(): Promise<void> {
    const attempts = [...this.pendingAttempts];
    if (attempts.length === 0) return;

    const recordedAttempts = await this.database.transaction(async (transaction) => {
      const skippedUserIds = await this.repository.tryLockUsers(
        transaction,
        attempts.map(({ delivery }) => delivery.userId),
      );
      const lockedAttempts = attempts.filter(
        ({ delivery }) => !skippedUserIds.has(delivery.userId),
      );
      if (lockedAttempts.length > 0) await this.recordResults(transaction, lockedAttempts);
      return lockedAttempts;
    });
    for (const attempt of recordedAttempts) this.pendingAttempts.delete(attempt);
  }

  private async recordResults(
    transaction: Transaction,
    attempts: FinishedAttempt[],
  ): Promise<void> {
    const storedDeliveries = await this.deliveriesRepository.findAttempts(
      transaction,
      attempts.map(({ delivery }) => delivery.reference),
    );
    const deliveriesByReference = new Map(storedDeliveries.map((row) => [row.reference, row]));
    const updatedDeliveries = attempts.flatMap(({ delivery, result, finishedAt }) => {
      // A delivery is absent when its message was deleted during the send.
      const stored = deliveriesByReference.get(delivery.reference);
      return (stored && applyAttemptResult(stored, result, finishedAt)) ?? [];
    });

    await this.deliveriesRepository.updateAttempts(transaction, updatedDeliveries);
    await this.deliveriesService.refreshMessageStates(transaction, updatedDeliveries);
    await this.releaseUsers(transaction, attempts);
  }

  private async releaseUsers(transaction: Transaction, attempts: FinishedAttempt[]): Promise<void> {
    const releases = attempts.map(({ delivery, result, finishedAt }) => ({
      userId: delivery.userId,
      reservedUntil: delivery.reservedUntil,
      finishedAt,
      isAttempted: result.status === 'accepted' || result.status === 'failed',
      isPossiblySent: isPossiblySent(result),
    }));
    const releasedCount = await this.repository.releaseUsers(transaction, releases);
    // A result that is too late to release its user can still have changed the user's queue.
    if (releasedCount < releases.length) {
      const userIds = releases.map((release) => release.userId);
      await this.deliveriesRepository.refreshNextDueAt(transaction, userIds);
    }
  }
}
