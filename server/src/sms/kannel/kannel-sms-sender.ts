import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import { split } from 'split-sms';
import type { SmsSender, SmsSendError, SmsSendResult } from '../sms-sender.js';
import { isConnectError } from './connect-error.js';
import type { KannelSettings } from './kannel-settings.js';
import { buildSendHeaders } from './send-headers.js';

const STATUS_ACCEPTED = 202;
const STATUS_UNAVAILABLE = 503;
/** `max-messages` in kannel.conf. Kannel truncates a longer text and still accepts it. */
const MAX_PART_COUNT = 32;
/** About one second of retries. */
const MAX_RETRY_COUNT = 18;
const MIN_RETRY_DELAY_MS = 10;
const MAX_RETRY_DELAY_MS = 100;

/** Has no queue of its own: the scheduler limits the sends in flight to SEND_CONCURRENCY. */
export class KannelSmsSender implements SmsSender {
  private readonly logger = new Logger(KannelSmsSender.name);

  constructor(
    private readonly settings: KannelSettings,
    private readonly timeoutMs: number,
  ) {}

  async send(to: string, body: string, reference: string): Promise<SmsSendResult> {
    const { characterSet, parts } = split(body, { summary: true });
    if (parts.length > MAX_PART_COUNT) {
      this.logger.warn(`The text exceeds ${MAX_PART_COUNT} parts`, { reference });
      return { status: 'failed', error: 'gateway_rejected' };
    }
    const headers = buildSendHeaders({ to, characterSet, reference }, this.settings);
    try {
      const statusCode = await this.postWithRetry(headers, body);
      if (statusCode === STATUS_ACCEPTED) {
        return { status: 'accepted', providerId: reference };
      }
      this.logger.warn('Kannel did not accept the text', { reference, statusCode });
      return { status: 'failed', error: getSendError(statusCode) };
    } catch (error) {
      this.logger.warn('The request to Kannel failed', error, { reference });
      return {
        status: 'failed',
        error: isConnectError(error) ? 'gateway_unavailable' : 'outcome_unknown',
      };
    }
  }

  /**
   * Kannel also answers 503 while it handles another text. Retries end within half of `timeoutMs`,
   * so that a refused text cannot run into the timeout and become `outcome_unknown`.
   */
  private async postWithRetry(headers: Record<string, string>, body: string): Promise<number> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    const retryDeadlineMs = performance.now() + this.timeoutMs / 2;
    for (let retryCount = 0; ; retryCount += 1) {
      const response = await fetch(this.settings.sendUrl, {
        method: 'POST',
        headers,
        body,
        signal,
      });
      await response.body?.cancel();
      const delayMs = randomInt(MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
      const canRetry =
        retryCount < MAX_RETRY_COUNT && performance.now() + delayMs < retryDeadlineMs;
      if (response.status !== STATUS_UNAVAILABLE || !canRetry) {
        return response.status;
      }
      await setTimeout(delayMs);
    }
  }
}

function getSendError(statusCode: number): SmsSendError {
  if (statusCode === STATUS_UNAVAILABLE) {
    return 'gateway_unavailable';
  }
  return statusCode >= 400 && statusCode < 500 ? 'gateway_rejected' : 'outcome_unknown';
}
