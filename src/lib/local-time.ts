import type { UTCDate } from '@date-fns/utc';
import { UTCDateMini } from '@date-fns/utc/date/mini';
// Hermes's Intl rejects valid time zones, so offsets come from this package's copy of the IANA data.
import { tz } from 'moment-timezone';

const MS_PER_MINUTE = 60_000;

/** A Date, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

/** A wall-clock date and time, which date-fns reads and changes regardless of the device's zone. */
export type LocalTime = UTCDate;

/**
 * Returns the minutes that `timeZone` is ahead of UTC. Only a device reports a zone that the IANA
 * data lacks, such as Android's "GMT+03:00", so such a zone takes the device's offset.
 */
export function getUtcOffset(instant: Instant, timeZone: string): number {
  const date = new Date(instant);
  return -(tz.zone(timeZone)?.utcOffset(date.getTime()) ?? date.getTimezoneOffset());
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  const offsetMs = getUtcOffset(instant, timeZone) * MS_PER_MINUTE;
  return new UTCDateMini(new Date(instant).getTime() + offsetMs);
}

/** As on the server, a time that DST skips moves forward, and one that it repeats is the first. */
export function toInstant(localTime: LocalTime, timeZone: string): Date {
  const timestamp = localTime.getTime();
  const minutesBehindUtc =
    tz.zone(timeZone)?.parse(timestamp) ?? -getUtcOffset(localTime, timeZone);
  return new Date(timestamp + minutesBehindUtc * MS_PER_MINUTE);
}

/** Returns midnight on a YYYY-MM-DD date. */
export function getLocalMidnight(localDate: string): LocalTime {
  return new UTCDateMini(localDate);
}
