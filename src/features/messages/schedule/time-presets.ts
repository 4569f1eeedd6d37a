import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { type DateFormatter, toLocalTime } from '@/lib/dates';

import { hasPresetLead, MORNING_HOUR, setLocalHour } from './send-time-rules';

const EVENING_HOUR = 18;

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
  const isMonday = localNoon.isoWeekday() === 1;
  const presets: TimePreset[] = [
    { id: 'inOneHour', label: 'In 1 hour', sendAt: getTimeInOneHour(currentTime) },
    { id: 'thisEvening', label: formatHour(evening), sendAt: evening },
    { id: 'tomorrowMorning', label: `Tomorrow ${formatHour(tomorrow)}`, sendAt: tomorrow },
    {
      id: 'mondayMorning',
      label: isMonday ? 'Next Mon' : `Mon ${formatHour(monday)}`,
      sendAt: monday,
    },
  ];

  return presets.filter(
    ({ id, sendAt }) =>
      hasPresetLead(sendAt, currentTime) && !(id === 'mondayMorning' && monday === tomorrow),
  );
}

export function getTimeInOneHour(currentTime: Date): string {
  return roundToNearestMinutes(addHours(currentTime, 1)).toISOString();
}
