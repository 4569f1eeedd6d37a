import { getCalendars, getLocales } from 'expo-localization';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceRegion(): CountryCode {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : 'US';
}

export function isDeviceClock24Hour(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}
