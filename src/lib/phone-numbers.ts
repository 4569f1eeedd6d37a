import { type CountryCode, parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { z } from 'zod';

import { normalizePhoneNumber, type PhoneNumberError } from '@rules/phone-number';

/** A number as typed, with the region that a national number is read in. */
export type PhoneInput = { region: CountryCode; text: string };

export const PHONE_ERROR_MESSAGES: Record<PhoneNumberError, string> = {
  phone_required: 'Enter a phone number.',
  phone_too_short: 'This number is too short.',
  phone_missing_area_code: 'This number needs an area code.',
  phone_too_long: 'This number is too long.',
  phone_short_code: 'Short codes and service numbers can’t get texts.',
  phone_has_extension: 'A number with an extension can’t get texts.',
  phone_multiple: 'Enter one number at a time.',
  phone_invalid: 'This doesn’t look like a phone number.',
};

/** Parses a PhoneInput to E.164. */
export const phoneInputSchema = z.custom<PhoneInput>().transform(({ text, region }, context) => {
  const result = normalizePhoneNumber(text, region);
  if (!result.isValid) {
    context.addIssue(PHONE_ERROR_MESSAGES[result.error]);
    return z.NEVER;
  }
  return result.phoneE164;
});

/** Uses the national format for a number in `userRegion` and the international one otherwise. */
export function formatPhoneNumber(phoneE164: string, userRegion: CountryCode): string {
  const phoneNumber = parsePhoneNumberWithError(phoneE164);
  return phoneNumber.country === userRegion
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Returns the person's name, or their number when they have none. */
export function formatPersonName(
  person: { name: string; phoneE164: string },
  userRegion: CountryCode,
): string {
  return person.name || formatPhoneNumber(person.phoneE164, userRegion);
}

/** `defaultRegion` applies to a number that belongs to no country, such as a satellite phone's. */
export function createPhoneInput(phoneE164: string, defaultRegion: CountryCode): PhoneInput {
  const region = parsePhoneNumberWithError(phoneE164).country ?? defaultRegion;
  return { region, text: formatPhoneNumber(phoneE164, region) };
}
