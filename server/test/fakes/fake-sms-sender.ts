import type { Clock } from '../../src/common/clock.js';
import type { SmsSender, SmsSendError, SmsSendResult } from '../../src/sms/sms-sender.js';

interface SentSms {
  to: string;
  body: string;
  reference: string;
  sentAt: Date;
}

/** Records each SMS, and can fail or delay those to a given number. */
export class FakeSmsSender implements SmsSender {
  /** Every `send` call, including those that failed or are still in flight. */
  readonly attempts: SentSms[] = [];
  /** The calls that were accepted. */
  readonly sentMessages: SentSms[] = [];

  private readonly errorsByNumber = new Map<string, SmsSendError>();
  private readonly delaysByNumber = new Map<string, Promise<void>>();

  constructor(private readonly clock: Clock) {}

  failSendsTo(phoneE164: string, error: SmsSendError = 'gateway_unavailable'): void {
    this.errorsByNumber.set(phoneE164, error);
  }

  acceptSendsTo(phoneE164: string): void {
    this.errorsByNumber.delete(phoneE164);
  }

  /** Keeps sends to `phoneE164` in flight until the returned function is called. */
  delaySendsTo(phoneE164: string): () => void {
    let resolveDelay: () => void;
    this.delaysByNumber.set(phoneE164, new Promise((resolve) => (resolveDelay = resolve)));
    return () => resolveDelay();
  }

  async send(to: string, body: string, reference: string): Promise<SmsSendResult> {
    const sms = { to, body, reference, sentAt: this.clock.getCurrentTime() };
    this.attempts.push(sms);
    await this.delaysByNumber.get(to);

    const error = this.errorsByNumber.get(to);
    if (error) return { status: 'failed', error };
    this.sentMessages.push(sms);
    return { status: 'accepted', providerId: reference };
  }
}
