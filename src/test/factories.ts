import { randomUUID } from 'node:crypto';

import type {
  Delivery,
  Group,
  Member,
  Message,
  MessageInput,
  Occurrence,
  Page,
  RecentContact,
  Recipient,
  Template,
  User,
} from '@/lib/api/types';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the instant `offsetMs` from now, which follows Jest's fake clock. */
export function buildInstant(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-sam',
    email: 'sam@example.com',
    displayName: 'Sam',
    phoneE164: '+14155550132',
    timeZone: 'America/Los_Angeles',
    sendDelaySec: 5,
    defaultLeadDays: 2,
    spreadsheetId: null,
    lastBackupAt: null,
    hasSpreadsheetAccess: true,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return { id: randomUUID(), name: 'Daniel Kim', phoneE164: '+14155550101', ...overrides };
}

export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return { ...buildMember(), sourceGroupId: null, ...overrides };
}

export function buildMessageInput(overrides: Partial<MessageInput> = {}): MessageInput {
  return {
    body: 'The supplier report is due on Friday.',
    sendAt: buildInstant(DAY_MS),
    recipients: [{ name: 'Daniel Kim', phoneE164: '+14155550101' }],
    ...overrides,
  };
}

/** The derived fields follow `recipients`, `sendAt` and `state` unless they are overridden too. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const {
    recipients = [buildRecipient()],
    sendAt = buildInstant(DAY_MS),
    state = 'scheduled',
    nextRunAt = state === 'scheduled' ? sendAt : null,
  } = overrides;

  return {
    id: randomUUID(),
    taskTitle: null,
    deadline: null,
    body: 'The supplier report is due on Friday.',
    sendAt,
    repeat: 'none',
    repeatUntil: null,
    nextRunAt,
    state,
    createdAt: buildInstant(-HOUR_MS),
    updatedAt: buildInstant(-HOUR_MS),
    firstRecipient: recipients[0]!,
    recipientCount: recipients.length,
    latestOccurrence: null,
    recipients,
    nextOccurrences: nextRunAt === null ? [] : [nextRunAt],
    ...overrides,
  };
}

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    ...buildMember(),
    messageId: randomUUID(),
    occurrenceAt: buildInstant(-HOUR_MS),
    text: 'The supplier report is due on Friday.\n- Sam',
    state: 'delivered',
    error: null,
    providerId: null,
    sentAt: buildInstant(-HOUR_MS),
    attemptCount: 1,
    nextAttemptAt: null,
    ...overrides,
  };
}

/** The counts follow `deliveries` unless they are overridden too. */
export function buildOccurrence(overrides: Partial<Occurrence> = {}): Occurrence {
  const { deliveries = [buildDelivery()] } = overrides;
  const countDeliveries = (expected: Delivery['state'] | 'cancelled') =>
    deliveries.filter(({ state, error }) => (error === 'cancelled' ? error : state) === expected)
      .length;

  return {
    occurrenceAt: buildInstant(-HOUR_MS),
    outcome: 'sent',
    queuedCount: countDeliveries('queued'),
    sentCount: countDeliveries('sent'),
    deliveredCount: countDeliveries('delivered'),
    failedCount: countDeliveries('failed'),
    cancelledCount: countDeliveries('cancelled'),
    deliveries,
    ...overrides,
  };
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return {
    id: randomUUID(),
    name: 'Front desk',
    members: [buildMember()],
    createdAt: buildInstant(-HOUR_MS),
    updatedAt: buildInstant(-HOUR_MS),
    ...overrides,
  };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: randomUUID(),
    title: 'Timesheets',
    body: 'Hi {first name}, timesheets are due by noon today.',
    updatedAt: buildInstant(-HOUR_MS),
    ...overrides,
  };
}

export function buildRecentContact(overrides: Partial<RecentContact> = {}): RecentContact {
  return {
    name: 'Priya Shah',
    phoneE164: '+14155550102',
    lastUsedAt: buildInstant(-HOUR_MS),
    ...overrides,
  };
}
