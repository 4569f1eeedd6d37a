import { type ErrorCode, type FieldErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.js';

export interface FieldError {
  field: string;
  code: FieldErrorCode;
  message: string;
}

/** An error whose `code`, `message` and `fieldErrors` are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;
  readonly fieldErrors: FieldError[] | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { fieldErrors?: FieldError[] } = {},
  ) {
    super(message, options);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.fieldErrors = options.fieldErrors;
  }
}

/** Enough for an error on every recipient, while bounding the reply to a huge invalid array. */
const MAX_FIELD_ERROR_COUNT = 250;

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const reportedErrors = fieldErrors.slice(0, MAX_FIELD_ERROR_COUNT);
  const fields = new Set(reportedErrors.map(({ field }) => field));
  return new ApiError('validation_failed', `Invalid fields: ${[...fields].join(', ')}`, {
    fieldErrors: reportedErrors,
  });
}
