import { Injectable, Logger } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';
import { Clock } from '../common/clock.js';
import { Config } from '../config/config.js';
import type { AttemptResult } from '../deliveries/delivery-transitions.js';
import { SmsSender, type SmsSendResult } from '../sms/sms-sender.js';
import type { FinishedAttempt } from './result-recorder.service.js';
import { type ClaimedDelivery, SendQueueRepository } from './send-queue.repository.js';

/**
 * A larger batch leaves its send slots unused for longer. A smaller one limits throughput, because
 * each claim waits for the commit of the previous one.
 */
const BATCH_SIZE = 50;
/** Sends faster than this would leave their slots unused for much of the time during each claim. */
const FAST_SEND_DURATION_MS = 100;
/** A claimed delivery cannot be cancelled, so one that waits longer for a slot is released. */
const MAX_SLOT_WAIT_MS = 200;

const UNKNOWN_RESULT: SmsSendResult = { status: 'failed', error: 'outcome_unknown' };

/** Claims due deliveries and sends them, at most `Config.sendConcurrency` at a time. */
@Injectable()
export class DeliverySenderService {
  private readonly logger = new Logger(DeliverySenderService.name);
  private readonly activeSends = new Set<Promise<void>>();
  private readonly runInSendSlot: LimitFunction;
  private lastSendDurationMs = Infinity;

  constructor(
    private readonly repository: SendQueueRepository,
    private readonly smsSender: SmsSender,
    private readonly config: Config,
    private readonly clock: Clock,
  ) {
    this.runInSendSlot = pLimit(config.sendConcurrency);
  }

  getActiveSends(): ReadonlySet<Promise<void>> {
    return this.activeSends;
  }

  /** Starts the sends of one batch without awaiting them. Returns whether the batch was full. */
  async claimDueDeliveries(onFinished: (attempt: FinishedAttempt) => void): Promise<boolean> {
    const limit = Math.min(this.getClaimCapacity() - this.activeSends.size, BATCH_SIZE);
    if (limit <= 0) return false;

    // The lease covers one timeout for the claim to return and one for the send.
    const currentTime = this.clock.getCurrentTime();
    const claimDeadlineMs = currentTime.getTime() + this.config.sendTimeoutMs;
    const deliveries = await this.repository.claimDueDeliveries({
      currentTime,
      leaseExpiresAt: new Date(claimDeadlineMs + this.config.sendTimeoutMs),
      limit,
    });

    const slotDeadlineMs = this.clock.getCurrentTime().getTime() + MAX_SLOT_WAIT_MS;
    const startDeadline = new Date(Math.min(claimDeadlineMs, slotDeadlineMs));
    for (const delivery of deliveries) {
      const attempt = this.runInSendSlot(() => this.attemptDelivery(delivery, startDeadline));
      const activeSend = attempt.then((result) => {
        this.activeSends.delete(activeSend);
        onFinished({ delivery, result, finishedAt: this.clock.getCurrentTime() });
      });
      this.activeSends.add(activeSend);
    }
    return deliveries.length === limit;
  }

  /** While sends are fast, deliveries are claimed ahead, so that a slot is reused at once. */
  private getClaimCapacity(): number {
    const { sendConcurrency } = this.config;
    const isSenderFast = this.lastSendDurationMs < FAST_SEND_DURATION_MS;
    return isSenderFast ? Math.floor(sendConcurrency * 1.5) : sendConcurrency;
  }

  private async attemptDelivery(
    delivery: ClaimedDelivery,
    startDeadline: Date,
  ): Promise<AttemptResult> {
    if (delivery.isOptedOut) return { status: 'blocked', error: 'opted_out' };
    if (delivery.quotaCount > this.config.dailySmsLimit) {
      return { status: 'blocked', error: 'quota_exceeded' };
    }
    const startedAt = this.clock.getCurrentTime();
    // A send that outlasts its lease could overlap the user's next send in another process.
    if (startedAt > startDeadline) return { status: 'released' };

    const result = await this.sendWithTimeout(delivery);
    this.lastSendDurationMs = this.clock.getCurrentTime().getTime() - startedAt.getTime();
    return result;
  }

  private async sendWithTimeout(delivery: ClaimedDelivery): Promise<SmsSendResult> {
    const { phoneE164, text, reference } = delivery;
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => {
        reject(new Error(`SmsSender.send exceeded ${this.config.sendTimeoutMs} ms`));
      }, this.config.sendTimeoutMs);
    });
    try {
      return await Promise.race([this.smsSender.send(phoneE164, text, reference), timeout]);
    } catch (error) {
      this.logger.error('Send outcome is unknown', error, { reference });
      return UNKNOWN_RESULT;
    } finally {
      clearTimeout(timer);
    }
  }
}
