import type { CountryCode } from 'libphonenumber-js/max';

import { STATE_BADGES } from '@/features/messages/components/state-badge';
import { formatDayAndTime } from '@/features/messages/message-text';
import { REPEAT_LABELS } from '@/features/messages/schedule/repeat-labels';
import type { MessageState, Repeat } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/dates';
import { formatPhoneNumber } from '@/lib/phone-numbers';
import { formatPersonCount } from '@/lib/text';

import type { FieldChange, RestoreChange, RestoreWarning, SheetColumn } from '../types';
import { trimCommonWords } from './trim-common-words';

type FormatContext = { formatter: DateFormatter; region: CountryCode };

export type FieldDifference = { label: string; oldText: string; newText: string };

type ChangeDescription = {
  title: string;
  captions: string[];
  differences: FieldDifference[];
  schedule: string | null;
  warning: string | null;
};

const KIND_LABELS: Record<RestoreChange['kind'], string> = {
  message: 'Message',
  recipient: 'Recipient',
  group: 'Group',
  member: 'Member',
  template: 'Template',
};

const COLUMN_LABELS: Partial<Record<SheetColumn, string>> = {
  taskTitle: 'Task',
  body: 'Text',
  sendAt: 'Send time',
  repeat: 'Repeat',
  repeatUntil: 'Repeat until',
  deadline: 'Deadline',
  state: 'Status',
  name: 'Name',
  phone: 'Number',
  title: 'Title',
  sourceGroupId: 'Group id',
};

const WARNINGS: Record<RestoreWarning, string> = {
  cancelled_send_at_passed:
    'Its send time has passed, so it will be Cancelled. To send it, fix sendAt first.',
  cancelled_by_state: 'It will be Cancelled, because its state cell isn’t “scheduled”.',
  utc_offset_differs:
    'The offset at the end of sendAt isn’t your time zone’s on that date. Check the time, or delete the offset.',
};

export function isCancellation({ warning }: RestoreChange): boolean {
  return warning === 'cancelled_send_at_passed' || warning === 'cancelled_by_state';
}

export function describeRestoreChange(
  change: RestoreChange,
  context: FormatContext,
): ChangeDescription {
  const { action, kind, label, fields, schedule, warning } = change;
  // A person without a name is labeled with their number.
  const isNumberLabel = fields.some(
    ({ column, newValue }) => column === 'phone' && newValue === label,
  );

  return {
    title: `${KIND_LABELS[kind]} ${isNumberLabel ? formatPhoneNumber(label, context.region) : `“${label}”`}`,
    captions: listCaptions(change, context),
    differences: action === 'update' ? fields.map((field) => describeField(field, context)) : [],
    schedule: action === 'add' && schedule ? formatSchedule(schedule, context.formatter) : null,
    warning: warning && WARNINGS[warning],
  };
}

function listCaptions(
  { action, label, parent, rowNumber, fields }: RestoreChange,
  context: FormatContext,
): string[] {
  if (action === 'update') {
    return parent ? [`In “${parent.label}”`] : [];
  }
  const values = fields
    .filter(
      ({ column, newValue }) => (column === 'body' || column === 'phone') && newValue !== label,
    )
    .map(({ column, newValue }) => formatValue(column, newValue, context));
  return [`New${parent ? ` in “${parent.label}”` : ''}, from row ${rowNumber}`, ...values];
}

function describeField(
  { column, oldValue, newValue }: FieldChange,
  context: FormatContext,
): FieldDifference {
  const label = COLUMN_LABELS[column] ?? column;
  const { getDayOffset, formatTime } = context.formatter;
  if (
    column === 'sendAt' &&
    oldValue &&
    newValue &&
    getDayOffset(oldValue) === getDayOffset(newValue)
  ) {
    return { label, oldText: formatTime(oldValue), newText: formatTime(newValue) };
  }
  const texts = {
    oldText: formatValue(column, oldValue, context),
    newText: formatValue(column, newValue, context),
  };
  return { label, ...trimCommonWords(texts) };
}

function formatValue(
  column: SheetColumn,
  value: string | null,
  { formatter, region }: FormatContext,
): string {
  if (!value) {
    return 'None';
  }
  switch (column) {
    case 'sendAt':
      return formatDayAndTime(value, formatter);
    case 'deadline':
    case 'repeatUntil':
      return formatter.formatLocalDate(value);
    case 'repeat':
      return REPEAT_LABELS[value as Repeat];
    case 'state':
      return STATE_BADGES[value as MessageState].label;
    case 'phone':
      return formatPhoneNumber(value, region);
    default:
      return value;
  }
}

function formatSchedule(
  { nextRunAt, repeat, recipientCount }: NonNullable<RestoreChange['schedule']>,
  formatter: DateFormatter,
): string {
  const text = `${formatDayAndTime(nextRunAt, formatter)}, to ${formatPersonCount(recipientCount)}`;
  return repeat === 'none' ? text : `${text}\nRepeat: ${REPEAT_LABELS[repeat]}`;
}
