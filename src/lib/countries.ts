import { getCountryData } from 'countries-list';
import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js/max';

import { compareStrings, normalizeSearchText } from './text';

type Country = { region: CountryCode; name: string; callingCode: string };

export function getCountryName(region: CountryCode): string {
  return getCountryData(region).name;
}

/** Lists the countries that match `query` by name, with `selectedRegion` first. */
export function searchCountries(query: string, selectedRegion: CountryCode): Country[] {
  const searchText = normalizeSearchText(query);

  return getCountries()
    .map((region) => ({
      region,
      name: getCountryName(region),
      callingCode: `+${getCountryCallingCode(region)}`,
    }))
    .filter(({ region, name, callingCode }) =>
      normalizeSearchText(
        `${name} ${getCountryData(region).native} ${region} ${callingCode}`,
      ).includes(searchText),
    )
    .sort(
      (left, right) =>
        Number(right.region === selectedRegion) - Number(left.region === selectedRegion) ||
        compareStrings(left.name, right.name),
    );
}
