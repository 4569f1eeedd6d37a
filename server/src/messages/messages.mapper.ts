import type { OccurrenceSummaryDto } from '../deliveries/deliveries.dto.js';
import type { MessageDetailRow, MessageSummaryRow } from './message-read.repository.js';
import type { MessageDto, MessageSummaryDto } from './messages.dto.js';
import { listNextOccurrences } from './schedule.js';

const NEXT_OCCURRENCE_COUNT = 3;

export function mapMessageSummary(
  message: MessageSummaryRow,
  latestOccurrence: OccurrenceSummaryDto | undefined,
): MessageSummaryDto {
  return {
    id: message.id,
    taskTitle: message.taskTitle,
    deadline: message.deadline,
    body: message.body,
    sendAt: message.sendAt.toISOString(),
    repeat: message.repeat,
    repeatUntil: message.repeatUntil,
    nextRunAt: message.nextRunAt?.toISOString() ?? null,
    state: message.state,
    createdAt: message.createdAt.toISOString(),
    updatedAt: message.updatedAt.toISOString(),
    firstRecipient: message.firstRecipient,
    recipientCount: message.recipientCount,
    latestOccurrence: latestOccurrence ?? null,
  };
}

export function mapMessage(
  message: MessageDetailRow,
  latestOccurrence: OccurrenceSummaryDto | undefined,
  timeZone: string,
): MessageDto {
  const nextOccurrences = listNextOccurrences(
    { ...message, timeZone },
    message.nextRunAt,
    NEXT_OCCURRENCE_COUNT,
  );
  return {
    ...mapMessageSummary(message, latestOccurrence),
    recipients: message.recipients,
    nextOccurrences: nextOccurrences.map((occurrenceAt) => occurrenceAt.toISOString()),
  };
}
