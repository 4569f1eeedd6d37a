import type { Person } from '@/features/contacts/person';
import type { Profile } from '@/features/profile/use-profile';
import type { MessageFailure, MessageSummary, OccurrenceSummary } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/dates';
import { formatPersonName } from '@/lib/phone-numbers';
import { ellipsizeText, formatCount } from '@/lib/text';
import { renderMessageBody } from '@rules/sms-text';

const MAX_INLINE_LENGTH = 28;

export function formatRecipientName(recipient: Person, profile: Profile): string {
  return recipient.phoneE164 === profile.phoneE164
    ? 'Me'
    : formatPersonName(recipient, profile.region);
}

/** Returns the body on one line, as the first recipient reads it. */
export function formatPreview({
  body,
  taskTitle,
  deadline,
  firstRecipient,
}: MessageSummary | MessageFailure): string {
  const text = renderMessageBody({ body, taskTitle, deadline, recipientName: firstRecipient.name });
  return text.replace(/\s+/g, ' ').trim();
}

/** Shortens a title or name that is part of a sentence. */
export function truncateText(text: string): string {
  return ellipsizeText(text, MAX_INLINE_LENGTH);
}

export function countDeliveries(occurrence: OccurrenceSummary): number {
  const { queuedCount, sentCount, deliveredCount, failedCount, cancelledCount } = occurrence;
  return queuedCount + sentCount + deliveredCount + failedCount + cancelledCount;
}

/** Returns "7 of 12". */
export function formatProgress(occurrence: OccurrenceSummary): string {
  const deliveryCount = countDeliveries(occurrence);
  return `${deliveryCount - occurrence.queuedCount} of ${deliveryCount}`;
}

export function formatFailureTitle({
  deliveryCount,
  unconfirmedCount,
}: Pick<MessageFailure, 'deliveryCount' | 'unconfirmedCount'>): string {
  const subject = formatCount(deliveryCount, 'text');
  if (unconfirmedCount === 0) {
    return `${subject} didn’t arrive`;
  }
  return unconfirmedCount === deliveryCount
    ? `${subject} may not have arrived`
    : `${subject} had a problem`;
}

/** Counts texts, not people: a repeat can fail several times for one recipient. */
export function formatFailureRecipient(failure: MessageFailure, profile: Profile): string {
  const name = truncateText(formatPersonName(failure.firstRecipient, profile.region));
  return failure.deliveryCount === 1 ? `to ${name}` : `including one to ${name}`;
}

/** Returns "Today at 9:00 AM" or "Mon, Jan 11 at 9:00 AM". */
export function formatDayAndTime(instant: string, formatter: DateFormatter): string {
  return `${formatter.formatDay(instant)} at ${formatter.formatTime(instant)}`;
}
