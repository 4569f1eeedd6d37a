import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import {
  type DateFormatter,
  getLocalDate,
  type Instant,
  parseLocalDate,
  toLocalTime,
} from '@/lib/dates';

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;
const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 8;
/** Exceeds MIN_SCHEDULE_LEAD_MS, so that an offered time is still valid when the form is saved. */
const MIN_PRESET_LEAD_MINUTES = 10;

export type TimePresetId = 'inOneHour' | 'thisEvening' | 'tomorrowMorning' | 'mondayMorning';
export type TimePreset = { id: TimePresetId; label: string; sendAt: string };

/** Lists the presets that are valid at the formatter's `currentTime`. */
export function listTimePresets({
  currentTime,
  timeZone,
  formatHour,
}: DateFormatter): TimePreset[] {
  const localNoon = toLocalTime(currentTime, timeZone).hour(12);
  const tomorrowDate = localNoon.clone().add(1, 'day').toDate();
  const mondayDate = localNoon.clone().add(1, 'week').startOf('isoWeek').toDate();
  const evening = setLocalHour(currentTime, EVENING_HOUR, timeZone);
  const tomorrow = setLocalHour(tomorrowDate, MORNING_HOUR, timeZone);
  const monday = setLocalHour(mondayDate, MORNING_HOUR, timeZone);
  const presets: TimePreset[] = [
    { id: 'inOneHour', label: 'In 1 hour', sendAt: getTimeInOneHour(currentTime) },
    { id: 'thisEvening', label: formatHour(evening), sendAt: evening },
    { id: 'tomorrowMorning', label: `Tomorrow ${formatHour(tomorrow)}`, sendAt: tomorrow },
    { id: 'mondayMorning', label: `Mon ${formatHour(monday)}`, sendAt: monday },
  ];

  return presets.filter(
    ({ id, sendAt }) =>
      hasPresetLead(sendAt, currentTime) && !(id === 'mondayMorning' && monday === tomorrow),
  );
}

export function getTimeInOneHour(currentTime: Date): string {
  return roundToNearestMinutes(addHours(currentTime, 1)).toISOString();
}

type SuggestionOptions = { leadDays: number; currentTime: Date; timeZone: string };

/**
 * Returns 9:00, `leadDays` before `deadline`. When that has passed, returns the next valid quarter
 * hour, deferred to 9:00 if it is at night. Returns null when no time remains before the deadline.
 */
export function suggestSendAt(
  deadline: string,
  { leadDays, currentTime, timeZone }: SuggestionOptions,
): string | null {
  // Counted from noon, so a DST change cannot move the date.
  const leadDate = addHours(parseLocalDate(deadline, timeZone), -24 * leadDays);
  const preferredTime = setLocalHour(leadDate, MORNING_HOUR, timeZone);
  if (hasPresetLead(preferredTime, currentTime)) {
    return preferredTime;
  }

  const earliestTime = roundToNearestMinutes(addMinutes(currentTime, MIN_PRESET_LEAD_MINUTES), {
    nearestTo: 15,
    roundingMethod: 'ceil',
  }).toISOString();
  const morningDate = addHours(earliestTime, 24 - NIGHT_START_HOUR);
  const candidates = isNightTime(earliestTime, timeZone)
    ? [setLocalHour(morningDate, MORNING_HOUR, timeZone), earliestTime]
    : [earliestTime];
  return candidates.find((sendAt) => !isAfterDeadline(sendAt, deadline, timeZone)) ?? null;
}

export function isNightTime(instant: Instant, timeZone: string): boolean {
  const hour = toLocalTime(instant, timeZone).hour();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** A deadline lasts until the end of its local date. */
export function isAfterDeadline(instant: Instant, deadline: string, timeZone: string): boolean {
  return getLocalDate(instant, timeZone) > deadline;
}

function hasPresetLead(sendAt: string, currentTime: Date): boolean {
  return new Date(sendAt) >= addMinutes(currentTime, MIN_PRESET_LEAD_MINUTES);
}

function setLocalHour(instant: Date, hour: number, timeZone: string): string {
  return parseLocalDate(getLocalDate(instant, timeZone), timeZone, hour).toISOString();
}
