import { randomUUID } from 'node:crypto';
import type { CountryCode } from 'libphonenumber-js/max';
import { createValidationError, type FieldError } from '../common/errors/api-error.js';
import type { UserRow } from '../database/schema/users.js';
import { MAX_RECIPIENT_COUNT } from '../rules/limits.js';
import {
  getPhoneRegion,
  mergeByPhoneNumber,
  normalizePhoneNumber,
  type PhoneNumberError,
} from '../rules/phone-number.js';
import type { Person } from './people.dto.js';

/** The region in which the user's national numbers are read. */
export function getUserRegion(user: Pick<UserRow, 'phoneE164'>): CountryCode | undefined {
  return user.phoneE164 === null ? undefined : getPhoneRegion(user.phoneE164);
}

export function createPhoneFieldError(field: string, code: PhoneNumberError): FieldError {
  return { field, code, message: `phoneE164 must be one complete phone number (${code})` };
}

/**
 * Converts the numbers of the request field `fieldName` to E.164 and merges duplicates.
 * Throws a validation error that names every invalid number.
 */
export function normalizePeople<Input extends Person>(
  people: Input[],
  fieldName: string,
  user: Pick<UserRow, 'phoneE164'>,
): Input[] {
  const region = getUserRegion(user);
  const normalizedPeople: Input[] = [];
  const fieldErrors: FieldError[] = [];
  for (const [index, person] of people.entries()) {
    const result = normalizePhoneNumber(person.phoneE164, region);
    if (result.isValid) {
      normalizedPeople.push({ ...person, phoneE164: result.phoneE164 });
    } else {
      fieldErrors.push(createPhoneFieldError(`${fieldName}.${index}.phoneE164`, result.error));
    }
  }

  const mergedPeople = mergeByPhoneNumber(normalizedPeople);
  if (mergedPeople.length > MAX_RECIPIENT_COUNT) {
    const message = `${fieldName} has ${mergedPeople.length} distinct numbers; the maximum is ${MAX_RECIPIENT_COUNT}`;
    fieldErrors.push({ field: fieldName, code: 'too_many', message });
  }
  if (fieldErrors.length > 0) {
    throw createValidationError(fieldErrors);
  }
  return mergedPeople;
}

/** A number that is in `existingPeople` keeps its id, which the backup spreadsheet refers to. */
export function assignPersonIds<Input extends Person>(
  people: Input[],
  existingPeople: { id: string; phoneE164: string }[] = [],
): (Input & { id: string })[] {
  const idsByPhone = new Map(existingPeople.map(({ id, phoneE164 }) => [phoneE164, id]));
  return people.map((person) => ({
    ...person,
    id: idsByPhone.get(person.phoneE164) ?? randomUUID(),
  }));
}
