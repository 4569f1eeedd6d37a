import type { MessageKey } from '../deliveries/message-key.js';
import { computeNextRunAt, type Schedule } from '../messages/schedule.js';
import { renderSmsText } from '../rules/sms-text.js';

export interface DueMessage extends MessageKey {
  occurrenceAt: Date;
  content: { body: string; taskTitle: string | null; deadline: string | null };
  schedule: Schedule;
  sender: { displayName: string; phoneE164: string | null; sendDelaySec: number };
}

export interface DueRecipient {
  name: string;
  phoneE164: string;
}

export interface PlannedDelivery extends MessageKey, DueRecipient {
  occurrenceAt: Date;
  position: number;
  text: string;
  dueAt: Date;
}

export interface OccurrencePlan extends MessageKey {
  occurrenceAt: Date;
  nextRunAt: Date | null;
  deliveries: PlannedDelivery[];
}

/**
 * `dueAt` is staggered by recipient index, so that a message that becomes due during a long one
 * is interleaved with it instead of waiting for its last recipient.
 */
export function buildOccurrencePlan(
  { userId, messageId, occurrenceAt, content, schedule, sender }: DueMessage,
  recipients: DueRecipient[],
): OccurrencePlan {
  if (recipients.length === 0) throw new Error(`Message ${messageId} has no recipients`);

  return {
    userId,
    messageId,
    occurrenceAt,
    nextRunAt: computeNextRunAt(schedule, occurrenceAt),
    deliveries: recipients.map((recipient, position) => ({
      userId,
      messageId,
      occurrenceAt,
      position,
      name: recipient.name,
      phoneE164: recipient.phoneE164,
      text: renderSmsText({ ...content, recipient, sender }),
      dueAt: new Date(occurrenceAt.getTime() + position * sender.sendDelaySec * 1000),
    })),
  };
}
