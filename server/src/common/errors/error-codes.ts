import { PHONE_NUMBER_ERRORS } from '../../rules/phone-number.js';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  invalid_google_token: 401,
  reauth_required: 401,
  email_not_allowed: 403,
  invalid_signature: 403,
  not_found: 404,
  backup_not_found: 404,
  profile_incomplete: 409,
  stale_write: 409,
  message_not_editable: 409,
  message_not_cancellable: 409,
  occurrence_not_skippable: 409,
  message_not_resendable: 409,
  sheet_modified: 409,
  stale_preview: 409,
  backup_in_progress: 409,
  payload_too_large: 413,
  too_many_rows: 422,
  rate_limited: 429,
  internal_error: 500,
  google_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'out_of_range',
  'too_many',
  ...PHONE_NUMBER_ERRORS,
  'send_at_too_soon',
  'send_at_passed',
  'repeat_until_before_send_at',
  'placeholder_field_missing',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
