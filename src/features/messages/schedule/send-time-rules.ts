import { addMinutes } from 'date-fns/addMinutes';

import { getLocalDate, type Instant, parseLocalDate, toLocalTime } from '@/lib/dates';

export const MORNING_HOUR = 9;
export const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 8;
/** Exceeds MIN_SCHEDULE_LEAD_MS, so that an offered time is still valid when the form is saved. */
export const MIN_PRESET_LEAD_MINUTES = 10;

export function isNightTime(instant: Instant, timeZone: string): boolean {
  const hour = toLocalTime(instant, timeZone).hour();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** A deadline lasts until the end of its local date. */
export function isAfterDeadline(instant: Instant, deadline: string, timeZone: string): boolean {
  return getLocalDate(instant, timeZone) > deadline;
}

export function hasPresetLead(sendAt: string, currentTime: Date): boolean {
  return new Date(sendAt) >= addMinutes(currentTime, MIN_PRESET_LEAD_MINUTES);
}

export function setLocalHour(instant: Date, hour: number, timeZone: string): string {
  return parseLocalDate(getLocalDate(instant, timeZone), timeZone, hour).toISOString();
}
