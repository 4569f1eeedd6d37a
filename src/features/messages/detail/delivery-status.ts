import type { BadgeProps } from '@/components/ui';
import type { Delivery, DeliveryError, Occurrence } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/dates';

type DeliveryStatus = { badge: BadgeProps; caption: string };

const FAILURE_REASONS: Record<DeliveryError, string> = {
  gateway_unavailable: 'Couldn’t reach the carrier',
  gateway_rejected: 'The carrier refused it',
  undelivered: 'Phone not reachable',
  outcome_unknown: 'It may have arrived',
  send_window_exceeded: 'Over 6 hours late, so we didn’t send it',
  opted_out: 'They replied STOP',
  quota_exceeded: 'You reached your daily limit of texts',
  cancelled: 'You cancelled it',
};

const FAILED_BADGE: BadgeProps = { label: 'Failed', tone: 'danger', icon: 'alert-circle' };
const ERROR_BADGES: Partial<Record<DeliveryError, BadgeProps>> = {
  outcome_unknown: { label: 'Not confirmed', tone: 'warning', icon: 'help-circle' },
  cancelled: { label: 'Not sent', tone: 'muted' },
};

/** A recipient that Cancel left unsent is not a failure. */
export function isFailure({ state, error }: Delivery): boolean {
  return state === 'failed' && error !== 'cancelled';
}

export function getDeliveryStatus(delivery: Delivery, formatter: DateFormatter): DeliveryStatus {
  switch (delivery.state) {
    case 'delivered':
      return {
        badge: { label: 'Delivered', tone: 'success', icon: 'checkmark-done' },
        caption: formatSendTime(delivery, formatter),
      };
    case 'sent':
      return {
        badge: { label: 'Sent', tone: 'info', icon: 'checkmark' },
        caption: formatSendTime(delivery, formatter),
      };
    case 'queued':
      return getQueuedStatus(delivery, formatter);
    case 'failed':
      return getFailedStatus(delivery);
  }
}

/** Includes the date when a retry or Resend went out on a later day than the occurrence. */
function formatSendTime({ sentAt, occurrenceAt }: Delivery, formatter: DateFormatter): string {
  const instant = sentAt ?? occurrenceAt;
  const time = formatter.formatTimeWithSeconds(instant);
  const isSameDay = formatter.getDayOffset(instant) === formatter.getDayOffset(occurrenceAt);
  return isSameDay ? time : `${formatter.formatDate(instant)}, ${time}`;
}

function getQueuedStatus(
  { error, nextAttemptAt }: Delivery,
  formatter: DateFormatter,
): DeliveryStatus {
  if (nextAttemptAt === null) {
    return { badge: { label: 'Sending', tone: 'secondary' }, caption: 'Going out now' };
  }
  const attemptTime = formatter.formatTime(nextAttemptAt);
  if (error === null) {
    return {
      badge: { label: 'Waiting', tone: 'muted', icon: 'time-outline' },
      caption: `Goes out around ${attemptTime}`,
    };
  }
  return {
    badge: { label: 'Retrying', tone: 'warning', icon: 'refresh' },
    caption: `${FAILURE_REASONS[error]} · retrying at ${attemptTime}`,
  };
}

function getFailedStatus({ error, attemptCount }: Delivery): DeliveryStatus {
  const errorCode = error ?? 'outcome_unknown';
  const reason = FAILURE_REASONS[errorCode];
  const badge = ERROR_BADGES[errorCode];
  return badge
    ? { badge, caption: reason }
    : {
        badge: FAILED_BADGE,
        caption: attemptCount > 1 ? `${reason} · ${attemptCount} tries` : reason,
      };
}

/** Returns "4 delivered · 1 sent · 1 failed". */
export function formatDeliveryCounts(occurrence: Occurrence): string {
  const unconfirmedCount = occurrence.deliveries.filter(
    ({ error }) => error === 'outcome_unknown',
  ).length;
  const counts = {
    delivered: occurrence.deliveredCount,
    sent: occurrence.sentCount,
    'to go': occurrence.queuedCount,
    failed: occurrence.failedCount - unconfirmedCount,
    'not confirmed': unconfirmedCount,
    'not sent': occurrence.cancelledCount,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`)
    .join(' · ');
}
