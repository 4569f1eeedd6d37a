// Hermes's Intl rejects valid time zones, so conversions use this package's copy of the IANA data.
import moment, { type Moment } from 'moment-timezone';

/** A Date, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

export type DateFormatter = ReturnType<typeof createDateFormatter>;

const MS_PER_DAY = 86_400_000;
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

type DateFormatterOptions = { timeZone: string; is24Hour: boolean; currentTime: Date };

export function createDateFormatter({ timeZone, is24Hour, currentTime }: DateFormatterOptions) {
  const currentYear = toLocalTime(currentTime, timeZone).year();
  const currentDate = getLocalDate(currentTime, timeZone);

  const formatPattern = (instant: Instant, pattern: string) =>
    toLocalTime(instant, timeZone).format(pattern);
  const getDayOffset = (instant: Instant) =>
    (Date.parse(getLocalDate(instant, timeZone)) - Date.parse(currentDate)) / MS_PER_DAY;
  const getRelativeDayName = (instant: Instant) => RELATIVE_DAY_NAMES.get(getDayOffset(instant));
  const formatDate = (instant: Instant) =>
    formatPattern(
      instant,
      toLocalTime(instant, timeZone).year() === currentYear ? 'MMM D' : 'MMM D, YYYY',
    );
  const formatWeekdayDate = (instant: Instant) =>
    `${formatPattern(instant, 'ddd')}, ${formatDate(instant)}`;

  return {
    timeZone,
    currentTime,
    /** Takes a Moment pattern. */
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
    formatTime: (instant: Instant) => formatPattern(instant, is24Hour ? 'HH:mm' : 'h:mm A'),
    /** "9 AM" */
    formatHour: (instant: Instant) => formatPattern(instant, is24Hour ? 'HH:mm' : 'h A'),
    /** "9:00:05 AM" */
    formatTimeWithSeconds: (instant: Instant) =>
      formatPattern(instant, is24Hour ? 'HH:mm:ss' : 'h:mm:ss A'),
  };
}

/** Returns a new, mutable Moment that reads and changes the wall-clock time in `timeZone`. */
export function toLocalTime(instant: Instant, timeZone: string): Moment {
  return createMoment(new Date(instant), timeZone);
}

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return toLocalTime(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the instant at `hour` o'clock on a YYYY-MM-DD date in `timeZone`. */
export function parseLocalDate(localDate: string, timeZone: string, hour = 12): Date {
  return createMoment(`${localDate}T${String(hour).padStart(2, '0')}:00`, timeZone).toDate();
}

/** A zone without IANA data, such as Android's "GMT+03:00", can only be the device's own. */
function createMoment(input: Date | string, timeZone: string): Moment {
  return moment.tz.zone(timeZone) ? moment.tz(input, timeZone) : moment(input);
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
