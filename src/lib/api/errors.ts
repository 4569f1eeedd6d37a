import { CancelledError } from '@tanstack/react-query';

import {
  ERROR_MESSAGES,
  FALLBACK_ERROR_MESSAGE,
  FIELD_ERROR_MESSAGES,
  type RequestErrorCode,
} from './error-messages';
import type { ApiError } from './types';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** The API answered, with an error. */
export class ResponseError extends RequestError {
  constructor(readonly body: ApiError) {
    super(body.code, body.message);
  }
}

export function getErrorCode(error: unknown): RequestErrorCode | undefined {
  return error instanceof RequestError ? error.code : undefined;
}

/** The catch handler of a background request. Any other error is a fault, and is thrown again. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError || error instanceof CancelledError)) {
    throw error;
  }
}

/** Returns the first error of each top-level field, in the user's words. */
export function getFieldErrors(error: unknown): Partial<Record<string, string>> {
  const fieldErrors = error instanceof ResponseError ? (error.body.fieldErrors ?? []) : [];
  const messages: Partial<Record<string, string>> = {};
  for (const { field: path, code } of fieldErrors) {
    const [field = path] = path.split('.');
    messages[field] ??= getFieldErrorMessage(field, code);
  }
  return messages;
}

function getFieldErrorMessage(field: string, code: string): string {
  const messages: Partial<Record<string, string>> = FIELD_ERROR_MESSAGES;
  return messages[`${field}.${code}`] ?? messages[code] ?? FIELD_ERROR_MESSAGES.invalid;
}

/** Returns a sentence in the user's words, also for a code that a newer server added. */
export function getErrorMessage(error: unknown): string {
  const [fieldMessage] = Object.values(getFieldErrors(error));
  return fieldMessage ?? ERROR_MESSAGES[getErrorCode(error) ?? ''] ?? FALLBACK_ERROR_MESSAGE;
}
