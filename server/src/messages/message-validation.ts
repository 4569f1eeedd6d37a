import type { FieldError } from '../common/errors/api-error.js';
import { MIN_SCHEDULE_LEAD_MS } from '../rules/limits.js';
import { findMissingPlaceholderFields } from '../rules/sms-text.js';
import type { ScheduleEdit } from './schedule-edit.js';

type MessageText = Parameters<typeof findMissingPlaceholderFields>[0];

interface WriteTimes {
  /** When the user saved, which precedes `currentTime` for a write that was queued offline. */
  savedAt: Date;
  currentTime: Date;
}

/** Checks the rules that span several fields of a message that is about to be scheduled. */
export function validateMessage(
  message: MessageText & ScheduleEdit,
  times: WriteTimes,
): FieldError[] {
  return [
    ...validatePlaceholders(message),
    ...(message.isSendAtChanged ? validateSendAt(message.sendAt, times) : []),
    ...validateRepeatUntil(message),
  ];
}

function validatePlaceholders(message: MessageText): FieldError[] {
  return findMissingPlaceholderFields(message).map((field) => ({
    field,
    code: 'placeholder_field_missing',
    message: `${field} is required because body contains its placeholder`,
  }));
}

function validateSendAt(sendAt: Date, { savedAt, currentTime }: WriteTimes): FieldError[] {
  const requirement = `sendAt must be at least ${MIN_SCHEDULE_LEAD_MS / 1000} seconds in the future`;
  if (sendAt <= currentTime) {
    const message = `${requirement}; ${sendAt.toISOString()} has passed`;
    return [{ field: 'sendAt', code: 'send_at_passed', message }];
  }
  if (sendAt.getTime() - savedAt.getTime() < MIN_SCHEDULE_LEAD_MS) {
    return [{ field: 'sendAt', code: 'send_at_too_soon', message: requirement }];
  }
  return [];
}

function validateRepeatUntil({ nextRunAt, repeatUntil }: ScheduleEdit): FieldError[] {
  if (nextRunAt !== null || repeatUntil === null) return [];
  const message = `repeatUntil (${repeatUntil}) must not precede the date of the next occurrence`;
  return [{ field: 'repeatUntil', code: 'repeat_until_before_send_at', message }];
}
