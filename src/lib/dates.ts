import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { setHours } from 'date-fns/setHours';

import { getLocalMidnight, type Instant, toInstant, toLocalTime } from './local-time';

export type { Instant };

export type DateFormatter = ReturnType<typeof createDateFormatter>;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

type DateFormatterOptions = { timeZone: string; is24Hour: boolean; currentTime: Date };

export function createDateFormatter({ timeZone, is24Hour, currentTime }: DateFormatterOptions) {
  const currentLocalTime = toLocalTime(currentTime, timeZone);

  const formatPattern = (instant: Instant, pattern: string) =>
    format(toLocalTime(instant, timeZone), pattern);
  const getDayOffset = (instant: Instant) =>
    differenceInCalendarDays(toLocalTime(instant, timeZone), currentLocalTime);
  const getRelativeDayName = (instant: Instant) => RELATIVE_DAY_NAMES.get(getDayOffset(instant));
  const formatDate = (instant: Instant) =>
    formatPattern(
      instant,
      isSameYear(toLocalTime(instant, timeZone), currentLocalTime) ? 'MMM d' : 'MMM d, yyyy',
    );
  const formatWeekdayDate = (instant: Instant) =>
    `${formatPattern(instant, 'EEE')}, ${formatDate(instant)}`;

  return {
    timeZone,
    currentTime,
    /** Takes a date-fns pattern. */
    formatPattern,
    /** Calendar days from today, negative in the past. */
    getDayOffset,
    /** "Yesterday", "Today", "Tomorrow" or undefined. */
    getRelativeDayName,
    /** "Jan 11", with the year when it is not the current one. */
    formatDate,
    /** "Mon, Jan 11" */
    formatWeekdayDate,
    /** "Today" or "Mon, Jan 11" */
    formatDay: (instant: Instant) => getRelativeDayName(instant) ?? formatWeekdayDate(instant),
    /** "Jan 11" for the local date "2027-01-11". */
    formatLocalDate: (localDate: string) => formatDate(parseLocalDate(localDate, timeZone)),
    /** "9:00 AM" */
    formatTime: (instant: Instant) => formatPattern(instant, is24Hour ? 'HH:mm' : 'h:mm a'),
    /** "9 AM" */
    formatHour: (instant: Instant) => formatPattern(instant, is24Hour ? 'HH:mm' : 'h a'),
    /** "9:00:05 AM" */
    formatTimeWithSeconds: (instant: Instant) =>
      formatPattern(instant, is24Hour ? 'HH:mm:ss' : 'h:mm:ss a'),
  };
}

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatISO(toLocalTime(instant, timeZone), { representation: 'date' });
}

/** Returns the instant at `hour` o'clock on a YYYY-MM-DD date in `timeZone`. */
export function parseLocalDate(localDate: string, timeZone: string, hour = 12): Date {
  return toInstant(setHours(getLocalMidnight(localDate), hour), timeZone);
}

/** Returns "45 s", "2.5 min" or "3 h 19 min". */
export function formatDuration(durationSec: number): string {
  const minuteCount = Math.round(durationSec / 60);
  if (durationSec < 60) {
    return `${durationSec} s`;
  }
  if (minuteCount < 60) {
    return `${Math.round(durationSec / 30) / 2} min`;
  }
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}
