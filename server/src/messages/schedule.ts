import { Temporal } from 'temporal-polyfill';

export const REPEATS = ['none', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];

export interface Schedule {
  sendAt: Date;
  repeat: Repeat;
  /** The last local date on which an occurrence may fall, as YYYY-MM-DD. */
  repeatUntil: string | null;
  timeZone: string;
}

export const PERIOD_UNITS = {
  daily: 'days',
  weekdays: 'days',
  weekly: 'weeks',
  monthly: 'months',
  yearly: 'years',
} as const;

const FRIDAY = 5;

/**
 * Returns the first occurrence after `afterInstant`, or null when there is none.
 * Occurrence n is `sendAt`'s local date and time plus n periods, so a short month or a DST gap
 * shifts one occurrence and not the later ones.
 */
export function computeNextRunAt(schedule: Schedule, afterInstant: Date): Date | null {
  const { sendAt, repeat, repeatUntil, timeZone } = schedule;
  if (repeat === 'none') return sendAt > afterInstant ? sendAt : null;
  // Avoids the time zone conversions for the thousands of new repeats in a restore.
  if (sendAt > afterInstant && repeat !== 'weekdays' && repeatUntil === null) return sendAt;

  const unit = PERIOD_UNITS[repeat];
  const start = toLocalDateTime(sendAt, timeZone);
  const elapsed = start.until(toLocalDateTime(afterInstant, timeZone), { largestUnit: unit });

  // The search starts one period early, because a DST gap can move an occurrence past
  // `afterInstant`. It ends within five iterations for any number of elapsed periods.
  for (let index = Math.max(0, elapsed[unit] - 1); ; index += 1) {
    const localTime = start.add({ [unit]: index });
    if (repeatUntil !== null && Temporal.PlainDate.compare(localTime, repeatUntil) > 0) return null;
    if (repeat === 'weekdays' && localTime.dayOfWeek > FRIDAY) continue;

    // `sendAt` itself may be the second of two equal local times in a DST overlap.
    const occurrenceAt = index === 0 ? sendAt : toInstant(localTime, timeZone);
    if (occurrenceAt > afterInstant) return occurrenceAt;
  }
}

/**
 * Returns `sendAt`, or the following Monday for a weekdays repeat that starts on a weekend.
 * Returns null when `repeatUntil` precedes that time.
 */
export function computeFirstRunAt(schedule: Schedule): Date | null {
  return computeRunAtOrAfter(schedule, schedule.sendAt);
}

export function isOccurrence(schedule: Schedule, instant: Date): boolean {
  return isSameInstant(computeRunAtOrAfter(schedule, instant), instant);
}

/** Returns up to `count` run times, starting with `nextRunAt`. */
export function listNextOccurrences(
  schedule: Schedule,
  nextRunAt: Date | null,
  count: number,
): Date[] {
  const occurrences: Date[] = [];
  let occurrenceAt = nextRunAt;
  while (occurrenceAt && occurrences.length < count) {
    occurrences.push(occurrenceAt);
    occurrenceAt = computeNextRunAt(schedule, occurrenceAt);
  }
  return occurrences;
}

export function isSameInstant(first: Date | null, second: Date | null): boolean {
  return first?.getTime() === second?.getTime();
}

export function toLocalDateTime(instant: Date, timeZone: string): Temporal.PlainDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime();
}

/** A local time in a DST gap moves forward; in an overlap the first instant is used. */
export function toInstant(localTime: Temporal.PlainDateTime, timeZone: string): Date {
  const zonedTime = localTime.toZonedDateTime(timeZone, { disambiguation: 'compatible' });
  return new Date(zonedTime.epochMilliseconds);
}

function computeRunAtOrAfter(schedule: Schedule, instant: Date): Date | null {
  return computeNextRunAt(schedule, new Date(instant.getTime() - 1));
}
