import { tzOffset } from '@date-fns/tz';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { normalizeSearchText } from '@/lib/text';

export type TimeZoneOption = { timeZone: string; description: string };

const UTC_ZONE = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  countryName: 'Worldwide',
  abbreviation: 'GMT',
  group: ['UTC', 'Etc/UTC'],
  mainCities: [],
};

/** Returns "Los Angeles" for "America/Los_Angeles". */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "GMT−8" or "GMT+5:30". */
export function formatUtcOffset(timeZone: string, instant: Date): string {
  const offsetMinutes = tzOffset(timeZone, instant);
  if (offsetMinutes === 0) {
    return 'GMT';
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Matches `query` against cities, countries and zone names. The selected zone comes first. */
export function searchTimeZones(query: string, selectedTimeZone: string): TimeZoneOption[] {
  const searchText = normalizeSearchText(query.replaceAll('_', ' '));

  return [...rawTimeZones, UTC_ZONE]
    .filter(({ alternativeName, countryName, abbreviation, group, mainCities }) => {
      const names = [alternativeName, countryName, abbreviation, ...group, ...mainCities];
      return normalizeSearchText(names.join('\n').replaceAll('_', ' ')).includes(searchText);
    })
    .map(({ name, group, countryName, alternativeName }) => ({
      timeZone: group.some((alias) => alias === selectedTimeZone) ? selectedTimeZone : name,
      description: `${countryName} · ${alternativeName}`,
    }))
    .sort(
      (left, right) =>
        Number(right.timeZone === selectedTimeZone) - Number(left.timeZone === selectedTimeZone),
    );
}
