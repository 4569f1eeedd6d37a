import { EventEmitter } from 'node:events';
import type { Clock } from '../src/common/clock.js';
import type { SmsSender, SmsSendResult } from '../src/sms/sms-sender.js';

const FAILING_NUMBER_SUFFIX = '0199';

export interface SentSms {
  to: string;
  body: string;
  sentAt: string;
}

/** Prints each SMS instead of sending it, and emits `delivered` with its reference. */
export class DevSmsSender
  extends EventEmitter<{ delivered: [reference: string] }>
  implements SmsSender
{
  readonly sentMessages: SentSms[] = [];

  constructor(private readonly clock: Clock) {
    super();
  }

  send(to: string, body: string, reference: string): Promise<SmsSendResult> {
    if (to.endsWith(FAILING_NUMBER_SUFFIX)) {
      console.log(`SMS to ${to} failed, as every number ending in ${FAILING_NUMBER_SUFFIX} does`);
      return Promise.resolve({ status: 'failed', error: 'gateway_rejected' });
    }
    const sentAt = this.clock.getCurrentTime().toISOString();
    this.sentMessages.push({ to, body, sentAt });
    console.log(`SMS to ${to} at ${sentAt}\n${body.replace(/^/gm, '  | ')}`);
    this.emit('delivered', reference);
    return Promise.resolve({ status: 'accepted', providerId: reference });
  }
}
