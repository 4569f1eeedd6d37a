import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { resolveUpdatedAt } from '../common/last-write-wins.js';
import type { UserRow } from '../database/schema/users.js';
import { assignPersonIds, normalizePeople } from '../people/people.js';
import type { MessageRecord } from './message-write.repository.js';
import type { CreateMessageRequest, UpdateMessageRequest } from './messages.dto.js';
import { computeEditedSchedule, computeNewSchedule, type ScheduleEdit } from './schedule-edit.js';
import { isSameInstant } from './schedule.js';

/** The result of a request, before `validateMessage` has accepted it. */
export type MessageDraft = MessageRecord & ScheduleEdit;

const EDITABLE_FIELDS = [
  'body',
  'taskTitle',
  'deadline',
  'sendAt',
  'repeat',
  'repeatUntil',
  'recipients',
] as const;

export function buildNewMessage(
  request: CreateMessageRequest,
  user: UserRow,
  currentTime: Date,
): MessageDraft {
  const {
    body,
    sendAt,
    taskTitle = null,
    deadline = null,
    repeat = 'none',
    repeatUntil = null,
  } = request;
  return {
    id: request.id ?? randomUUID(),
    body,
    taskTitle,
    deadline,
    ...computeNewSchedule({ sendAt, repeat, repeatUntil }, user.timeZone),
    state: 'scheduled',
    recipients: assignPersonIds(normalizePeople(request.recipients, 'recipients', user)),
    createdAt: currentTime,
    updatedAt: resolveUpdatedAt(request, currentTime),
  };
}

export function buildEditedMessage(
  stored: MessageRecord,
  request: UpdateMessageRequest,
  user: UserRow,
  currentTime: Date,
): MessageDraft {
  const { body = stored.body, taskTitle = stored.taskTitle, deadline = stored.deadline } = request;
  // A client that submits the whole message repeats the stored sendAt, which must not bring back a
  // skipped first occurrence.
  const isWholeMessage = request.body !== undefined && request.recipients !== undefined;
  const isSendAtEchoed = isWholeMessage && isSameInstant(request.sendAt ?? null, stored.sendAt);
  const scheduleChanges = isSendAtEchoed ? { ...request, sendAt: undefined } : request;

  return {
    ...stored,
    body,
    taskTitle,
    deadline,
    ...computeEditedSchedule({ ...stored, timeZone: user.timeZone }, scheduleChanges, currentTime),
    recipients: request.recipients
      ? assignPersonIds(normalizePeople(request.recipients, 'recipients', user), stored.recipients)
      : stored.recipients,
    updatedAt: resolveUpdatedAt(request, currentTime),
  };
}

export function hasSameContent(first: MessageRecord, second: MessageRecord): boolean {
  return EDITABLE_FIELDS.every((field) => isDeepStrictEqual(first[field], second[field]));
}
