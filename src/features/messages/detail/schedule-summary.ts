import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { IconName, Tone } from '@/components/ui';
import type { CachedMessage, Local } from '@/features/sync/types';
import type { DateFormatter } from '@/lib/dates';

import { formatDayAndTime } from '../message-text';
import { REPEAT_LABELS } from '../schedule/repeat-labels';

export type ScheduleSummary = { icon: IconName; tone: Tone; title: string; caption: string };

/** Describes the next occurrence or its absence. Returns null for a one-off that is sending. */
export function getScheduleSummary(
  message: Local<CachedMessage>,
  formatter: DateFormatter,
): ScheduleSummary | null {
  const { nextRunAt, repeat, pendingChange } = message;
  if (nextRunAt === null) {
    return getEndedSummary(message, formatter);
  }

  const time = formatDayAndTime(nextRunAt, formatter);
  if (repeat !== 'none') {
    return {
      icon: 'repeat',
      tone: 'secondary',
      title: `Next: ${time}`,
      caption: formatRepeatCaption(message, formatter),
    };
  }
  // Until a change has synced, the server may not send at this time.
  const caption = pendingChange ? 'Send time' : formatCountdown(nextRunAt, formatter.currentTime);
  return { icon: 'calendar-outline', tone: 'accent', title: time, caption };
}

function getEndedSummary(
  { state, repeat, sendAt, latestOccurrence }: CachedMessage,
  formatter: DateFormatter,
): ScheduleSummary | null {
  if (repeat === 'none' && state === 'sending') {
    return null;
  }
  if (repeat === 'none' || latestOccurrence === null) {
    return {
      icon: 'calendar-outline',
      tone: 'muted',
      title: formatDayAndTime(sendAt, formatter),
      caption: latestOccurrence ? 'Send time' : 'Cancelled before anything was sent',
    };
  }
  return {
    icon: 'repeat',
    tone: 'muted',
    title: 'No more repeats',
    caption: `${REPEAT_LABELS[repeat]} · ${state === 'cancelled' ? 'cancelled' : 'ended'}`,
  };
}

function formatCountdown(nextRunAt: string, currentTime: Date): string {
  return Date.parse(nextRunAt) - currentTime.getTime() < 60_000
    ? 'About to send'
    : `Sends in ${formatDistanceStrict(nextRunAt, currentTime)}`;
}

/** Returns "Weekly · then Jan 18 and Jan 25 · ends Mar 1". */
function formatRepeatCaption(
  { repeat, repeatUntil, nextOccurrences = [] }: CachedMessage,
  formatter: DateFormatter,
): string {
  const laterDates = nextOccurrences.slice(1).map(formatter.formatDate);
  return [
    REPEAT_LABELS[repeat],
    laterDates.length > 0 && `then ${laterDates.join(' and ')}`,
    repeatUntil && `ends ${formatter.formatLocalDate(repeatUntil)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
