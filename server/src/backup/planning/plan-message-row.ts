import { Temporal } from 'temporal-polyfill';
import { validateMessage } from '../../messages/message-validation.js';
import type { MessageRecord } from '../../messages/message-write.repository.js';
import {
  computeEditedSchedule,
  computeNewSchedule,
  type ScheduleEdit,
} from '../../messages/schedule-edit.js';
import { isOccurrence, isSameInstant } from '../../messages/schedule.js';
import { formatMessageLabel, getDisplayedSendAt } from '../account-records.js';
import { resolveWithoutOffset } from '../parsing/date-cell.js';
import { type MessageCells, parseMessageCells } from '../parsing/message-cells.js';
import { convertFieldError } from '../parsing/rejection.js';
import type { RestoreWarning } from '../restore.dto.js';
import {
  diffFields,
  type FieldValues,
  type IdentifiedRow,
  type PlanContext,
  type RowOutcome,
  UNCHANGED,
} from './planned-row.js';

type SheetFields = Pick<
  MessageRecord,
  'taskTitle' | 'body' | 'repeat' | 'repeatUntil' | 'deadline'
>;

const MINUTE_NS = 60e9;

export function planMessageRow(
  { id, cells }: IdentifiedRow,
  stored: MessageRecord | undefined,
  context: PlanContext,
): RowOutcome<MessageRecord> {
  const { timeZone, currentTime } = context;
  const { value: values, error } = parseMessageCells(cells, stored, timeZone);
  if (error) return { error };
  if (!stored) {
    return buildMessageChange(id, values, computeNewSchedule(values, timeZone), undefined, context);
  }

  const sendAt = isSendAtUnchanged(values, stored, context) ? undefined : values.sendAt;
  const state = values.state === 'cancelled' ? 'cancelled' : stored.state;
  const [firstChange] = diffFields(
    getStoredFieldValues(stored),
    getFieldValues(values, sendAt ?? getDisplayedSendAt(stored), state),
  );
  if (!firstChange) return UNCHANGED;
  if (stored.state !== 'scheduled') {
    return { error: { code: 'message_not_editable', column: firstChange.column } };
  }

  const schedule = computeEditedSchedule(
    { ...stored, timeZone },
    { ...values, sendAt },
    currentTime,
  );
  return buildMessageChange(id, values, schedule, stored, context);
}

function isSendAtUnchanged(
  values: MessageCells,
  stored: MessageRecord,
  context: PlanContext,
): boolean {
  if (matchesStoredSchedule(values, stored, context)) return true;
  if (stored.repeat === 'none') return false;

  // A repeat keeps its local time when the profile's time zone changes, so the offset of an
  // earlier backup is outdated. Applying it would move the repeat or send one day twice.
  const { sendAt: instant, offsetMinutes, repeat } = values;
  const sendAt = resolveWithoutOffset({ instant, offsetMinutes }, context.timeZone);
  return matchesStoredSchedule({ sendAt, repeat }, stored, context);
}

/** A repeat advances after the backup, so any of its occurrences stands for its current time. */
function matchesStoredSchedule(
  { sendAt, repeat }: Pick<MessageCells, 'sendAt' | 'repeat'>,
  stored: MessageRecord,
  { timeZone, formerOccurrences }: PlanContext,
): boolean {
  const displayedSendAt = getDisplayedSendAt(stored);
  if (isSameInstant(sendAt, displayedSendAt) || isSameInstant(sendAt, stored.sendAt)) return true;
  // With another repeat, a later time starts a new schedule even if the old one includes it.
  if (repeat !== stored.repeat && sendAt > displayedSendAt) return false;
  const formerInstants = formerOccurrences.get(stored.id) ?? [];
  return (
    formerInstants.some((instant) => isSameInstant(instant, sendAt)) ||
    isOccurrence({ ...stored, timeZone }, sendAt)
  );
}

function buildMessageChange(
  id: string,
  values: MessageCells,
  { isSendAtChanged, ...schedule }: ScheduleEdit,
  stored: MessageRecord | undefined,
  { currentTime, timeZone }: PlanContext,
): RowOutcome<MessageRecord> {
  const { taskTitle, body, deadline } = values;
  const isCancelledByState = stored ? values.state === 'cancelled' : values.state !== 'scheduled';
  let cancelWarning: RestoreWarning | null = isCancelledByState ? 'cancelled_by_state' : null;

  const fieldErrors = validateMessage(
    { ...values, ...schedule, isSendAtChanged: isSendAtChanged && !isCancelledByState },
    { savedAt: currentTime, currentTime },
  );
  for (const fieldError of fieldErrors) {
    if (fieldError.code !== 'send_at_passed') return { error: convertFieldError(fieldError) };
    cancelWarning = 'cancelled_send_at_passed';
  }

  const record: MessageRecord = {
    id,
    taskTitle,
    body,
    deadline,
    ...schedule,
    nextRunAt: cancelWarning ? null : schedule.nextRunAt,
    state: cancelWarning ? 'cancelled' : 'scheduled',
    createdAt: stored?.createdAt ?? currentTime,
    updatedAt: currentTime,
    recipients: stored?.recipients ?? [],
  };
  const sendAt = stored && !isSendAtChanged ? getDisplayedSendAt(stored) : record.sendAt;
  const fields = diffFields(
    stored && getStoredFieldValues(stored),
    getFieldValues(record, sendAt, record.state),
  );
  const warning = cancelWarning ?? (isSendAtChanged ? findOffsetWarning(values, timeZone) : null);
  return {
    value: { storedId: stored?.id, record, label: formatMessageLabel(record), fields, warning },
  };
}

/** A date edited across a DST change keeps its old offset, which moves the time by an hour. */
function findOffsetWarning(values: MessageCells, timeZone: string): RestoreWarning | null {
  if (values.offsetMinutes === null) return null;
  const instant = Temporal.Instant.fromEpochMilliseconds(values.sendAt.getTime());
  const { offsetNanoseconds } = instant.toZonedDateTimeISO(timeZone);
  return offsetNanoseconds === values.offsetMinutes * MINUTE_NS ? null : 'utc_offset_differs';
}

function getStoredFieldValues(stored: MessageRecord): FieldValues {
  return getFieldValues(stored, getDisplayedSendAt(stored), stored.state);
}

function getFieldValues(
  { taskTitle, body, repeat, repeatUntil, deadline }: SheetFields,
  sendAt: Date,
  state: MessageRecord['state'],
): FieldValues {
  return { taskTitle, body, sendAt: sendAt.toISOString(), repeat, repeatUntil, deadline, state };
}
