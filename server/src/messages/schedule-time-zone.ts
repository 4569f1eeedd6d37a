import { Temporal } from 'temporal-polyfill';
import { PERIOD_UNITS, type Schedule, toInstant, toLocalDateTime } from './schedule.js';

/**
 * Moves a repeat to `newTimeZone` so that it keeps its local dates and times, which is what
 * prevents a day from being sent twice. A one-off keeps its instant.
 */
export function moveScheduleToTimeZone(
  schedule: Schedule & { nextRunAt: Date | null },
  newTimeZone: string,
  currentTime: Date,
): { sendAt: Date; nextRunAt: Date | null } {
  const { sendAt, nextRunAt, repeat, timeZone } = schedule;
  if (repeat === 'none' || nextRunAt === null) return { sendAt, nextRunAt };

  const start = toLocalDateTime(sendAt, timeZone);
  const nextLocalTime = floorToTimeOfDay(toLocalDateTime(nextRunAt, timeZone), start.toPlainTime());
  const movedNextRunAt = toInstant(nextLocalTime, newTimeZone);
  const isMovedIntoPast = movedNextRunAt <= currentTime && movedNextRunAt < nextRunAt;

  return {
    sendAt: findEquivalentStart(start, PERIOD_UNITS[repeat], newTimeZone),
    nextRunAt: isMovedIntoPast ? nextRunAt : movedNextRunAt,
  };
}

/** `nextRunAt` is later than the repeat's time of day after a DST gap or an earlier move. */
function floorToTimeOfDay(
  localTime: Temporal.PlainDateTime,
  timeOfDay: Temporal.PlainTime,
): Temporal.PlainDateTime {
  const sameDay = localTime.withPlainTime(timeOfDay);
  return Temporal.PlainDateTime.compare(sameDay, localTime) > 0
    ? sameDay.subtract({ days: 1 })
    : sameDay;
}

/**
 * Returns the instant of `start` in `timeZone`. If `start` falls in a DST gap there, storing it
 * would shift every later occurrence, so an earlier period with the same occurrences is used.
 */
function findEquivalentStart(
  start: Temporal.PlainDateTime,
  unit: (typeof PERIOD_UNITS)[keyof typeof PERIOD_UNITS],
  timeZone: string,
): Date {
  const dependsOnDayOfMonth = unit === 'months' || unit === 'years';
  for (let periodCount = 0; ; periodCount += 1) {
    const localTime = start.subtract({ [unit]: periodCount });
    if (dependsOnDayOfMonth && localTime.day !== start.day) continue;

    const instant = toInstant(localTime, timeZone);
    if (toLocalDateTime(instant, timeZone).equals(localTime)) return instant;
  }
}
