import { Temporal } from 'temporal-polyfill';

const NAME_PATTERN = /^[A-Z][\w+/-]{0,63}$/;

/** Accepts IANA names only. A fixed offset such as `+05:00` would not follow daylight saving time. */
export function isTimeZoneName(timeZone: string): boolean {
  if (!NAME_PATTERN.test(timeZone)) {
    return false;
  }
  try {
    // Temporal computes the repeats, and refuses abbreviations such as PST that Intl accepts.
    new Temporal.ZonedDateTime(0n, timeZone);
    return true;
  } catch {
    return false;
  }
}
