import type { Group, Message, Template } from '@/lib/api/types';
import { getLocalDate } from '@/lib/dates';

import { EMPTY_SCHEDULE, getSendAtError, type Schedule } from '../schedule/schedule';
import { addRecipients, type DraftRecipient } from './recipients/recipient-list';

export type MessageDraft = Schedule & {
  recipients: DraftRecipient[];
  body: string;
  taskTitle: string | null;
  /** A local date, as YYYY-MM-DD. */
  deadline: string | null;
};

export function createNewDraft({
  group,
  template,
}: {
  group?: Group;
  template?: Template;
}): MessageDraft {
  return {
    ...EMPTY_SCHEDULE,
    recipients: group ? addRecipients([], group.members, group.id) : [],
    body: template?.body ?? '',
    taskTitle: null,
    deadline: null,
  };
}

export function createEditDraft(message: Message): MessageDraft {
  const { body, taskTitle, deadline, repeat, repeatUntil } = message;
  const recipients = message.recipients.map(({ name, phoneE164, sourceGroupId }) => ({
    name,
    phoneE164,
    sourceGroupId,
  }));
  return {
    recipients,
    body,
    taskTitle,
    deadline,
    sendAt: getDisplayedSendAt(message),
    repeat,
    repeatUntil,
  };
}

/** Copies `message` without the times and dates that have passed. */
export function createDuplicateDraft(
  message: Message,
  currentTime: Date,
  timeZone: string,
): MessageDraft {
  const today = getLocalDate(currentTime, timeZone);
  const omitPastDate = (date: string | null) => (date !== null && date < today ? null : date);
  const sendAt = getDisplayedSendAt(message);

  return {
    ...createEditDraft(message),
    sendAt: getSendAtError(sendAt, currentTime) ? null : sendAt,
    deadline: omitPastDate(message.deadline),
    repeatUntil: omitPastDate(message.repeatUntil),
  };
}

/** A running repeat keeps its first occurrence as `sendAt`, so the editor shows its next one. */
export function getDisplayedSendAt(message: Message): string {
  return message.nextRunAt ?? message.sendAt;
}
