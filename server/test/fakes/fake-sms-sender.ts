import type { Clock } from '../../src/common/clock.js';
import type { SmsSender, SmsSendResult } from '../../src/sms/sms-sender.js';

export interface SentSms {
  to: string;
  body: string;
  reference: string;
  sentAt: Date;
}

export class FakeSmsSender implements SmsSender {
  readonly sentMessages: SentSms[] = [];

  constructor(private readonly clock: Clock) {}

  send(to: string, body: string, reference: string): Promise<SmsSendResult> {
    this.sentMessages.push({ to, body, reference, sentAt: this.clock.getCurrentTime() });
    return Promise.resolve({ status: 'accepted', providerId: reference });
  }
}
