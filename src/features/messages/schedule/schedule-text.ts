import { addSeconds } from 'date-fns/addSeconds';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { Repeat } from '@/lib/api/types';
import type { DateFormatter, Instant } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { REPEAT_LABELS } from './repeat-labels';
import type { Schedule } from './schedule';

const SHORTEST_MONTH_DAY_COUNT = 28;

/** Returns "today", "tomorrow", "Mon" within the coming week, or "Jan 31". */
export function formatShortDay(instant: Instant, formatter: DateFormatter): string {
  const dayOffset = formatter.getDayOffset(instant);
  if (dayOffset > 1 && dayOffset < 7) {
    return formatter.formatPattern(instant, 'ddd');
  }
  return formatter.getRelativeDayName(instant)?.toLowerCase() ?? formatter.formatDate(instant);
}

/** Returns "Mon 9:00 AM" or "Jan 31, 9:00 AM". */
export function formatShortDateTime(instant: Instant, formatter: DateFormatter): string {
  const day = formatShortDay(instant, formatter);
  const separator = /\d$/.test(day) ? ', ' : ' ';
  return day + separator + formatter.formatTime(instant);
}

/** Returns "Never", "Weekly, no end" or "Weekly until Mar 1". */
export function formatRepeat({ repeat, repeatUntil }: Schedule, formatter: DateFormatter): string {
  const label = REPEAT_LABELS[repeat];
  if (repeat === 'none') {
    return label;
  }
  return repeatUntil
    ? `${label} until ${formatter.formatLocalDate(repeatUntil)}`
    : `${label}, no end`;
}

/** Names the days on which `repeat` runs. */
export function describeRepeatDays(
  repeat: Repeat,
  sendAt: string | null,
  { formatPattern }: DateFormatter,
): string {
  switch (repeat) {
    case 'none':
      return 'Send it once';
    case 'daily':
      return 'Every day';
    case 'weekdays':
      return 'Monday to Friday';
    case 'weekly':
      return `Every ${sendAt ? formatPattern(sendAt, 'dddd') : 'week'}`;
    case 'monthly':
      if (sendAt && Number(formatPattern(sendAt, 'D')) > SHORTEST_MONTH_DAY_COUNT) {
        return `On the ${formatPattern(sendAt, 'Do')}, or the last day of a shorter month`;
      }
      return sendAt ? `On the ${formatPattern(sendAt, 'Do')}` : 'Every month';
    case 'yearly':
      if (sendAt && formatPattern(sendAt, 'MM-DD') === '02-29') {
        return 'Every February 29, or the 28th in other years';
      }
      return `Every ${sendAt ? formatPattern(sendAt, 'MMMM D') : 'year'}`;
  }
}

type SendEstimateOptions = { recipientCount: number; sendDelaySec: number; sendAt: string | null };

/** Returns "7 people, 5 seconds apart · done by 9:01 AM", or undefined when no delay applies. */
export function formatSendEstimate(
  { recipientCount, sendDelaySec, sendAt }: SendEstimateOptions,
  formatter: DateFormatter,
): string | undefined {
  if (recipientCount < 2) {
    return undefined;
  }
  const intervalText = `${recipientCount} people, ${formatCount(sendDelaySec, 'second')} apart`;
  if (sendAt === null) {
    return intervalText;
  }
  const endTime = roundToNearestMinutes(addSeconds(sendAt, (recipientCount - 1) * sendDelaySec), {
    roundingMethod: 'ceil',
  });
  // No-break spaces keep the time in one piece where the line wraps.
  const endText = `done by ${formatter.formatTime(endTime)}`.replaceAll(' ', '\u00A0');
  return `${intervalText} · ${endText}`;
}
