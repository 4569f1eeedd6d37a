import {
  type CountryCode,
  findPhoneNumbersInText,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

export const PHONE_NUMBER_ERRORS = [
  'phone_required',
  'phone_too_short',
  'phone_missing_area_code',
  'phone_too_long',
  'phone_short_code',
  'phone_has_extension',
  'phone_multiple',
  'phone_invalid',
] as const;

export type PhoneNumberError = (typeof PHONE_NUMBER_ERRORS)[number];

export type PhoneNumberResult =
  { isValid: true; phoneE164: string } | { isValid: false; error: PhoneNumberError };

const SHORT_CODE_PATTERN = /^(?:\p{Nd}{3,6}|[*#][\p{Nd}*#]{1,8})$/u;
const NANP_LOCAL_NUMBER_PATTERN = /^\d{3}[ .\u2010-]?\d{4}$/;
const NANP_CALLING_CODE = '1';
const NANP_NATIONAL_NUMBER_LENGTH = 10;

/** Converts `input` to E.164. A national number is read in `region`. */
export function normalizePhoneNumber(
  input: string,
  region: CountryCode | undefined,
): PhoneNumberResult {
  const text = sanitizeInput(input);
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: region, extract: false });

  if (!phoneNumber || !isCompleteNumber(phoneNumber)) {
    return { isValid: false, error: classifyInvalidInput(text, region, phoneNumber) };
  }
  if (phoneNumber.ext) {
    return { isValid: false, error: 'phone_has_extension' };
  }
  return { isValid: true, phoneE164: phoneNumber.number };
}

export function getPhoneRegion(phoneE164: string): CountryCode | undefined {
  return parsePhoneNumberFromString(phoneE164)?.country;
}

/** Keeps the first entry for each number. An entry without a name takes a duplicate's name. */
export function mergeByPhoneNumber<T extends { name: string; phoneE164: string }>(
  people: readonly T[],
): T[] {
  const peopleByPhone = new Map<string, T>();
  for (const person of people) {
    const existing = peopleByPhone.get(person.phoneE164);
    if (!existing) {
      peopleByPhone.set(person.phoneE164, person);
    } else if (existing.name === '') {
      peopleByPhone.set(person.phoneE164, { ...existing, name: person.name });
    }
  }
  return [...peopleByPhone.values()];
}

/** Address books wrap numbers in bidirectional marks and use typographic spaces and hyphens. */
function sanitizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^tel: ?/i, '')
    .replace(/^\(\+/, '+(');
}

/** libphonenumber accepts Canada's seven-digit 310 service numbers, which no SMS can reach. */
function isCompleteNumber(phoneNumber: PhoneNumber): boolean {
  return (
    phoneNumber.isValid() &&
    (phoneNumber.countryCallingCode !== NANP_CALLING_CODE ||
      phoneNumber.nationalNumber.length === NANP_NATIONAL_NUMBER_LENGTH)
  );
}

function classifyInvalidInput(
  text: string,
  region: CountryCode | undefined,
  phoneNumber: PhoneNumber | undefined,
): PhoneNumberError {
  if (text === '') return 'phone_required';
  if (SHORT_CODE_PATTERN.test(text)) return 'phone_short_code';
  if (
    phoneNumber?.countryCallingCode === NANP_CALLING_CODE &&
    NANP_LOCAL_NUMBER_PATTERN.test(text)
  ) {
    return 'phone_missing_area_code';
  }
  // libphonenumber reads a comma or semicolon as the start of an extension.
  if (findPhoneNumbersInText(text.replace(/[,;]/g, '\n'), region).length > 1) {
    return 'phone_multiple';
  }

  const lengthError = validatePhoneNumberLength(text, region);
  if (lengthError === 'TOO_SHORT' || parseDigits(text).length === 1) return 'phone_too_short';
  return lengthError === 'TOO_LONG' ? 'phone_too_long' : 'phone_invalid';
}
