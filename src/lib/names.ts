import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@rules/limits';

import { FIELD_ERROR_MESSAGES } from './api/error-messages';

/** Validates a display name, group name or template title that the user typed. */
export function createNameSchema(requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NAME_LENGTH, FIELD_ERROR_MESSAGES.too_long);
}

/** Returns a single-line name that the API accepts. Truncation never splits a surrogate pair. */
export function sanitizeName(name: string): string {
  return name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}
