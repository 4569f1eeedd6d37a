import {
  MAX_BODY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RECIPIENT_COUNT,
  MAX_TASK_TITLE_LENGTH,
} from '@rules/limits';

import { PHONE_ERROR_MESSAGES } from '../phone-numbers';
import type { ErrorCode, FieldErrorCode } from './types';

/** The API's codes, and those of failures that the app detects itself. */
export type RequestErrorCode = ErrorCode | 'offline' | 'timeout' | 'wrong_account';

export const FALLBACK_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const ERROR_MESSAGES: Partial<Record<string, string>> = {
  offline: 'You’re offline. Reconnect and try again.',
  timeout: 'This is taking longer than usual. It may still finish, so check again in a minute.',
  wrong_account: 'That’s a different Google account. Choose the one you use for Sendcue.',
  validation_failed: 'Something you entered isn’t valid. Check it and try again.',
  malformed_request: 'Sendcue couldn’t read that. Update the app and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again.',
  invalid_google_token: 'Google couldn’t confirm your account. Try again.',
  reauth_required: 'Sign in with Google again so Sendcue can reach your spreadsheet.',
  email_not_allowed: 'This Google account doesn’t have access to Sendcue. Ask your administrator.',
  invalid_signature: FALLBACK_ERROR_MESSAGE,
  not_found: 'This was deleted, perhaps on another device.',
  backup_not_found: 'There’s no backup spreadsheet yet. Back up first.',
  profile_incomplete: 'Add your name and mobile number to your profile first.',
  stale_write: 'A newer change was made on another device.',
  message_not_editable: 'This message has started sending or was cancelled, so it can’t be edited.',
  message_not_cancellable: 'This message has already gone out.',
  occurrence_not_skippable: 'That send is no longer the next one, so it can’t be skipped.',
  message_not_resendable: 'There’s nothing left to resend.',
  sheet_modified: 'The spreadsheet has edits that you haven’t restored.',
  stale_preview: 'Something changed since this preview. Check the new one.',
  backup_in_progress: 'A backup or restore is already running. Try again in a moment.',
  payload_too_large: 'That’s too much to send at once.',
  too_many_rows: 'The spreadsheet has too many rows. Remove some and try again.',
  rate_limited: 'That’s a lot at once. Wait a minute and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  google_unavailable: 'Google isn’t responding. Try again in a few minutes.',
  service_unavailable: 'Sendcue isn’t responding. Try again in a moment.',
} satisfies Record<RequestErrorCode, string>;

/** Used by form schemas too. Keyed by code, or by `<field>.<code>` for a field-specific text. */
export const FIELD_ERROR_MESSAGES = {
  ...PHONE_ERROR_MESSAGES,
  required: 'This can’t be empty.',
  invalid: 'This isn’t valid.',
  too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  out_of_range: 'This is outside the allowed range.',
  too_many: `Choose ${MAX_RECIPIENT_COUNT} people or fewer.`,
  send_at_too_soon: 'Pick a time at least 2 minutes from now.',
  send_at_passed: 'This time has passed. Pick a new one.',
  repeat_until_before_send_at: 'This ends before the first text. Pick a later end date.',
  placeholder_field_missing: 'Add a task title, or remove {task} from the text.',
  'deadline.placeholder_field_missing': 'Add a deadline, or remove {deadline} from the text.',
  'body.too_long': `Use ${MAX_BODY_LENGTH.toLocaleString('en-US')} characters or fewer.`,
  'taskTitle.too_long': `Use ${MAX_TASK_TITLE_LENGTH} characters or fewer.`,
  'recipients.required': 'Add at least one person.',
} satisfies Record<FieldErrorCode | `${string}.${FieldErrorCode}`, string>;
