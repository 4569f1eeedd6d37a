import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { parseLocalDate } from '@/lib/dates';

import {
  hasPresetLead,
  isAfterDeadline,
  isNightTime,
  MIN_PRESET_LEAD_MINUTES,
  MORNING_HOUR,
  NIGHT_START_HOUR,
  setLocalHour,
} from './send-time-rules';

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
