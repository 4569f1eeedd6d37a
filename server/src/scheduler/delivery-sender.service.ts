import { Injectable, Logger } from '@nestjs/common';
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

const UNKNOWN_RESULT: SmsSendResult = { status: 'failed', error: 'outcome_unknown' };

/** Claims due deliveries and sends them, at most `Config.sendConcurrency` at a time. */
@Injectable()
export class DeliverySenderService {
  private readonly logger = new Logger(DeliverySenderService.name);
  private readonly activeSends = new Set<Promise<void>>();

  constructor(
    private readonly repository: SendQueueRepository,
    private readonly smsSender: SmsSender,
    private readonly config: Config,
    private readonly clock: Clock,
  ) {}

  getActiveSends(): ReadonlySet<Promise<void>> {
    return this.activeSends;
  }

  /** Starts the sends of one batch without awaiting them. Returns whether the batch was full. */
  async claimDueDeliveries(onFinished: (attempt: FinishedAttempt) => void): Promise<boolean> {
    const limit = Math.min(this.config.sendConcurrency - this.activeSends.size, BATCH_SIZE);
    if (limit === 0) return false;

    // The lease covers one timeout for the claim to return and one for the send.
    const currentTime = this.clock.getCurrentTime();
    const startDeadline = new Date(currentTime.getTime() + this.config.sendTimeoutMs);
    const deliveries = await this.repository.claimDueDeliveries({
      currentTime,
      leaseExpiresAt: new Date(startDeadline.getTime() + this.config.sendTimeoutMs),
      limit,
    });

    for (const delivery of deliveries) {
      const activeSend = this.attemptDelivery(delivery, startDeadline).then((result) => {
        this.activeSends.delete(activeSend);
        onFinished({ delivery, result, finishedAt: this.clock.getCurrentTime() });
      });
      this.activeSends.add(activeSend);
    }
    return deliveries.length === limit;
  }

  private async attemptDelivery(
    delivery: ClaimedDelivery,
    startDeadline: Date,
  ): Promise<AttemptResult> {
    if (delivery.isOptedOut) return { status: 'blocked', error: 'opted_out' };
    if (delivery.quotaCount > this.config.dailySmsLimit) {
      return { status: 'blocked', error: 'quota_exceeded' };
    }
    // A send that outlasts its lease could overlap the user's next send in another process.
    if (this.clock.getCurrentTime() > startDeadline) return { status: 'released' };
    return this.sendWithTimeout(delivery);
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
