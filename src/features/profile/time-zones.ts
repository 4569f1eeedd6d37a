import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { toLocalTime } from '@/lib/dates';
import { normalizeSearchText } from '@/lib/text';

type TimeZoneOption = { timeZone: string; description: string };

const UTC_ZONE = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  countryName: 'Worldwide',
  abbreviation: 'GMT',
  group: ['UTC', 'Etc/UTC'],
  mainCities: [],
};
const ZONES = [...rawTimeZones, UTC_ZONE];

/** Returns "Los Angeles" for "America/Los_Angeles". */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "GMT−8" or "GMT+5:30". */
export function formatUtcOffset(timeZone: string, instant: Date): string {
  const offsetMinutes = toLocalTime(instant, timeZone).utcOffset();
  if (offsetMinutes === 0) {
    return 'GMT';
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Matches cities, countries and zone names. The selected zone and its country come first. */
export function searchTimeZones(query: string, selectedTimeZone: string): TimeZoneOption[] {
  const searchText = normalizeSearchText(query.replaceAll('_', ' '));
  const selectedZone = ZONES.find(({ group }) => group.includes(selectedTimeZone));
  const getPriority = (zone: (typeof ZONES)[number]) =>
    Number(zone === selectedZone) + Number(zone.countryName === selectedZone?.countryName);

  return ZONES.filter(({ alternativeName, countryName, abbreviation, group, mainCities }) => {
    const names = [alternativeName, countryName, abbreviation, ...group, ...mainCities];
    return normalizeSearchText(names.join('\n').replaceAll('_', ' ')).includes(searchText);
  })
    .sort((left, right) => getPriority(right) - getPriority(left))
    .map((zone) => ({
      timeZone: zone === selectedZone ? selectedTimeZone : zone.name,
      description: `${zone.countryName} · ${zone.alternativeName}`,
    }));
}
