import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { REPEAT_LABELS } from '@/features/messages/schedule/repeat-labels';
import { formatCount } from '@/lib/text';

import type { RejectionCode, RestoreRejection } from '../types';

type ReasonValues = Omit<RestoreRejection, 'column'> & {
  /** The column's header, as the user sees it in the sheet. */
  column: string;
  /** The cell's text in quotation marks. */
  cell: string;
  parentKind: 'message' | 'group';
};

const TAB_REJECTION_CODES: RejectionCode[] = [
  'missing_column',
  'duplicate_column',
  'duplicate_tab',
];

/** Each reason says what is wrong, then how to fix it. */
const REASON_FORMATTERS: Record<RejectionCode, (values: ReasonValues) => string> = {
  missing_column: ({ column }) => `The ${column} column is missing. Add it back to the header row.`,
  duplicate_column: ({ column }) => `Two columns are named ${column}. Rename or delete one.`,
  duplicate_tab: ({ cell }) => `The tab ${cell} has the same name. Rename or delete one.`,

  required: ({ column }) => `The ${column} cell is empty. Fill it in.`,
  too_long: ({ column, limit }) =>
    `The ${column} cell is too long. Shorten it${limit ? ` to ${formatCount(limit, 'character')}` : ''}.`,
  invalid_text: ({ column }) => `The ${column} cell has an unreadable character. Type it again.`,
  formula_error: ({ column, cell }) =>
    `The ${column} cell shows ${cell}. Fix the formula, or type the value.`,
  invalid_repeat: ({ cell }) =>
    `${cell} isn’t a repeat. Use one of: ${Object.keys(REPEAT_LABELS).join(', ')}.`,
  invalid_source_group: ({ column, cell }) =>
    `${cell} isn’t a group’s id. Clear the ${column} cell.`,

  invalid_date: ({ column, cell }) =>
    `${cell} in ${column} isn’t a date.\n${formatDateHint(column)}`,
  ambiguous_date: ({ column, cell, readings }) =>
    `${cell} could be ${formatDateReadings(readings)}.\n${formatDateHint(column, readings[0])}`,
  nonexistent_date: ({ column, cell }) =>
    `${cell} in ${column} isn’t on the calendar. Check the day, month and weekday.`,
  missing_time: ({ cell }) => `${cell} has no time. Add one after the date, like 09:00.`,

  ambiguous_phone: ({ cell, readings }) =>
    `${cell} could be ${readings.join(' or ')}. Write it with + and the country code.`,
  phone_not_text: ({ cell }) =>
    `The spreadsheet turned the number into ${cell}. Format the cell as Plain text, then type it again.`,
  phone_required: () => 'The phone cell is empty. Add a number.',
  phone_too_short: ({ cell }) =>
    `${cell} is too short to be a phone number. Add the missing digits.`,
  phone_missing_area_code: ({ cell }) => `${cell} has no area code. Add it.`,
  phone_too_long: ({ cell }) =>
    `${cell} is too long to be a phone number. Remove the extra digits.`,
  phone_short_code: ({ cell }) => `${cell} is a service number. Use a full mobile number.`,
  phone_has_extension: ({ cell }) => `${cell} has an extension. Use a mobile number without one.`,
  phone_multiple: ({ cell }) => `${cell} is more than one number. Give each its own row.`,
  phone_invalid: ({ cell }) =>
    `${cell} isn’t a phone number. Write it with + and the country code.`,

  duplicate_id: ({ otherRowNumber }) =>
    `${formatOtherRow(otherRowNumber)} has the same id. Clear or change this id to add the row as new.`,
  unknown_parent: ({ column, cell, parentKind }) =>
    `No ${parentKind} matches ${cell}. Copy the ${column} from that ${parentKind}’s row.`,
  parent_rejected: ({ parentKind }) => `Its ${parentKind} was rejected. Fix that row first.`,
  parent_changed: ({ parentKind }) =>
    `A person can’t be moved to another ${parentKind}. Clear the id to add them there.`,
  ambiguous_group_name: ({ cell }) =>
    `Several groups are named ${cell}. Fill in groupId to choose one.`,
  group_mismatch: ({ cell }) =>
    `The groupId belongs to a different group than ${cell}. Clear the one that’s wrong.`,
  duplicate_phone: ({ cell, parentKind, otherRowNumber }) =>
    `${cell} is already in this ${parentKind}${otherRowNumber ? `, in row ${otherRowNumber}` : ''}. Change the number, or delete this row.`,
  already_scheduled: ({ tab, cell }) =>
    `${tab === 'Recipients' ? `${cell} already gets` : 'Its recipients already get'} this text at this time. Delete this row, or change the text or time.`,
  too_many_people: ({ parentKind, limit }) =>
    `This ${parentKind} is full${limit ? ` at ${limit} people` : ''}. Put the rest in another one.`,
  no_recipients: () =>
    'It has no valid recipient. Give it an id, such as 1, and add a Recipients row with that messageId.',
  message_not_editable: () =>
    'Only a Scheduled message can be changed. Undo the edit, or add it as a new message with its own id.',
  send_at_too_soon: ({ cell }) => `${cell} is too soon. Pick a time at least 2 minutes from now.`,
  repeat_until_before_send_at: () =>
    'The repeat ends before its next send. Make repeatUntil later, or clear it.',
  placeholder_field_missing: ({ column }) =>
    `The text uses ${column === 'deadline' ? '{deadline}' : '{task}'}. Fill in ${column}, or take it out of the text.`,
};

export function formatRejectionTitle({ tab, rowNumber, code }: RestoreRejection): string {
  return TAB_REJECTION_CODES.includes(code) ? `${tab}, whole tab` : `${tab}, row ${rowNumber}`;
}

export function formatRejectionReason(rejection: RestoreRejection): string {
  const { tab, code, column, value } = rejection;
  // A newer server can send a code that this version of the app does not have.
  if (!(code in REASON_FORMATTERS)) {
    return 'Something in this row isn’t valid. Check its cells.';
  }
  return REASON_FORMATTERS[code]({
    ...rejection,
    column: column ?? '',
    cell: `“${value}”`,
    parentKind: tab === 'Members' || tab === 'Groups' ? 'group' : 'message',
  });
}

function formatOtherRow(rowNumber: number | null): string {
  return rowNumber ? `Row ${rowNumber}` : 'Another row';
}

function formatDateHint(column: string, exampleDate = '2027-03-04'): string {
  return `Write it like ${exampleDate}${column === 'sendAt' ? ' 09:00' : ''}.`;
}

/** Returns "March 4 or April 3", with the years when they differ. */
function formatDateReadings(readings: string[]): string {
  const dates = readings.map((reading) => parseISO(reading));
  const isOneYear = new Set(dates.map((date) => date.getFullYear())).size === 1;
  return dates.map((date) => format(date, isOneYear ? 'MMMM d' : 'MMMM d, yyyy')).join(' or ');
}
