import { randomUUID } from 'node:crypto';
import type { GroupRecord } from '../../src/groups/groups.repository.js';
import type { MessageRecord } from '../../src/messages/message-write.repository.js';
import type { Recipient } from '../../src/messages/messages.dto.js';
import type { TemplateRecord } from '../../src/templates/templates.repository.js';
import { DEFAULT_START_TIME } from '../fakes/fake-clock.js';

const TIMESTAMPS = { createdAt: DEFAULT_START_TIME, updatedAt: DEFAULT_START_TIME };

/** Serves as a recipient or a member. */
export function buildPersonRecord(overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: randomUUID(),
    name: 'Priya',
    phoneE164: '+14155550132',
    sourceGroupId: null,
    ...overrides,
  };
}

export function buildMessageRecord(overrides: Partial<MessageRecord> = {}): MessageRecord {
  const { sendAt = new Date('2027-03-04T14:00:00Z'), state = 'scheduled' } = overrides;
  return {
    id: randomUUID(),
    taskTitle: null,
    deadline: null,
    body: 'Timesheets are due',
    sendAt,
    repeat: 'none',
    repeatUntil: null,
    nextRunAt: state === 'scheduled' ? sendAt : null,
    state,
    recipients: [buildPersonRecord()],
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildGroupRecord(overrides: Partial<GroupRecord> = {}): GroupRecord {
  return { id: randomUUID(), name: 'Drivers', members: [], ...TIMESTAMPS, ...overrides };
}

export function buildTemplateRecord(overrides: Partial<TemplateRecord> = {}): TemplateRecord {
  return {
    id: randomUUID(),
    title: 'Hours',
    body: 'We close at 5',
    updatedAt: DEFAULT_START_TIME,
    ...overrides,
  };
}
