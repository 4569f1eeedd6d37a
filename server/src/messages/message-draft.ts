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
  return {
    ...stored,
    body,
    taskTitle,
    deadline,
    ...buildEditedSchedule(stored, request, user.timeZone, currentTime),
    recipients: request.recipients
      ? assignPersonIds(normalizePeople(request.recipients, 'recipients', user), stored.recipients)
      : stored.recipients,
    updatedAt: resolveUpdatedAt(request, currentTime),
  };
}

function buildEditedSchedule(
  stored: MessageRecord,
  request: UpdateMessageRequest,
  timeZone: string,
  currentTime: Date,
): ScheduleEdit {
  const { sendAt, repeat = stored.repeat, repeatUntil = stored.repeatUntil } = request;
  const { latestOccurrenceAt } = stored;

  // A changed repeat starts at the occurrence that the editor showed. If that one ran while the
  // edit was queued, starting at the next would send on days that the user did not choose.
  const savedAt = resolveUpdatedAt(request, currentTime);
  if (repeat !== stored.repeat && latestOccurrenceAt && latestOccurrenceAt > savedAt) {
    return computeNewSchedule(
      { sendAt: sendAt ?? latestOccurrenceAt, repeat, repeatUntil },
      timeZone,
    );
  }

  // A client that submits the whole message repeats the stored sendAt, which must not restore a
  // skipped first occurrence.
  const isWholeMessage = request.body !== undefined && request.recipients !== undefined;
  const isSendAtUnchanged = isWholeMessage && isSameInstant(sendAt ?? null, stored.sendAt);
  const changes = { sendAt: isSendAtUnchanged ? undefined : sendAt, repeat, repeatUntil };
  return computeEditedSchedule({ ...stored, timeZone }, changes, currentTime);
}

export function hasSameContent(first: MessageRecord, second: MessageRecord): boolean {
  return EDITABLE_FIELDS.every((field) => isDeepStrictEqual(first[field], second[field]));
}
