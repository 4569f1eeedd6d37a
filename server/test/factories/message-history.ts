import { randomUUID } from 'node:crypto';
import { splitIntoBatches } from '../../src/database/batches.js';
import type { Transaction } from '../../src/database/database.js';
import { deliveries, type DeliveryError } from '../../src/database/schema/deliveries.js';
import type { MessageState } from '../../src/database/schema/messages.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { MessageWriteRepository } from '../../src/messages/message-write.repository.js';
import { computeFirstRunAt, computeNextRunAt, type Repeat } from '../../src/messages/schedule.js';
import type { Person } from '../../src/people/people.dto.js';
import { assignPersonIds } from '../../src/people/people.js';
import { renderSmsText } from '../../src/rules/sms-text.js';

type DeliveryResult = 'delivered' | 'sent' | DeliveryError | { dueAt: Date };
type NewDelivery = typeof deliveries.$inferInsert;

/** A message whose occurrences up to the current time have already run. */
export interface MessageHistory {
  state: MessageState;
  body: string;
  sendAt: Date;
  recipients: (Person & { sourceGroupId?: string })[];
  taskTitle?: string;
  deadline?: string;
  repeat?: Repeat;
  repeatUntil?: string;
  /** Results of the latest occurrence by recipient index. Every other delivery is `delivered`. */
  latestResults?: Record<number, DeliveryResult>;
  hasUnacknowledgedFailures?: boolean;
}

const DAY_MS = 24 * 60 * 60_000;

const ATTEMPT_COUNTS: Record<DeliveryError, number> = {
  gateway_unavailable: 3,
  gateway_rejected: 3,
  undelivered: 3,
  outcome_unknown: 1,
  send_window_exceeded: 0,
  opted_out: 0,
  quota_exceeded: 0,
  cancelled: 0,
};

/** Stores the messages with their past deliveries, and returns their ids. */
export async function insertMessageHistories(
  transaction: Transaction,
  user: UserRow,
  histories: MessageHistory[],
  currentTime: Date,
): Promise<string[]> {
  const rowSets = histories.map((history) => buildRows(history, user, currentTime));
  const messages = rowSets.map(({ message }) => message);
  await new MessageWriteRepository().saveMessages(transaction, user.id, messages);
  for (const batch of splitIntoBatches(rowSets.flatMap(({ deliveryRows }) => deliveryRows))) {
    await transaction.insert(deliveries).values(batch);
  }
  return messages.map(({ id }) => id);
}

function buildRows(history: MessageHistory, user: UserRow, currentTime: Date) {
  const {
    state,
    body,
    sendAt,
    taskTitle = null,
    deadline = null,
    repeat = 'none',
    repeatUntil = null,
  } = history;
  const schedule = { sendAt, repeat, repeatUntil, timeZone: user.timeZone };
  const pastOccurrences: Date[] = [];
  let nextRunAt = computeFirstRunAt(schedule);
  while (nextRunAt && nextRunAt <= currentTime) {
    pastOccurrences.push(nextRunAt);
    nextRunAt = computeNextRunAt(schedule, nextRunAt);
  }

  const createdAt = new Date(Math.min(sendAt.getTime(), currentTime.getTime()) - DAY_MS);
  const message = {
    ...schedule,
    id: randomUUID(),
    state,
    body,
    taskTitle,
    deadline,
    nextRunAt: state === 'cancelled' ? null : nextRunAt,
    latestOccurrenceAt: pastOccurrences.at(-1) ?? null,
    recipients: assignPersonIds(
      history.recipients.map((person) => ({ sourceGroupId: null, ...person })),
    ),
    createdAt,
    updatedAt: createdAt,
  };

  const deliveryRows = pastOccurrences.flatMap((occurrenceAt) =>
    message.recipients.map((recipient, position): NewDelivery => {
      const results = occurrenceAt === message.latestOccurrenceAt ? history.latestResults : {};
      const dueAt = new Date(occurrenceAt.getTime() + position * user.sendDelaySec * 1000);
      const resultColumns = buildResultColumns(results?.[position] ?? 'delivered', dueAt);
      const isAcknowledged = resultColumns.state === 'failed' && !history.hasUnacknowledgedFailures;
      return {
        userId: user.id,
        messageId: message.id,
        occurrenceAt,
        position,
        recipientName: recipient.name,
        phoneE164: recipient.phoneE164,
        text: renderSmsText({ ...message, recipient, sender: user }),
        dueAt,
        acknowledgedAt: isAcknowledged ? currentTime : null,
        ...resultColumns,
      };
    }),
  );
  return { message, deliveryRows };
}

function buildResultColumns(result: DeliveryResult, sentAt: Date): Partial<NewDelivery> {
  if (typeof result === 'object') return { state: 'queued', dueAt: result.dueAt };
  if (result === 'delivered' || result === 'sent') {
    return { state: result, sentAt, attemptCount: 1, providerId: randomUUID() };
  }
  return { state: 'failed', error: result, attemptCount: ATTEMPT_COUNTS[result] };
}
