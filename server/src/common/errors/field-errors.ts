import type { z } from 'zod';
import type { FieldError } from './api-error.js';
import { FIELD_ERROR_CODES, type FieldErrorCode } from './error-codes.js';

/**
 * `rootField` names an issue about the value as a whole. Parse with `reportInput: true`, or a value
 * of the wrong type cannot be told from a missing one.
 */
export function convertToFieldErrors(error: z.ZodError, rootField: string): FieldError[] {
  return error.issues.map((issue) => ({
    field: issue.path.length > 0 ? issue.path.join('.') : rootField,
    code: getFieldErrorCode(issue),
    message: issue.message,
  }));
}

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  switch (issue.code) {
    case 'custom':
      return FIELD_ERROR_CODES.find((code) => code === issue.params?.code) ?? 'invalid';
    case 'invalid_type':
      return issue.input === undefined || issue.input === null ? 'required' : 'invalid';
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array' ? 'required' : 'out_of_range';
    case 'too_big':
      if (issue.origin === 'string') {
        return 'too_long';
      }
      return issue.origin === 'array' ? 'too_many' : 'out_of_range';
    default:
      return 'invalid';
  }
}
