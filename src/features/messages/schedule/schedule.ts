import { z } from 'zod';

import { FIELD_ERROR_MESSAGES } from '@/lib/api/error-messages';
import type { Repeat } from '@/lib/api/types';
import { getLocalDate, toLocalTime } from '@/lib/dates';
import { MIN_SCHEDULE_LEAD_MS } from '@rules/limits';

/** ISO weekday numbers, which Moment continues into the following week. */
const FRIDAY = 5;
const NEXT_MONDAY = 8;

export type Schedule = {
  /** An ISO 8601 UTC instant, or null until the user picks a time. */
  sendAt: string | null;
  repeat: Repeat;
  /** An inclusive local date, as YYYY-MM-DD. */
  repeatUntil: string | null;
};

export const EMPTY_SCHEDULE: Schedule = { sendAt: null, repeat: 'none', repeatUntil: null };

export type ScheduleSchemaOptions = {
  timeZone: string;
  /** Exempts the unchanged time of an edited message from the minimum lead time. */
  isSendAtExempt?: (sendAt: string) => boolean;
};

/** The schema reads the clock each time that it parses. */
export function createScheduleSchema({ timeZone, isSendAtExempt }: ScheduleSchemaOptions) {
  return z
    .object({
      sendAt: z.string().nullable().pipe(z.string('Pick when to send it.')),
      repeat: z.custom<Repeat>(),
      repeatUntil: z.string().nullable(),
    })
    .superRefine((schedule, context) => {
      const sendAtError = getSendAtError(schedule.sendAt, new Date());
      if (sendAtError && !isSendAtExempt?.(schedule.sendAt)) {
        context.addIssue({ code: 'custom', path: ['sendAt'], message: sendAtError });
      }
      if (isEndBeforeFirstRun(schedule, timeZone)) {
        const message = FIELD_ERROR_MESSAGES.repeat_until_before_send_at;
        context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
      }
    });
}

/** Returns `sendAt`, or the following Monday for a weekdays repeat that starts on a weekend. */
export function getFirstRunAt({ sendAt, repeat }: Schedule, timeZone: string): string | null {
  if (sendAt === null || repeat !== 'weekdays') {
    return sendAt;
  }
  const localTime = toLocalTime(sendAt, timeZone);
  return localTime.isoWeekday() > FRIDAY ? localTime.isoWeekday(NEXT_MONDAY).toISOString() : sendAt;
}

export function getSendAtError(sendAt: string, currentTime: Date): string | undefined {
  const leadMs = Date.parse(sendAt) - currentTime.getTime();
  if (leadMs <= 0) {
    return FIELD_ERROR_MESSAGES.send_at_passed;
  }
  return leadMs < MIN_SCHEDULE_LEAD_MS ? FIELD_ERROR_MESSAGES.send_at_too_soon : undefined;
}

function isEndBeforeFirstRun(schedule: Schedule, timeZone: string): boolean {
  const { repeatUntil } = schedule;
  const firstRunAt = getFirstRunAt(schedule, timeZone);
  return (
    repeatUntil !== null && firstRunAt !== null && repeatUntil < getLocalDate(firstRunAt, timeZone)
  );
}
